/** People waiting to join who left their details on your page, and pages on which your own address was left. */
import type { Claim, Connection, Page, WaitingVisitor } from '@music-social/core';
import { buzz } from '../../services/adapters/haptics';
import { toast } from '../../services/toasts';
import { isolated } from '../../utils/words';
import { api, itemsOf, PAGED } from '../api';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import { connectionReceived } from './people';

export const visitorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    visitors: build.infiniteQuery<Page<WaitingVisitor>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: '/visitors', params: { cursor: pageParam } }),
      providesTags: ['Visitors'],
    }),
    keepVisitor: build.mutation<null, string>({
      query: (id) => ({ method: 'POST', url: `/visitors/${id}/keep` }),
      invalidatesTags: ['Visitors'],
    }),
    deleteVisitor: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/visitors/${id}` }),
      invalidatesTags: ['Visitors'],
    }),
    claims: build.infiniteQuery<Page<Claim>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: '/claims', params: { cursor: pageParam } }),
      providesTags: ['Visitors'],
    }),
    finishClaim: build.mutation<Connection, string>({
      query: (id) => ({ method: 'POST', url: `/claims/${id}/connect` }),
      invalidatesTags: ['Visitors'],
    }),
    dismissClaim: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/claims/${id}` }),
      invalidatesTags: ['Visitors'],
    }),
  }),
});

export const visitorNoteWrite = defineWrite<{ visitorId: string; name: string; text: string }>({
  kind: 'visitorNote',
  key: ({ visitorId }) => visitorId,
  request: ({ visitorId, text }) => ({ method: 'PUT', url: `/visitors/${visitorId}/note`, data: { text } }),
  describe: ({ name }) => `Note about ${name}`,
  typed: ({ text }) => text,
  onSent: (_reply, { payload }, { dispatch }) =>
    dispatch(
      visitorsApi.util.updateQueryData('visitors', undefined, ({ pages }) => {
        const visitor = pages.flatMap(({ items }) => items).find(({ id }) => id === payload.visitorId);
        if (visitor) visitor.note = payload.text || null;
      }),
    ),
});

// Tells someone who is still holding out their code that it worked. A stranger with a bare link stays quiet.
onStreamEvent('visitor', ({ visitor }, { getState }) => {
  const known = itemsOf(visitorsApi.endpoints.visitors.select()(getState()).data);
  if (!visitor?.kept || known.some(({ id }) => id === visitor.id)) return;
  buzz('success');
  toast(`${isolated(visitor.name)} left their details. Find them in People.`);
});

for (const name of ['visitor', 'claim'] as const)
  onStreamEvent(name, (_data, { dispatch }) => dispatch(api.util.invalidateTags(['Visitors'])));

onAction(visitorsApi.endpoints.finishClaim.matchFulfilled, ({ payload }, { dispatch }) =>
  dispatch(connectionReceived(payload)),
);
