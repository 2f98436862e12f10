import type { Meetup } from '@music-social/core';
import { shareFile } from './adapters/sharing';
import './adapters/webCrypto';

/** Written on the phone, so that it needs no signal. */
export async function shareCalendarFile(meetup: Meetup): Promise<void> {
  const { calendarFile } = await import('@music-social/core/calendarFile');
  const text = calendarFile({ ...meetup, host: meetup.creator.displayName }, new Date());
  await shareFile({ name: 'meetup.ics', mimeType: 'text/calendar', text });
}
