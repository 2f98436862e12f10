import type { Db } from '../../db/database';

/** Reads already skip lapsed records; this takes the visitors' names and addresses off the disk. */
export async function deleteLapsed(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('pending_connections').where('expires_at', '<=', now).execute();
}
