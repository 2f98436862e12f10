import { PING_INTERVAL, SECOND } from '@music-social/core';
import { prepared } from '../db/prepared';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { frameOf } from './events';

/** A reader this far behind is cut off, and catches up when it comes back. */
const MAX_UNSENT_BYTES = 512 * 1024;
const TIME_TO_READ_THE_REST = 5 * SECOND;

const findEndedSessions = prepared<{ id: string }, [string[]]>(
  'find-ended-sessions',
  /* sql */ `select id from unnest($1::uuid[]) given (id) where not exists (select from sessions s where s.id = given.id)`,
);

/** Ending a session also ends its streams at once. This catches any that the notice did not reach. */
export async function endOrphanedStreams({ events, pool }: Services): Promise<void> {
  const streams = [...events.everyStream()];
  if (!streams.length) return;
  const sessionIds = streams.map(({ sessionId }) => sessionId);
  const ended = new Set((await findEndedSessions(pool, sessionIds)).map(({ id }) => id));
  for (const stream of streams) if (ended.has(stream.sessionId)) stream.end();
}

export const streamRoutes: Routes = (app, services) => {
  const { events, clock, log } = services;
  let closing = false;

  // A named event, because phones' stream clients report neither comments nor a clean close.
  const ping = () => frameOf('ping', { now: clock.now().toISOString() });

  const heartbeat = setInterval(() => {
    const frame = ping();
    for (const stream of events.everyStream()) stream.write(frame);
    endOrphanedStreams(services).catch((err) => log.warn({ err }, "couldn't check streams' sessions"));
  }, PING_INTERVAL).unref();

  app.addHook('preClose', async () => {
    closing = true;
    clearInterval(heartbeat);
    events.endEveryStream();
  });

  app.get(
    '/stream',
    { exposeHeadRoute: false, schema: { summary: 'Server-sent events', produces: ['text/event-stream'] } },
    ({ session }, reply) => {
      const response = reply.hijack().raw;
      if (response.destroyed) return;
      response.writeHead(200, {
        'content-type': 'text/event-stream',
        'cache-control': 'no-store',
        'x-accel-buffering': 'no',
        'x-content-type-options': 'nosniff',
        connection: 'close',
      });
      if (closing) return void response.end();
      const stop = events.listen(session.userId, {
        sessionId: session.id,
        write(frame) {
          if (response.writableLength < MAX_UNSENT_BYTES) return void response.write(frame);
          stop();
          response.destroy();
        },
        end() {
          stop();
          response.setTimeout(TIME_TO_READ_THE_REST).end();
        },
      });
      response.on('close', stop).write(ping());
    },
  );
};
