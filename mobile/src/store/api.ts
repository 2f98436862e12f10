/** The cache of server data. Each feature injects its own endpoints. */
import type { Page } from '@music-social/core';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Failure, HttpRequest } from '../services/http';
import { callServer } from './callServer';

export const TOPICS = [
  'Me',
  'Connections',
  'Notices',
  'Tag',
  'Visitors',
  'Blocks',
  'Shows',
  'Plans',
  'Journal',
  'Meetups',
  'Chats',
  'Pulse',
] as const;

const baseQuery: BaseQueryFn<HttpRequest | string, unknown, Failure> = (request, store) =>
  callServer({ ...(typeof request === 'string' ? { url: request } : request), signal: store.signal }, store);

export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // A screen opens on what is cached, and refreshes behind it.
  refetchOnMountOrArgChange: true,
  // By default a refresh waits for every other request to end, and on a weak signal one may hang for long.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for any of the API's lists. */
export const PAGED = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.next ?? undefined,
};

export const itemsOf = <Item>(data: { pages: Page<Item>[] } | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];
