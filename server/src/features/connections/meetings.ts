import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { notFound } from '../../http/errors';
import { lockPair } from './access';
import { requireConnection, showProblem } from './queries';

interface Correction {
  memberId: string;
  connectionId: string;
  meetingId: string;
  showId: string | null;
}

async function metAnyoneAt(db: Db, showId: string, userId: string) {
  // The offset keeps this to the member's meetings, however many the show has.
  const { rows } = await sql`select from (select show_id from meetings_of(${userId}) offset 0) theirs
    where show_id = ${showId} limit 1`.execute(db);
  return rows.length > 0;
}

/** Sets, changes or clears a meeting's show, and undoes what the wrong one did. Run in a transaction. */
export async function correctMeeting(trx: Db, now: Date, correction: Correction): Promise<void> {
  const { memberId, connectionId, meetingId, showId } = correction;
  const peerId = (await requireConnection(trx, memberId, connectionId)).person.id;
  await lockPair(trx, memberId, peerId);
  const before = await trx
    .selectFrom('meetings')
    .selectAll()
    .where('id', '=', meetingId)
    .where('connection_id', '=', connectionId)
    .executeTakeFirst();
  if (!before) throw notFound('meeting');
  const wrongId = before.show_id;
  if (wrongId === showId) return;

  // Both at once and in order, so that two corrections in opposite directions cannot deadlock.
  const shows = await trx
    .selectFrom('shows')
    .select(['id', 'starts_at'])
    .where(
      'id',
      'in',
      [wrongId, showId].filter((id) => id !== null),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const problem = showId && showProblem(shows.find(({ id }) => id === showId)?.starts_at, now);
  if (problem) throw problem;

  await trx
    .updateTable('meetings')
    .set({
      show_id: showId,
      chooser_id: memberId,
      status_before: sql`status_at(${memberId}, ${showId})`,
    })
    .where('id', '=', meetingId)
    .execute();
  await sql`select meet_at(array[m], ${now}) from meetings m where id = ${meetingId}`.execute(trx);
  if (!wrongId) return;

  for (const userId of [memberId, peerId]) {
    if (await metAnyoneAt(trx, wrongId, userId)) continue;
    const theirs = sql<boolean>`user_id = ${userId} and show_id = ${wrongId}`;
    await trx.deleteFrom('journal_entries').where(theirs).execute();

    // Nobody's correction changes another person's status.
    if (userId !== memberId || before.chooser_id !== memberId) continue;
    const status = before.status_before;
    if (status) await trx.updateTable('attendance').set({ status, updated_at: now }).where(theirs).execute();
    else await trx.deleteFrom('attendance').where(theirs).execute();
  }
}
