import os from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/src/**/*.test.ts', 'server/**/*.test.ts', 'mobile/plugins/*.test.ts'],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: Math.min(4, os.availableParallelism()),
    // Each file starts its own server. Sharing a process saves compiling the embedded database for each.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // A zone far from every venue in the tests, so that nothing leans on the server's own.
    env: { TZ: 'Pacific/Auckland' },
  },
});
