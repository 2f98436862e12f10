import type { JournalEntry, JournalVenue, Page } from '@music-social/core';
import type pg from 'pg';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { readCursor, timeAndId, toPage } from '../../http/paging';
import { lockMember } from '../connections/access';
import { placeJson, showJson } from './showJson';

const ENTRIES_PER_PAGE = 30;

/** The shows in the journal of the member `$1` at the time `$2`. */
export const JOURNAL_SHOWS = /* sql */ `
  select id, starts_at, venue_id from shows
  where starts_at <= $2 and id in (
    select show_id from attendance where user_id = $1 and status = 'attended'
    union select show_id from journal_entries where user_id = $1)`;

// People come through edges, so a removed or blocked person drops out while the entry stays.
// `met` names them by connection, so it reads indexes alone, and `distinct` has it worked out only once.
const WITH_JOURNAL = /* sql */ `
  with journal as (${JOURNAL_SHOWS}), met as (
    select distinct show_id, connection_id from edges e join meetings m using (connection_id) where e.member_id = $1
  )`;

const selectEntries = prepared<
  JournalEntry & { starts_at: Date },
  [
    viewerId: string,
    now: Date,
    venueId: string | undefined,
    beforeTime: string | undefined,
    beforeId: string | undefined,
  ]
>(
  'journal',
  /* sql */ `${WITH_JOURNAL}, page as (
    select id from journal
    where ($3::uuid is null or venue_id = $3) and ($4::timestamptz is null or (starts_at, id) < ($4, $5::uuid))
    order by starts_at desc, id desc limit ${ENTRIES_PER_PAGE + 1}
  ), company as materialized (
    select show_id as id, json_agg(person_json(u) order by u.name_key, u.id) as people
    from (select * from met where (show_id in (select id from page)) is true) m, lateral (
      select peer_id from edges where connection_id = m.connection_id and peer_id <> $1 offset 0) e
    join users u on u.id = peer_id group by 1
  )
  select ${showJson} as show, coalesce(company.people, '[]') as people, s.starts_at
  from page join shows s using (id) left join company using (id)
  order by s.starts_at desc, s.id desc`,
);

export async function listJournal(
  pool: pg.Pool,
  viewerId: string,
  now: Date,
  query: { cursor?: string; venue?: string },
): Promise<Page<JournalEntry>> {
  const [beforeTime, beforeId] = readCursor(query.cursor, timeAndId) ?? [];
  return toPage(
    await selectEntries(pool, viewerId, now, query.venue, beforeTime, beforeId),
    ENTRIES_PER_PAGE,
    (row) => [row.starts_at, row.show.id],
    ({ show, people }) => ({ show, people }),
  );
}

export const listJournalVenues = prepared<JournalVenue, [viewerId: string, now: Date]>(
  'journal-venues',
  /* sql */ `${WITH_JOURNAL}
  select ${placeJson} as venue, count(distinct journal.id)::integer as "showCount",
    count(distinct met.connection_id)::integer as "peopleCount"
  from journal join venues v on v.id = journal.venue_id left join met on met.show_id = journal.id
  group by v.id order by max(journal.starts_at) desc, v.id`,
);

/** Run in a transaction. The other person's entry and the connection's list of shows stay. */
export async function deleteEntry(trx: Db, userId: string, showId: string): Promise<void> {
  await lockMember(trx, userId);
  await trx.selectFrom('shows').select('id').where('id', '=', showId).forNoKeyUpdate().execute();
  await trx
    .deleteFrom('journal_entries')
    .where('user_id', '=', userId)
    .where('show_id', '=', showId)
    .execute();
  await trx
    .deleteFrom('attendance')
    .where('user_id', '=', userId)
    .where('show_id', '=', showId)
    .where('status', '=', 'attended')
    .execute();
}
