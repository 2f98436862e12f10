import { HOUR, id, MAX_PHOTO_BYTES, noContent, Person, PHOTO_TOO_LARGE } from '@music-social/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { invalidField, notFound } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { readWithin } from '../../http/upload';
import { tooLarge, toProfilePhoto } from './reencode';

// The photo, and the form around it.
const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 64 * 1024;
const UPLOADS = { name: 'photos', max: 60, per: HOUR };

const photoUrl = sql<string>`photo_url(id)`.as('photoUrl');

const showOnProfile = (db: Db, userId: string, photoId: string | null) =>
  db.updateTable('users').set({ photo_id: photoId }).where('id', '=', userId).execute();

export const photoRoutes: Routes = async (app, { db, clock }) => {
  await app.register(import('@fastify/multipart'), {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  });

  app.get(
    '/me/photo',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Your photo, which an unfinished sign-up may already have',
        response: { 200: Person.pick({ photoUrl: true }) },
      },
    },
    async ({ session }) => {
      const photo = db.selectFrom('photos').select(photoUrl).where('account_id', '=', session.userId);
      return (await photo.executeTakeFirst()) ?? { photoUrl: null };
    },
  );

  app.put(
    '/me/photo',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Upload your photo as a multipart file',
        consumes: ['multipart/form-data'],
        response: { 200: z.object({ photoUrl: z.string() }) },
      },
    },
    async (request) => {
      const { userId } = request.session;
      await spend(db, clock.now(), UPLOADS, userId);
      const jpeg = await readWithin(
        request.raw,
        MAX_UPLOAD_BYTES,
        () => tooLarge(PHOTO_TOO_LARGE),
        async () => {
          const upload = request.isMultipart() && (await request.file().catch(() => undefined));
          if (!upload) throw invalidField('photo', 'Send the photo as a multipart file.');
          return toProfilePhoto(upload);
        },
      );
      const photo = { id: randomUUID(), jpeg };
      return inTransaction(db, async (trx) => {
        await showOnProfile(trx, userId, photo.id);
        return trx
          .insertInto('photos')
          .values({ ...photo, account_id: userId })
          .onConflict((conflict) => conflict.column('account_id').doUpdateSet(photo))
          .returning(photoUrl)
          .executeTakeFirstOrThrow();
      });
    },
  );

  app.delete(
    '/me/photo',
    { config: { access: 'account' }, schema: { summary: 'Remove your photo', response: { 204: noContent } } },
    async ({ session: { userId } }, reply) => {
      await inTransaction(db, async (trx) => {
        await showOnProfile(trx, userId, null);
        await trx.deleteFrom('photos').where('account_id', '=', userId).execute();
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/photos/:id.jpg',
    { config: { access: 'public' }, schema: { summary: 'A profile photo', params: z.object({ id }) } },
    async ({ params }, reply) => {
      const photo = await db
        .selectFrom('photos')
        .select('jpeg')
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!photo) throw notFound('photo');
      // Private, so that no shared cache outlives a deleted account.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .send(photo.jpeg);
    },
  );
};
