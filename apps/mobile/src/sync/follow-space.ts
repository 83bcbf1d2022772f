import { ApiError } from '@swimtrack/api/errors';
import { getRevision, listSpaces } from '@swimtrack/api/spaces';
import { getDefaultStore } from 'jotai';
import { toast } from '@/ui/toast';
import { forgetOtherSpaces, queryClient } from './cache';
import { forgetAnswers, request } from './client';
import { outboxAtom, refreshAccount } from './outbox';
import { requestAll } from './query';
import { currentScope, joinedSpaceIdAtom, ownerOf, type Scope } from './space';

const store = getDefaultStore();

/**
 * Asks which spaces the account is in. It leaves one that it has been removed from, clears the device's copy of any
 * such, and moves someone who has nothing of their own into the space that they joined.
 */
export async function settleSpaces(): Promise<void> {
  const scope = currentScope();
  const spaces = await requestAll(listSpaces, {});
  if (!scope || scope !== currentScope()) return;
  const joinedIds = spaces.filter(({ isOwner }) => !isOwner).map(({ id }) => id);
  const hasOwn =
    !spaces.some(({ unused }) => unused) || store.get(outboxAtom).some(({ call }) => !call.spaceId);
  const staying = joinedIds.find((id) => id === scope.spaceId);
  const shownId = staying ?? (hasOwn ? undefined : joinedIds[0]);
  if (shownId !== scope.spaceId) store.set(joinedSpaceIdAtom, shownId ?? null);
  if (await forgetOtherSpaces(scope.userId, joinedIds)) forgetAnswers();
}

/** The last revision after which everything was fetched. */
let fetchedAt: string | undefined;

const isLasting = (error: Error) =>
  error instanceof ApiError && !['internal', 'unavailable'].includes(error.code);

const hasFailures = (scope: Scope) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [ownerOf(scope)], type: 'active' })
    .some(({ state }) => state.error !== null && !isLasting(state.error));

/** One poll: asks for the space's revision, and fetches its lists again if that has changed. */
export async function pollSpace(): Promise<void> {
  const scope = currentScope();
  if (!scope) return;
  try {
    const revision = `${ownerOf(scope)} ${(await request(getRevision, {}, scope)).revision}`;
    if (revision === fetchedAt) return;
    await Promise.all([refreshAccount(scope.userId), settleSpaces()]);
    fetchedAt = hasFailures(scope) ? undefined : revision;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_member') || scope !== currentScope()) throw error;
    await settleSpaces();
    toast('Those swimmers are no longer shared with you, and have been removed from this device.');
  }
}
