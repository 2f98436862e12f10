/** Runs a test server in a process of its own, for tests whose runtime cannot host one. */
import { startServer } from './server';

const server = await startServer();
process.send?.(server.url);
process.on('disconnect', () => process.exit());
