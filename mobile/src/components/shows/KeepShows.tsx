import { useEffect } from 'react';
import { showsApi } from '../../store/features/shows';
import { useMe } from '../../store/hooks';

/** Keeps the home city's list and every plan on the phone, for a night with no signal. */
export function KeepShows() {
  showsApi.useShowsInfiniteQuery({ city: useMe().city.id });
  const { hasNextPage, isFetching, isError, fetchNextPage } = showsApi.usePlansInfiniteQuery();
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return null;
}
