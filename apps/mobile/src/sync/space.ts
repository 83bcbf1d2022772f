import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { preferenceAtom } from './preference';
import { userAtom } from './session';

/** The joined space that the app shows, or null for the account's own. */
export const joinedSpaceIdAtom = preferenceAtom<string | null>('space', null);

/** Whose data something is: an account, in its own space or in one that it has joined. */
export interface Scope {
  userId: string;
  spaceId?: string;
}

export const scopeAtom = atom((get): Scope | undefined => {
  const userId = get(userAtom)?.id;
  return userId === undefined ? undefined : { userId, spaceId: get(joinedSpaceIdAtom) ?? undefined };
});

export const useScope = () => useAtomValue(scopeAtom);
export const currentScope = () => getDefaultStore().get(scopeAtom);

/** Names a scope in the keys of what the device stores. It holds the account's id, by which signing out finds them. */
export const ownerOf = ({ userId, spaceId }: Scope): string => (spaceId ? `${userId}@${spaceId}` : userId);

/** The present scope's name in stored keys. Undefined while signed out. */
export function useOwner(): string | undefined {
  const scope = useScope();
  return scope && ownerOf(scope);
}

export function scopeOfOwner(owner: string): Scope {
  const [userId = '', spaceId] = owner.split('@');
  return { userId, spaceId };
}
