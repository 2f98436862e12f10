/** Puts a show's start and end together from the cells of a table's row. */
import { shiftDate } from '@music-social/core';
import { DateTime } from 'luxon';
import type { Row } from './columns';
import { doubtfulTimes, readDateTime, type Reading, settleDateOrder, splitRange } from './dates';
import type { ListedDate } from './listings';
import { Skip } from './report';
import { type ImportOptions, quoted } from './source';
import { isZoneName } from './zones';

const FIELDS = ['date', 'start', 'time', 'doors', 'end', 'endDate'] as const;
type Field = (typeof FIELDS)[number];
type Cells = Partial<Record<Field | 'zone', string>>;

const MIDNIGHT = '00:00:00';

/** Moves the second half of `20:00 – 23:00` to the end's cell. */
function withRangeSplit(cells: Cells): Cells {
  for (const field of ['start', 'time'] as const) {
    const [from, to] = splitRange(cells[field] ?? '');
    if (to) return { ...cells, [field]: from, end: cells.end || to };
  }
  return cells;
}

function* dateCells(rows: Row<Field>[]) {
  for (const { line, read } of rows) {
    try {
      const cells = withRangeSplit(read());
      yield* FIELDS.map((field) => ({ line, text: cells[field] ?? '' })).filter(({ text }) => text);
    } catch (error) {
      // The row is reported when its turn comes.
      if (!(error instanceof Skip)) throw error;
    }
  }
}

function readDates(cells: Cells, read: (cell?: string) => Reading): ListedDate {
  // The first cell that has a date gives it, and likewise the time. Later cells are read only if needed.
  function gather(...fields: Field[]): Reading {
    let found: Reading = {};
    for (const field of fields) {
      if (found.date && found.time) break;
      const next = read(cells[field]);
      // A spreadsheet writes a bare date with 00:00 after it.
      const isDateColumn = field === 'date' || field === 'endDate' || (field === 'start' && cells.time);
      const isBareDate = isDateColumn && next.time === MIDNIGHT && !next.offset;
      found = { ...(found.time || isBareDate ? found : next), date: found.date ?? next.date };
    }
    return found;
  }

  function write(date: string, { time, offset = '' }: Reading): string {
    const wall = time === '24:00:00' ? `${shiftDate(date, 1)}T${MIDNIGHT}` : `${date}T${time ?? MIDNIGHT}`;
    const { zone } = cells;
    if (offset || !time || !zone) return wall + offset;
    if (isZoneName(zone)) return DateTime.fromISO(wall, { zone }).toISO() ?? wall;
    throw new Skip(
      `Can't read ${quoted(zone)} as a time zone. Write it like Europe/London, or add --column zone= to use the venue's.`,
    );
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

/** The whole file decides the order of day and month, and whether its clock has 24 hours. */
export function datesReader(rows: Row<Field>[], { dateOrder }: ImportOptions): (cells: Cells) => ListedDate {
  const cells = [...dateCells(rows)];
  const order = dateOrder ?? settleDateOrder(cells);
  const doubtful = doubtfulTimes(cells.map(({ text }) => text));
  function read(cell = '') {
    if (!doubtful.has(cell)) return readDateTime(cell, order);
    throw new Skip(`${quoted(cell)} could be morning or evening. Write it like 8:00 PM, 20:00 or 08:00.`);
  }
  return (row) => readDates(withRangeSplit(row), read);
}
