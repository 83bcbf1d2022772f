import { defaultExclude, defineConfig } from 'vitest/config';

const engines = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/**/*.test.ts'],
          setupFiles: ['test/seed-properties.ts', 'test/quiet-console.ts'],
          testTimeout: 60_000,
          isolate: false,
        },
      },
      {
        resolve: { alias: { '@': `${import.meta.dirname}/apps/mobile/src` } },
        test: {
          name: 'sync',
          include: ['test/sync/*.test.ts'],
          setupFiles: ['test/seed-properties.ts', 'test/quiet-console.ts'],
          env: { TEST_ENGINE: engines.at(-1), LOG_LEVEL: 'silent' },
          testTimeout: 120_000,
        },
      },
      ...engines.map((engine) => ({
        test: {
          name: engine,
          include: ['apps/server/**/*.test.ts'],
          exclude: [...defaultExclude, 'apps/server/test/{operations,package}/**'],
          setupFiles: ['test/seed-properties.ts', 'test/quiet-console.ts'],
          env: { TEST_ENGINE: engine, LOG_LEVEL: 'silent' },
          testTimeout: 120_000,
          hookTimeout: 120_000,
          isolate: false,
        },
      })),
    ],
  },
});
