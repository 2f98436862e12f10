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

/** Up to this many connections, reading a page from each is quicker than first finding the latest authors. */
const FEW_PEERS = 2 * LOOK_AHEAD;

const keysBy = (author: string) => /* sql */ `
  select author_id, created_at, id from posts
  where author_id = ${author} and (created_at, id) < ($2::timestamptz, $3::uuid)`;

const newest = (count: number) => `order by created_at desc, id desc limit ${count}`;

// `between` keeps the lookup in the index whose pages have just been read, and out of the primary key's.
const POST_AT_KEY = /* sql */ `(
  select ${POST_JSON} from posts p join users u on u.id = p.author_id
  where p.author_id = key.author_id and p.created_at = key.created_at and p.id between key.id and key.id)`;

/** Turns the sort keys of a page and one more, in order, into a PageRow. */
const pageOf = (keys: string) => /* sql */ `
  select concat('[', array_to_string((array_agg(${POST_AT_KEY}))[:${POSTS_PER_PAGE}], ','), ']') as items,
    case when count(*) = ${LOOK_AHEAD} then json_build_array(
      utc_text((array_agg(created_at))[${POSTS_PER_PAGE}]), (array_agg(id))[${POSTS_PER_PAGE}]) end as next
  from (${keys} ${newest(LOOK_AHEAD)}) key`;

/**
 * Only the 31 connections who posted last can be on the page, and nothing older than the newest post of
 * the 31st can. So the work is one index probe for each connection, however many posts there are.
 */
export const pulsePage = prepared<PageRow, [memberId: string, ...before: Key]>(
  'pulse-page',
  /* sql */ `
  with peers as materialized (select peer_id from edges where member_id = $1), authors as materialized (
    select peer_id, '-infinity' as created_at from peers where (select count(*) <= ${FEW_PEERS} from peers)
    union all (
      select peer_id, latest.created_at from peers cross join lateral (${keysBy('peer_id')} ${newest(1)}) latest
      where (select count(*) > ${FEW_PEERS} from peers) ${newest(LOOK_AHEAD)})
  ) ${pageOf(/* sql */ `
    select recent.* from authors cross join lateral (
      ${keysBy('peer_id')}
        and created_at >= (
          select case when count(*) = ${LOOK_AHEAD} then min(created_at) else '-infinity' end from authors)
      ${newest(LOOK_AHEAD)}) recent`)}`,
);

export const ownPostsPage = prepared<PageRow, [authorId: string, ...before: Key]>(
  'own-posts-page',
  pageOf(keysBy('$1')),
);

export const pageJson = ([row]: PageRow[]) =>
  `{"items":${row?.items},"next":${row?.next ? `"${writeCursor(row.next)}"` : null}}`;
