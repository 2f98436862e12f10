import type { Show } from '@music-social/core';
import { itemsOf } from '../store/api';
import { selectUnsentPlans, withUnsentPlan } from '../store/features/plans';
import { showsApi } from '../store/features/shows';
import { useAppSelector, useMe } from '../store/hooks';

/** The shows on this phone, by start: your plans in every city, and what is loaded of your home city's list. */
export function useKnownShows(): Show[] {
  const home = showsApi.endpoints.shows.useInfiniteQueryState({ city: useMe().city.id }).currentData;
  const plans = showsApi.endpoints.plans.useInfiniteQueryState().currentData;
  const unsent = useAppSelector(selectUnsentPlans);
  const all = [...[...unsent.values()].map(({ show }) => show), ...itemsOf(home), ...itemsOf(plans)];
  return [...new Map(all.map((show) => [show.id, show])).values()]
    .map((show) => withUnsentPlan(show, unsent))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}
