import { SECOND } from '@music-social/core';
import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs a request by its route's pattern. Its URL may hold a connect token, a tag or a private link. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode: status, elapsedTime } = reply;
    const level = status >= 400 || elapsedTime > SECOND ? 'info' : 'debug';
    request.log[level](
      { method: request.method, route: request.routeOptions.url, status, ms: Math.round(elapsedTime) },
      'request',
    );
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error, route: request.routeOptions.url }, 'reply already sent');
  }
}
