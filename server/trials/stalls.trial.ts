import { once } from 'node:events';
import { type AddressInfo, connect as dial, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { connect, ok } from '../test/support/client';
import { clusterForSuite, history, startNode } from './support';

const cluster = await clusterForSuite();

/** A link to PostgreSQL that can hold back a connection's replies, from the moment that it sends some words. */
async function unreliableLink() {
  let trigger: string | undefined;
  let resume = () => {};
  const link = createServer((near) => {
    const far = dial(cluster.port, '127.0.0.1');
    near.on('error', () => far.destroy()).pipe(far);
    far.on('error', () => near.destroy()).pipe(near);
    near.on('data', (bytes) => {
      if (!trigger || !bytes.includes(trigger)) return;
      trigger = undefined;
      far.unpipe(near);
      resume = () => void far.pipe(near);
    });
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void link.close());
  await once(link, 'listening');
  return {
    port: (link.address() as AddressInfo).port,
    stallAt: (words: string) => void (trigger = words),
    resume: () => resume(),
  };
}

test('after PostgreSQL stalls as a transaction begins, later writes are kept', async () => {
  const direct = await cluster.newDatabase();
  const link = await unreliableLink();
  const { href } = Object.assign(new URL(direct.DATABASE_URL), { port: link.port });
  const node = await startNode({ DATABASE_URL: href, DATABASE_POOL_SIZE: '1' });
  const [ana, ben] = [await node.signUp('Ana'), await node.signUp('Ben')];
  const chat = `/connections/${(await connect(ana, ben)).id}/messages`;

  link.stallAt('begin');
  expect(await ana.post(chat, { body: 'Lost in the stall' })).toMatchObject({
    status: 503,
    body: { error: 'database_unavailable' },
  });
  link.resume();
  await ok(ana.patch('/me/settings', { listedAtShows: true }));
  const acknowledged = await ok(ana.get('/me'));
  await node.kill();

  const later = (await startNode(direct)).as(ana);
  expect(await ok(later.get('/me'))).toEqual(acknowledged);
  expect(await history(later, chat)).toEqual([]);
});
