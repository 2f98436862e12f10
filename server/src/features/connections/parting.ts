/** Remove, Block and Unblock. To the other person, the first two look the same. */
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { notFound } from '../../http/errors';
import type { Services } from '../../services';
import { deleteChat } from '../chat/queries';
import { withdrawInvitations } from '../meetups/invitations';
import { eitherWay, lockPair } from './access';
import { publishConnection } from './queries';

/** Takes two locked members out of each other's sight. Returns what to call after the commit. */
async function separate(trx: Db, one: string, other: string) {
  const edges = await trx
    .deleteFrom('edges')
    .where(eitherWay('member_id', 'peer_id', one, other))
    .returningAll()
    .execute();
  await trx
    .deleteFrom('missed_scans')
    .where(eitherWay('scanner_id', 'owner_id', one, other))
    .execute();
  const announceWithdrawals = await withdrawInvitations(trx, one, other);
  return (services: Services) => {
    announceWithdrawals(services);
    for (const { member_id, peer_id, connection_id } of edges) {
      services.events.publish([member_id], 'connectionEnded', { id: connection_id, personId: peer_id });
    }
  };
}

/** The other side of a connection, current or removed. Null if they have deleted their account. */
async function findPeer(db: Db, memberId: string, id: string) {
  const pair = await db
    .selectFrom('connections')
    .select(['user_a as one', 'user_b as other'])
    .where('id', '=', id)
    .unionAll(
      db
        .selectFrom('removals')
        .select(['remover_id as one', 'removed_id as other'])
        .where('connection_id', '=', id),
    )
    .executeTakeFirst();
  if (pair?.one === memberId) return pair.other;
  if (pair?.other === memberId) return pair.one;
  return undefined;
}

/** Also counts when the other side removed or blocked first, so that each person's removal sticks. */
export async function remove(
  services: Services,
  memberId: string,
  id: string,
  chosenAt: Date,
): Promise<void> {
  const announce = await inTransaction(services.db, async (trx) => {
    const peerId = await findPeer(trx, memberId, id);
    if (peerId === undefined) throw notFound('connection');
    const bothHere = peerId !== null && (await lockPair(trx, memberId, peerId));
    // They may have reconnected under a new ID while this waited for the lock.
    if ((await findPeer(trx, memberId, id)) === undefined) return undefined;

    await deleteChat(trx, id);
    const separated = bothHere ? await separate(trx, memberId, peerId) : undefined;
    await trx.deleteFrom('connections').where('id', '=', id).execute();
    if (!bothHere) return undefined;

    const { code_edition } = await trx
      .updateTable('users')
      .set((user) => ({ code_edition: user('code_edition', '+', 1) }))
      .where('id', '=', memberId)
      .returning('code_edition')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('removals')
      .values({
        remover_id: memberId,
        removed_id: peerId,
        connection_id: id,
        removed_at: services.clock.now(),
        chosen_at: chosenAt,
        code_edition,
      })
      .onConflict((repeated) => repeated.doNothing())
      .execute();
    return separated;
  });
  announce?.(services);
}

export async function block(services: Services, memberId: string, otherId: string): Promise<void> {
  const announce = await inTransaction(services.db, async (trx) => {
    if (!(await lockPair(trx, memberId, otherId))) throw notFound('person');
    await trx
      .insertInto('blocks')
      .values({ blocker_id: memberId, blocked_id: otherId, created_at: services.clock.now() })
      .onConflict((repeated) => repeated.doNothing())
      .execute();
    return separate(trx, memberId, otherId);
  });
  announce(services);
}

/** Restores the pair's connection, unless it was removed or the other's block still stands. */
export async function unblock(services: Services, memberId: string, otherId: string): Promise<void> {
  const restoredId = await inTransaction(services.db, async (trx) => {
    await lockPair(trx, memberId, otherId);
    const lifted = await trx
      .deleteFrom('blocks')
      .where('blocker_id', '=', memberId)
      .where('blocked_id', '=', otherId)
      .returning('blocked_id')
      .executeTakeFirst();
    const connection = await trx
      .selectFrom('connections')
      .select('id')
      .where(eitherWay('user_a', 'user_b', memberId, otherId))
      .where(({ not, fn }) => not(fn<boolean>('blocked_pair', ['user_a', 'user_b'])))
      .executeTakeFirst();
    if (!lifted || !connection) return undefined;
    await sql`select open_edges(array[c], '{}') from connections c where id = ${connection.id}`.execute(trx);
    return connection.id;
  });
  if (restoredId) await publishConnection(services, restoredId);
}
