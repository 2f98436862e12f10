/** `npm run fixture` keeps this version's backup, and what one member saw in it, for every later version to open. */
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { backUp } from '../../src/backup/backUp';
import { VERSION } from '../../src/version';
import { ok } from './client';
import { readScreens, setScene } from './scene';
import { startServer } from './server';

const publicUrl = 'http://fixture.test';
const name = fileURLToPath(new URL(`../fixtures/${VERSION}`, import.meta.url));

const server = await startServer({ PUBLIC_URL: publicUrl });
const { mira } = await setScene(server);
const expected = {
  publicUrl,
  madeAt: server.clock.now(),
  session: mira.token,
  connectToken: (await ok(mira.get('/connect/code'))).token,
  screens: await readScreens(mira),
  rows: await backUp(server.db, `${name}.backup`),
};
fs.writeFileSync(`${name}.json`, `${JSON.stringify(expected)}\n`);
await server.stop();
console.log(`Wrote ${name}.backup, with ${expected.rows} rows.`);
