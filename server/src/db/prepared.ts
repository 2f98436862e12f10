import type pg from 'pg';

/** A query that each connection plans once. For the hot paths; the rest use Kysely. */
export function prepared<Row extends pg.QueryResultRow, Values extends unknown[]>(
  name: string,
  text: string,
) {
  const run = async (pool: pg.Pool, ...values: Values) =>
    (await pool.query<Row>({ name, text, values })).rows;
  return Object.assign(run, { text });
}
