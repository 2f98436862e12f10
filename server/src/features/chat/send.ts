import type { Message } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { forbidden, idInUse, notFound } from '../../http/errors';
import { holdMember } from '../account/holdMember';
import { findMessage, findThread, lockThread } from './queries';

interface Draft {
  id: string;
  connectionId: string;
  senderId: string;
  body: string;
}

/** Never earlier than the message before it, so that time and order agree when nodes' clocks do not. */
const nextPlace = (trx: Db, connectionId: string, now: Date) =>
  trx
    .insertInto('chats')
    .values({ connection_id: connectionId, last_seq: 1, last_sent_at: now })
    .onConflict((conflict) =>
      conflict.column('connection_id').doUpdateSet({
        last_seq: sql`chats.last_seq + 1`,
        last_sent_at: sql`greatest(chats.last_sent_at, excluded.last_sent_at)`,
      }),
    )
    .returning(['last_seq as seq', 'last_sent_at as sent_at'])
    .executeTakeFirstOrThrow();

/**
 * Run in a transaction. The thread's lock is held until commit, so messages become visible in the order
 * of their numbers. `audience` is empty for a repeat.
 */
export async function sendMessage(
  trx: Db,
  { id, connectionId, senderId, body }: Draft,
  now: Date,
): Promise<{ message: Message; audience: string[] }> {
  await holdMember(trx, senderId);
  await lockThread(trx, connectionId);
  const thread = await findThread(trx, senderId, connectionId);
  if (!thread) throw notFound('chat');

  const earlier = await findMessage(trx, id);
  if (!earlier) {
    if (!thread.peerId) throw forbidden('This person has deleted their account.');
    const place = await nextPlace(trx, connectionId, now);
    await trx
      .insertInto('messages')
      .values({ id, connection_id: connectionId, sender_id: senderId, body, ...place })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }
  const message = earlier ?? (await findMessage(trx, id));
  if (message?.senderId !== senderId || message.connectionId !== connectionId) throw idInUse();
  return { message, audience: earlier || !thread.peerId ? [] : [senderId, thread.peerId] };
}
