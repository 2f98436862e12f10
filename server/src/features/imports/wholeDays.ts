/** Shows that were listed with a date and no time, and so take the whole day. */
import { shiftDate } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { ShowColumns } from '../shows/rules';
import type { StoredShow } from '../shows/writes';

const dateOf = ({ starts_local }: ShowColumns) => starts_local.slice(0, 10);

/** The same for an artist's shows at one venue on one date. */
export const dayOf = (show: ShowColumns) => [show.venue_id, show.artist_key, dateOf(show)].join(' ');

export const hasNoTime = (show: ShowColumns): boolean =>
  show.starts_local.includes('T00:00:00') &&
  Boolean(show.ends_local?.startsWith(`${shiftDate(dateOf(show), 1)}T00:00:00`));

/** The stored shows that share a `dayOf` with any of these, the earliest first. */
export async function findOnSameDays(trx: Db, shows: ShowColumns[]): Promise<StoredShow[]> {
  const wanted = shows.map(({ venue_id, artist_key, starts_at, starts_local }) => ({
    venue_id,
    artist_key,
    starts_at,
    starts_local,
  }));
  // `offset 0` keeps this to one index look-up a row, whatever the planner believes of the table.
  const { rows } = await sql<StoredShow>`
    select found.* from jsonb_populate_recordset(null::shows, ${JSON.stringify(wanted)}::text::jsonb) wanted, lateral (
      select * from shows
      where venue_id = wanted.venue_id and artist_key = wanted.artist_key
        and starts_at between wanted.starts_at - interval '25 hours' and wanted.starts_at + interval '25 hours'
        and left(starts_local, 10) = left(wanted.starts_local, 10)
      offset 0
    ) found order by found.starts_at, found.id`.execute(trx);
  return rows;
}
