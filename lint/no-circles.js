import path from 'node:path';

// For dependency-cruiser, since knip and ESLint do not follow imports of types.
export default {
  forbidden: [{ name: 'no-circles', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    tsPreCompilationDeps: true,
    // For the app's `@/` paths.
    tsConfig: { fileName: path.join(import.meta.dirname, '../apps/mobile/tsconfig.json') },
    exclude: 'node_modules|/dist/',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
