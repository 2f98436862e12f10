import { useEffect } from 'react';
import { asFailure } from '../services/http';
import { itemsOf } from '../store/api';
import { syncCalendar } from '../store/features/meetupCalendar';
import { syncReminders } from '../store/features/meetupReminders';
import { meetupsApi, selectMeetups, selectMeetupsLoaded } from '../store/features/meetups';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useEveryPage } from './useEveryPage';
import { useNow } from './useNow';

const GONE = "You're not on this meetup's guest list any more.";

/** One meetup as a query, answered from the phone's list whenever that has it. */
export function useMeetup(id: string) {
  const query = meetupsApi.useMeetupQuery(id);
  const listed = useAppSelector((state) => selectMeetups(state).find((meetup) => meetup.id === id));
  const gone = query.error !== undefined && asFailure(query.error).status === 404;
  if (gone) return { ...query, currentData: undefined, error: { ...asFailure(query.error), message: GONE } };
  return { ...query, currentData: listed ?? query.currentData };
}

/** Keeps every upcoming meetup on the phone, its reminder scheduled and its calendar event true. */
export function useMeetupsKeptFresh(): void {
  const dispatch = useAppDispatch();
  const now = useNow();
  const list = meetupsApi.useMeetupsInfiniteQuery();
  // Past meetups come after all the others, so the first of them ends the fetching.
  const allUpcoming = itemsOf(list.data).every(({ endsAt }) => Date.parse(endsAt) > now);
  useEveryPage({ ...list, hasNextPage: list.hasNextPage && allUpcoming });

  const loaded = useAppSelector(selectMeetupsLoaded);
  const meetups = useAppSelector(selectMeetups);
  const wanted = useAppSelector((state) => state.session.me?.settings.notifyReminders);
  useEffect(() => {
    if (loaded || !wanted) dispatch(syncReminders());
  }, [dispatch, loaded, meetups, wanted]);
  useEffect(() => {
    if (loaded) dispatch(syncCalendar());
  }, [dispatch, loaded, meetups]);
}
