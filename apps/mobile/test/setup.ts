import { SERVER, wipeDevice } from './device';
import { mockFetch, resetApi } from './mock-api';

process.env.EXPO_PUBLIC_SERVER_URL = SERVER;

jest.mock('expo-sqlite/kv-store', () => require('./device').kvStore);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The router's test helpers load Reanimated if they can. No screen uses it, and it takes 20 s to compile.
jest.mock('react-native-reanimated', () => {
  throw new Error('Reanimated is left out of the tests');
});

beforeEach(() => {
  globalThis.fetch = mockFetch;
  resetApi();
  wipeDevice();
});
