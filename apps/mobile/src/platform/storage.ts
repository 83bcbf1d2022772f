import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { serverKey } from './server-address';
import type { DeviceStorage, PreferenceStorage } from './storage-interface';

// SQLite rather than AsyncStorage, which Android caps at 6 MB: a squad's history is larger. Each server has
// a file of its own, so that its unsent writes cannot go to another.
const store = new SQLiteStorage(serverKey);

export const deviceStorage: DeviceStorage = {
  getItem: (key) => store.getItem(key),
  setItem: (key, value) => store.setItem(key, value),
  removeItem: (key) => store.removeItem(key),
  keys: () => store.getAllKeys(),
  exclusively: (work) => work(),
  protect: () => {},
};

export const preferenceStorage: PreferenceStorage = {
  getItem: (key) => store.getItemSync(key),
  setItem: (key, value) => store.setItemSync(key, value),
  removeItem: (key) => void store.removeItemSync(key),
};

export const preferenceKeys = (): string[] => store.getAllKeysSync();
