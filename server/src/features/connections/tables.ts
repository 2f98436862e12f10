import type { Generated } from 'kysely';

export interface ConnectionTables {
  connections: {
    id: Generated<string>;
    user_a: string | null;
    user_b: string | null;
    method: 'qr' | 'nfc';
    created_at: Date;
  };
  edges: { member_id: string; peer_id: string; connection_id: string };
  meetings: { id: string; connection_id: string; show_id: string | null; met_at: Date };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
}
