import { type ArtistSuggestion, foldName } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

const SUGGESTIONS = 10;
// Keeps a one-letter search from reading every show.
const SHOWS_SAMPLED = 1000;

/** Artists of known shows in their commonest spelling, with names that begin with the search first. */
export async function suggestArtists(db: Db, search: string): Promise<ArtistSuggestion[]> {
  const key = foldName(search);
  if (!key) return [];
  const literal = key.replace(/[\\%_]/g, '\\$&');
  const sample = (pattern: string) =>
    sql`(select id, artist, artist_key from shows where artist_key like ${pattern} limit ${SHOWS_SAMPLED})`;
  const { rows } = await sql<ArtistSuggestion>`
    select mode() within group (order by artist) as name
    from (${sample(literal)} union ${sample(`${literal}%`)} union ${sample(`%${literal}%`)}) found
    group by artist_key
    order by artist_key = ${key} desc, starts_with(artist_key, ${key}) desc, count(*) desc, artist_key
    limit ${SUGGESTIONS}`.execute(db);
  return rows;
}
