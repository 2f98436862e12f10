/** Scans that share a transaction end as they would have alone. */
import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectPair } from '../src/features/connections/connectPair';
import { connect, ok } from './support/client';
import { itemsOf, showIn } from './support/connecting';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({ WRITES_PER_MINUTE: '1000' });
const signUp = (count) => Promise.all(Array.from({ length: count }, (_, n) => server.signUp(`Fan ${n}`)));

const tap = (scanner, owner, more = {}) =>
  connectPair(server.services, {
    scannerId: scanner.id,
    ownerId: owner.id,
    chooserId: scanner.id,
    method: 'nfc',
    ...more,
  });

const CAST = 12;
const person = fc.nat(CAST - 1);
const SCANS = fc
  .sample(fc.record({ from: person, to: person, show: fc.nat(2), sentTwice: fc.boolean() }), {
    seed: 7,
    numRuns: 60,
    unbiased: true,
  })
  .filter(({ from, to }) => from !== to);

/** Plays the scans with a cast of its own. Resolves to what each member sees, with no IDs or times. */
async function play(run) {
  const cast = await signUp(CAST);
  const shows = [await showIn(-1, cast[0], { artist: 'Past' }), await showIn(2, cast[0], { artist: 'Soon' })];
  await ok(cast[1].put(`/shows/${shows[0].id}/attendance`, { status: 'interested' }));
  const { from, to } = SCANS[0];
  await connect(cast[from], cast[to]);
  await ok(cast[to].put(`/blocks/${cast[from].id}`));

  const replies = await run(
    SCANS.flatMap(({ from, to, show, sentTwice }, place) => {
      const more = { id: randomUUID(), showId: shows[show]?.id, scannerNote: `Note ${place}` };
      const send = async () => {
        const reply = await tap(cast[from], cast[to], more);
        return reply ? cast.findIndex(({ id }) => id === reply.connection.person.id) : 'refused';
      };
      return sentTwice ? [send, send] : [send];
    }),
  );

  async function seenBy(member) {
    const people = {};
    for (const { id, person, sharedArtistCount, lastShow } of await itemsOf(member, '/connections')) {
      const { meetings, note, unseen } = await ok(member.get(`/connections/${id}`));
      const notes = note?.split('\n\n').sort();
      people[person.displayName] = [sharedArtistCount, lastShow?.artist, meetings.length, notes, unseen];
    }
    const details = await Promise.all(shows.map(({ id }) => ok(member.get(`/shows/${id}`))));
    return {
      people,
      plans: details.map(({ myStatus, goingCount }) => [myStatus, goingCount]),
      journal: (await itemsOf(member, '/journal')).map(({ people }) => people.map((one) => one.displayName)),
    };
  }
  return { replies, seen: await Promise.all(cast.map(seenBy)) };
}

test('a crowd that scans at once ends as one that took turns', async () => {
  const inTurn = await play(async (sends) => {
    const replies = [];
    for (const send of sends) replies.push(await send());
    return replies;
  });
  expect(inTurn.replies).toContain('refused');
  expect(await play((sends) => Promise.all(sends.map((send) => send())))).toEqual(inTurn);
});

test('scans between different people share one commit', async () => {
  const cast = await signUp(6);
  const ids = [0, 2, 4].map(() => randomUUID());
  await Promise.all(ids.map((id, n) => tap(cast[2 * n], cast[2 * n + 1], { id })));
  const { rows } = await sql`select count(*)::integer as meetings from meetings
    where id = any(${ids}) group by xmin::text`.execute(server.db);
  expect(rows).toEqual([{ meetings: 3 }]);
});

test('a scan that fails, or names someone who has gone, leaves the others whole', async () => {
  const [ana, ben, cem, dev, eli] = await signUp(5);
  const results = await Promise.allSettled([
    tap(ana, ben, { showId: randomUUID() }),
    tap(cem, dev),
    tap(eli, { id: randomUUID() }),
  ]);
  expect(results).toMatchObject([
    { reason: { code: '23503' } },
    { value: { created: true, connection: { person: { id: dev.id } } } },
    { status: 'fulfilled', value: undefined },
  ]);
  expect(await itemsOf(ana, '/connections')).toEqual([]);
});
