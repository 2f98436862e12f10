import {
  HOUR,
  id,
  idParams,
  InviteInput,
  latitude,
  longitude,
  Meetup,
  MeetupDetails,
  MeetupInput,
  MeetupsQuery,
  pageOf,
  RsvpInput,
  SpotClock,
} from '@music-social/core';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { notFound } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { writePlaceTime, zoneAt } from '../../time/wallClock';
import { readAsMember, requireMember } from './access';
import { answer, invite, uninvite } from './invitations';
import { isSlug } from './links';
import { cancelMeetup, createMeetup, editMeetup } from './planning';
import { listMeetups, seenBy, type WholeMeetup, wholeMeetups } from './queries';

const CHANGES = { name: 'meetup changes', max: 600, per: HOUR };

const oneMeetup = { params: idParams, response: { 200: Meetup } };

const coordinate = (range: z.ZodNumber) =>
  z.string().trim().min(1, 'Choose a spot.').transform(Number).pipe(range);

export const meetupRoutes: Routes = (app, services) => {
  const { db, clock, config } = services;

  const view = (meetup: WholeMeetup, memberId: string) => seenBy(meetup, memberId, config.publicUrl);

  /** Every change reaches other people's phones, so they share one limit. */
  async function change(memberId: string, make: () => Promise<WholeMeetup>) {
    await spend(db, clock.now(), CHANGES, memberId);
    return view(await make(), memberId);
  }

  app.post(
    '/meetups',
    { schema: { summary: 'Plan a meetup', body: MeetupInput, response: { 201: Meetup } } },
    async ({ session: { userId }, body }, reply) => {
      const meetup = await change(userId, () => createMeetup(services, userId, body));
      return reply.code(201).send(meetup);
    },
  );

  app.get(
    '/meetups',
    {
      schema: {
        summary: 'Your meetups and invitations, upcoming first',
        querystring: MeetupsQuery,
        response: { 200: pageOf(Meetup) },
      },
    },
    ({ session, query }) => listMeetups(services, session.userId, query),
  );

  app.get(
    '/meetups/:id',
    { schema: { summary: 'A meetup that you host or are invited to', ...oneMeetup } },
    async ({ session: { userId }, params }) => view(await readAsMember(db, params.id, userId), userId),
  );

  app.get(
    '/meetups/by-link/:slug',
    {
      schema: {
        summary: 'The meetup behind a share link, if you host it or are invited',
        params: z.object({ slug: z.string() }),
        response: { 200: Meetup },
      },
    },
    async ({ session: { userId }, params: { slug } }) => {
      if (!isSlug(slug)) throw notFound('meetup');
      const meetup = await wholeMeetups(db).where('m.share_slug', '=', slug).executeTakeFirst();
      return view(requireMember(meetup, userId), userId);
    },
  );

  app.put(
    '/meetups/:id',
    { schema: { summary: 'Edit your meetup', body: MeetupDetails, ...oneMeetup } },
    ({ session: { userId }, params, body }) =>
      change(userId, () => editMeetup(services, params.id, userId, body)),
  );

  app.post(
    '/meetups/:id/cancel',
    { schema: { summary: 'Cancel your meetup', ...oneMeetup } },
    ({ session: { userId }, params }) => change(userId, () => cancelMeetup(services, params.id, userId)),
  );

  app.put(
    '/meetups/:id/rsvp',
    { schema: { summary: 'Answer an invitation', body: RsvpInput, ...oneMeetup } },
    ({ session: { userId }, params, body }) =>
      change(userId, () => answer(services, params.id, userId, body.rsvp)),
  );

  app.post(
    '/meetups/:id/invites',
    { schema: { summary: 'Invite more of your connections', body: InviteInput, ...oneMeetup } },
    ({ session: { userId }, params, body }) =>
      change(userId, () => invite(services, params.id, userId, body.inviteeIds)),
  );

  app.delete(
    '/meetups/:id/invites/:userId',
    {
      schema: {
        summary: 'Uninvite someone and replace the share link',
        ...oneMeetup,
        params: idParams.extend({ userId: id }),
      },
    },
    ({ session: { userId }, params }) =>
      change(userId, () => uninvite(services, params.id, userId, params.userId)),
  );

  app.get(
    '/time-zone',
    {
      schema: {
        summary: 'The zone and wall clock at a point',
        querystring: z.object({ lat: coordinate(latitude), lng: coordinate(longitude) }),
        response: { 200: SpotClock },
      },
    },
    async ({ query }) => {
      const timeZone = zoneAt(query);
      const now = clock.now();
      return {
        timeZone,
        offsetMinutes: IANAZone.create(timeZone).offset(now.getTime()),
        now: writePlaceTime(now, timeZone),
      };
    },
  );
};
