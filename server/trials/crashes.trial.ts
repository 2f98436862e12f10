import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { connect } from '../test/support/client';
import { clusterForSuite, history, newFolder, QUICK, startNode } from './support';

const ROUNDS = QUICK ? 2 : 20;
const WRITERS = 8;

const cluster = await clusterForSuite();

test.each(['the embedded database', 'PostgreSQL'])(
  `${ROUNDS} rounds of kill -9 during writes on %s lose no acknowledged write`,
  async (database) => {
    const onPostgres = database === 'PostgreSQL';
    const node = await startNode(onPostgres ? await cluster.newDatabase() : { DATA_DIR: newFolder() });
    const reader = await node.signUp('Reader');
    const writers = [];
    while (writers.length < WRITERS) {
      const member = await node.signUp('Writer');
      const { id } = await connect(member, reader);
      writers.push({ member, chat: `/connections/${id}/messages`, acknowledged: [] as string[] });
    }

    let total = 0;
    for (let round = 0; round < ROUNDS; round++) {
      const writing = writers.map(async ({ member, chat, acknowledged }) => {
        for (;;) {
          const id = randomUUID();
          const reply = await member.post(chat, { id, body: id }).catch(() => undefined);
          if (!reply) return;
          expect([201, 503]).toContain(reply.status);
          if (reply.status !== 201) continue;
          acknowledged.push(id);
          total++;
        }
      });
      const enough = total + 40;
      await expect.poll(() => total, { interval: 5 }).toBeGreaterThan(enough);
      await sleep((round * 37) % 100);
      // Every other round, the database crashes with the server.
      const crash = onPostgres && round % 2;
      if (crash) await cluster.stop('immediate');
      await node.kill();
      await Promise.all(writing);
      if (crash) await cluster.start();

      await node.start();
      for (const { chat, acknowledged } of writers) {
        const known = new Set(acknowledged);
        const stored = (await history(reader, chat)).map(({ body }) => body);
        expect(stored.filter((id) => known.has(id))).toEqual(acknowledged);
      }
    }
    console.log(`${total} acknowledged writes, all kept`);
  },
);
