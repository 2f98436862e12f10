import { foldName, ShowInput } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { OperatorError } from '../../operatorError';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import { lockVenue, showColumns, startsApart } from '../shows/rules';
import { differs, lockAttendees, plannersOf, type StoredShow, updateShow } from '../shows/writes';
import type { Listing, ListingRow } from './listings';
import { findByUid, inBatches, type Incoming, matchShows } from './matchShows';
import { allOrNothing, type Report } from './report';
import { readShowsCsv } from './showsCsv';
import { readShowsIcs } from './showsIcs';
import { type ImportOptions, limitRows, quoted, type Source } from './source';
import { venueFinder } from './venueFinder';
import { dayOf, hasNoTime } from './wholeDays';

export function readShows({ format, text }: Source, options: ImportOptions): ListingRow[] {
  if (format === 'geojson') throw new OperatorError('This is JSON. Shows come from CSV or ICS.');
  const rows = format === 'ics' ? readShowsIcs(text, options) : readShowsCsv(text, options);
  limitRows(rows.length);
  return rows;
}

const seriesKey = (show: Pick<StoredShow, 'import_uid' | 'venue_id' | 'artist_key'>) =>
  [show.import_uid, show.venue_id, show.artist_key].join(' ');

/** Checks every row by the API's rules. `incomplete` holds the UIDs that had a row or a date skipped. */
async function collect(trx: Db, rows: ListingRow[], options: ImportOptions, now: Date, report: Report) {
  const findVenue = await venueFinder(trx, options, report);
  const bySlot = new Map<string, Incoming>();
  const uids = new Set<string>();
  const series = new Set<string>();
  const incomplete = new Set<string | null>();

  function keep(show: Incoming) {
    const { venue_id, artist, artist_key, starts_local, stage } = show.columns;
    const slot = [venue_id, artist_key, starts_local, foldName(stage ?? '')].join('\n');
    const earlier = bySlot.get(slot);
    const [kept, dropped] = earlier && !earlier.cancelled ? [earlier, show] : [show, earlier];
    bySlot.set(slot, kept);
    if (dropped) report.skip(dropped.line, `${quoted(artist)} is the same show as on line ${kept.line}.`);
    limitRows(bySlot.size);
  }

  async function take(line: number, listing: Listing) {
    const { artist, stage, cancelled } = listing;
    const import_uid = listing.uid ? digest(listing.uid) : null;
    const venue = await report.attempt(line, () => findVenue(listing));
    const dates = venue && (await report.attempt(line, () => listing.dates(venue.timeZone, now)));
    if (!venue || !dates) return void incomplete.add(import_uid);
    if (import_uid) uids.add(import_uid);
    series.add(seriesKey({ import_uid, venue_id: venue.id, artist_key: foldName(artist) }));
    if (!dates.length) report.skip(line, `${quoted(artist)} has no dates in the next two years.`);
    for (const { seriesDate = null, ...times } of dates) {
      const input = { artist, stage, venuePlaceId: venue.id, ...times };
      const columns = await report.attempt(line, () => showColumns(ShowInput.parse(input), venue.timeZone));
      if (columns) keep({ line, columns, import_uid, import_date: seriesDate, cancelled });
      else incomplete.add(import_uid);
    }
  }

  for (const [index, { line, read }] of rows.entries()) {
    const listing = await report.attempt(line, read);
    if (listing) await take(line, listing);
    report.step(`Read ${index + 1} of ${rows.length} rows`);
  }
  const shows = [...bySlot.values()].sort(
    (a, b) => a.columns.starts_at.getTime() - b.columns.starts_at.getTime(),
  );
  return { shows, uids, series, incomplete };
}

/** What the file leaves out, such as a time, a stage or an end, is kept. */
function merge(stored: StoredShow, { columns, cancelled = stored.cancelled }: Incoming) {
  const keepTime = hasNoTime(columns) && dayOf(columns) === dayOf(stored);
  const { starts_at, starts_local } = keepTime ? stored : columns;
  const keepEnd =
    !columns.ends_local && startsApart(stored, columns) === 0 && stored.venue_id === columns.venue_id;
  const { ends_local, over_at } = keepTime || keepEnd ? stored : columns;
  const stage = columns.stage ?? stored.stage;
  return { ...columns, starts_at, starts_local, ends_local, over_at, stage, cancelled };
}

/** Members, then shows, as scans and plans lock them, so that an import can run beside a server. */
async function lockMovedShows(trx: Db, matches: Map<Incoming, StoredShow>, now: Date) {
  const moved = [...matches].filter(([{ columns }, stored]) => startsApart(stored, columns) > 0);
  const idsOf = (pairs: typeof moved) => pairs.map(([, { id }]) => id);
  await lockAttendees(trx, idsOf(moved.filter(([{ columns }]) => columns.starts_at > now)));
  await sql`select from shows where id = any(${idsOf(moved)}) order by id for update`.execute(trx);
}

async function save(trx: Db, rows: ListingRow[], options: ImportOptions, now: Date, report: Report) {
  const { shows, uids, series, incomplete } = await collect(trx, rows, options, now, report);
  for (const venueId of [...new Set(shows.map(({ columns }) => columns.venue_id))].sort())
    await lockVenue(trx, venueId);
  const withUids = await findByUid(trx, uids);
  const matches = await matchShows(trx, shows, withUids, report);
  await lockMovedShows(trx, matches, now);
  const changed: Pick<StoredShow, 'id' | 'artist' | 'cancelled'>[] = [];

  for (const [show, stored] of matches) {
    const wanted = merge(stored, show);
    const { import_uid, import_date } = show.import_uid ? show : stored;
    if (differs(stored, wanted))
      changed.push({ id: stored.id, artist: wanted.artist, cancelled: wanted.cancelled });
    else report.unchanged++;
    const columns = { ...wanted, import_uid, import_date };
    if (differs(stored, columns)) await updateShow(trx, stored.id, { ...columns, moved_from: null }, now);
    report.step(`Compared ${changed.length + report.unchanged} of ${matches.size} known shows`);
  }

  // A date that has dropped out of its series is called off. It is not deleted, since fans may have plans.
  const matched = new Set(Array.from(matches.values(), ({ id }) => id));
  for (const stored of withUids) {
    const { id, artist, starts_at, cancelled, import_uid, import_date } = stored;
    const inSeries = import_date && series.has(seriesKey(stored)) && !incomplete.has(import_uid);
    if (!inSeries || matched.has(id) || cancelled || starts_at <= now) continue;
    await trx.updateTable('shows').set({ cancelled: true }).where('id', '=', id).execute();
    changed.push({ id, artist, cancelled: true });
  }
  report.updated = changed.length;

  const unknown = shows.filter((show) => !matches.has(show));
  for (const { line, columns } of unknown.filter(({ cancelled }) => cancelled)) {
    report.skip(line, `${quoted(columns.artist)} is cancelled, and was never listed.`);
  }
  for (const batch of inBatches(unknown.filter(({ cancelled }) => !cancelled))) {
    const values = batch.map(({ columns, import_uid, import_date }) => ({
      ...columns,
      import_uid,
      import_date,
    }));
    await trx.insertInto('shows').values(values).execute();
    report.added += batch.length;
  }
  return changed;
}

export async function importShows(
  { db, clock, events }: Services,
  rows: ListingRow[],
  options: ImportOptions,
  report: Report,
): Promise<void> {
  const changed = await allOrNothing(db, options.dryRun, (trx) =>
    save(trx, rows, options, clock.now(), report),
  );
  if (options.dryRun) return;
  for (const show of changed) events.publish(await plannersOf(db, show.id), 'show', show);
}
