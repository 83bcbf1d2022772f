// A folder imports only from those before it, and one feature never imports another.
const LAYERS = ['platform', 'ui', 'sync', 'resources', 'shell', 'parts', 'features', 'app'];

const OFF_THE_DEVICE = {
  group: ['@swimtrack/server/*', '@swimtrack/formats/*', 'node:*'],
  message: 'The app reaches the server through the API alone.',
};

const NETWORK = {
  regex: '^@/sync/(client|query|collection)$|^@tanstack/',
  allowImportNames: ['Unreachable'],
  message: 'Screens never call the network. Add a hook or function to a module of resources/.',
};

/** The theme is open to all, since `platform` draws charts and navigators in its colours. */
const upwardFrom = (layer) => ({
  regex: `^(@/|(\\.\\./)+)(?!ui/theme$)(${LAYERS.slice(LAYERS.indexOf(layer)).join('|')})/`,
  message: `${layer} may not import this. What two features share belongs in parts/ or resources/.`,
});

const restrict = (files, ...patterns) => ({
  files: [`apps/mobile/src/${files}`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [OFF_THE_DEVICE, ...patterns] }] },
});

export const appLayers = [
  restrict('**'),
  ...LAYERS.map((layer) => restrict(`${layer}/**`, upwardFrom(layer))),
  ...['parts', 'features'].map((layer) => restrict(`${layer}/**/*.tsx`, upwardFrom(layer), NETWORK)),
  {
    // The router renders every open route again at each navigation, so a route exports `memo(Screen)`.
    files: ['apps/mobile/src/app/**'],
    rules: { 'no-restricted-exports': ['error', { restrictDefaultExports: { namedFrom: true } }] },
  },
];
