/** Reads database errors by their codes, because the embedded database's are not `pg.DatabaseError`. */

// SQLSTATEs: a lost connection, a shutdown, a server that has become a replica, and an idle transaction ended.
const CONNECTION_STATE = /^(08[0-9A-Z]{3}|57P0[0-9]|25006|25P03)$/;
// A deadlock, exhausted resources, and a time-out.
const STATEMENT_STATE = /^(40|53|57)[0-9A-Z]{3}$|^55P03$/;
const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// The driver gives these no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client (has encountered|was closed))/;

/** Whether the connection is at fault, and must be replaced. The embedded database's never is. */
export function isBadConnection(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return CONNECTION_STATE.test(code) || NETWORK_CODE.test(code) || DRIVER_MESSAGE.test(message);
}

/** Whether the same work may succeed in a moment. */
export const isPassingFailure = (error: unknown) =>
  isBadConnection(error) || STATEMENT_STATE.test((error as { code?: string }).code ?? '');

/** Whether our user lacks rights, another program's table is in the way, or an extension isn't installed. */
export const isSetupFault = (error: unknown) =>
  ['42501', '42P07', '0A000'].includes((error as { code?: string }).code ?? '');

/** Whether the statement gave up waiting for a lock, and so changed nothing. */
export const isLockTimeout = (error: unknown) => (error as { code?: string }).code === '55P03';

/** Whether this node had closed its pool, which it does only as it stops. */
export const isPoolClosed = (error: unknown) =>
  /^Cannot use a pool after/.test((error as { message?: string }).message ?? '');

/** Whether a row that the write points at was deleted after the route had checked it. */
export const isDanglingReference = (error: unknown) => (error as { code?: string }).code === '23503';

/** Whether a newer node's migration has changed the columns that a prepared statement returns. */
export const isOutdatedPlan = (error: unknown) =>
  (error as { routine?: string }).routine === 'RevalidateCachedQuery';

/** Whether the database undid the work for no fault of its own. After a lost connection, nobody knows. */
export const isUndone = (error: unknown) =>
  (error as { code?: string }).code === '40P01' || isOutdatedPlan(error);
