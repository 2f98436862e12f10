import {
  type City,
  CITY_RADIUS_METERS,
  foldName,
  id,
  type NearbyQuery,
  type Page,
  type Place,
  type PlaceInput,
  type PlacesQuery,
} from '@music-social/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../http/paging';
import { zoneAt } from '../../time/wallClock';
import { cellsAround, requireCity } from './area';

const SAME_VENUE_METERS = 200;
const PLACES_PER_PAGE = 30;

export const selectPlaces = (db: Db) =>
  db.selectFrom('venues').select(['id', 'name', 'address', 'lat', 'lng', 'time_zone as timeZone']);

const metersFrom = ({ lat, lng }: Pick<Place, 'lat' | 'lng'>) =>
  sql<number>`meters_apart(lat, lng, ${lat}, ${lng})`;

const within = (point: Pick<Place, 'lat' | 'lng'>, meters: number) =>
  sql<boolean>`(grid_cell(lat, lng) = any(${cellsAround(point, meters)}) and ${metersFrom(point)} <= ${meters})`;

export const inCity = (city: City) =>
  sql<boolean>`(city_id = ${city.id} or ${within(city, CITY_RADIUS_METERS)})`;

export const venueColumns = ({ name, address, lat, lng }: PlaceInput) => ({
  name,
  name_key: foldName(name),
  address: address || null,
  lat,
  lng,
});

/** Run in a transaction. Gives the existing venue when one of that name is within 200 m. */
export async function addVenue(
  trx: Db,
  input: PlaceInput,
  createdBy: string | null,
): Promise<{ place: Place; added: boolean }> {
  const columns = venueColumns(input);
  // There is no row to lock yet, so people adding the same name take turns on the name.
  await sql`select pg_advisory_xact_lock(hashtext('venue'), hashtext(${columns.name_key}) & 255)`.execute(
    trx,
  );
  const existing = await selectPlaces(trx)
    .where('name_key', '=', columns.name_key)
    .where(within(input, SAME_VENUE_METERS))
    .orderBy(metersFrom(input))
    .executeTakeFirst();
  if (existing) return { place: existing, added: false };
  const place = await trx
    .insertInto('venues')
    .values({ ...columns, time_zone: zoneAt(input), city_id: input.cityId, created_by: createdBy })
    .returning(['id', 'name', 'address', 'lat', 'lng', 'time_zone as timeZone'])
    .executeTakeFirstOrThrow();
  return { place, added: true };
}

/**
 * Nearest first when a point is given. Otherwise by name, with names that begin with the search first.
 * The cursor names a venue, since names can be long.
 */
export async function searchPlaces(
  db: Db,
  { q = '', city: cityId, lat, lng, cursor }: PlacesQuery,
): Promise<Page<Place>> {
  const key = foldName(q);
  const sortKey =
    lat !== undefined && lng !== undefined
      ? sql`${metersFrom({ lat, lng })}, id`
      : sql`not starts_with(name_key, ${key}), name_key, id`;
  const [after] = readCursor(cursor, z.tuple([id])) ?? [];
  let places = selectPlaces(db).where(sql<boolean>`strpos(name_key, ${key}) > 0`);
  if (cityId) places = places.where(inCity(requireCity(cityId, 'city')));
  if (after)
    places = places.where(sql<boolean>`(${sortKey}) > (select ${sortKey} from venues where id = ${after})`);
  const rows = await places
    .orderBy(sortKey)
    .limit(PLACES_PER_PAGE + 1)
    .execute();
  return toPage(
    rows,
    PLACES_PER_PAGE,
    (place) => [place.id],
    (place) => place,
  );
}

export const nearbyPlaces = (db: Db, { meters = 2000, ...point }: NearbyQuery): Promise<Place[]> =>
  selectPlaces(db)
    .where(within(point, meters))
    .orderBy(metersFrom(point))
    .orderBy('id')
    .limit(PLACES_PER_PAGE)
    .execute();
