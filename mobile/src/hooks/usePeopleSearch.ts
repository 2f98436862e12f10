import { type ConnectionRow, foldName } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { itemsOf } from '../store/api';
import { EVERYONE, peopleApi, selectCachedConnections } from '../store/features/people';
import { useAppSelector } from '../store/hooks';
import { useDebounced } from './useDebounced';
import { useHiddenPeople, usePeople } from './usePeople';

export const matchesAny = (names: (string | undefined)[], text: string) =>
  names.some((name) => name && foldName(name).includes(foldName(text)));

/** Connections by name or artist: from the phone at once, and from the server when it answers. */
export function usePeopleSearch(text: string) {
  const q = useDebounced(text);
  // The whole list is already kept fresh, so opening the tab need not fetch it again.
  const everyone = peopleApi.usePeopleInfiniteQuery(EVERYONE, { refetchOnMountOrArgChange: false });
  const search = peopleApi.usePeopleInfiniteQuery(q ? { q } : skipToken);
  const cached = usePeople();
  const details = useAppSelector(selectCachedConnections);
  const hidden = useHiddenPeople();

  if (!text) return { query: everyone, people: cached, partial: false };
  if (q === text && search.currentData) {
    const people = itemsOf(search.currentData).filter(({ person }) => !hidden.has(person.id));
    return { query: search, people, partial: false };
  }

  function matches({ id, person, lastShow }: ConnectionRow) {
    const detail = details.get(id);
    const artists = [
      ...(detail?.person.favouriteArtists ?? []),
      ...(detail?.shows ?? []).map((show) => show.artist),
    ];
    return matchesAny([person.displayName, person.handle, lastShow?.artist, ...artists], text);
  }
  const partial = q === text && search.isError;
  const waiting = { currentData: undefined, isFetching: true, refetch: everyone.refetch };
  return { query: partial ? everyone : waiting, people: cached.filter(matches), partial };
}
