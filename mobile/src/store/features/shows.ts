import type {
  ArtistSuggestion,
  Attendee,
  Page,
  Place,
  PlaceInput,
  Show,
  ShowChanges,
  ShowDetail,
  ShowInput,
  ShowsQuery,
} from '@music-social/core';
import { toast } from '../../services/toasts';
import { isolated } from '../../utils/words';
import { api, PAGED } from '../api';
import { longList } from '../longList';
import { onStreamEvent } from '../reactions';

export type ShowFilters = Omit<ShowsQuery, 'cursor'>;

const page = (url: string, cursor: string | null, params?: object) => ({
  url,
  params: { ...params, cursor: cursor ?? undefined },
});

export const showsApi = api.injectEndpoints({
  endpoints: (build) => ({
    shows: build.infiniteQuery<Page<Show>, ShowFilters, string | null>({
      ...longList<Show, ShowFilters>('/shows'),
      providesTags: (_data, _error, { mine }) => ['Shows', 'Connections', mine ? 'Plans' : null],
    }),
    plans: build.infiniteQuery<Page<Show>, void, string | null>({
      ...longList<Show, void>('/me/plans', () => true),
      providesTags: ['Shows', 'Plans'],
    }),
    show: build.query<ShowDetail, string>({
      query: (id) => `/shows/${id}`,
      providesTags: ['Shows', 'Plans', 'Connections'],
    }),
    attendees: build.infiniteQuery<Page<Attendee>, string, string | null>({
      // A refresh goes back to one page: a crowd that was scrolled through would take hundreds of requests.
      infiniteQueryOptions: { ...PAGED, refetchCachedPages: false },
      query: ({ queryArg: id, pageParam }) => page(`/shows/${id}/attendees`, pageParam, { strangers: true }),
      providesTags: ['Shows', 'Connections', 'Blocks'],
    }),
    artistSuggestions: build.query<Page<ArtistSuggestion>, { q: string }>({
      query: (params) => ({ url: '/artists', params }),
    }),
    venues: build.infiniteQuery<Page<Place>, { q?: string; city: string }, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => page('/places', pageParam, queryArg),
    }),
    addVenue: build.mutation<Place, PlaceInput>({
      query: (data) => ({ method: 'POST', url: '/places', data }),
    }),
    addShow: build.mutation<Show, ShowInput>({
      query: (data) => ({ method: 'POST', url: '/shows', data }),
      invalidatesTags: (added) => (added ? ['Shows'] : []),
    }),
    changeShow: build.mutation<ShowDetail, ShowChanges & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/shows/${id}`, data }),
      invalidatesTags: (changed) => (changed ? ['Shows', 'Journal', 'Meetups'] : []),
    }),
  }),
});

onStreamEvent('show', ({ id, artist, cancelled }, { dispatch, getState }) => {
  dispatch(api.util.invalidateTags(['Shows', 'Journal', 'Meetups']));
  if (showsApi.endpoints.show.select(id)(getState()).data?.canEdit) return;
  toast(cancelled ? `${isolated(artist)} is cancelled.` : `The details of ${artist} changed.`, 'warning');
});

// Who is connected decides the faces on every show.
for (const name of ['connection', 'connectionEnded'] as const)
  onStreamEvent(name, (_, { dispatch }) => dispatch(api.util.invalidateTags(['Shows'])));
