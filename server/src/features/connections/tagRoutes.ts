import {
  DAY,
  MyTag,
  noContent,
  Profile,
  Tag,
  TagInput,
  tagLink,
  TagPauseInput,
  TagStatus,
} from '@music-social/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { notFound, Refusal } from '../../http/errors';
import { type RateLimit, spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { isBarred, lockMember } from './access';
import { resolveCode } from './resolveCode';

// A linked ID is reserved for good.
const LINKING: RateLimit = { name: 'link-tag', max: 100, per: DAY };

const updateTag = (db: Db, ownerId: string) =>
  db.updateTable('tags').where('owner_id', '=', ownerId).where('state', '<>', 'unlinked');

/** Run in a transaction, so that a refusal leaves the old tag working. */
async function linkTag(trx: Db, ownerId: string, id: string): Promise<void> {
  await lockMember(trx, ownerId);
  await updateTag(trx, ownerId).set({ state: 'unlinked' }).execute();
  const linked = await trx
    .insertInto('tags')
    .values({ id, owner_id: ownerId, state: 'active' })
    .onConflict((known) =>
      known.column('id').doUpdateSet({ state: 'active' }).where('tags.owner_id', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!linked) throw new Refusal(409, 'tag_taken', 'That tag belongs to someone else.');
}

export const tagRoutes: Routes = (app, services) => {
  const { db, clock, config } = services;

  const describe = ({ id, state }: { id: string; state: string }): Tag => ({
    tagId: id,
    url: tagLink(config.publicUrl, id),
    paused: state === 'paused',
  });

  app.get(
    '/me/tag',
    { schema: { summary: 'Your NFC tag, if you have one', response: { 200: MyTag } } },
    async ({ session }) => {
      const tag = await db
        .selectFrom('tags')
        .select(['id', 'state'])
        .where('owner_id', '=', session.userId)
        .where('state', '<>', 'unlinked')
        .executeTakeFirst();
      return { tag: tag ? describe(tag) : null };
    },
  );

  app.put(
    '/me/tag',
    { schema: { summary: 'Link a tag, replacing any other', body: TagInput, response: { 200: Tag } } },
    async ({ session, body }) => {
      await spend(db, clock.now(), LINKING, session.userId);
      await inTransaction(db, (trx) => linkTag(trx, session.userId, body.tagId));
      return describe({ id: body.tagId, state: 'active' });
    },
  );

  app.patch(
    '/me/tag',
    { schema: { summary: 'Pause or resume your tag', body: TagPauseInput, response: { 200: Tag } } },
    async ({ session, body }) => {
      const tag = await updateTag(db, session.userId)
        .set({ state: body.paused ? 'paused' : 'active' })
        .returning(['id', 'state'])
        .executeTakeFirst();
      if (!tag) throw notFound('tag');
      return describe(tag);
    },
  );

  app.delete(
    '/me/tag',
    { schema: { summary: 'Unlink your tag', response: { 204: noContent } } },
    async ({ session }, reply) => {
      await updateTag(db, session.userId).set({ state: 'unlinked' }).execute();
      return reply.code(204).send();
    },
  );

  app.get(
    '/tags/:tagId/status',
    { schema: { summary: 'Whether you can link a tag ID', params: TagInput, response: { 200: TagStatus } } },
    async ({ session, params }): Promise<TagStatus> => {
      const tag = await db
        .selectFrom('tags')
        .select('owner_id')
        .where('id', '=', params.tagId)
        .executeTakeFirst();
      if (!tag) return { status: 'free' };
      return { status: tag.owner_id === session.userId ? 'mine' : 'taken' };
    },
  );

  app.get(
    '/tags/:tagId',
    {
      schema: {
        summary: 'Whose tag this is, if you could connect by it',
        params: z.object({ tagId: z.string() }),
        response: { 200: Profile },
      },
    },
    async ({ session, params }) => {
      const code = await resolveCode(services, params);
      if (code.state === 'dead' || (await isBarred(db, code.ownerId, session.userId))) throw notFound('tag');
      const { profile } = await db
        .selectFrom('users')
        .select(sql<Profile>`profile_json(users)`.as('profile'))
        .where('id', '=', code.ownerId)
        .executeTakeFirstOrThrow(() => notFound('tag'));
      return profile;
    },
  );
};
