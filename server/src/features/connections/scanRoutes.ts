import {
  ConnectCode,
  Connection,
  ConnectKey,
  deriveToken,
  ExpiredScan,
  FinishScanQuery,
  idParams,
  MissedScan,
  noContent,
  pageOf,
  pageQuery,
  profileLink,
  ScanInput,
  type ShowSummary,
  tokenExpiry,
} from '@music-social/core';
import { sql } from 'kysely';
import { forbidden, notFound } from '../../http/errors';
import { type Routes, sendJson } from '../../http/routes';
import { signedOut } from '../auth/sessions';
import { couldNotConnect } from './access';
import { connectPair } from './connectPair';
import { missedScansOf } from './missedScans';
import { newestFirst } from './newestFirst';
import { person } from './queries';
import { earlierResult, scan } from './scan';

export const scanRoutes: Routes = (app, services) => {
  const { db, clock, config } = services;

  async function keyOf(sessionId: string) {
    const key = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'account_id')
      .select(['connect_key_id as keyId', 'connect_secret as secret', 'code_edition as edition', 'handle'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();
    if (!key) throw signedOut();
    return key;
  }

  app.get(
    '/connect/key',
    { schema: { summary: "The key that this session's codes derive from", response: { 200: ConnectKey } } },
    async ({ session }, reply) => {
      const { keyId, secret, edition } = await keyOf(session.id);
      reply.header('cache-control', 'no-store');
      return { keyId, secret, edition, origin: config.publicUrl, serverTime: clock.now().toISOString() };
    },
  );

  app.get(
    '/connect/code',
    { schema: { summary: 'Your code for this minute', response: { 200: ConnectCode } } },
    async ({ session }) => {
      const key = await keyOf(session.id);
      const now = clock.now();
      const token = deriveToken(key, now);
      const url = profileLink(config.publicUrl, key.handle, token);
      return { url, token, expiresAt: tokenExpiry(now).toISOString() };
    },
  );

  app.post(
    '/connections',
    {
      schema: {
        summary: "Connect by someone's code or tag",
        body: ScanInput,
        response: { 200: Connection, 201: Connection, 410: ExpiredScan },
      },
    },
    async ({ session, body }, reply) => {
      const { created, connection } = await scan(services, session.userId, body);
      return sendJson(reply.code(created ? 201 : 200), JSON.stringify(connection));
    },
  );

  app.get(
    '/missed-scans',
    {
      schema: {
        summary: 'Your scans that arrived after the code had expired',
        querystring: pageQuery,
        response: { 200: pageOf(MissedScan) },
      },
    },
    ({ session, query }) =>
      newestFirst(
        missedScansOf(db, session.userId, clock.now())
          .innerJoin('users', 'users.id', 'mine.owner_id')
          .select([
            person,
            'note',
            sql<ShowSummary | null>`(select met_show_json(s, v) from shows s
              join venues v on v.id = s.venue_id where s.id = mine.show_id)`.as('show'),
          ]),
        { time: 'mine.scanned_at', id: 'mine.id', cursor: query.cursor },
        ({ id, person, show, note, mutual, connected }, scannedAt) => ({
          id,
          person,
          show,
          note,
          mutual,
          connected,
          scannedAt,
        }),
      ),
  );

  app.post(
    '/missed-scans/:id/connect',
    {
      schema: {
        summary: 'Finish a missed scan of someone who holds one of you',
        params: idParams,
        querystring: FinishScanQuery,
        response: { 201: Connection },
      },
    },
    async ({ session: { userId }, params: { id }, query }, reply) => {
      const missed = await missedScansOf(db, userId, clock.now())
        .select(['scanned_at', 'code_edition'])
        .where('mine.id', '=', id)
        .executeTakeFirst();
      if (!missed) {
        // A missed scan becomes a meeting under the same ID, whichever of the two connected first.
        const meeting = db.selectFrom('meetings').select('id').where('id', '=', id);
        const mine = await meeting.where('scanner_id', '=', userId).executeTakeFirst();
        const earlier = mine && (await earlierResult(db, userId, id));
        if (!earlier) throw notFound('scan');
        return reply.code(201).send(earlier.connection);
      }
      if (!missed.mutual && !(query.orConnected && missed.connected))
        throw forbidden('Ask them for a fresh code, or have them scan yours.');
      const connected = await connectPair(services, {
        id,
        scannerId: userId,
        ownerId: missed.owner_id,
        method: 'qr',
        claims: { issuedAt: missed.scanned_at, edition: missed.code_edition },
      });
      if (!connected) throw couldNotConnect();
      return reply.code(201).send(connected.connection);
    },
  );

  app.delete(
    '/missed-scans/:id',
    { schema: { summary: 'Dismiss a missed scan', params: idParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      await db
        .deleteFrom('missed_scans')
        .where('id', '=', params.id)
        .where('scanner_id', '=', session.userId)
        .execute();
      return reply.code(204).send();
    },
  );
};
