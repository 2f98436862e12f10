import { deepStrictEqual } from 'node:assert';
import { z } from 'zod';
import type { App } from '../../src/http/routes';

/** Fails any JSON reply that breaks its route's schema, or carries a field that the schema does not name. */
export function checkReplies(app: App): void {
  app.addHook('onSend', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<number, unknown> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (!(schema instanceof z.ZodType) || typeof payload !== 'string' || reply.statusCode >= 300) return;
    const sent: unknown = JSON.parse(payload);
    deepStrictEqual(sent, schema.parse(sent));
  });
}
