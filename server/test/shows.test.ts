import { HOUR } from '@music-social/core';
import { expect, test } from 'vitest';
import { addShow, addVenue, CITIES, ok } from './support/client';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
const draft = async () => ({
  artist: 'Sigur Rós',
  startsAt: '2031-05-01T20:00',
  venuePlaceId: (await addVenue(ana)).id,
});
const tenTimes = (send) => Promise.all(Array.from({ length: 10 }, send));

async function sharedShow(details = {}) {
  const show = await addShow(ana, { ...(await draft()), ...details });
  await ok(ben.put(`/shows/${show.id}/attendance`, { status: 'going' }));
  return { show, edit: (changes) => ana.patch(`/shows/${show.id}`, changes) };
}

test('a show that one member adds is listed for another, and offered when added again', async () => {
  const input = await draft();
  const show = await ok(ana.post('/shows', input));
  expect((await ok(ben.get(`/shows?city=${CITIES.berlin}`))).items).toContainEqual(show);
  const again = await ben.post('/shows', { ...input, artist: ' SIGUR  ros', startsAt: '2031-05-01T22:00' });
  expect(again).toMatchObject({ status: 409, body: { existing: show, canBeDistinct: true } });
  expect((await ben.post('/shows', { ...input, startsAt: '2031-05-01T22:01' })).status).toBe(201);
});

test('ten people adding one show at once make one show', async () => {
  const input = await draft();
  const replies = await tenTimes((_, index) => (index % 2 ? ana : ben).post('/shows', input));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  expect(new Set(replies.map(({ body }) => body.id ?? body.existing.id)).size).toBe(1);
});

test('a different show needs a different start or stage', async () => {
  const input = { ...(await draft()), stage: 'Main Room', distinct: true };
  await ok(ana.post('/shows', input));
  expect(await ben.post('/shows', { ...input, stage: 'main room' })).toMatchObject({
    status: 409,
    body: { canBeDistinct: false },
  });
  expect((await ben.post('/shows', { ...input, stage: 'Garden' })).status).toBe(201);
  expect((await ben.post('/shows', { ...input, startsAt: '2031-05-01T21:00' })).status).toBe(201);
});

test('moving a show that was declared different asks only about shows that it newly comes near', async () => {
  const input = await draft();
  await ok(ana.post('/shows', input));
  const late = await ok(ana.post('/shows', { ...input, startsAt: '2031-05-01T23:45' }));
  const { id } = await ok(ben.post('/shows', { ...input, startsAt: '2031-05-01T21:00', distinct: true }));
  const move = (clock) => ben.patch(`/shows/${id}`, { startsAt: `2031-05-01T${clock}` });
  expect((await move('21:15')).status).toBe(200);
  expect(await move('20:00')).toMatchObject({ status: 409, body: { canBeDistinct: false } });
  expect(await move('21:50')).toMatchObject({ status: 409, body: { existing: { id: late.id } } });
});

test('a venue of the same name within 200 m is offered, also under a race', async () => {
  const input = { name: 'Café Oto', lat: 52.5, lng: 13.4, cityId: CITIES.berlin };
  const replies = await tenTimes((_, index) => ana.post('/places', { ...input, lat: 52.5 + index / 10_000 }));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  expect((await ana.post('/places', { ...input, name: 'CAFE OTO' })).body.existing.name).toBe('Café Oto');
  expect((await ana.post('/places', { ...input, lat: 52.503 })).status).toBe(201);
});

