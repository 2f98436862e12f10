import { idParams, JournalEntry, JournalQuery, JournalVenue, noContent, pageOf } from '@music-social/core';
import { inTransaction } from '../../db/statements';
import type { Routes } from '../../http/routes';
import { deleteEntry, listJournal, listJournalVenues } from './journal';

export const journalRoutes: Routes = (app, { db, pool, clock }) => {
  app.get(
    '/journal',
    {
      schema: {
        summary: 'Shows you went to and the people you met there, newest first',
        querystring: JournalQuery,
        response: { 200: pageOf(JournalEntry) },
      },
    },
    ({ session, query }) => listJournal(pool, session.userId, clock.now(), query),
  );

  app.get(
    '/journal/venues',
    {
      schema: {
        summary: 'Every venue in your journal, for the map',
        response: { 200: pageOf(JournalVenue) },
      },
    },
    async ({ session }) => ({
      items: await listJournalVenues(pool, session.userId, clock.now()),
      next: null,
    }),
  );

  app.delete(
    '/journal/:id',
    {
      schema: {
        summary: "Take a show out of your journal, by the show's ID",
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ session, params }, reply) => {
      await inTransaction(db, (trx) => deleteEntry(trx, session.userId, params.id));
      return reply.code(204).send();
    },
  );
};
