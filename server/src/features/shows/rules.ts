/** What makes a show valid, and what makes two the same. The API and the importers both go through here. */
import {
  DAY,
  DEFAULT_SHOW_LENGTH,
  END_BEFORE_START,
  foldName,
  HOUR,
  MAX_SHOW_DAYS,
  type ShowInput,
} from '@music-social/core';
import type { Db } from '../../db/database';
import { invalidField } from '../../http/errors';
import { later } from '../../time/clock';
import { readPlaceTime, writePlaceTime } from '../../time/wallClock';

const DUPLICATE_WINDOW = 2 * HOUR;

export type ShowColumns = ReturnType<typeof showColumns>;

// Replies carry whole seconds, and a time sent back unchanged must compare equal.
const readSeconds = (...args: Parameters<typeof readPlaceTime>) =>
  new Date(Math.floor(readPlaceTime(...args).getTime() / 1000) * 1000);

export function showColumns(input: ShowInput, zone: string) {
  const start = readSeconds(input.startsAt, zone, 'startsAt');
  const end = input.endsAt ? readSeconds(input.endsAt, zone, 'endsAt') : undefined;
  if (end && end <= start) throw invalidField('endsAt', END_BEFORE_START);
  if (end && end > later(start, MAX_SHOW_DAYS * DAY)) {
    throw invalidField('endsAt', `A show can last at most ${MAX_SHOW_DAYS} days.`);
  }
  return {
    artist: input.artist,
    artist_key: foldName(input.artist),
    venue_id: input.venuePlaceId,
    starts_at: start,
    over_at: end ?? later(start, DEFAULT_SHOW_LENGTH),
    starts_local: writePlaceTime(start, zone),
    ends_local: end ? writePlaceTime(end, zone) : null,
    stage: input.stage || null,
  };
}

/** Makes everyone who adds or moves a show at this venue take turns. Resolves to the venue's zone. */
export async function lockVenue(trx: Db, venueId: string): Promise<string> {
  const venue = await trx
    .selectFrom('venues')
    .select('time_zone')
    .where('id', '=', venueId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!venue) throw invalidField('venuePlaceId', 'Choose a venue from the list.');
  return venue.time_zone;
}

type Slot = Pick<ShowColumns, 'starts_at' | 'stage'>;

export const sameStage = (a: Slot, b: Slot) => foldName(a.stage ?? '') === foldName(b.stage ?? '');
export const startsApart = (a: Slot, b: Slot) => Math.abs(a.starts_at.getTime() - b.starts_at.getTime());
export const sameSlot = (a: Slot, b: Slot) => startsApart(a, b) === 0 && sameStage(a, b);

/** Shows by the same artist at the same venue within two hours, the most alike first. */
export async function findDuplicates(trx: Db, show: ShowColumns) {
  const found = await trx
    .selectFrom('shows')
    .selectAll()
    .where('venue_id', '=', show.venue_id)
    .where('artist_key', '=', show.artist_key)
    .where('starts_at', '>=', later(show.starts_at, -DUPLICATE_WINDOW))
    .where('starts_at', '<=', later(show.starts_at, DUPLICATE_WINDOW))
    .orderBy('id')
    .execute();
  return found.sort(
    (a, b) =>
      Number(a.cancelled) - Number(b.cancelled) ||
      startsApart(a, show) - startsApart(b, show) ||
      Number(sameStage(b, show)) - Number(sameStage(a, show)),
  );
}
