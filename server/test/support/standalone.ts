/** Runs a test server in a process of its own, for tests whose runtime cannot host one. */
import { startServer } from './server';

const server = await startServer({
  TERMS_URL: 'https://fans.example/terms',
  PRIVACY_URL: 'https://fans.example/privacy',
});
process.send?.(server.url);
process.on('disconnect', () => process.exit());
