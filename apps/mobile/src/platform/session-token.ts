import * as SecureStore from 'expo-secure-store';
import { serverKey } from './server-address';

// Named for its server, because the iOS keychain outlives an uninstall.
const KEY = `session-token.${serverKey}`;

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const keepToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);

/** A phone would otherwise also keep the web's cookie, outside the keychain. */
export const COOKIES: RequestCredentials = 'omit';
