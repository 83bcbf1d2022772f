import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { appLayers } from './eslint.layers.js';

const forbidImports = (files, message, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
});

// What React Native and Expo provide of a browser's globals.
const ON_A_PHONE = new Set([
  ...[
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ],
  ...['queueMicrotask', 'console', 'performance', 'structuredClone', 'TextEncoder', 'atob'],
  ...['fetch', 'AbortController', 'URL', 'URLSearchParams'],
]);

const NOT_IN_HERMES = [
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Promise.withResolvers',
    'Promise.try',
    'RegExp.escape',
  ],
  ...[
    'Intl.PluralRules',
    'Intl.ListFormat',
    'Intl.RelativeTimeFormat',
    'Intl.DisplayNames',
    'Intl.Segmenter',
  ],
  ...['.toSorted', '.union', '.intersection', '.difference', '.symmetricDifference'],
  ...['.isSubsetOf', '.isSupersetOf', '.isDisjointFrom', '.toArray', '.toBase64', '.fromBase64'],
];

// Tests run on Node and journeys in Chromium, so neither would notice.
const runsOnAPhone = {
  files: ['{apps/mobile,packages/core,packages/api}/src/**'],
  ignores: ['**/*.web.*', '**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[...Object.keys(globals.browser), 'Buffer', 'Iterator']
        .filter((name) => !ON_A_PHONE.has(name))
        .map((name) => ({
          name,
          message: 'A phone lacks it. Use a module of platform/ with a .web sibling.',
        })),
    ],
    'no-restricted-properties': [
      'error',
      ...NOT_IN_HERMES.map((name) => {
        const [object, property] = name.split('.');
        return {
          ...(object ? { object } : { allowObjects: ['z', 'Children'] }),
          property,
          message: 'Hermes cannot be relied on to have it.',
        };
      }),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop)$/]',
        message: 'Hermes cannot be relied on to have iterator helpers. Spread into an array first.',
      },
    ],
  },
};

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.runtime', 'apps/mobile/ios', 'apps/mobile/android', 'test-results'] },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  typescript.configs.strict,
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or a false property passes.',
        },
      ],
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  runsOnAPhone,
  forbidImports(
    ['packages/core/**'],
    'The rules of the sport are pure and depend on no other package.',
    '@swimtrack/*',
    'node:*',
  ),
  forbidImports(
    ['packages/api/**'],
    'The API contract builds on core alone.',
    '@swimtrack/formats/*',
    '@swimtrack/server/*',
    'node:*',
  ),
  forbidImports(
    ['packages/formats/**'],
    'Readers know nothing of the database.',
    '@swimtrack/server/*',
    'kysely',
  ),
  appLayers,
);
