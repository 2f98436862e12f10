/** Pairs a file's shows with the ones that we already have, so that importing again updates and never doubles. */
import { HOUR } from '@music-social/core';
import type { Db } from '../../db/database';
import { findDuplicates, sameSlot, sameStage, type ShowColumns, startsApart } from '../shows/rules';
import type { StoredShow } from '../shows/writes';
import type { Report } from './report';
import { dayOf, findOnSameDays, hasNoTime } from './wholeDays';

const SAME_NIGHT = 12 * HOUR;
const BATCH = 1000;

export interface Incoming {
  line: number;
  columns: ShowColumns;
  import_uid: string | null;
  import_date: string | null;
  cancelled?: boolean;
}

export function* inBatches<Item>(items: Item[]): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += BATCH) yield items.slice(start, start + BATCH);
}

/** Some feeds number their events anew each time, so a UID counts only when two of venue, artist and night agree. */
function resembles(stored: StoredShow, show: ShowColumns): boolean {
  const sameArtist =
    stored.artist_key.includes(show.artist_key) || show.artist_key.includes(stored.artist_key);
  return (
    [stored.venue_id === show.venue_id, sameArtist, startsApart(stored, show) <= SAME_NIGHT].filter(Boolean)
      .length >= 2
  );
}

/** A show is often announced with a date, and gets its time and stage later. */
const differsOnlyInDetail = (a: ShowColumns, b: ShowColumns) =>
  (hasNoTime(a) || hasNoTime(b)) && (!a.stage || !b.stage || sameStage(a, b));

const identity = ({ import_uid, import_date }: Pick<Incoming, 'import_uid' | 'import_date'>) =>
  `${import_uid} ${import_date}`;

export async function findByUid(trx: Db, uids: Set<string>): Promise<StoredShow[]> {
  const found: StoredShow[][] = [];
  for (const batch of inBatches([...uids])) {
    found.push(
      await trx
        .selectFrom('shows')
        .selectAll()
        .where('import_uid', 'in', batch)
        .orderBy('starts_at')
        .execute(),
    );
  }
  return found.flat();
}

/** Each stored show is given to one row at most, so rows that differ in start or stage stay different shows. */
export async function matchShows(
  trx: Db,
  shows: Incoming[],
  withUids: StoredShow[],
  report: Report,
): Promise<Map<Incoming, StoredShow>> {
  const matches = new Map<Incoming, StoredShow>();
  const taken = new Set<string>();
  function claim(
    show: Incoming,
    candidates: StoredShow[],
    fits: (stored: StoredShow, columns: ShowColumns) => boolean,
  ) {
    const stored =
      !matches.has(show) && candidates.find((one) => !taken.has(one.id) && fits(one, show.columns));
    if (!stored) return;
    matches.set(show, stored);
    taken.add(stored.id);
  }

  const byIdentity = groupBy(withUids, identity);
  const rowsByIdentity = groupBy(shows, identity);
  const duplicates = new Map<Incoming, StoredShow[]>();
  // A UID that several rows share identifies none of them.
  const sharingUid = (show: Incoming) =>
    (rowsByIdentity.get(identity(show))?.length === 1 && byIdentity.get(identity(show))) || [];
  for (const [index, show] of shows.entries()) {
    duplicates.set(show, await findDuplicates(trx, show.columns));
    report.step(`Checked ${index + 1} of ${shows.length} shows`);
  }

  // The surest matches go first, so that a loose one never takes a show that another row names exactly.
  for (const [show, candidates] of duplicates) claim(show, candidates, sameSlot);
  for (const show of shows) claim(show, sharingUid(show), resembles);
  for (const [show, candidates] of duplicates) claim(show, candidates, sameStage);
  for (const [show, candidates] of duplicates) claim(show, candidates, () => true);

  for (const batch of inBatches(shows.filter((show) => !matches.has(show)))) {
    const byDay = groupBy(
      await findOnSameDays(
        trx,
        batch.map(({ columns }) => columns),
      ),
      dayOf,
    );
    for (const show of batch) claim(show, byDay.get(dayOf(show.columns)) ?? [], differsOnlyInDetail);
  }
  return matches;
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    groups
      .set(key, groups.get(key) ?? [])
      .get(key)
      ?.push(item);
  }
  return groups;
}
