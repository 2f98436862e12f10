/** Shared look-ups and copied columns give the answers that the plain way would. */
import { expect, test } from 'vitest';
import { resolveCode } from '../src/features/connections/resolveCode';
import { addShow, addVenue, Caller, CITIES, connect, ok } from './support/client';
import { itemsOf, linkTag, showIn, tokenOf } from './support/connecting';
import { contentsOf } from './support/contents';
import { importersFor } from './support/importing';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({ WRITES_PER_MINUTE: '1000' });
const { venues } = importersFor(server);
const signUp = (...names) => Promise.all(names.map((name) => server.signUp(name)));

test('codes that are looked up together each get their own answer, whatever the others hold', async () => {
  const owners = await signUp('Ana', 'Ben', 'Cem');
  const show = await showIn(1, owners[0]);
  const odd = ['\0', '\ud800', '"}]', '\\', 'a'.repeat(20) + '\n', 'unknown-but-well-formed'];
  const asked = [];
  for (const { id, handle, ...owner } of owners) {
    const caller = new Caller(server.url, owner.token);
    const [token, tagId] = [await tokenOf(caller), await linkTag(caller)];
    for (const text of odd) asked.push([{ tagId: text }], [{ token: text }], [{ token, handle: text }]);
    asked.push([{ token, handle }, id], [{ tagId }, id, show.id], [{ tagId, handle: 'nobody' }]);
  }
  const answers = await Promise.all(
    asked.map(([code, , showId]) => resolveCode(server.services, code, showId)),
  );
  expect(answers.map(({ ownerId, showStartsAt }) => [ownerId, Boolean(showStartsAt)])).toEqual(
    asked.map(([, ownerId, showId]) => [ownerId, Boolean(showId)]),
  );
});

test('sessions that are looked up together stay apart, and one that has ended fails at once', async () => {
  const [ana, ben, cem] = await signUp('Ana', 'Ben', 'Cem');
  const callers = Array(10)
    .fill([ana, new Caller(server.url, '{"\\,\u00ff}'), ben, cem])
    .flat();
  const ids = async () =>
    (await Promise.all(callers.map((one) => one.get('/me')))).map(({ body }) => body.id);
  expect(await ids()).toEqual(callers.map(({ id }) => id));
  const underWay = ids();
  await ok(ben.post('/auth/sign-out'));
  expect(await ids()).toEqual(callers.map((one) => (one === ben ? undefined : one.id)));
  await underWay;
});

test('every view of a show follows its edits and its venue at once', async () => {
  const [ana] = await signUp('Ana');
  const artist = 'The "Q\\uotes", {} 👩‍🎤 \\';
  const venue = await addVenue(ana, { name: 'Grenz "Halle" \\ 🎸', lat: 52.5, lng: 12.9995 });
  const { id } = await showIn(2, ana, { artist, stage: '"}', venuePlaceId: venue.id });
  await ok(ana.put(`/shows/${id}/attendance`, { status: 'going' }));
  async function expectEverywhere(wanted, q) {
    expect(await ok(ana.get(`/shows/${id}`))).toMatchObject(wanted);
    const search = new URLSearchParams({ q });
    for (const path of ['/shows?mine=true', '/me/plans', `/shows?${search}`])
      expect(await itemsOf(ana, path), path).toMatchObject([{ id, myStatus: 'going', ...wanted }]);
  }
  await expectEverywhere({ artist, stage: '"}', venueName: venue.name, endsAt: null }, 'grenz');

  const file = 'name,lat,lng\n"GRENZ ""HALLE"" \\ 🎸",52.5,13.0005\n';
  expect(await venues(file)).toMatchObject({ updated: 1 });
  await expectEverywhere({ venueName: 'GRENZ "HALLE" \\ 🎸', lng: 13.0005 }, 'grenz');

  const field = await addVenue(ana, { name: 'Distant Field', lat: 48.2, lng: 9.1 });
  const edit = { artist: 'Renamed', stage: null, venuePlaceId: field.id, startsAt: '2031-01-01T20:00' };
  await ok(ana.patch(`/shows/${id}`, edit));
  await expectEverywhere({ ...edit, lat: 48.2, startsAt: '2031-01-01T20:00:00+01:00' }, 'distant');
  expect(await itemsOf(ana, '/shows?q=grenz')).toEqual([]);

  await ok(ana.patch(`/shows/${id}`, { cancelled: true }));
  await expectEverywhere({ cancelled: true }, 'renamed');
});

test('narrowed lists page both ways through equal starts, within their dates', async () => {
  const [ana, ben] = await signUp('Ana', 'Ben');
  await connect(ana, ben);
  const spot = { lat: 51.5, lng: -0.1, cityId: CITIES.london };
  const venuePlaceId = (await addVenue(ana, spot)).id;
  const shows = [];
  const starts = ['01T17:00', ...Array(33).fill('02T00:00'), ...Array(31).fill('02T23:59'), '03T00:00'];
  for (const [index, start] of starts.entries()) {
    const show = await addShow(index % 2 ? ana : ben, { venuePlaceId, startsAt: `2020-02-${start}` });
    for (const fan of [ana, ben]) await ok(fan.put(`/shows/${show.id}/attendance`, { status: 'attended' }));
    shows.push(show.startsAt + show.id);
  }
  const city = `city=${CITIES.london}`;
  const wanted = shows.slice(1, -1).sort();
  for (const list of [city, `venue=${venuePlaceId}`, `${city}&mine=true`, `${city}&connections=true`])
    for (const past of [false, true]) {
      const path = `/shows?${list}&from=2020-02-02&to=2020-02-02${past ? '&past=true' : ''}`;
      const found = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await ok(ana.get(cursor ? `${path}&cursor=${cursor}` : path));
        found.push(...page.items.map(({ startsAt, id }) => startsAt + id));
        cursor = page.next;
      }
      expect(found, path).toEqual(past ? wanted.toReversed() : wanted);
    }
});

test('a deleted member leaves no meeting or edge, after a removal or a block, or amid scans', async () => {
  const [gone, removed, remover, blocker, ...crowd] = await signUp(...'ABCDEFGHIJ');
  const showId = (await showIn(-1, removed)).id;
  await ok(gone.delete(`/connections/${(await connect(removed, gone, { showId })).id}`));
  await ok(remover.delete(`/connections/${(await connect(gone, remover, { showId })).id}`));
  await connect(gone, blocker, { showId });
  await ok(blocker.put(`/blocks/${gone.id}`));
  const [token, theirs] = [await tokenOf(gone), await Promise.all(crowd.map(tokenOf))];
  const scan = (index) => [
    crowd[index].post('/connections', { token, showId }),
    gone.post('/connections', { token: theirs[index], showId }),
  ];

  const replies = await Promise.all([
    ...[0, 1, 2].flatMap(scan),
    ok(gone.delete('/me')),
    ...[3, 4, 5].flatMap(scan),
  ]);
  expect(replies.filter((reply) => reply.status >= 500)).toEqual([]);
  const traces = Object.entries(await contentsOf(server.db)).filter(
    ([table, rows]) => table !== 'rate_limits' && rows.join().includes(gone.id),
  );
  expect(traces).toEqual([]);
  for (const fan of crowd) expect(await itemsOf(fan, '/connections')).toEqual([]);
});
