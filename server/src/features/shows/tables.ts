import type { AttendanceStatus } from '@music-social/core';
import type { Generated } from 'kysely';

export interface ShowTables {
  venues: {
    id: Generated<string>;
    name: string;
    name_key: string;
    address: string | null;
    lat: number;
    lng: number;
    time_zone: string;
    city_id: string;
    created_by: string | null;
  };
  shows: {
    id: Generated<string>;
    artist: string;
    artist_key: string;
    venue_id: string;
    starts_at: Date;
    over_at: Date;
    starts_local: string;
    ends_local: string | null;
    stage: string | null;
    cancelled: Generated<boolean>;
    going_count: Generated<number>;
    moved_from: Date | null;
    import_uid: string | null;
    import_date: string | null;
    created_by: string | null;
  };
  attendance: {
    user_id: string;
    show_id: string;
    status: AttendanceStatus;
    updated_at: Date;
    ticket: Generated<string>;
  };
  journal_entries: { user_id: string; show_id: string };
}
