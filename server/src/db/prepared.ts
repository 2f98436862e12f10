import type pg from 'pg';
import { isBadConnection, isOutdatedPlan } from './failures';
import { retrying } from './statements';

// Part of each name. It moves on when a migration outdates a plan, so that every connection plans afresh.
let generation = 0;

/** A query with a fixed text, for the hot paths. The rest are built with Kysely. */
export function prepared<Row extends pg.QueryResultRow, Values extends unknown[]>(
  name: string,
  text: string,
) {
  async function run(pool: pg.Pool, ...values: Values) {
    // Not pool.query, which throws the connection and its plans away after any refused statement.
    const client = await pool.connect();
    const query = () =>
      client.query<Row>({ name: `${name}#${generation}`, text, values }).catch((error: unknown) => {
        if (isOutdatedPlan(error)) generation++;
        throw error;
      });
    try {
      const { rows } = await retrying(query);
      client.release();
      return rows;
    } catch (error) {
      client.release(isBadConnection(error));
      throw error;
    }
  }
  return Object.assign(run, { text });
}
