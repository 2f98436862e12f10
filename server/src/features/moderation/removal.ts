/** What "remove the content" means for each kind of report. Content that is already gone is no error. */
import { foldName, type ReportSubject } from '@music-social/core';
import { inTransaction } from '../../db/statements';
import type { Services } from '../../services';
import { readersOf, removeMessage } from '../chat/queries';
import { deletePost } from '../pulse/queries';

type Remove = (services: Services, id: string) => Promise<void>;

const member: Remove = ({ db }, id) =>
  inTransaction(db, async (trx) => {
    const user = await trx.selectFrom('users').select('handle').where('id', '=', id).executeTakeFirst();
    if (!user) return;
    await trx
      .updateTable('users')
      .set({
        display_name: user.handle,
        name_key: foldName(user.handle),
        bio: '',
        photo_id: null,
        favourite_artists: [],
        artist_keys: [],
      })
      .where('id', '=', id)
      .execute();
    await trx.deleteFrom('photos').where('account_id', '=', id).execute();
  });

const post: Remove = async (services, id) => {
  const found = await services.db
    .selectFrom('posts')
    .select('author_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (found) await deletePost(services, id, found.author_id);
};

const message: Remove = async ({ db, events }, id) => {
  const deleted = await removeMessage(db, id);
  if (deleted) events.publish(await readersOf(db, deleted.connectionId), 'messageDeleted', deleted);
};

const show: Remove = async ({ db, events }, id) => {
  const planners = await db.selectFrom('attendance').select('user_id').where('show_id', '=', id).execute();
  const deleted = await db.deleteFrom('shows').where('id', '=', id).returning('artist').executeTakeFirst();
  if (deleted)
    events.publish(
      planners.map((plan) => plan.user_id),
      'show',
      { id, ...deleted, cancelled: true },
    );
};

export const REMOVE: Record<ReportSubject, Remove> = { member, post, message, show };
