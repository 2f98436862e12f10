import type { City } from '@music-social/core';
import type { Generated } from 'kysely';

export interface ProfileTables {
  users: {
    id: string;
    handle: string;
    display_name: string;
    name_key: string;
    bio: string;
    photo_id: string | null;
    city: City;
    favourite_artists: string[];
    artist_keys: string[];
    listed_at_shows: boolean | null;
    code_edition: Generated<number>;
    notify_messages: Generated<boolean>;
    notify_connections: Generated<boolean>;
    notify_invitations: Generated<boolean>;
    notify_reminders: Generated<boolean>;
    created_at: Date;
  };
  handles: { handle: string; account_id: string | null };
  photos: { id: string; account_id: string; jpeg: Buffer };
}
