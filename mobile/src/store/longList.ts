/** Lists that can grow long. Refreshing one takes a single request, which brings only the rows that changed. */
import {
  type CaughtUp,
  cutIntoRuns,
  LONG_LISTS,
  type LongList,
  MAX_CATCH_UP_PAGES,
  MAX_HELD_RUNS,
  MINUTE,
  type Page,
} from '@music-social/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { Outcome } from '../services/http';
import { itemsOf, PAGED } from './api';
import { callServer } from './callServer';

/** A refresh leaves one page, which stands for `span` of the server's. */
export interface JoinedPage<Item> extends Page<Item> {
  span?: number;
}

type Params = Record<string, string | number | boolean | undefined>;
type Cached<Item> = {
  api: { queries: Record<string, { data?: { pages: JoinedPage<Item>[] } } | undefined> };
};

async function catchUp<Item extends object>(
  request: { list: LongList; params: Params; pages: number; held: Item[] },
  store: BaseQueryApi,
): Promise<Outcome<JoinedPage<Item>>> {
  const runs = cutIntoRuns(request.held).slice(0, MAX_HELD_RUNS);
  const held = new Map(runs.map(({ fingerprint, rows }) => [fingerprint, rows]));
  const query = Object.entries(request.params)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const pages = Math.min(request.pages, MAX_CATCH_UP_PAGES);
  const { data, error } = await callServer<CaughtUp>(
    {
      url: '/catch-up',
      params: { list: request.list, query, pages, held: [...held.keys()].join('.') },
      timeout: MINUTE,
      signal: store.signal,
    },
    store,
  );
  if (error) return { error };
  const items = data.runs.flatMap((run) =>
    typeof run === 'string' ? (held.get(run) ?? []) : (run as Item[]),
  );
  return { data: { items, next: data.next, span: data.pages } };
}

/** The fetching half of an infinite query whose argument is the list's filters. */
export function longList<Item extends object, Filters extends Params | void>(
  list: LongList,
  isKeptWhole: (filters: Filters) => boolean = () => false,
) {
  async function queryFn(
    { queryArg, pageParam }: { queryArg: Filters; pageParam: string | null },
    store: BaseQueryApi,
  ): Promise<Outcome<JoinedPage<Item>>> {
    const filters = Object.entries((queryArg ?? {}) as Params);
    const params = Object.fromEntries(filters.filter(([, value]) => value !== ''));
    const cached = (store.getState() as Cached<Item>).api.queries[store.queryCacheKey ?? '']?.data;
    const span = cached?.pages.reduce((sum, page) => sum + (page.span ?? 1), 0) ?? 0;
    const whole = isKeptWhole(queryArg);
    const pages = whole ? MAX_CATCH_UP_PAGES : span;
    if (!pageParam && span > 1) return catchUp({ list, params, pages, held: itemsOf(cached) }, store);

    const paged = { ...params, [LONG_LISTS[list]]: pageParam ?? undefined };
    if (pageParam && whole) return catchUp<Item>({ list, params: paged, pages, held: [] }, store);
    return callServer({ url: list, params: paged, signal: store.signal }, store);
  }
  return { infiniteQueryOptions: { ...PAGED, refetchCachedPages: false }, queryFn };
}
