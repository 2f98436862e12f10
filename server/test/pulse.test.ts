import { DAY, SECOND } from '@music-social/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addShow, connect, ok } from './support/client';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map((name) => server.signUp(name)));
await connect(ana, ben);

test("a post tops a connection's Pulse, live, and nobody else's", async () => {
  await ok(ana.post('/posts', { kind: 'text', body: 'Earlier' }));
  server.clock.advance(SECOND);
  const stream = await openStream(ben);
  const post = await ok(ana.post('/posts', { kind: 'listening', artist: 'Björk', track: 'Jóga' }));
  expect(post).toMatchObject({ author: { id: ana.id }, artist: 'Björk', track: 'Jóga', body: null });
  expect(await stream.next('post')).toEqual(post);
  expect((await ok(ben.get('/pulse'))).items).toMatchObject([post, { body: 'Earlier' }]);
  for (const member of [ana, cy]) expect(await ok(member.get('/pulse'))).toEqual({ items: [], next: null });
  expect((await ok(ana.get('/me/posts'))).items[0]).toEqual(post);

  await ok(ben.delete(`/posts/${post.id}`));
  expect((await ok(ben.get('/pulse'))).items).toHaveLength(2);
  await ok(ana.delete(`/posts/${post.id}`));
  expect(await stream.next('postDeleted')).toEqual({ id: post.id });
  expect((await ok(ben.get('/pulse'))).items).toHaveLength(1);
});

test("a next show must be one of the author's upcoming plans, but a repeat works later", async () => {
  const { id: showId, artist, venueName, startsAt } = await addShow(ben);
  const input = { id: randomUUID(), kind: 'next_show', showId };
  expect((await ana.post('/posts', input)).body.fields).toHaveProperty('showId');
  await ok(ana.put(`/shows/${showId}/attendance`, { status: 'going' }));
  const post = await ok(ana.post('/posts', input));
  expect(post.show).toEqual({ id: showId, artist, venueName, startsAt });

  server.clock.advance(DAY);
  expect(await ok(ana.post('/posts', input))).toEqual(post);
  expect((await ana.post('/posts', { ...input, id: randomUUID() })).status).toBe(400);
  expect((await ben.post('/posts', { id: input.id, kind: 'text', body: 'Mine' })).status).toBe(409);
});

test.each([
  [{ kind: 'text', body: ' ' }, 'body'],
  [{ kind: 'text', body: '🎸'.repeat(501) }, 'body'],
  [{ kind: 'listening', track: 'Jóga' }, 'artist'],
  [{ kind: 'listening', artist: 'Björk', track: '\0' }, 'track'],
  [{ kind: 'next_show' }, 'showId'],
  [{ kind: 'next_show', showId: randomUUID() }, 'showId'],
  [{ kind: 'advert', body: 'Buy' }, 'kind'],
])('bad post %# is refused beside its field', async (input, field) => {
  const { status, body } = await ana.post('/posts', input);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

// A page is found one way for a member with few connections, and another for one with many.
test.each([40, 70])('with %i connections, pages hold every post once and in order', async (length) => {
  const reader = await server.signUp('Reader');
  const authors = await Promise.all(Array.from({ length }, () => server.signUp('Author')));
  for (const author of authors) await connect(author, reader);

  const scenes = fc
    .tuple(
      fc.constantFrom(1, 30, 31, length),
      fc.constantFrom(1, 4, 500),
      fc.constantFrom(1, 30, 31, 60, 200),
    )
    .chain(([writers, moments, count]) =>
      fc.array(fc.tuple(fc.nat(writers - 1), fc.nat(moments - 1)), { minLength: count, maxLength: count }),
    );
  const property = fc.asyncProperty(scenes, async (scene) => {
    const posts = scene.map(([author, moment]) => ({
      id: randomUUID(),
      author_id: authors[author].id,
      kind: 'text',
      body: 'Hi',
      created_at: new Date(1_700_000_000_000 + moment),
    }));
    await server.db.deleteFrom('posts').execute();
    await server.db.insertInto('posts').values(posts).execute();
    posts.sort((a, b) => b.created_at - a.created_at || (a.id < b.id ? 1 : -1));

    for (let before = ''; before !== null;) {
      const page = await ok(reader.get(`/pulse?before=${before}`));
      expect(page.items.map(({ id }) => id)).toEqual(posts.splice(0, 30).map(({ id }) => id));
      expect(page.next === null).toBe(posts.length === 0);
      before = page.next;
    }
  });
  await fc.assert(property, { seed: 30, numRuns: 40 });
});
