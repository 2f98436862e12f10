import { z } from 'zod';

const CHOOSE = 'Choose a city from the list.';

/** A GeoNames ID. */
export const cityId = z.string({ error: CHOOSE }).regex(/^\d{1,9}$/, CHOOSE);

export const City = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string().describe('ISO 3166 alpha-2'),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type City = z.infer<typeof City>;

export const describeCity = (city: City) => [city.name, city.region, city.country].filter(Boolean).join(', ');
