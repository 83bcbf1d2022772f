import { deviceItems, keychain } from './device';
import { mockFetch, resetApi } from './mock-api';

jest.mock('expo-sqlite/kv-store', () => ({ __esModule: true, default: require('./device').kvStore }));
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

beforeEach(() => {
  globalThis.fetch = mockFetch;
  resetApi();
  deviceItems.clear();
  keychain.clear();
});
