import { bearingDegrees, distanceMeters, EARTH_RADIUS_METERS, type Point } from '@music-social/core';

const WINDS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** Closer than this, two points are the same place to someone standing there. */
const SAME_PLACE_METERS = 5;

function distanceLabel(meters: number): string {
  if (meters < 995) return `${Math.round(meters / 5) * 5} m`;
  return `${(meters / 1000).toLocaleString('en', { maximumFractionDigits: meters < 10_000 ? 1 : 0 })} km`;
}

/** `120 m north-east`, or nothing when there is no way to go. */
export function wayLabel(from: Point, to: Point): string | undefined {
  const meters = distanceMeters(from, to);
  if (meters < SAME_PLACE_METERS) return undefined;
  return `${distanceLabel(meters)} ${WINDS[Math.round(bearingDegrees(from, to) / 45) % 8]}`;
}

/** A map that is dragged round the world counts on past 180°. */
export const onTheGlobe = ({ lat, lng }: Point): Point => ({
  lat: Math.max(-90, Math.min(90, lat)),
  lng: Math.abs(lng) > 180 ? ((((lng + 180) % 360) + 360) % 360) - 180 : lng,
});

export function stepped({ lat, lng }: Point, northMeters: number, eastMeters: number): Point {
  const degree = (EARTH_RADIUS_METERS * Math.PI) / 180;
  return onTheGlobe({
    lat: lat + northMeters / degree,
    lng: lng + eastMeters / degree / Math.cos((lat * Math.PI) / 180),
  });
}

/** Reads `52.511, 13.443`, as maps apps copy it. */
export function readCoordinates(text: string): Point | undefined {
  const [, first, second] = /^\s*\(?(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\)?\s*$/.exec(text) ?? [];
  const [lat, lng] = [Number(first), Number(second)];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export const coordinatesLabel = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
