import { COORDINATE_NAMES, readPoint } from './columns';
import { readCsv } from './csv';
import type { ListingRow } from './listings';
import { datesReader } from './rowDates';
import type { ImportOptions } from './source';

const NAMES = {
  artist: [
    'artist',
    'artist name',
    'artists',
    'act',
    'band',
    'headliner',
    'performer',
    'event',
    'event name',
    'event title',
    'title',
    'summary',
    'subject',
    'name',
    // Last, since beside `Doors` it is often a time.
    'show',
  ],
  venue: ['venue', 'venue name', 'venue id', 'venue place id', 'location', 'place', 'where'],
  address: ['address', 'venue address'],
  stage: ['stage', 'stage name', 'room', 'tent', 'floor'],
  date: ['start date', 'date', 'event date', 'show date', 'day'],
  start: [
    'start',
    'starts',
    'starts at',
    'start at',
    'start date time',
    'date time',
    'dtstart',
    'begin',
    'when',
  ],
  time: ['start time', 'show time', 'set time', 'time', 'event time'],
  doors: ['doors', 'doors open', 'door time'],
  endDate: ['end date'],
  end: ['end', 'ends', 'ends at', 'end at', 'end date time', 'end time', 'dtend', 'finish', 'until'],
  zone: ['time zone', 'tz'],
  status: ['status', 'event status'],
  cancelled: ['cancelled', 'canceled'],
  uid: ['uid'],
  ...COORDINATE_NAMES,
};
type Field = keyof typeof NAMES;

/** Undefined when the file doesn't say. A postponed show is off until a file gives its new date. */
function isOff({ status, cancelled }: Partial<Record<Field, string>>): boolean | undefined {
  if (status === undefined && cancelled === undefined) return undefined;
  return /cancel|postponed/i.test(status ?? '') || /^(true|y|yes|1|x|cancell?ed)$/i.test(cancelled ?? '');
}

export function readShowsCsv(text: string, options: ImportOptions): ListingRow[] {
  const { rows, headers } = readCsv<Field>(
    text,
    { names: NAMES, required: [['artist'], ['start', 'date', 'time']] },
    options,
  );
  const readDates = datesReader(rows, options);
  const inUtc = [headers.start, headers.time, headers.date].some((header) =>
    /(?<![a-z])UTC\W?$/i.test(header ?? ''),
  );
  return rows.map((row) => ({
    line: row.line,
    read() {
      const cells = row.read();
      const { artist = '', venue, address, stage, uid } = cells;
      const dates = [readDates(inUtc ? { ...cells, zone: 'UTC' } : cells)];
      const cancelled = isOff(cells);
      return { artist, venue, address, stage, uid, cancelled, point: readPoint(cells), dates: () => dates };
    },
  }));
}
