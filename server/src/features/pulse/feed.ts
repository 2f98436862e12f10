/** Pages of posts, each one prepared statement that builds its own JSON. */
import { POSTS_PER_PAGE } from '@music-social/core';
import { prepared } from '../../db/prepared';
import { writeCursor } from '../../http/paging';

/** Builds a Post from `posts p` and its author, `users u`. */
export const POST_JSON = /* sql */ `json_build_object(
  'id', p.id, 'author', person_json(u), 'kind', p.kind, 'body', p.body, 'artist', p.artist,
  'track', p.track, 'showId', p.show_id,
  'show', case when p.show_id is not null then (
    select met_show_json(s, v) from shows s join venues v on v.id = s.venue_id where s.id = p.show_id) end,
  'createdAt', utc_text(p.created_at))`;

type Key = [time: string, id: string];

/** A key that every post comes before. */
export const FIRST_PAGE: Key = ['infinity', '00000000-0000-0000-0000-000000000000'];

interface PageRow {
  items: string;
  /** The last item's key, when more follow. */
  next: Key | null;
}

const LOOK_AHEAD = POSTS_PER_PAGE + 1;

const keysBy = (author: string) => /* sql */ `
  select created_at, id from posts
  where author_id = ${author} and (created_at, id) < ($2::timestamptz, $3::uuid)`;

const newest = (count: number) => `order by created_at desc, id desc limit ${count}`;

/** Turns `keys`, the sort keys of a page and one more, into a PageRow. */
const PAGE_OF_KEYS = /* sql */ `
  select
    array_to_json(array(
      select (select ${POST_JSON} from posts p join users u on u.id = p.author_id where p.id = page.id)
      from (select id from keys ${newest(POSTS_PER_PAGE)}) page))::text as items,
    (select json_build_array(utc_text(created_at), id)
      from (select * from keys ${newest(1)} offset ${POSTS_PER_PAGE - 1}) last
      where (select count(*) from keys) = ${LOOK_AHEAD}) as next`;

/**
 * Only the 31 connections who posted last can be on the page, and nothing older than the newest post of
 * the 31st can. So the work is one index probe for each connection, however many posts there are.
 */
export const pulsePage = prepared<PageRow, [memberId: string, ...before: Key]>(
  'pulse-page',
  /* sql */ `
  with authors as materialized (
    select e.peer_id, latest.created_at
    from edges e cross join lateral (${keysBy('e.peer_id')} ${newest(1)}) latest
    where e.member_id = $1
    ${newest(LOOK_AHEAD)}
  ), keys as materialized (
    select recent.* from authors cross join lateral (
      ${keysBy('authors.peer_id')}
        and created_at >= (
          select case when count(*) = ${LOOK_AHEAD} then min(created_at) else '-infinity' end from authors)
      ${newest(LOOK_AHEAD)}) recent
    ${newest(LOOK_AHEAD)}
  ) ${PAGE_OF_KEYS}`,
);

export const ownPostsPage = prepared<PageRow, [authorId: string, ...before: Key]>(
  'own-posts-page',
  /* sql */ `with keys as materialized (${keysBy('$1')} ${newest(LOOK_AHEAD)}) ${PAGE_OF_KEYS}`,
);

export const pageJson = ([row]: PageRow[]) =>
  `{"items":${row?.items},"next":${row?.next ? `"${writeCursor(row.next)}"` : null}}`;
