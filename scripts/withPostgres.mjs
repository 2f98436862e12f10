/** Runs a command with TEST_DATABASE_URL naming a throwaway cluster. */
import { startCluster } from './postgres.mjs';
import { run } from './steps.mjs';

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const cluster = await startCluster({ max_connections: 300 });
await run(process.argv.slice(2).join(' '), { env: { TEST_DATABASE_URL: cluster.url } });
