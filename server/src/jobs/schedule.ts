import { MINUTE, SECOND } from '@music-social/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { cleanUpIfDue } from './cleanUp';
import { vacuumEmbedded } from './vacuum';

const FIRST_RUN_AFTER = 30 * SECOND;
const INTERVAL = 10 * MINUTE;

/** Returns the function that stops the jobs, which waits for one in progress. */
export function startJobs({ db, embedded, clock, log }: Services): () => Promise<void> {
  const stop = new AbortController();
  const rest = (time: number) => sleep(time, true, { signal: stop.signal }).catch(() => false);

  async function keepHouse() {
    for (let wait = FIRST_RUN_AFTER; await rest(wait); wait = INTERVAL) {
      try {
        if (await cleanUpIfDue(db, clock.now())) log.info('cleaned up');
        if (embedded) await vacuumEmbedded(db);
      } catch (error) {
        log.error({ err: error }, 'job failed');
      }
    }
  }

  const running = keepHouse();
  return () => {
    stop.abort();
    return running;
  };
}
