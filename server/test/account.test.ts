import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listTables } from '../src/db/catalogue';
import { CITIES, connect, ok } from './support/client';
import { itemsOf, showIn } from './support/connecting';
import { leaveDetails, setScene } from './support/privacy/scene';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

/** The names of the tables in which any row holds any of these texts. */
async function tablesHolding(...texts) {
  const names = [];
  for (const { name } of await listTables(server.db)) {
    const { rows } = await sql`select from ${sql.table(name)} t where t::text ~ ${texts.join('|')}`.execute(
      server.db,
    );
    if (rows.length) names.push(name);
  }
  return names.sort();
}

/** Where each table that names a member appears in their export. Null for keys, which are never given out. */
const EXPORTED_AS = {
  accounts: 'joinedAt',
  attendance: 'plans',
  blocks: 'blocked',
  connections: 'connections',
  edges: 'connections',
  handles: 'handles',
  journal_entries: 'journal',
  meetings: 'connections',
  meetup_invites: 'invitations',
  meetups: 'meetups',
  messages: 'messagesSent',
  missed_scans: 'missedScans',
  notes: 'notes',
  pending_connections: 'visitors',
  photos: 'photoJpegBase64',
  posts: 'posts',
  removals: 'removed',
  reports: 'reports',
  sessions: 'devices',
  shows: 'showsAdded',
  tags: 'tags',
  users: 'profile',
  venues: 'venuesAdded',
  visitor_form_keys: null,
};

const scene = await setScene(server);
const { ana, friend, outsiders } = scene;

test('the scene fills every table that refers to a member', async () => {
  const { rows } = await sql`select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('users'::regclass, 'accounts'::regclass)`.execute(server.db);
  const filled = await tablesHolding(ana.id);
  expect(filled).toEqual(expect.arrayContaining(rows.map(({ name }) => name)));
  expect(filled).toEqual(Object.keys(EXPORTED_AS));
});

test("the export has something from each of them, and nobody else's private data", async () => {
  const data = await ok(ana.get('/me/export'));
  expect(Object.keys(data)).toEqual(expect.arrayContaining(Object.values(EXPORTED_AS).filter(Boolean)));
  for (const [section, value] of Object.entries(data)) expect(Object.keys(value), section).not.toEqual([]);
  const text = JSON.stringify(data);
  for (const mine of ['note', 'message', 'post', 'meetup', 'missed note', 'details'])
    expect(text).toContain(`"secret ${mine}"`);
  for (const theirs of ["friend's secret", friend.email, outsiders.blocker.id, ana.token])
    expect(text).not.toContain(theirs);
});

test('an export is the same after being blocked as after being removed, and names whom you parted with', async () => {
  for (const part of [
    (leaver, left) => leaver.put(`/blocks/${left.id}`),
    (leaver, _left, id) => leaver.delete(`/connections/${id}`),
  ]) {
    const [leaver, left] = await Promise.all([server.signUp('Kim'), server.signUp('Lee')]);
    const { id } = await connect(leaver, left, { note: 'Too loud' });
    await ok(left.put(`/connections/${id}/note`, { text: 'Red hat' }));
    await ok(left.post(`/connections/${id}/messages`, { body: 'Hello' }));
    await ok(part(leaver, left, id));
    expect(await ok(left.get('/me/export'))).toMatchObject({
      connections: [],
      notes: [{ about: null, text: 'Red hat' }],
      messagesSent: [],
    });
    expect((await ok(leaver.get('/me/export'))).notes).toMatchObject([{ about: { id: left.id } }]);
  }
});

test("the export's journal is the one in the app", async () => {
  const [kim, lee] = await Promise.all([server.signUp('Kim'), server.signUp('Lee')]);
  const [marked, metAt, notStarted] = [await showIn(-48, kim), await showIn(-1, kim), await showIn(2, kim)];
  await ok(kim.put(`/shows/${marked.id}/attendance`, { status: 'attended' }));
  for (const { id } of [metAt, notStarted]) await connect(lee, kim, { showId: id });
  expect((await ok(kim.get('/me/export'))).journal.map(({ id }) => id)).toEqual([marked.id, metAt.id]);
});

