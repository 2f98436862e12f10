/** The server's own front door: health, its description, and the app's web build. */
import { noContent, ServerInfo } from '@music-social/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from '../../http/routes';
import { serveWebApp } from './webApp';

const open = { access: 'public' } as const;

export const siteRoutes: Routes = async (app, services) => {
  const { db, config } = services;

  app.get(
    '/health',
    {
      config: open,
      schema: {
        summary: 'Whether the server and its database are ready',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select`.execute(db);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/reachable',
    { config: open, schema: { summary: "The app's connectivity probe", response: { 204: noContent } } },
    (_request, reply) => reply.code(204).header('cache-control', 'no-store').send(),
  );

  app.get(
    '/info',
    {
      config: open,
      schema: { summary: "The operator's links and map settings", response: { 200: ServerInfo } },
    },
    async () => ({
      publicUrl: config.publicUrl,
      termsUrl: config.termsUrl ?? null,
      privacyUrl: config.privacyUrl ?? null,
      contactUrl: config.contactUrl ?? null,
      tagShopUrl: config.tagShopUrl ?? null,
      mapTileUrl: config.mapTileUrl ?? null,
      mapAttribution: config.mapAttribution ?? null,
    }),
  );

  app.get('/openapi.json', { config: open, schema: { hide: true } }, async () => app.swagger());

  await serveWebApp(app, services);
};
