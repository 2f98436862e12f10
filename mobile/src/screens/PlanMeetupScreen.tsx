/** Gathers what the form starts from: the meetup being edited, or the show and person that it was opened on. */
import { venueNow } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { MeetupForm } from '../components/meetups/MeetupForm';
import { Loaded, type QueryState, Screen, Skeleton } from '../components/ui';
import { useMeetup } from '../hooks/useMeetups';
import { useNow } from '../hooks/useNow';
import { draftOf } from '../store/features/meetupPlanning';
import { selectListedShow } from '../store/features/plans';
import { showsApi } from '../store/features/shows';
import { around, spotsApi } from '../store/features/spots';
import { useAppSelector, useMe } from '../store/hooks';
import { meetupAt, suggestedTimes } from '../utils/meetupTimes';

interface Ways {
  onSaved(id: string): void;
  onClose(): void;
}

function Waiting({ title, query, onClose }: { title: string; query: QueryState<unknown>; onClose(): void }) {
  return (
    <Screen title={title} onClose={onClose}>
      <Loaded query={query}>{() => <Skeleton count={3} height={104} />}</Loaded>
    </Screen>
  );
}

export function PlanMeetupScreen({
  showId,
  personId,
  ...ways
}: Ways & { showId?: string; personId?: string }) {
  const title = 'Plan meetup';
  const { city } = useMe();
  const now = useNow();
  // Made once, so that saving again after a lost reply does not plan a second meetup.
  const [id] = useState(() => randomUUID());
  const showQuery = showsApi.useShowQuery(showId ?? skipToken);
  const homeClock = spotsApi.useSpotClockQuery(showId ? skipToken : around(city));
  const show = useAppSelector(
    (state) => showQuery.currentData ?? (showId ? selectListedShow(state, showId) : undefined),
  );
  if (showId && !show) return <Waiting title={title} query={showQuery} onClose={ways.onClose} />;
  if (homeClock.isLoading) return <Waiting title={title} query={homeClock} onClose={ways.onClose} />;

  const homeTime = homeClock.data?.now;
  const wallClock = homeTime ? venueNow(homeTime, now) : format(now, "yyyy-MM-dd'T'HH:mm");
  const draft = {
    id,
    title: '',
    inviteeIds: personId ? [personId] : [],
    ...(show ? meetupAt(show, now) : { placeLabel: '', ...suggestedTimes(wallClock) }),
  };
  return <MeetupForm title={title} draft={draft} show={show} {...ways} />;
}

export function EditMeetupScreen({ id, ...ways }: Ways & { id: string }) {
  const title = 'Edit meetup';
  const query = useMeetup(id);
  const meetup = query.currentData;
  const show = showsApi.useShowQuery(meetup?.showId ?? skipToken).currentData;
  if (!meetup) return <Waiting title={title} query={query} onClose={ways.onClose} />;
  return <MeetupForm title={title} draft={draftOf(meetup)} editing={meetup} show={show} {...ways} />;
}
