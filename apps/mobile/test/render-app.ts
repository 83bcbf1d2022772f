import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { queryClient } from '@/sync/cache';
import { userAtom } from '@/sync/session';
import { upgradeReasonAtom } from '@/sync/upgrade-offer';
import { mockApi } from './mock-api';

export const USER = { id: 'user-1', email: 'pat@example.com' };

async function closeApp() {
  await cleanup();
  queryClient.clear();
}

afterEach(closeApp);

/** Launches the whole app at a link on 6 January 2027. A second call in a test is a relaunch. */
export async function renderApp(
  url,
  { signedIn = true, user = USER, premium = false, now = '2027-01-06T12:00:00' } = {},
) {
  await closeApp();
  jest.useFakeTimers({ now: new Date(now) });
  if (premium)
    mockApi('get', '/users/me/plan', { plan: 'premium', premiumExpires: '2028-01-06T12:00:00.000Z' });
  getDefaultStore().set(userAtom, signedIn ? user : null);
  getDefaultStore().set(upgradeReasonAtom, null);
  await renderRouter('./src/app', { initialUrl: url });
}
