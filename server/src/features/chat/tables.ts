import type { Generated } from 'kysely';

export interface ChatTables {
  chats: { connection_id: string; last_seq: number; last_sent_at: Date; removed_seqs: Generated<number[]> };
  messages: {
    id: string;
    connection_id: string;
    seq: number;
    sender_id: string | null;
    body: string;
    sent_at: Date;
    read_at: Date | null;
  };
}
