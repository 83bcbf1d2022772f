import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const forbidImports = (files, message, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
});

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
  forbidImports(
    ['apps/mobile/src/**'],
    'The app reaches the server through the API alone.',
    '@swimtrack/server/*',
    '@swimtrack/formats/*',
    'node:*',
  ),
);
