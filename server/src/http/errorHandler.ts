import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDanglingReference, isPassingFailure, isPoolClosed } from '../db/failures';
import { sendNotice } from '../pages/render';
import { Refusal, unavailable } from './errors';

function describe(error: FastifyError): Refusal {
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Check this field.' } of error.validation) {
      fields[instancePath.split('/')[1] || (error.validationContext ?? 'body')] ??= message;
    }
    return new Refusal(400, 'invalid_input', Object.values(fields)[0] ?? 'Check what you entered.', {
      fields,
    });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (status < 500) return new Refusal(status, 'bad_request', error.message);
  if (isDanglingReference(error)) return new Refusal(404, 'not_found', 'That has just been deleted.');
  if (isPassingFailure(error))
    return unavailable('database_unavailable', "Couldn't reach the database. Try again in a moment.");
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

// A shutdown overtakes a request whose caller has hung up, or one that reads through other routes.
const isOvertaken = (error: FastifyError) =>
  isPoolClosed(error) || error.code === 'FST_ERR_REOPENED_CLOSE_SERVER';

/** The one place where a failure becomes a reply. It keeps the detail of a 5xx for the log. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const failure = isOvertaken(error)
    ? unavailable('stopping', 'The server is restarting. Try again in a moment.')
    : error;
  const refusal = failure instanceof Refusal ? failure : describe(failure);
  if (refusal.status >= 500 && refusal !== failure)
    request.log.error({ err: error, route: request.routeOptions?.url }, 'request failed');
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply.code(refusal.status);
  if (request.routeOptions?.config.page) return sendNotice(reply, "That didn't work", refusal.message);
  return reply
    .type('application/json')
    .send({ error: refusal.code, message: refusal.message, ...refusal.extra });
}
