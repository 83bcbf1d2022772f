import { dateOf } from '@swimtrack/core/calendar';
import { atom, useAtomValue } from 'jotai';

const todayAtom = atom(dateOf(Date.now()));

todayAtom.onMount = (setToday) => {
  const update = () => setToday(dateOf(Date.now()));
  const timer = setInterval(update, 60_000);
  update();
  return () => clearInterval(timer);
};

/** The date to pass to the sport's rules. It moves on at midnight, as a birthday does. */
export const useToday = (): string => useAtomValue(todayAtom);
