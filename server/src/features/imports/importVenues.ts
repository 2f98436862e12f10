import { PlaceInput } from '@music-social/core';
import type { Db } from '../../db/database';
import { OperatorError } from '../../operatorError';
import { zoneAt } from '../../time/wallClock';
import { nearestCity } from '../cities/gazetteer';
import { venueColumns } from '../shows/venues';
import { differs } from '../shows/writes';
import { writeAddress } from './address';
import { COORDINATE_NAMES, readPoint, type Row } from './columns';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { allOrNothing, type Report, Skip } from './report';
import { type ImportOptions, quoted, type Source } from './source';
import { venueAdder } from './venueAdder';

const NAMES = {
  name: ['venue name', 'name', 'venue', 'title', 'place name', 'place', 'location', 'label'],
  address: ['address', 'full address', 'addr:full', 'street address', 'venue address', 'address 1'],
  street: ['addr:street', 'street'],
  number: ['addr:housenumber', 'house number'],
  postcode: ['addr:postcode', 'postcode', 'postal code', 'zip', 'zip code'],
  town: ['addr:city', 'city', 'town'],
  ...COORDINATE_NAMES,
};
type VenueRow = Row<keyof typeof NAMES>;

export function readVenues({ format, text }: Source, options: ImportOptions): VenueRow[] {
  if (format === 'ics') throw new OperatorError('This is a calendar. Venues come from CSV or GeoJSON.');
  if (format === 'geojson') return readGeoJson(text, NAMES, options.column);
  return readCsv(text, { names: NAMES, required: [['name'], ['lat'], ['lng']] }, options).rows;
}

function readVenue(row: VenueRow): PlaceInput {
  const { name, address, ...parts } = row.read();
  if (!name) throw new Skip('The venue has no name.');
  const point = readPoint(parts);
  if (!point) throw new Skip(`${quoted(name)} has no coordinates.`);
  const { id: cityId, country } = nearestCity(point);
  return PlaceInput.parse({ name, address: address || writeAddress(parts, country), ...point, cityId });
}

export function importVenues(
  db: Db,
  rows: VenueRow[],
  options: ImportOptions,
  report: Report,
): Promise<void> {
  const linesByVenue = new Map<string, number>();

  async function save(trx: Db, add: ReturnType<typeof venueAdder>, row: VenueRow) {
    const input = readVenue(row);
    const { place, added } = await add(input);
    const earlier = linesByVenue.get(place.id);
    if (earlier) throw new Skip(`${quoted(input.name)} is the same venue as on line ${earlier}.`);
    linesByVenue.set(place.id, row.line);
    if (added) return 'added';
    // A venue stays in its zone, since its shows' times are written in it.
    const { lat, lng } = zoneAt(input) === place.timeZone ? input : place;
    const wanted = { name: input.name, address: input.address || place.address, lat, lng };
    if (!differs(place, wanted)) return 'unchanged';
    await trx
      .updateTable('venues')
      .set(venueColumns({ ...input, ...wanted }))
      .where('id', '=', place.id)
      .execute();
    return 'updated';
  }

  return allOrNothing(db, options.dryRun, async (trx) => {
    const add = venueAdder(trx);
    for (const [index, row] of rows.entries()) {
      const outcome = await report.attempt(row.line, () => save(trx, add, row));
      if (outcome) report[outcome]++;
      report.step(`Saved ${index + 1} of ${rows.length} rows`);
    }
  });
}
