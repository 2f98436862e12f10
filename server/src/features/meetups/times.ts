import { hasOffset, MEETUP_PROBLEMS, type MeetupDetails, startsInPast } from '@music-social/core';
import { DateTime } from 'luxon';
import { invalidField } from '../../http/errors';
import { readPlaceTime } from '../../time/wallClock';

interface Times {
  starts_at: Date;
  ends_at: Date;
}

/** The moments that a time can mean, in order: two for a wall-clock time that a clock change repeats. */
function readings(text: string, zone: string, field: string): Date[] {
  const first = readPlaceTime(text, zone, field);
  if (hasOffset(text)) return [first];
  return DateTime.fromJSDate(first, { zone })
    .getPossibleOffsets()
    .map((reading) => reading.toJSDate())
    .sort((a, b) => a.getTime() - b.getTime());
}

const unchanged = (moments: Date[], saved?: Date) =>
  moments.find((moment) => moment.getTime() === saved?.getTime());

/** A repeated time stays as it was saved, or else means the first that is allowed. */
export function checkedTimes(details: MeetupDetails, zone: string, now: Date, saved?: Times): Times {
  const starts = readings(details.startsAt, zone, 'startsAt');
  const ends = readings(details.endsAt, zone, 'endsAt');
  // A meetup that has begun can still move to another spot.
  const start =
    unchanged(starts, saved?.starts_at) ??
    starts.find((moment) => !startsInPast(moment.getTime(), now.getTime()));
  if (!start) throw invalidField('startsAt', MEETUP_PROBLEMS.startInPast);
  const later = ends.filter((moment) => moment > start);
  const end = unchanged(later, saved?.ends_at) ?? later[0];
  if (!end) throw invalidField('endsAt', MEETUP_PROBLEMS.endNotAfterStart);
  return { starts_at: start, ends_at: end };
}
