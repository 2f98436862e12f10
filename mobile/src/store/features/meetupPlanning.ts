import type { Meetup, MeetupInput } from '@music-social/core';
import { shallowEqual } from 'react-redux';
import type { Thunk } from '../types';
import { meetupsApi } from './meetups';

const { endpoints } = meetupsApi;

/** A meetup as its form holds it. */
export const draftOf = ({ title, lat, lng, placeLabel, startsAt, endsAt, showId }: Meetup) => ({
  title,
  lat,
  lng,
  placeLabel,
  startsAt: startsAt.slice(0, 16),
  endsAt: endsAt.slice(0, 16),
  showId,
});

/**
 * When a reply is lost, saving again gets the first attempt back. Whatever was changed in the form
 * between the two is then saved on top of it.
 */
export const planMeetup =
  (input: MeetupInput): Thunk<Promise<{ data?: Meetup; error?: unknown }>> =>
  async (dispatch) => {
    try {
      const data = await dispatch(endpoints.planMeetup.initiate(input)).unwrap();
      const { id = data.id, inviteeIds, ...details } = { ...input, showId: input.showId ?? null };
      const invited = data.invites.map(({ person }) => person.id);
      for (const personId of invited.filter((guest) => !inviteeIds.includes(guest)))
        await dispatch(endpoints.uninviteFromMeetup.initiate({ id, personId })).unwrap();
      if (!shallowEqual(details, draftOf(data)))
        await dispatch(endpoints.editMeetup.initiate({ id, ...details })).unwrap();
      if (inviteeIds.some((guest) => !invited.includes(guest)))
        await dispatch(endpoints.inviteToMeetup.initiate({ id, inviteeIds })).unwrap();
      return { data };
    } catch (error) {
      return { error };
    }
  };
