import { atom, useAtom } from 'jotai';
import { useEffect, useId, useState } from 'react';
import { Platform } from 'react-native';

/** Time for iOS to finish dismissing the sheet before. */
const DISMISSAL_MS = 150;

const queueAtom = atom<string[]>([]);

/**
 * Whether a sheet may show yet. iOS refuses one while another is open or closing, and never tries again, so
 * there they take turns. A sheet must therefore close before it waits on another.
 */
export function useSheetTurn(): boolean {
  const id = useId();
  const [queue, setQueue] = useAtom(queueAtom);
  const [isWaiting, setWaiting] = useState(Platform.OS === 'ios' && queue.length > 0);
  const isDue = isWaiting && queue[0] === id;

  useEffect(() => {
    setQueue((ids) => [...ids, id]);
    return () => setQueue((ids) => ids.filter((other) => other !== id));
  }, [id, setQueue]);

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => setWaiting(false), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isDue]);

  return !isWaiting;
}
