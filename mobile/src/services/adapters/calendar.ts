import { APP_NAME, DAY, type Meetup } from '@music-social/core';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

/** The last three leave the job to a calendar file. */
export type CalendarOutcome = 'added' | 'updated' | 'denied' | 'noCalendar' | 'unsupported';

/** A meetup as it was when its event was last written. */
export type CalendarEntry = Pick<Meetup, 'startsAt' | 'shareUrl' | 'revision'>;

// Android's events have no link of their own.
const linkNote = ({ shareUrl }: CalendarEntry) => `Latest spot and time on ${APP_NAME}: ${shareUrl}`;

const detailsOf = (meetup: Meetup) => ({
  title: meetup.title,
  location: meetup.placeLabel,
  startDate: new Date(meetup.startsAt),
  endDate: new Date(meetup.endsAt),
  timeZone: meetup.timeZone,
  notes: linkNote(meetup),
  ...(Platform.OS === 'ios' && { url: meetup.shareUrl }),
});

/** Android neither shows nor lists the events of a hidden calendar. */
const usableCalendars = async () =>
  (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );

/** By its note, because on iOS the library looks events up by another kind of ID than it hands out. */
async function findEvent(entry: CalendarEntry) {
  const start = Date.parse(entry.startsAt);
  for (const calendar of await usableCalendars()) {
    const events = await calendar.listEvents(new Date(start - DAY), new Date(start + DAY));
    const ours = events.find(({ notes }) => notes?.includes(linkNote(entry)));
    if (ours) return ours;
  }
  return undefined;
}

/** Keeps whatever the person wrote around our note. */
const rewrite = (event: Calendar.ExpoCalendarEvent, entry: CalendarEntry, meetup: Meetup) =>
  event.update({ ...detailsOf(meetup), notes: event.notes.replace(linkNote(entry), linkNote(meetup)) });

/** Puts the meetup in the phone's calendar, or brings the event that is already there up to date. */
export async function saveToCalendar(
  meetup: Meetup,
  entry: CalendarEntry = meetup,
): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissions()).granted) return 'denied';
  const event = await findEvent(entry);
  if (event) {
    await rewrite(event, entry, meetup);
    return 'updated';
  }
  const calendars = await usableCalendars();
  const likeliest = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!likeliest) return 'noCalendar';
  await (Platform.OS === 'ios' ? Calendar.getDefaultCalendarSync() : likeliest).createEvent(
    detailsOf(meetup),
  );
  return 'added';
}

/** Never prompts. */
export const mayUseCalendar = async (): Promise<boolean> => (await Calendar.getCalendarPermissions()).granted;

/** Rewrites the entry's event, or with no meetup deletes it. One that the person deleted stays deleted. */
export async function followInCalendar(entry: CalendarEntry, meetup?: Meetup): Promise<void> {
  const event = await findEvent(entry);
  if (event) await (meetup ? rewrite(event, entry, meetup) : event.delete());
}
