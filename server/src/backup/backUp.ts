import { sql } from 'kysely';
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { listTables, readSequences, type Table } from '../db/catalogue';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operatorError';
import { FORMAT, FORMAT_VERSION, type Header, type Heading, type Trailer } from './format';

// Few enough that a line of photos stays within some megabytes.
const ROWS_PER_LINE = 200;

const lineOf = (value: Header | Heading | Trailer) => `${JSON.stringify(value)}\n`;

async function* readRows(trx: Db, { name, columns }: Table): AsyncGenerator<string[]> {
  const values = sql.join(columns.map((column) => sql`${sql.id(column.name)}::text`));
  await sql`declare backup no scroll cursor for
    select to_json(array[${values}])::text as row from ${sql.id(name)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<{ row: string }>`fetch ${sql.lit(ROWS_PER_LINE)} from backup`.execute(trx);
    if (!rows.length) break;
    yield rows.map(({ row }) => row);
  }
  await sql`close backup`.execute(trx);
}

async function writeSnapshot(trx: Db, file: string): Promise<number> {
  const migrations = await appliedMigrations(trx);
  if (!migrations.length) throw new OperatorError('Nothing to back up: no server has used this database.');
  let count = 0;

  async function* lines() {
    yield lineOf({ format: FORMAT, version: FORMAT_VERSION, migrations });
    for (const table of await listTables(trx)) {
      yield lineOf({ table: table.name, columns: table.columns.map(({ name }) => name) });
      for await (const rows of readRows(trx, table)) {
        count += rows.length;
        yield `[${rows.join()}]\n`;
      }
    }
    yield lineOf({ rows: count, sequences: await readSequences(trx) });
  }

  await pipeline(lines, createGzip(), fs.createWriteStream(file, { mode: 0o600, flush: true }));
  return count;
}

/** Copies one moment of the database. `file` is replaced only by a whole backup. Resolves to the count of rows. */
export async function backUp(db: Db, file: string): Promise<number> {
  // The rename below would put a file in place of a link, a pipe or a device such as /dev/stdout.
  if (fs.lstatSync(file, { throwIfNoEntry: false })?.isFile() === false)
    throw new OperatorError(`${file} is a folder, link or device. Name an ordinary file for the backup.`);
  const draft = `${file}.${process.pid}.partial`;
  try {
    const count = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((trx) => writeSnapshot(trx, draft));
    fs.renameSync(draft, file);
    return count;
  } finally {
    fs.rmSync(draft, { force: true });
  }
}
