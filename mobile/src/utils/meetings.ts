import { type Connection, HOUR, type Meeting } from '@music-social/core';
import { isolated } from './words';

const ONE_NIGHT = 12 * HOUR;
const NAMED_ARTISTS = 3;

const together = (a: Meeting, b: Meeting) => Math.abs(Date.parse(a.metAt) - Date.parse(b.metAt)) < HOUR;

/** Two people who scan each other make two meetings but have met once, so a show on either serves both. */
export const meetingsWithoutShow = (meetings: Meeting[]) =>
  meetings.filter(
    (meeting, index) =>
      !meeting.showId &&
      !meetings.some((other, place) => (other.showId || place < index) && together(meeting, other)),
  );

export function metBefore(meetings: Meeting[]): boolean {
  const times = meetings.map(({ metAt }) => Date.parse(metAt));
  return Math.max(...times) - Math.min(...times) > ONE_NIGHT;
}

/** The show at which two people last met, whichever of them chose it. */
export function latestShow({ shows, meetings }: Pick<Connection, 'shows' | 'meetings'>) {
  const [latest] = meetings;
  const placed = latest && meetings.find((meeting) => meeting.showId && together(meeting, latest));
  return shows.find(({ id }) => id === placed?.showId);
}

/** `You share Björk, Low and Bicep` */
export function sharedTaste(artists: string[]): string | undefined {
  if (!artists.length) return undefined;
  const names = artists.slice(0, NAMED_ARTISTS).map(isolated);
  const last = artists.length > names.length ? `${artists.length - names.length} more` : names.pop();
  return `You share ${names.length ? `${names.join(', ')} and ` : ''}${last}`;
}
