/** How statements reach the database: planned once on each connection, and run again when that is safe. */
import type { PostgresPool, PostgresPoolClient, Transaction } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Db } from './database';
import { isBadConnection, isOutdatedPlan, isUndone } from './failures';
import type { Tables } from './tables';

const MAX_TRIES = 3;
// Lets the winner of a deadlock take the rows that it was waiting for.
const HEAD_START_MS = 25;
// Each connection keeps its plans for good. A statement with many values is a batch, and gets a plan to suit.
const MAX_NAMED_STATEMENTS = 1000;
const MAX_NAMED_VALUES = 20;

/** `work` must be one statement outside a transaction, or one whole transaction. */
export async function retrying<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (error) {
      if (tries === MAX_TRIES || !isUndone(error)) throw error;
      await sleep(tries * HEAD_START_MS);
    }
  }
}

/** `work` runs again if it loses a deadlock, so it may change nothing but the database. */
export const inTransaction = <Result>(db: Db, work: (trx: Transaction<Tables>) => Promise<Result>) =>
  retrying(() => db.transaction().execute(work));

/** The pool as Kysely uses it. Planning a short query costs more than running it. */
export function planningOnce(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameFor(text: string, values: unknown[]) {
    if (!values.length || values.flat().length > MAX_NAMED_VALUES) return undefined;
    if (!names.has(text) && named < MAX_NAMED_STATEMENTS) names.set(text, `statement-${named++}`);
    return names.get(text);
  }

  async function connect() {
    const client = await pool.connect();
    // A statement that we gave up on may still run. After a late `begin`, the connection's next user would
    // write into a transaction that nobody commits, so such a connection is never used again.
    let fault: Error | undefined;
    function query(text: string, values: unknown[]) {
      if (fault) return Promise.reject(fault);
      const run = () =>
        client.query({ name: nameFor(text, values), text, values }).catch((error: unknown) => {
          if (isOutdatedPlan(error)) names.delete(text);
          if (isBadConnection(error)) fault = error as Error;
          throw error;
        });
      return client.getTransactionStatus() === 'I' ? retrying(run) : run();
    }
    // Kysely's type also has a form of `query` for cursors, which are not in use.
    return { query, release: () => client.release(fault) } as unknown as PostgresPoolClient;
  }

  return { connect, end: () => pool.end() };
}
