/** Stand-ins for the phone's SQLite files and keychain. They outlive a relaunch, which reloads modules. */
const device = (globalThis.testDevice ??= { files: new Map(), keychain: new Map() });

const fileNamed = (name) => device.files.get(name) ?? device.files.set(name, new Map()).get(name);

export const SERVER = 'https://swim.example';

/** What the app has stored for `SERVER`. */
export const deviceItems = fileNamed('https_58__47__47_swim.example');
export const { keychain } = device;

export function wipeDevice() {
  for (const items of [keychain, ...device.files.values()]) items.clear();
}

export function SQLiteStorage(name) {
  const items = fileNamed(name);
  return {
    getItemSync: (key) => items.get(key) ?? null,
    setItemSync: (key, value) => void items.set(key, value),
    removeItemSync: (key) => items.delete(key),
    getAllKeysSync: () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export const kvStore = { __esModule: true, default: SQLiteStorage('default'), SQLiteStorage };

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
