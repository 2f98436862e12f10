import type { JournalEntry, JournalVenue, Page } from '@music-social/core';
import { api } from '../api';
import { longList } from '../longList';

export const journalApi = api.injectEndpoints({
  endpoints: (build) => ({
    journal: build.infiniteQuery<Page<JournalEntry>, { venue?: string }, string | null>({
      ...longList<JournalEntry, { venue?: string }>('/journal'),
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
