import { CodeRequest, noContent, SignedIn, VerifyRequest } from '@music-social/core';
import { Refusal } from '../../http/errors';
import type { Routes } from '../../http/routes';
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
      const account = await db
        .insertInto('accounts')
        .values({ email, created_at: clock.now() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning(['id', 'suspended_at'])
        .executeTakeFirstOrThrow();
      if (account.suspended_at) throw new Refusal(403, 'suspended', 'This account is suspended.');
      const token = await startSession(db, account.id, clock.now());
      return { token, accountId: account.id, user: (await findMe(db, account.id)) ?? null };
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
