/** GET /shows: one statement for each kind of list, all taking the same values. */
import {
  type City,
  CITY_RADIUS_METERS,
  foldName,
  HOUR,
  MAX_SHOW_DAYS,
  nightSpan,
  shiftDate,
  type ShowsQuery,
} from '@music-social/core';
import type pg from 'pg';
import { prepared } from '../../db/prepared';
import { readCursor, timeAndId, writeCursor } from '../../http/paging';
import { writePlaceTime } from '../../time/wallClock';
import { cellsAround } from './area';
import { showText } from './showJson';

const SHOWS_PER_PAGE = 30;
// No zone is further than this from UTC.
const WIDEST_OFFSET = 14 * HOUR;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

type Values = [
  viewerId: string,
  cityId: string | undefined,
  lat: number | undefined,
  lng: number | undefined,
  cells: number[],
  venueId: string | undefined,
  /** The show is still on at this moment, and starts by the next one. */
  onAt: Date,
  startsBy: Date,
  /** The same two bounds on the venue's wall clock. */
  wallFrom: string,
  wallUntil: string,
  search: string,
  cursorTime: string,
  cursorId: string,
];

interface Kind {
  atVenue?: boolean;
  mine?: boolean;
  connections?: boolean;
  past?: boolean;
}

const AT_VENUE = /* sql */ `and s.venue_id = (select $6::uuid)`;
const MINE = /* sql */ `and s.id in (select show_id from attendance where user_id = $1)`;
const CONNECTIONS = /* sql */ `and s.id in (
  select a.show_id from edges e join attendance a on a.user_id = e.peer_id
  where e.member_id = $1 and a.status <> 'interested')`;

const CELLS = /* sql */ `
  select unnest((select $5::integer[])) union select cell from city_cells where city_id = (select $2::text)`;

// One `case`, because the planner would multiply its guesses at each part and expect no rows at all.
// With no city or no venue given, that part is null, and passes.
const WANTED = /* sql */ `case when strpos(s.search_key, (select $11::text)) > 0 and s.over_at > (select $7::timestamptz)
  and s.starts_at <= (select $8::timestamptz) and s.starts_local collate "C" < (select $10::text)
  and (s.starts_local collate "C" >= (select $9::text) or left(s.ends_local, 19) collate "C" > (select $9))
  and coalesce(s.city_id = (select $2::text)
    or meters_apart(s.lat, s.lng, (select $3::float8), (select $4::float8)) <= ${CITY_RADIUS_METERS}, true)
  and coalesce(s.venue_id = (select $6::uuid), true)
  then true end`;

const LONGEST_SHOW = `interval '${MAX_SHOW_DAYS * 24} hours'`;

