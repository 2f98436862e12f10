/** Keyset paging. A cursor is the last row's sort key, so equal times never lose or repeat a row. */
import { id, type Page } from '@music-social/core';
import { z } from 'zod';
import { Refusal } from './errors';

export const writeCursor = (key: readonly unknown[]) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(
      400,
      'invalid_cursor',
      "That page marker isn't one of ours. Start from the first page.",
    );
  }
}

/** The usual sort key. */
export const timeAndId = z.tuple([z.iso.datetime().refine((time) => time > '1900'), id]);

/** Makes a page from rows fetched with a limit of `size + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => readonly unknown[],
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(itemOf), next: last ? writeCursor(keyOf(last)) : null };
}
