import { beforeEach, expect, test } from 'vitest';
import { addVenue, ok } from './support/client';
import { importersFor } from './support/importing';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const sam = await server.signUp('Sam');
const { shows } = importersFor(server);
beforeEach(() => server.clock.set('2031-03-01T12:00Z'));

const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
const calendar = (...parts) => ['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\r\n');

async function newVenue(details = {}) {
  const { id } = await addVenue(sam, details);
  const listed = async () => (await ok(sam.get(`/shows?venue=${id}&from=2000-01-01`))).items;
  return {
    take: (...parts) => shows(calendar(...parts), { venue: id }),
    listed,
    starts: async () =>
      (await listed()).filter(({ cancelled }) => !cancelled).map(({ startsAt }) => startsAt.slice(5, 16)),
  };
}

test("times are read in their own zone, and in the venue's when they have none", async () => {
  const { take, listed, starts } = await newVenue();
  const outlook =
    'BEGIN:VTIMEZONE\nTZID:Gulf Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0400\nTZOFFSETTO:+0400\nEND:STANDARD\nEND:VTIMEZONE';
  const report = await take(
    event('SUMMARY:Unknown', 'DTSTART;TZID=Mars:20310401T200000'),
    event('SUMMARY:Broken', 'no colon here'),
    event('SUMMARY:Floating', 'DTSTART:20310401T200000', 'DURATION:PT2H'),
    event('SUMMARY:Universal', 'DTSTART:20310402T200000Z'),
    event('SUMMARY:Named', 'DTSTART;TZID=Europe/London:20310403T200000'),
    event('SUMMARY:Defined', 'DTSTART;TZID=Gulf Time:20310404T200000'),
    event('SUMMARY:Days', 'DTSTART;VALUE=DATE:20310405', 'DTEND;VALUE=DATE:20310407'),
    outlook,
  );
  expect(report.skipped.map(({ line }) => line)).toEqual([2, 6]);
  expect(await starts()).toEqual(['04-01T20:00', '04-02T22:00', '04-03T21:00', '04-04T18:00', '04-05T00:00']);
  expect((await listed()).flatMap(({ endsAt }) => endsAt ?? [])).toEqual([
    '2031-04-01T22:00:00+02:00',
    '2031-04-07T00:00:00+02:00',
  ]);
});

test('a repeating event gives its dates for the next two years, once', async () => {
  const { take } = await newVenue();
  const weekly = event('SUMMARY:Jam', 'DTSTART:20100104T200000', 'RRULE:FREQ=WEEKLY');
  expect(await take(weekly)).toMatchObject({ added: 105, skipped: [] });
  expect(await take(weekly)).toMatchObject({ added: 0, updated: 0, unchanged: 105 });
});

test('a yearly event on 29 February has no date in other years', async () => {
  const { take, starts } = await newVenue();
  await take(event('SUMMARY:Leap', 'DTSTART:20280229T200000', 'RRULE:FREQ=YEARLY'));
  expect(await starts()).toEqual(['02-29T20:00']);
});

test('a series keeps its wall clock, and follows exceptions when imported again', async () => {
  const { take, listed, starts } = await newVenue();
  const series = [
    'UID:jam',
    'SUMMARY:Jam',
    'DTSTART;TZID=Europe/Berlin:20310317T200000',
    'RRULE:FREQ=WEEKLY;UNTIL=20310407T180000Z',
  ];
  await take(event(...series));
  expect(await starts()).toEqual(['03-17T20:00', '03-24T20:00', '03-31T20:00', '04-07T20:00']);
  const ids = (await listed()).map(({ id }) => id);
  const moved = event('UID:jam', 'SUMMARY:Jam', 'RECURRENCE-ID:20310331T180000Z', 'DTSTART:20310401T210000');
  expect(await take(event(...series, 'EXDATE:20310324T190000Z'), moved)).toMatchObject({
    added: 0,
    updated: 2,
  });
  expect(await starts()).toEqual(['03-17T20:00', '04-01T21:00', '04-07T20:00']);
  expect((await listed()).map(({ id }) => id)).toEqual(ids);
});

