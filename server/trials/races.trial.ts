import { expect, onTestFinished, test } from 'vitest';
import { connectPair } from '../src/features/connections/connectPair';
import { addVenue, type Caller, CITIES, ok, type Reply } from '../test/support/client';
import { showIn } from '../test/support/connecting';
import { startServer } from '../test/support/server';
import { clusterForSuite, newFolder, type ServerNode, startNode, startPair } from './support';

const REPEATS = 50;

const cluster = await clusterForSuite();

test.each(['the embedded database', 'two nodes on PostgreSQL'])(
  `${REPEATS} concurrent repeats of each write on %s leave exactly one`,
  async (setting) => {
    const nodes = setting.includes('embedded')
      ? [await startNode({ DATA_DIR: newFolder() })]
      : await startPair(await cluster.newDatabase());
    const first = nodes[0]!;

    /** Resolves to how many replies had each status. */
    async function race(send: (node: ServerNode, index: number) => Promise<Reply>) {
      const replies = await Promise.all(
        Array.from({ length: REPEATS }, (_, index) => send(nodes[index % nodes.length]!, index)),
      );
      const tally: Record<number, number> = {};
      for (const { status } of replies) tally[status] = (tally[status] ?? 0) + 1;
      return tally;
    }
    const listOf = async (caller: Caller, list: string) => (await ok(caller.get(list))).items;

    const pair = [await first.signUp('Ana'), await first.signUp('Ben')] as const;
    const codes = await Promise.all(pair.map((member) => ok(member.get('/connect/code'))));
    const scans = await race((node, index) => {
      const side = (index >> 1) % 2;
      return node.as(pair[side]!).post('/connections', { token: codes[1 - side].token });
    });
    expect(scans, 'mutual scans').toEqual({ 201: 1, 200: REPEATS - 1 });
    for (const member of pair) expect(await listOf(member, '/connections')).toHaveLength(1);

    const joiners = await Promise.all(
      Array.from({ length: REPEATS }, (_, index) => first.signIn(`joiner${index}@example.com`)),
    );
    const profile = { handle: 'wanted', displayName: 'Joiner', cityId: CITIES.berlin };
    const handles = await race((node, index) => node.as(joiners[index]!).put('/me', profile));
    expect(handles, 'one handle').toEqual({ 200: 1, 409: REPEATS - 1 });

    const show = {
      artist: 'Paper Comets',
      venuePlaceId: (await addVenue(pair[0])).id,
      startsAt: new Date(Date.now() + 86_400_000).toISOString(),
    };
    const shows = await race((node, index) => node.as(pair[(index >> 1) % 2]!).post('/shows', show));
    expect(shows, 'one show').toEqual({ 201: 1, 409: REPEATS - 1 });
    expect(await listOf(pair[0], `/shows?city=${CITIES.berlin}`)).toHaveLength(1);

    const page = await ok(first.get(`/u/${pair[0].handle}?t=${codes[0].token}`));
    const form = new URLSearchParams({ visitorName: 'Noor', visitorEmail: 'noor@example.com' });
    for (const [, name, value] of page.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g))
      form.set(name, value);
    await ok(first.post('/pending', form));
    const noor = await first.signIn('noor@example.com');
    const claims = await race((node) => node.as(noor).put('/me', { ...profile, handle: 'noor' }));
    expect(claims, 'one claim').toEqual({ 200: REPEATS });
    expect(await listOf(noor, '/connections')).toMatchObject([{ person: { id: pair[0].id } }]);
    expect(await listOf(pair[0], '/connections')).toHaveLength(2);

    const email = 'once@example.com';
    await ok(first.post('/auth/code', { email }));
    const code = await first.latestCode(email);
    const signIns = await race((node) => node.post('/auth/verify', { email, code }));
    expect(signIns, 'one sign-in code').toEqual({ 200: 1, 400: REPEATS - 1 });
  },
);

test('a scan that waits for a locked show lets the rest of its group go ahead', async () => {
  const server = await startServer(await cluster.newDatabase());
  onTestFinished(server.stop);
  const [ana, ben, cem, dev] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const show = await showIn(-1, ana);
  const tap = (scanner, owner, showId?) =>
    connectPair(server.services, { scannerId: scanner.id, ownerId: owner.id, method: 'nfc', showId });

  let waiting;
  await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('shows').select('id').where('id', '=', show.id).forUpdate().execute();
    waiting = Promise.allSettled([tap(ana, ben, show.id)]);
    expect(await tap(cem, dev)).toMatchObject({ created: true });
  });
  expect(await waiting).toMatchObject([
    { value: { created: true, connection: { shows: [{ id: show.id }] } } },
  ]);
});
