/** When a show is on. A time's own offset gives the venue's wall clock, so phones need no zone library. */
import { DAY, HOUR, MINUTE } from '../time';
import type { Show } from './schemas';

/** How long a show with no stated end counts as running. */
export const DEFAULT_SHOW_LENGTH = 6 * HOUR;
/** A night lasts until this hour of the next morning. */
export const NIGHT_ENDS_AT_HOUR = 6;

type Timed = Pick<Show, 'startsAt' | 'endsAt'>;
type ShowPhase = 'upcoming' | 'running' | 'over';

export const showOverAt = ({ startsAt, endsAt }: Timed): number =>
  endsAt ? Date.parse(endsAt) : Date.parse(startsAt) + DEFAULT_SHOW_LENGTH;

export function showPhase(show: Timed, now: number): ShowPhase {
  if (now < Date.parse(show.startsAt)) return 'upcoming';
  return now < showOverAt(show) ? 'running' : 'over';
}

type Placed = Timed & Pick<Show, 'venuePlaceId' | 'stage'>;

const isWholeFestival = (show: Placed) =>
  !show.stage && showOverAt(show) - Date.parse(show.startsAt) > DEFAULT_SHOW_LENGTH;

/** Whether you would have to choose between them. A festival does not clash with its own sets. */
export const showsClash = (a: Placed, b: Placed): boolean =>
  Date.parse(a.startsAt) < showOverAt(b) &&
  Date.parse(b.startsAt) < showOverAt(a) &&
  (a.venuePlaceId !== b.venuePlaceId || isWholeFestival(a) === isWholeFestival(b));

/** Whether to ask "Did you go?". */
export const awaitsAttendance = (show: Timed & Pick<Show, 'myStatus' | 'cancelled'>, now: number): boolean =>
  show.myStatus === 'going' && !show.cancelled && showPhase(show, now) === 'over';

/** `2027-10-31` */
export const venueDate = (time: string): string => time.slice(0, 10);

/** `21:00` */
export const venueClock = (time: string): string => time.slice(11, 16);

/** Without one, a time is on its place's wall clock. */
export const hasOffset = (time: string): boolean => /(Z|[+-]\d\d:\d\d)$/.test(time);

/** Minutes east of UTC. */
export function venueOffset(time: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(time) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** The venue's wall clock at `now`, as `2027-10-31T21:00`, going by the offset in one of its times. */
export const venueNow = (time: string, now: number): string =>
  new Date(now + venueOffset(time) * MINUTE).toISOString().slice(0, 16);

/** A time's wall clock read as if it were UTC, for sums that ignore its zone. */
export const onWallClock = (time: string) => Date.parse(`${time.slice(0, 16)}Z`);
const dateAt = (moment: number) => venueDate(new Date(moment).toISOString());

export const shiftDate = (date: string, days: number): string => dateAt(Date.parse(date) + days * DAY);

/** The date of the night that a time belongs to: Friday's, for 01:00 on Saturday. */
export const nightOf = (time: string): string => dateAt(onWallClock(time) - NIGHT_ENDS_AT_HOUR * HOUR);

/** Whether an end is clear from its clock alone, with no date. */
export const endsSameNight = (startsAt: string, endsAt: string): boolean =>
  [venueDate(endsAt), nightOf(endsAt)].includes(venueDate(startsAt)) &&
  Date.parse(endsAt) - Date.parse(startsAt) < DAY;

/** The wall-clock span of tonight, or of the nights from Friday to Sunday. Its end is exclusive. */
export function nightSpan(when: 'tonight' | 'weekend', wallClock: string): { from: string; until: string } {
  const tonight = nightOf(wallClock);
  const dawn = (days: number) =>
    `${shiftDate(tonight, days)}T${String(NIGHT_ENDS_AT_HOUR).padStart(2, '0')}:00:00`;
  if (when === 'tonight') return { from: dawn(0), until: dawn(1) };
  const daysToSunday = (7 - new Date(tonight).getUTCDay()) % 7;
  return { from: dawn(daysToSunday - 2), until: dawn(daysToSunday + 1) };
}

/** Whether a show is running now, or starts before this night ends. */
export function isTonight(show: Timed, now: number): boolean {
  const { until } = nightSpan('tonight', venueNow(show.startsAt, now));
  return now < showOverAt(show) && show.startsAt < until;
}
