import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { appLayers } from './lint/app-layers.js';
import { packageLayers } from './lint/package-layers.js';
import { runsOnAPhone } from './lint/runs-on-a-phone.js';
import { serverLayers } from './lint/server-layers.js';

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
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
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
  packageLayers,
  serverLayers,
  appLayers,
);
