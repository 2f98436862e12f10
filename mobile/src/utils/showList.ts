/** How shows are grouped under days, and filtered on the phone when there is no signal. */
import {
  foldName,
  isTonight,
  nightOf,
  nightSpan,
  shiftDate,
  type Show,
  showOverAt,
  type ShowsQuery,
  venueDate,
  venueNow,
} from '@music-social/core';
import { dayLabel } from './placeTime';

export const matchesSearch = (show: Show, q: string) =>
  [show.artist, show.venueName].some((name) => foldName(name).includes(foldName(q)));

function isThisWeekend(show: Show, now: number) {
  const { from, until } = nightSpan('weekend', venueNow(show.startsAt, now));
  return (show.endsAt ?? show.startsAt) >= from && show.startsAt < until;
}

/** A show leaves the list as it ends, unless its date was asked for. */
export const isStillListed = (show: Show, { from }: ShowsQuery, now: number) =>
  from ? venueDate(show.endsAt ?? show.startsAt) >= from : now < showOverAt(show);

export const matchesFilters = (
  show: Show,
  { q, when, from, to, mine, connections }: ShowsQuery,
  now: number,
) =>
  isStillListed(show, { from }, now) &&
  (!to || venueDate(show.startsAt) <= to) &&
  (!when || (when === 'tonight' ? isTonight : isThisWeekend)(show, now)) &&
  (!q || matchesSearch(show, q)) &&
  (!mine || show.myStatus !== null) &&
  (!connections || show.faces.length > 0);

export interface DayHeading {
  title: string;
  /** The date, beside a title such as "Tonight". */
  date?: string;
}

/** The headings at a venue whose wall clock reads `wallNow`. Dates are slow to work out, so each is made once. */
function headingsAt(wallNow: string) {
  const { until } = nightSpan('tonight', wallNow);
  const tonight = { title: 'Tonight', date: dayLabel(nightOf(wallNow)) };
  const today = { title: 'Later today', date: dayLabel(wallNow) };
  const tomorrow = shiftDate(venueDate(wallNow), 1);
  const ofDate = remembering((date): DayHeading =>
    date === tomorrow ? { title: 'Tomorrow', date: dayLabel(date) } : { title: dayLabel(date) },
  );
  return (startsAt: string, ahead: boolean) => {
    if (ahead && startsAt < until) return tonight;
    return ahead && startsAt < tomorrow ? today : ofDate(venueDate(startsAt));
  };
}

function remembering<Value>(make: (key: string) => Value) {
  const made = new Map<string, Value>();
  return (key: string) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

type ListEntry = { key: string; heading: DayHeading } | { key: string; heading: DayHeading; show: Show };

export function underDayHeadings(shows: Show[], now: number): ListEntry[] {
  const atOffset = remembering((offset) => headingsAt(venueNow(offset, now)));
  // Dates can list finished sets among running ones. Tonight begins after them, so that headings never alternate.
  const lastOver = shows.findLastIndex((show) => showOverAt(show) <= now);
  let current: string | undefined;
  return shows.flatMap((show, index) => {
    const heading = atOffset(show.startsAt.slice(-6))(show.startsAt, index > lastOver);
    const opensDay = heading.title !== current;
    current = heading.title;
    return [...(opensDay ? [{ key: `before ${show.id}`, heading }] : []), { key: show.id, heading, show }];
  });
}
