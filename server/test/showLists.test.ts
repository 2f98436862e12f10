import { distanceMeters, HOUR } from '@music-social/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { cellsAround } from '../src/features/shows/area';
import { addShow, addVenue, CITIES, connect, ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const sam = await server.signUp('Sam');
const club = await addVenue(sam, { name: 'Straßenkeller' });
const add = (artist, startsAt, details = {}) =>
  addShow(sam, { artist, startsAt, venuePlaceId: club.id, ...details });
const listed = async (query, member = sam) =>
  (await ok(member.get(`/shows?${query}`))).items.map(({ artist }) => artist);

async function everyPage(path) {
  const pages = [await ok(sam.get(path))];
  while (pages.at(-1).next) pages.push(await ok(sam.get(`${path}&cursor=${pages.at(-1).next}`)));
  return pages.map(({ items }) => items);
}

test('21:00 reads 21:00 on both sides of a clock change', async () => {
  const shows = [await add('Before', '2027-10-30T21:00'), await add('After', '2027-10-31T21:00')];
  expect(shows.map(({ startsAt }) => startsAt)).toEqual([
    '2027-10-30T21:00:00+02:00',
    '2027-10-31T21:00:00+01:00',
  ]);
  expect(shows.map(({ startsAt }) => new Date(startsAt).getUTCHours())).toEqual([19, 20]);
});

test("a date filter uses the venue's date, whatever zone the time was sent in", async () => {
  const hall = await addVenue(sam, { lat: 40.72, lng: -73.99, cityId: CITIES.newYork });
  const show = await add('Friday', '2031-03-08T10:00+09:00', { venuePlaceId: hall.id });
  expect(show).toMatchObject({ startsAt: '2031-03-07T20:00:00-05:00', timeZone: 'America/New_York' });
  const on = (date) => listed(`city=${CITIES.newYork}&from=${date}&to=${date}`);
  expect([await on('2031-03-06'), await on('2031-03-07'), await on('2031-03-08')]).toEqual([
    [],
    ['Friday'],
    [],
  ]);
});

test('a festival is listed on each of its days, and until it ends', async () => {
  await add('Festival', '2031-07-04T12:00', { endsAt: '2031-07-07T00:00' });
  expect(await listed('from=2031-07-06&to=2031-07-06')).toEqual(['Festival']);
  expect(await listed('from=2031-07-07&to=2031-07-07')).toEqual([]);
  server.clock.set('2031-07-06T23:00+02:00');
  expect(await listed('to=2031-07-31')).toEqual(['Festival']);
  expect(await listed('when=tonight')).toEqual(['Festival']);
  server.clock.advance(HOUR);
  expect(await listed('to=2031-07-31')).toEqual([]);
});

test('a show with no end runs for six hours', async () => {
  await add('Open end', '2031-08-01T20:00');
  server.clock.set('2031-08-02T01:59+02:00');
  expect(await listed('q=open+end')).toEqual(['Open end']);
  server.clock.set('2031-08-02T02:00+02:00');
  expect(await listed('q=open+end')).toEqual([]);
  expect(await listed('q=open+end&past=true')).toEqual(['Open end']);
});

test('tonight and the weekend include their small hours', async () => {
  const nights = {
    'Thursday late': '05T01:00',
    Friday: '05T21:00',
    'Friday late': '06T01:00',
    Saturday: '06T20:00',
    'Sunday late': '08T02:00',
    Monday: '08T20:00',
  };
  for (const [artist, time] of Object.entries(nights)) await add(artist, `2031-09-${time}`);
  server.clock.set('2031-09-02T12:00+02:00');
  expect(await listed('when=weekend')).toEqual(['Friday', 'Friday late', 'Saturday', 'Sunday late']);
  for (const now of ['05T19:00', '06T00:30']) {
    server.clock.set(`2031-09-${now}+02:00`);
    expect(await listed('when=tonight')).toEqual(['Friday', 'Friday late']);
  }
  server.clock.set('2031-09-08T01:00+02:00');
  expect(await listed('when=weekend')).toEqual(['Sunday late']);
  expect(await listed(`venue=${club.id}&night=2031-09-05`)).toEqual(['Friday', 'Friday late']);
});

test('the two Portlands have separate lists', async () => {
  const west = await addVenue(sam, { lat: 45.52, lng: -122.68, cityId: CITIES.portlandOregon });
  const east = await addVenue(sam, { lat: 43.66, lng: -70.26, cityId: CITIES.portlandMaine });
  await addShow(sam, { artist: 'West', venuePlaceId: west.id });
  await addShow(sam, { artist: 'East', venuePlaceId: east.id });
  expect(await listed(`city=${CITIES.portlandOregon}`)).toEqual(['West']);
  expect(await listed(`city=${CITIES.portlandMaine}`)).toEqual(['East']);
});

test('a city has the venues within 40 km, and those added for it', async () => {
  const venues = {
    'Across the meridian': { lat: 51.5, lng: 0.4, cityId: CITIES.berlin },
    'Just too far': { lat: 51.5, lng: 0.5, cityId: CITIES.berlin },
    'Far field': { lat: 51.15, lng: -2.58, cityId: CITIES.london },
  };
  for (const [name, spot] of Object.entries(venues)) {
    await addShow(sam, { artist: name, venuePlaceId: (await addVenue(sam, { name, ...spot })).id });
  }
  const wanted = ['Across the meridian', 'Far field'];
  expect((await listed(`city=${CITIES.london}`)).sort()).toEqual(wanted);
  expect((await ok(sam.get(`/places?city=${CITIES.london}`))).items.map(({ name }) => name)).toEqual(wanted);
});

test("a circle's cells hold every point in it, at the poles and the date line too", async () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const pairs = fc
    .sample(
      fc.tuple(
        degrees(90),
        degrees(180),
        fc.integer({ min: -36, max: 36 }),
        fc.integer({ min: -90, max: 90 }),
      ),
      { seed: 4, numRuns: 600 },
    )
    .map(([lat, lng, north, east]) => [
      { lat, lng },
      { lat: lat + north / 100, lng: ((lng + east / 100 + 540) % 360) - 180 },
    ])
    .filter(([centre, point]) => Math.abs(point.lat) <= 90 && distanceMeters(centre, point) <= 40_000);
  expect(pairs.length).toBeGreaterThan(100);
  for (const [centre, { lat, lng }] of pairs) {
    const { rows } = await sql`select grid_cell(${lat}, ${lng}) as cell`.execute(server.db);
    expect(cellsAround(centre, 40_000)).toContain(rows[0].cell);
  }
});

