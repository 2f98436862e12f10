import type { Db } from '../../db/database';

/** Deletes missed scans past their week, and what is left of pairs who have both deleted their accounts. */
export async function deleteLapsed(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('missed_scans').where('lapses_at', '<=', now).execute();
  await db.deleteFrom('connections').where('user_a', 'is', null).where('user_b', 'is', null).execute();
}
