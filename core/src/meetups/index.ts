export interface MeetupEvents {
  meetup: { id: string };
  rsvp: { id: string };
}
