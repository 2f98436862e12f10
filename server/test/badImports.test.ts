/** Good files with one part spoiled are imported, skipped or refused in words, and never crash the command. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OperatorError } from '../src/operatorError';
import { hostileText } from './support/badValues';
import { addVenue } from './support/client';
import { importersFor } from './support/importing';
import { serverForSuite } from './support/suite';

const settings = { seed: 1, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40) };

const server = await serverForSuite();
const importers = importersFor(server);
const { id: venue } = await addVenue(await server.signUp());

const geoJson = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: { name: 'Kranhof' },
      geometry: { type: 'Point', coordinates: [13.46, 52.49] },
    },
  ],
});
const calendar = [
  ...[
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:one',
    'SUMMARY:Salt',
    'DTSTART;TZID=Europe/Berlin:20310301T200000',
  ],
  ...['DURATION:PT3H', 'RRULE:FREQ=WEEKLY;INTERVAL=1;COUNT=3', 'EXDATE:20310308T190000Z', 'GEO:52.5;13.4'],
  ...['END:VEVENT', 'END:VCALENDAR'],
].join('\r\n');

test.each([
  ['venues', 'CSV', 'name,address,lat,lng\nPegelhaus,Wedding,52.54,13.36\n'],
  ['venues', 'GeoJSON', geoJson],
  ['shows', 'CSV', 'artist,start,end,stage\nPaper Comets,2031-03-01T20:00,2031-03-01T23:00,Main\n'],
  ['shows', 'ICS', calendar],
])('%s from %s', async (kind, _format, good) => {
  server.clock.set('2031-02-01T12:00Z');
  const take = (content) => importers[kind](content, { venue });
  expect((await take(good)).skipped).toEqual([]);
  const parts = good.split(/([\w.-]+)/);
  for (const [index, junk] of fc.sample(fc.tuple(fc.nat(parts.length - 1), hostileText), settings)) {
    const spoiled = parts.with(index, junk).join('');
    const crash = await take(spoiled).then(
      () => undefined,
      (error) => (error instanceof OperatorError ? undefined : error.stack),
    );
    expect(crash, JSON.stringify(spoiled.slice(0, 500))).toBeUndefined();
  }
});
