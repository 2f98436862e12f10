/** Finds fields under the names that files usually give them. */
import { foldName, type Point } from '@music-social/core';
import { OperatorError } from '../../operatorError';
import { Skip } from './report';
import { quoted } from './source';

/** Each field's usual names, the likeliest first. */
export type Vocabulary<Field extends string> = Record<Field, string[]>;

export interface Row<Field extends string> {
  line: number;
  /** Throws a Skip when the row is malformed. A field that the file lacks is left out. */
  read(): Partial<Record<Field, string>>;
}

export const COORDINATE_NAMES = {
  lat: ['lat', 'latitude', 'venue lat', 'venue latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'venue lng', 'venue longitude', 'x'],
};

/** Applies `--column field=Header`. A mapped header is read as nothing else, and `field=` leaves a field unread. */
export function withMappings<Field extends string>(
  usual: Vocabulary<Field>,
  mappings: string[] = [],
): Vocabulary<Field> {
  const fields = Object.keys(usual) as Field[];
  const mapped = new Map<Field, string>();
  for (const mapping of mappings) {
    const [, name = '', header = ''] = /^([^=]*)=(.*)$/.exec(mapping) ?? [];
    const field = fields.find((known) => foldName(known) === foldName(name));
    if (!field)
      throw new OperatorError(`Write --column FIELD=HEADER, where FIELD is one of: ${fields.join(', ')}.`);
    mapped.set(field, foldName(header));
  }
  const taken = new Set(mapped.values());
  const namesOf = (field: Field) => {
    const header = mapped.get(field);
    if (header !== undefined) return header ? [header] : [];
    return usual[field].map(foldName).filter((name) => !taken.has(name));
  };
  return Object.fromEntries(fields.map((field) => [field, namesOf(field)])) as Vocabulary<Field>;
}

export function requireMapped(headers: string[], mappings: string[] = []): void {
  const keys = new Set(['', ...headers.map(foldName)]);
  const absent = mappings.find((mapping) => !keys.has(foldName(mapping.slice(mapping.indexOf('=') + 1))));
  if (absent) throw new OperatorError(`No column matches --column ${quoted(absent)}.`);
}

/** Where each field is among the headers. A note in brackets, as in `Start (local)`, is ignored. */
export function locate<Field extends string>(
  vocabulary: Vocabulary<Field>,
  headers: string[],
): Map<Field, number> {
  const spellings = [headers.map(foldName), headers.map((header) => foldName(header.replace(/[([].*/s, '')))];
  const places = new Map<Field, number>();
  for (const field of Object.keys(vocabulary) as Field[]) {
    const place = vocabulary[field]
      .flatMap((name) => spellings.map((keys) => keys.indexOf(name)))
      .find((index) => index >= 0);
    if (place !== undefined) places.set(field, place);
  }
  return places;
}

function readDegrees(text: string, [positive, negative]: string, limit: number): number {
  const tidy = text.normalize('NFKC').replace(/[\s°]/g, '').replace('−', '-').replace(',', '.').toUpperCase();
  const [, digits, side] =
    new RegExp(`^([+-]?(?:\\d+(?:\\.\\d*)?|\\.\\d+)(?:E[+-]?\\d+)?)([${positive}${negative}]?)$`).exec(
      tidy,
    ) ?? [];
  const degrees = side === negative ? -Math.abs(Number(digits)) : Number(digits);
  if (Math.abs(degrees) <= limit) return degrees;
  throw new Skip(`${quoted(text)} isn't a ${limit === 90 ? 'latitude' : 'longitude'} in decimal degrees.`);
}

export function readPoint({ lat, lng }: { lat?: string; lng?: string }): Point | undefined {
  if (!lat || !lng) return undefined;
  const point = { lat: readDegrees(lat, 'NS', 90), lng: readDegrees(lng, 'EW', 180) };
  // Exports write 0, 0 for a position that they don't know.
  return point.lat || point.lng ? point : undefined;
}
