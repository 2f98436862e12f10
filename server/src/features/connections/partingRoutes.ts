import {
  BlockedPerson,
  EndedConnection,
  id,
  idParams,
  noContent,
  pageOf,
  pageQuery,
  RemovalQuery,
} from '@music-social/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { invalidField } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { statedTime } from '../../time/clock';
import { endedSince } from './access';
import { newestFirst } from './newestFirst';
import { block, remove, unblock } from './parting';
import { person } from './queries';

const userParams = z.object({ userId: id });

export const partingRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  app.delete(
    '/connections/:id',
    {
      schema: {
        summary: 'Remove a connection and its chat',
        params: idParams,
        querystring: RemovalQuery,
        response: { 204: noContent },
      },
    },
    async ({ session, params, query }, reply) => {
      await remove(services, session.userId, params.id, statedTime(query.chosenAt, clock.now()));
      return reply.code(204).send();
    },
  );

  app.put(
    '/blocks/:userId',
    { schema: { summary: 'Block someone', params: userParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      if (params.userId === session.userId) throw invalidField('userId', "You can't block yourself.");
      await block(services, session.userId, params.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock someone', params: userParams, response: { 204: noContent } } },
    async ({ session, params }, reply) => {
      await unblock(services, session.userId, params.userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The people you have blocked',
        querystring: pageQuery,
        response: { 200: pageOf(BlockedPerson) },
      },
    },
    ({ session, query }) =>
      newestFirst(
        db
          .selectFrom('blocks')
          .innerJoin('users', 'users.id', 'blocked_id')
          .select(person)
          .where('blocker_id', '=', session.userId),
        { time: 'blocks.created_at', id: 'blocked_id', cursor: query.cursor },
        ({ person }, blockedAt) => ({ person, blockedAt }),
      ),
  );

  app.get(
    '/ended-connections',
    {
      schema: {
        summary: 'Connections that ended in the last 90 days, whom you can still block or report',
        querystring: pageQuery,
        response: { 200: pageOf(EndedConnection) },
      },
    },
    ({ session: { userId }, query }) => {
      // Being blocked is listed like being removed; otherwise the list would give the block away.
      const ended = sql<{ peer_id: string; ended_at: Date }>`(
        select peer_id, min(ended_at) as ended_at from (
          select removed_id, removed_at from removals where remover_id = ${userId}
          union all
          select remover_id, removed_at from removals where removed_id = ${userId}
          union all
          select blocker_id, b.created_at from blocks b join connections c
            on (c.user_a, c.user_b) = (least(blocker_id, blocked_id), greatest(blocker_id, blocked_id))
          where blocked_id = ${userId}
        ) endings (peer_id, ended_at)
        where not exists (select from blocks where blocker_id = ${userId} and blocked_id = peer_id)
        group by peer_id)`;
      return newestFirst(
        db
          .selectFrom(ended.as('ended'))
          .innerJoin('users', 'users.id', 'peer_id')
          .select(person)
          .where('ended_at', '>', endedSince(clock.now())),
        { time: 'ended_at', id: 'peer_id', cursor: query.cursor },
        ({ person }, endedAt) => ({ person, endedAt }),
      );
    },
  );
};
