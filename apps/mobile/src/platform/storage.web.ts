import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage, PreferenceStorage } from './storage-interface';

// Browsers offer locks and lasting storage only on HTTPS and localhost.
export const deviceStorage: DeviceStorage = {
  getItem: get,
  setItem: set,
  removeItem: del,
  keys,
  exclusively: async (work) => (isSecureContext ? navigator.locks.request('device-storage', work) : work()),
  protect: () => void (isSecureContext && navigator.storage.persist()),
};

// The browser's own object, by which jotai knows to follow changes made in other tabs.
export const preferenceStorage: PreferenceStorage = localStorage;

export const preferenceKeys = (): string[] => Object.keys(localStorage);
