import { DAY, HOUR, MINUTE } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { isConnectedOrEnded } from '../src/features/connections/access';
import { CITIES, connect, ok } from './support/client';
import { itemsOf, linkTag, showIn, tokenOf } from './support/connecting';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const pair = () => Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
const mark = (member, show, status) => ok(member.put(`/shows/${show.id}/attendance`, { status }));
const favour = (member, favouriteArtists) =>
  ok(
    member.put('/me', { handle: member.handle, displayName: 'Fan', cityId: CITIES.berlin, favouriteArtists }),
  );

describe('People', () => {
  test('is searched by name, favourite artist or the show where you met', async () => {
    const me = await server.signUp();
    await connect(me, await server.signUp('Zoë Straße', { favouriteArtists: ['Björk', '!!!'] }));
    await connect(me, await server.signUp('Ben'), {
      showId: (await showIn(-1, me, { artist: '邓丽君' })).id,
    });
    const found = async (q) =>
      (await itemsOf(me, `/connections?q=${encodeURIComponent(q)}`)).map(({ person }) => person.displayName);

    expect(await found('')).toEqual(['Ben', 'Zoë Straße']);
    for (const q of ['strasse', 'BJORK', '!!!']) expect(await found(q)).toEqual(['Zoë Straße']);
    expect(await found('丽君')).toEqual(['Ben']);
    expect(await found('%')).toEqual([]);
  });

  test('and notices page without loss when times are equal', async () => {
    const me = await server.signUp();
    const crowd = await Promise.all(Array.from({ length: 51 }, () => server.signUp()));
    await Promise.all(crowd.map((fan) => connect(fan, me)));
    await server.db.updateTable('edges').set({ last_met_at: new Date() }).execute();
    for (const path of ['/connections', '/notices']) {
      const first = await ok(me.get(path));
      const second = await ok(me.get(`${path}?cursor=${first.next}`));
      expect([first.items.length, second.items.length, second.next]).toEqual([50, 1, null]);
      expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
      expect((await me.get(`${path}?cursor=nope`)).status).toBe(400);
    }
  });

  test('counts shared favourites and shows that both attended, each artist once', async () => {
    const [ana, ben] = await pair();
    const [bjork, low] = [
      await showIn(-30, ana, { artist: 'BJÖRK' }),
      await showIn(-60, ana, { artist: 'Low' }),
    ];
    const { id } = await connect(ana, ben);
    async function expectShared(artists) {
      expect((await ok(ana.get(`/connections/${id}`))).sharedArtists).toEqual(artists);
      for (const member of [ana, ben]) {
        expect(await itemsOf(member, '/connections')).toMatchObject([{ sharedArtistCount: artists.length }]);
      }
    }

    await Promise.all([favour(ana, ['Björk', 'Low']), favour(ben, ['bjork'])]);
    await mark(ana, low, 'attended');
    await expectShared(['Björk']);
    await Promise.all([
      mark(ben, low, 'attended'),
      mark(ana, bjork, 'attended'),
      mark(ben, bjork, 'attended'),
    ]);
    await expectShared(['Björk', 'Low']);
    await mark(ben, low, null);
    await favour(ben, []);
    await expectShared(['BJÖRK']);
    await server.db.deleteFrom('shows').where('id', '=', bjork.id).execute();
    await expectShared([]);
  });

  test('stays exact while a crowd scans, marks and edits at once', async () => {
    const fans = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
    const [tonight, earlier] = [await showIn(-1, fans[0]), await showIn(-30, fans[0])];
    await Promise.all(
      fans.flatMap((fan) => [
        ...fans.filter((other) => other !== fan).map((other) => connect(fan, other, { showId: tonight.id })),
        mark(fan, tonight, 'attended'),
        mark(fan, earlier, 'attended'),
        favour(fan, ['Low']),
      ]),
    );
    await server.db.deleteFrom('accounts').where('id', '=', fans.pop().id).execute();
    for (const fan of fans) {
      expect((await itemsOf(fan, '/connections')).map((row) => row.sharedArtistCount)).toEqual([3, 3, 3]);
    }
  });
});

