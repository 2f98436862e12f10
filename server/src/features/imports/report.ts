import { ZodError } from 'zod';
import type { Db } from '../../db/database';
import { Refusal } from '../../http/errors';

/** Why one row is left out. The rest of the file goes on. */
export class Skip extends Error {}

const PROGRESS_EVERY = 2000;

export class Report {
  added = 0;
  updated = 0;
  unchanged = 0;
  /** Venues that a file of shows brought with it. */
  venuesAdded = 0;
  readonly skipped: { line: number; cause: string }[] = [];
  #steps = 0;

  constructor(readonly onProgress: (done: string) => void = () => undefined) {}

  skip(line: number, cause: string): void {
    this.skipped.push({ line, cause });
  }

  step(what: string): void {
    if (++this.#steps % PROGRESS_EVERY === 0) this.onProgress(what);
  }

  /** Does one row's work. If the row breaks a rule, notes why and resolves to undefined. */
  async attempt<Result>(line: number, work: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await work();
    } catch (error) {
      if (error instanceof ZodError) {
        const causes = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
        this.skip(line, causes.join(' '));
      } else if (error instanceof Skip || error instanceof Refusal) {
        this.skip(line, error.message);
      } else throw error;
      return undefined;
    }
  }
}

/** An import is one transaction. A dry run does all the same work and then undoes it. */
export async function allOrNothing<Result>(
  db: Db,
  dryRun: boolean | undefined,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  const trx = await db.startTransaction().execute();
  let keep = false;
  try {
    const result = await work(trx);
    keep = !dryRun;
    return result;
  } finally {
    await (keep ? trx.commit() : trx.rollback()).execute();
  }
}
