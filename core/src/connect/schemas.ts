import { z } from 'zod';
import { Profile } from '../accounts';
import { ShowSummary } from '../shows';
import { timestamp } from '../time';

export const Connection = z.object({
  id: z.string(),
  person: Profile,
  method: z.enum(['qr', 'nfc']),
  createdAt: timestamp,
  shows: z.array(ShowSummary),
  sharedArtists: z.array(z.string()),
  note: z.string().nullable(),
});
export type Connection = z.infer<typeof Connection>;

export interface ConnectionEvents {
  connection: Connection;
}
