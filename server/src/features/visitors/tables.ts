import type { Connection } from '@music-social/core';
import type { Generated } from 'kysely';

export interface VisitorTables {
  pending_connections: {
    id: Generated<string>;
    owner_id: string;
    visitor_name: string;
    visitor_email: string;
    method: Connection['method'];
    show_id: string | null;
    note: string | null;
    kept: boolean;
    disown_hash: string | null;
    claimed_by: string | null;
    created_at: Date;
    expires_at: Date;
  };
  visitor_form_keys: { owner_id: string; secret: string };
}
