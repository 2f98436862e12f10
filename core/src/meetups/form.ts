/** The rules for planning a meetup, shared by the form and the server. */
import { z } from 'zod';
import { latitude, longitude } from '../geo';
import { id } from '../http';
import { hasOffset } from '../shows';
import { line } from '../text';
import { MINUTE, placeTime } from '../time';

const MAX_MEETUP_TITLE_LENGTH = 80;
export const MAX_PLACE_LABEL_LENGTH = 200;
export const MAX_INVITEES = 200;

export const MEETUP_PROBLEMS = {
  endNotAfterStart: 'The end must be after the start.',
  startInPast: 'The start is in the past. Choose a later time.',
  notAConnection: 'You can only invite your connections.',
  tooManyInvitees: `Invite at most ${MAX_INVITEES} people.`,
};

const momentOf = (time: string, offsetMinutes = 0) =>
  hasOffset(time) ? Date.parse(time) : Date.parse(`${time}Z`) - offsetMinutes * MINUTE;

/** Pickers have no seconds, so the minute that is running still counts as now. */
export const startsInPast = (start: number, now: number) => start < now - (now % MINUTE);

const inviteeIds = z
  .array(id, { error: 'Choose whom to invite.' })
  .max(MAX_INVITEES, MEETUP_PROBLEMS.tooManyInvitees)
  .overwrite((ids) => [...new Set(ids)]);

const times = z.object({ startsAt: placeTime, endsAt: placeTime });

// Checked even while another field is wrong, so that the form shows every problem at once.
const onceTimesAreRead = ({ value }: { value: unknown }) => times.safeParse(value).success;

export const MeetupDetails = z
  .object({
    title: line({ max: MAX_MEETUP_TITLE_LENGTH, required: 'Give the meetup a title.' }),
    lat: latitude,
    lng: longitude,
    placeLabel: line({ max: MAX_PLACE_LABEL_LENGTH, required: 'Say where to meet.' }),
    ...times.shape,
    showId: id.nullish(),
  })
  // A wall-clock time and one with an offset can only be compared in the spot's zone, by the server.
  .refine(
    ({ startsAt, endsAt }) =>
      hasOffset(startsAt) !== hasOffset(endsAt) || momentOf(endsAt) > momentOf(startsAt),
    { path: ['endsAt'], error: MEETUP_PROBLEMS.endNotAfterStart, when: onceTimesAreRead },
  );
export type MeetupDetails = z.infer<typeof MeetupDetails>;

export const MeetupInput = MeetupDetails.safeExtend({
  id: id.optional(),
  inviteeIds: inviteeIds.default([]),
});
export type MeetupInput = z.infer<typeof MeetupInput>;

export const InviteInput = z.object({ inviteeIds });

interface FormClock {
  now: () => number;
  /** The spot's current offset from UTC. */
  offsetMinutes: number;
  /** When editing: a meetup that has begun may keep its start. */
  savedStart?: string;
}

/** `MeetupInput`, plus the one rule that needs a clock. */
export function meetupForm({ now, offsetMinutes, savedStart }: FormClock) {
  return MeetupInput.refine(
    ({ startsAt }) =>
      startsAt.slice(0, 16) === savedStart?.slice(0, 16) ||
      !startsInPast(momentOf(startsAt, offsetMinutes), now()),
    { path: ['startsAt'], error: MEETUP_PROBLEMS.startInPast, when: onceTimesAreRead },
  );
}