test('a rule that no date meets, or that never stops, is skipped', async () => {
  const { take } = await newVenue();
  const rules = ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=SECONDLY', 'FREQ=HOURLY', 'FREQ=NEVER'];
  const report = await take(
    ...rules.map((rule) => event('SUMMARY:Odd', 'DTSTART:20310101T200000', `RRULE:${rule}`)),
  );
  expect([report.added, report.skipped.length]).toEqual([0, 4]);
});

test('a UID follows its event to a new date or a cancellation, and fans hear of it', async () => {
  const { take, listed } = await newVenue();
  await take(event('UID:a1', 'SUMMARY:Low', 'DTSTART:20310401T200000'));
  const [{ id }] = await listed();
  await ok(sam.put(`/shows/${id}/attendance`, { status: 'going' }));
  const stream = await openStream(sam);
  await take(event('UID:a1', 'SUMMARY:Low', 'DTSTART:20310901T200000', 'STATUS:CANCELLED'));
  expect(await listed()).toMatchObject([
    { id, startsAt: '2031-09-01T20:00:00+02:00', cancelled: true, myStatus: 'going' },
  ]);
  expect(await stream.next('show')).toEqual({ id, artist: 'Low', cancelled: true });
  stream.close();
});

test('a UID that is reused for another event does not take over the first', async () => {
  const { take, listed } = await newVenue();
  await take(event('UID:1', 'SUMMARY:Low', 'DTSTART:20310401T200000'));
  await take(event('UID:1', 'SUMMARY:Slint', 'DTSTART:20310501T200000'));
  expect((await listed()).map(({ artist }) => artist)).toEqual(['Low', 'Slint']);
});

test('a location is found with its address after it, or added from its coordinates', async () => {
  const { starts } = await newVenue({ name: 'Boot, Saddle' });
  const report = await shows(
    calendar(
      event('SUMMARY:A', 'DTSTART:20310401T200000', 'LOCATION:Boot\\, Saddle\\, 1 Broad St\\, Berlin'),
      event('SUMMARY:B', 'DTSTART:20310401T200000', 'LOCATION:Barn\\, Farm Lane', 'GEO:51.15;-2.58'),
    ),
  );
  expect(report).toMatchObject({ added: 2, venuesAdded: 1 });
  expect(await starts()).toEqual(['04-01T20:00']);
  expect((await ok(sam.get('/places?q=barn'))).items).toMatchObject([
    { name: 'Barn', address: 'Farm Lane', timeZone: 'Europe/London' },
  ]);
});

test("a zone's abbreviation means what the file defines, and nothing otherwise", async () => {
  const { take, starts } = await newVenue();
  const show = event('SUMMARY:Low', 'DTSTART;TZID=BST:20310701T200000');
  expect((await take(show)).skipped).toEqual([{ line: 2, cause: expect.stringContaining('"BST"') }]);
  await take(
    show,
    'BEGIN:VTIMEZONE\nTZID:BST\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0100\nEND:STANDARD\nEND:VTIMEZONE',
  );
  expect(await starts()).toEqual(['07-01T21:00']);
});

test('a series that changes from one date onwards is not listed at its old time', async () => {
  const { take, starts } = await newVenue();
  const jam = (...lines) => event('UID:onwards', 'SUMMARY:Jam', ...lines);
  const { skipped } = await take(
    jam('DTSTART:20310701T200000', 'RRULE:FREQ=WEEKLY;COUNT=4'),
    jam('RECURRENCE-ID;RANGE=THISANDFUTURE:20310708T200000', 'DTSTART:20310708T210000'),
  );
  expect(skipped).toEqual([{ line: 2, cause: expect.stringContaining('THISANDFUTURE') }]);
  expect(await starts()).toEqual(['07-08T21:00']);
});

test("a venue's own feed can have its locations left unread", async () => {
  const { id } = await addVenue(sam);
  const feed = calendar(
    event('SUMMARY:A', 'DTSTART:20310401T200000', 'LOCATION:1 Broad St', 'GEO:52.5;13.4'),
  );
  expect(await shows(feed, { venue: id, column: ['venue='] })).toMatchObject({ added: 1, venuesAdded: 0 });
});
