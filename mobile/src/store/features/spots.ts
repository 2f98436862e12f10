/** Look-ups behind the map. Each takes `q`, so that none is kept for offline use. */
import type { Page, Place, Point, SpotClock } from '@music-social/core';
import { api } from '../api';

const pointParams = (q: string) => {
  const [lat, lng] = q.split(',');
  return { lat, lng };
};

/** Three decimals are about 100 m, so small moves of a pin ask nothing new. */
export const around = ({ lat, lng }: Point, decimals = 3) => ({
  q: `${lat.toFixed(decimals)},${lng.toFixed(decimals)}`,
});

export const spotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    venuesAround: build.query<Page<Place>, { q: string }>({
      query: ({ q }) => ({ url: '/places/nearby', params: { ...pointParams(q), meters: 5000 } }),
    }),
    venuesNamed: build.query<Page<Place>, { q: string; near: string }>({
      query: ({ q, near }) => ({ url: '/places', params: { q, ...pointParams(near) } }),
    }),
    spotClock: build.query<SpotClock, { q: string }>({
      query: ({ q }) => ({ url: '/time-zone', params: pointParams(q) }),
    }),
  }),
});
