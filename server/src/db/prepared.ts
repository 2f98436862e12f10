import type pg from 'pg';
import { isPassingFailure } from './failures';

/** A query that each connection plans once. For the hot paths; the rest use Kysely. */
export function prepared<Row extends pg.QueryResultRow, Values extends unknown[]>(
  name: string,
  text: string,
) {
  async function run(pool: pg.Pool, ...values: Values) {
    // Not pool.query, which throws the connection and its plans away after any refused statement.
    const client = await pool.connect();
    try {
      const { rows } = await client.query<Row>({ name, text, values });
      client.release();
      return rows;
    } catch (error) {
      client.release(isPassingFailure(error));
      throw error;
    }
  }
  return Object.assign(run, { text });
}
