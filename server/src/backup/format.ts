/**
 * A backup is gzipped lines of JSON: a header, then each table's heading followed by lines of its rows,
 * then a trailer. A row is an array of values in PostgreSQL's text form, which every version reads.
 */
import { z } from 'zod';

export const FORMAT = 'music-social-backup';
export const FORMAT_VERSION = 1;

export const Header = z.object({
  format: z.literal(FORMAT),
  version: z.number(),
  /** The schema that the rows fit. */
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof Header>;

export const Heading = z.object({ table: z.string(), columns: z.array(z.string()) });
export type Heading = z.infer<typeof Heading>;

export const Trailer = z.object({ rows: z.number(), sequences: z.record(z.string(), z.string()) });
export type Trailer = z.infer<typeof Trailer>;
