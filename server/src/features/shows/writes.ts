/** Adding, correcting and planning. Each function runs in a transaction. */
import { type AttendanceStatus, HOUR, type ShowChanges, type ShowInput } from '@music-social/core';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../../db/database';
import { forbidden, invalidField, notFound } from '../../http/errors';
import { writePlaceTime } from '../../time/wallClock';
import { lockMember } from '../connections/access';
import { findDuplicates, lockVenue, sameSlot, type ShowColumns, showColumns } from './rules';
import type { ShowTables } from './tables';

export type StoredShow = Selectable<ShowTables['shows']>;

/** A show that is in the way, and whether "It's a different show" would get past it. */
export interface Duplicate {
  duplicateOf: string;
  canBeDistinct: boolean;
}

const LONGEST_MOVE = 6 * HOUR;

async function findObstacle(
  trx: Db,
  show: ShowColumns,
  distinct = false,
  stored?: StoredShow,
): Promise<Duplicate | undefined> {
  const duplicates = (await findDuplicates(trx, show)).filter(({ id }) => id !== stored?.id);
  // Shows that already stand side by side were declared different when the later one was saved.
  const settled = new Set(stored && (await findDuplicates(trx, stored)).map(({ id }) => id));
  // A cancelled show is offered too, but cannot keep the real one out.
  const twin = duplicates.find((other) => !other.cancelled && sameSlot(other, show));
  const obstacle = twin ?? (distinct ? undefined : duplicates.find(({ id }) => !settled.has(id)));
  return obstacle && { duplicateOf: obstacle.id, canBeDistinct: !twin };
}

const insertShow = (trx: Db, show: ShowColumns, createdBy: string | null) =>
  trx
    .insertInto('shows')
    .values({ ...show, created_by: createdBy })
    .returning('id')
    .executeTakeFirstOrThrow();

export async function addShow(
  trx: Db,
  userId: string,
  input: ShowInput,
): Promise<{ id: string } | Duplicate> {
  const show = showColumns(input, await lockVenue(trx, input.venuePlaceId));
  return (await findObstacle(trx, show, input.distinct)) ?? insertShow(trx, show, userId);
}

