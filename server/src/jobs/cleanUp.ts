/** Deletes what has lapsed. */
import { DAY, HOUR } from '@music-social/core';
import type { Db } from '../db/database';
import { deleteLapsed as deleteLapsedScans } from '../features/connections/cleanUp';
import { deleteLapsed as deleteLapsedVisitors } from '../features/visitors/cleanUp';
import { countUse } from '../http/rateLimit';
import { later } from '../time/clock';

const ONCE_AN_HOUR = { name: 'clean-up', max: 1, per: HOUR };
export const TIME_TO_ONBOARD = 30 * DAY;

/** An address that signed in and never made a profile, with any photo that it uploaded. */
function deleteAbandonedAccounts(db: Db, now: Date) {
  const cutOff = later(now, -TIME_TO_ONBOARD);
  return db
    .deleteFrom('accounts')
    .where('created_at', '<', cutOff)
    .where('suspended_at', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('users').select('id').whereRef('users.id', '=', 'accounts.id'))).and(
        not(
          exists(
            selectFrom('sessions')
              .select('id')
              .whereRef('account_id', '=', 'accounts.id')
              .where('sessions.created_at', '>=', cutOff),
          ),
        ),
      ),
    )
    .execute();
}

const CHORES: ((db: Db, now: Date) => Promise<unknown>)[] = [
  (db, now) => db.deleteFrom('emailed_codes').where('expires_at', '<=', now).execute(),
  (db, now) => db.deleteFrom('rate_limits').where('resets_at', '<=', now).execute(),
  deleteLapsedScans,
  deleteLapsedVisitors,
  deleteAbandonedAccounts,
];

/** Every node asks, and the first to ask in an hour does the work. Resolves to whether that was this one. */
export async function cleanUpIfDue(db: Db, now: Date): Promise<boolean> {
  if (await countUse(db, now, ONCE_AN_HOUR, 'cluster')) return false;
  for (const chore of CHORES) await chore(db, now);
  return true;
}
