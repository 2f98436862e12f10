import { itemsOf } from '../store/api';
import { selectUnsentPlans, withUnsentPlan } from '../store/features/plans';
import { type ShowFilters, showsApi } from '../store/features/shows';
import { useAppSelector } from '../store/hooks';
import { matchesFilters } from '../utils/showList';

/** A city's shows with unsent plans laid over them. With no signal, filters work on the city's saved list. */
export function useShowList(filters: ShowFilters, now: number) {
  const query = showsApi.useShowsInfiniteQuery(filters);
  const saved = showsApi.endpoints.shows.useInfiniteQueryState({ city: filters.city }).currentData;
  const online = useAppSelector((state) => state.device.online);
  const unsent = useAppSelector(selectUnsentPlans);

  const fetched = itemsOf(query.currentData);
  const candidates = online ? fetched : [...itemsOf(saved), ...fetched];
  // A show that moved between two pages' requests arrives twice.
  const shows = [...new Map(candidates.map((show) => [show.id, show])).values()].map((show) =>
    withUnsentPlan(show, unsent),
  );
  if (online) return { query, shows };
  const matching = shows
    .filter((show) => matchesFilters(show, filters, now))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return { query, shows: matching };
}
