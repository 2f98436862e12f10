/** Chat between two connected members. */
import { z } from 'zod';
import { Person } from '../accounts';
import { id, newestFirstQuery, pageOf } from '../http';
import { paragraph } from '../text';
import { timestamp } from '../time';

const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_PAGE = 50;
export const DELETED_USER = 'Deleted user';

/** A place in a thread. The first message is 1, so 0 is before them all. */
export const messageSeq = z
  .int32({ error: "That isn't a place in this chat." })
  .min(0, "That isn't a place in this chat.");

export const MessageInput = z.object({
  id: id.optional(),
  body: paragraph({ max: MAX_MESSAGE_LENGTH, required: 'Write a message.' }),
});
export type MessageInput = z.infer<typeof MessageInput>;

export const MessagesQuery = newestFirstQuery.extend({
  after: z.coerce
    .number({ error: "That isn't a place in this chat." })
    .pipe(messageSeq)
    .optional()
    .describe('Only messages with a higher seq, still newest first'),
});

export const Message = z.object({
  id: z.string(),
  connectionId: z.string(),
  seq: z.number().describe('Its place in the thread. No message commits before one with a lower seq'),
  senderId: z.string().nullable().describe('Null once the sender has deleted their account'),
  senderName: z.string(),
  body: z.string(),
  sentAt: timestamp,
  readAt: timestamp.nullable(),
});
export type Message = z.infer<typeof Message>;

export const MessagePage = pageOf(Message).extend({
  removed: z
    .array(z.number())
    .optional()
    .describe('The seq of each message that the operator removed from this chat, if any'),
});
export type MessagePage = z.infer<typeof MessagePage>;

export const ReadInput = z.object({ seq: messageSeq.describe('The newest message that you have seen') });
export type ReadInput = z.infer<typeof ReadInput>;

export const Chat = z.object({
  connectionId: z.string(),
  person: Person.nullable().describe('Null for a deleted account, whose thread is read-only'),
  lastMessage: Message,
  unreadCount: z.number(),
});
export type Chat = z.infer<typeof Chat>;

export interface ChatEvents {
  message: Message;
  /** The reader has seen the other side's messages up to `seq`. Sent to both sides. */
  chatRead: { connectionId: string; readerId: string; seq: number; readAt: string };
  /** The operator removed it. */
  messageDeleted: { id: string; connectionId: string };
}
