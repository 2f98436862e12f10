/** Who may see and change a meetup. To anyone who is not part of it, it does not exist. */
import type { Db } from '../../db/database';
import { forbidden, notFound, Refusal } from '../../http/errors';
import { findMeetup, membersOf, type WholeMeetup } from './queries';

export function requireMember(meetup: WholeMeetup | undefined, memberId: string): WholeMeetup {
  if (!meetup || !membersOf(meetup).includes(memberId)) throw notFound('meetup');
  return meetup;
}

export const readAsMember = async (db: Db, id: string, memberId: string) =>
  requireMember(await findMeetup(db, id), memberId);

/** Changes to one meetup take turns. The read follows the lock, so it sees what the last turn left. */
export async function lockAsMember(trx: Db, id: string, memberId: string): Promise<WholeMeetup> {
  await trx.selectFrom('meetups').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return readAsMember(trx, id, memberId);
}

export async function lockAsCreator(trx: Db, id: string, memberId: string): Promise<WholeMeetup> {
  const meetup = await lockAsMember(trx, id, memberId);
  if (meetup.creator_id !== memberId) throw forbidden('Only the host can change this meetup.');
  return meetup;
}

export function requireActive({ status }: WholeMeetup): void {
  if (status === 'cancelled') throw new Refusal(409, 'meetup_cancelled', 'This meetup was cancelled.');
}
