import { APP_NAME } from '@music-social/core';
import ical, { ICalEventStatus } from 'ical-generator';
import { shareUrl } from './links';
import type { PublicMeetup } from './publicMeetup';

/** Times are in UTC, which every calendar reads without a zone definition. */
export function calendarFile(meetup: PublicMeetup, publicUrl: string): string {
  const url = shareUrl(publicUrl, meetup.share_slug);
  const calendar = ical({ prodId: { company: APP_NAME, product: 'Meetups', language: 'EN' } });
  calendar.createEvent({
    id: meetup.id,
    sequence: meetup.revision,
    stamp: meetup.revised_at,
    start: meetup.starts_at,
    end: meetup.ends_at,
    summary: meetup.title,
    description: `Hosted by ${meetup.host}. Latest spot and time: ${url}`,
    location: {
      title: meetup.place_label,
      geo: { lat: plainDecimal(meetup.lat), lon: plainDecimal(meetup.lng) },
    },
    url,
    status: meetup.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return `${calendar.toString()}\r\n`;
}

// Smaller numbers print with an exponent, which the format does not allow.
function plainDecimal(degrees: number): number {
  return Number(degrees.toFixed(6));
}
