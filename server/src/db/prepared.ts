import type pg from 'pg';
import { isPassingFailure } from './failures';
import { retrying } from './statements';

/** A query with a fixed text, for the hot paths. The rest are built with Kysely. */
export function prepared<Row extends pg.QueryResultRow, Values extends unknown[]>(
  name: string,
  text: string,
) {
  async function run(pool: pg.Pool, ...values: Values) {
    // Not pool.query, which throws the connection and its plans away after any refused statement.
    const client = await pool.connect();
    try {
      const { rows } = await retrying(() => client.query<Row>({ name, text, values }));
      client.release();
      return rows;
    } catch (error) {
      client.release(isPassingFailure(error));
      throw error;
    }
  }
  return Object.assign(run, { text });
}
