import { DAY, MINUTE } from '@music-social/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { Caller, ok } from './support/client';
import { reservePort, startServer } from './support/server';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

async function askForCode(email) {
  await ok(server.post('/auth/code', { email }));
  return server.latestCode(email);
}
const verify = (email, code) => server.post('/auth/verify', { email, code });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a code works once, however the email and code were pasted', async () => {
  expect((await server.post('/auth/code', { email: 'Sam@Example.com ' })).status).toBe(204);
  const code = await server.latestCode('sam@example.com');
  const tries = await Promise.all([1, 2, 3].map(() => verify(' SAM@example.com', ` ${code}`)));
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect(tries.find(({ status }) => status === 200).body.user).toBeNull();
});

test('a code lives ten minutes', async () => {
  const [early, late] = [await askForCode('early@example.com'), await askForCode('late@example.com')];
  server.clock.advance(9.5 * MINUTE);
  expect((await verify('early@example.com', early)).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await verify('late@example.com', late)).body.fields.code).toMatch(/expired/);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const email = `tries${wrongTries}@example.com`;
  const code = await askForCode(email);
  await Promise.all(Array.from({ length: wrongTries }, () => verify(email, another(code))));
  expect((await verify(email, code)).status).toBe(status);
});

test('asking again gives an attacker at most twenty codes a day', async () => {
  const email = 'target@example.com';
  let refusal;
  for (let ask = 0; ask < 60; ask++) {
    refusal = await server.post('/auth/code', { email });
    server.clock.advance(2 * MINUTE);
  }
  expect(await server.mailTo(email)).toHaveLength(20);
  expect(refusal.status).toBe(429);
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  server.clock.advance(DAY);
  expect((await server.post('/auth/code', { email })).status).toBe(204);
});

test('500 people behind one address can ask for codes in a minute', async () => {
  const statuses = new Set();
  for (let group = 0; group < 10; group++) {
    const asks = Array.from({ length: 50 }, (_, n) =>
      server.post('/auth/code', { email: `fan${group}.${n}@example.com` }),
    );
    for (const { status } of await Promise.all(asks)) statuses.add(status);
  }
  expect([...statuses]).toEqual([204]);
});

test('codes and session tokens are stored hashed', async () => {
  const { token } = await server.signIn('hashed@example.com');
  const code = await askForCode('hashed@example.com');
  const codes = await server.db.selectFrom('emailed_codes').select('code_hash').execute();
  expect(JSON.stringify(codes)).not.toContain(code);
  expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
});

test('a missing session gets 401, and an unfinished profile 403', async () => {
  expect((await server.get('/me')).status).toBe(401);
  expect((await new Caller(server.url, 'made-up').get('/me')).status).toBe(401);
  const joiner = await server.signIn('joiner@example.com');
  expect((await joiner.get('/stream')).status).toBe(403);
  expect((await joiner.get('/cities?q=berlin')).status).toBe(200);
});

test('signing out ends that session and its stream, and no other', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  const stream = await openStream(phone);
  await ok(phone.post('/auth/sign-out'));
  await stream.ended;
  expect((await phone.get('/me')).status).toBe(401);
  expect((await tablet.get('/me')).body.id).toBe(phone.id);
});

test('the code goes out over SMTP, and a mail server that is down gives a clear error until it is back', async () => {
  const { port, release } = await reservePort();
  await release();
  const mailing = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
  const down = await mailing.post('/auth/code', { email: 'sam@example.com' });
  expect([down.status, down.body.error]).toEqual([503, 'mail_unavailable']);

  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (data, _session, done) =>
      void simpleParser(data).then((mail) => done(null, String(received.push(mail)))),
  });
  await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  await ok(mailing.post('/auth/code', { email: 'sam@example.com' }));
  const code = received[0].subject.slice(0, 6);
  expect((await mailing.post('/auth/verify', { email: 'sam@example.com', code })).status).toBe(200);
  await mailing.stop();
  smtp.close();
});
