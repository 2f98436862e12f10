import { useEveryPage } from '../../hooks/useEveryPage';
import { showsApi } from '../../store/features/shows';
import { useMe } from '../../store/hooks';

/** Keeps the home city's list and every plan on the phone, for a night with no signal. */
export function KeepShows() {
  showsApi.useShowsInfiniteQuery({ city: useMe().city.id });
  useEveryPage(showsApi.usePlansInfiniteQuery());
  return null;
}
