/** What `GET /me/export` holds: everything that a member gave or made, and nothing private to anyone else. */
import { z } from 'zod';
import { Me, Person } from './accounts';
import { Message } from './chat';
import { ReportReason, ReportSubject } from './moderation';
import { Post } from './pulse';
import { AttendanceStatus, Place, ShowSummary } from './shows';
import { timestamp } from './time';

const text = z.string();
const list = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object(shape));

export const AccountExport = z.object({
  exportedAt: timestamp,
  profile: Me,
  joinedAt: timestamp,
  photoJpegBase64: text.nullable(),
  handles: z.array(text),
  devices: list({ signedInAt: timestamp, platform: text.nullable(), pushToken: text.nullable() }),
  tags: list({ tagId: text, state: text }),
  connections: list({
    id: text,
    person: Person,
    method: text,
    createdAt: timestamp,
    meetings: list({ metAt: timestamp, show: ShowSummary.nullable() }),
  }),
  notes: list({ about: Person.nullable().describe('Null once they have ended the connection'), text }),
  missedScans: list({ person: Person, note: text.nullable(), scannedAt: timestamp }),
  blocked: list({ person: Person, blockedAt: timestamp }),
  removed: list({ person: Person, removedAt: timestamp }),
  visitors: list({ name: text, note: text.nullable(), savedAt: timestamp }),
  visits: list({ nameGiven: text, savedAt: timestamp }),
  plans: list({ show: ShowSummary, status: AttendanceStatus, updatedAt: timestamp }),
  journal: z.array(ShowSummary),
  showsAdded: z.array(ShowSummary),
  venuesAdded: z.array(Place),
  meetups: list({
    id: text,
    title: text,
    placeLabel: text,
    lat: z.number(),
    lng: z.number(),
    startsAt: timestamp,
    endsAt: timestamp,
    status: text,
    invitees: z.array(Person),
  }),
  invitations: list({ meetupId: text, title: text, rsvp: text }),
  posts: z.array(Post),
  messagesSent: z.array(Message.pick({ id: true, connectionId: true, body: true, sentAt: true })),
  reports: list({
    subject: ReportSubject,
    subjectId: text,
    reason: ReportReason,
    details: text.nullable(),
    createdAt: timestamp,
  }),
});
export type AccountExport = z.infer<typeof AccountExport>;
