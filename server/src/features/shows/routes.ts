import {
  ArtistSuggestion,
  AttendanceInput,
  Attendee,
  AttendeesQuery,
  DAY,
  DuplicateShow,
  idParams,
  pageOf,
  pageQuery,
  searchText,
  Show,
  ShowChanges,
  ShowDetail,
  ShowInput,
  ShowsQuery,
} from '@music-social/core';
import { z } from 'zod';
import { inTransaction } from '../../db/statements';
import { notFound, Refusal } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import { type Routes, sendJson } from '../../http/routes';
import { signedOut } from '../auth/sessions';
import { requireCity } from './area';
import { suggestArtists } from './artists';
import { journalRoutes } from './journalRoutes';
import { listingValues, listShows } from './listing';
import { placeRoutes } from './placeRoutes';
import { listAttendees, listPlans, readDetail, readShow } from './reads';
import { selectPlaces } from './venues';
import { addShow, type Duplicate, editShow, setAttendance } from './writes';

const SHOW_WRITES = { name: 'show-writes', max: 5000, per: DAY };

export const showRoutes: Routes = async (app, services) => {
  const { db, pool, clock, events } = services;
  await placeRoutes(app, services);
  await journalRoutes(app, services);

  async function listedArea(userId: string, { city, venue }: ShowsQuery) {
    if (city) return requireCity(city, 'city');
    if (venue) {
      const place = await selectPlaces(db).where('id', '=', venue).executeTakeFirst();
      if (!place) throw notFound('venue');
      return { timeZone: place.timeZone };
    }
    const me = await db
      .selectFrom('users')
      .select('city')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(signedOut);
    return me.city;
  }

  async function offerExisting(userId: string, { duplicateOf, canBeDistinct }: Duplicate) {
    const existing = await readShow(pool, userId, duplicateOf);
    return new Refusal(409, 'duplicate_show', 'That show is already listed.', { existing, canBeDistinct });
  }

  app.get(
    '/shows',
    {
      schema: {
        summary: "A city's or a venue's shows, by start",
        querystring: ShowsQuery,
        response: { 200: pageOf(Show) },
      },
    },
    async ({ session: { userId }, query }, reply) => {
      const values = listingValues(userId, await listedArea(userId, query), clock.now(), query);
      return sendJson(reply, await listShows(pool, query, values));
    },
  );

  app.post(
    '/shows',
    { schema: { summary: 'Add a show', body: ShowInput, response: { 201: Show, 409: DuplicateShow } } },
    async ({ session: { userId }, body }, reply) => {
      await spend(db, clock.now(), SHOW_WRITES, userId);
      const result = await inTransaction(db, (trx) => addShow(trx, userId, body));
      if ('duplicateOf' in result) throw await offerExisting(userId, result);
      return reply.code(201).send(await readShow(pool, userId, result.id));
    },
  );

  app.get(
    '/shows/:id',
    {
      schema: {
        summary: 'A show, with your connections who are going',
        params: idParams,
        response: { 200: ShowDetail },
      },
    },
    ({ session, params }) => readDetail(pool, session.userId, params.id),
  );

  app.patch(
    '/shows/:id',
    {
      schema: {
        summary: 'Correct or cancel a show that you added',
        params: idParams,
        body: ShowChanges,
        response: { 200: ShowDetail, 409: DuplicateShow },
      },
    },
    async ({ session: { userId }, params: { id }, body }) => {
      await spend(db, clock.now(), SHOW_WRITES, userId);
      const result = await inTransaction(db, (trx) => editShow(trx, userId, id, body, clock.now()));
      if ('duplicateOf' in result) throw await offerExisting(userId, result);
      const show = await readDetail(pool, userId, id);
      events.publish(result.audience, 'show', { id, artist: show.artist, cancelled: show.cancelled });
      return show;
    },
  );

  app.get(
    '/shows/:id/attendees',
    {
      schema: {
        summary: 'The people at a show whom you may see',
        params: idParams,
        querystring: AttendeesQuery,
        response: { 200: pageOf(Attendee) },
      },
    },
    ({ session, params, query }) => listAttendees(pool, session.userId, params.id, clock.now(), query),
  );

  app.put(
    '/shows/:id/attendance',
    {
      schema: {
        summary: 'Set or clear your plan for a show',
        params: idParams,
        body: AttendanceInput,
        response: { 200: Show },
      },
    },
    async ({ session: { userId }, params, body }) => {
      await inTransaction(db, (trx) => setAttendance(trx, userId, params.id, body.status, clock.now()));
      return readShow(pool, userId, params.id);
    },
  );

  app.get(
    '/me/plans',
    {
      schema: {
        summary: 'Your running and upcoming shows in every city, and past ones still marked going',
        querystring: pageQuery,
        response: { 200: pageOf(Show) },
      },
    },
    ({ session, query }) => listPlans(pool, session.userId, clock.now(), query.cursor),
  );

  app.get(
    '/artists',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Suggest artists from known shows',
        querystring: z.object({ q: searchText.default('') }),
        response: { 200: pageOf(ArtistSuggestion) },
      },
    },
    async ({ query }) => ({ items: await suggestArtists(db, query.q), next: null }),
  );
};
