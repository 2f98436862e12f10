import {
  Chat,
  idParams,
  Message,
  MessageInput,
  MessagePage,
  messageSeq,
  MessagesQuery,
  MINUTE,
  noContent,
  pageOf,
  pageQuery,
  ReadInput,
} from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { forbidden, notFound } from '../../http/errors';
import { readCursor, timeAndId } from '../../http/paging';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { findThread, listChats, listMessages, lockThread, markRead } from './queries';
import { sendMessage } from './send';

const SENDS = { name: 'messages', max: 600, per: MINUTE };

const seqKey = z.tuple([messageSeq]);

async function requireThread(db: Db, userId: string, connectionId: string) {
  const thread = await findThread(db, userId, connectionId);
  if (!thread) throw notFound('chat');
  return thread;
}

export const chatRoutes: Routes = (app, { db, clock, events }) => {
  app.get(
    '/chats',
    {
      schema: {
        summary: 'Your chats with their unread counts, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(Chat) },
      },
    },
    ({ session, query }) => listChats(db, session.userId, readCursor(query.cursor, timeAndId)),
  );

  app.delete(
    '/chats/:id',
    {
      schema: {
        summary: 'Delete the chat that a deleted account left',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ session, params }, reply) => {
      const { peerId } = await requireThread(db, session.userId, params.id);
      if (peerId) throw forbidden('Remove the connection to delete this chat.');
      await db.deleteFrom('connections').where('id', '=', params.id).execute();
      return reply.code(204).send();
    },
  );

  app.get(
    '/connections/:id/messages',
    {
      schema: {
        summary: 'A chat, newest first',
        params: idParams,
        querystring: MessagesQuery,
        response: { 200: MessagePage },
      },
    },
    async ({ session, params, query }) => {
      const before = readCursor(query.before, seqKey)?.[0];
      await requireThread(db, session.userId, params.id);
      return listMessages(db, params.id, { after: query.after, before });
    },
  );

  app.post(
    '/connections/:id/messages',
    {
      schema: { summary: 'Send a message', params: idParams, body: MessageInput, response: { 201: Message } },
    },
    async ({ session: { userId }, params, body: { id = randomUUID(), body } }, reply) => {
      await spend(db, clock.now(), SENDS, userId);
      const draft = { id, connectionId: params.id, senderId: userId, body };
      const { message, audience } = await inTransaction(db, (trx) => sendMessage(trx, draft, clock.now()));
      if (audience.length) events.publish(audience, 'message', message);
      return reply.code(201).send(message);
    },
  );

  app.put(
    '/connections/:id/read',
    {
      schema: {
        summary: "Mark the other side's messages as read, up to one",
        params: idParams,
        body: ReadInput,
        response: { 204: noContent },
      },
    },
    async ({ session: { userId }, params: { id: connectionId }, body }, reply) => {
      const now = clock.now();
      const { peerId, seq } = await inTransaction(db, async (trx) => {
        await lockThread(trx, connectionId);
        const thread = await requireThread(trx, userId, connectionId);
        return { ...thread, seq: await markRead(trx, connectionId, userId, body.seq, now) };
      });
      if (seq) {
        const read = { connectionId, readerId: userId, seq, readAt: now.toISOString() };
        events.publish(peerId ? [userId, peerId] : [userId], 'chatRead', read);
      }
      return reply.code(204).send();
    },
  );
};
