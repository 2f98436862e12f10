import { distanceMeters, type Point } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { around, spotsApi } from '../store/features/spots';

/** How far a venue lends its name to a spot. */
const [AT_METERS, NEAR_METERS] = [40, 1000];

/** The venues around a point, and the name that they suggest for it. `venue` wins over another in its building. */
export function useSurroundings(point?: Point, venue?: Point & { name: string }) {
  const nearby = spotsApi.useVenuesAroundQuery(point ? around(point) : skipToken).data?.items;
  const [nearest] = [...(venue ? [venue] : []), ...(nearby ?? [])]
    .map((place) => ({ ...place, meters: point ? distanceMeters(place, point) : Infinity }))
    .filter(({ meters }) => meters <= NEAR_METERS)
    .sort((a, b) => a.meters - b.meters);
  const suggested = nearest ? (nearest.meters <= AT_METERS ? nearest.name : `Near ${nearest.name}`) : '';
  return { nearby, nearest, suggested };
}
