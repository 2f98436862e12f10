import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The quick trials leave out the bad-input tests, which npm test has already run briefly.
    include: ['server/trials/*.trial.ts', ...(process.env.QUICK_TRIALS ? [] : ['server/test/bad*.test.ts'])],
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 15 * 60_000,
    hookTimeout: 3 * 60_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
    env: { BAD_INPUT_RUNS: '400' },
  },
});
