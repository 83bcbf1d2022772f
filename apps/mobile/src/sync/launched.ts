import { getDefaultStore } from 'jotai';
import { useEffect, useState } from 'react';
import { queryClient, restoreAnswers } from './cache';
import { readOutbox } from './outbox';
import { preferenceAtom } from './preference';
import { currentUser } from './session';

const CHECK_MS = 100;
/** With a weak signal, something that is not on the device may load for a long time. */
const MOST_CHECKS = 30;

/** Enough for a screenful of swimmers, and not for a squad. */
const MOST_RESTORED = 30;

/** What the last launch's first screen read from the device. Most launches land on the same one. */
const firstQueriesAtom = preferenceAtom<string[]>('first-queries', []);

function noteFirstQueries(): void {
  const stored = queryClient.getQueryCache().findAll({
    predicate: (query) => query.getObserversCount() > 0 && query.options.persister !== undefined,
  });
  getDefaultStore().set(
    firstQueriesAtom,
    stored.slice(0, MOST_RESTORED).map(({ queryHash }) => queryHash),
  );
}

/** With the unsent writes, since a list without them would be out of date. */
export async function restoreFirstScreen(): Promise<void> {
  const userId = currentUser()?.id;
  await Promise.all([userId && readOutbox(userId), restoreAnswers(getDefaultStore().get(firstQueriesAtom))]);
}

const isLoading = () => queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;

/** True once the first screen has its data, so that work for later does not hold it up. */
export function useHasLaunched(): boolean {
  const [hasLaunched, setLaunched] = useState(false);
  useEffect(() => {
    let [checks, quietChecks] = [0, 0];
    const timer = setInterval(() => {
      // One answer often leads to another question, so one quiet moment is not enough.
      quietChecks = isLoading() ? 0 : quietChecks + 1;
      if (quietChecks < 2 && ++checks < MOST_CHECKS) return;
      clearInterval(timer);
      noteFirstQueries();
      setLaunched(true);
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  return hasLaunched;
}
