import { z } from 'zod';
import { Person, Profile } from '../accounts';
import { ErrorBody, flag, id, pageQuery } from '../http';
import { ShowSummary } from '../shows';
import { paragraph, searchText } from '../text';
import { timestamp } from '../time';
import { TAG_ID } from './links';
import { MAX_NOTE_LENGTH } from './notes';

export const OWN_CODE = "That's your own code.";
export const COULD_NOT_CONNECT = "Couldn't connect.";

/** `GET /connect/key`: all that the phone needs to show a valid code offline. */
export const ConnectKey = z.object({
  keyId: z.string(),
  secret: z.string(),
  edition: z.number(),
  origin: z.string(),
  serverTime: timestamp,
});
export type ConnectKey = z.infer<typeof ConnectKey>;

/** `GET /connect/code` */
export const ConnectCode = z.object({ url: z.string(), token: z.string(), expiresAt: timestamp });
export type ConnectCode = z.infer<typeof ConnectCode>;

export const connectionNote = paragraph({ max: MAX_NOTE_LENGTH });

// Any shape passes here, so that a mangled code is answered like an unknown one.
const scanned = z.string().max(200);

/** `POST /connections` */
export const ScanInput = z
  .object({
    id: id.optional(),
    token: scanned.optional(),
    tagId: scanned.optional(),
    handle: scanned.optional(),
    showId: id.nullish(),
    note: connectionNote.nullish(),
    tappedAt: z.iso.datetime().optional().describe('When a tag was tapped, if that was in the last 7 days'),
  })
  .refine(({ token, tagId }) => (token === undefined) !== (tagId === undefined), {
    error: 'Send either a token or a tag ID.',
    path: ['token'],
  });
export type ScanInput = z.infer<typeof ScanInput>;

export const Meeting = z.object({ id: z.string(), metAt: timestamp, showId: z.string().nullable() });
export type Meeting = z.infer<typeof Meeting>;

export const Connection = z.object({
  id: z.string(),
  person: Profile,
  method: z.enum(['qr', 'nfc']),
  createdAt: timestamp,
  shows: z.array(ShowSummary).describe('Latest first'),
  meetings: z.array(Meeting).describe('The latest 100, latest first'),
  sharedArtists: z.array(z.string()),
  note: z.string().nullable(),
  unseen: z.boolean().describe('They scanned you, and you have not yet seen the notice'),
});
export type Connection = z.infer<typeof Connection>;

/** `GET /connections`. `id` is the connection's. */
export const ConnectionRow = z.object({
  id: z.string(),
  person: Person,
  sharedArtistCount: z.number(),
  lastShow: ShowSummary.nullable(),
});
export type ConnectionRow = z.infer<typeof ConnectionRow>;

export const PeopleQuery = pageQuery.extend({ q: searchText.optional() });

/** `PUT /connections/:id/note`. Pass `noteLimit(current)`; empty text deletes the note. */
export const noteInput = (max: number) => z.object({ text: paragraph({ max }) });

/** `PUT /connections/:id/meetings/:meetingId` */
export const MeetingInput = z.object({ showId: id.nullable() });
export type MeetingInput = z.infer<typeof MeetingInput>;

/** The 410 of `POST /connections`. */
export const ExpiredScan = ErrorBody.extend({ person: Person });
export type ExpiredScan = z.infer<typeof ExpiredScan>;

/** `GET /missed-scans` */
export const MissedScan = z.object({
  id: z.string(),
  person: Person,
  show: ShowSummary.nullable(),
  note: z.string().nullable(),
  mutual: z.boolean().describe('They hold a missed scan of you too'),
  connected: z.boolean().describe('You are connected already, as when only their scan arrived in time'),
  scannedAt: timestamp,
});
export type MissedScan = z.infer<typeof MissedScan>;

/** Whether a missed scan can become a meeting with no fresh code. */
export const canFinish = ({ mutual, connected }: Pick<MissedScan, 'mutual' | 'connected'>) =>
  mutual || connected;

/** `GET /blocks` */
export const BlockedPerson = z.object({ person: Person, blockedAt: timestamp });
export type BlockedPerson = z.infer<typeof BlockedPerson>;

/** `GET /ended-connections` */
export const EndedConnection = z.object({ person: Person, endedAt: timestamp });
export type EndedConnection = z.infer<typeof EndedConnection>;

const tagId = z.string().regex(TAG_ID, 'Use 16 to 32 letters, digits, hyphens or underscores.');

/** `PUT /me/tag` */
export const TagInput = z.object({ tagId });
/** `PATCH /me/tag` */
export const TagPauseInput = z.object({ paused: z.boolean() });

export const Tag = z.object({ tagId: z.string(), url: z.string(), paused: z.boolean() });
export type Tag = z.infer<typeof Tag>;

/** `GET /me/tag` */
export const MyTag = z.object({ tag: Tag.nullable() });
export type MyTag = z.infer<typeof MyTag>;

/** `GET /tags/:tagId/status` */
export const TagStatus = z.object({ status: z.enum(['free', 'mine', 'taken']) });
export type TagStatus = z.infer<typeof TagStatus>;

export interface ConnectionEvents {
  /** A connection is new or changed, as its receiver would fetch it. Show the notice when `unseen`. */
  connection: Connection;
  /** Lets a member's other devices drop the notice. */
  noticeSeen: { id: string };
  /** The same for a removal and a block. */
  connectionEnded: { id: string; personId: string };
  /** Both people now hold an expired scan of the other. */
  missedScan: { personId: string };
}

export const FinishScanQuery = z.object({
  orConnected: flag.describe(
    'Also accept a scan of someone who is a connection already, as one more meeting',
  ),
});

export const RemovalQuery = z.object({
  chosenAt: z.iso.datetime().optional().describe('When Remove was pressed, if that was in the last 7 days'),
});
