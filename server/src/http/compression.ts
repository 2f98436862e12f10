import { constants, gzip } from 'node:zlib';
import type { Routes } from './routes';

/** Anything shorter fits in a few packets as it is. */
const MIN_LENGTH = 4096;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Shrinks long text for phones on a weak signal, but only while the node has time to spare. */
export const compressReplies: Routes = (app, { pool }) => {
  app.addHook('onSend', ({ headers }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < MIN_LENGTH) return done(null, payload);
    reply.header('vary', 'accept-encoding');
    if (pool.waitingCount || !ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')) return done(null, payload);
    gzip(payload, { level: constants.Z_BEST_SPEED }, (error, zipped) => {
      if (error) return done(error);
      reply.header('content-encoding', 'gzip');
      done(null, zipped);
    });
  });
};
