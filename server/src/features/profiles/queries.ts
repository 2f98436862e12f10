import {
  type City,
  foldName,
  type Me,
  type Profile,
  type ProfileInput,
  type Settings,
} from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { Refusal } from '../../http/errors';

const profile = sql<Profile>`profile_json(users)`.as('profile');

const settings = sql<Settings>`json_build_object('listedAtShows', listed_at_shows,
  'notifyMessages', notify_messages, 'notifyConnections', notify_connections,
  'notifyInvitations', notify_invitations, 'notifyReminders', notify_reminders)`.as('settings');

export async function findMe(db: Db, userId: string): Promise<Me | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select([profile, settings, 'email', 'city'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return row && { ...row.profile, email: row.email, city: row.city, settings: row.settings };
}

/** A suspended account has no public profile. */
export async function findProfile(db: Db, by: 'id' | 'handle', value: string): Promise<Profile | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select(profile)
    .where(`users.${by}`, '=', value)
    .where('suspended_at', 'is', null)
    .executeTakeFirst();
  return row?.profile;
}

export async function isHandleFree(db: Db, handle: string, accountId: string): Promise<boolean> {
  const holder = await db
    .selectFrom('handles')
    .select('account_id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return !holder || holder.account_id === accountId;
}

async function takeHandle(trx: Db, id: string, handle: string) {
  await trx
    .insertInto('handles')
    .values({ handle, account_id: id })
    .onConflict((taken) => taken.doNothing())
    .execute();
  if (await isHandleFree(trx, handle, id)) return;
  const message = 'That handle is taken. Try another.';
  throw new Refusal(409, 'handle_taken', message, { fields: { handle: message } });
}

/** Resolves to true when this finished sign-up. */
export async function saveProfile(
  db: Db,
  id: string,
  input: ProfileInput,
  city: City,
  now: Date,
): Promise<boolean> {
  const { handle } = input;
  const columns = {
    handle,
    display_name: input.displayName,
    name_key: foldName(input.displayName),
    bio: input.bio,
    city,
    favourite_artists: input.favouriteArtists,
    artist_keys: input.favouriteArtists.map(foldName),
  };
  const update = (within: Db) => within.updateTable('users').set(columns).where('id', '=', id);
  // Most saves keep the handle, and need nothing more.
  if (await update(db).where('handle', '=', handle).returning('id').executeTakeFirst()) return false;

  return inTransaction(db, async (trx) => {
    await takeHandle(trx, id, handle);
    const photo = trx.selectFrom('photos').select('photos.id').where('account_id', '=', id);
    const joined = await trx
      .insertInto('users')
      .values({ id, ...columns, photo_id: photo, created_at: now })
      .onConflict((exists) => exists.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!joined) await update(trx).execute();
    return Boolean(joined);
  });
}
