/** Times belong to the place. The server converts them, because zone libraries are unreliable on phones. */
import type { Point } from '@music-social/core';
import findZone from '@photostructure/tz-lookup';
import { DateTime } from 'luxon';
import { invalidField } from '../http/errors';

export const zoneAt = ({ lat, lng }: Point): string => findZone(lat, lng);

/** Reads a `placeTime`. A time that a clock change repeats means the earlier one. */
export function readPlaceTime(text: string, zone: string, field: string): Date {
  const time = DateTime.fromISO(text, { zone });
  if (!time.isValid) throw invalidField(field, 'Choose a date and time.');
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) return time.toJSDate();
  if (time.toFormat("yyyy-MM-dd'T'HH:mm") !== text.slice(0, 16)) {
    throw invalidField(field, `The clocks skip ${text.slice(11, 16)} that night. Choose another time.`);
  }
  return new Date(Math.min(...time.getPossibleOffsets().map((reading) => reading.toMillis())));
}

/** Writes a moment with its place's offset: `2027-10-31T21:00:00+01:00`. */
export function writePlaceTime(moment: Date, zone: string): string {
  return DateTime.fromJSDate(moment, { zone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}
