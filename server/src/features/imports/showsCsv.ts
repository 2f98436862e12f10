import { shiftDate } from '@music-social/core';
import { COORDINATE_NAMES, readPoint, type Row } from './columns';
import { readCsv } from './csv';
import { readDateTime, type Reading, settleDateOrder } from './dates';
import type { ListedDate, ListingRow } from './listings';
import { Skip } from './report';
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
    'show',
    'event',
    'event name',
    'event title',
    'title',
    'summary',
    'subject',
    'name',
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
  status: ['status'],
  uid: ['uid'],
  ...COORDINATE_NAMES,
};
type Field = keyof typeof NAMES;
type Cells = ReturnType<Row<Field>['read']>;

const MIDNIGHT = '00:00:00';

const write = (date: string, { time = MIDNIGHT, offset = '' }: Reading) =>
  time === '24:00:00' ? `${shiftDate(date, 1)}T${MIDNIGHT}${offset}` : `${date}T${time}${offset}`;

function readDates(cells: Cells, order: ImportOptions['dateOrder']): ListedDate {
  // The first cell that has a date gives it, and likewise the time. Later cells are read only if needed.
  function gather(...fields: Field[]): Reading {
    let found: Reading = {};
    for (const field of fields) {
      if (found.date && found.time) break;
      const next = readDateTime(cells[field], order);
      // A spreadsheet writes a bare date with 00:00 after it.
      const isDateColumn = field === 'date' || field === 'endDate' || (field === 'start' && cells.time);
      const isBareDate = isDateColumn && next.time === MIDNIGHT && !next.offset;
      found = { ...(found.time || isBareDate ? found : next), date: found.date ?? next.date };
    }
    return found;
  }

  const stated = gather('start', 'time', 'date');
  const start = stated.time ? stated : { ...gather('doors'), date: stated.date };
  const end = gather('end', 'endDate');
  if (!start.date) throw new Skip('The show has no date.');
  const startsAt = write(start.date, start);
  if (!end.time) {
    // Dates with no times take whole days.
    const lastDay =
      start.time && end.date === start.date ? undefined : (end.date ?? (start.time ? undefined : start.date));
    return { startsAt, endsAt: lastDay && write(shiftDate(lastDay, 1), {}) };
  }
  const pastMidnight = !end.date && end.time < (start.time ?? MIDNIGHT);
  const endsAt = write(end.date ?? shiftDate(start.date, Number(pastMidnight)), {
    ...end,
    offset: end.offset ?? start.offset,
  });
  return { startsAt, endsAt: endsAt === startsAt ? undefined : endsAt };
}

function* dateCells(rows: Row<Field>[]) {
  for (const { line, read } of rows) {
    try {
      const { date, start, time, end, endDate } = read();
      yield* [date, start, time, end, endDate].flatMap((text) => (text ? [{ line, text }] : []));
    } catch (error) {
      // The row is reported when its turn comes.
      if (!(error instanceof Skip)) throw error;
    }
  }
}

export function readShowsCsv(text: string, options: ImportOptions): ListingRow[] {
  const rows = readCsv<Field>(
    text,
    { names: NAMES, required: [['artist'], ['start', 'date', 'time']] },
    options.column,
  );
  const order = options.dateOrder ?? settleDateOrder([...dateCells(rows)]);
  return rows.map((row) => ({
    line: row.line,
    read() {
      const cells = row.read();
      const { artist = '', venue, address, stage, uid, status } = cells;
      const cancelled = status === undefined ? undefined : /cancel/i.test(status);
      const dates = [readDates(cells, order)];
      return { artist, venue, address, stage, uid, cancelled, point: readPoint(cells), dates: () => dates };
    },
  }));
}
