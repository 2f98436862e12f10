import { type Attendee, id, type Page, type Show, type ShowDetail } from '@music-social/core';
import type pg from 'pg';
import { z } from 'zod';
import { prepared } from '../../db/prepared';
import { notFound } from '../../http/errors';
import { readCursor, timeAndId, toPage } from '../../http/paging';
import { connectionsGoing, showJson } from './showJson';

const ATTENDEES_PER_PAGE = 50;
const PLANS_PER_PAGE = 200;

const selectShow = prepared<{ show: Show }, [viewerId: string, showId: string]>(
  'show',
  /* sql */ `select ${showJson} as show from shows s where s.id = $2`,
);

export async function readShow(pool: pg.Pool, viewerId: string, showId: string): Promise<Show> {
  const [row] = await selectShow(pool, viewerId, showId);
  if (!row) throw notFound('show');
  return row.show;
}

const selectDetail = prepared<
  { show: Show; more: Omit<ShowDetail, keyof Show> },
  [viewerId: string, showId: string]
>(
  'show-detail',
  /* sql */ `
  select ${showJson} as show, json_build_object('address', v.address, 'connectionsGoing', ${connectionsGoing('all')},
    'canEdit', s.created_by is not distinct from $1) as more
  from shows s join venues v on v.id = s.venue_id where s.id = $2`,
);

export async function readDetail(pool: pg.Pool, viewerId: string, showId: string): Promise<ShowDetail> {
  const [row] = await selectDetail(pool, viewerId, showId);
  if (!row) throw notFound('show');
  return { ...row.show, ...row.more };
}

// `offset 0` has people looked up only as the page needs them. Joined, a crowd can be checked whole.
const selectAttendees = prepared<
  Attendee & { ticket: string },
  [viewerId: string, showId: string, now: Date, after: string | undefined, strangersOnly: boolean]
>(
  'show-attendees',
  /* sql */ `
  select a.ticket, u.display_name as "displayName", photo_url(u.photo_id) as "photoUrl"
  from attendance a cross join lateral (select * from users where id = a.user_id offset 0) u
  where a.show_id = $2 and a.status <> 'interested'
    and a.ticket > coalesce($4::uuid, '00000000-0000-0000-0000-000000000000')
    and case
      when u.id = $1 or u.id in (select peer_id from edges where member_id = $1) then not $5
      when u.listed_at_shows and (select over_at > $3 from shows where id = $2) then
        not blocked_pair($1, u.id) and (select suspended_at is null from accounts where id = u.id)
    end
  order by a.ticket limit ${ATTENDEES_PER_PAGE + 1}`,
);

/** You and your connections always. Strangers only if they agreed, and only until the show ends. */
export async function listAttendees(
  pool: pg.Pool,
  viewerId: string,
  showId: string,
  now: Date,
  { cursor, strangers = false }: { cursor?: string; strangers?: boolean },
): Promise<Page<Attendee>> {
  const [after] = readCursor(cursor, z.tuple([id])) ?? [];
  const rows = await selectAttendees(pool, viewerId, showId, now, after, strangers);
  if (!rows.length) await readShow(pool, viewerId, showId);
  return toPage(
    rows,
    ATTENDEES_PER_PAGE,
    ({ ticket }) => [ticket],
    ({ ticket, ...attendee }) => attendee,
  );
}

const selectPlans = prepared<
  { show: Show; starts_at: Date },
  [viewerId: string, now: Date, afterTime: string | undefined, afterId: string | undefined]
>(
  'plans',
  /* sql */ `
  select ${showJson} as show, s.starts_at
  from attendance mine join shows s on s.id = mine.show_id
  where mine.user_id = $1 and (s.over_at > $2 or (mine.status = 'going' and not s.cancelled))
    and ($3::timestamptz is null or (s.starts_at, s.id) > ($3, $4::uuid))
  order by s.starts_at, s.id limit ${PLANS_PER_PAGE + 1}`,
);

export async function listPlans(
  pool: pg.Pool,
  viewerId: string,
  now: Date,
  cursor?: string,
): Promise<Page<Show>> {
  const [afterTime, afterId] = readCursor(cursor, timeAndId) ?? [];
  return toPage(
    await selectPlans(pool, viewerId, now, afterTime, afterId),
    PLANS_PER_PAGE,
    (row) => [row.starts_at, row.show.id],
    (row) => row.show,
  );
}
