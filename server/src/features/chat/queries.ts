import {
  type Chat,
  DELETED_USER,
  type Message,
  type MessagePage,
  MESSAGES_PER_PAGE,
  type Page,
  type Person,
} from '@music-social/core';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../../db/database';
import { toPage } from '../../http/paging';
import type { ChatTables } from './tables';

const CHATS_PER_PAGE = 200;

type MessageRow = Selectable<ChatTables['messages']> & { sender_name: string | null };

const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  connectionId: row.connection_id,
  seq: row.seq,
  senderId: row.sender_id,
  senderName: row.sender_name ?? DELETED_USER,
  body: row.body,
  sentAt: row.sent_at.toISOString(),
  readAt: row.read_at?.toISOString() ?? null,
});

const messages = (db: Db) =>
  db
    .selectFrom('messages')
    .leftJoin('users as sender', 'sender.id', 'messages.sender_id')
    .selectAll('messages')
    .select('sender.display_name as sender_name');

/** The threads that a member may read: with a connection, or with a deleted account, whose `peer_id` is null. */
export const threadsOf = (db: Db, userId: string) =>
  db
    .selectFrom('edges')
    .select(['connection_id', sql<string | null>`peer_id`.as('peer_id')])
    .where('member_id', '=', userId)
    .unionAll(
      db
        .selectFrom('connections')
        .select(['id as connection_id', sql<string | null>`null::uuid`.as('peer_id')])
        .where(
          sql<boolean>`(user_a = ${userId} and user_b is null or user_b = ${userId} and user_a is null)`,
        ),
    )
    .as('thread');

export const findThread = (db: Db, userId: string, connectionId: string) =>
  db
    .selectFrom(threadsOf(db, userId))
    .select('peer_id as peerId')
    .where('connection_id', '=', connectionId)
    .executeTakeFirst();

/** Both sides, the one whom a deleted account left, or nobody during a block. */
export async function readersOf(db: Db, connectionId: string): Promise<string[]> {
  const pair = await db
    .selectFrom('connections')
    .select(['user_a', 'user_b'])
    .where('id', '=', connectionId)
    .executeTakeFirst();
  const readers = [];
  for (const side of [pair?.user_a, pair?.user_b])
    if (side && (await findThread(db, side, connectionId))) readers.push(side);
  return readers;
}

/** Makes the thread's writers, on any node, take turns until this transaction ends. */
export async function lockThread(trx: Db, connectionId: string): Promise<void> {
  await trx.selectFrom('connections').select('id').where('id', '=', connectionId).forNoKeyUpdate().execute();
}

/** Run in the transaction that removes the connection. A message being sent goes too, or is refused. */
export async function deleteChat(trx: Db, connectionId: string): Promise<void> {
  await lockThread(trx, connectionId);
  await trx.deleteFrom('messages').where('connection_id', '=', connectionId).execute();
}

/** The chat remembers the message's place, so that a phone that misses the event drops its copy later. */
export async function removeMessage(db: Db, id: string) {
  const { rows } = await sql<{ id: string; connectionId: string }>`
    with gone as (delete from messages where id = ${id} returning id, connection_id, seq)
    update chats set removed_seqs = removed_seqs || gone.seq
    from gone where chats.connection_id = gone.connection_id
    returning gone.id, gone.connection_id as "connectionId"`.execute(db);
  return rows[0];
}

export async function findMessage(db: Db, id: string): Promise<Message | undefined> {
  const row = await messages(db).where('messages.id', '=', id).executeTakeFirst();
  return row && toMessage(row);
}

export async function listMessages(
  db: Db,
  connectionId: string,
  { after = 0, before }: { after?: number; before?: number },
): Promise<MessagePage> {
  const rows = await messages(db)
    .where('connection_id', '=', connectionId)
    .where('seq', '>', after)
    .$if(before !== undefined, (query) => query.where('seq', '<', before ?? 0))
    .orderBy('seq', 'desc')
    .limit(MESSAGES_PER_PAGE + 1)
    .execute();
  const chat = await db
    .selectFrom('chats')
    .select('removed_seqs')
    .where('connection_id', '=', connectionId)
    .executeTakeFirst();
  return {
    ...toPage(rows, MESSAGES_PER_PAGE, ({ seq }) => [seq], toMessage),
    removed: chat?.removed_seqs.length ? chat.removed_seqs : undefined,
  };
}

export async function listChats(db: Db, userId: string, cursor?: [string, string]): Promise<Page<Chat>> {
  const { rows } = await sql<MessageRow & { person: Person | null; unread_count: number }>`
    select latest.*, sender.display_name as sender_name,
      (select person_json(u) from users u where u.id = latest.peer_id) as person,
      (select count(*)::int from messages m
        where m.connection_id = latest.connection_id and m.read_at is null
          and m.sender_id is distinct from ${userId}) as unread_count
    from (
      select m.*, thread.peer_id
      from ${threadsOf(db, userId)}
      cross join lateral (
        select * from messages where connection_id = thread.connection_id order by seq desc limit 1
      ) m
      where ${cursor ? sql`(m.sent_at, m.connection_id) < (${cursor[0]}, ${cursor[1]})` : sql`true`}
      order by m.sent_at desc, m.connection_id desc
      limit ${CHATS_PER_PAGE + 1}
    ) latest
    left join users sender on sender.id = latest.sender_id
    order by latest.sent_at desc, latest.connection_id desc`.execute(db);
  return toPage(
    rows,
    CHATS_PER_PAGE,
    (row) => [row.sent_at, row.connection_id],
    (row) => ({
      connectionId: row.connection_id,
      person: row.person,
      lastMessage: toMessage(row),
      unreadCount: row.unread_count,
    }),
  );
}

/** Resolves to the newest message that this marked, if any was unread. */
export async function markRead(db: Db, connectionId: string, readerId: string, seq: number, now: Date) {
  const marked = await db
    .updateTable('messages')
    .set({ read_at: sql`greatest(${now}, sent_at)` })
    .where('connection_id', '=', connectionId)
    .where('read_at', 'is', null)
    .where('sender_id', 'is distinct from', readerId)
    .where('seq', '<=', seq)
    .returning('seq')
    .execute();
  return marked.length ? marked.reduce((newest, row) => Math.max(newest, row.seq), 0) : undefined;
}
