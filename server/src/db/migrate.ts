import { Migrator, sql } from 'kysely';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';

/** Kysely's migrator holds a lock and one transaction, so nodes that start together migrate once. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]) => {
    const up = async (trx: Db) => void (await sql.raw(script).execute(trx));
    return [name, { up }] as const;
  });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
