import { APP_NAME, ErrorBody, MINUTE, SECOND } from '@music-social/core';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { FEATURES } from './features';
import { requireSessions } from './features/auth/sessions';
import { compressReplies } from './http/compression';
import { handleError } from './http/errorHandler';
import { notFound } from './http/errors';
import { limitWrites, shedLoad } from './http/overload';
import { RequestLog } from './http/requestLog';
import type { App } from './http/routes';
import { addSecurityHeaders, securityHeaders } from './http/securityHeaders';
import { sendNotice } from './pages/render';
import type { Services } from './services';
import { VERSION } from './version';

const MAX_BODY_BYTES = 64 * 1024;

async function describeApi(app: App) {
  await app.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: APP_NAME, version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const { access, page } = route.route.config ?? {};
      const response = page ? undefined : { ...(route.schema?.response as object), '4xx': ErrorBody };
      const security = access === 'public' ? [] : [{ session: [] }];
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response, security } });
    },
  });
}

/** `inFront` adds hooks ahead of every route. */
export async function buildApp(services: Services, inFront?: (app: App) => void): Promise<App> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new RequestLog(),
    trustProxy: services.config.trustProxy,
    // Long enough to send a photo on one bar of signal.
    requestTimeout: 2 * MINUTE,
    // A socket that moves no bytes for this long is closed. Streams ping more often.
    connectionTimeout: MINUTE,
    http: { headersTimeout: 20 * SECOND, connectionsCheckingInterval: 5 * SECOND },
    bodyLimit: MAX_BODY_BYTES,
    // Our links work with a closing slash too, which is how the app sends one to Android's browser.
    rewriteUrl: ({ url = '/' }) => url.replace(/^(\/[utm]\/[\w-]+)\/(?=\?|$)/, '$1'),
    // A malformed address is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.headers(securityHeaders(services.config))),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Replies are checked against their schemas by the types and in every test, not on every request.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ headers }, reply) => {
    if (!headers.accept?.startsWith('text/html')) throw notFound('address');
    return sendNotice(reply.code(404), 'Nothing here', 'Check that you have the whole link.');
  });
  inFront?.(app);
  await describeApi(app);
  for (const guard of [addSecurityHeaders, shedLoad, requireSessions, limitWrites, compressReplies])
    await guard(app, services);
  for (const routes of FEATURES) await app.register(async (scope: App) => routes(scope, services));
  return app;
}
