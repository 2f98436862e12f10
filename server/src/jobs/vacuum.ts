import { sql } from 'kysely';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { listTables } from '../db/catalogue';
import type { Db } from '../db/database';

/** The embedded database has no background workers, so unattended it would grow without end. */
export async function vacuumEmbedded(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    await sql`vacuum (analyze) ${sql.id(name)}`.execute(db);
    await letRequestsIn();
  }
  await sql`checkpoint`.execute(db);
}
