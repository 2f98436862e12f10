import { DAY, HOUR } from '@music-social/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addShow, addVenue, CITIES, connect, ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();
const members = (...names) => Promise.all(names.map((name) => server.signUp(name)));
const mark = (member, show, status) => ok(member.put(`/shows/${show.id}/attendance`, { status }));
const detail = (member, show) => ok(member.get(`/shows/${show.id}`));
const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const names = (people) => people.map(({ displayName }) => displayName).sort();
const attendees = async (member, show, query = '') =>
  names((await ok(member.get(`/shows/${show.id}/attendees${query}`))).items);
const journal = async (member) =>
  (await ok(member.get('/journal'))).items.map(({ show, people }) => [show.artist, ...names(people)]);

test('people are under connections going only once they connect', async () => {
  const [ana, ben] = await members('Ana', 'Ben');
  const show = await addShow(ana);
  await mark(ana, show, 'going');
  expect(await mark(ben, show, 'going')).toMatchObject({ goingCount: 2, myStatus: 'going', faces: [] });
  expect((await detail(ana, show)).connectionsGoing).toEqual([]);
  await connect(ana, ben);
  expect(await detail(ana, show)).toMatchObject({
    connectionsGoing: [{ id: ben.id }],
    faces: [{ id: ben.id }],
  });
  await ok(ben.put(`/blocks/${ana.id}`));
  expect(await detail(ana, show)).toMatchObject({ connectionsGoing: [], faces: [], goingCount: 2 });
});

test('strangers see only those who agreed, by name and photo, until the show ends', async () => {
  const [viewer, friend, open, shy, unsure, blocker] = await members(
    'Me',
    'Friend',
    'Open',
    'Shy',
    'Unsure',
    'Blocker',
  );
  const show = await addShow(viewer);
  await connect(viewer, friend);
  await connect(viewer, blocker);
  await ok(blocker.put(`/blocks/${viewer.id}`));
  for (const member of [open, unsure, blocker])
    await ok(member.patch('/me/settings', { listedAtShows: true }));
  for (const member of [viewer, friend, open, shy, blocker]) await mark(member, show, 'going');
  await mark(unsure, show, 'interested');
  expect(await attendees(viewer, show)).toEqual(['Friend', 'Me', 'Open']);
  expect(await attendees(viewer, show, '?strangers=true')).toEqual(['Open']);
  server.clock.advance(7 * HOUR);
  expect(await attendees(viewer, show)).toEqual(['Friend', 'Me']);
  expect((await detail(viewer, show)).goingCount).toBe(5);
});

test('a crowd is paged without giving away IDs, and still shows your connections', async () => {
  const [ana, ben] = await members('Ana', 'Ben');
  const show = await addShow(ana);
  await connect(ana, ben);
  await mark(ben, show, 'going');
  const { rows: crowd } = await sql`
    with a as (insert into accounts (email, created_at) select n || '@crowd.example', now() from generate_series(1, 320) n returning id),
    u as (insert into users (id, handle, display_name, name_key, bio, city, favourite_artists, artist_keys, listed_at_shows, created_at)
      select id, id, md5(id::text), '', '', '{}', '{}', '{}', true, now() from a returning id)
    insert into attendance (user_id, show_id, status, updated_at) select id, ${show.id}, 'going', now() from u returning user_id`.execute(
    server.db,
  );
  expect(await detail(ana, show)).toMatchObject({ goingCount: 321, faces: [{ id: ben.id }] });
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    expect(crowd.filter(({ user_id }) => Buffer.from(cursor, 'base64url').includes(user_id))).toEqual([]);
    const page = await ok(ana.get(`/shows/${show.id}/attendees?cursor=${cursor}`));
    seen.push(...names(page.items));
    cursor = page.next;
  }
  expect([seen.length, new Set(seen).size]).toEqual([321, 321]);
});

