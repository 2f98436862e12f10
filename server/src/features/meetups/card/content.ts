import { digest } from '../../../secrets';
import { describeTime, type PublicMeetup } from '../publicMeetup';

export const CARD_SIZE = { width: 1200, height: 630 };

export function cardContent(meetup: PublicMeetup) {
  const { date, hours } = describeTime(meetup);
  return {
    title: meetup.title,
    time: `${date} · ${hours}`,
    place: meetup.place_label,
    host: meetup.host,
    cancelled: meetup.status === 'cancelled',
  };
}

export type CardContent = ReturnType<typeof cardContent>;

/** Chat apps keep pictures by URL. This changes with each edit, and when the host is renamed. */
export const cardVersion = (meetup: PublicMeetup) =>
  digest(JSON.stringify([meetup.revision, cardContent(meetup)])).slice(0, 16);
