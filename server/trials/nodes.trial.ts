import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { type Caller, connect, ok } from '../test/support/client';
import { openStream } from '../test/support/stream';
import { clusterForSuite, history, QUICK, type ServerNode, startPair } from './support';

const MESSAGES = QUICK ? 60 : 400;

const cluster = await clusterForSuite();

async function twoFriends() {
  const nodes = await startPair(await cluster.newDatabase());
  const [ana, ben] = [await nodes[0].signUp('Ana'), await nodes[1].signUp('Ben')];
  return { nodes, ana, ben, chat: `/connections/${(await connect(ana, ben)).id}/messages` };
}

/** Sends as the app does: one at a time, with the same ID until some node answers. */
async function deliver(nodes: ServerNode[], sender: Caller, chat: string, body: string) {
  const message = { id: randomUUID(), body };
  for (let attempt = 0; attempt < 100; attempt++) {
    const reply = await nodes[attempt % nodes.length]!.as(sender)
      .post(chat, message)
      .catch(() => undefined);
    if (reply && reply.status < 300) return;
    await sleep(20);
  }
  throw new Error(`No node took ${body}`);
}

/** Listens as the app does: whenever its stream ends, it opens one on any node and fetches what it missed. */
function follow(nodes: ServerNode[], member: Caller, chat: string) {
  const visits: { fetched: { body: string }[]; stream: Awaited<ReturnType<typeof openStream>> }[] = [];
  let following = true;
  const done = (async () => {
    for (let attempt = 0; following; attempt++) {
      const caller = nodes[attempt % nodes.length]!.as(member);
      try {
        const stream = await openStream(caller);
        visits.push({ stream, fetched: await history(caller, chat) });
        if (!following) stream.close();
        await stream.ended;
      } catch {
        await sleep(50);
      }
    }
  })();
  const pushedTo = ({ stream }: (typeof visits)[number]) =>
    stream.heard().flatMap(({ name, data }) => (name === 'message' ? [data.body] : []));
  return {
    visits,
    pushed: () => visits.flatMap(pushedTo),
    seen: () =>
      new Set(visits.flatMap((visit) => [...visit.fetched.map(({ body }) => body), ...pushedTo(visit)])),
    stop() {
      following = false;
      visits.at(-1)?.stream.close();
      return done;
    },
  };
}

test.each([
  ["the sender's node", 0],
  ["the reader's node", 1],
])('with %s killed during a chat, every message arrives once and in order', async (_name, victim) => {
  const { nodes, ana, ben, chat } = await twoFriends();
  const reader = follow(nodes.toReversed(), ben, chat);
  await expect.poll(() => reader.visits.length).toBe(1);

  const sent = Array.from({ length: MESSAGES }, (_, index) => String(index).padStart(4, '0'));
  for (const [index, body] of sent.entries()) {
    const sending = deliver(nodes, ana, chat, body);
    if (index === MESSAGES / 2) await sleep(2).then(() => nodes[victim]!.kill());
    await sending;
  }

  await expect.poll(() => [...reader.seen()].sort()).toEqual(sent);
  // Its own node died, or the other did and may have left something unannounced.
  await expect.poll(() => reader.visits.length).toBeGreaterThan(1);
  await reader.stop();
  expect(reader.pushed()).toEqual([...new Set(reader.pushed())].sort());
  expect((await history(nodes[1 - victim]!.as(ben), chat)).map(({ body }) => body)).toEqual(sent);
});

test('after PostgreSQL restarts under load, both nodes recover and live events resume', async () => {
  const { nodes, ana, ben, chat } = await twoFriends();
  const statuses = new Set<number>();
  let loading = true;
  const load = Array.from({ length: 12 }, async (_, index) => {
    const caller = nodes[index % 2]!.as(ana);
    while (loading) {
      const reply = await (index < 4 ? caller.put('/me', { ...ana, cityId: ana.city.id }) : caller.get(chat));
      statuses.add(reply.status);
      await sleep(index < 4 ? 100 : 10);
    }
  });

  for (const mode of QUICK ? ['fast'] : ['fast', 'immediate', 'fast', 'immediate']) {
    const before = await Promise.all(nodes.map((node) => openStream(node.as(ben))));
    await sleep(500);
    await cluster.stop(mode);
    for (const node of nodes) {
      expect(await node.as(ana).get('/me')).toMatchObject({
        status: 503,
        body: { error: 'database_unavailable' },
      });
      expect((await node.get('/health')).status).toBe(503);
    }
    await cluster.start();
    await Promise.all(before.map(({ ended }) => ended));

    for (const [from, to] of [nodes, nodes.toReversed()]) {
      // A stream opened while the other node is still rejoining is ended once more.
      await expect
        .poll(async () => {
          const stream = await openStream(to!.as(ben));
          const { id } = await ok(from!.as(ana).post(chat, { body: 'Still there?' }));
          return (await stream.next('message').finally(stream.close)).id === id;
        })
        .toBe(true);
    }
  }
  loading = false;
  await Promise.all(load);
  expect([...statuses].sort()).toEqual([200, 503]);
});

test('a node that is stopped ends its streams, exits cleanly, and disturbs no other', async () => {
  const { nodes, ana, ben, chat } = await twoFriends();
  const [leaving, staying] = await Promise.all(nodes.map((node) => openStream(node.as(ben))));
  await ok(nodes[0].as(ana).post(chat, { body: 'Last words' }));
  expect(await nodes[0].kill('SIGTERM')).toBe(0);
  await leaving!.ended;
  expect(await staying!.next('message')).toMatchObject({ body: 'Last words' });

  await sleep(5000);
  await ok(nodes[1].as(ana).post(chat, { body: 'Still here' }));
  expect(await staying!.next('message')).toMatchObject({ body: 'Still here' });
});

test('the sign-in limit and signing out hold across nodes', async () => {
  const { nodes, ben } = await twoFriends();
  const statuses = [];
  for (let ask = 0; ask < 8; ask++)
    statuses.push((await nodes[ask % 2]!.post('/auth/code', { email: 'keen@example.com' })).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 204, 429, 429]);

  const stream = await openStream(nodes[1].as(ben));
  await ok(nodes[0].as(ben).post('/auth/sign-out'));
  await stream.ended;
  expect((await nodes[1].as(ben).get('/me')).status).toBe(401);
});
