import { handle, Me, Profile, ProfileInput, SettingsInput } from '@music-social/core';
import { z } from 'zod';
import { invalidField, notFound } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { signedOut } from '../auth/sessions';
import { findCity } from '../cities/gazetteer';
import { claimOnSignUp } from '../visitors/claim';
import { findMe, findProfile, isHandleFree, saveProfile } from './queries';

export const profileRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  async function me(userId: string) {
    const found = await findMe(db, userId);
    if (!found) throw signedOut();
    return found;
  }

  app.get('/me', { schema: { summary: 'Your profile and settings', response: { 200: Me } } }, ({ session }) =>
    me(session.userId),
  );

  app.put(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Save your profile; the first save finishes sign-up',
        body: ProfileInput,
        response: { 200: Me },
      },
    },
    async ({ session: { userId }, body }) => {
      const city = findCity(body.cityId);
      if (!city) throw invalidField('cityId', 'Choose a city from the list.');
      const joined = await saveProfile(db, userId, body, city, clock.now());
      if (joined) await claimOnSignUp(services, userId);
      return me(userId);
    },
  );

  app.patch(
    '/me/settings',
    { schema: { summary: 'Change some settings', body: SettingsInput, response: { 200: Me } } },
    async ({ session: { userId }, body }) => {
      const changes = {
        listed_at_shows: body.listedAtShows,
        notify_messages: body.notifyMessages,
        notify_connections: body.notifyConnections,
        notify_invitations: body.notifyInvitations,
        notify_reminders: body.notifyReminders,
      };
      if (Object.keys(body).length)
        await db.updateTable('users').set(changes).where('id', '=', userId).execute();
      return me(userId);
    },
  );

  app.get(
    '/handles/:handle',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Whether you can take a handle',
        params: z.object({ handle }),
        response: { 200: z.object({ available: z.boolean() }) },
      },
    },
    async ({ session, params }) => ({ available: await isHandleFree(db, params.handle, session.userId) }),
  );

  app.get(
    '/users/:handle',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A public profile',
        params: z.object({ handle: z.string() }),
        response: { 200: Profile },
      },
    },
    async ({ params }) => {
      const wanted = handle.safeParse(params.handle);
      const profile = wanted.success && (await findProfile(db, 'handle', wanted.data));
      if (!profile) throw notFound('person');
      return profile;
    },
  );
};
