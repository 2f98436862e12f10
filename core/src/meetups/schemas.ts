import { z } from 'zod';
import { Person } from '../accounts';
import { id, pageQuery } from '../http';
import { ShowSummary } from '../shows';
import { timestamp } from '../time';

export const Rsvp = z.enum(['pending', 'yes', 'no'], { error: 'Answer yes or no.' });
export type Rsvp = z.infer<typeof Rsvp>;

export const RsvpInput = z.object({ rsvp: Rsvp });

export const MeetupInvite = z.object({ person: Person, rsvp: Rsvp });
export type MeetupInvite = z.infer<typeof MeetupInvite>;

export const Meetup = z.object({
  id: z.string(),
  title: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeLabel: z.string(),
  timeZone: z.string(),
  startsAt: timestamp,
  endsAt: timestamp,
  showId: z.string().nullable(),
  show: ShowSummary.extend({ cancelled: z.boolean() }).nullable(),
  status: z.enum(['active', 'cancelled']),
  revision: z.number().describe('Rises with each edit, cancellation and replaced link'),
  shareUrl: z.string(),
  calendarUrl: z.string(),
  creator: Person,
  invites: z.array(MeetupInvite),
  myRsvp: Rsvp.nullable().describe('Null for the creator'),
  blockedPersonInvited: z.boolean().describe('Someone whom you blocked is invited, and left out of invites'),
});
export type Meetup = z.infer<typeof Meetup>;

export const MeetupsQuery = pageQuery.extend({
  showId: id.optional(),
  personId: id.optional().describe('Only meetups that this person hosts or is invited to'),
});
export type MeetupsQuery = z.infer<typeof MeetupsQuery>;

export const SpotClock = z.object({
  timeZone: z.string(),
  offsetMinutes: z.number().describe('Minutes ahead of UTC at this moment'),
  now: timestamp,
});
export type SpotClock = z.infer<typeof SpotClock>;

/** Why a meetup was sent. `invited` goes only to the new guests; `updated` is a new guest list or link. */
export type MeetupChange = 'invited' | 'edited' | 'cancelled' | 'updated';

export interface MeetupEvents {
  meetup: { id: string; change: MeetupChange; meetup: Meetup } | { id: string; change: 'gone'; meetup: null };
  rsvp: MeetupInvite & { meetupId: string };
}
