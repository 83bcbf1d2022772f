import { randomUUID } from 'node:crypto';
import { setImmediate as tick } from 'node:timers/promises';
import { vi } from 'vitest';
import { getDefaultStore, QueryObserver } from '../../apps/mobile/test/state-libraries.ts';

const store = getDefaultStore();

const storageOn = (items) => ({
  getItem: (key) => items.get(key) ?? null,
  setItem: (key, value) => void items.set(key, value),
  removeItem: (key) => void items.delete(key),
});

function mockPlatform(device) {
  const preferences = new Map();
  const { getItem, setItem, removeItem } = storageOn(device.items);
  vi.doMock('@/platform/storage', () => ({
    deviceStorage: {
      getItem: async (key) => getItem(key),
      setItem: async (key, value) => (device.onStore(key), setItem(key, value)),
      removeItem: async (key) => removeItem(key),
      keys: async () => [...device.items.keys()],
      exclusively: (work) => work(),
      protect() {},
    },
    preferenceStorage: storageOn(preferences),
    preferenceKeys: () => [...preferences.keys()],
  }));
  vi.doMock('@/platform/server-address', () => ({ serverAddress: () => device.address }));
  vi.doMock('@/platform/session-token', () => ({
    COOKIES: 'omit',
    readToken: async () => device.token,
    keepToken: async (token) => void (device.token = token),
  }));
  vi.doMock('@/platform/network-changes', () => ({}));
  vi.doMock('@/ui/toast', () => ({ toast() {} }));
  vi.doMock('expo-crypto', () => ({ randomUUID }));
  vi.doMock('react-native', () => ({}));
}

/** A copy of the app's own sync and resource modules, with storage of its own and no screens. */
export async function loadDevice(name) {
  const device = { address: `http://${name}.test`, items: new Map(), token: null, onStore() {} };
  vi.resetModules();
  mockPlatform(device);
  const app = {
    ...(await import('@/sync/cache')),
    ...(await import('@/sync/collection')),
    ...(await import('@/sync/follow-space')),
    ...(await import('@/sync/outbox')),
    ...(await import('@/sync/query')),
    ...(await import('@/sync/space')),
    ...(await import('@/resources/account')),
    ...(await import('@/resources/entries')),
    ...(await import('@/resources/goal-writes')),
    ...(await import('@/resources/meet-days')),
    ...(await import('@/resources/own-standards')),
    ...(await import('@/resources/own-times')),
    ...(await import('@/resources/standards')),
    ...(await import('@/features/meet-day/result/save-result')),
    ...(await import('@/resources/saved-swimmers')),
    ...(await import('@/resources/target-meets')),
  };
  let stops = [];

  return Object.assign(device, {
    app,
    outbox: () => store.get(app.outboxAtom),

    /** Signs in, and keeps these lists open as the app's root does. */
    async start(session, lists) {
      await app.startSession(async () => session);
      await app.pollSpace();
      const scope = app.currentScope();
      stops = lists.map((list) =>
        new QueryObserver(app.queryClient, {
          queryKey: app.identify(list, {}, scope).queryKey,
          queryFn: () => app.requestAll(list, {}, scope),
        }).subscribe(() => {}),
      );
      await this.settle();
    },

    async stop(userId) {
      for (const stop of stops) stop();
      await app.forgetAccount(userId);
      await app.restoreOutbox(undefined);
    },

    /** The unsent writes are read from storage again. */
    async relaunch() {
      store.set(app.outboxAtom, []);
      await app.restoreOutbox(app.currentScope().userId);
    },

    async settle() {
      await app.sendOutbox();
      do await tick();
      while (app.queryClient.isFetching() > 0);
    },
  });
}
