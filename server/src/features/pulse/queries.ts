import { NOT_YOUR_NEXT_SHOW, type Post, type PostInput } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { idInUse, invalidField } from '../../http/errors';
import type { Services } from '../../services';
import { holdMember } from '../account/holdMember';
import { POST_JSON } from './feed';

const posts = (db: Db) =>
  db
    .selectFrom('posts as p')
    .innerJoin('users as u', 'u.id', 'p.author_id')
    .select(sql.raw<Post>(POST_JSON).as('post'));

const findPost = async (db: Db, id: string) =>
  (await posts(db).where('p.id', '=', id).executeTakeFirst())?.post;

export async function peersOf(db: Db, userId: string): Promise<string[]> {
  const edges = await db.selectFrom('edges').select('peer_id').where('member_id', '=', userId).execute();
  return edges.map((edge) => edge.peer_id);
}

async function requirePlan(trx: Db, userId: string, showId: string, now: Date) {
  const plan = await trx
    .selectFrom('attendance')
    .innerJoin('shows', 'shows.id', 'attendance.show_id')
    .select('shows.id')
    .where((row) => row.and({ user_id: userId, show_id: showId, cancelled: false }))
    .where('status', 'in', ['going', 'interested'])
    .where('over_at', '>', now)
    .forKeyShare('shows')
    .executeTakeFirst();
  if (!plan) throw invalidField('showId', NOT_YOUR_NEXT_SHOW);
}

/** Run in a transaction. A repeat gives the first post back, even once its show is over. */
export async function createPost(trx: Db, authorId: string, input: PostInput & { id: string }, now: Date) {
  await holdMember(trx, authorId);
  const earlier = await findPost(trx, input.id);
  if (!earlier && input.kind === 'next_show') await requirePlan(trx, authorId, input.showId, now);
  const inserted = await trx
    .insertInto('posts')
    .values({
      id: input.id,
      author_id: authorId,
      kind: input.kind,
      body: input.body || null,
      ...(input.kind === 'listening' && { artist: input.artist, track: input.track || null }),
      ...(input.kind === 'next_show' && { show_id: input.showId }),
      created_at: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  const post = await findPost(trx, input.id);
  if (post?.author.id !== authorId) throw idInUse();
  return { post, isNew: Boolean(inserted) };
}

/** Does nothing unless the post exists and is that author's. */
export async function deletePost({ db, events }: Services, id: string, authorId: string): Promise<void> {
  const deleted = await db
    .deleteFrom('posts')
    .where((row) => row.and({ id, author_id: authorId }))
    .returning('id')
    .executeTakeFirst();
  if (deleted) events.publish(await peersOf(db, authorId), 'postDeleted', deleted);
}
