import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/platform/storage';

/** Raise when a response changes shape. It discards the offline copy, never unsent writes. */
const CACHE_VERSION = '1';
const PREFIX = 'query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Connectivity is ours to judge, and reconnecting refetches.
    queries: { networkMode: 'always', retry: false, staleTime: 5000, gcTime: 30 * 60_000 },
  },
});

/** Each query is stored apart and read when first needed, so a relaunch does not wait for a whole squad. */
export const persister = experimental_createQueryPersister({
  storage: deviceStorage,
  prefix: PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
});

async function removeStored(matches: (key: string) => boolean): Promise<void> {
  await Promise.all((await deviceStorage.keys()).filter(matches).map((key) => deviceStorage.removeItem(key)));
}

/** Removes the account's stored answers, or those whose path is picked. Unsent writes stay. */
export function forgetStoredAnswers(userId: string, isPicked: (path: string) => boolean = () => true) {
  return removeStored((key) => {
    const [owner, path] = key.startsWith(`${PREFIX}-`) ? JSON.parse(key.slice(PREFIX.length + 1)) : [];
    return owner === userId && isPicked(path);
  });
}

export async function forgetAccountData(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [userId] });
  await removeStored((key) => key.includes(userId));
}
