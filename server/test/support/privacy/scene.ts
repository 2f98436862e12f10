/** One member with something of every kind, and the people around her. Every private text says "secret". */
import { HOUR } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { type Caller, connect, type Member, ok } from '../client';
import { itemsOf, linkTag, showIn, tokenOf } from '../connecting';
import { planMeetup } from '../meetups';
import type { TestServer } from '../server';

export async function photoForm(): Promise<FormData> {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(await picture.jpeg().toBuffer())]), 'photo.jpg');
  return form;
}

export async function leaveDetails(
  server: TestServer,
  owner: Member,
  visitorEmail: string,
  visitorName: string,
) {
  const page: string = await ok(server.get((await ok(owner.get('/connect/code'))).url));
  const hidden = Object.fromEntries(
    [...page.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map((field) => field.slice(1)),
  );
  await ok(server.post('/pending', new URLSearchParams({ ...hidden, visitorName, visitorEmail })));
}

export async function missScan(server: TestServer, scanner: Caller, owner: Caller, note?: string) {
  server.clock.advance(-HOUR);
  const token = await tokenOf(owner);
  server.clock.advance(HOUR);
  await scanner.post('/connections', { token, note });
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

export async function setScene(server: TestServer) {
  const taste = { favouriteArtists: ['Björk'] };
  const ana = await server.signUp('Anastasia', { ...taste, bio: 'Front left' });
  const friend = await server.signUp('Friend', taste);
  const neighbour = await server.signUp('Neighbour');
  const outsiders = {
    stranger: await server.signUp('Stranger'),
    removed: await server.signUp('Removed'),
    blocked: await server.signUp('Blocked'),
    blocker: await server.signUp('Blocker'),
  };
  const { removed, blocked, blocker } = outsiders;

  const { photoUrl } = await ok(ana.put('/me/photo', await photoForm()));
  await ok(ana.put('/me/device', { pushToken: 'secret-push-token', platform: 'ios' }));
  const tagId = await linkTag(ana);
  const pastShow = await showIn(-1, ana);
  const show = await showIn(48, ana);
  for (const member of [ana, friend, ...Object.values(outsiders)])
    await ok(member.put(`/shows/${show.id}/attendance`, { status: 'going' }));

  const formerIds = new Map<Caller, string>();
  for (const former of [removed, blocked, blocker]) {
    const { id } = await connect(ana, former, {
      showId: pastShow.id,
      note: 'secret note on a former friend',
    });
    await ok(ana.post(`/connections/${id}/messages`, { body: 'secret message to a former friend' }));
    formerIds.set(former, id);
  }
  const meetingId = randomUUID();
  const connection = await connect(friend, ana, {
    id: meetingId,
    showId: pastShow.id,
    note: "friend's secret",
  });
  await ok(ana.put(`/connections/${connection.id}/note`, { text: 'secret note' }));
  const thread = `/connections/${connection.id}/messages`;
  const message = await ok(ana.post(thread, { body: 'secret message' }));
  const reply = await ok(friend.post(thread, { body: "friend's secret reply" }));
  const post = await ok(ana.post('/posts', { kind: 'next_show', showId: show.id, body: 'secret post' }));
  const oldMeetup = await planMeetup(ana, [friend, removed, blocked, blocker], {
    title: 'secret meetup',
    showId: show.id,
  });
  const friendsMeetup = await planMeetup(friend, [ana]);

  const oldToken = await tokenOf(ana);
  await ok(ana.delete(`/connections/${formerIds.get(removed)}`));
  await ok(ana.put(`/blocks/${blocked.id}`));
  await ok(blocker.put(`/blocks/${ana.id}`));

  await missScan(server, ana, neighbour, 'secret missed note');
  await leaveDetails(server, ana, `secret-${randomUUID()}@example.com`, 'secret visitor');
  await leaveDetails(server, neighbour, ana.email, 'Anastasia at the bar');
  const reason = 'spam';
  await ok(
    ana.post('/reports', { subject: 'member', subjectId: blocked.id, reason, details: 'secret details' }),
  );
  await ok(
    friend.post('/reports', { subject: 'post', subjectId: post.id, reason, details: "friend's secret" }),
  );

  const firstId = async (path: string): Promise<string> => (await itemsOf(ana, path))[0].id;
  const slugOf = ({ shareUrl }: { shareUrl: string }) => shareUrl.split('/').at(-1);
  return {
    ...{ server, ana, friend, neighbour, outsiders, formerIds, photoUrl, tagId, oldToken, show, pastShow },
    ...{ connectionId: connection.id, meetingId, thread, message, reply, post, friendsMeetup },
    meetupId: oldMeetup.id,
    oldSlug: slugOf(oldMeetup),
    slug: slugOf(await ok(ana.get(`/meetups/${oldMeetup.id}`))),
    missedScanId: await firstId('/missed-scans'),
    visitorId: await firstId('/visitors'),
    claimId: await firstId('/claims'),
  };
}
