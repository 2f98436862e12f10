import type { Claim, ShowSummary, WaitingVisitor } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Services } from '../../services';

const show = sql<ShowSummary | null>`(select met_show_json(s, v) from shows s
  join venues v on v.id = s.venue_id where s.id = p.show_id)`;

const unclaimed = (db: Db, now: Date) =>
  db.selectFrom('pending_connections as p').where('p.claimed_by', 'is', null).where('p.expires_at', '>', now);

/** Leaves out whom the owner blocked or removed. Nothing else shows whether an address is a member's. */
export const visitorsOf = (db: Db, ownerId: string, now: Date) =>
  unclaimed(db, now)
    .where('p.owner_id', '=', ownerId)
    .where(
      sql<boolean>`not exists (select from accounts a where a.email = p.visitor_email and (
      exists (select from blocks where blocker_id = p.owner_id and blocked_id = a.id)
      or exists (select from removals where remover_id = p.owner_id and removed_id = a.id)))`,
    )
    .select(
      sql<WaitingVisitor>`json_build_object('id', p.id, 'name', p.visitor_name, 'email', p.visitor_email,
      'show', ${show}, 'note', p.note, 'kept', p.kept,
      'createdAt', utc_text(p.created_at), 'expiresAt', utc_text(p.expires_at))`.as('visitor'),
    );

/** Every record that the holder of its address could claim now. Narrow it by `holder.id` or `p.id`. */
export const openClaims = (db: Db, now: Date) =>
  unclaimed(db, now)
    .innerJoin('accounts as holder', 'holder.email', 'p.visitor_email')
    .innerJoin('accounts as owner', 'owner.id', 'p.owner_id')
    .innerJoin('users', 'users.id', 'p.owner_id')
    .where('p.kept', '=', true)
    .where('owner.suspended_at', 'is', null)
    .whereRef('holder.id', '<>', 'p.owner_id')
    .where(sql<boolean>`not is_barred(p.owner_id, holder.id, null, null)`);

/** Names the show only once it is over. Anyone with a tag's link could otherwise ask where its owner is now. */
export const claimView = (now: Date) =>
  sql<Claim>`json_build_object('id', p.id, 'person', person_json(users),
    'show', case when (select over_at from shows where id = p.show_id) <= ${now} then ${show} end,
    'createdAt', utc_text(p.created_at))`.as('claim');

/** Tells the owner how a record now stands, and resolves to that. */
export async function publishVisitor({ db, clock, events }: Services, ownerId: string, id: string) {
  const row = await visitorsOf(db, ownerId, clock.now()).where('p.id', '=', id).executeTakeFirst();
  if (row) events.publish([ownerId], 'visitor', { id, visitor: row.visitor });
  return row?.visitor;
}

export function publishGone(
  { events }: Services,
  record: { id: string; owner_id: string } | undefined,
): void {
  if (record) events.publish([record.owner_id], 'visitor', { id: record.id, visitor: null });
}

/** Offers "Finish connecting" to the member who holds the address, if there is one. */
export async function publishClaim({ db, clock, events }: Services, id: string): Promise<void> {
  const row = await openClaims(db, clock.now())
    .select(['holder.id', claimView(clock.now())])
    .where('p.id', '=', id)
    .executeTakeFirst();
  if (row) events.publish([row.id], 'claim', row.claim);
}
