/**
 * Refreshing a long list in one request. Both sides cut their copy into runs and fingerprint each run,
 * and the server sends only the runs that the phone lacks. It keeps no record, so nothing can be missed.
 */
import { z } from 'zod';

/** The lists that can grow long on a phone, with the name of each one's cursor. */
export const LONG_LISTS = {
  '/connections': 'cursor',
  '/shows': 'cursor',
  '/me/plans': 'cursor',
  '/journal': 'cursor',
  '/pulse': 'before',
  '/me/posts': 'before',
} as const;
export type LongList = keyof typeof LONG_LISTS;

export const MAX_CATCH_UP_PAGES = 100;
/** This many fit in an address that any proxy accepts. */
export const MAX_HELD_RUNS = 400;
const FINGERPRINT_LENGTH = 14;
const USUAL_RUN_LENGTH = 32;

export const CatchUpQuery = z.object({
  list: z.enum(Object.keys(LONG_LISTS) as LongList[]),
  query: z.string().max(2000).optional().describe("The list's own query string"),
  pages: z.coerce.number().int().min(1).max(MAX_CATCH_UP_PAGES),
  held: z
    .string()
    .max(MAX_HELD_RUNS * (FINGERPRINT_LENGTH + 1))
    .optional()
    .describe('The fingerprints of the runs that you hold, joined by dots'),
});

export const CaughtUp = z.object({
  runs: z.array(z.union([z.string(), z.array(z.unknown())])).describe('Each is a held fingerprint, or rows'),
  pages: z.number(),
  next: z.string().nullable(),
});
export type CaughtUp = z.infer<typeof CaughtUp>;

/** Two 32-bit multiplicative hashes. A phone runs this over a megabyte, where SHA-256 would take seconds. */
function fingerprint(text: string): string {
  let [one, other] = [0x811c9dc5, 0x1b873593];
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    one = Math.imul(one ^ unit, 0x01000193);
    other = Math.imul(other ^ (other >>> 15) ^ unit, 0x5bd1e995);
  }
  const digits = (hash: number) => (hash >>> 0).toString(36).padStart(FINGERPRINT_LENGTH / 2, '0');
  return digits(one) + digits(other);
}

// Rows are never changed in place, so each is read once.
const knownRows = new WeakMap<object, string>();

function fingerprintRow(row: object): string {
  const known = knownRows.get(row) ?? fingerprint(JSON.stringify(row));
  knownRows.set(row, known);
  return known;
}

const endsRun = (rowPrint: string) => parseInt(rowPrint.slice(1, 6), 36) % USUAL_RUN_LENGTH === 0;

/** A row's own content decides whether a run ends there, so adding or removing one disturbs no other run. */
export function cutIntoRuns<Row extends object>(rows: Row[]): { fingerprint: string; rows: Row[] }[] {
  const prints = rows.map(fingerprintRow);
  const runs = [];
  let start = 0;
  for (const [index, print] of prints.entries()) {
    if (!endsRun(print) && index < rows.length - 1) continue;
    const end = index + 1;
    runs.push({ fingerprint: fingerprint(prints.slice(start, end).join()), rows: rows.slice(start, end) });
    start = end;
  }
  return runs;
}
