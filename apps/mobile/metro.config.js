const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Points tables and the list of LSCs ship inside the app.
config.watchFolders.push(path.resolve(__dirname, '../../data'));

// Left to itself, Metro uses one core of two.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(availableParallelism(), 4));

function refusePlainHttp() {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address || (URL.canParse(address) && new URL(address).protocol === 'https:')) return;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL is ${address}, but a release build needs an https:// address, which keeps passwords private.`,
  );
}

config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  // Every release bundle passes through here, whether EAS, Xcode or Gradle asks for it.
  if (!dev && platform !== 'web') refusePlainHttp();
  // A module runs when it is first used, so that a launch runs only what its screen needs.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

config.resolver.resolveRequest = (context, name, platform) => {
  // Through its package exports, tslib loads as undefined inside echarts.
  const resolver = name === 'tslib' ? { ...context, unstable_enablePackageExports: false } : context;
  return context.resolveRequest(resolver, name, platform);
};

module.exports = config;
