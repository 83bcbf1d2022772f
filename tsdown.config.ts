import { defineConfig } from 'tsdown';

// Node does not run TypeScript under node_modules, so the packaged command is a bundle. It holds its libraries
// too, apart from the native one that the root package depends on.
export default defineConfig({
  entry: {
    main: 'apps/server/src/main.ts',
    'writer-thread': 'apps/server/src/db/sqlite/writer-thread.ts',
    'reader-process': 'apps/server/src/space/files/reader-process.ts',
  },
  outDir: 'apps/server/dist',
  target: 'node24',
  fixedExtension: false,
  shims: true,
  dts: false,
  report: false,
  deps: { onlyBundle: false },
});
