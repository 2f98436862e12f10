import { MEETUP_PROBLEMS } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { addShow, connect, ok } from './support/client';
import { MEETUP, planMeetup } from './support/meetups';
import { openStream } from './support/stream';
import { serverForSuite } from './support/suite';

const server = await serverForSuite();

async function circle() {
  const [host, ana, ben] = await Promise.all([
    server.signUp('Host'),
    server.signUp('Ana'),
    server.signUp('Ben'),
  ]);
  const withAna = await connect(host, ana);
  await connect(host, ben);
  return { host, ana, ben, withAna };
}
async function listen(member) {
  const stream = await openStream(member);
  onTestFinished(stream.close);
  return stream;
}
const answers = ({ invites }) => invites.map(({ person, rsvp }) => `${person.displayName}: ${rsvp}`);
const slugOf = ({ shareUrl }) => shareUrl.split('/').pop();

const { host, ana, ben } = await circle();
const stranger = await server.signUp('Stranger');

test("a meetup across midnight keeps the spot's wall clock, and its guests hear of it", async () => {
  const stream = await listen(ana);
  const show = await addShow(host);
  const meetup = await planMeetup(host, [ben, ana, ana], {
    startsAt: '2041-07-05T23:30',
    endsAt: '2041-07-06T00:30',
    showId: show.id,
  });
  expect(meetup).toMatchObject({
    timeZone: 'Europe/Berlin',
    startsAt: '2041-07-05T23:30:00+02:00',
    endsAt: '2041-07-06T00:30:00+02:00',
    status: 'active',
    creator: { id: host.id },
    show: { id: show.id, artist: show.artist },
    myRsvp: null,
  });
  expect(answers(meetup)).toEqual(['Ana: pending', 'Ben: pending']);
  const forAna = { ...meetup, myRsvp: 'pending' };
  expect(await stream.next('meetup')).toEqual({ id: meetup.id, change: 'invited', meetup: forAna });
  expect(await ok(ana.get(`/meetups/by-link/${slugOf(meetup)}`))).toEqual(forAna);
  expect((await ok(ana.get(`/meetups?showId=${show.id}`))).items).toEqual([forAna]);
});

test.each([
  ['endsAt', { endsAt: '2041-07-05T20:00' }, MEETUP_PROBLEMS.endNotAfterStart],
  ['endsAt', { endsAt: MEETUP.startsAt }, MEETUP_PROBLEMS.endNotAfterStart],
  ['endsAt', { endsAt: '2041-07-05T19:00Z' }, MEETUP_PROBLEMS.endNotAfterStart],
  ['startsAt', { startsAt: '2020-01-01T20:00' }, MEETUP_PROBLEMS.startInPast],
  ['startsAt', { startsAt: '2041-03-31T02:30' }, 'The clocks skip 02:30 that night. Choose another time.'],
  ['startsAt', { startsAt: '2041-02-30T20:00' }, 'Choose a date and time.'],
  ['title', { title: '  ' }, 'Give the meetup a title.'],
  ['title', { title: 'x'.repeat(81) }, 'Use at most 80 characters.'],
  ['placeLabel', { placeLabel: 'a\0b' }, "This has a character that can't be saved."],
  ['showId', { showId: randomUUID() }, "Couldn't find that show."],
  ['inviteeIds', { inviteeIds: [ana.id, stranger.id] }, MEETUP_PROBLEMS.notAConnection],
  ['inviteeIds', { inviteeIds: [host.id] }, MEETUP_PROBLEMS.notAConnection],
  [
    'inviteeIds',
    { inviteeIds: Array.from({ length: 201 }, () => randomUUID()) },
    MEETUP_PROBLEMS.tooManyInvitees,
  ],
])('a bad %s saves nothing (%#)', async (field, changes, message) => {
  const id = randomUUID();
  const { status, body } = await host.post('/meetups', { ...MEETUP, id, ...changes });
  expect([status, body.fields]).toEqual([400, { [field]: message }]);
  expect((await host.get(`/meetups/${id}`)).status).toBe(404);
});

