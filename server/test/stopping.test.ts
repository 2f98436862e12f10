import { EventEmitter, once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { startServer } from './support/server';

/** A request that waits ahead of its session look-up until it is released. */
async function heldRequest(path) {
  const steps = new EventEmitter();
  const logged = vi.fn();
  const server = await startServer({ LOG_LEVEL: 'silent' }, (app) => {
    app.addHook('onRequest', async (request) => {
      if (request.url !== path) return;
      request.log = Object.create(request.log, { error: { value: logged } });
      steps.emit('arrived');
      await once(steps, 'released');
    });
    app.addHook('onSend', async (_request, reply) => void steps.emit('answered', reply.statusCode));
    app.addHook('preClose', async () => void steps.emit('closing'));
  });
  const sam = await server.signUp();
  const reply = sam.get(path);
  await once(steps, 'arrived');
  return { server, steps, reply, logged };
}

test('a catch-up that a shutdown overtakes is told to try again', async () => {
  const { server, steps, reply, logged } = await heldRequest('/catch-up?list=/pulse&pages=2');
  steps.once('closing', () => steps.emit('released'));
  const closed = server.app.close();
  expect(await reply).toMatchObject({ status: 503, body: { error: 'stopping' } });
  expect(logged).not.toHaveBeenCalled();
  server.app.server.closeAllConnections();
  await closed;
  await server.stop();
});

test('a request that outlives its caller and the pool logs no fault', async () => {
  const { server, steps, reply, logged } = await heldRequest('/pulse');
  await Promise.all([expect(reply).rejects.toThrow(), server.stop()]);
  steps.emit('released');
  expect(await once(steps, 'answered')).toEqual([503]);
  expect(logged).not.toHaveBeenCalled();
});
