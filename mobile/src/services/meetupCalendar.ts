import { type Meetup, SECOND } from '@music-social/core';
import axios from 'axios';
import { saveToCalendar } from './adapters/calendar';
import { serverUrl } from './adapters/serverUrl';
import { shareFile } from './adapters/sharing';

export interface CalendarNotice {
  message: string;
  failed?: boolean;
}

const NOTICES = {
  added: 'Added to your calendar.',
  updated: "It's already in your calendar, and now up to date.",
  denied: 'Calendar access is off, so here is a calendar file instead.',
  noCalendar: 'This phone has no calendar to add to, so here is a calendar file instead.',
  unsupported: 'Calendar file downloaded. Open it to add the meetup.',
};

async function calendarFile({ calendarUrl }: Meetup): Promise<string | undefined> {
  const path = calendarUrl.slice(calendarUrl.lastIndexOf('/m/'));
  const reply = await axios
    .get<string>(path, { baseURL: serverUrl(), responseType: 'text', timeout: 10 * SECOND })
    .catch(() => undefined);
  // A venue's Wi-Fi may answer with its login page.
  return reply?.data.startsWith('BEGIN:VCALENDAR') ? reply.data : undefined;
}

/** Uses the phone's calendar, or else hands over the calendar file. Resolves to what to tell the person. */
export async function addToCalendar(meetup: Meetup): Promise<CalendarNotice> {
  try {
    const outcome = await saveToCalendar(meetup);
    if (outcome === 'added' || outcome === 'updated') return { message: NOTICES[outcome] };
    const text = await calendarFile(meetup);
    if (!text) {
      const cause = outcome === 'denied' ? 'Calendar access is off, and the' : 'The';
      return { failed: true, message: `${cause} calendar file needs signal. Try again when you have some.` };
    }
    await shareFile({ name: 'meetup.ics', mimeType: 'text/calendar', text });
    return { message: NOTICES[outcome] };
  } catch {
    return { failed: true, message: "Couldn't add it to your calendar. Try again." };
  }
}
