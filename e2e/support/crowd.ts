/** A member with 2,000 connections in a city with 2,000 coming shows, and a phone that has them saved. */
import { DAY } from '@music-social/core';
import type { BrowserContext, Page } from '@playwright/test';
import { sql } from 'kysely';
import sharp from 'sharp';
import { addShow, type Member, ok } from '../../server/test/support/client';
import type { TestServer } from '../../server/test/support/server';

export const CROWD = 2000;
const SHOWS_PER_PAGE = 30;

/** Copies one real member and one real show, since 4,000 requests would take minutes. */
export async function gatherCrowd(server: TestServer): Promise<Member> {
  const hub = await server.signUp('Hana Hub');
  const show = await addShow(hub, { artist: 'Velvet Static' });
  const met = await addShow(hub, {
    artist: 'Glass Harbour',
    startsAt: new Date(Date.now() - DAY).toISOString(),
  });
  await ok(hub.put(`/shows/${met.id}/attendance`, { status: 'attended' }));
  const create = { width: 96, height: 96, channels: 3, background: 'teal' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const [hubId, showId] = [sql`${hub.id}::uuid`, sql`${show.id}::uuid`];
  const crowd = sql`(select n, md5('fan' || n)::uuid as fan, md5('show' || n)::uuid as gig,
    md5('pair' || n)::uuid as pair, case when n % 10 < 7 then md5('photo' || n)::uuid end as photo,
    now() - n * interval '1 hour' as past, date_trunc('hour', now()) + (n + 1) * interval '1 hour' as soon
    from generate_series(1, ${sql.lit(CROWD)}) n) crowd`;
  const statements = [
    sql`insert into accounts select fan, 'fan' || n || '@example.com', past from ${crowd}`,
    sql`insert into photos select photo, fan, ${photo} from ${crowd} where photo is not null`,
    sql`insert into users select copy.* from users u, ${crowd}, jsonb_populate_record(u, jsonb_build_object(
      'id', fan, 'handle', 'fan' || n, 'display_name', 'Freya Fan ' || n, 'name_key', 'freya fan ' || n,
      'photo_id', photo)) copy where u.id = ${hubId}`,
    sql`insert into shows select copy.* from shows s, ${crowd}, jsonb_populate_record(s, jsonb_build_object(
      'id', gig, 'artist', 'The Band ' || n, 'artist_key', 'the band ' || n, 'starts_at', soon,
      'over_at', soon + interval '6 hours',
      'starts_local', to_char(soon at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"+00:00"'))) copy
      where s.id = ${showId}`,
    sql`insert into connections (id, user_a, user_b, method, created_at)
      select pair, least(fan, ${hubId}), greatest(fan, ${hubId}), 'qr', past from ${crowd}`,
    sql`insert into edges (member_id, peer_id, connection_id, shared_artist_count, last_met_at, last_show_id)
      select member, peer, pair, 0, past, ${met.id}::uuid
      from ${crowd}, lateral (values (fan, ${hubId}), (${hubId}, fan)) sides (member, peer)`,
    sql`insert into posts (id, author_id, kind, body, created_at)
      select pair, fan, 'text', 'What an encore.', past from ${crowd} where n <= 100`,
    sql`analyze`,
  ];
  await server.db.transaction().execute(async (trx) => {
    for (const statement of statements) await statement.execute(trx);
  });
  return hub;
}

/** Spares scrolling through that many shows: the phone's first request for them gets them all. */
export async function serveShowsAtOnce(context: BrowserContext, member: Member, count: number) {
  const pages = Math.ceil(count / SHOWS_PER_PAGE);
  const { runs, next } = await ok(
    member.get(`/catch-up?list=/shows&pages=${pages}&query=city%3D${member.city.id}`),
  );
  await context.route(
    /\/shows\?city=\d+$/,
    (route) => route.fulfill({ json: { items: runs.flat(), next, span: pages } }),
    {
      times: 1,
    },
  );
}

/** Waits until the app would open with no signal, with all of `words` in its saved replies. */
export const untilSaved = (page: Page, words: string[]) =>
  page.waitForFunction(
    (parts) => {
      const saved = `${localStorage['saved.cache']} ${localStorage['saved.secrets']}`;
      return navigator.serviceWorker.controller && parts.every((part) => saved.includes(part));
    },
    ['keyId', 'people(', 'shows(', 'journal(', ...words],
    { polling: 200, timeout: 120_000 },
  );
