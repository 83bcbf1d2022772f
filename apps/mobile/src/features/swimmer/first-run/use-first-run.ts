import { router, useFocusEffect } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { useCallback } from 'react';
import { takeSignUp } from '@/resources/first-run';
import { openingAtom } from '@/resources/opening';

/**
 * Starts the first run when a new account first sees an empty Swimmers tab. So whoever signed up in the middle of
 * something, such as starring a table or opening a file, finishes that.
 */
export function useFirstRun(hasSwimmers: boolean): void {
  useFocusEffect(
    useCallback(() => {
      const isOpeningFile = getDefaultStore().get(openingAtom) !== null;
      if (takeSignUp() && !hasSwimmers && !isOpeningFile) router.push('/swimmers/welcome');
    }, [hasSwimmers]),
  );
}
