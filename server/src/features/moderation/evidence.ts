/** What a member may report, and the copy that is kept of it. */
import type { Profile, ReportSubject } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { threadsOf } from '../chat/queries';
import { eitherWay, isConnectedOrEnded } from '../connections/access';

const RECENT_MESSAGES = 20;

interface Evidence {
  authorId: string | null;
  copy: object;
}

type Gather = (db: Db, reporterId: string, id: string, now: Date) => Promise<Evidence | undefined>;

/** Guests of one meetup see each other there, connected or not. */
const shareMeetup = (db: Db, one: string, other: string) =>
  db
    .selectFrom('meetup_invites as mine')
    .innerJoin('meetup_invites as theirs', 'theirs.meetup_id', 'mine.meetup_id')
    .select('mine.meetup_id')
    .where('mine.user_id', '=', one)
    .where('theirs.user_id', '=', other)
    .limit(1)
    .executeTakeFirst();

/** A block hides the chat, so the copy of a member carries their last messages to the reporter. */
const member: Gather = async (db, reporterId, id, now) => {
  if (id === reporterId) return undefined;
  if (!(await isConnectedOrEnded(db, now, reporterId, id)) && !(await shareMeetup(db, reporterId, id)))
    return undefined;
  const user = await db
    .selectFrom('users')
    .select(sql<Profile>`profile_json(users)`.as('profile'))
    .where('id', '=', id)
    .executeTakeFirst();
  const messages = await db
    .selectFrom('connections')
    .innerJoin('messages', 'messages.connection_id', 'connections.id')
    .select(['body', 'sent_at as sentAt'])
    .where(eitherWay('user_a', 'user_b', reporterId, id))
    .where('sender_id', '=', id)
    .orderBy('seq', 'desc')
    .limit(RECENT_MESSAGES)
    .execute();
  return user && { authorId: id, copy: { ...user.profile, messages: messages.reverse() } };
};

const asEvidence = <Row extends { authorId: string | null }>(row?: Row): Evidence | undefined => {
  if (!row) return undefined;
  const { authorId, ...copy } = row;
  return { authorId, copy };
};

const post: Gather = (db, reporterId, id) =>
  db
    .selectFrom('posts')
    .innerJoin('edges', 'edges.peer_id', 'posts.author_id')
    .select(['author_id as authorId', 'kind', 'body', 'artist', 'track', 'show_id as showId'])
    .select('created_at as createdAt')
    .where('posts.id', '=', id)
    .where('member_id', '=', reporterId)
    .executeTakeFirst()
    .then(asEvidence);

const message: Gather = (db, reporterId, id) =>
  db
    .selectFrom('messages')
    .innerJoin(threadsOf(db, reporterId), 'thread.connection_id', 'messages.connection_id')
    .select(['sender_id as authorId', 'body', 'sent_at as sentAt'])
    .where('messages.id', '=', id)
    .where('sender_id', 'is distinct from', reporterId)
    .executeTakeFirst()
    .then(asEvidence);

const show: Gather = (db, _reporterId, id) =>
  db
    .selectFrom('shows')
    .innerJoin('venues', 'venues.id', 'shows.venue_id')
    .select(['shows.created_by as authorId', 'artist', 'stage', 'starts_local as startsAt'])
    .select(['venues.name as venueName', 'address'])
    .where('shows.id', '=', id)
    .executeTakeFirst()
    .then(asEvidence);

/** Each resolves to nothing if the subject is not the reporter's to see. */
export const GATHER: Record<ReportSubject, Gather> = { member, post, message, show };
