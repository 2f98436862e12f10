/** Values for the bad-input test: hostile ones, and ones that fit a JSON Schema. */
import fc from 'fast-check';

interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';
const asCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

const SORT_KEYS = [
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:60Z',
  '\0',
  '\ud800',
  '',
  1e99,
  -1,
  0.5,
  null,
];

export const hostileText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      'a\udc00',
      '\u202e\u200b',
      '\r\nX: y',
      'ﷺ'.repeat(200),
      '🎶'.repeat(200),
    ],
    ...[
      '%',
      '_',
      '\\',
      '%zz',
      '%00',
      "'; --",
      '{"a",',
      '<b>"',
      '.',
      '../..',
      '__proto__',
      'constructor',
      '!!!',
      '([',
    ],
    ...[
      'NaN',
      'Infinity',
      '-0',
      '1e999',
      '1e-400',
      '2147483648',
      '9'.repeat(30),
      'x'.repeat(5000),
      NO_SUCH_ID,
    ],
    ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30', '2027-13-01T25:61', '1940-01-01T00:00+23:59'],
    ...['2099-12-31T23:59:59.999999-23:59', '2031-03-30T02:30', '2031-10-26T02:30', '2031-01-01T20:00:99'],
  ),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...SORT_KEYS.flatMap((key) => [[key], [key, NO_SUCH_ID], [key, key, NO_SUCH_ID]]).map(asCursor),
  ),
);

export const hostile = fc.oneof(
  { weight: 3, arbitrary: hostileText },
  fc.constantFrom<unknown>(
    undefined,
    null,
    true,
    0,
    -1,
    90,
    -180,
    1e308,
    5e-324,
    2 ** 53,
    [],
    {},
    [null],
    [NO_SUCH_ID, NO_SUCH_ID],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Real values for a field of that name, which let a request get past its first check. */
type Known = (name: string) => unknown[] | undefined;

export function fitting(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, name, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        fitting(field, key, known),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(fitting(schema.items ?? {}, name, known), { maxLength: 3 });
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'number':
    case 'integer':
      return fc.integer({
        min: Math.max(schema.minimum ?? 0, -1e6),
        max: Math.min(schema.maximum ?? 90, 1e6),
      });
  }
  const real = known(name);
  if (real?.length) return fc.constantFrom(...real);
  if (schema.format === 'uuid') return fc.uuid();
  const longest = Math.min(schema.maxLength ?? 20, 2000);
  return fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
    fc.string({ unit: 'binary', minLength: longest, maxLength: longest }),
  );
}
