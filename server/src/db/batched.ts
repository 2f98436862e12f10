import DataLoader from 'dataloader';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

/** How long a busy node gathers keys, at most. */
const GATHERING_MS = 5;

const callers = new WeakMap<pg.Pool, number>();

/** How many are waiting for batched work. The pool's own queue counts a whole batch as one. */
export const batchedCallers = (pool: pg.Pool) => callers.get(pool) ?? 0;

/**
 * Work whose callers share one query: those who arrive together, or while the last query is under way.
 * Nothing is cached, and each query starts after its callers arrived, so no answer is stale.
 * An answer may be a promise, when the work is done in parts.
 */
export function batched<Key, Found>(lookUp: (pool: pg.Pool, keys: Key[]) => Promise<(Found | undefined)[]>) {
  const loaders = new WeakMap<pg.Pool, DataLoader<Key, Found | undefined>>();

  function newLoader(pool: pg.Pool) {
    let underWay: Promise<unknown> | undefined;
    const loader = new DataLoader<Key, Found | undefined>(
      (keys) => {
        const answers = lookUp(pool, [...keys]);
        const done = () => (underWay = undefined);
        underWay = answers.then((each) => Promise.allSettled(each)).then(done, done);
        return answers;
      },
      {
        cache: false,
        batchScheduleFn(run) {
          if (underWay) void Promise.race([underWay, sleep(GATHERING_MS)]).then(run);
          else setImmediate(run);
        },
      },
    );
    loaders.set(pool, loader);
    return loader;
  }

  return async (pool: pg.Pool, key: Key) => {
    callers.set(pool, batchedCallers(pool) + 1);
    try {
      return await (loaders.get(pool) ?? newLoader(pool)).load(key);
    } finally {
      callers.set(pool, batchedCallers(pool) - 1);
    }
  };
}
