import DataLoader from 'dataloader';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

/** How long a busy node gathers keys, at most. */
const GATHERING_MS = 5;

/**
 * A lookup whose callers share one query: those who arrive together, or while the last query is under way.
 * Nothing is cached, and each query starts after its callers arrived, so no answer is stale.
 */
export function batched<Key, Found>(lookUp: (pool: pg.Pool, keys: Key[]) => Promise<(Found | undefined)[]>) {
  const loaders = new WeakMap<pg.Pool, DataLoader<Key, Found | undefined>>();

  function newLoader(pool: pg.Pool) {
    let underWay: Promise<unknown> | undefined;
    const loader = new DataLoader<Key, Found | undefined>(
      (keys) => (underWay = lookUp(pool, [...keys]).finally(() => (underWay = undefined))),
      {
        cache: false,
        batchScheduleFn(run) {
          if (underWay) void Promise.race([underWay, sleep(GATHERING_MS)]).then(run, run);
          else setImmediate(run);
        },
      },
    );
    loaders.set(pool, loader);
    return loader;
  }

  return (pool: pg.Pool, key: Key) => (loaders.get(pool) ?? newLoader(pool)).load(key);
}
