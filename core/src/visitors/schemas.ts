/** People who left their details on a member's public page, and the connections that they claim later. */
import { z } from 'zod';
import { email, Person, personName } from '../accounts';
import { ShowSummary } from '../shows';
import { DAY, timestamp } from '../time';

export const VISITOR_LIFETIME = 90 * DAY;

export const VisitorInput = z.object({ visitorName: personName, visitorEmail: email });
export type VisitorInput = z.infer<typeof VisitorInput>;

/** A visitor as the page's owner sees them. */
export const WaitingVisitor = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  show: ShowSummary.nullable(),
  note: z.string().nullable(),
  kept: z
    .boolean()
    .describe('False when they came with no live code or tag, until you Keep them. Only then can they claim'),
  createdAt: timestamp,
  expiresAt: timestamp,
});
export type WaitingVisitor = z.infer<typeof WaitingVisitor>;

/** The same record as the holder of the email address sees it. */
export const Claim = z.object({
  id: z.string(),
  person: Person,
  show: ShowSummary.nullable().describe('Null until the show is over'),
  createdAt: timestamp,
});
export type Claim = z.infer<typeof Claim>;

export interface VisitorEvents {
  /** To the owner. `visitor` is null once the record is claimed or deleted. */
  visitor: { id: string; visitor: WaitingVisitor | null };
  /** To a member whose address was left on someone's page. */
  claim: Claim;
}
