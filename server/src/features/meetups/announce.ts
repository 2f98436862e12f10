/** Stream events. Each member is sent their own view of a meetup. Call these after the commit. */
import type { MeetupChange } from '@music-social/core';
import type { Services } from '../../services';
import { guestsSeenBy, membersOf, viewsOf, type WholeMeetup } from './queries';

export function announce(
  { events, config }: Services,
  whole: WholeMeetup,
  change: MeetupChange,
  newGuestIds: readonly string[] = [],
): void {
  const viewFor = viewsOf(whole, config.publicUrl);
  for (const memberId of membersOf(whole)) {
    events.publish([memberId], 'meetup', {
      id: whole.id,
      change: newGuestIds.includes(memberId) ? 'invited' : change,
      meetup: viewFor(memberId),
    });
  }
}

export function announceGone({ events }: Services, id: string, formerGuestIds: readonly string[]): void {
  events.publish(formerGuestIds, 'meetup', { id, change: 'gone', meetup: null });
}

export function announceRsvp({ events }: Services, whole: WholeMeetup, guestId: string): void {
  const audience = guestsSeenBy(whole, guestId);
  const guest = audience.find(({ person }) => person.id === guestId);
  if (!guest) return;
  events.publish([whole.creator_id, ...audience.map(({ person }) => person.id)], 'rsvp', {
    meetupId: whole.id,
    person: guest.person,
    rsvp: guest.rsvp,
  });
}
