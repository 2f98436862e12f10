import { APP_NAME, ErrorBody } from '@music-social/core';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { FEATURES } from './features';
import { requireSessions } from './features/auth/sessions';
import { handleError } from './http/errorHandler';
import { notFound } from './http/errors';
import type { App } from './http/routes';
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
    logger: { level: services.config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Replies are checked against their schemas by the types and in every test, not on every request.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  inFront?.(app);
  await describeApi(app);
  await requireSessions(app, services);
  for (const routes of FEATURES) await app.register(async (scope: App) => routes(scope, services));
  return app;
}
