import { explainSignOut, renewSession, signOut, type Session } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { getDefaultStore, useAtomValue } from 'jotai';
import { keepToken } from '@/platform/session-token';
import { deviceStorage } from '@/platform/storage';
import { forgetAccountData } from '@/sync/cache';
import { forgetAnswers, request } from '@/sync/client';
import { forgetPreferences, preferenceAtom } from '@/sync/preference';
import { useApi } from '@/sync/query';
import { currentUser, lapsedUserAtom, userAtom } from '@/sync/session';

const store = getDefaultStore();

/** A session ends only when the server hears of it. Until then the token or cookie is kept, to tell it with. */
const owesSignOutAtom = preferenceAtom('owes-sign-out', false);

export async function startSession(open: () => Promise<Session>): Promise<void> {
  await finishSignOut();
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

async function forgetCopy(userId: string): Promise<void> {
  forgetPreferences();
  forgetAnswers();
  await forgetAccountData(userId);
}

/** Removes the device's copy of an account whose session has ended, unsent writes included. */
export async function forgetAccount(userId: string): Promise<void> {
  await forgetCopy(userId);
  await keepToken(null);
}

let finishing: Promise<void> | undefined;

async function tellServer(): Promise<void> {
  const isEnded = await request(signOut, {}).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.code === 'signed_out',
  );
  if (!isEnded) return;
  await keepToken(null);
  store.set(owesSignOutAtom, false);
}

/** Tells the server of a sign-out that it has not heard of, if there is one. */
export async function finishSignOut(): Promise<void> {
  if (store.get(owesSignOutAtom)) await (finishing ??= tellServer().finally(() => (finishing = undefined)));
}

export async function endSession(userId: string): Promise<void> {
  const forgetting = forgetCopy(userId);
  store.set(owesSignOutAtom, true);
  await Promise.all([forgetting, finishSignOut()]);
}

/** Keeps a session from running out. */
export async function keepSession(): Promise<void> {
  if (currentUser()) await request(renewSession, {}).catch(() => null);
}

/** The account whose session the server ended, and whether that was because it was deleted. */
export function useLapsedUser() {
  const user = useAtomValue(lapsedUserAtom);
  const ended = useApi(explainSignOut, {}, { enabled: user !== null }).data;
  return user && { ...user, isDeleted: ended?.accountDeleted };
}
