/** The visitors who are waiting on a member's own page. */
import {
  idParams,
  MAX_NOTE_LENGTH,
  noContent,
  noteInput,
  pageOf,
  pageQuery,
  WaitingVisitor,
} from '@music-social/core';
import { notFound } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { newestFirst } from '../connections/newestFirst';
import { handOverNote } from './claim';
import { publishClaim, publishGone, publishVisitor, visitorsOf } from './queries';

export const ownerRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  /** Also reaches a claimed record, since the visitor may join while a change waits in the phone's queue. */
  async function change(ownerId: string, id: string, changes: { kept: true } | { note: string | null }) {
    const changed = await db
      .updateTable('pending_connections')
      .set(changes)
      .where('id', '=', id)
      .where('owner_id', '=', ownerId)
      .where('expires_at', '>', clock.now())
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw notFound('visitor');
    await publishVisitor(services, ownerId, id);
  }

  app.get(
    '/visitors',
    {
      schema: {
        summary: 'People waiting to join, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(WaitingVisitor) },
      },
    },
    ({ session, query }) =>
      newestFirst(
        visitorsOf(db, session.userId, clock.now()),
        { time: 'p.created_at', id: 'p.id', cursor: query.cursor },
        (row) => row.visitor,
      ),
  );

  app.put(
    '/visitors/:id/note',
    {
      schema: {
        summary: 'Save your note about a visitor',
        params: idParams,
        body: noteInput(MAX_NOTE_LENGTH),
        response: { 204: noContent },
      },
    },
    async ({ session, params, body }, reply) => {
      await change(session.userId, params.id, { note: body.text || null });
      await handOverNote(db, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/visitors/:id/keep',
    { schema: { summary: 'Confirm that you met a visitor', params: idParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      await change(session.userId, params.id, { kept: true });
      await publishClaim(services, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/visitors/:id',
    { schema: { summary: 'Delete a waiting visitor', params: idParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      const gone = await db
        .deleteFrom('pending_connections')
        .where('id', '=', params.id)
        .where('owner_id', '=', session.userId)
        .where('claimed_by', 'is', null)
        .returning(['id', 'owner_id'])
        .executeTakeFirst();
      publishGone(services, gone);
      return reply.code(204).send();
    },
  );
};
