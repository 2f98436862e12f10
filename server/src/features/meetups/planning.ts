/** Creating, editing and cancelling. Each is safe to repeat. */
import type { MeetupDetails, MeetupInput } from '@music-social/core';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { idInUse, invalidField } from '../../http/errors';
import type { Services } from '../../services';
import { zoneAt } from '../../time/wallClock';
import { lockAsCreator, readAsMember, requireActive } from './access';
import { announce } from './announce';
import { addGuests, holdConnections, notAConnection } from './invitations';
import { newSlug } from './links';
import { findMeetup, type WholeMeetup } from './queries';
import { checkedTimes } from './times';

async function checkedColumns(trx: Db, details: MeetupDetails, now: Date, saved?: WholeMeetup) {
  const zone = zoneAt(details);
  const times = checkedTimes(details, zone, now, saved);
  const { showId = saved?.show_id ?? null } = details;
  if (showId) {
    const show = await trx
      .selectFrom('shows')
      .select('id')
      .where('id', '=', showId)
      .forKeyShare()
      .executeTakeFirst();
    if (!show) throw invalidField('showId', "Couldn't find that show.");
  }
  return {
    title: details.title,
    lat: details.lat,
    lng: details.lng,
    place_label: details.placeLabel,
    time_zone: zone,
    ...times,
    show_id: showId,
  };
}

export async function createMeetup(services: Services, hostId: string, input: MeetupInput) {
  const { id = randomUUID(), inviteeIds } = input;
  const now = services.clock.now();
  const { meetup, created } = await inTransaction(services.db, async (trx) => {
    const earlier = await findMeetup(trx, id);
    if (earlier) return { meetup: earlier, created: false };
    const columns = await checkedColumns(trx, input, now);
    if (!(await holdConnections(trx, hostId, inviteeIds))) throw notAConnection();
    const inserted = await trx
      .insertInto('meetups')
      .values({ ...columns, id, creator_id: hostId, share_slug: newSlug(), revised_at: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) await addGuests(trx, id, inviteeIds);
    return { meetup: await findMeetup(trx, id), created: Boolean(inserted) };
  });
  if (meetup?.creator_id !== hostId) throw idInUse();
  if (created) announce(services, meetup, 'updated', inviteeIds);
  return meetup;
}

/** Saves the columns that `decide` returns, and announces them unless nothing differs. */
async function revise(
  services: Services,
  id: string,
  hostId: string,
  change: 'edited' | 'cancelled',
  decide: (trx: Db, saved: WholeMeetup) => Promise<Partial<Omit<WholeMeetup, 'creator' | 'guests' | 'show'>>>,
) {
  const { meetup, changed } = await inTransaction(services.db, async (trx) => {
    const saved = await lockAsCreator(trx, id, hostId);
    const columns = await decide(trx, saved);
    if (isDeepStrictEqual({ ...saved, ...columns }, { ...saved })) return { meetup: saved, changed: false };
    await trx
      .updateTable('meetups')
      .set({ ...columns, revision: saved.revision + 1, revised_at: services.clock.now() })
      .where('id', '=', id)
      .execute();
    return { meetup: await readAsMember(trx, id, hostId), changed: true };
  });
  if (changed) announce(services, meetup, change);
  return meetup;
}

export const editMeetup = (services: Services, id: string, hostId: string, details: MeetupDetails) =>
  revise(services, id, hostId, 'edited', (trx, saved) => {
    requireActive(saved);
    return checkedColumns(trx, details, services.clock.now(), saved);
  });

export const cancelMeetup = (services: Services, id: string, hostId: string) =>
  revise(services, id, hostId, 'cancelled', async () => ({ status: 'cancelled' }));
