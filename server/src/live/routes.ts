import { PING_INTERVAL } from '@music-social/core';
import type { Routes } from '../http/routes';
import { frameOf } from './events';

export const streamRoutes: Routes = (app, { events, clock }) => {
  // A named event, because phones' stream clients report neither comments nor a clean close.
  const ping = () => frameOf('ping', { now: clock.now().toISOString() });

  const heartbeat = setInterval(() => {
    const frame = ping();
    for (const stream of events.everyStream()) stream.write(frame);
  }, PING_INTERVAL).unref();

  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    for (const stream of events.everyStream()) stream.end();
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
      });
      const stop = events.listen(session.userId, {
        sessionId: session.id,
        write: (frame) => response.write(frame),
        end() {
          stop();
          response.end();
        },
      });
      response.on('close', stop).write(ping());
    },
  );
};