test('deletion leaves only shows, venues and the text of messages', async () => {
  const [herStream, friendsStream] = await Promise.all([ana, friend].map(openStream));
  const otherPhone = await server.signIn(ana.email);
  await ok(server.post('/auth/code', { email: ana.email }));
  const { goingCount } = await ok(friend.get(`/shows/${scene.show.id}`));
  expect((await ana.delete('/me')).status).toBe(204);

  await herStream.ended;
  expect((await otherPhone.get('/me')).status).toBe(401);
  expect(await friendsStream.next('connectionEnded')).toEqual({ id: scene.connectionId, personId: ana.id });
  expect(await tablesHolding(ana.id, ana.email, ana.displayName, ana.bio)).toEqual([]);
  expect(await tablesHolding('secret[ -](?!reply)')).toEqual(['messages']);
  for (const page of [
    `/users/${ana.handle}`,
    `/u/${ana.handle}`,
    `/t/${scene.tagId}`,
    `/m/${scene.slug}`,
    scene.photoUrl,
  ])
    expect((await server.get(page)).status, page).toBe(404);
  for (const code of [{ token: scene.oldToken }, { tagId: scene.tagId }])
    expect((await outsiders.stranger.post('/connections', code)).status).toBe(403);

  expect((await ok(friend.get(`/shows/${scene.show.id}`))).goingCount).toBe(goingCount - 1);
  expect(await itemsOf(friend, '/journal')).toMatchObject([{ show: { id: scene.pastShow.id }, people: [] }]);
  const sameHandle = { handle: ana.handle, displayName: 'Ana', cityId: CITIES.berlin };
  expect((await (await server.signIn(ana.email)).put('/me', sameHandle)).status).toBe(409);
});

test('the other side keeps the chat, read-only, unless a block had hidden it', async () => {
  const { connectionId, thread } = scene;
  expect(await itemsOf(friend, '/connections')).toEqual([]);
  expect(await itemsOf(friend, '/chats')).toMatchObject([{ connectionId, person: null, unreadCount: 1 }]);
  expect((await itemsOf(friend, thread))[1]).toMatchObject({
    senderId: null,
    senderName: 'Deleted user',
    body: 'secret message',
  });
  expect((await friend.post(thread, { body: 'Hello?' })).status).toBe(403);
  await ok(friend.put(`/connections/${connectionId}/read`, { seq: 2 }));
  expect((await itemsOf(friend, '/chats'))[0].unreadCount).toBe(0);
  for (const outsider of Object.values(outsiders)) {
    expect(await itemsOf(outsider, '/chats')).toEqual([]);
    expect((await outsider.get(thread)).status).toBe(404);
  }
  await ok(friend.delete(`/chats/${connectionId}`));
  expect(await tablesHolding('secret message')).toEqual([]);
});

test('two people can delete at once, mid-chat, and leave nothing', { repeats: 4 }, async () => {
  const pair = await Promise.all([server.signUp('One'), server.signUp('Two')]);
  const thread = `/connections/${(await connect(pair[0], pair[1])).id}/messages`;
  await ok(pair[0].post(thread, { body: 'Farewell' }));
  const replies = await Promise.all(
    pair.flatMap((member) => [
      member.post(thread, { body: 'Farewell' }),
      member.delete('/me'),
      member.post('/posts', { kind: 'text', body: 'Farewell' }),
    ]),
  );
  for (const { status } of replies) expect(status).toBeLessThan(500);
  expect(await tablesHolding('Farewell', ...pair.map(({ id }) => id))).toEqual([]);
});

test('deleting before onboarding ends also deletes what was saved for the address', async () => {
  await leaveDetails(server, friend, 'halfway@example.com', 'Halfway');
  await ok((await server.signIn('halfway@example.com')).delete('/me'));
  expect(await tablesHolding('halfway@')).toEqual([]);
});

test('the public page deletes with its own code, and tells nobody who is a member', async () => {
  const member = await server.signUp('Leaver');
  const { email } = member;
  const submit = (path, fields) => server.post(`/delete-account${path}`, new URLSearchParams(fields));
  expect(await submit('', { email: '"><b>' })).toMatchObject({
    status: 400,
    body: expect.stringContaining('value="&quot;&gt;&lt;b&gt;"'),
  });

  await ok(server.post('/auth/code', { email }));
  expect((await submit('/confirm', { email, code: await server.latestCode(email) })).status).toBe(400);
  const forNobody = await ok(submit('', { email: 'nobody@example.com' }));
  expect(await ok(submit('', { email }))).toBe(forNobody.replaceAll('nobody@example.com', email));
  expect((await member.get('/me')).status).toBe(200);

  expect(await ok(submit('/confirm', { email, code: await server.latestCode(email) }))).toContain(
    'is deleted',
  );
  expect(await tablesHolding(member.id, email)).toEqual([]);
});

test('a push token belongs to one session, and goes with it', async () => {
  const [first, second] = await Promise.all([server.signUp('First'), server.signUp('Second')]);
  for (const member of [first, second, second])
    await ok(member.put('/me/device', { pushToken: 'shared-phone', platform: 'android' }));
  expect((await ok(first.get('/me/export'))).devices).toMatchObject([{ pushToken: null }]);
  expect(await tablesHolding('shared-phone')).toEqual(['device_tokens']);
  await ok(second.post('/auth/sign-out'));
  expect(await tablesHolding('shared-phone')).toEqual([]);
});
