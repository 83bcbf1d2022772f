import { renewSession, signOut, type Session } from '@swimtrack/api/account';
import { getDefaultStore } from 'jotai';
import { keepToken } from '@/platform/session-token';
import { deviceStorage } from '@/platform/storage';
import { forgetAccountData } from '@/sync/cache';
import { forgetAnswers, request, Unreachable } from '@/sync/client';
import { forgetPreferences, preferenceAtom } from '@/sync/preference';
import { currentUser, lapsedUserAtom, userAtom } from '@/sync/session';

const store = getDefaultStore();

/** Only the server can remove a browser's cookie, so a sign-out with no signal is finished later. */
const owesSignOutAtom = preferenceAtom('owes-sign-out', false);

export async function startSession(open: () => Promise<Session>): Promise<void> {
  // Put off meanwhile, or a sign-out that is still owed could end the new session.
  const owesSignOut = store.get(owesSignOutAtom);
  store.set(owesSignOutAtom, false);
  const { token, user } = await open().catch((error: unknown) => {
    store.set(owesSignOutAtom, owesSignOut);
    throw error;
  });
  const lapsed = store.get(lapsedUserAtom);
  await keepToken(token);
  if (lapsed && lapsed.id !== user.id) forgetPreferences();
  store.set(lapsedUserAtom, null);
  store.set(userAtom, user);
  deviceStorage.protect();
}

/** Removes the device's copy of the account, unsent writes included. */
export async function forgetAccount(userId: string): Promise<void> {
  forgetPreferences();
  forgetAnswers();
  await forgetAccountData(userId);
  await keepToken(null);
}

const isServerTold = () =>
  request(signOut, {}).then(
    () => true,
    (error: unknown) => !(error instanceof Unreachable),
  );

export async function endSession(userId: string): Promise<void> {
  const telling = isServerTold();
  const forgetting = forgetAccount(userId);
  store.set(owesSignOutAtom, true);
  await forgetting;
  if (await telling) store.set(owesSignOutAtom, false);
}

/** Keeps a session from running out, or finishes a sign-out. */
export async function settleSession(): Promise<void> {
  if (currentUser()) await request(renewSession, {}).catch(() => null);
  else if (store.get(owesSignOutAtom) && (await isServerTold())) store.set(owesSignOutAtom, false);
}
