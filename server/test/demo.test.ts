import { expect, test } from 'vitest';
import { seedDemo } from '../demo/seed';
import { sendTo } from '../demo/target';
import { Caller, CITIES, ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

test('the demo fills every part of the app', async () => {
  const target = { send: sendTo(server.url), latestCode: (email: string) => server.latestCode(email) };
  const mira = new Caller(server.url, (await seedDemo(target, server.clock.now())).mira.token);
  for (const path of ['/connections', `/shows?city=${CITIES.berlin}`, '/pulse', '/meetups']) {
    expect((await ok(mira.get(path))).items, path).not.toEqual([]);
  }
  expect((await ok(mira.get('/visitors'))).items).toMatchObject([{ name: 'Noor Aziz', kept: true }]);
});
