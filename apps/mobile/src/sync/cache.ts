import { API_VERSION } from '@swimtrack/api/endpoint';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { getDefaultStore } from 'jotai';
import { deviceStorage } from '@/platform/storage';
import { currentUser, lapsedUserAtom } from './session';
import { ownerOf, scopeOfOwner } from './space';

/** Answers stored for another version of the API are discarded. Unsent writes never are. */
const CACHE_VERSION = String(API_VERSION);
const PREFIX = 'query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Connectivity is ours to judge, and reconnecting refetches.
    queries: { networkMode: 'always', retry: false, staleTime: 5000, gcTime: 30 * 60_000 },
  },
});

/** The owner of what needs no account. */
export const PUBLIC = 'public';

const storageKeyOf = (queryHash: string) => `${PREFIX}-${queryHash}`;

const queryKeyOf = (storageKey: string): [owner: string, path: string] =>
  JSON.parse(storageKey.slice(PREFIX.length + 1));

const belongsHere = (owner: string) =>
  [PUBLIC, currentUser()?.id, getDefaultStore().get(lapsedUserAtom)?.id].includes(scopeOfOwner(owner).userId);

const STORED_AS = { prefix: PREFIX, buster: CACHE_VERSION, maxAge: Infinity };

/** Each query is stored apart and read when first needed, so a relaunch does not wait for a whole squad. */
export const persister = experimental_createQueryPersister({
  ...STORED_AS,
  storage: {
    ...deviceStorage,
    // An answer may arrive after its account has signed out.
    setItem: (key, value) => belongsHere(queryKeyOf(key)[0]) && deviceStorage.setItem(key, value),
  },
});

/** Reads some stored answers together, ahead of the screens that would ask for them one after another. */
export async function restoreAnswers(queryHashes: string[]): Promise<void> {
  const keys = queryHashes.map(storageKeyOf);
  const stored = await Promise.all(keys.map((key) => deviceStorage.getItem(key)));
  const entries = () =>
    keys.flatMap((key, at): [string, string][] => (stored[at] ? [[key, stored[at]]] : []));
  const storage = { ...deviceStorage, entries };
  await experimental_createQueryPersister({ ...STORED_AS, storage }).restoreQueries(queryClient);
}

async function removeStored(matches: (key: string) => boolean): Promise<number> {
  const keys = (await deviceStorage.keys()).filter(matches);
  await Promise.all(keys.map((key) => deviceStorage.removeItem(key)));
  return keys.length;
}

/** Removes the stored answers that are picked. Unsent writes stay. */
export const forgetStoredAnswers = (isPicked: (owner: string, path: string) => boolean) =>
  removeStored((key) => key.startsWith(`${PREFIX}-`) && isPicked(...queryKeyOf(key)));

/** Whatever is left of an account that is neither signed in nor expected back. */
export const forgetOtherAccounts = () => forgetStoredAnswers((owner) => !belongsHere(owner));

/** Removes what is held of any joined space but these. Says whether there was any. Unsent writes stay. */
export async function forgetOtherSpaces(userId: string, spaceIds: readonly string[]): Promise<boolean> {
  const kept = spaceIds.map((spaceId) => ownerOf({ userId, spaceId }));
  const isLeft = (key: string) => key.includes(`${userId}@`) && !kept.some((owner) => key.includes(owner));
  queryClient.removeQueries({ predicate: ({ queryHash }) => isLeft(queryHash) });
  return (await removeStored(isLeft)) > 0;
}

export async function forgetAccountData(userId: string): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => String(queryKey[0]).startsWith(userId) });
  await removeStored((key) => key.includes(userId));
}
