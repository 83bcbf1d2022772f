/** Stand-ins for the phone's SQLite store and keychain. */
export const deviceItems = new Map();
export const keychain = new Map();

export const kvStore = {
  getItemSync: (key) => deviceItems.get(key) ?? null,
  setItemSync: (key, value) => void deviceItems.set(key, value),
  removeItemSync: (key) => deviceItems.delete(key),
  getAllKeysSync: () => [...deviceItems.keys()],
  getItem: async (key) => kvStore.getItemSync(key),
  setItem: async (key, value) => kvStore.setItemSync(key, value),
  removeItem: async (key) => void deviceItems.delete(key),
  getAllKeys: async () => [...deviceItems.keys()],
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
