import { SECOND } from '@music-social/core';
import type { App } from './routes';

const PATIENCE = 9 * SECOND;

/** Stops accepting, ends streams, and gives requests in progress time to finish. */
export async function drain(app: App): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last reply.
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE);
  await app.close();
  clearInterval(sweeping);
  clearTimeout(deadline);
}
