import { isPassingFailure, isSetupFault } from '../db/failures';
import { OperatorError } from '../operatorError';

/** What to tell the operator. Undefined for a fault of ours, which is shown whole. */
export function explainFailure(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  // A failed system call, such as opening a file that isn't there, explains itself.
  if ('syscall' in error) return error.message;
  if (isPassingFailure(error))
    return `The database couldn't finish the work (${error.message}). Run the command again.`;
  if (isSetupFault(error))
    return `The database refused (${error.message}). DATABASE_URL must name a database that holds nothing else, as its owner, with pg_trgm available.`;
  return error instanceof OperatorError ? error.message : undefined;
}

export function reportFailure(error: unknown): void {
  console.error(explainFailure(error) ?? error);
  process.exitCode = 1;
}
