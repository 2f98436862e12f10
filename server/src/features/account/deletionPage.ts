/** Lets someone without the app delete their account. Its pages are the same for members and others. */
import { email, emailedCode } from '@music-social/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { sendNotice, sendPage } from '../../pages/render';
import { redeemCode, sendCode } from '../auth/emailedCodes';
import { deleteAccount, forgetAddress } from './deletion';

const config = { access: 'public', page: true } as const;
const consumes = ['application/x-www-form-urlencoded'];
const title = 'Delete your account';

const askForEmail = (reply: FastifyReply, form: { email: string; problem?: string }) =>
  sendPage(reply, 'deleteAccount', { title, ...form });

const askForCode = (reply: FastifyReply, form: { email: string; problem?: string }) =>
  sendPage(reply, 'confirmDeletion', { title, ...form });

export const deletionPageRoutes: Routes = async (app, services) => {
  await app.register(import('@fastify/formbody'));

  app.get(
    '/delete-account',
    { config, schema: { summary: 'The page that deletes an account' } },
    (_, reply) => askForEmail(reply, { email: '' }),
  );

  app.post(
    '/delete-account',
    { config, schema: { summary: 'Email a deletion code', consumes, body: z.object({ email: z.string() }) } },
    async ({ body, ip }, reply) => {
      const address = email.safeParse(body.email);
      if (!address.success)
        return askForEmail(reply.code(400), { ...body, problem: address.error.issues[0]?.message });
      await sendCode(services, { email: address.data, purpose: 'deletion', ip });
      return askForCode(reply, { email: address.data });
    },
  );

  app.post(
    '/delete-account/confirm',
    {
      config,
      schema: {
        summary: 'Delete the account that a code proves',
        consumes,
        body: z.object({ email, code: z.string() }),
      },
    },
    async ({ body, ip }, reply) => {
      const tryAgain = (problem?: string) => askForCode(reply.code(400), { email: body.email, problem });
      const code = emailedCode.safeParse(body.code);
      if (!code.success) return tryAgain(code.error.issues[0]?.message);
      try {
        await redeemCode(services, { email: body.email, purpose: 'deletion', ip }, code.data);
      } catch (error) {
        if (error instanceof Refusal && error.status === 400) return tryAgain(error.message);
        throw error;
      }

      const { db } = services;
      const account = await db
        .selectFrom('accounts')
        .select('id')
        .where('email', '=', body.email)
        .executeTakeFirst();
      if (account) {
        await deleteAccount(services, account.id);
        return sendNotice(reply, 'Your account is deleted', 'You are signed out on every device.');
      }
      await forgetAddress(db, body.email);
      return sendNotice(
        reply,
        'No account uses this address',
        'Any connections that were saved for it have been deleted.',
      );
    },
  );
};
