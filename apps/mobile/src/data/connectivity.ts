import { dateOf } from '@swimtrack/core/calendar';
import { atom, getDefaultStore } from 'jotai';
import { preferenceAtom } from './preference';

/** Judged by whether our server answers, since a pool's Wi-Fi can be connected and lead nowhere. */
export const isOfflineAtom = atom(false);

export const lastContactAtom = preferenceAtom<string | null>('last-contact', null);

export function noteContact(reached: boolean): void {
  const store = getDefaultStore();
  const today = dateOf(Date.now());
  store.set(isOfflineAtom, !reached);
  if (reached && store.get(lastContactAtom) !== today) store.set(lastContactAtom, today);
}
