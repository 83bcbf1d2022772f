import { Children, useDeferredValue, type ReactNode } from 'react';

/** Draws at once the `first` children, enough to fill a screen, and the rest without holding up a tap. */
export function Gradually({ first, children }: { first: number; children: ReactNode }) {
  const isComplete = useDeferredValue(true, false);
  return Children.toArray(children).slice(0, isComplete ? undefined : first);
}
