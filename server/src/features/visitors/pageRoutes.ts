/** What someone without the app sees. */
import {
  APP_ORIGIN,
  DAY,
  id,
  parseLink,
  profileLink,
  readToken,
  tagLink,
  VISITOR_LIFETIME,
  VisitorInput,
  handle,
} from '@music-social/core';
import { z } from 'zod';
import { notFound, Refusal } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { sendNotice, sendPage } from '../../pages/render';
import { digest } from '../../secrets';
import { resolveCode } from '../connections/resolveCode';
import { findProfile } from '../profiles/queries';
import { issuePass, readPass } from './formPass';
import { leaveDetails } from './leaveDetails';
import { personView, sendProfile } from './profilePage';
import { publishGone } from './queries';

const config = { access: 'public', page: true } as const;
const text = z.string().catch('');
const Form = z.object({ owner: id, pass: text, appUrl: text, visitorName: text, visitorEmail: text });
const secretParams = z.object({ secret: z.string() });

export const pageRoutes: Routes = async (app, services) => {
  const { db, clock } = services;
  await app.register(import('@fastify/formbody'));

  async function ownerBy(column: 'id' | 'handle', value: string | undefined) {
    const profile = value && (await findProfile(db, column, value));
    if (!profile) throw notFound('person');
    return profile;
  }

  app.get(
    '/u/:handle',
    {
      config,
      schema: {
        summary: "A member's public page",
        params: z.object({ handle: z.string() }),
        querystring: z.object({ t: text }),
      },
    },
    async ({ params, query: { t } }, reply) => {
      const code = await resolveCode(services, { token: t });
      const named = handle.safeParse(params.handle).data;
      if (code.state === 'dead') {
        const owner = await ownerBy('handle', named);
        const appUrl = profileLink(APP_ORIGIN, owner.handle, readToken(t) && t);
        return sendProfile(reply, services.config, owner, { appUrl, staleCode: Boolean(t) });
      }
      const agreed = await resolveCode(services, { token: t, handle: params.handle });
      if (agreed.state === 'dead') throw notFound('person');
      const owner = await ownerBy('id', code.ownerId);
      const live = code.state === 'live';
      return sendProfile(reply, services.config, owner, {
        appUrl: profileLink(APP_ORIGIN, owner.handle, t),
        pass: live ? await issuePass(db, owner.id, { method: 'qr', at: clock.now() }) : '',
        staleCode: !live,
      });
    },
  );

  app.get(
    '/t/:tagId',
    {
      config,
      schema: { summary: "The public page of a tag's owner", params: z.object({ tagId: z.string() }) },
    },
    async ({ params: { tagId } }, reply) => {
      const code = await resolveCode(services, { tagId });
      if (code.state !== 'live')
        return sendNotice(
          reply.code(404),
          "This tag isn't active",
          'Ask its owner to show you their code instead.',
        );
      const pass = await issuePass(db, code.ownerId, { method: 'nfc', at: clock.now() });
      return sendProfile(reply, services.config, await ownerBy('id', code.ownerId), {
        appUrl: tagLink(APP_ORIGIN, tagId),
        pass,
      });
    },
  );

  app.post(
    '/pending',
    {
      config,
      schema: {
        summary: "The public page's form",
        consumes: ['application/x-www-form-urlencoded'],
        body: Form,
      },
    },
    async ({ body: { owner: ownerId, pass, appUrl, ...typed } }, reply) => {
      const owner = await ownerBy('id', ownerId);
      // A form that comes back with an error keeps the code or tag behind "Open in the app".
      const ours = parseLink(appUrl, APP_ORIGIN);
      const form = { appUrl: ours ? appUrl : profileLink(APP_ORIGIN, owner.handle), pass, typed };
      const input = VisitorInput.safeParse(typed);
      if (!input.success) {
        const errors = Object.fromEntries(input.error.issues.map(({ path, message }) => [path[0], message]));
        return sendProfile(reply.code(400), services.config, owner, { ...form, errors });
      }
      const sighting = await readPass(db, owner.id, pass, clock.now());
      try {
        return sendPage(reply, 'saved', {
          ...(await leaveDetails(services, owner, input.data, sighting)),
          ...personView(services.config, owner),
          title: 'Connection saved',
          email: input.data.visitorEmail,
          vouched: Boolean(sighting),
          days: VISITOR_LIFETIME / DAY,
        });
      } catch (error) {
        if (!(error instanceof Refusal) || error.status !== 429) throw error;
        reply.code(429).header('retry-after', error.retryAfterSeconds);
        return sendProfile(reply, services.config, owner, { ...form, problem: error.message });
      }
    },
  );

  // Where a browser lands when it reopens the tab that the form was sent from.
  app.get('/pending', { config, schema: { summary: 'Says what follows the form' } }, (_request, reply) =>
    sendNotice(
      reply,
      'Left your details?',
      'If you saved a connection, our email says how to join. If not, scan their code or tap their tag again.',
    ),
  );

  // Mail scanners follow links, so the GET only asks.
  app.get(
    '/not-me/:secret',
    { config, schema: { summary: "Asks before deleting a visitor's details", params: secretParams } },
    async ({ params }, reply) => {
      const found = await db
        .selectFrom('pending_connections')
        .innerJoin('users', 'users.id', 'owner_id')
        .select('display_name as ownerName')
        .where('disown_hash', '=', digest(params.secret))
        .executeTakeFirst();
      if (!found)
        return sendNotice(
          reply.code(404),
          'Nothing to delete',
          'These details have already been deleted or claimed.',
        );
      return sendPage(reply, 'disown', { title: "That wasn't you?", ...found });
    },
  );

  app.post(
    '/not-me/:secret',
    { config, schema: { summary: "Deletes a visitor's details", params: secretParams } },
    async ({ params }, reply) => {
      const gone = await db
        .deleteFrom('pending_connections')
        .where('disown_hash', '=', digest(params.secret))
        .returning(['id', 'owner_id'])
        .executeTakeFirst();
      publishGone(services, gone);
      return gone
        ? sendNotice(reply, 'Deleted', 'Those details are gone, and nobody was connected.')
        : sendNotice(reply, 'Nothing to delete', 'These details have already been deleted or claimed.');
    },
  );
};
