import type { Page } from '@music-social/core';
import type { HttpRequest, Outcome } from '../services/http';

/** Follows `next` to the end of a list, inside a `queryFn`. */
export async function wholeList<Item>(
  fetchPage: (request: HttpRequest) => unknown,
  pageAt: (cursor: string | null) => HttpRequest,
): Promise<Outcome<Item[]>> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data, error } = (await fetchPage(pageAt(cursor))) as Outcome<Page<Item>>;
    if (error) return { error };
    items.push(...data.items);
    cursor = data.next;
  } while (cursor);
  return { data: items };
}
