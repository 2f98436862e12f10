import fs from 'node:fs';
import { expect, test } from 'vitest';
import { readDateTime } from '../src/features/imports/dates';
import { readSource } from '../src/features/imports/source';
import { addShow, addVenue, CITIES, ok } from './support/client';
import { importersFor } from './support/importing';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const sam = await server.signUp('Sam');
const { shows, venues, write } = importersFor(server);
const places = async (q) => (await ok(sam.get(`/places?${new URLSearchParams({ q })}`))).items;
const lines = ({ skipped }) => skipped.map(({ line }) => line).sort((a, b) => a - b);

async function newVenue() {
  const { id } = await addVenue(sam);
  return {
    id,
    take: (text, options = {}) => shows(text, { venue: id, ...options }),
    listed: async () => (await ok(sam.get(`/shows?venue=${id}&from=2000-01-01`))).items,
  };
}

test("a spreadsheet's file gives the same venues as the clean one", async () => {
  expect(await venues('name,lat,lng\n"Café, Bar; Grill",52.52,13.41\nPier 9,43.66,-70.25\n')).toMatchObject({
    added: 2,
  });
  const saved =
    '\ufeffOur venues;;\r\n;;\r\nNAME;Latitude;LONGITUDE\r\n"Café, Bar; Grill";52,52;13,41\r\n;;\r\n\r\n Pier 9 ;43,66;-70,25\r\n';
  expect(await venues(saved)).toMatchObject({ added: 0, updated: 0, unchanged: 2, skipped: [] });
  expect((await ok(sam.get(`/places?city=${CITIES.portlandMaine}`))).items).toMatchObject([
    { name: 'Pier 9', lng: -70.25, timeZone: 'America/New_York' },
  ]);
});

