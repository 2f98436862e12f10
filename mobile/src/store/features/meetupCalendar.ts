/** Adds meetups to the phone's calendar, and keeps those events equal to what the app has heard. */
import type { Meetup } from '@music-social/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type CalendarEntry,
  followInCalendar,
  mayUseCalendar,
  saveToCalendar,
} from '../../services/adapters/calendar';
import { shareCalendarFile } from '../../services/calendarFile';
import { takeTurns } from '../../utils/turns';
import { callServer } from '../callServer';
import type { RootState, Thunk } from '../types';
import { selectMeetups } from './meetups';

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

const inTurn = takeTurns();

/** The events outlast a sign-out, so the record of them is kept apart from the store, for each account. */
async function openEntries({ session }: RootState) {
  const key = `calendar.${session.accountId}`;
  const entries = new Map<string, CalendarEntry>(JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'));
  function record(id: string, meetup?: Meetup) {
    if (!meetup) entries.delete(id);
    else entries.set(id, { startsAt: meetup.startsAt, shareUrl: meetup.shareUrl, revision: meetup.revision });
    return AsyncStorage.setItem(key, JSON.stringify([...entries]));
  }
  return { entries, record };
}

/** Uses the phone's calendar, or else hands over a calendar file. Resolves to what to tell the person. */
export const addToCalendar =
  (meetup: Meetup): Thunk<Promise<CalendarNotice>> =>
  async (_dispatch, getState) => {
    try {
      const { outcome, saved } = await inTurn(async () => {
        const { entries, record } = await openEntries(getState());
        const outcome = await saveToCalendar(meetup, entries.get(meetup.id));
        const saved = outcome === 'added' || outcome === 'updated';
        if (saved) await record(meetup.id, meetup);
        return { outcome, saved };
      });
      if (!saved) await shareCalendarFile(meetup);
      return { message: NOTICES[outcome] };
    } catch {
      return { failed: true, message: "Couldn't add it to your calendar. Try again." };
    }
  };

/** Never asks for access. What the phone refuses, or the server can't be asked about, the next run retries. */
export const syncCalendar = (): Thunk => (dispatch, getState) =>
  void inTurn(async () => {
    const { accountId } = getState().session;
    const { entries, record } = await openEntries(getState());
    if (!entries.size || !(await mayUseCalendar())) return;
    for (const [id, entry] of entries) {
      const listed = selectMeetups(getState()).find((meetup) => meetup.id === id);
      if (!listed && Date.parse(entry.startsAt) < Date.now()) {
        await record(id);
        continue;
      }
      // The list may be incomplete, so only the server can say that an invitation has gone.
      const { data: meetup, error } = listed
        ? { data: listed }
        : await callServer<Meetup>({ url: `/meetups/${id}` }, { dispatch, getState });
      if (accountId !== getState().session.accountId) return;
      if (meetup ? meetup.revision <= entry.revision : error?.status !== 404) continue;
      const standing = meetup?.status === 'active' ? meetup : undefined;
      await followInCalendar(entry, standing);
      await record(id, standing);
    }
  }).catch(() => undefined);
