/** Works out which of our venues a listing means. It never picks between two sites. */
import { distanceMeters, foldName, id, type Place, PlaceInput } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { OperatorError } from '../../operatorError';
import { findCity, nearestCity, searchCities } from '../cities/gazetteer';
import { inCity, selectPlaces } from '../shows/venues';
import type { Listing } from './listings';
import { type Report, Skip } from './report';
import { type ImportOptions, quoted } from './source';
import { venueAdder } from './venueAdder';

// A feed's pin for a large site can be well away from ours.
const SAME_SITE_METERS = 2000;
const MOST_NAME_PARTS = 6;

type Wanted = Pick<Listing, 'address' | 'point'> & { venue: string };

function readCity(text: string) {
  const [typedName = ''] = text.split(',');
  const found = searchCities(text, 1);
  const city = findCity(text) ?? found.find(({ name }) => foldName(name) === foldName(typedName));
  if (city) return city;
  const [{ name, region } = { name: 'Portland', region: 'Maine' }] = searchCities(typedName, 1);
  throw new OperatorError(`There is no city ${quoted(text)}. Write it like --city "${name}, ${region}".`);
}

function hasAddress({ address }: Place, wanted = ''): boolean {
  const [ours = '', theirs = ''] = [address ?? '', wanted].map((text) => foldName(text.split(',')[0] ?? ''));
  return ours !== '' && ours === theirs;
}

/** Two lists can pin one hall too far apart to be duplicates. */
const sameSite = (a: Place, b: Place) =>
  distanceMeters(a, b) <= SAME_SITE_METERS && (!a.address || !b.address || hasAddress(a, b.address));

const MOST_SHOWS_FIRST = sql`(select count(*) from shows where venue_id = venues.id) desc, id`;

export async function venueFinder(trx: Db, options: ImportOptions, report: Report) {
  const city = options.city ? readCity(options.city) : undefined;
  const add = venueAdder(trx);
  const places = city ? selectPlaces(trx).where(inCity(city)) : selectPlaces(trx);

  async function find({ venue, address, point }: Wanted): Promise<Place> {
    const byId =
      id.safeParse(venue).success && (await selectPlaces(trx).where('id', '=', venue).executeTakeFirst());
    if (byId) return byId;
    // A calendar gives "Name, street, town" as one text, and the name may hold commas too.
    const parts = venue.split(',');
    for (let length = Math.min(parts.length, MOST_NAME_PARTS); length > 0; length--) {
      const name = PlaceInput.shape.name.safeParse(parts.slice(0, length).join()).data;
      const named = name
        ? await places.where('name_key', '=', foldName(name)).orderBy(MOST_SHOWS_FIRST).execute()
        : [];
      const near = named.filter((place) => !point || distanceMeters(place, point) <= SAME_SITE_METERS);
      const addressed = near.filter((place) => hasAddress(place, address || parts[length]));
      const [match, ...others] = addressed.length ? addressed : near;
      if (!match) continue;
      if (others.every((other) => sameSite(match, other))) return match;
      const choices = [match, ...others]
        .slice(0, 8)
        .map((place) => `${place.id} (${place.address ?? nearestCity(place).name})`);
      throw new Skip(
        `Several venues are called ${quoted(match.name)}. Add --city, or --venue with an ID: ${choices.join(', ')}.`,
      );
    }
    if (!point)
      throw new Skip(
        `No venue is called ${quoted(venue)}${city ? ` in ${city.name}` : ''}. Import it or add it in the app first.`,
      );
    const [name, ...street] = address === undefined ? parts : [venue, address];
    const input = PlaceInput.parse({ name, address: street.join(), ...point, cityId: nearestCity(point).id });
    const { place, added } = await add(input);
    if (added) report.venuesAdded++;
    return place;
  }

  const fallback = options.venue
    ? await find({ venue: options.venue }).catch((error: unknown) => {
        throw error instanceof Skip ? new OperatorError(`--venue: ${error.message}`) : error;
      })
    : undefined;
  const known = new Map<string, Promise<Place>>();

  return async ({ venue, address, point }: Listing): Promise<Place> => {
    if (!venue) {
      if (!fallback) throw new Skip('The show names no venue. Give one with --venue.');
      return fallback;
    }
    if (fallback && foldName(venue) === foldName(fallback.name)) return fallback;
    const key = JSON.stringify([venue, address, point]);
    const place = known.get(key) ?? find({ venue, address, point });
    known.set(key, place);
    return place;
  };
}
