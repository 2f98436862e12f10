import { APP_NAME, type Meetup } from '@music-social/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

/** The last three leave the job to a calendar file. */
export type CalendarOutcome = 'added' | 'updated' | 'denied' | 'noCalendar' | 'unsupported';

async function chooseCalendar() {
  const writable = (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  if (Platform.OS === 'ios' && writable.length) return Calendar.getDefaultCalendarSync();
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

/** Puts the meetup in the phone's calendar, or brings the event that is already there up to date. */
export async function saveToCalendar(meetup: Meetup): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissions()).granted) return 'denied';
  const details = {
    title: meetup.title,
    location: meetup.placeLabel,
    startDate: new Date(meetup.startsAt),
    endDate: new Date(meetup.endsAt),
    timeZone: meetup.timeZone,
    // Android's events have no link of their own.
    notes: `Latest spot and time on ${APP_NAME}: ${meetup.shareUrl}`,
    ...(Platform.OS === 'ios' && { url: meetup.shareUrl }),
  };

  const key = `calendarEvent.${meetup.id}`;
  const eventId = await AsyncStorage.getItem(key);
  // Looking up an event that was deleted in the calendar throws.
  const event = eventId && (await Calendar.ExpoCalendarEvent.get(eventId).catch(() => undefined));
  if (event) {
    await event.update(details);
    return 'updated';
  }

  const calendar = await chooseCalendar();
  if (!calendar) return 'noCalendar';
  await AsyncStorage.setItem(key, (await calendar.createEvent(details)).id);
  return 'added';
}
