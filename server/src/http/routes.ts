/** What a feature's routes are given. */
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Services } from '../services';

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: App, services: Services) => void | Promise<void>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unset, a route needs a member who has finished onboarding. `account` admits them before that. */
    access?: 'public' | 'account';
    /** A route that browsers open: its failures are pages, not JSON. */
    page?: boolean;
  }
}

/** Sends JSON that SQL has already built. */
export const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);
