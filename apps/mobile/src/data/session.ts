import type { User } from '@swimtrack/api/account';
import { getDefaultStore, useAtomValue } from 'jotai';
import { preferenceAtom } from './preference';

export const userAtom = preferenceAtom<User | null>('user', null);

export const useUser = (): User | null => useAtomValue(userAtom);
export const currentUser = (): User | null => getDefaultStore().get(userAtom);