test('colour codes and other control characters are left out of names, in every format', async () => {
  const table = '\x1b[1mname\x1b[0m;lat;lng\n\x1b[1;31mRed\x1b[0m\x07 \u202eRo\u200bom\0;47.1;11\n';
  const feature = JSON.stringify({
    type: 'Feature',
    properties: { name: '\x1b[38;5;21mBlue\x1b[m Room' },
    geometry: { type: 'Point', coordinates: [11, 47.2] },
  });
  for (const file of [table, feature]) expect(await venues(file)).toMatchObject({ added: 1, skipped: [] });
  expect(await places('Red Room')).toMatchObject([{ name: 'Red Room' }]);
  expect(await places('Blue Room')).toMatchObject([{ name: 'Blue Room' }]);

  const { take, listed } = await newVenue();
  await take('artist,start,stage\n&#27;[32mGreen\x9b0m Day 👩‍🎤,2041-03-01T20:00,\x1b]0;title\x07Main\n');
  await take(
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:\x1b[4mSalt\x1b[24m\nDTSTART:20410302T200000\nEND:VEVENT\nEND:VCALENDAR',
  );
  expect(await listed()).toMatchObject([{ artist: 'Green Day 👩‍🎤', stage: 'Main' }, { artist: 'Salt' }]);
});

test('each skipped venue has its line, and the rest are saved', async () => {
  const report = await venues(
    'name,lat,lng\n"Two\nlines",48,11\n,48,11\nNowhere,,\nPole,91,0\nTwo lines,48.0001,11\nSplit,48,1,11,5\nNull Island,0,0\n',
  );
  expect([report.added, lines(report)]).toEqual([1, [4, 5, 6, 7, 8, 9]]);
});

test('GeoJSON gives points, the middles of outlines and addresses, and updates them', async () => {
  const feature = (properties, type, coordinates) => ({
    type: 'Feature',
    properties,
    geometry: { type, coordinates },
  });
  const file = (street) =>
    JSON.stringify({
      type: 'FeatureCollection',
      features: [
        feature(
          { name: 'Hofhalle', 'addr:street': street, 'addr:housenumber': 2, 'addr:city': 'Salzburg' },
          'Polygon',
          [
            [
              [13, 47.5],
              [13.5, 47.5],
              [13.5, 48],
              [13, 47.5],
            ],
          ],
        ),
        feature({}, 'Point', ['13', '47']),
      ],
    }).replaceAll('{"type":"Feature"', '\n$&');
  expect(await venues(file('Gasse'))).toMatchObject({
    added: 1,
    skipped: [{ line: 3, cause: 'The venue has no name.' }],
  });
  expect(await venues(file('Hofgasse'))).toMatchObject({ added: 0, updated: 1 });
  expect(await places('hofhalle')).toMatchObject([
    { lat: 47.75, lng: 13.25, address: 'Hofgasse 2, Salzburg', timeZone: 'Europe/Vienna' },
  ]);
});

test('other headers and encodings can be named, and a dry run saves nothing', async () => {
  const file = Buffer.from('Ort\tBreite\tlon\nGrüner Salon\t52.5\t13.4\n', 'latin1');
  await expect(venues(file)).rejects.toThrow('--encoding');
  await expect(venues(file, { encoding: 'windows-1252' })).rejects.toThrow('--column name=HEADER');
  const options = { encoding: 'windows-1252', column: ['name=ort', 'lat=Breite'] };
  expect(await venues(file, { ...options, dryRun: true })).toMatchObject({ added: 1 });
  expect(await places('salon')).toEqual([]);
  await venues(file, options);
  expect(await places('salon')).toMatchObject([{ name: 'Grüner Salon' }]);
});

test('an escaped title and its plain form are one show', async () => {
  const { take, listed } = await newVenue();
  await take('title,start\nA &#038; B,2031-04-03 20:00');
  expect(await take('title,start\nA & B,2031-04-03 20:00')).toMatchObject({ added: 0, unchanged: 1 });
  expect(await take('title,start\n<b>A</b> &amp;amp; B,２０３１-04-03 20:00')).toMatchObject({
    unchanged: 1,
  });
  expect(await listed()).toMatchObject([{ artist: 'A & B', startsAt: '2031-04-03T20:00:00+02:00' }]);
});

test('day and month are never guessed', async () => {
  const { take, listed } = await newVenue();
  const file = 'artist,date,time\nLow,03/04/2027,20:00\n';
  await expect(take(file)).rejects.toThrow(/"03\/04\/2027" on line 2 is ambiguous.*--date-order/);
  await expect(take(`${file}A,13/04/2027,20:00\nB,04/13/2027,20:00`)).rejects.toThrow('--date-order');
  expect(await listed()).toEqual([]);
  await take(file, { dateOrder: 'mdy' });
  await take(`${file}Slint,13/04/2027,20:00`);
  expect((await listed()).map(({ startsAt }) => startsAt.slice(0, 10))).toEqual([
    '2027-03-04',
    '2027-04-03',
    '2027-04-13',
  ]);
});

test.each([
  'Sat, April 03, 2027 at 08:00 PM',
  'Saturday 3rd April 2027, 8pm',
  '3 Apr 27 20h',
  '3.4.2027 20.00',
  '03/04/27 8:00:00 p.m.',
  '2027/4/3 20:00',
  '2027-04-03T20:00:00.000',
  '20270403T200000',
  '46480,833333',
])('%s is read', (text) => {
  expect(readDateTime(text, 'dmy')).toEqual({ date: '2027-04-03', time: '20:00:00' });
});

test.each([
  '2027-02-30',
  'April 3',
  '3 April 2027 20:00-23:00',
  '2027-04-03 25:00',
  '2027-04-03 8pm EST',
  'soon',
])('%s is not guessed at', (text) => {
  expect(() => readDateTime(text, 'dmy')).toThrow("Can't read");
});

test('ends, doors, offsets and whole days', async () => {
  const { take, listed } = await newVenue();
  const report = await take(`Act,Day,Doors,Time,End Date,End
Late,2031-01-10,21:00,23:00,,1:30 AM
Doors only,2031-01-11,19:00,TBA,,
Offset,,,2031-01-12T19:00Z,,
Festival,2031-01-17,,,2031-01-19,
Skipped hour,2031-03-30,,02:30,,
Backwards,2031-04-02,,20:00,2031-04-01,22:00
,2031-04-03,,20:00,,`);
  expect(lines(report)).toEqual([6, 7, 8]);
  expect(
    (await listed()).map(({ startsAt, endsAt }) => [startsAt.slice(5, 16), endsAt?.slice(5, 16)]),
  ).toEqual([
    ['01-10T23:00', '01-11T01:30'],
    ['01-11T19:00', undefined],
    ['01-12T20:00', undefined],
    ['01-17T00:00', '01-20T00:00'],
  ]);
});

test("a festival's sets stay apart, and importing again moves them without losing plans", async () => {
  const { id, take, listed } = await newVenue();
  const added = await addShow(sam, {
    artist: 'dj ana',
    venuePlaceId: id,
    startsAt: '2031-07-04T20:00',
    endsAt: '2031-07-04T21:00',
    stage: 'Main',
  });
  await ok(sam.put(`/shows/${added.id}/attendance`, { status: 'going' }));
  const file = (late) =>
    `act,stage,start\nDJ Ana,Main,2031-07-04 ${late}\nDJ Ana,Tent,2031-07-04 20:00\nDJ Ana,Main,2031-07-04 20:00\nDJ Ana,main,2031-07-04 20:00`;
  expect(await take(file('21:00'))).toMatchObject({ added: 2, updated: 1, skipped: [{ line: 5 }] });
  const before = await listed();
  expect(await take(file('21:30'))).toMatchObject({ added: 0, updated: 1, unchanged: 2 });
  const after = await listed();
  expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(after).toContainEqual({ ...added, artist: 'DJ Ana', myStatus: 'going', goingCount: 1 });
});

test('a venue name that several share is settled by address or city, and never by chance', async () => {
  await venues(
    'name,address,lat,lng\nThe Crown,1 High St,51.5,-0.1\nThe Crown,9 Low Rd,51.55,-0.1\nThe Crown,,40.7,-74',
  );
  const file =
    'artist,venue,address,start\nA,The Crown,"9 Low Rd, London",2031-05-01 20:00\nB,the crown,,2031-05-01 20:00\nC,Unheard Of,,2031-05-01 20:00';
  const report = await shows(file);
  expect([report.added, report.skipped]).toEqual([
    1,
    [
      { line: 3, cause: expect.stringContaining('Several venues') },
      { line: 4, cause: expect.stringContaining('No venue') },
    ],
  ]);
  await shows('artist,start\nB,2031-05-01 20:00', { venue: 'The Crown', city: 'New York City' });
  expect((await ok(sam.get(`/shows?city=${CITIES.london}`))).items).toMatchObject([
    { artist: 'A', lat: 51.55 },
  ]);
  expect((await ok(sam.get(`/shows?city=${CITIES.newYork}`))).items).toMatchObject([{ artist: 'B' }]);
});

test('a file that is too large, broken or of another kind is refused whole', async () => {
  const huge = write('');
  fs.truncateSync(huge, 100_000_001);
  expect(() => readSource(huge, {})).toThrow('over 100 MB');
  await expect(venues('name,lat,lng\nKept out,1,1\n"Open,2,2\nMore,3,3')).rejects.toThrow('line 3');
  for (const content of [
    '',
    '<html><p>Hello</p></html>',
    '{"venues":[]}',
    '{"type":',
    Buffer.from([0x89, 0x50, 0xff]),
  ]) {
    await expect(venues(content)).rejects.toThrow(/CSV|GeoJSON/);
    await expect(shows(content)).rejects.toThrow(/CSV/);
  }
  expect(await places('kept out')).toEqual([]);
});

test('a hall that two lists pinned apart takes shows where its others are', async () => {
  await venues('name,lat,lng\nKeswick,40.1,-75.15\nKeswick,40.104,-75.15');
  const [, used] = await places('keswick');
  await addShow(sam, { venuePlaceId: used.id });
  await shows('artist,venue,start\nIniko,Keswick,2031-05-01 20:00');
  expect((await ok(sam.get(`/shows?venue=${used.id}&q=iniko`))).items).toHaveLength(1);
});

test("a spreadsheet's whole day number is midnight, unless another column has the time", async () => {
  const { take, listed } = await newVenue();
  await take('act,start,time,end\nLate,46480.958333,,46481\nNext,46481,20:00,');
  expect(await listed()).toMatchObject([
    { startsAt: '2027-04-03T23:00:00+02:00', endsAt: '2027-04-04T00:00:00+02:00' },
    { startsAt: '2027-04-04T20:00:00+02:00', endsAt: null },
  ]);
});

test('windows-1252 keeps the letters and signs that Latin-1 lacks', () => {
  const file = write(Buffer.from('Guns N\x92 Roses \x96 \x8aum \x805', 'latin1'));
  expect(readSource(file, { encoding: 'windows-1252' }).text).toBe('Guns N’ Roses – Šum €5');
});
