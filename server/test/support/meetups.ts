import { type Caller, ok } from './client';

/** A July night in Berlin, years ahead. */
export const MEETUP = {
  title: 'Pre-show pints',
  lat: 52.511,
  lng: 13.443,
  placeLabel: 'Left of the sound desk',
  startsAt: '2041-07-05T21:00',
  endsAt: '2041-07-05T22:00',
};

export const planMeetup = (host: Caller, invitees: { id: string }[] = [], details: object = {}) =>
  ok(host.post('/meetups', { ...MEETUP, inviteeIds: invitees.map(({ id }) => id), ...details }));
