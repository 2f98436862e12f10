import { z } from 'zod';
import { OperatorError } from '../../operatorError';
import { locate, requireMapped, type Row, type Vocabulary, withMappings } from './columns';
import { Skip } from './report';
import { lineFinder, plainText } from './source';

const Document = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) })
    .transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

const Shape = z.object({ coordinates: z.array(z.unknown()).optional() });
const Feature = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: Shape.extend({ geometries: z.array(Shape).optional() }).nullish(),
});

const DEEPEST_NESTING = 3;

// Files converted from a spreadsheet often quote their numbers.
const isNumeric = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');

function positionsIn(coordinates: unknown, depth = 0): [lng: number, lat: number][] {
  if (!Array.isArray(coordinates) || depth > DEEPEST_NESTING) return [];
  const [lng, lat] = coordinates as unknown[];
  if (isNumeric(lng) && isNumeric(lat)) return [[Number(lng), Number(lat)]];
  return coordinates.flatMap((part) => positionsIn(part, depth + 1));
}

const middle = (values: number[]) =>
  (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;

function parseFeatures(text: string): unknown[] {
  try {
    return Document.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof SyntaxError ? error.message : 'it is neither a FeatureCollection nor a Feature';
    throw new OperatorError(`This file isn't GeoJSON: ${cause}.`);
  }
}

const propertyNames = (feature: unknown) => Object.keys(Feature.safeParse(feature).data?.properties ?? {});

/** A feature's properties are its columns. Its position is the middle of its geometry. */
export function readGeoJson<Field extends string>(
  text: string,
  names: Vocabulary<Field>,
  mappings?: string[],
): Row<Field | 'lat' | 'lng'>[] {
  const vocabulary = withMappings(names, mappings);
  const features = parseFeatures(text);
  if (mappings) requireMapped([...new Set(features.flatMap(propertyNames))], mappings);
  const lineAt = lineFinder(text);
  const lines = Array.from(text.matchAll(/"type"\s*:\s*"Feature"/g), ({ index }) => lineAt(index));
  return features.map((feature, index) => ({
    line: lines[index] ?? 1,
    read() {
      const { properties, geometry } = Feature.parse(feature);
      const shapes = geometry?.geometries ?? [geometry];
      const positions = shapes.flatMap((shape) => positionsIn(shape?.coordinates));
      if (!positions.length) throw new Skip(`Feature ${index + 1} has no coordinates.`);
      const cells = Object.entries(properties ?? {}).filter(
        ([, value]) => typeof value === 'string' || typeof value === 'number',
      );
      const places = locate(
        vocabulary,
        cells.map(([key]) => key),
      );
      return Object.fromEntries([
        ...[...places].map(([field, place]) => [field, plainText(String(cells[place]?.[1]))]),
        ['lat', String(middle(positions.map(([, lat]) => lat)))],
        ['lng', String(middle(positions.map(([lng]) => lng)))],
      ]) as Partial<Record<Field | 'lat' | 'lng', string>>;
    },
  }));
}
