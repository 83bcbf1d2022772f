import { dateOf } from '@swimtrack/core/calendar';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

const nowAtom = atom(Date.now());

nowAtom.onMount = (setNow) => {
  const update = () => setNow(Date.now());
  const timer = setInterval(update, 60_000);
  update();
  return () => clearInterval(timer);
};

const todayAtom = atom((get) => dateOf(get(nowAtom)));

/** Today's date, which moves on at midnight. */
export const useToday = (): string => useAtomValue(todayAtom);

/** Whether a moment has passed, to the minute. */
export const useIsPast = (time: number): boolean =>
  useAtomValue(useMemo(() => atom((get) => get(nowAtom) > time), [time]));
