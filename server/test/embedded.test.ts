import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { openEmbedded } from '../src/db/embedded';
import { lockFolder } from '../src/db/folderLock';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('every commit reaches the disk, and a second process is refused', { timeout: 120_000 }, async () => {
  const { pglite, close } = await openEmbedded(folder);
  await pglite.exec('create table rows (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) await pglite.query('insert into rows values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  fsync.mockRestore();
  await expect(openEmbedded(folder)).rejects.toThrow(/in use by another process/);
  await close();
});

test.each([
  [{ PORT: 'many' }, /PORT/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY/],
  [{ PUBLIC_URL: 'example.com' }, /PUBLIC_URL/],
  [{ PUBLIC_URL: 'http://example.com/app' }, /no path/],
  [{ PUBLIC_URL: 'https://example.com' }, /SMTP_URL: is required/],
])('%o stops the server at boot', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});

test('the folder stays locked while a long query stalls the process', async () => {
  const release = await lockFolder(folder);
  const touched = () => fs.statSync(path.join(folder, 'in-use.lock')).mtimeMs;
  const before = touched();
  const stall = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 100);
  for (let stalls = 0; touched() === before && stalls < 300; stalls++) stall();
  expect(touched()).not.toBe(before);
  await release();
});