test.each([
  ['endsAt', { endsAt: '2031-05-01T19:00' }],
  ['endsAt', { endsAt: '2031-05-01T18:00Z' }],
  ['endsAt', { endsAt: '2031-08-01T19:00' }],
  ['artist', { artist: '  ' }],
  ['artist', { artist: 'a\0' }],
  ['startsAt', { startsAt: '2031-03-30T02:30' }],
  ['venuePlaceId', { venuePlaceId: crypto.randomUUID() }],
])('the message is beside %s for %j', async (field, change) => {
  const { status, body } = await ana.post('/shows', { ...(await draft()), ...change });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('names that grow when folded can still be saved', async () => {
  const name = Array.from({ length: 200 }, (_, index) =>
    String.fromCodePoint(0x3300 + ((index * 37) % 88)),
  ).join('');
  const venuePlaceId = (await addVenue(ana, { name })).id;
  expect((await addShow(ana, { artist: 'ﷺ'.repeat(200), venuePlaceId })).venueName).toBe(name);
});

test('an unknown show is 404 everywhere', async () => {
  const path = `/shows/${crypto.randomUUID()}`;
  const replies = await Promise.all([
    ana.get(path),
    ana.patch(path, {}),
    ana.get(`${path}/attendees`),
    ana.put(`${path}/attendance`, { status: null }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('the adder may change anything while nobody else has plans', async () => {
  const show = await addShow(ana, { endsAt: new Date(Date.now() + 3 * HOUR).toISOString() });
  const hall = await addVenue(ana, { lat: 40.72, lng: -73.99, cityId: CITIES.newYork });
  expect((await ok(ben.get(`/shows/${show.id}`))).canEdit).toBe(false);
  expect((await ben.patch(`/shows/${show.id}`, { cancelled: true })).status).toBe(403);
  const changes = { artist: 'Other', venuePlaceId: hall.id, startsAt: '2031-01-01T20:00', endsAt: null };
  expect(await ok(ana.patch(`/shows/${show.id}`, changes))).toMatchObject({
    ...changes,
    startsAt: '2031-01-01T20:00:00-05:00',
    canEdit: true,
  });
  expect((await ok(ana.get(`/shows?city=${CITIES.newYork}`))).items).toMatchObject([{ id: show.id }]);
});

test('a show moved to a venue in another zone keeps the times that its form shows', async () => {
  const show = await addShow(ana, { startsAt: '2031-04-01T21:00', endsAt: '2031-04-01T23:00' });
  const koko = await addVenue(ana, { lat: 51.53, lng: -0.14, cityId: CITIES.london });
  expect(await ok(ana.patch(`/shows/${show.id}`, { venuePlaceId: koko.id }))).toMatchObject({
    startsAt: '2031-04-01T21:00:00+01:00',
    endsAt: '2031-04-01T23:00:00+01:00',
  });
});

test('those going hear of a correction and a cancellation', async () => {
  const { show, edit } = await sharedShow({ artist: 'sigur ros' });
  const stream = await openStream(ben);
  await ok(edit({ artist: 'Sigur Rós', startsAt: '2031-05-01T21:00', stage: 'Hall' }));
  expect(await stream.next('show')).toEqual({ id: show.id, artist: 'Sigur Rós', cancelled: false });
  await ok(edit({ cancelled: true }));
  expect(await stream.next('show')).toMatchObject({ cancelled: true });
  expect(await ok(ben.get(`/shows/${show.id}`))).toMatchObject({
    cancelled: true,
    stage: 'Hall',
    myStatus: 'going',
  });
  stream.close();
});

test('a show that others attend cannot become another, even in small steps', async () => {
  const { edit } = await sharedShow();
  const refused = async (changes) => Object.keys((await edit(changes)).body.fields ?? {});
  expect(await refused({ artist: 'Someone else' })).toEqual(['artist']);
  expect(await refused({ venuePlaceId: (await addVenue(ana)).id })).toEqual(['venuePlaceId']);
  expect(await refused({ startsAt: '2031-05-02T00:00' })).toEqual([]);
  expect(await refused({ startsAt: '2031-05-02T04:00' })).toEqual(['startsAt']);
  server.clock.set('2031-05-10T12:00Z');
  expect(await refused({ endsAt: '2031-05-11T12:00' })).toEqual(['endsAt']);
});

test('moving a start into the future turns attended back into going', async () => {
  const { show, edit } = await sharedShow();
  server.clock.set('2031-05-01T20:30+02:00');
  await ok(ben.put(`/shows/${show.id}/attendance`, { status: 'attended' }));
  await ok(edit({ startsAt: '2031-05-01T22:00' }));
  expect(await ok(ben.get(`/shows/${show.id}`))).toMatchObject({ myStatus: 'going', goingCount: 1 });
});

test('a cancelled show cannot keep the real one out, or come back as its twin', async () => {
  const input = await draft();
  const cancelled = await addShow(ana, input);
  await ok(ana.patch(`/shows/${cancelled.id}`, { cancelled: true }));
  const real = await addShow(ben, { ...input, distinct: true });
  expect(await ana.patch(`/shows/${cancelled.id}`, { cancelled: false })).toMatchObject({
    status: 409,
    body: { existing: { id: real.id } },
  });
});
