/** Runs test servers in a process of their own, for tests whose runtime cannot host one. */
import { startServer, type TestServer } from './server';

let server: TestServer | undefined;

// Each message swaps the server for a new one, and is answered with its address.
process.on('message', async () => {
  await server?.stop();
  server = await startServer({
    TERMS_URL: 'https://fans.example/terms',
    PRIVACY_URL: 'https://fans.example/privacy',
  });
  process.send?.(server.url);
});
process.on('disconnect', () => process.exit());
