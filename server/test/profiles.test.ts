import sharp from 'sharp';
import { expect, test } from 'vitest';
import { searchCities } from '../src/features/cities/gazetteer';
import { OTHER_CITY_NAMES } from '../src/features/cities/otherNames';
import { CITIES, ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const sam = await server.signUp('Sam');
const profile = { handle: sam.handle, displayName: 'Sam', cityId: CITIES.berlin };

function upload(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo.jpg');
  return sam.put('/me/photo', form);
}
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('the public profile is what was saved, without email or city', async () => {
  const me = await server.signUp('Zoë', {
    bio: ' Front left. ',
    favouriteArtists: ['Björk', 'bjork', '!!!'],
  });
  expect(me.city).toMatchObject({ name: 'Berlin', country: 'DE', timeZone: 'Europe/Berlin' });
  expect(await ok(server.get(`/users/${me.handle}`))).toEqual({
    id: me.id,
    handle: me.handle,
    displayName: 'Zoë',
    photoUrl: null,
    bio: 'Front left.',
    favouriteArtists: ['Björk', '!!!'],
  });
});

test('one of many gets a handle, and it stays theirs after a rename', async () => {
  const joiners = await Promise.all([1, 2, 3, 4, 5].map((n) => server.signIn(`racer${n}@example.com`)));
  const replies = await Promise.all(
    joiners.map((joiner) => joiner.put('/me', { ...profile, handle: 'wanted' })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  const winner = joiners[replies.findIndex(({ status }) => status === 200)];
  await ok(winner.put('/me', { ...profile, handle: 'renamed' }));
  expect((await sam.get('/handles/wanted')).body).toEqual({ available: false });
  expect((await winner.get('/handles/wanted')).body).toEqual({ available: true });
});

test.each([
  ['displayName', 'nul\0'],
  ['displayName', 'half \ud83c'],
  ['displayName', ' \u200b '],
  ['handle', 'no'],
  ['bio', '🎸'.repeat(161)],
  ['cityId', '1'],
  ['favouriteArtists', Array.from({ length: 21 }, (_, n) => `Band ${n}`)],
])('a bad %s gets a message for that field', async (field, value) => {
  const { status, body } = await sam.put('/me', { ...profile, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('lengths count characters, and an oversized body gets 413', async () => {
  expect((await sam.put('/me', { ...profile, bio: '🎸'.repeat(160) })).status).toBe(200);
  expect((await sam.put('/me', { ...profile, bio: 'a'.repeat(100_000) })).status).toBe(413);
});

test('cities come largest first, with their regions', async () => {
  const { items } = await ok(sam.get('/cities?q=portland'));
  expect(items.slice(0, 2).map(({ region }) => region)).toEqual(['Oregon', 'Maine']);
  expect((await ok(sam.get('/cities?q=portland, maine'))).items[0].id).toBe(CITIES.portlandMaine);
  expect((await ok(sam.get('/cities?q=sao paulo'))).items[0].name).toBe('São Paulo');
});

test.each([
  ['Austin, TX', 'Austin', 'Texas'],
  ['portland maine', 'Portland', 'Maine'],
  ['new york ny', 'New York City', 'New York'],
  ['London, Canada', 'London', 'Ontario'],
  ['Perth UK', 'Perth', 'Scotland'],
  ['Paris, Texas, USA', 'Paris', 'Texas'],
  ['München', 'Munich', 'Bavaria'],
  ['Cologne Germany', 'Köln', 'North Rhine-Westphalia'],
])('a search for %s finds %s in %s first', async (q, name, region) => {
  expect((await ok(sam.get(`/cities?q=${q}`))).items[0]).toMatchObject({ name, region });
});

test("each of a city's other names finds it", () => {
  for (const [listed, others] of Object.entries(OTHER_CITY_NAMES))
    for (const other of others)
      expect(searchCities(other, 20).map(({ name, country }) => `${name} ${country}`)).toContain(listed);
});

test.each([
  [52.499, 13.403, 'Berlin'],
  [51.4651, -0.1149, 'London'],
  [52.3906, 13.0645, 'Potsdam'],
  [39.9656, -75.1349, 'Philadelphia'],
  [-40, -135, 'Adamstown'],
  [90, 0, 'Longyearbyen'],
])('%d, %d is in %s', async (lat, lng, name) => {
  expect((await ok(sam.post('/cities/nearest', { lat, lng }))).name).toBe(name);
});

test('a photo is re-encoded without its metadata, and replaces the last one', async () => {
  const tagged = await picture(900, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const first = await ok(upload(tagged));
  const served = await sharp(await (await fetch(first.photoUrl)).arrayBuffer()).metadata();
  expect([served.format, served.width, served.height, served.exif]).toEqual(['jpeg', 384, 384, undefined]);
  const second = await ok(upload(tagged));
  expect((await sam.get('/me')).body.photoUrl).toBe(second.photoUrl);
  expect((await server.get(first.photoUrl)).status).toBe(404);
});

test.each([
  ['text', () => 'not a picture', 400],
  ['an empty file', () => '', 400],
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
  ['over 15 MB', () => Buffer.alloc(16 * 1024 * 1024), 413],
  ['over 50 megapixels', () => picture(7200, 7000).png({ compressionLevel: 1 }).toBuffer(), 413],
])('%s is refused as a photo', async (_name, make, status) => {
  const reply = await upload(await make());
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([status, ['photo']]);
});

test('the API describes itself', async () => {
  const { paths } = await ok(server.get('/openapi.json'));
  expect(paths['/me'].put.requestBody.content['application/json'].schema.required).toContain('handle');
  expect(paths['/auth/code'].post.security).toEqual([]);
});
