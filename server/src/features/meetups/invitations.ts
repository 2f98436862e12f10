/** The guest list: inviting, uninviting and answering. */
import { MAX_INVITEES, MEETUP_PROBLEMS, type Rsvp } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { forbidden, invalidField } from '../../http/errors';
import type { Services } from '../../services';
import { lockAsCreator, lockAsMember, readAsMember, requireActive } from './access';
import { announce, announceGone, announceRsvp } from './announce';
import { newSlug } from './links';
import { findMeetup, membersOf, type WholeMeetup } from './queries';

/**
 * Whether all are the host's connections, and keeps them so until the commit. Call it before locking a
 * meetup: Remove and Block take their locks in that order too.
 */
export async function holdConnections(trx: Db, hostId: string, ids: string[]): Promise<boolean> {
  const held = await trx
    .selectFrom('edges')
    .select('peer_id')
    .where('member_id', '=', hostId)
    .where(sql<boolean>`peer_id = any(${ids})`)
    .forKeyShare()
    .execute();
  return held.length === ids.length;
}

export const notAConnection = () => invalidField('inviteeIds', MEETUP_PROBLEMS.notAConnection);

export async function addGuests(trx: Db, meetupId: string, ids: string[]): Promise<void> {
  if (!ids.length) return;
  await sql`insert into meetup_invites (meetup_id, user_id) select ${meetupId}, unnest(${ids}::uuid[])`.execute(
    trx,
  );
}

/** The old link would keep telling a former guest where everyone is, so it goes with the invitation. */
async function dropGuest(trx: Db, meetupId: string, guestId: string): Promise<void> {
  await trx
    .with('dropped', (query) =>
      query.deleteFrom('meetup_invites').where('meetup_id', '=', meetupId).where('user_id', '=', guestId),
    )
    .updateTable('meetups')
    .set({ share_slug: newSlug(), revision: sql`revision + 1` })
    .where('id', '=', meetupId)
    .execute();
}

export async function invite(services: Services, id: string, hostId: string, inviteeIds: string[]) {
  const { meetup, added } = await inTransaction(services.db, async (trx) => {
    const connected = await holdConnections(trx, hostId, inviteeIds);
    const before = await lockAsCreator(trx, id, hostId);
    requireActive(before);
    if (!connected) throw notAConnection();
    const present = new Set(membersOf(before));
    const added = inviteeIds.filter((inviteeId) => !present.has(inviteeId));
    if (before.guests.length + added.length > MAX_INVITEES) {
      throw invalidField('inviteeIds', MEETUP_PROBLEMS.tooManyInvitees);
    }
    await addGuests(trx, id, added);
    return { meetup: await readAsMember(trx, id, hostId), added };
  });
  if (added.length) announce(services, meetup, 'updated', added);
  return meetup;
}

export async function uninvite(services: Services, id: string, hostId: string, guestId: string) {
  const { meetup, dropped } = await inTransaction(services.db, async (trx) => {
    const { guests } = await lockAsCreator(trx, id, hostId);
    const dropped = guests.some(({ person }) => person.id === guestId);
    if (dropped) await dropGuest(trx, id, guestId);
    return { meetup: await readAsMember(trx, id, hostId), dropped };
  });
  if (dropped) {
    announceGone(services, id, [guestId]);
    announce(services, meetup, 'updated');
  }
  return meetup;
}

export async function answer(services: Services, id: string, guestId: string, rsvp: Rsvp) {
  const { meetup, changed } = await inTransaction(services.db, async (trx) => {
    const before = await lockAsMember(trx, id, guestId);
    const guest = before.guests.find(({ person }) => person.id === guestId);
    if (!guest) throw forbidden("You're hosting this meetup, so there is nothing to answer.");
    if (guest.rsvp === rsvp) return { meetup: before, changed: false };
    requireActive(before);
    await trx
      .updateTable('meetup_invites')
      .set({ rsvp })
      .where('meetup_id', '=', id)
      .where('user_id', '=', guestId)
      .execute();
    return { meetup: await readAsMember(trx, id, guestId), changed: true };
  });
  if (changed) announceRsvp(services, meetup, guestId);
  return meetup;
}

/**
 * For Remove and Block, once the pair's edges are deleted: takes each person off the other's meetups and
 * replaces those links. Call the result after the commit, to tell everyone concerned.
 */
export async function withdrawInvitations(
  trx: Db,
  userA: string,
  userB: string,
): Promise<(services: Services) => void> {
  const invitations = await trx
    .selectFrom('meetups as m')
    .innerJoin('meetup_invites as i', 'i.meetup_id', 'm.id')
    .select(['m.id', 'i.user_id'])
    .where(sql<boolean>`(m.creator_id, i.user_id) in ((${userA}, ${userB}), (${userB}, ${userA}))`)
    .orderBy('m.id')
    .forUpdate('m')
    .execute();
  const withdrawn: { meetup: WholeMeetup; guestId: string }[] = [];
  for (const { id, user_id: guestId } of invitations) {
    await dropGuest(trx, id, guestId);
    const meetup = await findMeetup(trx, id);
    if (meetup) withdrawn.push({ meetup, guestId });
  }
  return (services) => {
    for (const { meetup, guestId } of withdrawn) {
      announceGone(services, meetup.id, [guestId]);
      announce(services, meetup, 'updated');
    }
  };
}
