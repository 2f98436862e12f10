import { DAY } from '@music-social/core';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { deleteAccount } from '../src/features/account/deletion';
import { dismiss, listReports, reinstate, removeContent, suspend } from '../src/features/moderation/review';
import { addShow, connect, ok } from './support/client';
import { startServer } from './support/server';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

async function pair(on = server) {
  const [ana, troll] = await Promise.all([on.signUp('Ana'), on.signUp('Troll', { bio: 'Rude bio' })]);
  const { id } = await connect(ana, troll);
  return { ana, troll, id, thread: `/connections/${id}/messages` };
}
const report = (member, subject, subjectId, more = {}) =>
  member.post('/reports', { subject, subjectId, reason: 'harassment', ...more });
const openReport = async (id) => (await listReports(server.db, {})).find((found) => found.id === id);

test('a report is stored once, with a copy that outlives the post', async () => {
  const { ana, troll } = await pair();
  const post = await ok(troll.post('/posts', { kind: 'text', body: 'Rude post' }));
  const id = randomUUID();
  await ok(report(ana, 'post', post.id, { id, details: 'Again' }));
  await ok(troll.delete(`/posts/${post.id}`));
  expect(await ok(report(ana, 'post', post.id, { id }))).toEqual({ id });
  expect((await report(troll, 'member', ana.id, { id })).status).toBe(409);
  expect(await openReport(id)).toMatchObject({
    reporter: ana.handle,
    author: troll.handle,
    details: 'Again',
    copy: { body: 'Rude post' },
  });
  await dismiss(server.services, id);
  expect(await openReport(id)).toBeUndefined();
});

test('a blocked member can be reported with their messages, and a removed one for 90 days', async () => {
  const { ana, troll, id, thread } = await pair();
  await ok(troll.post(thread, { body: 'Rude message' }));
  await ok(ana.post(thread, { body: 'Stop' }));
  await ok(ana.put(`/blocks/${troll.id}`));
  const { copy } = await openReport((await ok(report(ana, 'member', troll.id))).id);
  expect(copy).toMatchObject({ bio: 'Rude bio', messages: [{ body: 'Rude message' }] });

  await ok(ana.delete(`/blocks/${troll.id}`));
  await ok(troll.delete(`/connections/${id}`));
  server.clock.advance(89 * DAY);
  expect((await report(ana, 'member', troll.id)).status).toBe(201);
  server.clock.advance(2 * DAY);
  expect((await report(ana, 'member', troll.id)).status).toBe(404);
});

test('the operator removes each kind of content', async () => {
  const { ana, troll, thread } = await pair();
  const show = await addShow(troll);
  await connect(ana, troll, { showId: show.id });
  await ok(ana.put(`/shows/${show.id}/attendance`, { status: 'going' }));
  const subjects = {
    post: await ok(troll.post('/posts', { kind: 'text', body: 'Rude' })),
    message: await ok(troll.post(thread, { body: 'Rude' })),
    show,
    member: troll,
  };
  const stream = await openStream(ana);
  for (const [subject, { id }] of Object.entries(subjects)) {
    const [first, second] = [await ok(report(ana, subject, id)), await ok(report(ana, subject, id))];
    await removeContent(server.services, first.id);
    expect(await openReport(second.id)).toBeUndefined();
  }
  expect((await stream.next('messageDeleted')).id).toBe(subjects.message.id);
  for (const list of ['/pulse', thread, '/chats']) expect((await ok(ana.get(list))).items).toEqual([]);
  expect((await ok(ana.get(`${thread}?after=9`))).removed).toEqual([subjects.message.seq]);
  expect((await ok(ana.get('/connections'))).items[0].lastShow).toBeNull();
  expect((await ana.get(`/shows/${show.id}`)).status).toBe(404);
  expect(await ok(troll.get('/me'))).toMatchObject({ displayName: troll.handle, bio: '' });
});

