/** What anyone with the link may know. Guests are never read here, so no public output can name one. */
import { endsSameNight } from '@music-social/core';
import { DateTime } from 'luxon';
import type { Db } from '../../db/database';
import { Refusal } from '../../http/errors';
import { writePlaceTime } from '../../time/wallClock';
import { isSlug } from './links';

const deadLink = () =>
  new Refusal(404, 'not_found', "This meetup link doesn't work any more. Ask the host for the new one.");

export async function readPublicMeetup(db: Db, slug: string) {
  if (!isSlug(slug)) throw deadLink();
  return db
    .selectFrom('meetups as m')
    .innerJoin('users as u', 'u.id', 'm.creator_id')
    .innerJoin('accounts as a', 'a.id', 'm.creator_id')
    .selectAll('m')
    .select('u.display_name as host')
    .where('m.share_slug', '=', slug)
    .where('a.suspended_at', 'is', null)
    .executeTakeFirstOrThrow(deadLink);
}

export type PublicMeetup = Awaited<ReturnType<typeof readPublicMeetup>>;

/** The time in the spot's wall clock, whatever the server's or the reader's zone. */
export function describeTime({ starts_at, ends_at, time_zone }: PublicMeetup) {
  const local = (moment: Date) => DateTime.fromJSDate(moment, { zone: time_zone }).setLocale('en-US');
  const start = local(starts_at);
  const end = local(ends_at);
  const sameNight = endsSameNight(writePlaceTime(starts_at, time_zone), writePlaceTime(ends_at, time_zone));
  return {
    start: start.toFormat('ccc d LLL, HH:mm'),
    date: start.toFormat('cccc d LLLL yyyy'),
    hours: `${start.toFormat('HH:mm')} – ${end.toFormat(sameNight ? 'HH:mm' : 'ccc d LLL, HH:mm')}`,
    zone: start.toFormat('ZZZZZ'),
  };
}
