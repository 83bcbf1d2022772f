const ESM_PACKAGES =
  'msw|@msw|@mswjs|@open-draft|rettime|until-async|cookie|headers-polyfill|jotai|p-limit|yocto-queue|lucide-react-native|@wuba|echarts|zrender';

const SCRIPTS = '\\.[jt]sx?$';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // On busy cores a worker needs more than the default half second to exit.
  workerGracefulExitTimeout: 10_000,
  projects: ['ios', 'android'].map((os) => {
    const preset = require(`jest-expo/${os}/jest-preset`);
    const [babelJest, options] = preset.transform[SCRIPTS];
    // Jest runs CommonJS, where `import()` has to become `require`.
    const babel = [babelJest, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
    return {
      displayName: os,
      preset: `jest-expo/${os}`,
      setupFilesAfterEnv: ['./test/setup.ts', './test/quiet-console.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    };
  }),
};
