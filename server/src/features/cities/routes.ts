import { City, latitude, longitude, pageOf, searchText } from '@music-social/core';
import { z } from 'zod';
import type { Routes } from '../../http/routes';
import { nearestCity, searchCities } from './gazetteer';

export const cityRoutes: Routes = (app) => {
  app.get(
    '/cities',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Search cities, largest first',
        querystring: z.object({ q: searchText.default('') }),
        response: { 200: pageOf(City) },
      },
    },
    async ({ query }) => ({ items: searchCities(query.q, 20), next: null }),
  );

  // A POST keeps the position out of proxies' logs. It is not stored.
  app.post(
    '/cities/nearest',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The city that a position belongs to',
        body: z.object({ lat: latitude, lng: longitude }),
        response: { 200: City },
      },
    },
    async ({ body }) => nearestCity(body),
  );
};