test('a repeated ID gives the first meetup, even once it has begun, and only to its host', async () => {
  const id = randomUUID();
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => planMeetup(host, [ana], { id })));
  expect(repeats).toEqual([first, first]);
  expect((await ana.post('/meetups', { ...MEETUP, id })).status).toBe(409);
  server.clock.set('2042-01-01T00:00Z');
  expect(await planMeetup(host, [ana], { id })).toEqual(first);
});

test('someone who was not invited gets 404, and a guest cannot act as the host', async () => {
  const meetup = await planMeetup(host, [ana]);
  const path = `/meetups/${meetup.id}`;
  const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status);
  const hostOnly = (member) => [
    member.put(path, MEETUP),
    member.post(`${path}/cancel`),
    member.post(`${path}/invites`, { inviteeIds: [host.id] }),
    member.delete(`${path}/invites/${ana.id}`),
  ];
  for (const outsider of [ben, stranger]) {
    const reads = [path, `/meetups/by-link/${slugOf(meetup)}`, '/meetups/by-link/%00'].map(outsider.get);
    const replies = [...reads, outsider.put(`${path}/rsvp`, { rsvp: 'yes' }), ...hostOnly(outsider)];
    expect(await statuses(replies)).toEqual(Array(8).fill(404));
  }
  expect(await statuses([...hostOnly(ana), host.put(`${path}/rsvp`, { rsvp: 'yes' })])).toEqual(
    Array(5).fill(403),
  );
  expect(await ok(host.get(path))).toEqual(meetup);
  expect((await ok(stranger.get(`/meetups?personId=${host.id}`))).items).toEqual([]);
});

test('answers, edits and the cancellation arrive live, and repeats change nothing', async () => {
  const { id } = await planMeetup(host, [ana, ben]);
  const [hostHears, benHears] = await Promise.all([listen(host), listen(ben)]);
  const path = `/meetups/${id}`;

  expect((await ok(ana.put(`${path}/rsvp`, { rsvp: 'yes' }))).myRsvp).toBe('yes');
  for (const stream of [hostHears, benHears]) {
    expect(await stream.next('rsvp')).toMatchObject({ meetupId: id, person: { id: ana.id }, rsvp: 'yes' });
  }

  const inNewYork = { ...MEETUP, lat: 40.72, lng: -73.99 };
  const moved = await ok(host.put(path, inNewYork));
  expect(moved).toMatchObject({ startsAt: '2041-07-05T21:00:00-04:00', revision: 1 });
  expect(answers(moved)).toEqual(['Ana: yes', 'Ben: pending']);
  expect(await ok(host.put(path, inNewYork))).toEqual(moved);
  expect(await benHears.next('meetup')).toMatchObject({ change: 'edited', meetup: { lat: 40.72 } });

  const cancelled = await ok(host.post(`${path}/cancel`));
  expect(await ok(host.post(`${path}/cancel`))).toEqual(cancelled);
  expect(await benHears.next('meetup')).toMatchObject({
    change: 'cancelled',
    meetup: { status: 'cancelled' },
  });
  expect((await ana.put(`${path}/rsvp`, { rsvp: 'yes' })).status).toBe(200);
  expect((await ben.put(`${path}/rsvp`, { rsvp: 'yes' })).status).toBe(409);
  expect((await host.put(path, MEETUP)).status).toBe(409);
});

test('a meetup that has begun can move, but its start cannot move further into the past', async () => {
  const { id } = await planMeetup(host);
  server.clock.set('2041-07-05T21:20+02:00');
  expect((await ok(host.put(`/meetups/${id}`, { ...MEETUP, placeLabel: 'Bar' }))).placeLabel).toBe('Bar');
  expect((await host.put(`/meetups/${id}`, { ...MEETUP, startsAt: '2041-07-05T21:10' })).status).toBe(400);
});

