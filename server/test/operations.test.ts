import { DAY, HOUR, MINUTE } from '@music-social/core';
import { sql } from 'kysely';
import { once } from 'node:events';
import { get } from 'node:http';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { prepared } from '../src/db/prepared';
import { drain } from '../src/http/drain';
import { resolveCode } from '../src/features/connections/resolveCode';
import { MAX_WAITING } from '../src/http/overload';
import { cleanUpIfDue, TIME_TO_ONBOARD } from '../src/jobs/cleanUp';
import { vacuumEmbedded } from '../src/jobs/vacuum';
import { MAX_STREAMS_PER_MEMBER } from '../src/live/events';
import { parcelJoiner, toParcels } from '../src/live/parcels';
import { endOrphanedStreams } from '../src/live/routes';
import { createLog } from '../src/log';
import { createMailer } from '../src/mail/mailer';
import { Caller, connect, ok } from './support/client';
import { reservePort } from './support/server';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({
  WRITES_PER_MINUTE: '20',
  MAP_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png',
});
const { services, db } = server;

/** Another front for the same data, with some settings changed. */
const appWith = (settings, more = {}, inFront?) =>
  buildApp({ ...services, config: { ...services.config, ...settings }, ...more }, inFront);

test('only the web app may run scripts, and only https gets HSTS', async () => {
  for (const path of ['/health', '/me', '/nowhere', '/u/nobody', '/u/%zz']) {
    const { headers } = await server.get(path);
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*(script|upgrade))/);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.has('strict-transport-security')).toBe(false);
  }
  const policy = (await server.get('/app/')).headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).toMatch(/img-src [^;]* https:\/\/\*\.tiles\.example;/);

  const secure = await appWith({ publicUrl: 'https://music.example' });
  expect((await secure.inject('/health')).headers['strict-transport-security']).toBe('max-age=31536000');
});

