import { dateOf } from '@swimtrack/core/calendar';
import { atom, getDefaultStore } from 'jotai';
import { preferenceAtom } from './preference';

const store = getDefaultStore();

/** Judged by whether our server answers, since a pool's Wi-Fi can be connected and lead nowhere. */
export const isOfflineAtom = atom(false);

export const lastContactAtom = preferenceAtom<string | null>('last-contact', null);

let callsStarted = 0;
let latestJudged = 0;

/** Gives a function to report the call's outcome. A call that outlasts a later one no longer says anything. */
export function startContact(): (reached: boolean) => void {
  const call = ++callsStarted;
  return (reached) => {
    if (call < latestJudged) return;
    latestJudged = call;
    store.set(isOfflineAtom, !reached);
    const today = dateOf(Date.now());
    if (reached && store.get(lastContactAtom) !== today) store.set(lastContactAtom, today);
  };
}
