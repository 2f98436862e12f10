import { DAY, ErrorBody, NearbyQuery, pageOf, Place, PlaceInput, PlacesQuery } from '@music-social/core';
import { inTransaction } from '../../db/statements';
import { Refusal } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { requireCity } from './area';
import { addVenue, nearbyPlaces, searchPlaces } from './venues';

const NEW_VENUES = { name: 'new-venues', max: 2000, per: DAY };

export const placeRoutes: Routes = (app, { db, clock }) => {
  app.get(
    '/places',
    {
      schema: {
        summary: 'Search venues by name',
        querystring: PlacesQuery,
        response: { 200: pageOf(Place) },
      },
    },
    ({ query }) => searchPlaces(db, query),
  );

  app.get(
    '/places/nearby',
    {
      schema: {
        summary: 'The venues closest to a point',
        querystring: NearbyQuery,
        response: { 200: pageOf(Place) },
      },
    },
    async ({ query }) => ({ items: await nearbyPlaces(db, query), next: null }),
  );

  app.post(
    '/places',
    {
      schema: {
        summary: 'Add a venue',
        body: PlaceInput,
        response: { 201: Place, 409: ErrorBody.extend({ existing: Place }) },
      },
    },
    async ({ session: { userId }, body }, reply) => {
      requireCity(body.cityId, 'cityId');
      await spend(db, clock.now(), NEW_VENUES, userId);
      const { place, added } = await inTransaction(db, (trx) => addVenue(trx, body, userId));
      if (!added)
        throw new Refusal(409, 'duplicate_venue', 'That venue is already listed.', { existing: place });
      return reply.code(201).send(place);
    },
  );
};