describe('Remove', () => {
  test('ends the connection and its chat, and leaves the journal', async () => {
    const [ana, ben] = await pair();
    const { id } = await connect(ben, ana, { showId: (await showIn(-1, ana)).id });
    await ok(ben.post(`/connections/${id}/messages`, { body: 'Hi' }));
    expect((await (await server.signUp()).delete(`/connections/${id}`)).status).toBe(404);
    await ok(ana.delete(`/connections/${id}`));
    await ok(ana.delete(`/connections/${id}`));

    for (const member of [ana, ben]) {
      expect((await member.get(`/connections/${id}`)).status).toBe(404);
      expect((await member.get(`/connections/${id}/messages`)).status).toBe(404);
      expect(await itemsOf(member, '/journal')).toMatchObject([{ people: [] }]);
      expect(await itemsOf(member, '/ended-connections')).toHaveLength(1);
    }
    expect(await isConnectedOrEnded(server.db, server.clock.now(), ben.id, ana.id)).toBe(true);
    server.clock.advance(90 * DAY);
    expect(await itemsOf(ben, '/ended-connections')).toEqual([]);
    expect(await isConnectedOrEnded(server.db, server.clock.now(), ben.id, ana.id)).toBe(false);
  });

  test('sticks against the tag and older tokens, until a fresh scan brings the notes back', async () => {
    const [ana, ben] = await pair();
    const codes = [{ tagId: await linkTag(ana) }, { token: await tokenOf(ana) }];
    server.clock.advance(MINUTE);
    const { id } = await connect(ben, ana, { note: 'Red hat' });
    codes.push({ token: await tokenOf(ana) });
    await ok(ana.delete(`/connections/${id}`));

    for (const code of codes) expect((await ben.post('/connections', code)).status).toBe(403);
    expect(await connect(ben, ana)).toMatchObject({ note: 'Red hat' });
    expect((await ana.delete(`/connections/${id}`)).status).toBe(404);
    expect(await itemsOf(ana, '/connections')).toHaveLength(1);
    expect(await itemsOf(ana, '/ended-connections')).toEqual([]);
  });

  test("that waited for signal yields to the remover's later scan, and to nobody's earlier one", async () => {
    const [ana, ben] = await pair();
    const { id } = await connect(ana, ben);
    const before = await tokenOf(ben);
    server.clock.advance(2 * MINUTE);
    const chosenAt = server.clock.now().toISOString();
    const [after, hers] = [await tokenOf(ben), await tokenOf(ana)];
    server.clock.advance(2 * MINUTE);
    await ok(ana.delete(`/connections/${id}?chosenAt=${chosenAt}`));

    expect((await ben.post('/connections', { token: hers })).status).toBe(403);
    expect((await ana.post('/connections', { token: before })).status).toBe(403);
    expect((await ana.post('/connections', { token: after })).status).toBe(201);
  });

  test("is not undone by a retry of the remover's own scan", async () => {
    const [ana, ben] = await pair();
    const scan = { id: randomUUID(), tagId: await linkTag(ben) };
    await ok(ana.delete(`/connections/${(await ok(ana.post('/connections', scan))).id}`));
    expect((await ana.post('/connections', scan)).status).toBe(403);
  });
});

describe('Block', () => {
  test('is answered like an unknown code, ahead of a bad show or expiry', async () => {
    const [ana, ben] = await pair();
    const [token, tagId] = [await tokenOf(ana), await linkTag(ana)];
    await ok(ana.put(`/blocks/${ben.id}`));
    const { status, body } = await ben.post('/connections', { token: 'A'.repeat(28) });
    for (const wait of [0, 20 * MINUTE]) {
      server.clock.advance(wait);
      for (const scan of [{ token }, { tagId }, { token, showId: randomUUID() }]) {
        expect(await ben.post('/connections', scan)).toMatchObject({ status, body });
      }
    }
    expect(await itemsOf(ben, '/missed-scans')).toEqual([]);
    expect((await ben.get(`/tags/${tagId}`)).status).toBe(404);
    expect((await ana.put(`/blocks/${ana.id}`)).status).toBe(400);
  });

  test('looks like a removal to the other person', async () => {
    for (const end of [
      (ana, _, id) => ana.delete(`/connections/${id}`),
      (ana, ben) => ana.put(`/blocks/${ben.id}`),
    ]) {
      const [ana, ben] = await pair();
      const { id } = await connect(ana, ben);
      const stream = await openStream(ben);
      await ok(end(ana, ben, id));
      expect(await stream.next('connectionEnded')).toEqual({ id, personId: ana.id });
      expect(await itemsOf(ben, '/ended-connections')).toMatchObject([{ person: { id: ana.id } }]);
      expect(await itemsOf(ben, '/connections')).toEqual([]);
      stream.close();
    }
  });

  test('once lifted by both, restores the connection', async () => {
    const [ana, ben] = await pair();
    const connection = await connect(ana, ben, { note: 'Red hat', showId: (await showIn(-1, ana)).id });
    await Promise.all([ok(ana.put(`/blocks/${ben.id}`)), ok(ben.put(`/blocks/${ana.id}`))]);
    expect(await itemsOf(ana, '/blocks')).toMatchObject([{ person: { id: ben.id } }]);
    await ok(ana.delete(`/blocks/${ben.id}`));
    expect(await itemsOf(ana, '/connections')).toEqual([]);
    await ok(ben.delete(`/blocks/${ana.id}`));
    await ok(ben.delete(`/blocks/${ana.id}`));
    expect(await ok(ana.get(`/connections/${connection.id}`))).toEqual(connection);
  });

  test('wins a race with a scan', async () => {
    for (let round = 0; round < 5; round++) {
      const [ana, ben] = await pair();
      const token = await tokenOf(ana);
      await Promise.all([ben.post('/connections', { token }), ok(ana.put(`/blocks/${ben.id}`))]);
      expect(await itemsOf(ben, '/connections')).toEqual([]);
    }
  });
});

test('postponing a show that a pair attended takes its artist out of their count', async () => {
  const [ana, ben] = await pair();
  const show = await showIn(-1, ana);
  await mark(ben, show, 'attended');
  await connect(ana, ben, { showId: show.id });
  expect(await itemsOf(ana, '/connections')).toMatchObject([{ sharedArtistCount: 1 }]);

  await ok(ana.patch(`/shows/${show.id}`, { startsAt: new Date(Date.now() + HOUR).toISOString() }));
  for (const member of [ana, ben])
    expect(await itemsOf(member, '/connections')).toMatchObject([{ sharedArtistCount: 0 }]);
});
