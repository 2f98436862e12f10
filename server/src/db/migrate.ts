/** Migrations run in the caller's transaction, so that a restore can put its rows between two of them. */
import { sql, type Transaction } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

export const MIGRATION_TABLE = 'migrations';

export async function appliedMigrations(db: Db): Promise<string[]> {
  const found = await sql`select where to_regclass(${MIGRATION_TABLE}) is not null`.execute(db);
  if (!found.rows.length) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseNewer(migrations: string[], source: string): void {
  if (migrations.every((name) => Object.hasOwn(MIGRATIONS, name))) return;
  throw new OperatorError(`${source} comes from a newer version of music-social. Upgrade to open it.`);
}

/** Held until the transaction ends, so that nodes which start together migrate once. */
export const lockSchema = (trx: Transaction<Tables>) =>
  sql`select pg_advisory_xact_lock(hashtextextended('schema', 0))`.execute(trx);

/** Runs those of `wanted` that the database lacks. */
export async function migrate(trx: Transaction<Tables>, wanted = Object.keys(MIGRATIONS)): Promise<void> {
  await lockSchema(trx);
  await sql`create table if not exists migrations (name text primary key)`.execute(trx);
  const applied = await appliedMigrations(trx);
  refuseNewer(applied, 'The database');
  for (const [name, script] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await sql.raw(script).execute(trx);
    await sql`insert into migrations values (${name})`.execute(trx);
  }
}
