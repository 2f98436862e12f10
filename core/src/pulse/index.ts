/** Posts, and the feed of them. */
import { z } from 'zod';
import { artistName, Person } from '../accounts';
import { id } from '../http';
import { ShowSummary } from '../shows';
import { line, paragraph } from '../text';
import { timestamp } from '../time';

export const MAX_POST_LENGTH = 500;
const MAX_TRACK_LENGTH = 200;
export const POSTS_PER_PAGE = 30;
export const NOT_YOUR_NEXT_SHOW = 'Choose one of your upcoming shows.';

const postId = id.optional();
const caption = paragraph({ max: MAX_POST_LENGTH }).nullish();

const TextPostInput = z.object({
  id: postId,
  kind: z.literal('text'),
  body: paragraph({ max: MAX_POST_LENGTH, required: 'Write something to post.' }),
});

const ListeningPostInput = z.object({
  id: postId,
  kind: z.literal('listening'),
  artist: artistName,
  track: line({ max: MAX_TRACK_LENGTH }).nullish(),
  body: caption,
});

const NextShowPostInput = z.object({
  id: postId,
  kind: z.literal('next_show'),
  showId: z.string({ error: NOT_YOUR_NEXT_SHOW }).pipe(id),
  body: caption,
});

export const PostInput = z.discriminatedUnion(
  'kind',
  [TextPostInput, ListeningPostInput, NextShowPostInput],
  { error: 'Choose text, listening or next_show.' },
);
export type PostInput = z.infer<typeof PostInput>;

export const PostKind = z.enum(['listening', 'next_show', 'text']);
export type PostKind = z.infer<typeof PostKind>;

export const Post = z.object({
  id: z.string(),
  author: Person,
  kind: PostKind,
  body: z.string().nullable(),
  artist: z.string().nullable(),
  track: z.string().nullable(),
  showId: z.string().nullable(),
  show: ShowSummary.nullable(),
  createdAt: timestamp,
});
export type Post = z.infer<typeof Post>;

export interface PulseEvents {
  post: Post;
  postDeleted: { id: string };
}
