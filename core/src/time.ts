import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment in a reply. Shows and meetups carry the offset of their place. */
export const timestamp = z.iso.datetime({ offset: true });

const NOT_A_TIME = 'Choose a date and time.';

/** A time in a request: with an offset, or with none to mean the place's wall clock. */
export const placeTime = z
  .string({ error: NOT_A_TIME })
  .max(40, NOT_A_TIME)
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)?$/, {
    error: NOT_A_TIME,
    abort: true,
  })
  .refine((text) => z.iso.datetime({ local: true }).safeParse(text.slice(0, 16)).success, {
    error: NOT_A_TIME,
    abort: true,
  })
  .refine((text) => text >= '1940' && text < '2100', 'Choose a year from 1940 to 2099.');
