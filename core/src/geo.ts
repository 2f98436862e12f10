import { z } from 'zod';

// Within a hair of zero, the database's distance formula would underflow.
const withoutDust = (degrees: number) => (Math.abs(degrees) < 1e-9 ? 0 : degrees);

export const latitude = z.number({ error: 'Choose a spot.' }).min(-90).max(90).overwrite(withoutDust);
export const longitude = z.number({ error: 'Choose a spot.' }).min(-180).max(180).overwrite(withoutDust);

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceMeters(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction to set off in: degrees clockwise from north. */
export function bearingDegrees(from: Point, to: Point): number {
  const across = radians(to.lng - from.lng);
  const east = Math.sin(across) * Math.cos(radians(to.lat));
  const north =
    Math.cos(radians(from.lat)) * Math.sin(radians(to.lat)) -
    Math.sin(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.cos(across);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
