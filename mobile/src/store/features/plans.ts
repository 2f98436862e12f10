/** Going, Interested and Went: queued, and laid over cached shows until the server answers. */
import type { AttendanceStatus, Me, Show } from '@music-social/core';
import { createSelector } from '@reduxjs/toolkit';
import { dotted } from '../../utils/words';
import { api, itemsOf } from '../api';
import { defineWrite } from '../outbox/writes';
import { meChanged } from '../session';
import type { RootState, Thunk } from '../types';
import { showsApi } from './shows';

export interface Plan {
  show: Show;
  status: AttendanceStatus | null;
}

export const STATUS_TITLES = { going: 'Going', interested: 'Interested', attended: 'Went' } as const;

export const isCounted = (status: Plan['status']) => status === 'going' || status === 'attended';

const cachedLists = (state: RootState) => showsApi.util.selectCachedArgsForQuery(state, 'shows');

const showReceived =
  (show: Show): Thunk =>
  (dispatch, getState) => {
    const { updateQueryData } = showsApi.util;
    const replace = (list: { pages: { items: Show[] }[] }) => {
      const cached = list.pages.flatMap(({ items }) => items).find(({ id }) => id === show.id);
      if (cached) Object.assign(cached, show);
      return cached;
    };
    for (const filters of cachedLists(getState())) {
      dispatch(updateQueryData('shows', filters, (list) => void replace(list)));
      // A reply already on its way may have been read before the change.
      if (showsApi.endpoints.shows.select(filters)(getState()).isLoading)
        dispatch(api.util.invalidateTags(['Shows']));
    }
    dispatch(
      updateQueryData('plans', undefined, (list) => void (replace(list) ?? list.pages[0]?.items.push(show))),
    );
    dispatch(updateQueryData('show', show.id, (detail) => void Object.assign(detail, show)));
  };

export const planWrite = defineWrite<Plan, Show>({
  kind: 'plan',
  key: ({ show }) => show.id,
  request: ({ show, status }) => ({ method: 'PUT', url: `/shows/${show.id}/attendance`, data: { status } }),
  describe: ({ show, status }) => dotted(show.artist, status ? STATUS_TITLES[status] : 'Not going'),
  onSent(show, _, { dispatch }) {
    dispatch(showReceived(show));
    dispatch(api.util.invalidateTags(['Plans', 'Journal']));
  },
});

/** The answer to "May people you don't know see you at shows?". */
export const listingWrite = defineWrite<{ listedAtShows: boolean }, Me>({
  kind: 'listing',
  key: () => 'listing',
  request: (data) => ({ method: 'PATCH', url: '/me/settings', data }),
  describe: () => 'Who can see you at shows',
  onSent: (me, _, { dispatch }) => dispatch(meChanged(me)),
});

export const selectUnsentPlans = createSelector(
  [planWrite.selectQueued],
  (items) =>
    new Map(items.filter(({ refusal }) => !refusal).map(({ payload }) => [payload.show.id, payload])),
);

export function withUnsentPlan<Item extends Show>(show: Item, unsent: Map<string, Plan>): Item {
  const plan = unsent.get(show.id);
  if (!plan) return show;
  const change = Number(isCounted(plan.status)) - Number(isCounted(show.myStatus));
  return { ...show, myStatus: plan.status, goingCount: show.goingCount + change };
}

/** A show from whichever list holds it, so that its page opens at once and with no signal. */
export function selectListedShow(state: RootState, id: string): Show | undefined {
  const { shows, plans } = showsApi.endpoints;
  return [plans.select()(state), ...cachedLists(state).map((filters) => shows.select(filters)(state))]
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => itemsOf(data))
    .find((show) => show.id === id);
}
