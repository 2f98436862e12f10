/** The demo's cast, with the kinds of record that the demo leaves out, all made through the real routes. */
import sharp from 'sharp';
import { seedDemo } from '../../demo/seed';
import { sendTo } from '../../demo/target';
import { Caller, connect, ok, type Visitor } from './client';

export const TAG_ID = 'a-tag-on-a-wristband';
const AWKWARD_TEXT = 'Björk 🎶 "quoted" \\ back\tslash\u2028{1,2} NULL\n邓丽君';

export async function setScene(server: Visitor) {
  const cast = await seedDemo(
    { send: sendTo(server.url), latestCode: (email) => server.latestCode(email) },
    new Date(),
  );
  const as = (handle: keyof typeof cast) =>
    Object.assign(new Caller(server.url, cast[handle].token), cast[handle]);
  const [mira, jonas] = [as('mira'), as('jonas')];

  const jpeg = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const upload = new FormData();
  upload.set('photo', new Blob([new Uint8Array(jpeg)]), 'me.jpg');
  await ok(mira.put('/me/photo', upload));
  await ok(mira.put('/me/device', { pushToken: 'local-device', platform: 'ios' }));
  await ok(mira.put('/me/tag', { tagId: TAG_ID }));

  const friend = await connect(mira, jonas, { note: AWKWARD_TEXT });
  await ok(jonas.post(`/connections/${friend.id}/messages`, { body: AWKWARD_TEXT }));

  const [blocked, removed, deleted] = [
    await server.signUp('Bo'),
    await server.signUp('Remy'),
    await server.signUp('Del'),
  ];
  await connect(mira, blocked);
  await ok(mira.post('/reports', { subject: 'member', subjectId: blocked.id, reason: 'spam' }));
  await ok(mira.put(`/blocks/${blocked.id}`));
  await ok(mira.delete(`/connections/${(await connect(mira, removed, { note: 'By the bar' })).id}`));
  await ok(deleted.post(`/connections/${(await connect(deleted, mira)).id}/messages`, { body: 'So long' }));
  await ok(deleted.delete('/me'));

  return { mira, jonas, theo: as('theo') };
}

/** What a member's screens show, by path. */
export async function readScreens(member: Caller, paths?: string[]): Promise<Record<string, unknown>> {
  const read = (path: string) => ok(member.get(path));
  const lists = [
    '/me',
    '/me/tag',
    '/me/plans',
    '/connections',
    '/chats',
    '/pulse',
    '/journal',
    '/meetups',
    '/blocks',
    '/visitors',
  ];
  const people = async () =>
    (await read('/connections')).items.flatMap(({ id }: { id: string }) => [
      `/connections/${id}`,
      `/connections/${id}/messages`,
    ]);
  const all: string[] = paths ?? [...lists, ...(await people())];
  return Object.fromEntries(await Promise.all(all.map(async (path) => [path, await read(path)])));
}
