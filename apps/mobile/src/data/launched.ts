import { useEffect, useState } from 'react';
import { queryClient } from './cache';

const CHECK_MS = 100;
/** With a weak signal, something that is not on the device may load for a long time. */
const MOST_CHECKS = 30;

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
      setLaunched(true);
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  return hasLaunched;
}
