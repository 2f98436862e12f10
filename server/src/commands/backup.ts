import type { Command } from 'commander';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { type Config, readConfig } from '../config';
import { connectDatabase, type Db } from '../db/database';
import { hasEmbedded } from '../db/embedded';
import { OperatorError } from '../operatorError';

/** Neither command migrates first: a backup taken before an upgrade must leave the database as it is. */
async function countRows(config: Config, work: (db: Db) => Promise<number>): Promise<string> {
  const database = await connectDatabase(config);
  const count = await work(database.db).finally(database.close);
  return count.toLocaleString('en');
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .argument('<file>')
    .description('copy the whole database, photos included, to a file')
    .action(async (file: string) => {
      const config = readConfig(process.env);
      if (!config.databaseUrl && !hasEmbedded(config.dataDir))
        throw new OperatorError(`There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL.`);
      console.log(`Backed up ${await countRows(config, (db) => backUp(db, file))} rows to ${file}.`);
    });

  program
    .command('restore')
    .argument('<file>')
    .description('load a backup into an empty database, embedded or PostgreSQL')
    .action(async (file: string) => {
      console.log(`Restored ${await countRows(readConfig(process.env), (db) => restore(db, file))} rows.`);
    });
}
