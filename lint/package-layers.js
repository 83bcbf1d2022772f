const BY_PATH = {
  regex: '^(\\.\\./)+(apps|(packages/)?(core|api|formats)/src)/',
  message: 'A package imports another by its name, and no app.',
};

const forbid = (name, message, ...group) => ({
  files: [`packages/${name}/**`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }, BY_PATH] }] },
});

export const packageLayers = [
  forbid('core', 'The rules of the sport are pure and depend on no other package.', '@swimtrack/*', 'node:*'),
  forbid(
    'api',
    'The API contract builds on core alone.',
    '@swimtrack/formats/*',
    '@swimtrack/server/*',
    'node:*',
  ),
  forbid('formats', 'Readers know nothing of the database.', '@swimtrack/server/*', 'kysely'),
];