/** Values are wrapped in `(select …)`, so that one plan serves them all and it reads the index in order. */
function build({ atVenue, mine, connections, past }: Kind) {
  const order = past ? 'starts_at desc, id desc' : 'starts_at, id';
  const firstRows = `order by ${order} limit (select ${SHOWS_PER_PAGE + 1})`;
  // Where the walk along an index begins. One bound, because given two it may start from the looser.
  const fromCursor = (longest: string) =>
    past
      ? /* sql */ `(s.starts_at, s.id) < ((select least($12::timestamptz, $8::timestamptz + '1 ms')), $13::uuid)`
      : /* sql */ `(s.starts_at, s.id) > ((select greatest($12::timestamptz, $7::timestamptz - ${longest})), $13::uuid)`;
  const toLastDate = past
    ? `s.starts_at > (select $7::timestamptz) - kind.longest`
    : `s.starts_at <= (select $8::timestamptz)`;
  const columns = 's.id, s.starts_at, s.going_count, s.fixed_json';
  // A whole city is too much to sort, so each of its cells gives one page in index order, and those are merged.
  const wholeCity = /* sql */ `
    select found.* from cells, (values (false, interval '12 hours'), (true, ${LONGEST_SHOW})) kind(is_long, longest),
      lateral (
        select ${columns} from shows s
        where s.cell = cells.cell and (s.over_at - s.starts_at > interval '12 hours') = kind.is_long
          and ${fromCursor('kind.longest')} and ${toLastDate} and ${WANTED}
        ${firstRows}) found
    ${firstRows}`;
  // With no last date among its bounds, the planner expects enough rows to read a festival in index order.
  const narrowed = /* sql */ `
    select ${columns} from shows s where ${fromCursor(LONGEST_SHOW)} and ${WANTED}
      ${atVenue ? AT_VENUE : ''} ${mine ? MINE : ''} ${connections ? CONNECTIONS : ''}
    ${firstRows}`;
  return prepared<{ items: string; last_start: Date | null; last_id: string | null }, Values>(
    `shows:${[atVenue, mine, connections, past].map((flag) => Number(Boolean(flag))).join('')}`,
    /* sql */ `
    with cells (cell) as (${CELLS})
    select concat('[', array_to_string((array_agg(${showText}))[:${SHOWS_PER_PAGE}], ','), ']') as items,
      (array_agg(starts_at))[${SHOWS_PER_PAGE}] as last_start,
      case when count(*) > ${SHOWS_PER_PAGE} then (array_agg(id))[${SHOWS_PER_PAGE}]::text end as last_id
    from (${atVenue || mine || connections ? narrowed : wholeCity}) s`,
  );
}

/** A city's running and upcoming shows, with or without dates and a search. */
export const cityShows = build({});

export function listingValues(
  viewerId: string,
  area: City | Pick<City, 'timeZone'>,
  now: Date,
  query: ShowsQuery,
): Values {
  const city = 'id' in area ? area : undefined;
  const wallNow = query.when ? writePlaceTime(now, area.timeZone) : '';
  const span = query.when && nightSpan(query.when, wallNow);
  // A show that began last night and is still running is on tonight, so only a span ahead has a lower bound.
  const spanFrom = span && span.from > wallNow ? span.from : '';
  const night = query.night ? nightSpan('tonight', `${query.night}T12:00`) : undefined;
  const [, , wallFrom = ''] = [`${query.from ?? '1900-01-01'}T00:00:00`, spanFrom, night?.from ?? ''].sort();
  const [wallUntil = ''] = [
    `${query.to ? shiftDate(query.to, 1) : '2101-01-01'}T00:00:00`,
    span?.until,
    night?.until,
  ].sort();
  const earliest = Date.parse(`${wallFrom}Z`) - WIDEST_OFFSET;
  const latest = Date.parse(`${wallUntil}Z`) + WIDEST_OFFSET;
  const includesOver = (query.from ?? night ?? query.past) && !span;
  const start = query.past ? '2101-01-01T00:00:00Z' : '1901-01-01T00:00:00Z';
  const [cursorTime, cursorId] = readCursor(query.cursor, timeAndId) ?? [start, FIRST_ID];
  return [
    viewerId,
    city?.id,
    city?.lat,
    city?.lng,
    city ? cellsAround(city, CITY_RADIUS_METERS) : [],
    query.venue,
    new Date(includesOver ? earliest : Math.max(earliest, now.getTime())),
    new Date(query.past ? Math.min(latest, now.getTime()) : latest),
    wallFrom,
    wallUntil,
    foldName(query.q ?? ''),
    cursorTime,
    cursorId,
  ];
}

/** Resolves to a page of shows, as JSON. */
export async function listShows(pool: pg.Pool, query: ShowsQuery, values: Values): Promise<string> {
  const { venue, mine, connections, past } = query;
  const narrowed = venue || mine || connections || past;
  const statement = narrowed ? build({ atVenue: Boolean(venue), mine, connections, past }) : cityShows;
  const [page] = await statement(pool, ...values);
  const next = page?.last_id ? writeCursor([page.last_start, page.last_id]) : null;
  return `{"items":${page?.items},"next":${JSON.stringify(next)}}`;
}
