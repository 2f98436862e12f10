import type { Generated } from 'kysely';

export interface AuthTables {
  accounts: { id: Generated<string>; email: string; created_at: Date; suspended_at: Date | null };
  sessions: {
    id: Generated<string>;
    token_hash: string;
    account_id: string;
    connect_key_id: string;
    connect_secret: string;
    created_at: Date;
  };
  emailed_codes: { email: string; purpose: string; code_hash: string; tries: number; expires_at: Date };
  rate_limits: { key: string; used: number; resets_at: Date };
}
