import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    reporters: 'dot',
    silent: 'passed-only',
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['server/{src,dev,testing}/**/*.test.ts'],
          // Loading the server's modules takes longer than most files' tests, so a worker keeps them.
          isolate: false,
          setupFiles: ['server/testing/vitest-setup.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        test: {
          name: 'operations',
          include: ['server/drills/*.test.ts'],
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 1_800_000,
          expect: { poll: { timeout: 120_000 } },
        },
      },
      { test: { name: 'bundles', include: ['scripts/*.test.ts'], hookTimeout: 1_200_000 } },
    ],
  },
});
