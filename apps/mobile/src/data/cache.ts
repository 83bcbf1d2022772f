import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/platform/storage';

/** Raise when a response changes shape. It discards the offline copy, never unsent writes. */
const CACHE_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Connectivity is ours to judge, and reconnecting refetches.
    queries: { networkMode: 'always', retry: false, staleTime: 5000, gcTime: 30 * 60_000 },
  },
});

/** Each query is stored apart and read when first needed, so a relaunch does not wait for a whole squad. */
export const persister = experimental_createQueryPersister({
  storage: deviceStorage,
  prefix: 'query',
  buster: CACHE_VERSION,
  maxAge: Infinity,
});

export async function forgetAccountData(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [userId] });
  const keys = await deviceStorage.keys();
  await Promise.all(keys.filter((key) => key.includes(userId)).map((key) => deviceStorage.removeItem(key)));
}
