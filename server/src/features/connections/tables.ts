import type { AttendanceStatus } from '@music-social/core';
import type { Generated } from 'kysely';

export interface ConnectionTables {
  connections: {
    id: string;
    user_a: string | null;
    user_b: string | null;
    method: 'qr' | 'nfc';
    created_at: Date;
  };
  edges: {
    member_id: string;
    peer_id: string;
    connection_id: string;
    unseen: Generated<boolean>;
    shared_artist_count: number;
    last_met_at: Date;
    last_show_id: string | null;
  };
  meetings: {
    id: string;
    connection_id: string | null;
    show_id: string | null;
    met_at: Date;
    scanner_id: string;
    owner_id: string;
    began_connection: Generated<boolean>;
    chooser_id: string | null;
    status_before: AttendanceStatus | null;
  };
  notes: { author_id: string; about_id: string; text: string };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
  removals: {
    remover_id: string;
    removed_id: string;
    connection_id: string;
    removed_at: Date;
    chosen_at: Date | null;
    code_edition: number;
  };
  missed_scans: {
    id: string;
    scanner_id: string;
    owner_id: string;
    show_id: string | null;
    note: string | null;
    scanned_at: Date;
    code_edition: number;
    lapses_at: Date;
  };
  tags: { id: string; owner_id: string | null; state: 'active' | 'paused' | 'unlinked' };
}
