/** Keeps server replies for a start with no signal: everything but searches, within a fixed size. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Middleware } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import { api } from './api';
import type { JoinedPage } from './longList';

// Android reads at most 2 MB from one AsyncStorage entry, and holds 6 MB in all. The outbox has the rest.
export const CACHE_BUDGET_BYTES = 1_500_000;

type Queries = ReturnType<typeof api.reducer>['queries'];
type Entry = NonNullable<Queries[string]>;

const isSearch = (args: unknown) =>
  typeof args === 'object' && args !== null && 'q' in args && Boolean(args.q);

function isKept(entry: Entry | undefined): entry is Entry {
  const gone = (entry?.error as { status?: number } | undefined)?.status === 404;
  return entry?.data !== undefined && !gone && !isSearch(entry.originalArgs);
}

const sizes = new WeakMap<object, number>();

function bytesOf(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 0;
  // Storage holds JSON inside JSON, so every quote costs two bytes.
  const bytes = sizes.get(value) ?? new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
  sizes.set(value, bytes);
  return bytes;
}

const PAGE_OVERHEAD = 64;

/** The page's first rows. A later refresh brings the rest, and the cursor that goes on from them. */
function firstRows(page: JoinedPage<unknown>, room: number): { page: JoinedPage<unknown>; bytes: number } {
  let bytes = String(page.next).length + PAGE_OVERHEAD;
  for (const [index, item] of page.items.entries()) {
    if (bytes + bytesOf(item) > room)
      return { page: { ...page, items: page.items.slice(0, index), next: null }, bytes };
    bytes += bytesOf(item);
  }
  return { page, bytes };
}

/** The data as it fits in `room`: whole, or the start of a list. */
function fit(data: unknown, room: number): { data: unknown; bytes: number } | undefined {
  const { pages, pageParams } = (data ?? {}) as { pages?: JoinedPage<unknown>[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return bytesOf(data) <= room ? { data, bytes: bytesOf(data) } : undefined;
  const kept = [];
  let bytes = 0;
  for (const [index, whole] of pages.entries()) {
    const cursorBytes = String(pageParams[index]).length;
    // One long list may not take more than three quarters of what is left.
    const left = (index || whole.span ? room * 0.75 : room) - bytes - cursorBytes;
    const { page, bytes: more } = firstRows(whole, left);
    if (more > left || (page !== whole && !(whole.span && page.items.length))) break;
    kept.push(page);
    bytes += more + cursorBytes;
    if (page !== whole) break;
  }
  return kept.length
    ? { data: { pages: kept, pageParams: pageParams.slice(0, kept.length) }, bytes }
    : undefined;
}

// People comes first, then other lists, then details, which take an ID. Among equals, the most recently fetched.
const rank = ({ endpointName, originalArgs }: Entry) =>
  endpointName === 'people' ? 0 : typeof originalArgs === 'string' ? 2 : 1;
const byWorth = (a: Entry, b: Entry) =>
  rank(a) - rank(b) || (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0);

function keepWithinBudget(candidates: [string, Entry][]): Queries {
  const kept: Record<string, unknown> = {};
  let room = CACHE_BUDGET_BYTES;
  for (const [key, entry] of candidates.sort(([, a], [, b]) => byWorth(a, b))) {
    const { endpointName, originalArgs, requestId, fulfilledTimeStamp } = entry;
    const header = { status: 'fulfilled', endpointName, originalArgs, requestId, fulfilledTimeStamp };
    const overhead = bytesOf({ [key]: header }) + 64;
    const fitted = fit(entry.data, room - overhead);
    if (!fitted) continue;
    room -= fitted.bytes + overhead;
    kept[key] = { ...header, data: fitted.data };
  }
  return kept as Queries;
}

/** Storage for the cache's unserialised state. Most refreshes change no data, and then it writes nothing. */
export function createCacheStorage(): Storage {
  let written: Map<string, unknown> | undefined;
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(storageKey, { queries = {}, _persist }: { queries?: Queries; _persist?: object }) {
      const entries = Object.entries(queries).filter((pair): pair is [string, Entry] => isKept(pair[1]));
      if (entries.length === written?.size && entries.every(([key, { data }]) => written?.get(key) === data))
        return;
      written = new Map(entries.map(([key, { data }]) => [key, data]));
      // redux-persist's own format, which it reads back by itself.
      const parts = {
        queries: JSON.stringify(keepWithinBudget(entries)),
        _persist: JSON.stringify(_persist),
      };
      await AsyncStorage.setItem(storageKey, JSON.stringify(parts)).catch(() => (written = undefined));
    },
  };
}

const { removeQueryResult } = api.internalActions;

/** RTK Query drops a reply that is stale or unwatched. We keep it: stale is better than blank with no signal. */
export const holdKeptReplies: Middleware<object, { api: { queries: Queries } }> =
  (store) => (next) => (action) => {
    const held =
      removeQueryResult.match(action) &&
      !('forget' in action) &&
      isKept(store.getState().api.queries[action.payload.queryCacheKey]);
    return held ? action : next(action);
  };

/** Erases one cached reply for good, such as the chat with someone who was removed. */
export const forget = (endpointName: string, id: string) => ({
  type: removeQueryResult.type,
  payload: { queryCacheKey: `${endpointName}(${JSON.stringify(id)})` },
  forget: true,
});
