/** Keeps the folder's lock fresh from a thread of its own, since one long query stalls the main one. */
import fs from 'node:fs';
import path from 'node:path';
import { parentPort, workerData as dataDir } from 'node:worker_threads';
import lockfile from 'proper-lockfile';

const STALE_MS = 6000;
const RETRY_MS = 250;

const release = await lockfile.lock(dataDir, {
  lockfilePath: path.join(dataDir, 'in-use.lock'),
  stale: STALE_MS,
  update: 1000,
  // The retries outlast a lock that a killed process left behind.
  retries: { retries: STALE_MS / RETRY_MS + 8, factor: 1, minTimeout: RETRY_MS },
  // Another process may be writing by now, so not even a clean shutdown is safe.
  onCompromised() {
    fs.writeSync(2, `Lost the lock on ${dataDir}. Stopping at once to protect the data.\n`);
    process.kill(process.pid, 'SIGKILL');
  },
});
parentPort.once('message', () => release());
parentPort.postMessage('locked');
