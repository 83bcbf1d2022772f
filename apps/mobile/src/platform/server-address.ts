import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import store from 'expo-sqlite/kv-store';

const KEY = 'server-address';
const DEVELOPMENT_PORT = 3000;

/** The computer that serves the app's code is taken to run the server too. */
function developmentServer(): string | null {
  const bundler = __DEV__ && Constants.expoConfig?.hostUri;
  return bundler ? `http://${new URL(`http://${bundler}`).hostname}:${DEVELOPMENT_PORT}` : null;
}

const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

// Fixed until the app restarts, so that nothing in memory or on its way can reach another server.
const address = store.getItemSync(KEY) ?? (builtIn ? new URL(builtIn).origin : developmentServer());

/** Null until a server is chosen. */
export const serverAddress = (): string | null => address;

/** Names this server's own storage, in the few characters that both a file and the keychain allow. */
export const serverKey = (address ?? 'none').replace(/[^a-z\d.]/g, (other) => `_${other.charCodeAt(0)}_`);

/** Null on the web, where the server is the one that sent the page. */
export const restartOnServer: ((chosen: string) => Promise<void>) | null = async (chosen) => {
  await store.setItem(KEY, chosen);
  await reloadAppAsync('The server changed');
};
