/** What two members may do about each other. */
import { COULD_NOT_CONNECT, DAY, type TokenClaims } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { Refusal } from '../../http/errors';
import { later } from '../../time/clock';

/** One answer for blocked, removed, unknown and revoked, so that it gives none of them away. */
export const couldNotConnect = () => new Refusal(403, 'could_not_connect', COULD_NOT_CONNECT);

/** Whether a block, or the owner's removal of them, keeps someone out. Only a later token passes a removal. */
export async function isBarred(db: Db, ownerId: string, scannerId: string, claims?: TokenClaims) {
  const barred = sql<boolean>`is_barred(${ownerId}, ${scannerId}, ${claims?.issuedAt ?? null}, ${claims?.edition ?? null})`;
  return (await db.selectNoFrom(barred.as('barred')).executeTakeFirstOrThrow()).barred;
}

/** Call before locking a show. A scan locks its members first, and the other order would deadlock with it. */
export async function lockMember(trx: Db, id: string): Promise<void> {
  await trx.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** Makes writes about one pair take turns, as connect_pairs does. False if either is not a member. */
export async function lockPair(trx: Db, one: string, other: string): Promise<boolean> {
  const pair = await trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [one, other])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return pair.length === 2;
}

/** Matches rows whose two columns hold the pair, either way round. */
export const eitherWay = (first: string, second: string, one: string, other: string) =>
  sql<boolean>`(${sql.ref(first)}, ${sql.ref(second)}) in ((${one}, ${other}), (${other}, ${one}))`;

/** An ended connection can be blocked or reported if it ended after this. */
export const endedSince = (now: Date) => later(now, -90 * DAY);

/** Whether two members are connected, have a block between them, or parted in the last 90 days. */
export async function isConnectedOrEnded(db: Db, now: Date, one: string, other: string): Promise<boolean> {
  const known = sql<boolean>`blocked_pair(${one}, ${other})
    or exists (select from edges where member_id = ${one} and peer_id = ${other})
    or exists (select from removals
      where ${eitherWay('remover_id', 'removed_id', one, other)} and removed_at > ${endedSince(now)})`;
  return (await db.selectNoFrom(known.as('known')).executeTakeFirstOrThrow()).known;
}
