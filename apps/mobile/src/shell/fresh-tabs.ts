import { useNavigation } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { lapsedUserAtom, useUser } from '@/sync/session';
import { joinedSpaceIdAtom, ownerOf } from '@/sync/space';

/** Starts the tabs again when an account leaves the device or changes space, so that no earlier screen stays open. */
export function useFreshTabs(): void {
  const navigation = useNavigation();
  const lapsedUser = useAtomValue(lapsedUserAtom);
  const userId = (useUser() ?? lapsedUser)?.id;
  const spaceId = useAtomValue(joinedSpaceIdAtom) ?? undefined;
  const owner = userId && ownerOf({ userId, spaceId });
  const lastOwner = useRef(owner);
  useEffect(() => {
    const hasLeft = lastOwner.current !== undefined && lastOwner.current !== owner;
    lastOwner.current = owner;
    // The index route redirects home. `target` replaces the tabs rather than the screen on top, such as Account.
    if (hasLeft)
      navigation.dispatch({
        type: 'REPLACE',
        payload: { name: 'index' },
        target: navigation.getState()?.key,
      });
  }, [owner, navigation]);
}