test('a meetup can be planned and edited in the hour that a clock change repeats', async () => {
  const times = { startsAt: '2041-10-27T02:30', endsAt: '2041-10-27T02:50' };
  const second = { startsAt: '2041-10-27T02:30:00+01:00', endsAt: '2041-10-27T02:50:00+01:00' };
  expect((await planMeetup(host, [], times)).startsAt).toBe('2041-10-27T02:30:00+02:00');
  const { id } = await planMeetup(host, [], second);
  expect(await ok(host.put(`/meetups/${id}`, { ...MEETUP, ...times, title: 'Renamed' }))).toMatchObject(
    second,
  );
  server.clock.set('2041-10-27T02:10+01:00');
  expect(await planMeetup(host, [], times)).toMatchObject(second);
});

test("guests can see that the meetup's show is cancelled", async () => {
  const show = await addShow(host);
  const meetup = await planMeetup(host, [ana], { showId: show.id });
  await ok(host.patch(`/shows/${show.id}`, { cancelled: true }));
  expect([meetup, await ok(ana.get(`/meetups/${meetup.id}`))]).toMatchObject([
    { show: { cancelled: false } },
    { show: { cancelled: true } },
  ]);
});

test('inviting more keeps answers, and uninviting replaces the link', async () => {
  const meetup = await planMeetup(host, [ana]);
  const path = `/meetups/${meetup.id}`;
  await ok(ana.put(`${path}/rsvp`, { rsvp: 'no' }));
  const [anaHears, benHears] = await Promise.all([listen(ana), listen(ben)]);

  expect((await host.post(`${path}/invites`, { inviteeIds: [stranger.id] })).status).toBe(400);
  expect(answers(await ok(host.post(`${path}/invites`, { inviteeIds: [ana.id, ben.id] })))).toEqual([
    'Ana: no',
    'Ben: pending',
  ]);
  expect((await benHears.next('meetup')).change).toBe('invited');
  expect((await anaHears.next('meetup')).change).toBe('updated');

  const after = await ok(host.delete(`${path}/invites/${ben.id}`));
  expect(await ok(host.delete(`${path}/invites/${ben.id}`))).toEqual(after);
  expect(await benHears.next('meetup')).toEqual({ id: meetup.id, change: 'gone', meetup: null });
  expect((await anaHears.next('meetup')).meetup.shareUrl).toBe(after.shareUrl);
  for (const dead of [path, meetup.shareUrl, meetup.calendarUrl, `${meetup.shareUrl}/card.png`]) {
    expect((await ben.get(dead)).status).toBe(404);
  }
  expect((await server.get(after.shareUrl)).status).toBe(200);
});

test.each(['Remove', 'Block'])('%s withdraws invitations both ways', async (action) => {
  const { host, ana, ben, withAna } = await circle();
  const [hosts, anas] = [await planMeetup(host, [ana, ben]), await planMeetup(ana, [host])];
  const anaHears = await listen(ana);
  await ok(action === 'Block' ? host.put(`/blocks/${ana.id}`) : host.delete(`/connections/${withAna.id}`));

  expect((await ana.get(`/meetups/${hosts.id}`)).status).toBe(404);
  expect((await host.get(`/meetups/${anas.id}`)).status).toBe(404);
  expect((await server.get(hosts.shareUrl)).status).toBe(404);
  expect((await server.get(anas.shareUrl)).status).toBe(404);
  expect(answers(await ok(ben.get(`/meetups/${hosts.id}`)))).toEqual(['Ben: pending']);
  const heard = [await anaHears.next('meetup'), await anaHears.next('meetup')];
  expect(heard).toContainEqual({ id: hosts.id, change: 'gone', meetup: null });
});

