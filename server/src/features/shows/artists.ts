import { type ArtistSuggestion, foldName } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

const SUGGESTIONS = 10;
// Keeps a one-letter search from reading every show.
const SHOWS_SAMPLED = 1000;
const LAST_CHARACTER = '\u{10ffff}';

/** Artists of known shows in their commonest spelling, with names that begin with the search first. */
export async function suggestArtists(db: Db, search: string): Promise<ArtistSuggestion[]> {
  const key = foldName(search);
  if (!key) return [];
  const inside = `%${key.replace(/[\\%_]/g, '\\$&')}%`;
  const { rows } = await sql<ArtistSuggestion>`
    with starting as (
      select artist, artist_key from shows
      where artist_key collate "C" between ${key} and ${key + LAST_CHARACTER}
      order by artist_key collate "C" limit ${sql.lit(SHOWS_SAMPLED)}
    ), containing as (
      select artist, artist_key from shows
      where (select count(distinct artist_key) < ${sql.lit(SUGGESTIONS)} from starting)
        and artist_key like ${inside} and artist_key not in (select artist_key from starting)
      limit ${sql.lit(SHOWS_SAMPLED)}
    )
    select mode() within group (order by artist) as name from (table starting union all table containing) found
    group by artist_key
    order by artist_key = ${key} desc, starts_with(artist_key, ${key}) desc, count(*) desc, artist_key
    limit ${sql.lit(SUGGESTIONS)}`.execute(db);
  return rows;
}
