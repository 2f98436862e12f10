/** Reads meetups whole. `seenBy` cuts one down to what a member may see. */
import type { Meetup, MeetupInvite, MeetupsQuery, Page, Person } from '@music-social/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, timeAndId, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { writePlaceTime } from '../../time/wallClock';
import { calendarUrl, shareUrl } from './links';

const PAGE_SIZE = 50;

interface Guest extends MeetupInvite {
  /** The fellow guests whom this one has blocked. The host is never among them: a block withdraws the invitation. */
  blocked: string[];
}

const guests = sql<Guest[]>`(
  select coalesce(json_agg(json_build_object('person', person_json(u), 'rsvp', i.rsvp, 'blocked', array(
    select b.blocked_id from blocks b
    join meetup_invites other on other.meetup_id = m.id and other.user_id = b.blocked_id
    where b.blocker_id = u.id
  )) order by u.name_key, u.id), '[]')
  from meetup_invites i join users u on u.id = i.user_id where i.meetup_id = m.id)`;

const show = sql<Meetup['show']>`(
  select json_build_object('id', s.id, 'artist', s.artist, 'venueName', v.name, 'startsAt', s.starts_local,
    'cancelled', s.cancelled)
  from shows s join venues v on v.id = s.venue_id where s.id = m.show_id)`;

const creator = sql<Person>`(select person_json(u) from users u where u.id = m.creator_id)`;

export const wholeMeetups = (db: Db) =>
  db
    .selectFrom('meetups as m')
    .selectAll('m')
    .select([creator.as('creator'), guests.as('guests'), show.as('show')]);

export const findMeetup = (db: Db, id: string) => wholeMeetups(db).where('m.id', '=', id).executeTakeFirst();

export type WholeMeetup = NonNullable<Awaited<ReturnType<typeof findMeetup>>>;

export const membersOf = (meetup: WholeMeetup) => [
  meetup.creator_id,
  ...meetup.guests.map(({ person }) => person.id),
];

/** The guests that a member may see, who are also the guests that may see that member. */
export function guestsSeenBy({ guests }: WholeMeetup, memberId: string): Guest[] {
  const blocked = new Set(guests.find(({ person }) => person.id === memberId)?.blocked);
  return guests.filter((guest) => !blocked.has(guest.person.id) && !guest.blocked.includes(memberId));
}

/** Works out once what is the same for everyone, since zoned times are slow to write. */
export function viewsOf(meetup: WholeMeetup, publicUrl: string): (memberId: string) => Meetup {
  const shared = {
    id: meetup.id,
    title: meetup.title,
    lat: meetup.lat,
    lng: meetup.lng,
    placeLabel: meetup.place_label,
    timeZone: meetup.time_zone,
    startsAt: writePlaceTime(meetup.starts_at, meetup.time_zone),
    endsAt: writePlaceTime(meetup.ends_at, meetup.time_zone),
    showId: meetup.show_id,
    show: meetup.show,
    status: meetup.status,
    revision: meetup.revision,
    shareUrl: shareUrl(publicUrl, meetup.share_slug),
    calendarUrl: calendarUrl(publicUrl, meetup.share_slug),
    creator: meetup.creator,
  };
  return (memberId) => {
    const own = meetup.guests.find(({ person }) => person.id === memberId);
    return {
      ...shared,
      invites: guestsSeenBy(meetup, memberId).map(({ person, rsvp }) => ({ person, rsvp })),
      myRsvp: own?.rsvp ?? null,
      blockedPersonInvited: Boolean(own?.blocked.length),
    };
  };
}

export const seenBy = (meetup: WholeMeetup, memberId: string, publicUrl: string) =>
  viewsOf(meetup, publicUrl)(memberId);

const involves = (memberId: string) => sql<boolean>`m.id in (
  select id from meetups where creator_id = ${memberId}
  union all select meetup_id from meetup_invites where user_id = ${memberId})`;

// The first page's time travels in the cursor, so a meetup that ends between pages is not listed twice.
const listCursor = z.tuple([timeAndId, z.boolean(), z.number().int().min(-1e14).max(1e14)]);

/** Running and upcoming meetups, soonest first, then those that are over, latest first. */
export async function listMeetups(
  { db, clock, config }: Services,
  memberId: string,
  { cursor, showId, personId }: MeetupsQuery,
): Promise<Page<Meetup>> {
  const after = readCursor(cursor, listCursor);
  const asOf = after?.[0][0] ?? clock.now().toISOString();
  const over = sql<boolean>`(m.ends_at <= ${asOf})`;
  const rank = sql<number>`(extract(epoch from m.starts_at) * case when ${over} then -1000 else 1000 end)::float8`;

  let query = wholeMeetups(db)
    .select([over.as('over'), rank.as('rank')])
    .where(involves(memberId));
  if (showId) query = query.where('m.show_id', '=', showId);
  if (personId)
    query = query.where(involves(personId)).where(sql<boolean>`not blocked_pair(${memberId}, ${personId})`);
  if (after) {
    const [[, lastId], lastOver, lastRank] = after;
    query = query.where(sql<boolean>`(${over}, ${rank}, m.id) > (${lastOver}, ${lastRank}, ${lastId})`);
  }
  const rows = await query
    .orderBy('over')
    .orderBy('rank')
    .orderBy('m.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [[asOf, row.id], row.over, row.rank],
    (row) => seenBy(row, memberId, config.publicUrl),
  );
}
