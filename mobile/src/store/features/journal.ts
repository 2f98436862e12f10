import type { JournalEntry, JournalVenue, Page } from '@music-social/core';
import { api, PAGED } from '../api';

export const journalApi = api.injectEndpoints({
  endpoints: (build) => ({
    journal: build.infiniteQuery<Page<JournalEntry>, { venue?: string }, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => ({ url: '/journal', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Journal'],
    }),
    journalVenues: build.query<Page<JournalVenue>, void>({
      query: () => '/journal/venues',
      providesTags: ['Journal'],
    }),
    deleteJournalEntry: build.mutation<null, string>({
      query: (showId) => ({ method: 'DELETE', url: `/journal/${showId}` }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Journal', 'Shows', 'Plans', 'Connections']),
    }),
  }),
});
