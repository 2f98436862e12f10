import { cutIntoRuns } from '@music-social/core';
import { expect, test } from 'vitest';
import { addShow, addVenue, CITIES, connect, ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({ WRITES_PER_MINUTE: '1000' });

async function catchUp(member, params, rows = []) {
  const held = new Map(cutIntoRuns(rows).map((run) => [run.fingerprint, run.rows]));
  const query = new URLSearchParams({ ...params, held: [...held.keys()].join('.') });
  const reply = await ok(member.get(`/catch-up?${query}`));
  const sent = reply.runs.filter(Array.isArray).flat();
  return { ...reply, sent, items: reply.runs.flatMap((run) => held.get(run) ?? run) };
}

test("it gives a list's pages as its own route does, and then nothing that is unchanged", async () => {
  const sam = await server.signUp();
  const venuePlaceId = (await addVenue(sam)).id;
  for (let count = 0; count < 65; count++) await addShow(sam, { venuePlaceId });
  const query = `city=${CITIES.berlin}`;
  const first = await ok(sam.get(`/shows?${query}`));
  const second = await ok(sam.get(`/shows?${query}&cursor=${first.next}`));

  const request = { list: '/shows', query, pages: 2 };
  const { items, next } = await catchUp(sam, request);
  expect({ items, next }).toEqual({ items: [...first.items, ...second.items], next: second.next });
  expect(await catchUp(sam, request, items)).toMatchObject({ items, sent: [] });
  expect(await catchUp(sam, { ...request, pages: 9 }, items)).toMatchObject({ pages: 3, next: null });
});

test('a block that the phone never heard of takes the row away', async () => {
  const [sam, kim, lee] = await Promise.all(['Sam', 'Kim', 'Lee'].map((name) => server.signUp(name)));
  for (const other of [kim, lee]) await connect(sam, other);
  const request = { list: '/connections', pages: 100 };
  const { items } = await catchUp(sam, request);
  await ok(kim.put(`/blocks/${sam.id}`));
  expect((await catchUp(sam, request, items)).items.map(({ person }) => person.id)).toEqual([lee.id]);
});

test('it reads only the long lists, and passes on their refusals', async () => {
  const sam = await server.signUp();
  expect((await sam.get('/catch-up?list=/me/export&pages=1')).status).toBe(400);
  expect((await sam.get('/catch-up?list=/pulse&pages=101')).status).toBe(400);
  const refused = await sam.get('/catch-up?list=/pulse&pages=1&query=before%3Dnonsense');
  expect(refused).toMatchObject({ status: 400, body: (await sam.get('/pulse?before=nonsense')).body });
});

test('adding, changing or removing one of 2,000 rows disturbs at most two runs', () => {
  const rows = Array.from({ length: 2000 }, (_, id) => ({ id }));
  const held = new Set(cutIntoRuns(rows).map(({ fingerprint }) => fingerprint));
  expect(held.size).toBeGreaterThan(40);
  for (let at = 0; at < rows.length; at += 97)
    for (const edited of [rows.toSpliced(at, 1), rows.toSpliced(at, 0, { id: -at }), rows.with(at, { at })]) {
      const runs = cutIntoRuns(edited);
      expect(runs.flatMap((run) => run.rows)).toEqual(edited);
      expect(runs.filter(({ fingerprint }) => !held.has(fingerprint)).length).toBeLessThanOrEqual(2);
    }
});
