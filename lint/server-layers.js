import { readdirSync } from 'node:fs';

// The server's features in order. Each may import only from the lines above its own.
const ORDER = [
  ['health', 'accounts', 'plans', 'points', 'standards', 'records', 'backup'],
  ['purchases', 'swimmers'],
  ['rankings', 'export'],
  ['teams'],
  ['saved-swimmers'],
  ['own-times', 'identity'],
  ['compare', 'goals', 'season', 'imports'],
  ['coach', 'curation', 'bundle'],
  ['data-folder'],
  ['demo'],
];

const SOURCE = 'apps/server/src';
const FEATURES = ORDER.flat();

const unplaced = readdirSync(new URL(`../${SOURCE}/features`, import.meta.url), { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !FEATURES.includes(entry.name),
);
if (unplaced) throw new Error(`Give features/${unplaced.name} a place in lint/server-layers.js.`);

function forbid(folder, others) {
  const regex = `^(\\.\\./)+(features/)?(${[...others, 'mobile'].join('|')})/`;
  const message = `${folder} may not import this. See the order in lint/server-layers.js.`;
  const lazyImport = `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2F')}/]`;
  return {
    files: [`${SOURCE}/${folder}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
      'no-restricted-syntax': ['error', { selector: lazyImport, message }],
    },
  };
}

export const serverLayers = [
  forbid('db', ['shared-data', 'features', 'http', 'cli']),
  forbid('shared-data', ['features', 'http', 'cli']),
  ...ORDER.flatMap((line, at) => {
    const notAbove = ORDER.slice(at).flat();
    return line.map((feature) =>
      forbid(`features/${feature}`, [...notAbove.filter((other) => other !== feature), 'cli']),
    );
  }),
  forbid('http', ['cli']),
  forbid('cli', []),
];