test('removing a show keeps what other members posted about it', async () => {
  const { ana, troll } = await pair();
  const { id: showId } = await addShow(troll);
  await ok(ana.put(`/shows/${showId}/attendance`, { status: 'going' }));
  await ok(ana.post('/posts', { kind: 'next_show', showId, body: 'Who else?' }));
  await removeContent(server.services, (await ok(report(ana, 'show', showId))).id);
  expect((await ok(ana.get('/me/posts'))).items).toMatchObject([{ body: 'Who else?', show: null }]);
});

test("a deleted account's message leaves an open chat when it is removed", async () => {
  const { ana, troll, id: connectionId, thread } = await pair();
  const { id } = await ok(troll.post(thread, { body: 'Rude' }));
  await ok(troll.delete('/me'));
  const stream = await openStream(ana);
  await removeContent(server.services, (await ok(report(ana, 'message', id))).id);
  expect(await stream.next('messageDeleted')).toEqual({ id, connectionId });
});

test('no later action on a report hides that it led to a suspension', async () => {
  const { ana, troll } = await pair();
  const { id } = await ok(report(ana, 'member', troll.id));
  await suspend(server.services, id);
  await removeContent(server.services, id);
  await expect(dismiss(server.services, id)).rejects.toThrow('already closed, as suspended');
});

test('suspension ends sessions and hides the profile, code and tag until it is lifted', async () => {
  const { ana, troll } = await pair();
  const { token } = await ok(troll.get('/connect/code'));
  const { tagId } = await ok(troll.put('/me/tag', { tagId: 'suspended-members-tag' }));
  const stream = await openStream(troll);
  await suspend(server.services, (await ok(report(ana, 'member', troll.id))).id);

  await stream.ended;
  expect((await troll.get('/me')).status).toBe(401);
  await expect(server.signIn(troll.email)).rejects.toThrow('suspended');
  for (const page of [`/users/${troll.handle}`, `/u/${troll.handle}`, `/t/${tagId}`])
    expect((await server.get(page)).status).toBe(404);
  for (const code of [{ token }, { tagId }]) expect((await ana.post('/connections', code)).status).toBe(403);

  await reinstate(server.services, `@${troll.handle}`);
  expect((await (await server.signIn(troll.email)).get('/me')).status).toBe(200);
});

test('deleting a suspended account is no way back in', async () => {
  const { ana, troll } = await pair();
  await suspend(server.services, (await ok(report(ana, 'member', troll.id))).id);
  await deleteAccount(server.services, troll.id);
  await expect(server.signIn(troll.email)).rejects.toThrow('suspended');
  expect(
    await server.db.selectFrom('accounts').select('id').where('email', '=', troll.email).execute(),
  ).toEqual([]);
  await reinstate(server.services, troll.handle);
  expect((await server.signUp('Troll', { email: troll.email })).id).not.toBe(troll.id);
});

test('the command lists reports with their text made harmless, and acts on one', async () => {
  const DATA_DIR = await fs.mkdtemp(path.join(os.tmpdir(), 'reports-'));
  onTestFinished(() => fs.rm(DATA_DIR, { recursive: true }));
  const onDisk = await startServer({ DATA_DIR, DATABASE_URL: '' });
  const { ana, troll } = await pair(onDisk);
  const { id } = await ok(report(ana, 'member', troll.id, { details: 'a\u001b[2J\u009b\nb' }));
  await onDisk.stop();

  const run = async (...args) => {
    const command = ['--import', 'tsx', path.join(import.meta.dirname, '../src/cli.ts'), 'reports', ...args];
    return (await promisify(execFile)(process.execPath, command, { env: { DATA_DIR } })).stdout;
  };
  expect(await run()).toContain(
    `member by @${troll.handle}, reported by @${ana.handle} for: harassment\n  details: "a\\u001b[2J\\u009b\\nb"`,
  );
  expect(await run('suspend', id)).toBe(`Suspended @${troll.handle}.\n`);
  await expect(run('dismiss', 'nonsense')).rejects.toMatchObject({
    code: 1,
    stderr: 'No report has the ID nonsense.\n',
  });
}, 120_000);
