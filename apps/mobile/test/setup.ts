import { SERVER, wipeDevice } from './device';
import { mockFetch, resetApi } from './mock-api';

process.env.EXPO_PUBLIC_SERVER_URL = SERVER;

jest.mock('expo-sqlite/kv-store', () => require('./device').kvStore);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

beforeEach(() => {
  globalThis.fetch = mockFetch;
  resetApi();
  wipeDevice();
});
