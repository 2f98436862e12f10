import type { Meetup, Rsvp } from '@music-social/core';
import type { Generated } from 'kysely';

export interface MeetupTables {
  meetups: {
    id: string;
    creator_id: string;
    title: string;
    lat: number;
    lng: number;
    place_label: string;
    time_zone: string;
    starts_at: Date;
    ends_at: Date;
    show_id: string | null;
    share_slug: string;
    status: Generated<Meetup['status']>;
    revision: Generated<number>;
    revised_at: Date;
  };
  meetup_invites: { meetup_id: string; user_id: string; rsvp: Generated<Rsvp> };
}
