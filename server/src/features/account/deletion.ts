/** Deleting an account. Most of it is the tables' own cascades; this adds what no cascade can express. */
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import type { Services } from '../../services';
import { announce, announceGone } from '../meetups/announce';
import { wholeMeetups } from '../meetups/queries';
import { keepSuspension } from '../moderation/suspendedEmails';

/** In the order that other writers lock. From here on nobody can connect with, write to or invite them. */
async function lockEverything(trx: Db, userId: string) {
  await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  const planned = trx.selectFrom('attendance').select('show_id').where('user_id', '=', userId);
  await trx
    .selectFrom('shows')
    .select('id')
    .where('id', 'in', planned)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await trx
    .selectFrom('connections')
    .select('id')
    .where((row) => row.or({ user_a: userId, user_b: userId }))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Their connections, the meetups that they host, and those that they are invited to. */
const findTies = (trx: Db, userId: string) =>
  trx
    .selectNoFrom([
      jsonArrayFrom(
        trx.selectFrom('edges').select(['peer_id', 'connection_id']).where('member_id', '=', userId),
      ).as('edges'),
      jsonArrayFrom(
        trx
          .selectFrom('meetups')
          .select([
            'id',
            sql<string[]>`array(select user_id from meetup_invites where meetup_id = id)`.as('guestIds'),
          ])
          .where('creator_id', '=', userId),
      ).as('hosted'),
      sql<string[]>`array(select meetup_id from meetup_invites where user_id = ${userId})`.as('leftIds'),
    ])
    .executeTakeFirstOrThrow();

/** A connection outlives the account only as a chat that the other side can read today. */
async function reduceConnectionsToChats(trx: Db, userId: string) {
  await sql`delete from connections c where (user_a = ${userId} or user_b = ${userId}) and not (
    exists (select from edges where connection_id = c.id)
    and exists (select from messages where connection_id = c.id))`.execute(trx);
}

/** Copies of what they wrote go. What they reported stays for the operator, without their words. */
const forgetReports = (trx: Db, userId: string) =>
  sql`with copies as (delete from reports where author_id = ${userId} and subject <> 'show' returning id)
    update reports set details = null where reporter_id = ${userId} and id not in (table copies)`.execute(
    trx,
  );

/** Deletes the records that name someone only by their email. A claimed one goes with their account. */
export const forgetAddress = (db: Db, email: string) =>
  sql`with codes as (delete from emailed_codes where email = ${email})
    delete from pending_connections where visitor_email = ${email} and claimed_by is null`.execute(db);

/** Resolves to who must be told, or to nothing if the account is already gone. */
async function erase(trx: Db, id: string) {
  const account = await trx
    .selectFrom('accounts')
    .select(['email', 'suspended_at'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!account) return undefined;
  await lockEverything(trx, id);
  const { edges, hosted, leftIds } = await findTies(trx, id);

  if (account.suspended_at) await keepSuspension(trx, id, account.email);
  await reduceConnectionsToChats(trx, id);
  await forgetReports(trx, id);
  await trx.updateTable('tags').set({ state: 'unlinked' }).where('owner_id', '=', id).execute();
  await forgetAddress(trx, account.email);
  await trx.deleteFrom('accounts').where('id', '=', id).execute();

  const left = leftIds.length
    ? await wholeMeetups(trx)
        .where(sql<boolean>`m.id = any(${leftIds})`)
        .execute()
    : [];
  return { edges, hosted, left };
}

export async function deleteAccount(services: Services, id: string): Promise<void> {
  const { db, events } = services;
  const erased = await inTransaction(db, (trx) => erase(trx, id));
  if (!erased) return;
  events.endStreams(id);
  for (const { peer_id, connection_id } of erased.edges)
    events.publish([peer_id], 'connectionEnded', { id: connection_id, personId: id });
  for (const meetup of erased.hosted) announceGone(services, meetup.id, meetup.guestIds);
  for (const meetup of erased.left) announce(services, meetup, 'updated');
}
