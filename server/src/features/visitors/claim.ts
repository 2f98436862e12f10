import type { Selectable } from 'kysely';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Services } from '../../services';
import { type Connected, connectPair } from '../connections/connectPair';
import { openClaims, publishGone } from './queries';
import type { VisitorTables } from './tables';

type Pending = Selectable<VisitorTables['pending_connections']>;

/** Copies a claimed record's note onto the connection. Words already there are not repeated. */
export const handOverNote = (db: Db, id: string) =>
  sql`select add_note(owner_id, claimed_by, note) from pending_connections
    where id = ${id} and claimed_by is not null`.execute(db);

/** The meeting takes the record's ID, so claims that race, or repeat after a crash, make one meeting. */
export async function claim(
  services: Services,
  userId: string,
  record: Pending,
): Promise<Connected | undefined> {
  const connected = await connectPair(services, {
    id: record.id,
    scannerId: userId,
    ownerId: record.owner_id,
    method: record.method,
    showId: record.show_id,
    ownerNote: record.note,
    metAt: record.created_at,
  });
  if (!connected) return undefined;
  const closed = await services.db
    .updateTable('pending_connections')
    .set({ claimed_by: userId, disown_hash: null })
    .where('id', '=', record.id)
    .where('claimed_by', 'is', null)
    .returning(['id', 'owner_id', 'note'])
    .executeTakeFirst();
  if (closed && closed.note !== record.note) await handOverNote(services.db, record.id);
  publishGone(services, closed);
  return connected;
}

/** Called when onboarding ends. Whatever a crash leaves unclaimed is offered as "Finish connecting". */
export async function claimOnSignUp(services: Services, userId: string): Promise<void> {
  const records = await openClaims(services.db, services.clock.now())
    .selectAll('p')
    .where('holder.id', '=', userId)
    .execute();
  for (const record of records) await claim(services, userId, record);
}
