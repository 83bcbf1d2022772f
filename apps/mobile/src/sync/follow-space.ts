import { ApiError } from '@swimtrack/api/errors';
import { getRevision, listSpaces, type SpaceSummary } from '@swimtrack/api/spaces';
import { getDefaultStore } from 'jotai';
import { toast } from '@/ui/toast';
import { forgetStoredAnswers, queryClient } from './cache';
import { forgetAnswers, request } from './client';
import { refreshAccount } from './outbox';
import { requestAll } from './query';
import { currentUser } from './session';
import { currentScope, joinedSpaceIdAtom, ownerOf, scopeOfOwner, type Scope } from './space';

const store = getDefaultStore();

/** Removes the device's copy of each space that the account is no longer in, and leaves it if it is on screen. */
export async function keepOnlySpaces(userId: string, spaces: readonly SpaceSummary[]): Promise<void> {
  if (userId !== currentUser()?.id) return;
  const isLeft = (spaceId?: string | null) => Boolean(spaceId) && !spaces.some(({ id }) => id === spaceId);
  const isStale = (owner: string) => owner.startsWith(userId) && isLeft(scopeOfOwner(owner).spaceId);
  if (isLeft(store.get(joinedSpaceIdAtom))) store.set(joinedSpaceIdAtom, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => isStale(String(queryKey[0])) });
  await forgetStoredAnswers(isStale);
}

/** The last revision after which everything was fetched. */
let fetchedAt: string | undefined;

const hasFailures = (scope: Scope) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [ownerOf(scope)], type: 'active' })
    .some(({ state }) => state.error !== null && !isLasting(state.error));

const isLasting = (error: Error) =>
  error instanceof ApiError && !['internal', 'unavailable'].includes(error.code);

/** One poll: asks for the space's revision, and fetches its lists again if that has changed. */
export async function pollSpace(): Promise<void> {
  const scope = currentScope();
  if (!scope) return;
  try {
    const revision = `${ownerOf(scope)} ${(await request(getRevision, {}, scope)).revision}`;
    if (revision === fetchedAt) return;
    await refreshAccount(scope.userId);
    fetchedAt = hasFailures(scope) ? undefined : revision;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_member')) throw error;
    await keepOnlySpaces(scope.userId, await requestAll(listSpaces, {}));
    forgetAnswers();
    toast('Those swimmers are no longer shared with you, and have been removed from this device.');
  }
}
