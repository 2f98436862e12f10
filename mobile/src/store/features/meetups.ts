/** Every meetup that the phone hears of lives in one cached list, which screens and reminders read. */
import type { Meetup, MeetupDetails, MeetupInput, Page, Rsvp } from '@music-social/core';
import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { toast } from '../../services/toasts';
import { isolated } from '../../utils/words';
import { api, itemsOf, PAGED } from '../api';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import type { RootState, Thunk } from '../types';
import { selectHiddenPeople } from './parting';

export const meetupsApi = api.injectEndpoints({
  endpoints: (build) => ({
    meetups: build.infiniteQuery<Page<Meetup>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: '/meetups', params: { cursor: pageParam } }),
      providesTags: ['Meetups'],
    }),
    meetup: build.query<Meetup, string>({
      query: (id) => `/meetups/${id}`,
      providesTags: (_result, _error, id) => [{ type: 'Meetups', id }],
    }),
    meetupByLink: build.query<Meetup, { q: string }>({ query: ({ q }) => `/meetups/by-link/${q}` }),
    planMeetup: build.mutation<Meetup, MeetupInput>({
      query: (data) => ({ method: 'POST', url: '/meetups', data }),
    }),
    editMeetup: build.mutation<Meetup, MeetupDetails & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/meetups/${id}`, data }),
    }),
    cancelMeetup: build.mutation<Meetup, string>({
      query: (id) => ({ method: 'POST', url: `/meetups/${id}/cancel` }),
    }),
    inviteToMeetup: build.mutation<Meetup, { id: string; inviteeIds: string[] }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/meetups/${id}/invites`, data }),
    }),
    uninviteFromMeetup: build.mutation<Meetup, { id: string; personId: string }>({
      query: ({ id, personId }) => ({ method: 'DELETE', url: `/meetups/${id}/invites/${personId}` }),
    }),
  }),
});

const { endpoints } = meetupsApi;
const selectList = endpoints.meetups.select();

const editList =
  (edit: (pages: Page<Meetup>[]) => void): Thunk =>
  (dispatch, getState) => {
    dispatch(meetupsApi.util.updateQueryData('meetups', undefined, ({ pages }) => edit(pages)));
    // A list that is on its way may have been read before this change.
    if (selectList(getState()).isLoading) dispatch(api.util.invalidateTags(['Meetups']));
  };

function drop(pages: Page<Meetup>[], id: string) {
  for (const page of pages) page.items = page.items.filter((meetup) => meetup.id !== id);
}

const putIn = (meetup: Meetup) => (pages: Page<Meetup>[]) => {
  drop(pages, meetup.id);
  pages[0]?.items.push(meetup);
};

onAction(
  isAnyOf(
    endpoints.planMeetup.matchFulfilled,
    endpoints.editMeetup.matchFulfilled,
    endpoints.cancelMeetup.matchFulfilled,
    endpoints.inviteToMeetup.matchFulfilled,
    endpoints.uninviteFromMeetup.matchFulfilled,
  ),
  ({ payload }, { dispatch }) => dispatch(editList(putIn(payload))),
);

onAction(endpoints.meetup.matchFulfilled, ({ payload }, { dispatch }) =>
  dispatch(meetupsApi.util.updateQueryData('meetups', undefined, ({ pages }) => putIn(payload)(pages))),
);

onStreamEvent('meetup', ({ id, change, meetup }, { dispatch }) => {
  dispatch(editList(meetup ? putIn(meetup) : (pages) => drop(pages, id)));
  // An open page learns from its own request whether it may show the meetup.
  if (change === 'gone' || change === 'invited') dispatch(api.util.invalidateTags([{ type: 'Meetups', id }]));
  if (!meetup?.myRsvp || change === 'updated') return;
  const deed = { invited: 'invited you to', edited: 'changed', cancelled: 'cancelled' }[change];
  toast(
    `${isolated(meetup.creator.displayName)} ${deed} ${meetup.title}.`,
    change === 'invited' ? 'accent' : 'warning',
  );
});

function withAnswer(meetup: Meetup, personId: string, rsvp: Rsvp, mine: boolean): Meetup {
  const invites = meetup.invites.map((invite) =>
    invite.person.id === personId ? { ...invite, rsvp } : invite,
  );
  return { ...meetup, invites, myRsvp: mine ? rsvp : meetup.myRsvp };
}

onStreamEvent('rsvp', ({ meetupId, person, rsvp }, { dispatch, getState }) => {
  const known = itemsOf(selectList(getState()).data).find(({ id }) => id === meetupId);
  const mine = person.id === getState().session.accountId;
  dispatch(editList((pages) => known && putIn(withAnswer(known, person.id, rsvp, mine))(pages)));
});

export const rsvpWrite = defineWrite<{ meetupId: string; title: string; rsvp: Rsvp }, Meetup>({
  kind: 'rsvp',
  key: ({ meetupId }) => meetupId,
  request: ({ meetupId, rsvp }) => ({ method: 'PUT', url: `/meetups/${meetupId}/rsvp`, data: { rsvp } }),
  describe: ({ title }) => `Your answer to ${title}`,
  onSent: (meetup, _item, { dispatch }) => dispatch(editList(putIn(meetup))),
});

export const selectMeetupsLoaded = (state: RootState) => selectList(state).data !== undefined;

/** Soonest first, with unsent answers, removals and blocks already in effect. */
export const selectMeetups = createSelector(
  [
    (state: RootState) => selectList(state).data,
    rsvpWrite.selectQueued,
    selectHiddenPeople,
    (state: RootState) => state.session.accountId,
  ],
  (data, queued, hidden, myId) =>
    [...new Map(itemsOf(data).map((meetup) => [meetup.id, meetup])).values()]
      .filter(({ creator }) => !hidden.has(creator.id))
      .map((meetup) => {
        const answer = queued.find(({ payload, refusal }) => payload.meetupId === meetup.id && !refusal);
        const shown = { ...meetup, invites: meetup.invites.filter(({ person }) => !hidden.has(person.id)) };
        return answer && myId ? withAnswer(shown, myId, answer.payload.rsvp, true) : shown;
      })
      .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt) || a.id.localeCompare(b.id)),
);