test('the count stays exact under concurrent changes and deletion', async () => {
  const people = await members('A', 'B', 'C', 'D', 'E', 'F');
  const show = await addShow(people[0], { startsAt: inHours(-1) });
  const statuses = ['going', null, 'attended', 'interested', 'going'];
  await Promise.all(people.flatMap((member) => statuses.map((status) => mark(member, show, status))));
  const views = await Promise.all(people.map((member) => detail(member, show)));
  expect(views[0].goingCount).toBe(
    views.filter(({ myStatus }) => myStatus === 'going' || myStatus === 'attended').length,
  );
  await Promise.all(people.map((member) => mark(member, show, 'going')));
  await server.db.deleteFrom('accounts').where('id', '=', people[0].id).execute();
  expect(await detail(people[1], show)).toMatchObject({ goingCount: 5, canEdit: false });
});

test('your plans span cities, and keep a past Going until you answer', async () => {
  const [ana] = await members('Ana');
  const hall = await addVenue(ana, { lat: 40.72, lng: -73.99, cityId: CITIES.newYork });
  const first = await addShow(ana, { artist: 'First', startsAt: inHours(1), endsAt: inHours(3) });
  const clash = await addShow(ana, { artist: 'Clash', startsAt: inHours(2), venuePlaceId: hall.id });
  const maybe = await addShow(ana, { artist: 'Maybe', startsAt: inHours(2.5) });
  await Promise.all([mark(ana, first, 'going'), mark(ana, clash, 'going'), mark(ana, maybe, 'interested')]);
  const plans = async () => (await ok(ana.get('/me/plans'))).items.map(({ artist }) => artist);
  expect(await plans()).toEqual(['First', 'Clash', 'Maybe']);
  expect((await ana.put(`/shows/${first.id}/attendance`, { status: 'attended' })).status).toBe(400);
  server.clock.advance(DAY);
  expect(await plans()).toEqual(['First', 'Clash']);
  await mark(ana, first, 'attended');
  await mark(ana, clash, null);
  expect([await plans(), await journal(ana)]).toEqual([[], [['First']]]);
});

test('a meeting reaches both journals when the show starts, and outlasts the connection', async () => {
  const [ana, ben] = await members('Ana', 'Ben');
  const show = await addShow(ana, { artist: 'Low' });
  const connection = await connect(ana, ben, { showId: show.id });
  expect(await journal(ben)).toEqual([]);
  server.clock.advance(2 * HOUR);
  expect([await journal(ana), await journal(ben)]).toEqual([[['Low', 'Ben']], [['Low', 'Ana']]]);
  await ok(ana.delete(`/connections/${connection.id}`));
  expect([await journal(ana), await journal(ben)]).toEqual([[['Low']], [['Low']]]);
  await ok(ana.delete(`/journal/${show.id}`));
  expect([await journal(ana), await journal(ben)]).toEqual([[], [['Low']]]);
});

test('the journal pages newest first, and its map counts each person once a venue', async () => {
  const [ana, ben, cy] = await members('Ana', 'Ben', 'Cy');
  const venue = await addVenue(ana);
  const shows = [];
  for (let day = 1; day <= 31; day++) {
    shows.push(await addShow(ana, { venuePlaceId: venue.id, startsAt: inHours(-24 * day) }));
    await mark(ana, shows.at(-1), 'attended');
  }
  await connect(ana, ben, { showId: shows[0].id });
  await connect(ana, ben, { showId: shows[1].id });
  await connect(ana, cy, { showId: shows[1].id });
  const first = await ok(ana.get('/journal'));
  const rest = await ok(ana.get(`/journal?cursor=${first.next}`));
  expect([...first.items, ...rest.items].map(({ show }) => show.id)).toEqual(shows.map(({ id }) => id));
  expect((await ok(ana.get('/journal/venues'))).items).toEqual([{ venue, showCount: 31, peopleCount: 2 }]);
});
