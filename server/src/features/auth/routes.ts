import { CodeRequest, noContent, SignedIn, VerifyRequest } from '@music-social/core';
import { inTransaction } from '../../db/statements';
import { Refusal } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { wasSuspended } from '../moderation/suspendedEmails';
import { findMe } from '../profiles/queries';
import { redeemCode, sendCode } from './emailedCodes';
import { startSession } from './sessions';

export const authRoutes: Routes = (app, services) => {
  const { db, clock, events } = services;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'Email a sign-in code', body: CodeRequest, response: { 204: noContent } },
    },
    async ({ body, ip }, reply) => {
      await sendCode(services, { email: body.email, purpose: 'sign-in', ip });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Trade a code for a session', body: VerifyRequest, response: { 200: SignedIn } },
    },
    async ({ body: { email, code }, ip }) => {
      await redeemCode(services, { email, purpose: 'sign-in', ip }, code);
      // One transaction, so that a suspension either refuses this session or ends it.
      const { accountId, token } = await inTransaction(db, async (trx) => {
        const account = await trx
          .insertInto('accounts')
          .values({ email, created_at: clock.now() })
          .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
          .returning(['id', 'suspended_at'])
          .executeTakeFirstOrThrow();
        if (account.suspended_at || (await wasSuspended(trx, email)))
          throw new Refusal(403, 'suspended', 'This account is suspended.');
        return { accountId: account.id, token: await startSession(trx, account.id, clock.now()) };
      });
      return { token, accountId, user: (await findMe(db, accountId)) ?? null };
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'account' },
      schema: { summary: 'End this session and its connect code', response: { 204: noContent } },
    },
    async ({ session }, reply) => {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      events.endStreams(session.userId, session.id);
      return reply.code(204).send();
    },
  );
};
