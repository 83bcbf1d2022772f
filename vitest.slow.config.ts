import { defineConfig } from 'vitest/config';

/** Tests of real processes, which `npm test` leaves out. */
export default defineConfig({
  test: {
    // They mostly wait for other processes, so two at a time suits even two cores.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'operations',
          include: ['apps/server/test/operations/*.test.ts'],
          globalSetup: 'apps/server/test/operations/build-command.ts',
          testTimeout: 600_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'package', include: ['apps/server/test/package/*.test.ts'], testTimeout: 1_200_000 } },
    ],
  },
});
