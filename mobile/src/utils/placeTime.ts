/** Labels for times that belong to a place. They read the time's own wall clock, never the phone's. */
import { endsSameNight, venueClock, venueDate, venueOffset } from '@music-social/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dotted } from './words';

interface PlaceSpan {
  startsAt: string;
  endsAt?: string | null;
  timeZone?: string;
}

/** Noon on the phone's calendar, which no clock change can move to another day. */
export const calendarDay = (time: string) => parseISO(`${venueDate(time)}T12:00`);

/** `2027-10-31` */
export const dateOfDay = (day: Date | number) => format(day, 'yyyy-MM-dd');

/** `Sun 31 Oct`, with the year when it is not this one. */
export function dayLabel(time: string): string {
  const day = calendarDay(time);
  return format(day, day.getFullYear() === new Date().getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `New York time`, or nothing when the phone's clock reads the same. */
export function zoneLabel({ startsAt, timeZone }: PlaceSpan): string | undefined {
  if (!timeZone || venueOffset(startsAt) === -new Date(startsAt).getTimezoneOffset()) return undefined;
  return zoneName(timeZone);
}

export function zoneName(timeZone: string): string {
  // Zones at sea, where festival cruises go, are named with their sign reversed.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '+' ? '-' : '+'}${hours}`;
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** `21:00`, `21:00–01:00`, or `14:00 to Sun 31 Oct, 23:00` when the end is on a later day. */
export function hoursLabel({ startsAt, endsAt }: PlaceSpan): string {
  if (!endsAt) return venueClock(startsAt);
  return endsSameNight(startsAt, endsAt)
    ? `${venueClock(startsAt)}–${venueClock(endsAt)}`
    : `${venueClock(startsAt)} to ${dayLabel(endsAt)}, ${venueClock(endsAt)}`;
}

/** `Fri 5 Mar · 20:00–23:00 · New York time` */
export const placeTimeLabel = (span: PlaceSpan) =>
  dotted(dayLabel(span.startsAt), hoursLabel(span), zoneLabel(span));

/** Reads `21:30`, `2130`, `21` or `9.30pm` as `HH:mm`. */
export function readClock(text: string): string | undefined {
  const [, hours, minutes = '00', half] =
    /^(\d\d?)(?:[:.h ]?([0-5]\d))? ?(?:([ap])\.?m?\.?)?$/.exec(text.trim().toLowerCase()) ?? [];
  const typed = Number(hours);
  if (!(half ? typed >= 1 && typed <= 12 : typed <= 23)) return undefined;
  const hour = half ? (typed % 12) + (half === 'p' ? 12 : 0) : typed;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
