import { useEffect } from 'react';

/** Lets the screen finish drawing first. */
const START_MS = 300;
/** Short enough that a tap in the meantime is not kept waiting. */
const SLICE_MS = 8;

/** Runs steps whose results are remembered, a few at a time, so that the screen which needs them opens at once. */
export function useWorkAhead(steps: readonly (() => unknown)[] | undefined): void {
  useEffect(() => {
    if (!steps) return;
    let next = 0;
    const slice = () => {
      const until = performance.now() + SLICE_MS;
      do steps[next++]?.();
      while (next < steps.length && performance.now() < until);
      if (next < steps.length) timer = setTimeout(slice);
    };
    let timer = setTimeout(slice, START_MS);
    return () => clearTimeout(timer);
  }, [steps]);
}
