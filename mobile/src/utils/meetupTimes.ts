/** Sums on wall-clock times such as `2027-10-31T21:00`, which belong to the spot and not to the phone. */
import {
  HOUR,
  MINUTE,
  NIGHT_ENDS_AT_HOUR,
  onWallClock,
  placeTime,
  shiftDate,
  type Show,
  venueDate,
  venueNow,
  venueOffset,
} from '@music-social/core';

const QUARTER = 15 * MINUTE;
const BEFORE_THE_SHOW = 30 * MINUTE;

const read = (time: string) => (placeTime.safeParse(time).success ? onWallClock(time) : NaN);
const write = (moment: number) => new Date(moment).toISOString().slice(0, 16);

/** Nothing unless both are whole times, in order. */
export function lengthBetween(start: string, end: string): number | undefined {
  const length = read(end) - read(start);
  return length > 0 ? length : undefined;
}

export const endAfter = (start: string, length: number) =>
  Number.isNaN(read(start)) ? undefined : write(read(start) + length);

/** An hour from shortly before the show, or from the next round time that leaves room to get there. */
export function suggestedTimes(now: string, showStart?: string) {
  const soonest = Math.ceil((read(now) + QUARTER) / QUARTER) * QUARTER;
  const start = Math.max(soonest, showStart ? read(showStart) - BEFORE_THE_SHOW : 0);
  return { startsAt: write(start), endsAt: write(start + HOUR) };
}

/** The clocks can change during a festival. The later of its two readings is never in the past. */
const latestNow = (startsAt: string, endsAt: string | null, now: number) =>
  venueNow(endsAt && venueOffset(endsAt) > venueOffset(startsAt) ? endsAt : startsAt, now);

/** What a meetup at a show starts from. */
export const meetupAt = ({ id, lat, lng, venueName, startsAt, endsAt }: Show, now: number) => ({
  showId: id,
  lat,
  lng,
  placeLabel: venueName,
  ...suggestedTimes(latestNow(startsAt, endsAt, now), startsAt),
});

/** Dates an end by its clock: after a start at 23:00, 07:00 is the next morning, and 22:00 is a slip. */
export function endOnSameNight(start: string, end: string): string {
  const [, clock] = end.split('T');
  if (!clock || Number.isNaN(read(start))) return end;
  const nextDay = `${shiftDate(venueDate(start), 1)}T${clock}`;
  // Past twelve hours, a morning time is more likely an evening one that was typed without its pm.
  const longest = (parseInt(clock, 10) < NIGHT_ENDS_AT_HOUR ? 18 : 12) * HOUR;
  return read(nextDay) - read(start) < longest ? nextDay : `${venueDate(start)}T${clock}`;
}
