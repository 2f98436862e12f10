import { DAY, HOUR, MINUTE } from '@music-social/core';
import { decodeHTML } from 'entities';
import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { deleteLapsed } from '../src/features/visitors/cleanUp';
import { addShow, CITIES, connect, type Member, ok } from './support/client';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await serverForSuite({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: FINGERPRINT,
  INSTALL_URL: 'https://example.com/install',
});

const newEmail = () => `${randomUUID()}@example.com`;
const livePage = async (owner: Member): Promise<string> =>
  ok(server.get((await ok(owner.get('/connect/code'))).url));
const barePage = (owner: Member): Promise<string> => ok(server.get(`/u/${owner.handle}`));
const items = async (caller: Pick<Member, 'get'>, path: string) => (await ok(caller.get(path))).items;

function submit(page: string, visitorEmail: string, fields: Record<string, string> = {}) {
  const hidden = [...page.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map(
    ([, name, value = '']) => [name, decodeHTML(value)],
  );
  return server.post(
    '/pending',
    new URLSearchParams({ ...Object.fromEntries(hidden), visitorName: 'Noor', visitorEmail, ...fields }),
  );
}

async function visit(owner: Member, email = newEmail(), open = livePage) {
  await ok(submit(await open(owner), email));
  const waiting = (await items(owner, '/visitors')).find(
    (visitor: { email: string }) => visitor.email === email,
  );
  return { ...waiting, email };
}

async function linkTag(owner: Member) {
  const tagId = randomBytes(16).toString('base64url');
  await ok(owner.put('/me/tag', { tagId }));
  return tagId;
}

describe('the page', () => {
  test('shows what people typed as text, with no script, in 14 KB', async () => {
    const displayName = '<b>"Jo" & Co</b>';
    const favouriteArtists = Array.from({ length: 20 }, () => `<i>${randomBytes(90).toString('hex')}`);
    const owner = await server.signUp(displayName, { bio: '<script>alert(1)</script>', favouriteArtists });
    const { url, token } = await ok(owner.get('/connect/code'));
    const page = await ok(server.get(url));
    expect(page).not.toMatch(/<script|<b>|<i>|rel="stylesheet"/);
    expect(page).toContain('og:title" content="&lt;b&gt;&quot;Jo&quot; &amp; Co&lt;/b&gt;"');
    expect(page).toContain(`href="musicsocial://u/${owner.handle}?t=${token}"`);
    expect(page).toContain('href="https://example.com/install"');
    expect(gzipSync(page).length).toBeLessThan(14_000);
    const { email } = await visit(owner);
    expect((await server.mailTo(email))[0]?.subject).toBe(`You met ${displayName}`);
  });

  test('shows no profile for an unknown handle, a dead tag or a code under the wrong handle', async () => {
    const [owner, other] = [await server.signUp('Olive'), await server.signUp('Olive')];
    const tagId = await linkTag(owner);
    expect(await ok(server.get(`/t/${tagId}`))).toContain(`musicsocial://t/${tagId}`);
    await ok(owner.delete('/me/tag'));
    const { token } = await ok(owner.get('/connect/code'));
    for (const path of [
      '/u/nobody_here',
      '/u/%00',
      `/t/${tagId}`,
      '/t/%00',
      `/u/${other.handle}?t=${token}`,
    ]) {
      const { status, body } = await server.get(path);
      expect([path, status, body.includes('Olive')]).toEqual([path, 404, false]);
    }
  });

  test('keeps what was typed, the code and the grace through an error', async () => {
    const owner = await server.signUp();
    const { url, token } = await ok(owner.get('/connect/code'));
    const refused = await submit(await ok(server.get(url)), 'noor@', { visitorName: 'Noor "N" Aziz' });
    expect(refused.status).toBe(400);
    expect(refused.body).toContain(`href="musicsocial://u/${owner.handle}?t=${token}"`);
    expect(refused.body).toContain('value="Noor &quot;N&quot; Aziz"');
    expect(refused.body).toContain('value="noor@"');
    expect(refused.body).toContain('Enter an email address');
    await ok(submit(refused.body, newEmail()));
    expect(await items(owner, '/visitors')).toMatchObject([{ kept: true }]);
  });

  test('refuses broken forms without failing', async () => {
    const page = await barePage(await server.signUp());
    expect((await submit(page, newEmail(), { visitorName: 'a\0b' })).status).toBe(400);
    expect((await submit(page, newEmail(), { owner: randomUUID() })).status).toBe(404);
    expect((await submit(page, newEmail(), { owner: '\0' })).status).toBe(400);
    expect((await server.post('/pending')).status).toBe(400);
    expect((await submit(page, '', { appUrl: 'https://elsewhere.example' })).body).not.toContain('elsewhere');
    expect(await ok(server.get('/pending'))).toContain('Left your details?');
  });

  test('publishes the files that let phones open links in the app', async () => {
    const [apple] = (await ok(server.get('/.well-known/apple-app-site-association'))).applinks.details;
    expect(apple.appIDs).toEqual(['ABCDE12345.app.musicsocial']);
    expect(apple.components.slice(1)).toEqual([{ '/': '/u/*' }, { '/': '/t/*' }, { '/': '/m/*' }]);
    expect(await ok(server.get('/.well-known/assetlinks.json'))).toMatchObject([
      { target: { package_name: 'app.musicsocial', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});

describe('leaving details', () => {
  test('a visitor who joins gets the connection, with the show; the owner keeps the note', async () => {
    const owner = await server.signUp();
    const show = await addShow(owner, { artist: 'Glass Orchard' });
    await ok(owner.put(`/shows/${show.id}/attendance`, { status: 'going' }));
    const stream = await openStream(owner);
    const email = newEmail();
    const page = await livePage(owner);
    const saved = await ok(submit(page, ` ${email.toUpperCase()} `));
    const { id, visitor } = await stream.next('visitor');
    expect(visitor).toMatchObject({ name: 'Noor', email, kept: true, show: { id: show.id } });
    const told = page + saved + JSON.stringify(await server.mailTo(email));
    for (const where of [show.id, show.artist, show.venueName, 'Berlin']) expect(told).not.toContain(where);
    await ok(owner.put(`/visitors/${id}/note`, { text: 'Red scarf' }));

    const joiner = await server.signUp('Noor', { email });
    const [{ id: connectionId }] = await items(joiner, '/connections');
    expect(await ok(joiner.get(`/connections/${connectionId}`))).toMatchObject({
      shows: [{ id: show.id }],
      note: null,
    });
    expect(await stream.next('connection')).toMatchObject({ id: connectionId, note: 'Red scarf' });
    expect(await items(owner, '/visitors')).toEqual([]);
    stream.close();
  });

  test('a note that arrives after the claim reaches the connection, once', async () => {
    const owner = await server.signUp();
    const { id, email } = await visit(owner);
    await server.signUp('Noor', { email });
    for (const text of ['Red scarf', 'Red scarf']) await ok(owner.put(`/visitors/${id}/note`, { text }));
    const [connection] = await items(owner, '/connections');
    expect((await ok(owner.get(`/connections/${connection.id}`))).note).toBe('Red scarf');
  });

  test('submitting many times at once makes one record and one mail', async () => {
    const owner = await server.signUp();
    const [page, email] = [await ok(server.get(`/t/${await linkTag(owner)}`)), newEmail()];
    await Promise.all(Array.from({ length: 6 }, () => ok(submit(page, email))));
    expect(await items(owner, '/visitors')).toHaveLength(1);
    expect(await server.mailTo(email)).toHaveLength(1);
    await server.signUp('Noor', { email });
    const [{ id }] = await items(owner, '/connections');
    expect((await ok(owner.get(`/connections/${id}`))).method).toBe('nfc');
  });

  test("a form is good for 30 minutes, and only on its owner's page", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const page = await livePage(owner);
    await ok(submit(page, newEmail(), { owner: other.id }));
    expect(await items(other, '/visitors')).toMatchObject([{ kept: false }]);
    server.clock.advance(29 * MINUTE);
    await ok(submit(page, newEmail()));
    server.clock.advance(2 * MINUTE);
    await ok(submit(page, newEmail()));
    expect(await items(owner, '/visitors')).toMatchObject([{ kept: false }, { kept: true }]);
  });

  test('an expired code or a bare link connects nobody until the owner taps Keep', async () => {
    const owner = await server.signUp();
    const { url } = await ok(owner.get('/connect/code'));
    server.clock.advance(12 * MINUTE);
    const expired = await ok(server.get(url));
    expect(expired).toContain('for a fresh code');
    const late = await visit(owner, newEmail(), async () => expired);
    const stranger = await visit(owner, newEmail(), barePage);
    await ok(owner.post(`/visitors/${late.id}/keep`));
    expect(await items(await server.signUp('Late', { email: late.email }), '/connections')).toHaveLength(1);

    const joiner = await server.signUp('Stranger', { email: stranger.email });
    expect(await items(joiner, '/connections')).toEqual([]);
    expect((await joiner.post(`/claims/${stranger.id}/connect`)).status).toBe(404);
    expect((await joiner.post(`/visitors/${stranger.id}/keep`)).status).toBe(404);
    await ok(owner.post(`/visitors/${stranger.id}/keep`));
    expect(await items(joiner, '/claims')).toMatchObject([{ id: stranger.id }]);
  });

  test('a live code vouches for an earlier record, and a bare link cannot change it back', async () => {
    const owner = await server.signUp();
    const { email } = await visit(owner, newEmail(), barePage);
    await visit(owner, email);
    await ok(submit(await barePage(owner), email, { visitorName: 'Someone else' }));
    expect(await items(owner, '/visitors')).toMatchObject([{ kept: true, name: 'Noor' }]);
  });

  test('"that wasn\'t me" deletes on the POST, not the GET', async () => {
    const owner = await server.signUp();
    const { email } = await visit(owner);
    const link = /\S+\/not-me\/\S+/.exec((await server.mailTo(email))[0]?.text ?? '')?.[0] ?? '';
    expect(await ok(server.get(link))).toContain('Delete my details');
    expect(await items(owner, '/visitors')).toHaveLength(1);
    await ok(server.post(link, new URLSearchParams()));
    expect(await items(owner, '/visitors')).toEqual([]);
    expect((await server.get(link)).status).toBe(404);
  });

  test('a failed mail loses nothing, and goes out on the next try', async () => {
    const owner = await server.signUp();
    const [page, email] = [await livePage(owner), newEmail()];
    vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('down'));
    expect(await ok(submit(page, email))).toContain('your details are saved');
    expect(await items(owner, '/visitors')).toHaveLength(1);
    await ok(submit(page, email));
    expect(await server.mailTo(email)).toHaveLength(1);
  });

  test('a flood through the bare link is refused, and leaves live codes working up to their own limit', async () => {
    const owner = await server.signUp();
    for (const [page, allowed] of [
      [await barePage(owner), 20],
      [await livePage(owner), 60],
    ] as const) {
      for (let sent = 0; sent < allowed; sent++) await ok(submit(page, newEmail()));
      const email = newEmail();
      const refused = await submit(page, email);
      expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
      expect(refused.body).toContain(email);
      expect(await server.mailTo(email)).toEqual([]);
    }
    const first = await ok(owner.get('/visitors'));
    const rest = await items(owner, `/visitors?cursor=${first.next}`);
    expect(new Set([...first.items, ...rest].map(({ id }) => id)).size).toBe(80);
  });

  test('one address gets five mails a day, and later meetings are still saved', async () => {
    const [owner, email] = [await server.signUp(), newEmail()];
    for (let round = 0; round < 7; round++)
      await ok(owner.delete(`/visitors/${(await visit(owner, email)).id}`));
    expect(await visit(owner, email)).toMatchObject({ kept: true });
    expect(await server.mailTo(email)).toHaveLength(5);
  });

  test('records lapse after 90 days', async () => {
    const owner = await server.signUp();
    const [first, second] = [await visit(owner), await visit(owner)];
    server.clock.advance(90 * DAY + HOUR);
    expect(await items(owner, '/visitors')).toEqual([]);
    expect(await items(await server.signUp('Noor', { email: first.email }), '/connections')).toEqual([]);
    const again = await visit(owner, second.email);
    await deleteLapsed(server.db, server.clock.now());
    expect(await server.db.selectFrom('pending_connections').select('id').execute()).toEqual([
      { id: again.id },
    ]);
  });
});

describe('claiming', () => {
  test('a joiner sees who is waiting, and drops those they untick', async () => {
    const [friend, stranger, email] = [await server.signUp(), await server.signUp(), newEmail()];
    await visit(friend, email);
    const unwanted = await visit(stranger, email);
    const joiner = await server.signIn(email);
    expect(await items(joiner, '/claims')).toMatchObject([
      { person: { id: stranger.id } },
      { person: { id: friend.id } },
    ]);
    await ok(joiner.delete(`/claims/${unwanted.id}`));
    await ok(joiner.put('/me', { handle: 'unticker', displayName: 'Noor', cityId: CITIES.berlin }));
    expect(await items(joiner, '/connections')).toMatchObject([{ person: { id: friend.id } }]);
  });

  test("a member's address connects nobody until they finish, and then only once", async () => {
    const [owner, member, other] = [await server.signUp(), await server.signUp(), await server.signUp()];
    const stream = await openStream(member);
    const { id } = await visit(owner, member.email);
    expect(await stream.next('claim')).toMatchObject({ id, person: { id: owner.id } });
    stream.close();
    await ok(owner.put(`/visitors/${id}/note`, { text: 'Red scarf' }));
    expect(await items(owner, '/connections')).toEqual([]);
    expect((await other.post(`/claims/${id}/connect`)).status).toBe(404);
    await ok(other.delete(`/claims/${id}`));
    await ok(other.delete(`/visitors/${id}`));

    const replies = await Promise.all(Array.from({ length: 5 }, () => member.post(`/claims/${id}/connect`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201]);
    const connectionId = replies[0]?.body.id;
    expect((await ok(owner.get(`/connections/${connectionId}`))).note).toBe('Red scarf');
    expect(
      await server.db.selectFrom('meetings').select('id').where('connection_id', '=', connectionId).execute(),
    ).toHaveLength(1);
  });

  test("a claim doesn't say where the owner is, only where they were", async () => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    const show = await addShow(owner);
    await ok(owner.put(`/shows/${show.id}/attendance`, { status: 'going' }));
    const stream = await openStream(member);
    await visit(owner, member.email);
    expect((await stream.next('claim')).show).toBeNull();
    stream.close();
    server.clock.advance(6 * HOUR);
    expect(await items(member, '/claims')).toMatchObject([{ show: null }]);
    server.clock.advance(2 * HOUR);
    expect(await items(member, '/claims')).toMatchObject([{ show: { id: show.id } }]);
  });

  test.each(['blocked', 'removed'])('a %s person cannot return through the form', async (how) => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    const connection = await connect(member, owner);
    await ok(
      how === 'blocked' ? owner.put(`/blocks/${member.id}`) : owner.delete(`/connections/${connection.id}`),
    );
    await visit(owner, member.email);
    expect(await items(owner, '/visitors')).toEqual([]);
    expect(await items(member, '/claims')).toEqual([]);
    const { id } = await server.db
      .selectFrom('pending_connections')
      .select('id')
      .where('owner_id', '=', owner.id)
      .executeTakeFirstOrThrow();
    expect((await member.post(`/claims/${id}/connect`)).status).toBe(404);
  });

  test('someone you blocked cannot reach you by typing your address, and cannot tell', async () => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    await connect(member, owner);
    await ok(member.put(`/blocks/${owner.id}`));
    const mailBefore = await server.mailTo(member.email);
    expect(await visit(owner, member.email)).toMatchObject({ kept: true });
    expect(await items(member, '/claims')).toEqual([]);
    expect(await server.mailTo(member.email)).toEqual(mailBefore);
  });

  test('deleting an account erases what its address left on other pages', async () => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    await visit(owner, member.email);
    await ok(member.delete('/me'));
    expect(await items(owner, '/visitors')).toEqual([]);
  });

  test('the clean-up of an unfinished sign-up leaves its records to be claimed', async () => {
    const owner = await server.signUp();
    const { email } = await visit(owner);
    await server.signIn(email);
    await server.db.deleteFrom('accounts').where('email', '=', email).execute();
    expect(await items(await server.signUp('Noor', { email }), '/connections')).toHaveLength(1);
  });
});
