import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage, PreferenceStorage } from './storage-interface';

export const deviceStorage: DeviceStorage = { getItem: get, setItem: set, removeItem: del, keys };

export const preferenceStorage: PreferenceStorage = localStorage;
