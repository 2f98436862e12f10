/** Reads database errors by their codes, because the embedded database's are not `pg.DatabaseError`. */

// SQLSTATE classes: lost connection, deadlock, exhausted resources, and shutdown or time-out.
const PASSING_STATE = /^(08|40|53|57)[0-9A-Z]{3}$|^(25006|25P03|55P03)$/;
const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// The driver gives these no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client (has encountered|was closed)|Cannot use a pool after)/;

/** Whether the same work may succeed in a moment. */
export function isPassingFailure(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return PASSING_STATE.test(code) || NETWORK_CODE.test(code) || DRIVER_MESSAGE.test(message);
}

/** Whether a row that the write points at was deleted after the route had checked it. */
export const isDanglingReference = (error: unknown) => (error as { code?: string }).code === '23503';

/** Whether a newer node's migration has changed the columns that a prepared statement returns. */
export const isOutdatedPlan = (error: unknown) =>
  (error as { routine?: string }).routine === 'RevalidateCachedQuery';

/** Whether the database undid the work for no fault of its own. After a lost connection, nobody knows. */
export const isUndone = (error: unknown) =>
  (error as { code?: string }).code === '40P01' || isOutdatedPlan(error);
