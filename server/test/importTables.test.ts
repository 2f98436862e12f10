import { sql } from 'kysely';
import fs from 'node:fs';
import { expect, test } from 'vitest';
import { readDateTime } from '../src/features/imports/dates';
import { allOrNothing } from '../src/features/imports/report';
import { readSource } from '../src/features/imports/source';
import { venueAdder } from '../src/features/imports/venueAdder';
import { addShow, addVenue, CITIES, ok } from './support/client';
import { importersFor } from './support/importing';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const sam = await server.signUp('Sam');
const { shows, venues, write } = importersFor(server);
const places = async (q) => (await ok(sam.get(`/places?${new URLSearchParams({ q })}`))).items;
const lines = ({ skipped }) => skipped.map(({ line }) => line).sort((a, b) => a - b);

const times = (listed) => listed.map(({ startsAt, endsAt }) => [startsAt.slice(5, 16), endsAt?.slice(5, 16)]);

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
  const split = await venues('name,lat,lng,address,notes\nHalves,52,51,13,44');
  expect([split.added, lines(split)]).toEqual([0, [2]]);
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
  await expect(venues(file('Gasse'), { column: ['address=Adresse'] })).rejects.toThrow('No column matches');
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
  await expect(take('artist,date\nLow,27-04-03')).rejects.toThrow('may begin with its year');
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
  '2027-04-03 22:00-02:00',
  '2027-04-03 8pm-11',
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
  expect(times(await listed())).toEqual([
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
  await expect(shows(file, { city: 'New York, NY' })).rejects.toThrow('--city "New York City, New York"');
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
  await expect(venues(`name,lat,lng${'\nA,1,1'.repeat(500_001)}`)).rejects.toThrow('over 500,000 rows');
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

test('a show that is announced with a date keeps its plans when it gets a time, and then keeps the time', async () => {
  const { take, listed } = await newVenue();
  const announced = 'act,date,time\nLow,2041-07-04,TBA\nLow,2041-07-05,TBA';
  await take(announced);
  const [{ id }] = await listed();
  await ok(sam.put(`/shows/${id}/attendance`, { status: 'going' }));
  const timed = 'act,date,time,stage\nLow,2041-07-04,15:00,Tent\nLow,2041-07-04,21:00,Main';
  expect(await take(timed)).toMatchObject({ added: 1, updated: 1 });
  expect(await take(announced)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect(await listed()).toMatchObject([
    { id, startsAt: '2041-07-04T15:00:00+02:00', endsAt: null, stage: 'Tent', myStatus: 'going' },
    { startsAt: '2041-07-04T21:00:00+02:00' },
    { startsAt: '2041-07-05T00:00:00+02:00' },
  ]);
});

test('a zone in a header or a column is followed, and an abbreviation is not guessed at', async () => {
  const { take, listed } = await newVenue();
  await take('act,Start (UTC),End (UTC)\nA,2031-07-01 18:00,20:00');
  const file = `act,start,Time zone
B,2031-07-02 19:00,Europe/London
C,2031-07-03 14:00:00-04,Asia/Tokyo
D,2031-07-04,UTC
E,2031-07-05 20:00,BST`;
  expect((await take(file)).skipped).toEqual([{ line: 5, cause: expect.stringContaining('--column zone=') }]);
  await take('act,start,tz\nE,2031-07-05 20:00,CEST', { column: ['zone='] });
  expect(times(await listed())).toEqual([
    ['07-01T20:00', '07-01T22:00'],
    ['07-02T20:00', undefined],
    ['07-03T20:00', undefined],
    ['07-04T00:00', '07-05T00:00'],
    ['07-05T20:00', undefined],
  ]);
});

test('a range of times gives the start and the end', async () => {
  const { take, listed } = await newVenue();
  await take(
    'act,date,time\nA,2031-07-01,22:00-02:00\nB,2031-07-02,8pm – 9:30 PM\nC,2031-07-03,9:00 to 10:00',
  );
  expect(times(await listed())).toEqual([
    ['07-01T22:00', '07-02T02:00'],
    ['07-02T20:00', '07-02T21:30'],
    ['07-03T09:00', '07-03T10:00'],
  ]);
});

test.each(['8:00,', '10:00,11:00 PM', '8:00 PM,11:00', '8:00-11:00 PM,'])(
  'with no sign of a 24-hour clock, %s is not put in the morning',
  async (cells) => {
    const { take } = await newVenue();
    expect(await take(`act,date,time,end\nA,2031-07-01,${cells}`)).toMatchObject({
      added: 0,
      skipped: [{ line: 2, cause: expect.stringContaining('morning or evening') }],
    });
  },
);

test('one time past noon shows that the clock has 24 hours', async () => {
  const { take, listed } = await newVenue();
  await take('act,start,end\nA,2031-07-01 23:00,1:00');
  expect(times(await listed())).toEqual([['07-01T23:00', '07-02T01:00']]);
});

test('the operator hears which columns were read', async () => {
  const { take } = await newVenue();
  const heard = [];
  await take('Date,Event,Doors,Show\n2031-07-01,Low,7pm,8pm', { onHeader: (text) => heard.push(text) });
  expect(heard).toEqual([
    'Reading artist from "Event", date from "Date", doors from "Doors". Not reading "Show".',
  ]);
});

test('a quote that is left open cannot swallow the rows below it', async () => {
  const { take, listed } = await newVenue();
  const file = (note) =>
    `Lineup\nact,start,note\nA,2031-07-01 20:00,${note}\n"Weird Al" Y,2031-07-02 20:00,\nC,2031-07-03 20:00,"Late"`;
  await expect(take(file('"Best of'))).rejects.toThrow('opens on line 3');
  await take(file('"""Best of\nthe year"", they say"'));
  expect((await listed()).map(({ artist }) => artist)).toEqual(['A', '"Weird Al" Y', 'C']);
});

test("a postponed or ticked-off show is cancelled, and a formula's error is no artist", async () => {
  const { take, listed } = await newVenue();
  await take('act,start\nA,2041-07-01 20:00\nB,2041-07-02 20:00\nC,2041-07-03 20:00');
  const report = await take(`act,start,status,cancelled
A,2041-07-01 20:00,Postponed,
B,2041-07-02 20:00,,TRUE
C,2041-07-03 20:00,Sold out,FALSE
#NAME?,2041-07-04 20:00,,`);
  expect(lines(report)).toEqual([5]);
  expect((await listed()).map(({ cancelled }) => cancelled)).toEqual([true, true, false]);
});

test("an address is put together in its country's order", async () => {
  await venues(
    'name,house number,street,zip,city,lat,lng\nDepot,1026,Garden St,19123,Philadelphia,39.96,-75.15',
  );
  expect(await places('depot')).toMatchObject([{ address: '1026 Garden St, Philadelphia 19123' }]);
});

test('adding many venues to a small table does not read the whole table for each', async () => {
  const count = 1000;
  await sql`analyze venues`.execute(server.db);
  const rowsRead = await allOrNothing(server.db, true, async (trx) => {
    const add = venueAdder(trx);
    for (let n = 0; n < count; n++)
      await add({ name: `Hall ${n}`, lat: 51.5, lng: -0.1, cityId: CITIES.london });
    const { rows } = await sql`select (seq_tup_read + idx_tup_fetch)::int as total
      from pg_stat_xact_user_tables where relname = 'venues'`.execute(trx);
    return rows[0].total;
  });
  expect(rowsRead).toBeLessThan(count ** 2 / 5);
});
