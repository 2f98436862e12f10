import { DAY, deriveToken, MINUTE, SECOND } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deleteLapsed } from '../src/features/connections/cleanUp';
import { connect, ok } from './support/client';
import { itemsOf, linkTag, showIn, tokenOf } from './support/connecting';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const pair = () => Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
const statusAt = async (member, show) => (await ok(member.get(`/shows/${show.id}`))).myStatus;
const REFUSED = { status: 403, body: { error: 'could_not_connect', message: "Couldn't connect." } };

describe('a scan', () => {
  test('connects both at the show, marks only the scanner, and keeps the note private', async () => {
    const [ana, ben] = await pair();
    const show = await showIn(-1, ana);
    const stream = await openStream(ben);
    const reply = await ana.post('/connections', {
      token: await tokenOf(ben),
      showId: show.id,
      note: 'Red hat',
    });

    const shows = [{ id: show.id, artist: show.artist, venueName: show.venueName, startsAt: show.startsAt }];
    expect(reply).toMatchObject({
      status: 201,
      body: { person: { id: ben.id }, method: 'qr', shows, note: 'Red hat', unseen: false },
    });
    const bens = await ok(ben.get(`/connections/${reply.body.id}`));
    expect(bens).toMatchObject({ person: { id: ana.id }, shows, note: null, unseen: true });
    expect(await stream.next('connection')).toEqual(bens);
    // Events arrive in order, so nothing else came of the scan.
    await ok(ana.post('/posts', { kind: 'text', body: 'Next' }));
    await stream.next('post');
    expect(stream.heard()).toEqual([]);
    expect([await statusAt(ana, show), await statusAt(ben, show)]).toEqual(['attended', null]);
    expect(await itemsOf(ben, '/journal')).toMatchObject([
      { show: { id: show.id }, people: [{ id: ana.id }] },
    ]);

    expect(await itemsOf(ben, '/notices')).toEqual([bens]);
    await ok(ben.delete(`/notices/${bens.id}`));
    expect(await itemsOf(ben, '/notices')).toEqual([]);
    stream.close();
  });

  test('of a connection adds the show and joins the notes without cutting them', async () => {
    const [ana, ben] = await pair();
    const [first, second] = [await showIn(-48, ana), await showIn(2, ana)];
    const long = '🎸'.repeat(1000);
    const { id } = await connect(ana, ben, { showId: first.id, note: long });
    const again = await ana.post('/connections', {
      token: await tokenOf(ben),
      showId: second.id,
      note: 'Tall',
    });

    expect(again).toMatchObject({
      status: 200,
      body: { id, shows: [{ id: second.id }, { id: first.id }], note: `${long}\n\nTall` },
    });
    expect(await statusAt(ana, second)).toBe('going');
    const edit = (text) => ana.put(`/connections/${id}/note`, { text });
    expect((await edit(`${long}\n\nTal`)).status).toBe(200);
    expect((await edit(`${long}\n\nTaller`)).status).toBe(400);
    expect((await edit('')).body.note).toBeNull();
  });

  test('of each other at once makes one connection', async () => {
    const show = await showIn(-1, await server.signUp());
    for (let round = 0; round < 5; round++) {
      const [ana, ben] = await pair();
      const [anas, bens] = [await tokenOf(ana), await tokenOf(ben)];
      const replies = await Promise.all([
        ana.post('/connections', { token: bens, showId: show.id }),
        ben.post('/connections', { token: anas, showId: show.id }),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
      expect(await itemsOf(ana, '/connections')).toMatchObject([
        { id: replies[1].body.id, sharedArtistCount: 1 },
      ]);
    }
  });

  test('sent again returns the first result, even after expiry, and to its sender only', async () => {
    const [ana, ben] = await pair();
    const scan = { id: randomUUID(), token: await tokenOf(ben), note: 'Once' };
    const [first, twin] = await Promise.all([ana.post('/connections', scan), ana.post('/connections', scan)]);
    expect(twin).toMatchObject({ status: 201, body: first.body });
    expect((await (await server.signUp()).post('/connections', scan)).status).toBe(409);
    server.clock.advance(DAY);
    expect(await ana.post('/connections', scan)).toMatchObject({ status: 201, body: first.body });
    expect(first.body.meetings).toHaveLength(1);
  });

  test('of your own code or tag is refused', async () => {
    const ana = await server.signUp();
    for (const code of [{ token: await tokenOf(ana) }, { tagId: await linkTag(ana) }]) {
      expect(await ana.post('/connections', code)).toMatchObject({
        status: 400,
        body: { message: "That's your own code." },
      });
    }
    expect(await itemsOf(ana, '/connections')).toEqual([]);
  });

  test('with bad input names the field and connects nobody', async () => {
    const [ana, ben] = await pair();
    const token = await tokenOf(ben);
    for (const [field, value] of [
      ['showId', (await showIn(13, ana)).id],
      ['showId', randomUUID()],
      ['note', 'a\0b'],
      ['note', 'x'.repeat(1001)],
      ['id', 'nope'],
      ['token', undefined],
    ]) {
      const { status, body } = await ana.post('/connections', { token, [field]: value });
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
    expect(await itemsOf(ben, '/connections')).toEqual([]);
  });
});

describe('a token', () => {
  test('derived offline a day later serves a group for its whole life', async () => {
    const [ana, ben] = await pair();
    const [cy, di] = await pair();
    const minute = Math.floor((Date.now() + DAY) / MINUTE) * MINUTE;
    const token = deriveToken(await ok(ben.get('/connect/key')), minute);
    const scanAt = async (member, offset) => {
      server.clock.set(new Date(minute + offset));
      return (await member.post('/connections', { token, handle: ben.handle })).status;
    };
    expect(await scanAt(ana, -3 * MINUTE)).toBe(403);
    expect(await scanAt(ana, -2 * MINUTE)).toBe(201);
    expect(await scanAt(cy, 11 * MINUTE - 20 * SECOND)).toBe(201);
    expect(await scanAt(di, 11 * MINUTE)).toBe(410);
  });

  test("is refused alike when forged, mangled, revoked or under another's handle", async () => {
    const [ana, ben] = await pair();
    const token = await tokenOf(ben);
    const forged = deriveToken({ ...(await ok(ben.get('/connect/key'))), secret: 'AAAA' }, Date.now());
    for (const code of [
      { token: forged },
      { token: '\0' },
      { tagId: '\ud800' },
      { token, handle: ana.handle },
      { token, handle: '\0' },
    ]) {
      expect(await ana.post('/connections', code)).toMatchObject(REFUSED);
    }
    await server.db.deleteFrom('sessions').where('account_id', '=', ben.id).execute();
    expect(await ana.post('/connections', { token })).toMatchObject(REFUSED);
  });
});

describe('a missed scan', () => {
  async function miss(scanner, owner, details = {}) {
    const token = deriveToken(await ok(owner.get('/connect/key')), Date.now() - 20 * MINUTE);
    const scan = { id: randomUUID(), token, ...details };
    await scanner.post('/connections', scan);
    expect(await scanner.post('/connections', scan)).toMatchObject({
      status: 410,
      body: { person: { id: owner.id } },
    });
    return scan.id;
  }

  test('keeps its show and note for a later connection, whoever scans', async () => {
    const [ana, ben] = await pair();
    const show = await showIn(-1, ana);
    const id = await miss(ana, ben, { showId: show.id, note: 'Red hat' });
    expect(await itemsOf(ana, '/missed-scans')).toMatchObject([
      { id, person: { id: ben.id }, show: { id: show.id }, note: 'Red hat', mutual: false },
    ]);
    expect((await ana.post(`/missed-scans/${id}/connect`)).status).toBe(403);
    expect((await ben.post(`/missed-scans/${id}/connect`)).status).toBe(404);

    const bens = await connect(ben, ana);
    expect(bens).toMatchObject({ shows: [{ id: show.id }], note: null });
    expect((await ok(ana.get(`/connections/${bens.id}`))).note).toBe('Red hat');
    expect(await itemsOf(ana, '/missed-scans')).toEqual([]);
  });

  test('connects when it is mutual, even if both tap at once', async () => {
    const [ana, ben] = await pair();
    const stream = await openStream(ana);
    const [anas, bens] = [await miss(ana, ben, { note: 'A' }), await miss(ben, ana, { note: 'B' })];
    expect(await stream.next('missedScan')).toEqual({ personId: ben.id });
    expect(await itemsOf(ana, '/missed-scans')).toMatchObject([{ mutual: true }]);
    const replies = await Promise.all([
      ana.post(`/missed-scans/${anas}/connect`),
      ben.post(`/missed-scans/${bens}/connect`),
    ]);
    expect(replies).toMatchObject([
      { status: 201, body: { note: 'A', id: replies[1].body.id } },
      { status: 201, body: { note: 'B' } },
    ]);
    stream.close();
  });

  test('can be added to the connection that their scan made in time', async () => {
    const [ana, ben] = await pair();
    const show = await showIn(-1, ana);
    const { id: connectionId } = await connect(ben, ana);
    const id = await miss(ana, ben, { showId: show.id, note: 'Red hat' });
    expect(await itemsOf(ana, '/missed-scans')).toMatchObject([{ id, mutual: false, connected: true }]);
    expect((await ana.post(`/missed-scans/${id}/connect`)).status).toBe(403);
    expect(await ok(ana.post(`/missed-scans/${id}/connect?orConnected=true`))).toMatchObject({
      id: connectionId,
      shows: [{ id: show.id }],
      note: 'Red hat',
    });
    expect(await itemsOf(ana, '/missed-scans')).toEqual([]);
  });

  test('goes on Dismiss, on Block and after a week', async () => {
    const [ana, ben] = await pair();
    await ok(ana.delete(`/missed-scans/${await miss(ana, ben)}`));
    expect(await itemsOf(ana, '/missed-scans')).toEqual([]);
    await miss(ana, ben);
    await ok(ben.put(`/blocks/${ana.id}`));
    await ok(ben.delete(`/blocks/${ana.id}`));
    expect(await itemsOf(ana, '/missed-scans')).toEqual([]);

    await miss(ana, ben);
    await deleteLapsed(server.db, server.clock.now());
    expect(await itemsOf(ana, '/missed-scans')).toHaveLength(1);
    server.clock.advance(7 * DAY);
    expect(await itemsOf(ana, '/missed-scans')).toEqual([]);
    await deleteLapsed(server.db, server.clock.now());
    const rows = server.db.selectFrom('missed_scans').selectAll().where('scanner_id', '=', ana.id);
    expect(await rows.execute()).toEqual([]);
  });
});

describe('a tag', () => {
  test('says whose it is and connects, except while paused', async () => {
    const [ana, ben] = await pair();
    const tagId = await linkTag(ben);
    await ok(ben.patch('/me/tag', { paused: true }));
    expect(await ok(ben.get('/me/tag'))).toEqual({
      tag: { tagId, url: `${server.url}/t/${tagId}`, paused: true },
    });
    expect((await ana.get(`/tags/${tagId}`)).status).toBe(404);
    expect(await ana.post('/connections', { tagId })).toMatchObject(REFUSED);

    await ok(ben.patch('/me/tag', { paused: false }));
    expect((await ok(ana.get(`/tags/${tagId}`))).id).toBe(ben.id);
    expect(await ana.post('/connections', { tagId })).toMatchObject({ status: 201, body: { method: 'nfc' } });
  });

  test('tapped with no signal keeps the time of the tap, within the last week', async () => {
    const tagId = await linkTag(await server.signUp());
    const daysAgo = async (days) => {
      const tappedAt = new Date(Date.now() - days * DAY).toISOString();
      const { meetings } = await ok((await server.signUp()).post('/connections', { tagId, tappedAt }));
      return Math.round(Math.abs(Date.now() - Date.parse(meetings[0].metAt)) / DAY);
    };
    expect([await daysAgo(2), await daysAgo(8), await daysAgo(-1)]).toEqual([2, 0, 0]);
  });

  test('dies when replaced or unlinked, and never passes to someone else', async () => {
    const [ana, ben] = await pair();
    const [anas, old, current] = [await linkTag(ana), await linkTag(ben), await linkTag(ben)];
    const status = async (tagId) => (await ok(ana.get(`/tags/${tagId}/status`))).status;
    expect(await Promise.all([anas, old, 'x'.repeat(16)].map(status))).toEqual(['mine', 'taken', 'free']);
    expect(await ana.post('/connections', { tagId: old })).toMatchObject(REFUSED);
    await ok(ben.delete('/me/tag'));
    expect(await ana.post('/connections', { tagId: current })).toMatchObject(REFUSED);

    await server.db.deleteFrom('accounts').where('id', '=', ben.id).execute();
    expect((await ana.put('/me/tag', { tagId: old })).status).toBe(409);
    expect((await ok(ana.get('/me/tag'))).tag.tagId).toBe(anas);
  });
});

test("correcting a meeting's show moves both journals and restores the chooser's status", async () => {
  const [ana, ben] = await pair();
  const [wrong, right] = [await showIn(-1, ana), await showIn(-2, ana)];
  await ok(ana.put(`/shows/${wrong.id}/attendance`, { status: 'interested' }));
  const { id, meetings } = await connect(ana, ben, { showId: wrong.id });
  const correct = (member, showId) => member.put(`/connections/${id}/meetings/${meetings[0].id}`, { showId });

  expect((await correct(await server.signUp(), right.id)).status).toBe(404);
  expect((await correct(ana, (await showIn(13, ana)).id)).status).toBe(400);
  expect((await ok(correct(ana, right.id))).shows).toMatchObject([{ id: right.id }]);
  expect(await itemsOf(ben, '/journal')).toMatchObject([{ show: { id: right.id } }]);
  expect(await itemsOf(ben, '/connections')).toMatchObject([{ lastShow: { id: right.id } }]);
  expect(await statusAt(ana, wrong)).toBe('interested');

  expect((await ok(correct(ben, null))).shows).toEqual([]);
  expect(await statusAt(ana, right)).toBe('attended');
});
