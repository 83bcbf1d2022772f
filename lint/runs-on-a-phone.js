import globals from 'globals';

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
export const runsOnAPhone = {
  files: ['{apps/mobile,packages/core,packages/api}/src/**'],
  ignores: ['**/*.web.*', '**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      {
        checkGlobalObject: true,
        globals: [...Object.keys(globals.browser), 'Buffer', '__dirname', '__filename', 'Iterator']
          .filter((name) => !ON_A_PHONE.has(name))
          .map((name) => ({
            name,
            message: 'A phone lacks it. Use a module of platform/ with a .web sibling.',
          })),
      },
    ],
    'no-restricted-properties': [
      'error',
      { object: 'process', allowProperties: ['env'], message: 'A phone has only process.env.' },
      {
        property: 'matchAll',
        message: "Its matches have no named groups on Hermes. Use allMatches from core's matches.ts.",
      },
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
          'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop)$/]',
        message: 'Hermes cannot be relied on to have iterator helpers. Spread into an array first.',
      },
    ],
  },
};