test("guests hear that a meetup is gone when its host's account is deleted", async () => {
  const { host, ana } = await circle();
  const meetup = await planMeetup(host, [ana]);
  const anaHears = await listen(ana);
  await ok(host.delete('/me'));

  expect(await anaHears.next('meetup')).toEqual({ id: meetup.id, change: 'gone', meetup: null });
  expect((await server.get(meetup.shareUrl)).status).toBe(404);
});

test('no invitation slips past a block made at the same moment', async () => {
  const { host, ana } = await circle();
  const { id } = await planMeetup(host);
  const replies = await Promise.all([
    host.post(`/meetups/${id}/invites`, { inviteeIds: [ana.id] }),
    ana.put(`/blocks/${host.id}`),
    ...[1, 2, 3, 4].map(() => host.post('/meetups', { ...MEETUP, inviteeIds: [ana.id] })),
  ]);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect((await ok(ana.get('/meetups'))).items).toEqual([]);
});

test('guests who are a blocked pair vanish from each other, and only the blocker is warned', async () => {
  const { host, ana, ben } = await circle();
  await connect(ana, ben);
  const path = `/meetups/${(await planMeetup(host, [ana, ben])).id}`;
  await ok(ana.put(`/blocks/${ben.id}`));
  const anaHears = await listen(ana);
  await ok(ben.put(`${path}/rsvp`, { rsvp: 'yes' }));
  await ok(ana.put(`${path}/rsvp`, { rsvp: 'no' }));

  const views = await Promise.all([host, ana, ben].map((member) => ok(member.get(path))));
  expect(views.map(answers)).toEqual([['Ana: no', 'Ben: yes'], ['Ana: no'], ['Ben: yes']]);
  expect(views.map((view) => view.blockedPersonInvited)).toEqual([false, true, false]);
  expect((await anaHears.next('rsvp')).person.id).toBe(ana.id);
  expect((await ok(ben.get(`/meetups?personId=${ana.id}`))).items).toEqual([]);
});

test('the list has upcoming meetups first, and pages without loss while time passes', async () => {
  const { host, ana } = await circle();
  const days = Array.from({ length: 56 }, (_, index) => 1 + (index % 28));
  const night = (day) => `2041-07-${String(day).padStart(2, '0')}`;
  for (const day of days) {
    await planMeetup(host, day === 9 ? [ana] : [], {
      startsAt: `${night(day)}T21:00`,
      endsAt: `${night(day)}T22:00`,
    });
  }
  server.clock.set('2041-07-05T21:30+02:00');
  const first = await ok(host.get('/meetups'));
  server.clock.set('2041-07-20T12:00Z');
  const second = await ok(host.get(`/meetups?cursor=${first.next}`));
  const all = [...first.items, ...second.items];

  const upcoming = days.filter((day) => day >= 5).sort((a, b) => a - b);
  expect(all.map(({ startsAt }) => Number(startsAt.slice(8, 10)))).toEqual([
    ...upcoming,
    4,
    4,
    3,
    3,
    2,
    2,
    1,
    1,
  ]);
  expect([new Set(all.map(({ id }) => id)).size, second.next]).toEqual([56, null]);
  expect((await ok(host.get(`/meetups?personId=${ana.id}`))).items).toHaveLength(2);
  expect((await host.get('/meetups?cursor=junk')).status).toBe(400);
});

test('the pickers can ask for the clock at a point', async () => {
  server.clock.set('2041-07-05T12:00Z');
  expect(await ok(host.get('/time-zone?lat=27.7&lng=85.3'))).toEqual({
    timeZone: 'Asia/Kathmandu',
    offsetMinutes: 345,
    now: expect.stringMatching(/^2041-07-05T17:4.*\+05:45$/),
  });
  for (const query of ['lat=91&lng=0', 'lat=&lng=0', 'lat=x&lng=0', 'lng=0']) {
    expect((await host.get(`/time-zone?${query}`)).status).toBe(400);
  }
});
