import { z } from 'zod';
import { artistName } from '../accounts';
import { cityId } from '../cities';
import { latitude, longitude } from '../geo';
import { flag, id, pageQuery } from '../http';
import { line, searchText } from '../text';
import { placeTime } from '../time';
import { hasOffset } from './schedule';
import { AttendanceStatus } from './schemas';

/** A city's shows are those this close to its centre, and those at venues that were added for it. */
export const CITY_RADIUS_METERS = 40_000;
export const MAX_SHOW_DAYS = 60;
export const END_BEFORE_START = 'The end must be after the start.';

export const PlaceInput = z.object({
  name: line({ max: 200, required: "Enter the venue's name." }),
  address: line({ max: 300 }).nullish(),
  lat: latitude,
  lng: longitude,
  cityId,
});
export type PlaceInput = z.infer<typeof PlaceInput>;

const CHOOSE_VENUE = 'Choose a venue.';

const ShowFields = z.object({
  artist: artistName,
  venuePlaceId: z.guid({ error: CHOOSE_VENUE }).toLowerCase(),
  startsAt: placeTime,
  endsAt: placeTime.nullish(),
  stage: line({ max: 100 }).nullish(),
  distinct: z
    .boolean()
    .optional()
    .describe('"It\'s a different show": allowed when the start or stage differs'),
});

// Times with an offset are compared by the server, which knows the venue's zone.
export const ShowInput = ShowFields.refine(
  ({ startsAt, endsAt }) => !endsAt || hasOffset(startsAt) || hasOffset(endsAt) || endsAt > startsAt,
  { path: ['endsAt'], error: END_BEFORE_START },
);
export type ShowInput = z.infer<typeof ShowInput>;

export const ShowChanges = ShowFields.extend({ cancelled: z.boolean() }).partial();
export type ShowChanges = z.infer<typeof ShowChanges>;

export const AttendanceInput = z.object({
  status: z.enum(AttendanceStatus.options, { error: 'Choose going, interested or attended.' }).nullable(),
});
export type AttendanceInput = z.infer<typeof AttendanceInput>;

const NOT_A_DATE = 'Enter a date like 2027-10-31.';
const date = z.iso.date({ error: NOT_A_DATE }).refine((text) => text > '1000' && text < '9999', NOT_A_DATE);

export const ShowsQuery = pageQuery
  .extend({
    city: cityId.optional().describe('Your home city, unless this or a venue is given'),
    venue: id.optional(),
    from: date.optional().describe('A date at the venue. Without it: running and upcoming shows'),
    to: date.optional().describe('A date at the venue, inclusive'),
    night: date.optional().describe('From 06:00 on that date at the venue to 06:00 on the next'),
    when: z.enum(['tonight', 'weekend']).optional(),
    q: searchText.optional().describe("Part of the artist's or the venue's name"),
    mine: flag.describe('Only your plans'),
    connections: flag.describe('Only shows that a connection is going to'),
    past: flag.describe('Only shows that have started, newest first'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: END_BEFORE_START });
export type ShowsQuery = z.infer<typeof ShowsQuery>;

const numeric = (schema: z.ZodNumber) => z.string().trim().min(1).transform(Number).pipe(schema);

export const PlacesQuery = pageQuery.extend({
  q: searchText.optional(),
  city: cityId.optional(),
  lat: numeric(latitude).optional().describe('With `lng`: nearest to that point first'),
  lng: numeric(longitude).optional(),
});
export type PlacesQuery = z.infer<typeof PlacesQuery>;

export const NearbyQuery = z.object({
  lat: numeric(latitude),
  lng: numeric(longitude),
  meters: numeric(z.number().positive().max(50_000)).optional().describe('2,000 unless given'),
});
export type NearbyQuery = z.infer<typeof NearbyQuery>;

export const AttendeesQuery = pageQuery.extend({
  strangers: flag.describe('Leave out you and your connections'),
});
export const JournalQuery = pageQuery.extend({ venue: id.optional() });
