import type { PlaceInput } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { addVenue } from '../shows/venues';

const FIRST_RECOUNT = 128;

/**
 * Adds venues in one long transaction. A look-up that was planned while the table was small would read all
 * of it for every row, so the planner is given fresh figures each time the additions double.
 */
export function venueAdder(trx: Db) {
  let added = 0;
  let recountAt = FIRST_RECOUNT;
  return async (input: PlaceInput) => {
    const result = await addVenue(trx, input, null);
    if (result.added && ++added === recountAt) {
      recountAt *= 2;
      await sql`analyze venues`.execute(trx);
    }
    return result;
  };
}
