/** The layer that makes the real server a stand-in: tests read its mail and tell it to misbehave. */
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { App } from '../../src/http/routes';
import type { Mail } from '../../src/mail/mailer';
import type { Fault } from './client';

const REFUSALS: Record<number, object> = {
  401: { error: 'signed_out', message: 'Sign in to continue.' },
  403: { error: 'cannot_connect', message: "Couldn't connect." },
  409: { error: 'conflict', message: 'That already exists.' },
};
const FAILURE = { error: 'server_error', message: 'Something went wrong on our side. Try again.' };

export function addStandIn(app: App, mail: Mail[]): void {
  let faults: Fault[] = [];
  const doomed = new WeakSet<FastifyRequest>();
  const hidden = { config: { access: 'public' }, schema: { hide: true } } as const;

  app.get('/__test/mail', hidden, async () => mail);
  app.post('/__test/faults', hidden, async ({ body }) => faults.push(body as Fault));
  app.delete('/__test/faults', hidden, async () => (faults = []));

  app.addHook('onRequest', async (request, reply) => {
    const fault = faults.find(
      ({ route, token, times = 1 }) =>
        times > 0 &&
        route === `${request.method} ${request.routeOptions.url}` &&
        (!token || request.headers.authorization === `Bearer ${token}`),
    );
    if (!fault) return;
    fault.times = (fault.times ?? 1) - 1;
    if (fault.delay) await sleep(fault.delay);
    if (fault.drop === 'reply') doomed.add(request);
    if (fault.drop === 'request') reply.hijack().raw.destroy();
    if (fault.status) return reply.code(fault.status).send(REFUSALS[fault.status] ?? FAILURE);
  });

  app.addHook('onSend', async (request) => {
    if (doomed.has(request)) request.raw.socket.destroy();
  });
}
