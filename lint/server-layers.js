const IMPORTER = ['results/import', 'results/identity', 'results/curation', 'results/recheck'];

// What each folder of the server may not import.
const FORBIDDEN = {
  db: ['account', 'reference', 'results', 'browse', 'space', 'ops', 'http', 'cli'],
  account: ['reference', 'results', 'browse', 'space', 'ops', 'cli'],
  reference: ['browse', 'space', 'ops', 'cli'],
  // Nothing that a user does changes the tables that all accounts share.
  browse: [...IMPORTER, 'ops', 'cli'],
  space: [...IMPORTER, 'ops', 'cli'],
  results: ['ops', 'cli'],
  ops: ['cli'],
  http: ['cli'],
  cli: [],
};

export const serverLayers = Object.entries(FORBIDDEN).map(([folder, others]) => {
  const regex = `^(\\.\\./)+(${[...others, 'mobile'].join('|')})/`;
  const message = `${folder} may not import this. See lint/server-layers.js.`;
  const lazyImport = `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2F')}/]`;
  return {
    files: [`apps/server/src/${folder}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
      'no-restricted-syntax': ['error', { selector: lazyImport, message }],
    },
  };
});
