// The app's folders in order. Each may import only from the lines above its own.
const ORDER = [
  ['platform'],
  ['ui'],
  ['data'],
  ['shell'],
  ['features/swimmers', 'features/cuts', 'features/calculator', 'features/server'],
  ['features/account', 'features/standards', 'features/records', 'features/rankings', 'features/teams'],
  ['features/season', 'features/points', 'features/relays', 'features/own-times', 'features/compare'],
  ['features/bests', 'features/meets', 'features/imx', 'features/squad'],
  ['features/goals', 'features/progression', 'features/tools'],
  ['features/profile', 'features/news'],
  ['features/swimmer-list'],
  ['app'],
];

// Charts are drawn in the theme's colours.
const ALSO_ALLOWED = { platform: ['ui/theme$'] };

const OFF_THE_DEVICE = {
  group: ['@swimtrack/server/*', '@swimtrack/formats/*', 'node:*'],
  message: 'The app reaches the server through the API alone.',
};

const NETWORK = {
  regex: '^@/data/(client|query|collection)$|^@tanstack/',
  allowImportNames: ['Unreachable'],
  message: "Screens never call the network. Add a hook or function to the feature's data.ts.",
};

/** An alias must name an allowed folder, so that a folder missing from the order cannot be imported. */
function directionFrom(folder, allowed) {
  const others = ORDER.flat().filter((other) => other !== folder && !allowed.includes(`${other}/`));
  const names = others.map((other) => other.replace('features/', '(features/)?'));
  return {
    regex: `^@/(?!${allowed.join('|')})|^(\\.\\./)+(${names.join('|')})/`,
    message: `${folder} may not import this. See the order in lint/app-layers.js.`,
  };
}

const restrict = (files, ...patterns) => ({
  files: [`apps/mobile/src/${files}`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [OFF_THE_DEVICE, ...patterns] }] },
});

function rulesFor(folder, below) {
  const direction = directionFrom(folder, [
    ...below.map((each) => `${each}/`),
    ...(ALSO_ALLOWED[folder] ?? []),
  ]);
  const rules = restrict(`${folder}/**`, direction);
  return folder.startsWith('features/') ? [rules, restrict(`${folder}/**/*.tsx`, direction, NETWORK)] : rules;
}

export const appLayers = [
  restrict('**'),
  restrict('*/**', { regex: '^@/', message: 'Give this folder a place in lint/app-layers.js.' }),
  ...ORDER.flatMap((line, at) => line.flatMap((folder) => rulesFor(folder, ORDER.slice(0, at).flat()))),
];
