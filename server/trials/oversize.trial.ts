import { execFileSync } from 'node:child_process';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { crc32, deflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { type Caller, ok } from '../test/support/client';
import { clusterForSuite, startNode } from './support';

const MEGABYTE = 1024 * 1024;
const HEAP_CAP_MB = 256;
const MAX_GROWTH_MB = 150;

const cluster = await clusterForSuite();

/** Offers 100 MB. Resolves to the status, or 'closed' if the server hung up before its reply was read. */
function flood(caller: Caller, route: string, headers: object, opening = '') {
  const [method, path] = route.split(' ');
  let offered = 0;
  function* body() {
    yield opening;
    for (; offered < 100; offered++) yield Buffer.alloc(MEGABYTE, 'a');
  }
  return new Promise<{ status: unknown; offered: number }>((resolve) => {
    const sending = request(
      caller.url + path,
      { method, headers: { ...caller.headers, ...headers } },
      (reply) => {
        resolve({ status: reply.statusCode, offered });
        sending.destroy();
      },
    ).on('error', () => resolve({ status: 'closed', offered }));
    Readable.from(body(), { objectMode: false }).pipe(sending);
  });
}

/** A real black-and-white PNG of 900 megapixels, in about 100 kB. */
function imageBomb() {
  const side = 30_000;
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), body, word(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(side), word(side), Buffer.from([1, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test(`a 100 MB body, deep JSON and an image bomb are refused within a ${HEAP_CAP_MB} MB heap`, async () => {
  const node = await startNode({
    ...(await cluster.newDatabase()),
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  });
  const member = await node.signUp();
  // The heap's cap doesn't count buffers, so the whole process is watched too.
  const resident = () =>
    Number(execFileSync('ps', ['-o', 'rss=', '-p', String(node.process.child.pid)])) / 1024;
  const before = resident();

  const json = { 'content-type': 'application/json' };
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const filePart = '--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  for (const [route, headers, opening] of [
    ['POST /posts', { ...json, 'content-length': 100 * MEGABYTE }],
    ['POST /posts', json, '"'],
    ['POST /auth/code', json, '"'],
    ['POST /pending', { 'content-type': 'application/x-www-form-urlencoded' }],
    ['PUT /me/photo', multipart, filePart],
    ['PUT /me/photo', multipart],
  ] as const) {
    const { status, offered } = await flood(member, route, headers, opening);
    expect([413, 'closed'], route).toContain(status);
    expect(offered, `megabytes that ${route} took before refusing`).toBeLessThan(60);
  }

  for (const body of [
    '['.repeat(30_000) + ']'.repeat(30_000),
    `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  ]) {
    const reply = await fetch(`${node.url}/posts`, {
      method: 'POST',
      headers: { ...member.headers, ...json },
      body,
    });
    expect(reply.status).toBe(400);
  }

  const upload = new FormData();
  upload.set('photo', new Blob([imageBomb()]), 'bomb.png');
  expect((await member.put('/me/photo', upload)).status).toBe(413);

  await ok(member.get('/me'));
  const growth = resident() - before;
  expect(growth).toBeLessThan(MAX_GROWTH_MB);
  console.log(`The server grew by ${Math.round(growth)} MB from ${Math.round(before)} MB`);
});
