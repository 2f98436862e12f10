import { describe, expect, test } from 'vitest';
import { ok } from './support/client';
import { EVENT_TABLE } from './support/privacy/eventTable';
import { memberRoutes, publicRoutes, STATIC_ROUTES } from './support/privacy/routeTable';
import { setScene } from './support/privacy/scene';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const declared: string[] = [];
const server = await serverForSuite(
  { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: Array(32).fill('AB').join(':') },
  (app) =>
    app.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/__test')) return;
      for (const verb of [method].flat()) if (verb !== 'HEAD') declared.push(`${verb} ${url}`);
    }),
);

/** A stream keeps its order, so whatever was sent before this ping has arrived once it has. */
async function drain(member, stream) {
  server.services.events.publish([member.id], 'ping', { now: '' });
  while ((await stream.next('ping')).now);
  const heard = stream.heard();
  for (const { name } of heard) await stream.next(name);
  return heard;
}

describe('routes', async () => {
  const scene = await setScene(server);
  const { ana, friend, outsiders } = scene;
  const privateText = ['secret ', 'secret-', "'s secret", ana.email, friend.id, friend.handle, scene.slug];
  const herNames = [ana.displayName, ana.handle];

  async function probe(caller, route, { path, body, status, namesHer }) {
    const [method, declaredPath] = route.split(' ');
    const reply = await caller.send(method, path ?? declaredPath, body);
    expect.soft(reply.status, `${route} at ${path}`).toBe(status);
    if (route === 'GET /openapi.json') return;
    for (const text of namesHer ? privateText : [...privateText, ...herNames])
      expect.soft(JSON.stringify(reply.body), route).not.toContain(text);
  }

  async function herView() {
    const { exportedAt, ...data } = await ok(ana.get('/me/export'));
    const lists = ['/chats', '/notices', '/claims', '/meetups', '/connections', scene.thread];
    return [data, ...(await Promise.all(lists.map((path) => ok(ana.get(path)))))];
  }

  test('the table has every route', async () => {
    const tables = { ...publicRoutes(scene), ...(await memberRoutes(scene, 'stranger', outsiders.stranger)) };
    expect([...Object.keys(tables), ...STATIC_ROUTES].sort()).toEqual(declared.sort());
  });

  test('with no session, only the public ones answer', async () => {
    for (const [route, probes] of Object.entries(publicRoutes(scene)))
      for (const each of probes) await probe(server, route, each);
    for (const [route, [first]] of Object.entries(await memberRoutes(scene, 'stranger', outsiders.stranger)))
      await probe(server, route, { ...first, status: 401, namesHer: false });
  });

  test.each(Object.entries(outsiders))('the %s sees and changes nothing private', async (who, member) => {
    const before = await herView();
    const stream = await openStream(ana);
    const { 'DELETE /me': deletion, ...rest } = await memberRoutes(scene, who, member);
    for (const [route, probes] of Object.entries({ ...publicRoutes(scene), ...rest }))
      for (const each of probes) await probe(member, route, each);
    expect(await herView()).toEqual(before);
    expect(await drain(ana, stream)).toEqual([]);
    stream.close();
    await probe(await server.signIn(member.email), 'DELETE /me', deletion[0]);
  });
});

describe('the stream', async () => {
  const scene = await setScene(server);
  const { ana, friend, neighbour, outsiders } = scene;
  const listeners = await Promise.all(
    Object.entries({ ana, friend, neighbour, ...outsiders }).map(async ([who, member]) => ({
      who,
      member,
      stream: await openStream(member),
    })),
  );

  test.each(Object.entries(EVENT_TABLE))(
    '%s reaches only who could fetch it',
    async (name, { act, heardBy }) => {
      await act(scene);
      const hearers = [];
      for (const { who, member, stream } of listeners) {
        const heard = await drain(member, stream);
        if (heard.some((event) => event.name === name)) hearers.push(who);
        else if (who in outsiders) expect(heard, who).toEqual([]);
        if (who === 'ana') expect(JSON.stringify(heard)).not.toContain("friend's secret");
        else expect(JSON.stringify(heard)).not.toMatch(/secret (note|visitor)/);
      }
      expect(hearers).toEqual(heardBy);
    },
  );
});
