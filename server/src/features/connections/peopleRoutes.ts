import {
  Connection,
  ConnectionRow,
  countCharacters,
  foldName,
  id,
  idParams,
  MAX_NOTE_LENGTH,
  MeetingInput,
  noContent,
  noteInput,
  noteLimit,
  pageOf,
  pageQuery,
  PeopleQuery,
} from '@music-social/core';
import { inTransaction } from '../../db/statements';
import { invalidField } from '../../http/errors';
import { readCursor, timeAndId, writeCursor } from '../../http/paging';
import { type Routes, sendJson } from '../../http/routes';
import { correctMeeting } from './meetings';
import { newestFirst } from './newestFirst';
import { listPeople } from './people';
import { connectionView, publishConnection, requireConnection } from './queries';

// The limit that applies depends on the stored note, so the route checks it.
const JoinedNoteInput = noteInput(100 * MAX_NOTE_LENGTH);

export const peopleRoutes: Routes = (app, services) => {
  const { db, pool, clock, events } = services;

  app.get(
    '/connections',
    {
      schema: {
        summary: 'Your connections, last met first; q searches names and artists',
        querystring: PeopleQuery,
        response: { 200: pageOf(ConnectionRow) },
      },
    },
    async ({ session, query }, reply) => {
      const [time, id] = readCursor(query.cursor, timeAndId) ?? [null, null];
      const [page] = await listPeople(pool, session.userId, query.q ? foldName(query.q) : null, time, id);
      const next = page?.next ? writeCursor(page.next) : null;
      return sendJson(reply, `{"items":${page?.items},"next":${JSON.stringify(next)}}`);
    },
  );

  app.get(
    '/connections/:id',
    { schema: { summary: 'One connection', params: idParams, response: { 200: Connection } } },
    ({ session, params }) => requireConnection(db, session.userId, params.id),
  );

  app.put(
    '/connections/:id/note',
    {
      schema: {
        summary: 'Replace your private note',
        description: `At most ${MAX_NOTE_LENGTH} characters, or the note's present length if joining made it longer.`,
        params: idParams,
        body: JoinedNoteInput,
        response: { 200: Connection },
      },
    },
    async ({ session: { userId }, params, body: { text } }) => {
      const connection = await requireConnection(db, userId, params.id);
      const limit = noteLimit(connection.note);
      if (countCharacters(text) > limit) throw invalidField('text', `Use at most ${limit} characters.`);
      const key = { author_id: userId, about_id: connection.person.id };
      if (text) {
        await db
          .insertInto('notes')
          .values({ ...key, text })
          .onConflict((earlier) => earlier.columns(['author_id', 'about_id']).doUpdateSet({ text }))
          .execute();
      } else {
        await db
          .deleteFrom('notes')
          .where(({ and }) => and(key))
          .execute();
      }
      return { ...connection, note: text || null };
    },
  );

  app.put(
    '/connections/:id/meetings/:meetingId',
    {
      schema: {
        summary: 'Set or correct the show where you met',
        params: idParams.extend({ meetingId: id }),
        body: MeetingInput,
        response: { 200: Connection },
      },
    },
    async ({ session: { userId }, params: { id, meetingId }, body: { showId } }) => {
      const correction = { memberId: userId, connectionId: id, meetingId, showId };
      await inTransaction(db, (trx) => correctMeeting(trx, clock.now(), correction));
      await publishConnection(services, id);
      return requireConnection(db, userId, id);
    },
  );

  app.get(
    '/notices',
    {
      schema: {
        summary: 'Connections who scanned you, until you have seen that they did',
        querystring: pageQuery,
        response: { 200: pageOf(Connection) },
      },
    },
    ({ session, query }) =>
      newestFirst(
        db
          .selectFrom('edges')
          .select(connectionView)
          .where('member_id', '=', session.userId)
          .where('unseen', '=', true),
        { time: 'last_met_at', id: 'connection_id', cursor: query.cursor },
        ({ connection }) => connection,
      ),
  );

  app.delete(
    '/notices/:id',
    {
      schema: {
        summary: "Mark a connection's notice as seen",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ session: { userId }, params }, reply) => {
      const seen = await db
        .updateTable('edges')
        .set({ unseen: false })
        .where('member_id', '=', userId)
        .where('connection_id', '=', params.id)
        .where('unseen', '=', true)
        .returning('connection_id')
        .executeTakeFirst();
      if (seen) events.publish([userId], 'noticeSeen', { id: params.id });
      return reply.code(204).send();
    },
  );
};
