/** Keeps the phone's scheduled reminders equal to what the app has heard. */
import { type Meetup, MINUTE, venueClock } from '@music-social/core';
import {
  askToNotify,
  cancelNotification,
  scheduledNotificationIds,
  scheduleNotification,
} from '../../services/adapters/notifications';
import { takeTurns } from '../../utils/turns';
import { isolated } from '../../utils/words';
import type { RootState, Thunk } from '../types';
import { selectMeetups } from './meetups';

const LEAD_MINUTES = 30;
const PREFIX = 'meetup-reminder-';
// Android holds 50 scheduled notifications, and iOS 64.
const MOST_SCHEDULED = 30;

const dueAt = ({ startsAt }: Meetup) => Date.parse(startsAt) - LEAD_MINUTES * MINUTE;

async function reschedule(state: RootState) {
  const wanted = (state.session.me?.settings.notifyReminders ? selectMeetups(state) : [])
    .filter((meetup) => meetup.status === 'active' && meetup.myRsvp !== 'no' && dueAt(meetup) > Date.now())
    .slice(0, MOST_SCHEDULED);
  for (const id of await scheduledNotificationIds())
    if (id.startsWith(PREFIX) && !wanted.some((meetup) => PREFIX + meetup.id === id))
      await cancelNotification(id);
  for (const meetup of wanted)
    await scheduleNotification(
      {
        id: PREFIX + meetup.id,
        kind: 'notifyReminders',
        title: `${isolated(meetup.title)} at ${venueClock(meetup.startsAt)}`,
        body: `${isolated(meetup.placeLabel)}. Open it for the latest spot.`,
        target: { screen: 'Meetup', id: meetup.id },
      },
      dueAt(meetup),
    );
}

const inTurn = takeTurns();

/** Runs take turns, so that an older one never undoes a newer. What the phone refuses, the next run retries. */
export const syncReminders = (): Thunk => (_dispatch, getState) =>
  void inTurn(() => reschedule(getState())).catch(() => undefined);

/** Asks for permission when it first matters: on planning a meetup, or saying yes to one. */
export const offerReminders = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().session.me?.settings.notifyReminders && (await askToNotify())) dispatch(syncReminders());
};
