import { useId } from 'react';

const DOUBLE_TAP_MS = 500;

let lastTap: { control: string; at: number } | null = null;

/** Anything else that the user does shows that the next tap is meant. */
export function forgetLastTap(): void {
  lastTap = null;
}

/** Gives a function that says whether a tap on this control is meant, and not the second of a double tap. */
export function useIsSingleTap(): () => boolean {
  const control = useId();
  return () => {
    const at = performance.now();
    if (lastTap?.control === control && at - lastTap.at < DOUBLE_TAP_MS) return false;
    lastTap = { control, at };
    return true;
  };
}
