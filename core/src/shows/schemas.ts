import { z } from 'zod';
import { Person } from '../accounts';
import { ErrorBody } from '../http';
import { timestamp } from '../time';

export const Place = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof Place>;

export const AttendanceStatus = z.enum(['going', 'interested', 'attended']);
export type AttendanceStatus = z.infer<typeof AttendanceStatus>;

export const Show = z.object({
  id: z.string(),
  artist: z.string(),
  venueName: z.string(),
  venuePlaceId: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  startsAt: timestamp,
  endsAt: timestamp.nullable(),
  stage: z.string().nullable(),
  cancelled: z.boolean(),
  goingCount: z.number(),
  myStatus: AttendanceStatus.nullable(),
  faces: z.array(Person),
});
export type Show = z.infer<typeof Show>;

export const ShowSummary = Show.pick({ id: true, artist: true, venueName: true, startsAt: true });
export type ShowSummary = z.infer<typeof ShowSummary>;

export const ShowDetail = Show.extend({
  address: z.string().nullable(),
  connectionsGoing: z.array(Person),
  canEdit: z.boolean().describe('You added this show'),
});
export type ShowDetail = z.infer<typeof ShowDetail>;

export const DuplicateShow = ErrorBody.extend({
  existing: Show,
  canBeDistinct: z.boolean().describe('Sending it again with `distinct` will work'),
});
export type DuplicateShow = z.infer<typeof DuplicateShow>;

/** All that a stranger learns about someone at a show. */
export const Attendee = Person.pick({ displayName: true, photoUrl: true });
export type Attendee = z.infer<typeof Attendee>;

export const ArtistSuggestion = z.object({ name: z.string() });
export type ArtistSuggestion = z.infer<typeof ArtistSuggestion>;

export const JournalEntry = z.object({ show: Show, people: z.array(Person) });
export type JournalEntry = z.infer<typeof JournalEntry>;

export const JournalVenue = z.object({ venue: Place, showCount: z.number(), peopleCount: z.number() });
export type JournalVenue = z.infer<typeof JournalVenue>;

export interface ShowEvents {
  /** A show in your plans was corrected or cancelled. */
  show: Pick<Show, 'id' | 'artist' | 'cancelled'>;
}
