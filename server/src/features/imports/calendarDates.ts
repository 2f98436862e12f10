/** Turns a calendar event's start, end and repeat rules into dates. */
import ICAL from 'ical.js';
import { DateTime } from 'luxon';
import type { ListedDate } from './listings';
import { Skip } from './report';
import { quoted } from './source';
import { isZoneName } from './zones';

const YEARS_AHEAD = 2;
// A daily event that began a century ago takes fewer steps than this.
const MAX_STEPS = 50_000;
const MAX_DATES = 3000;

const tooOften = () => new Skip('The event repeats too often.');

export interface Calendar {
  /** The zones that the file defines, for names such as Outlook's that are not IANA's. */
  zones: Map<string, ICAL.Timezone>;
  /** By UID, the dates of a series that another event in the file replaces. */
  replaced: Map<string, ICAL.Property[]>;
}

interface CalendarTime {
  /** `2027-04-03T20:00:00` */
  wall: string;
  wholeDay: boolean;
  /** Undefined for the venue's. */
  zone?: string;
}

/** Reads the raw values, because ical.js treats a zone that it doesn't know as no zone. */
function timesOf(property: ICAL.Property): CalendarTime[] {
  return (property.toJSON() as unknown[]).slice(3).map((value) => {
    const text = String(Array.isArray(value) ? value[0] : value);
    const [, date, time, utc] = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z)?|T::)?$/.exec(text) ?? [];
    const wall = `${date}T${time ?? '00:00:00'}`;
    if (!DateTime.fromISO(wall, { zone: 'utc' }).isValid)
      throw new Skip(`Can't read ${property.name.toUpperCase()} as a date.`);
    const zone = utc ? 'UTC' : time && (property.getFirstParameter('tzid') as string | undefined);
    return { wall, wholeDay: !time, zone };
  });
}

/** Ends the search at a last year, which ical.js alone never does for a rule that no date meets. */
class BoundedIterator extends ICAL.RecurIterator {
  lastYear = Infinity;

  override check_contracting_rules() {
    return this.last.year > this.lastYear || super.check_contracting_rules();
  }
}

export function calendarDates(
  event: ICAL.Component,
  calendar: Calendar,
  venueZone: string,
  now: Date,
): ListedDate[] {
  const times = (name: string) => event.getAllProperties(name).flatMap(timesOf);

  function momentOf({ wall, zone = venueZone }: CalendarTime): DateTime {
    if (isZoneName(zone)) return DateTime.fromISO(wall, { zone });
    const defined = calendar.zones.get(zone);
    if (!defined) throw new Skip(`The time zone ${quoted(zone)} is unknown, and the file doesn't define it.`);
    const seconds = defined.utcOffset(ICAL.Time.fromDateTimeString(wall));
    return DateTime.fromISO(wall, { zone: 'utc' }).minus({ seconds });
  }
  const dateAtVenue = (time: CalendarTime) => momentOf(time).setZone(venueZone).toFormat('yyyy-MM-dd');
  const write = (moment: DateTime) => moment.toUTC().toISO() ?? '';

  const [first] = times('dtstart');
  if (!first) throw new Skip('The event has no start.');
  const [end] = times('dtend');
  const duration = event.getFirstPropertyValue('duration');
  const stated = duration instanceof ICAL.Duration ? duration.toSeconds() : 0;
  const seconds = end ? momentOf(end).diff(momentOf(first)).as('seconds') : stated;
  const length = first.wholeDay ? { days: Math.round(seconds / 86_400) || 1 } : { seconds };
  const dateFrom = (start: CalendarTime, seriesDate?: string): ListedDate => ({
    startsAt: start.zone ? write(momentOf(start)) : start.wall,
    endsAt: seconds || first.wholeDay ? write(momentOf(start).plus(length)) : undefined,
    seriesDate,
  });

  const [replaces] = times('recurrence-id');
  const rules = event.getAllProperties('rrule').map((rule) => rule.getFirstValue() as ICAL.Recur);
  if (replaces) return [dateFrom(first, dateAtVenue(replaces))];
  if (!rules.length && !event.hasProperty('rdate')) return [dateFrom(first)];

  const horizon = DateTime.fromJSDate(now).plus({ years: YEARS_AHEAD });
  const earliest = DateTime.fromJSDate(now).minus(length);

  // A series repeats on its own wall clock, so it is stepped with no zone and each date is placed afterwards.
  function* expand(rule: ICAL.Recur, start: CalendarTime) {
    const until = rule.until?.toString();
    const last =
      until &&
      momentOf({
        ...start,
        wall: until.length > 10 ? until.slice(0, 19) : `${until}T23:59:59`,
        ...(until.endsWith('Z') && { zone: 'UTC' }),
      });
    const open = Object.assign(rule.clone(), { until: null });
    const steps = new BoundedIterator({ rule: open, dtstart: ICAL.Time.fromDateTimeString(start.wall) });
    steps.lastYear = horizon.year + 1;
    // ical.js turns a 29 February that doesn't exist into 1 March.
    const isAnniversary = rule.freq === 'YEARLY' && !Object.keys(rule.parts).length;
    const longPast = earliest.minus({ days: 2 }).toFormat('yyyy-MM-dd');
    for (let step = steps.next(), count = 0, found = 0; step; step = steps.next()) {
      if (++count > MAX_STEPS) throw tooOften();
      const time = { ...start, wall: step.toString() };
      if (time.wall < longPast) continue;
      const moment = momentOf(time);
      if (moment > horizon || (last && moment > last)) return;
      if (isAnniversary && step.day !== steps.dtstart.day) continue;
      if (++found > MAX_DATES) throw tooOften();
      yield time;
    }
  }

  if (rules.some(({ freq }) => freq === 'SECONDLY' || freq === 'MINUTELY')) throw tooOften();
  const replaced = calendar.replaced.get(String(event.getFirstPropertyValue('uid'))) ?? [];
  if (replaced.some((date) => date.getFirstParameter('range')))
    throw new Skip(
      "The series changes part-way (RANGE=THISANDFUTURE), which can't be read. Split it in two.",
    );
  const leftOut = new Set(
    [...times('exdate'), ...replaced.flatMap(timesOf)].map((time) =>
      time.wholeDay ? dateAtVenue(time) : write(momentOf(time)),
    ),
  );
  const dates = new Map<string, ListedDate>();
  for (const time of [first, ...times('rdate'), ...rules.flatMap((rule) => [...expand(rule, first)])]) {
    const moment = momentOf(time);
    const [key, date] = [write(moment), dateAtVenue(time)];
    if (moment < earliest || moment > horizon || leftOut.has(key) || leftOut.has(date)) continue;
    dates.set(key, dateFrom(time, date));
  }
  return [...dates.values()];
}
