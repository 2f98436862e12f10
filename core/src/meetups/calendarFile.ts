/** Exported apart from the rest of `core`, so that the app loads its library only when it needs it. */
import ical, { ICalEventStatus } from 'ical-generator';
import { APP_NAME } from '../brand';
import type { Meetup } from './schemas';

interface CalendarMeetup extends Pick<
  Meetup,
  'id' | 'title' | 'placeLabel' | 'lat' | 'lng' | 'status' | 'revision' | 'shareUrl'
> {
  startsAt: Date | string;
  endsAt: Date | string;
  host: string;
}

// Smaller numbers print with an exponent, which the format does not allow.
const plainDecimal = (degrees: number) => Number(degrees.toFixed(6));

/** Times are in UTC, which every calendar reads without a zone definition. */
export function calendarFile(meetup: CalendarMeetup, stamp: Date): string {
  const calendar = ical({ prodId: { company: APP_NAME, product: 'Meetups', language: 'EN' } });
  calendar.createEvent({
    id: meetup.id,
    sequence: meetup.revision,
    stamp,
    start: new Date(meetup.startsAt),
    end: new Date(meetup.endsAt),
    summary: meetup.title,
    description: `Hosted by ${meetup.host}. Latest spot and time: ${meetup.shareUrl}`,
    location: {
      title: meetup.placeLabel,
      geo: { lat: plainDecimal(meetup.lat), lon: plainDecimal(meetup.lng) },
    },
    url: meetup.shareUrl,
    status: meetup.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return `${calendar.toString()}\r\n`;
}
