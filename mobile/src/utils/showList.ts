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

export const matchesFilters = (
  show: Show,
  { q, when, from, to, mine, connections }: ShowsQuery,
  now: number,
) =>
  (from ? venueDate(show.endsAt ?? show.startsAt) >= from : now < showOverAt(show)) &&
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

function headingOf(show: Show, now: number, labelOf: typeof dayLabel): DayHeading {
  const tonight = nightOf(venueNow(show.startsAt, now));
  if (isTonight(show, now)) return { title: 'Tonight', date: labelOf(tonight) };
  const date = labelOf(show.startsAt);
  const tomorrow = shiftDate(venueDate(venueNow(show.startsAt, now)), 1);
  return venueDate(show.startsAt) === tomorrow ? { title: 'Tomorrow', date } : { title: date };
}

type ListEntry = { key: string; heading: DayHeading } | { key: string; heading: DayHeading; show: Show };

export function underDayHeadings(shows: Show[], now: number): ListEntry[] {
  let current: string | undefined;
  // Formatting a date is slow, and a night's shows share one.
  const labels = new Map<string, string>();
  function labelOf(time: string) {
    const label = labels.get(venueDate(time)) ?? dayLabel(time);
    labels.set(venueDate(time), label);
    return label;
  }
  return shows.flatMap((show) => {
    const heading = headingOf(show, now, labelOf);
    const opensDay = heading.title !== current;
    current = heading.title;
    return [...(opensDay ? [{ key: `before ${show.id}`, heading }] : []), { key: show.id, heading, show }];
  });
}
