import type { User } from '@swimtrack/api/account';
import { getDefaultStore, useAtomValue } from 'jotai';
import { preferenceAtom } from './preference';

export const userAtom = preferenceAtom<User | null>('user', null);

export const useUser = (): User | null => useAtomValue(userAtom);
export const currentUser = (): User | null => getDefaultStore().get(userAtom);

/** Whose session the server ended. Their offline copy and unsent writes wait for them to sign in again. */
export const lapsedUserAtom = preferenceAtom<User | null>('lapsed-user', null);

export function lapseSession(): void {
  getDefaultStore().set(lapsedUserAtom, currentUser());
  getDefaultStore().set(userAtom, null);
}