async function othersRelyOn(trx: Db, showId: string, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select from attendance where show_id = ${showId} and user_id <> ${userId}
    union all select from journal_entries where show_id = ${showId} and user_id <> ${userId}
    limit 1`.execute(trx);
  return rows.length > 0;
}

function refuseDifferentShow(stored: StoredShow, wanted: ShowColumns, now: Date): void {
  const refuse = (field: string, limit: string) =>
    invalidField(
      field,
      `Other people have this show in their plans, so ${limit}. Cancel it and add a new one instead.`,
    );
  if (wanted.artist_key !== stored.artist_key) throw refuse('artist', "the artist can't change");
  if (wanted.venue_id !== stored.venue_id) throw refuse('venuePlaceId', "the venue can't change");
  const planned = stored.moved_from ?? stored.starts_at;
  if (Math.abs(wanted.starts_at.getTime() - planned.getTime()) > LONGEST_MOVE) {
    throw refuse('startsAt', `it can move by at most ${LONGEST_MOVE / HOUR} hours`);
  }
  // Reopening a show would list its attendees to strangers again.
  if (stored.over_at <= now && wanted.over_at > now) throw refuse('endsAt', "it can't be reopened");
}

/** Call before locking shows whose start may move: that can change a status, and members are locked first. */
export async function lockAttendees(trx: Db, showIds: string[]): Promise<void> {
  await sql`select from users
    where id in (select user_id from attendance where show_id = any(${showIds}) and status = 'attended')
    order by id for no key update`.execute(trx);
}

/** Saves changes to a show, keeping the rule that nobody has attended one that is still to start. */
export async function updateShow(
  trx: Db,
  showId: string,
  columns: ShowColumns & Partial<StoredShow>,
  now: Date,
): Promise<void> {
  await trx.updateTable('shows').set(columns).where('id', '=', showId).execute();
  if (columns.starts_at <= now) return;
  await trx
    .updateTable('attendance')
    .set({ status: 'going' })
    .where('show_id', '=', showId)
    .where('status', '=', 'attended')
    .execute();
}

export const differs = <Columns extends object>(stored: Columns, wanted: Partial<Columns>): boolean =>
  (Object.keys(wanted) as (keyof Columns)[]).some(
    (column) => stored[column]?.valueOf() !== wanted[column]?.valueOf(),
  );

/** A show that moves to another zone keeps its wall clock: 21:00 in Berlin becomes 21:00 in London. */
function keptTimes({ starts_at, starts_local, ends_local }: StoredShow, zone: string) {
  if (writePlaceTime(starts_at, zone) === starts_local) return { startsAt: starts_local, endsAt: ends_local };
  return { startsAt: starts_local.slice(0, 19), endsAt: ends_local?.slice(0, 19) };
}

/** Resolves to the members who should hear of the change. */
export async function editShow(
  trx: Db,
  userId: string,
  showId: string,
  changes: ShowChanges,
  now: Date,
): Promise<{ audience: string[] } | Duplicate> {
  const show = trx.selectFrom('shows').selectAll().where('id', '=', showId);
  const seen = await show.executeTakeFirst();
  if (!seen) throw notFound('show');
  if (seen.created_by !== userId) throw forbidden('Only the person who added this show can change it.');
  const venuePlaceId = changes.venuePlaceId ?? seen.venue_id;
  const zone = await lockVenue(trx, venuePlaceId);
  if (changes.startsAt) await lockAttendees(trx, [showId]);
  // This lock also holds back new plans, so nobody joins between the check and the change.
  const stored = await show.forUpdate().executeTakeFirstOrThrow();
  const { artist, stage } = stored;
  const wanted = {
    ...showColumns({ artist, stage, ...keptTimes(stored, zone), ...changes, venuePlaceId }, zone),
    cancelled: changes.cancelled ?? stored.cancelled,
  };
  if (!differs(stored, wanted)) return { audience: [] };

  const shared = await othersRelyOn(trx, showId, userId);
  if (shared) refuseDifferentShow(stored, wanted, now);
  const obstacle = !wanted.cancelled && (await findObstacle(trx, wanted, changes.distinct, stored));
  if (obstacle) return obstacle;

  const moved_from = shared ? (stored.moved_from ?? stored.starts_at) : null;
  await updateShow(trx, showId, { ...wanted, moved_from }, now);
  return { audience: await plannersOf(trx, showId) };
}

export async function plannersOf(db: Db, showId: string): Promise<string[]> {
  const planners = await db
    .selectFrom('attendance')
    .select('user_id')
    .where('show_id', '=', showId)
    .execute();
  return planners.map(({ user_id }) => user_id);
}

export async function setAttendance(
  trx: Db,
  userId: string,
  showId: string,
  status: AttendanceStatus | null,
  now: Date,
): Promise<void> {
  await lockMember(trx, userId);
  const show = await trx
    .selectFrom('shows')
    .select('starts_at')
    .where('id', '=', showId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!show) throw notFound('show');
  if (!status) {
    await trx.deleteFrom('attendance').where('user_id', '=', userId).where('show_id', '=', showId).execute();
    return;
  }
  if (status === 'attended' && show.starts_at > now) {
    throw invalidField('status', "This show hasn't started yet. Mark it as going instead.");
  }
  await trx
    .insertInto('attendance')
    .values({ user_id: userId, show_id: showId, status, updated_at: now })
    .onConflict((plan) =>
      plan
        .columns(['user_id', 'show_id'])
        .doUpdateSet({ status, updated_at: now })
        .where('attendance.status', '<>', status),
    )
    .execute();
}
