import { HOUR, idParams, newestFirstQuery, noContent, pageOf, Post, PostInput } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../db/statements';
import { readCursor, timeAndId } from '../../http/paging';
import { spend } from '../../http/rateLimit';
import { type Routes, sendJson } from '../../http/routes';
import { FIRST_PAGE, ownPostsPage, pageJson, pulsePage } from './feed';
import { createPost, deletePost, peersOf } from './queries';

const POSTS = { name: 'posts', max: 600, per: HOUR };

const LISTS = [
  { path: '/pulse', summary: "Your connections' posts, newest first", page: pulsePage },
  { path: '/me/posts', summary: 'Your own posts, newest first', page: ownPostsPage },
];

export const pulseRoutes: Routes = (app, services) => {
  const { db, pool, clock, events } = services;

  for (const { path, summary, page } of LISTS) {
    app.get(
      path,
      { schema: { summary, querystring: newestFirstQuery, response: { 200: pageOf(Post) } } },
      async ({ session, query }, reply) => {
        const before = readCursor(query.before, timeAndId) ?? FIRST_PAGE;
        return sendJson(reply, pageJson(await page(pool, session.userId, ...before)));
      },
    );
  }

  app.post(
    '/posts',
    { schema: { summary: 'Post to your connections', body: PostInput, response: { 201: Post } } },
    async ({ session: { userId }, body }, reply) => {
      await spend(db, clock.now(), POSTS, userId);
      const input = { ...body, id: body.id ?? randomUUID() };
      const { post, isNew } = await inTransaction(db, (trx) => createPost(trx, userId, input, clock.now()));
      if (isNew) events.publish(await peersOf(db, userId), 'post', post);
      return reply.code(201).send(post);
    },
  );

  app.delete(
    '/posts/:id',
    {
      schema: {
        summary: 'Delete a post of yours; any other ID changes nothing',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ session, params }, reply) => {
      await deletePost(services, params.id, session.userId);
      return reply.code(204).send();
    },
  );
};
