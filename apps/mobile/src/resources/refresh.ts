import { getHealth } from '@swimtrack/api/server-status';
import { focusManager, useQuery } from '@tanstack/react-query';
import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/platform/network-changes';
import { finishSignOut, keepSession } from './account';
import { forgetOtherAccounts, queryClient } from '@/sync/cache';
import { request } from '@/sync/client';
import { isOfflineAtom } from '@/sync/connectivity';
import { restoreOutbox, sendOutbox } from '@/sync/outbox';
import { pollSpace } from '@/sync/follow-space';
import { POLL_MS, useApi } from '@/sync/query';
import { useScope } from '@/sync/space';

export const useIsDemo = (): boolean => useApi(getHealth, {}, { offline: true }).data?.demo ?? false;

export async function refreshEverything(): Promise<void> {
  await sendOutbox();
  await queryClient.invalidateQueries();
}

const checkConnection = () => void request(getHealth, {}).catch(() => null);

function watchConnection(): () => void {
  const store = getDefaultStore();
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopWatchingNetwork = onNetworkChange(checkConnection);
  const stopWatchingServer = store.sub(isOfflineAtom, () => {
    if (!store.get(isOfflineAtom)) void Promise.all([keepSession(), refreshEverything()]);
  });
  checkConnection();
  void keepSession();
  return () => {
    foreground.remove();
    stopWatchingNetwork();
    stopWatchingServer();
  };
}

/** Keeps the device and the server in step for as long as the app runs. */
export function useSync(): void {
  const scope = useScope();
  const userId = scope?.userId;
  // The poll is what notices that the server has gone, and that it is back.
  const { dataUpdatedAt: lastAnswerAt } = useApi(getHealth, {}, { offline: true, poll: true });
  useQuery({
    queryKey: ['space-poll', scope],
    queryFn: () => pollSpace().then(() => null),
    refetchInterval: POLL_MS,
    // With no data it would count as loading, and hold up the work that waits for the first screen.
    initialData: null,
    initialDataUpdatedAt: 0,
    notifyOnChangeProps: [],
  });

  useEffect(() => void restoreOutbox(userId), [userId]);
  useEffect(() => void forgetOtherAccounts(), [userId]);
  useEffect(() => void Promise.all([sendOutbox(), finishSignOut()]), [lastAnswerAt]);
  useEffect(() => watchConnection(), []);
}
