/** Pages of posts, each one prepared statement that builds its own JSON. */
import { POSTS_PER_PAGE } from '@music-social/core';
import { prepared } from '../../db/prepared';
import { writeCursor } from '../../http/paging';

const jsonOf = (value: string) => `coalesce(to_json(${value}), 'null')`;

/** A Post's JSON as text, from `posts p` and its author's JSON. json_build_object is slower. */
const postText = (author: string) => /* sql */ `concat(
  '{"id":"', p.id, '","author":', ${author}, ',"kind":"', p.kind, '","body":', ${jsonOf('p.body')},
  ',"artist":', ${jsonOf('p.artist')}, ',"track":', ${jsonOf('p.track')}, ',"showId":', ${jsonOf('p.show_id')},
  ',"show":', case when p.show_id is null then 'null' else (
    select met_show_json(s, v) from shows s join venues v on v.id = s.venue_id where s.id = p.show_id) end,
  ',"createdAt":"', utc_text(p.created_at), '"}')`;

/** Builds a Post from `posts p` and its author, `users u`. */
export const POST_JSON = `${postText('person_json(u)')}::json`;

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

const postsBy = (author: string, columns = '*') => /* sql */ `
  select ${columns} from posts where author_id = ${author} and (created_at, id) < ($2::timestamptz, $3::uuid)`;

/** These come from the index alone. */
const keysBy = (author: string) => postsBy(author, 'author_id, created_at, id');

const newest = (count: number | string) => `order by created_at desc, id desc limit ${count}`;

/**
 * Turns the sort keys of a page and one more into a PageRow. An author's share of a page is their newest posts,
 * so each author costs one index probe and one profile.
 */
const pageOf = (keys: string) => /* sql */ `
  select concat('[', array_to_string((array_agg(${postText('author')}))[:${POSTS_PER_PAGE}], ','), ']') as items,
    case when count(*) = ${LOOK_AHEAD} then json_build_array(
      utc_text((array_agg(created_at))[${POSTS_PER_PAGE}]), (array_agg(id))[${POSTS_PER_PAGE}]) end as next
  from (
    select theirs.*, author from (
      select author_id, count(*), (select person_json(u) from users u where u.id = author_id) as author
      from (${keys} ${newest(LOOK_AHEAD)}) page group by 1
    ) share, lateral (${postsBy('share.author_id')} ${newest('share.count')}) theirs
    order by created_at desc, id desc) p`;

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
