/** Quick refusals that keep one node useful when it is asked for too much. */
import { MINUTE } from '@music-social/core';
import { batchedCallers } from '../db/batched';
import { unavailable } from './errors';
import { tooFast } from './rateLimit';
import type { Routes } from './routes';

export const MAX_WAITING = 1000;

/** Judges by the queue for the database. Event-loop delay would mistake one slow query for overload. */
export const shedLoad: Routes = (app, { pool }) => {
  app.addHook('onRequest', (_request, _reply, done) => {
    // While a connection is free, a batch of any size is about to be answered.
    if (!pool.waitingCount || pool.waitingCount + batchedCallers(pool) < MAX_WAITING) done();
    else done(unavailable('overloaded', 'The server is busy. Try again in a moment.'));
  });
};

/** Stops a runaway client. Counted in memory on each node, so that a write costs no extra query. */
export const limitWrites: Routes = (app, { clock, config }) => {
  const writes = new Map<string, number>();
  let countingSince = 0;

  app.addHook('onRequest', ({ method, session }, _reply, done) => {
    if (!session || method === 'GET' || method === 'HEAD') return done();
    const now = clock.now().getTime();
    if (Math.abs(now - countingSince) >= MINUTE) {
      writes.clear();
      countingSince = now;
    }
    const count = (writes.get(session.userId) ?? 0) + 1;
    writes.set(session.userId, count);
    done(count > config.writesPerMinute ? tooFast(countingSince + MINUTE - now) : undefined);
  });
};
