import { useNavigation } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { lapsedUserAtom, useUser } from '@/sync/session';

/** Starts the tabs again when an account leaves the device, so that the next finds none of its screens open. */
export function useFreshTabs(): void {
  const navigation = useNavigation();
  const lapsedUser = useAtomValue(lapsedUserAtom);
  const accountId = (useUser() ?? lapsedUser)?.id;
  const lastId = useRef(accountId);
  useEffect(() => {
    const hasLeft = lastId.current !== undefined && lastId.current !== accountId;
    lastId.current = accountId;
    // The index route redirects home. `target` replaces the tabs rather than the screen on top, such as Account.
    if (hasLeft)
      navigation.dispatch({
        type: 'REPLACE',
        payload: { name: 'index' },
        target: navigation.getState()?.key,
      });
  }, [accountId, navigation]);
}
