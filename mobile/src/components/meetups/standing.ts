import type { Meetup } from '@music-social/core';
import type { ComponentProps } from 'react';
import type { Badge } from '../ui';

export const ANSWERS = {
  yes: { title: 'Going', colour: 'accent', icon: 'checkmark' },
  no: { title: "Can't go", colour: 'secondary' },
  pending: { title: 'No answer yet', colour: 'muted' },
} as const;

/** The one thing to know about where a meetup stands for you. */
export function standingOf(meetup: Meetup, now: number): ComponentProps<typeof Badge> {
  if (meetup.status === 'cancelled') return { title: 'Cancelled', colour: 'danger' };
  if (Date.parse(meetup.endsAt) <= now) return { title: 'Ended' };
  if (meetup.myRsvp === 'pending')
    return { title: "You're invited", colour: 'warning', icon: 'mail-unread-outline' };
  if (meetup.myRsvp === 'no') return ANSWERS.no;
  if (Date.parse(meetup.startsAt) <= now) return { title: 'On now', colour: 'live' };
  return meetup.myRsvp ? ANSWERS.yes : { title: 'Hosting', colour: 'accent' };
}
