import { AccountExport, DeviceInput, HOUR, noContent } from '@music-social/core';
import { inTransaction } from '../../db/statements';
import { spend } from '../../http/rateLimit';
import type { Routes } from '../../http/routes';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

const EXPORTS = { name: 'exports', max: 20, per: HOUR };

export const accountRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  app.put(
    '/me/device',
    {
      schema: {
        summary: "Store this session's push token",
        body: DeviceInput,
        response: { 204: noContent },
      },
    },
    async ({ session, body }, reply) => {
      const device = { push_token: body.pushToken, platform: body.platform };
      await inTransaction(db, async (trx) => {
        // A phone that changes hands must stop getting the last account's notifications.
        await trx.deleteFrom('device_tokens').where('push_token', '=', body.pushToken).execute();
        await trx
          .insertInto('device_tokens')
          .values({ session_id: session.id, ...device })
          .onConflict((conflict) => conflict.column('session_id').doUpdateSet(device))
          .execute();
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/export',
    { schema: { summary: 'All of your own data', response: { 200: AccountExport } } },
    async ({ session: { userId } }, reply) => {
      await spend(db, clock.now(), EXPORTS, userId);
      const data = await exportAccount(services, userId);
      return reply
        .header('content-disposition', `attachment; filename="${data.profile.handle}.json"`)
        .send(data);
    },
  );

  app.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Delete your account', response: { 204: noContent } },
    },
    async ({ session }, reply) => {
      await deleteAccount(services, session.userId);
      return reply.code(204).send();
    },
  );
};
