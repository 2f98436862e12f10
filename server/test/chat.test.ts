import { MINUTE } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connect, ok } from './support/client';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

async function pair() {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const { id } = await connect(ana, ben);
  return { ana, ben, id, thread: `/connections/${id}/messages` };
}

async function everyMessage(member, thread, after = 0) {
  const messages = [];
  for (let before = ''; before !== null;) {
    const page = await ok(member.get(`${thread}?after=${after}&before=${before}`));
    messages.push(...page.items);
    before = page.next;
  }
  return messages.reverse();
}

test('a message reaches both sides live, with emoji and right-to-left text unchanged', async () => {
  const { ana, ben, id, thread } = await pair();
  const streams = await Promise.all([ana, ben].map(openStream));
  const body = "👩🏽‍🎤 \u200fنلتقي عند المسرح\n\ndata: <b>'; --";
  const sent = await ana.post(thread, { body });
  expect(sent).toMatchObject({
    status: 201,
    body: { connectionId: id, seq: 1, senderId: ana.id, senderName: 'Ana', body, readAt: null },
  });
  for (const stream of streams) expect(await stream.next('message')).toEqual(sent.body);
  expect(await ok(ben.get(thread))).toEqual({ items: [sent.body], next: null });
});

test('bad input is refused beside its field', async () => {
  const { ana, thread } = await pair();
  for (const body of ['', ' \n', '🎸'.repeat(2001), 'a\0', '\ud800', 7, undefined]) {
    expect(await ana.post(thread, { body })).toMatchObject({
      status: 400,
      body: { fields: { body: expect.any(String) } },
    });
  }
  for (const query of [
    'after=-1',
    'after=x',
    'after=1.5',
    'after=99999999999',
    'before=x',
    'before=WzFlMzBd',
  ])
    expect((await ana.get(`${thread}?${query}`)).status).toBe(400);
  expect((await ana.post(thread, { body: '🎸'.repeat(2000) })).body.seq).toBe(1);
});

test("a repeated ID gives the first message, and never someone else's", async () => {
  const { ana, ben, thread } = await pair();
  const id = randomUUID();
  const repeats = await Promise.all([1, 2, 3, 4].map(() => ok(ana.post(thread, { id, body: 'Once' }))));
  expect((await ok(ana.get(thread))).items).toEqual([repeats[0]]);
  expect(await ok(ana.post(thread, { id, body: 'Changed' }))).toEqual(repeats[3]);

  const other = await pair();
  expect((await ben.post(thread, { id, body: 'Mine' })).status).toBe(409);
  expect((await other.ana.post(other.thread, { id, body: 'Mine' })).status).toBe(409);
  expect((await ok(ben.post(thread, { body: 'Next' }))).seq).toBe(2);
});

test('catching up while both sides send gives every message once, in order', async () => {
  const { ana, ben, thread } = await pair();
  const sending = Promise.all(
    Array.from({ length: 110 }, (_, n) => ok((n % 2 ? ana : ben).post(thread, { body: `${n}` }))),
  );
  const seen = [];
  while (seen.at(-1)?.seq !== 110) seen.push(...(await everyMessage(ana, thread, seen.at(-1)?.seq)));
  expect(seen).toEqual((await sending).sort((a, b) => a.seq - b.seq));
  expect(await everyMessage(ben, thread)).toEqual(seen);
});

test('times follow the order when a clock runs behind', async () => {
  const { ana, thread } = await pair();
  const first = await ok(ana.post(thread, { body: 'First' }));
  server.clock.advance(-MINUTE);
  expect((await ok(ana.post(thread, { body: 'Second' }))).sentAt).toBe(first.sentAt);
});

test("reading marks only the other side's messages, and only as far as was seen", async () => {
  const { ana, ben, id, thread } = await pair();
  for (const sender of [ana, ben, ana, ana]) await ok(sender.post(thread, { body: 'Hi' }));
  expect((await ok(ben.get('/chats'))).items).toMatchObject([
    { connectionId: id, person: { id: ana.id }, lastMessage: { seq: 4 }, unreadCount: 3 },
  ]);

  const stream = await openStream(ana);
  await ok(ben.put(`/connections/${id}/read`, { seq: 3 }));
  expect(await stream.next('chatRead')).toMatchObject({ connectionId: id, readerId: ben.id, seq: 3 });
  const messages = await everyMessage(ana, thread);
  expect(messages.map(({ readAt }) => Boolean(readAt))).toEqual([true, false, true, false]);
  for (const member of [ana, ben]) expect((await ok(member.get('/chats'))).items[0].unreadCount).toBe(1);
});

test('a block hides the chat until it is lifted', async () => {
  const { ana, ben, thread } = await pair();
  await ok(ben.post(thread, { body: 'Hello' }));
  await ok(ana.put(`/blocks/${ben.id}`));
  for (const member of [ana, ben]) {
    expect((await member.get(thread)).status).toBe(404);
    expect((await member.post(thread, { body: 'Hello?' })).status).toBe(404);
    expect((await ok(member.get('/chats'))).items).toEqual([]);
  }
  await ok(ana.delete(`/blocks/${ben.id}`));
  expect(await everyMessage(ana, thread)).toMatchObject([{ body: 'Hello' }]);
});

test('Remove deletes the chat, even with messages on their way', async () => {
  const { ana, ben, id, thread } = await pair();
  const send = () => [1, 2, 3, 4].map(() => ben.post(thread, { body: 'Wait' }));
  const replies = await Promise.all([...send(), ana.delete(`/connections/${id}`), ...send()]);
  for (const { status } of replies) expect([201, 204, 404]).toContain(status);
  expect(
    await server.db.selectFrom('messages').selectAll().where('sender_id', '=', ben.id).execute(),
  ).toEqual([]);
});
