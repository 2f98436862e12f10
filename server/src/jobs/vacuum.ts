import { sql } from 'kysely';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import type { Db } from '../db/database';

/**
 * The embedded database has no background workers, so unattended it would grow without end. Requests wait
 * while a table is vacuumed, so each is left alone until a twentieth of it has changed.
 */
export async function vacuumEmbedded(db: Db): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select c.relname as name from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where schemaname = current_schema() and (
      greatest(n_dead_tup, n_mod_since_analyze) > 50 + reltuples / 20
      -- Those counts may not outlast a restart, but growth does.
      or pg_relation_size(c.oid) / current_setting('block_size')::integer > relpages * 1.05)`.execute(db);
  for (const { name } of rows) {
    await sql`vacuum (analyze) ${sql.id(name)}`.execute(db);
    await letRequestsIn();
  }
  await sql`checkpoint`.execute(db);
}
