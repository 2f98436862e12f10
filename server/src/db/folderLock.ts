import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { OperatorError } from '../operatorError';

/** Resolves to the function that unlocks the folder. */
export async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  const keeper = new Worker(new URL('./lockKeeper.js', import.meta.url), {
    workerData: dataDir,
    execArgv: [],
  });
  await once(keeper, 'message').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ELOCKED') throw error;
    throw new OperatorError(`The database in ${dataDir} is in use by another process. Stop that one first.`);
  });
  keeper.unref();
  return async () => {
    keeper.ref();
    keeper.postMessage('release');
    await once(keeper, 'exit');
  };
}
