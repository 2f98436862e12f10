/** What the holder of an address can do about records that name it. */
import { Claim, Connection, idParams, noContent, pageOf, pageQuery } from '@music-social/core';
import { notFound } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { newestFirst } from '../connections/newestFirst';
import { claim } from './claim';
import { claimView, openClaims, publishGone } from './queries';

export const claimRoutes: Routes = (app, services) => {
  const { db, clock } = services;
  const claimsOf = (userId: string) => openClaims(db, clock.now()).where('holder.id', '=', userId);

  app.get(
    '/claims',
    {
      config: { access: 'account' },
      schema: {
        summary: 'People on whose page your address was left',
        querystring: pageQuery,
        response: { 200: pageOf(Claim) },
      },
    },
    ({ session, query }) =>
      newestFirst(
        claimsOf(session.userId).select(claimView(clock.now())),
        { time: 'p.created_at', id: 'p.id', cursor: query.cursor },
        (row) => row.claim,
      ),
  );

  app.delete(
    '/claims/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Untick or dismiss a claim', params: idParams, response: { 204: noContent } },
    },
    async ({ session, params }, reply) => {
      const gone = await db
        .deleteFrom('pending_connections')
        .where('id', '=', params.id)
        .where('claimed_by', 'is', null)
        .where(
          'visitor_email',
          '=',
          db.selectFrom('accounts').select('email').where('accounts.id', '=', session.userId),
        )
        .returning(['id', 'owner_id'])
        .executeTakeFirst();
      publishGone(services, gone);
      return reply.code(204).send();
    },
  );

  app.post(
    '/claims/:id/connect',
    {
      schema: {
        summary: 'Finish connecting; a repeat returns the first result',
        params: idParams,
        response: { 200: Connection, 201: Connection },
      },
    },
    async ({ session: { userId }, params: { id } }, reply) => {
      const record =
        (await claimsOf(userId).selectAll('p').where('p.id', '=', id).executeTakeFirst()) ??
        (await db
          .selectFrom('pending_connections')
          .selectAll()
          .where('id', '=', id)
          .where('claimed_by', '=', userId)
          .executeTakeFirst());
      const connected = record && (await claim(services, userId, record));
      if (!connected) throw notFound('request');
      return reply.code(connected.created ? 201 : 200).send(connected.connection);
    },
  );
};
