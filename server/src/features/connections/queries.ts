import { type Connection, type Person, MEETING_SHOW_WINDOW } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { invalidField, notFound } from '../../http/errors';
import type { Services } from '../../services';
import { later } from '../../time/clock';

export const PAGE_SIZE = 50;

/** For a query that joins `users`. */
export const person = sql<Person>`person_json(users)`.as('person');

/** For a query on `edges`: the connection as the edge's member sees it. */
export const connectionView = sql<Connection>`connection_json(member_id, connection_id)`.as('connection');

export async function requireConnection(db: Db, memberId: string, id: string): Promise<Connection> {
  const row = await db
    .selectFrom('edges')
    .select(connectionView)
    .where('member_id', '=', memberId)
    .where('connection_id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('connection');
  return row.connection;
}

/** Sends each side its own view. */
export async function publishConnection({ db, events }: Services, id: string): Promise<void> {
  const sides = await db
    .selectFrom('edges')
    .select(['member_id', connectionView])
    .where('connection_id', '=', id)
    .execute();
  for (const side of sides) events.publish([side.member_id], 'connection', side.connection);
}

/** Why people cannot have met at the show with this start, if they cannot. */
export function showProblem(startsAt: Date | null | undefined, now: Date) {
  if (!startsAt) return invalidField('showId', "Couldn't find that show. Choose another, or none.");
  if (startsAt > later(now, MEETING_SHOW_WINDOW)) {
    return invalidField('showId', 'That show is more than 12 hours away. Choose another, or none.');
  }
  return undefined;
}
