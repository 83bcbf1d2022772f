const ESM_PACKAGES =
  'msw|@msw|@mswjs|@open-draft|rettime|until-async|cookie|headers-polyfill|jotai|p-limit|yocto-queue|lucide-react-native|@wuba|echarts|zrender';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((os) => {
    const preset = require(`jest-expo/${os}/jest-preset`);
    return {
      displayName: os,
      preset: `jest-expo/${os}`,
      setupFilesAfterEnv: ['./test/setup.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    };
  }),
};
