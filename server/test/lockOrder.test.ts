/** These can deadlock only on PostgreSQL. The embedded database takes them in turn. */
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { lockMember } from '../src/features/connections/access';
import { setAttendance } from '../src/features/shows/writes';
import { addVenue, ok } from './support/client';
import { importersFor } from './support/importing';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({ LOG_LEVEL: 'silent' });
const importer = importersFor(server);

test('an import that postpones a show waits for an attendee who is busy at it', async () => {
  server.clock.set('2041-07-05T20:30:00+02:00');
  const fan = await server.signUp();
  const venue = await addVenue(fan);
  const listAt = (time) => importer.shows(`artist,start\nLow,2041-07-05 ${time}`, { venue: venue.id });
  await listAt('20:00');
  const { id } = await server.db.selectFrom('shows').select('id').executeTakeFirstOrThrow();
  await ok(fan.put(`/shows/${id}/attendance`, { status: 'attended' }));

  let postponing;
  await server.db.transaction().execute(async (trx) => {
    await lockMember(trx, fan.id);
    postponing = listAt('21:00');
    await sleep(500);
    await setAttendance(trx, fan.id, id, 'attended', server.clock.now());
  });

  expect(await postponing).toMatchObject({ updated: 1 });
  expect(await ok(fan.get(`/shows/${id}`))).toMatchObject({ myStatus: 'going', goingCount: 1 });
});

test('a request that keeps losing deadlocks is told to try again', async () => {
  const fan = await server.signUp();
  await sql`create function lose() returns trigger language plpgsql as 'begin raise deadlock_detected; end'`.execute(
    server.db,
  );
  await sql`create trigger lose before insert on venues execute function lose()`.execute(server.db);
  const reply = await fan.post('/places', { name: 'Lido', lat: 52.5, lng: 13.44, cityId: '2950159' });
  await sql`drop function lose cascade`.execute(server.db);

  expect(reply.status).toBe(503);
  expect(reply.headers.has('retry-after')).toBe(true);
});
