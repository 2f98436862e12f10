import { afterAll, afterEach } from 'vitest';
import { startServer } from './server';

/** One server for a test file: `const server = await serverForSuite()`. Its clock resets after each test. */
export async function serverForSuite(...args: Parameters<typeof startServer>) {
  const server = await startServer(...args);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
