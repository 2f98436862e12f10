/** Which show the Confirm sheet starts with. Runs on the phone, over cached shows. */
import { distanceMeters, type Point } from '../geo';
import { type Show, showPhase } from '../shows';
import { HOUR } from '../time';

/** A meeting's show may start this far ahead at most. */
export const MEETING_SHOW_WINDOW = 12 * HOUR;
const NEARBY_METERS = 2000;

type Candidate = Pick<Show, 'startsAt' | 'endsAt' | 'lat' | 'lng' | 'cancelled' | 'myStatus'>;

export const canMeetAt = (show: Pick<Show, 'startsAt'>, now: Date | number) =>
  Date.parse(show.startsAt) <= Number(now) + MEETING_SHOW_WINDOW;

/** Your own plans come first; without any, the nearest venue within 2 km. */
export function pickDefaultShow<Item extends Candidate>(
  shows: readonly Item[],
  now: Date | number,
  position?: Point,
): Item | undefined {
  const time = Number(now);
  const current = shows
    .map((show) => ({
      show,
      running: showPhase(show, time) === 'running',
      onlyInterested: show.myStatus === 'interested',
      gap: Math.abs(Date.parse(show.startsAt) - time),
      meters: position && !show.myStatus ? distanceMeters(position, show) : 0,
    }))
    .filter(({ show, running, gap }) => !show.cancelled && (running || gap <= MEETING_SHOW_WINDOW))
    .sort(
      (a, b) =>
        Number(b.running) - Number(a.running) ||
        Number(a.onlyInterested) - Number(b.onlyInterested) ||
        a.meters - b.meters ||
        a.gap - b.gap,
    );
  const planned = current.find(({ show }) => show.myStatus);
  return (planned ?? (position && current.find(({ meters }) => meters <= NEARBY_METERS)))?.show;
}