test('a forwarded address is believed only from a trusted proxy', async () => {
  async function addressSeen(trustProxy) {
    const app = await appWith({ trustProxy }, {}, (front) =>
      front.get('/ip', { config: { access: 'public' } }, async ({ ip }) => ip),
    );
    return (await app.inject({ url: '/ip', headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' } })).body;
  }
  expect(await addressSeen(false)).toBe('127.0.0.1');
  expect(await addressSeen(['10.0.0.0/8'])).toBe('127.0.0.1');
  expect(await addressSeen(['loopback'])).toBe('192.0.2.2');
});

test('logs are JSON with no token, code, address or text, even from a failure', async () => {
  const lines: string[] = [];
  const log = createLog('debug', { write: (line) => lines.push(line) });
  const app = await appWith({}, { log }, (front) => {
    front.post('/cast', async ({ body }) => sql`select ${body.body}::int`.execute(db));
    front.post('/double', async ({ body }) =>
      db.insertInto('accounts').values({ email: body.email, created_at: new Date() }).execute(),
    );
    front.post('/twice', async (_request, reply) => reply.send().send());
  });
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { id } = await connect(ana, ben);
  const { token } = await ok(ben.get('/connect/code'));
  const body = 'my secret\n    at the bar';
  const send = (method, url, payload?) => app.inject({ method, url, payload, headers: ana.headers });

  await send('POST', '/auth/code', { email: ana.email });
  const code = await server.latestCode(ana.email);
  await send('POST', '/auth/verify', { email: ana.email, code });
  await send('POST', `/connections/${id}/messages`, { body });
  for (const path of [`/u/${ben.handle}`, '/nowhere', '/%zz']) await send('GET', `${path}?t=${token}`);
  for (const path of ['/cast', '/double', '/twice'])
    await send('POST', `${path}?t=${token}`, { body, email: ana.email });

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/u/:handle', status: 200 }));
  expect(entries.map(({ err }) => err?.code)).toEqual(expect.arrayContaining(['22P02', '23505']));
  const text = JSON.stringify(entries.map(({ time, pid, ...rest }) => rest));
  for (const secret of [ana.token, ana.email, code, token, 'my secret', 'the bar'])
    expect(text).not.toContain(secret);
});

test('an unknown address is a page for a browser, and an error for a program', async () => {
  const page = await server.app.inject({ url: '/nowhere', headers: { accept: 'text/html,*/*;q=0.8' } });
  expect([page.statusCode, page.headers['content-type']]).toEqual([404, 'text/html; charset=utf-8']);
  expect(await server.get('/nowhere')).toMatchObject({ status: 404, body: { error: 'not_found' } });
});

test('codes that could not be sent do not use up the limit', async () => {
  const { port, release } = await reservePort();
  await release();
  const mailer = createMailer(
    { ...services.config, smtpUrl: `smtp://127.0.0.1:${port}` },
    createLog('silent'),
  );
  const outage = await appWith({}, { mailer });
  const body = { email: 'patient@example.com' };
  for (let tries = 0; tries < 8; tries++)
    expect((await outage.inject({ method: 'POST', url: '/auth/code', body })).statusCode).toBe(503);
  expect((await server.post('/auth/code', body)).status).toBe(204);
});

test('the log says why the mail server was not reached, and not whom the mail was for', async () => {
  const { port, release } = await reservePort();
  await release();
  const lines: string[] = [];
  const log = createLog('error', { write: (line) => lines.push(line) });
  const mailer = createMailer({ ...services.config, smtpUrl: `smtp://me:hunter2@127.0.0.1:${port}` }, log);
  await expect(mailer.send({ to: 'ana@example.com', subject: 'Hi', text: '' })).rejects.toMatchObject({
    status: 503,
  });
  expect(lines).toEqual([expect.stringContaining('ECONNREFUSED')]);
  expect(lines[0]).not.toMatch(/ana@|hunter2/);
});

test('long replies are compressed for callers that accept it', async () => {
  const encodingOf = async (url, accepted) =>
    (await server.app.inject({ url, headers: { 'accept-encoding': accepted } })).headers['content-encoding'];
  expect(await encodingOf('/openapi.json', 'br, gzip')).toBe('gzip');
  expect(await encodingOf('/openapi.json', 'gzip;q=0')).toBeUndefined();
  expect(await encodingOf('/health', 'gzip')).toBeUndefined();
  expect(await ok(server.get('/openapi.json'))).toMatchObject({ openapi: '3.1.0' });
});

test("a runaway member's writes are refused for the rest of the minute, and nobody else's", async () => {
  const [runaway, calm] = [await server.signUp(), await server.signUp()];
  server.clock.advance(2 * MINUTE);
  const write = (member) => member.patch('/me/settings', { notifyMessages: false });
  for (let count = 0; count < 20; count++) await ok(write(runaway));
  const refused = await write(runaway);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  await ok(runaway.get('/me'));
  await ok(write(calm));
  server.clock.advance(MINUTE);
  await ok(write(runaway));
});

test.each([
  ['queries', async () => (await services.pool.connect()).release()],
  ['batched look-ups', () => resolveCode(services, { tagId: 'unknown-but-well-formed' })],
])('a long queue of %s sheds requests until it clears', async (_, wait) => {
  const { pool } = services;
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queued = Array.from({ length: MAX_WAITING }, wait);
  await expect.poll(() => pool.waitingCount).toBeGreaterThan(0);
  const shed = await server.get('/health');
  for (const client of held) client.release();
  await Promise.all(queued);
  expect(shed).toMatchObject({ status: 503, body: { error: 'overloaded' } });
  expect(shed.headers.get('retry-after')).toBe('5');
  await ok(server.get('/health'));
});

test('a refused statement fails alone, and its connection serves those queued behind it', async () => {
  const divide = prepared('divide', 'select 6 / $1::int as share');
  const results = await Promise.allSettled([0, 2, 0, 3].map((by) => divide(services.pool, by)));
  expect(results.map(({ value, reason }) => value?.[0].share ?? reason.code)).toEqual([
    '22012',
    3,
    '22012',
    2,
  ]);
});

test("one stream too many ends the member's oldest", async () => {
  const member = await server.signUp();
  const streams = [];
  while (streams.length <= MAX_STREAMS_PER_MEMBER) streams.push(await openStream(member));
  await streams.shift().ended;
  services.events.publish([member.id], 'ping', { now: 'then' });
  for (const stream of streams)
    expect(await stream.next('ping').finally(stream.close)).toEqual({ now: 'then' });
});

test('a stream ends with its session, however that was deleted', async () => {
  const [gone, staying] = [await server.signUp(), await server.signUp()];
  const [orphan, other] = [await openStream(gone), await openStream(staying)];
  await db.deleteFrom('sessions').where('account_id', '=', gone.id).execute();
  await endOrphanedStreams(services);
  await orphan.ended;
  services.events.publish([staying.id], 'ping', { now: 'then' });
  expect(await other.next('ping').finally(other.close)).toEqual({ now: 'then' });
});

test('a stream that is not read is cut off', async () => {
  const member = await server.signUp();
  const open = () => [...services.events.everyStream()].length;
  await expect.poll(open, { timeout: 10_000 }).toBe(0);
  const request = get(`${server.url}/stream`, { headers: member.headers });
  await once(request, 'response');
  expect(open()).toBe(1);
  for (let sent = 0; open() && sent < 1000; sent++) {
    services.events.publish([member.id], 'ping', { now: 'x'.repeat(50_000) });
    await nextTurn();
  }
  expect(open()).toBe(0);
  request.destroy();
});

test('events of any size and script cross nodes within the limit of NOTIFY', () => {
  const join = parcelJoiner();
  for (const length of [0, 1461, 1462, 1463, 50_000]) {
    const batch = { text: '🎶'.repeat(length) };
    const parcels = toParcels(batch);
    expect(Math.max(...parcels.map((parcel) => Buffer.byteLength(parcel)))).toBeLessThan(8000);
    expect(new Set(parcels).size).toBe(parcels.length);
    expect(parcels.map(join).filter(Boolean)).toEqual([batch]);
  }
});

test('shutting down ends streams and answers the requests in progress', async () => {
  const member = await server.signUp();
  let draining;
  const app = await appWith({}, {}, (front) =>
    front.get('/slow', async () => {
      draining = drain(app);
      return sleep(300, { done: true });
    }),
  );
  const caller = new Caller(await app.listen({ host: '127.0.0.1', port: 0 }), member.token);
  const stream = await openStream(caller);
  expect(await ok(caller.get('/slow'))).toEqual({ done: true });
  await Promise.all([stream.ended, draining]);
  await expect(caller.get('/health')).rejects.toThrow();
});

test('clean-up runs once an hour however many nodes ask, and takes only what has lapsed', async () => {
  const member = await server.signUp();
  const [abandoned] = [await server.signIn('left@example.com'), await server.signIn('back@example.com')];
  await ok(server.post('/auth/code', { email: 'stale@example.com' }));
  server.clock.advance(TIME_TO_ONBOARD + DAY);
  const returned = await server.signIn('back@example.com');
  await ok(server.post('/auth/code', { email: 'fresh@example.com' }));

  const ask = () => cleanUpIfDue(db, server.clock.now());
  expect((await Promise.all([ask(), ask(), ask()])).sort()).toEqual([false, false, true]);
  expect(await db.selectFrom('emailed_codes').select('email').execute()).toEqual([
    { email: 'fresh@example.com' },
  ]);
  expect(
    await db.selectFrom('rate_limits').selectAll().where('resets_at', '<', server.clock.now()).execute(),
  ).toEqual([]);
  const statuses = await Promise.all([member, abandoned, returned].map((caller) => caller.get('/chats')));
  expect(statuses.map(({ status }) => status)).toEqual([200, 401, 403]);
  server.clock.advance(HOUR);
  expect(await ask()).toBe(true);
});

test('vacuuming lets a table reuse its space, and passes over one that has barely changed', () =>
  // Other connections report their changes only after a while.
  db.connection().execute(async (one) => {
    const valueOf = async (query) => (await query.execute(one)).rows[0].value;
    await sql`create table churn with (autovacuum_enabled = false) as select generate_series(1, 5000) n`.execute(
      one,
    );
    const sizes = [];
    for (let round = 0; round < 4; round++) {
      await sql`update churn set n = n + 1`.execute(one);
      await vacuumEmbedded(one);
      sizes.push(await valueOf(sql`select pg_relation_size('churn')::int as value`));
    }
    expect(sizes.at(-1)).toBeLessThanOrEqual(sizes[0] * 1.5);

    await sql`delete from churn where n < 100`.execute(one);
    await vacuumEmbedded(one);
    expect(await valueOf(sql`select pg_stat_get_vacuum_count('churn'::regclass)::int as value`)).toBe(4);
  }));
