import type { KnipConfig } from 'knip';

export default {
  // Packages have no barrels and export every file, so only an import counts as a use.
  includeEntryExports: true,
  // Read by dependency-cruiser.
  ignoreFiles: ['lint/no-circles.js'],
  ignoreBinaries: ['micromamba', 'mount', 'umount', 'pdftotext'],
  // Metro and Jest put these files in the place of others, so no import names them.
  ignoreIssues: { '**/*.web.{ts,tsx}': ['exports'], 'apps/mobile/test/device.ts': ['exports'] },
  workspaces: {
    '.': {
      entry: ['scripts/run-task.ts', 'bench/main.ts'],
      vitest: { config: ['vitest*.config.ts'] },
      // The packaged command loads the first, and the scripts run the second by name.
      ignoreDependencies: ['better-sqlite3', 'dependency-cruiser'],
    },
    'apps/mobile': {
      entry: ['src/**/*.web.{ts,tsx}'],
      // Named in jest.config.js.
      ignoreDependencies: ['@babel/plugin-transform-dynamic-import', 'babel-jest'],
    },
  },
} satisfies KnipConfig;
