import type { Page } from '@music-social/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { readCursor, timeAndId, toPage } from '../../http/paging';
import { PAGE_SIZE } from './queries';

interface Position {
  /** The columns to sort by. */
  time: string;
  id: string;
  cursor: string | undefined;
}

/** Runs a query for one page. `itemOf` gets each row with its time. */
export async function newestFirst<Tables, From extends keyof Tables, Row, Item>(
  query: SelectQueryBuilder<Tables, From, Row>,
  position: Position,
  itemOf: (row: Row, time: string) => Item,
): Promise<Page<Item>> {
  const [time, id] = [sql.ref(position.time), sql.ref(position.id)];
  const after = readCursor(position.cursor, timeAndId);
  const rows = await query
    .select(sql`array[utc_text(${time}), ${id}::text]`.as('sortKey'))
    .$castTo<Row & { sortKey: [string, string] }>()
    .where(after ? sql<boolean>`(${time}, ${id}) < (${after[0]}, ${after[1]})` : sql<boolean>`true`)
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => row.sortKey,
    (row) => itemOf(row, row.sortKey[0]),
  );
}