test('artists are suggested by an exact name, then a beginning, then a part', async () => {
  const listings = ['The Quills', 'Quillon', 'Quillfeather', 'QUILLON', 'Quillon', 'Quill'];
  for (const [day, artist] of listings.entries()) await add(artist, `2033-03-1${day}T20:00`);
  const { items } = await ok(sam.get('/artists?q=quill'));
  expect(items.map(({ name }) => name)).toEqual(['Quill', 'Quillon', 'Quillfeather', 'The Quills']);
});

test('search ignores case, accents and punctuation', async () => {
  const searches = { Björk: 'bjork', Dødheimsgard: 'dodheimsgard', 邓丽君: '丽君', '!!!': '!!!', '%': '%' };
  for (const artist of Object.keys(searches)) await add(artist, '2032-01-10T20:00');
  for (const [artist, q] of Object.entries(searches)) {
    expect(await listed(new URLSearchParams({ q }))).toEqual([artist]);
    expect((await ok(sam.get(`/artists?${new URLSearchParams({ q })}`))).items).toEqual([{ name: artist }]);
  }
  expect(await listed('q=strasse&from=2032-01-10&to=2032-01-10')).toHaveLength(5);
});

test('the list narrows to your plans, or to those of your connections', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await connect(ana, ben);
  const plans = [
    [ana, 'interested'],
    [ben, 'going'],
    [ben, 'interested'],
    [sam, 'going'],
  ];
  for (const [index, [member, status]] of plans.entries()) {
    const show = await add(`Plan ${index}`, '2032-02-01T20:00');
    await ok(member.put(`/shows/${show.id}/attendance`, { status }));
  }
  expect(await listed('mine=true', ana)).toEqual(['Plan 0']);
  expect(await listed('connections=true', ana)).toEqual(['Plan 1']);
  expect(await listed('mine=true&connections=true', ana)).toEqual([]);
});

test('pages neither lose nor repeat shows that start together', async () => {
  const venuePlaceId = (await addVenue(sam, { lat: 52.4, lng: 12.99 })).id;
  for (let set = 0; set < 61; set++) {
    await add(
      `Set ${set}`,
      `2020-06-06T1${set % 3}:00`,
      set % 2 ? { venuePlaceId } : { endsAt: set % 4 ? null : '2020-06-08T10:00' },
    );
  }
  const pages = await everyPage('/shows?from=2020-06-06&to=2020-06-06');
  expect(pages.map(({ length }) => length)).toEqual([30, 30, 1]);
  const keys = pages.flat().map(({ startsAt, id }) => startsAt + id);
  expect(keys).toEqual([...new Set(keys)].sort());
  expect((await everyPage('/shows?past=true&to=2020-06-06')).flat()).toEqual(pages.flat().reverse());
  expect(
    (await everyPage(`/shows?venue=${venuePlaceId}&from=2020-06-06`)).map(({ length }) => length),
  ).toEqual([30]);
});

test('venues of one name are told apart by address, and page in order', async () => {
  for (let pub = 0; pub < 32; pub++) {
    await addVenue(sam, {
      name: pub ? 'The White Hart' : 'White Hart Lane',
      address: `${pub} High St`,
      lat: 40.7 + pub / 200,
      lng: -74,
      cityId: CITIES.newYork,
    });
  }
  const places = (await everyPage(`/places?city=${CITIES.newYork}&q=white+hart`)).flat();
  expect(new Set(places.map(({ address }) => address)).size).toBe(32);
  expect(places[0].name).toBe('White Hart Lane');
  const fromTheNorth = (await everyPage('/places?q=white+hart&lat=41&lng=-74')).flat();
  expect(fromTheNorth.map(({ address }) => parseInt(address, 10))).toEqual([...places.keys()].reverse());
  const nearby = await ok(sam.get('/places/nearby?lat=40.751&lng=-74&meters=600'));
  expect(nearby.items.map(({ address }) => address)).toEqual(['10 High St', '11 High St']);
});

test.each([
  'city=1',
  'from=2027-02-30',
  'from=2027-02-02&to=2027-02-01',
  'to=9999-12-31',
  'q=%00',
  'cursor=x',
  'mine=maybe',
  'venue=x',
])('%s is refused', async (query) => {
  expect((await sam.get(`/shows?${query}`)).status).toBe(400);
});
