import { type City, CITY_RADIUS_METERS, distanceMeters, type Show } from '@music-social/core';
import { itemsOf } from '../store/api';
import { selectUnsentPlans, withUnsentPlan } from '../store/features/plans';
import { type ShowFilters, showsApi } from '../store/features/shows';
import { useAppSelector } from '../store/hooks';
import { isStillListed, matchesFilters } from '../utils/showList';
import { useEveryPage } from './useEveryPage';

/** What the phone holds of a city: the loaded part of its list, and all your plans there. */
function useSavedShows(city: City, wanted: boolean): Show[] {
  const list = showsApi.endpoints.shows.useInfiniteQueryState({ city: city.id }).currentData;
  const plans = showsApi.endpoints.plans.useInfiniteQueryState().currentData;
  const unsent = useAppSelector(selectUnsentPlans);
  if (!wanted) return [];
  const listed = itemsOf(list);
  // A venue that was added for the city can lie beyond its radius.
  const venues = new Set(listed.map(({ venuePlaceId }) => venuePlaceId));
  const planned = [...[...unsent.values()].map(({ show }) => show), ...itemsOf(plans)].filter(
    (show) => venues.has(show.venuePlaceId) || distanceMeters(show, city) <= CITY_RADIUS_METERS,
  );
  return [...planned, ...listed];
}

/** A city's shows with unsent plans laid over them. With no signal, filters work on what the phone holds. */
export function useShowList(city: City, filters: ShowFilters, now: number) {
  const query = showsApi.useShowsInfiniteQuery({ ...filters, city: city.id });
  const online = useAppSelector((state) => state.device.online);
  const saved = useSavedShows(city, !online);
  const unsent = useAppSelector(selectUnsentPlans);

  // A show that moved between two pages' requests arrives twice.
  const distinct = new Map([...saved, ...itemsOf(query.currentData)].map((show) => [show.id, show]));
  const matching = [...distinct.values()]
    .map((show) => withUnsentPlan(show, unsent))
    .filter((show) => (online ? isStillListed : matchesFilters)(show, filters, now));
  const shows = online ? matching : matching.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));

  // Every loaded show can have ended, which says nothing of those to come.
  useEveryPage({ ...query, hasNextPage: query.hasNextPage && !shows.length });
  const unknown = query.isError || query.hasNextPage || (query.isFetching && distinct.size > 0);
  return { query: unknown && !shows.length ? { ...query, currentData: undefined } : query, shows };
}
