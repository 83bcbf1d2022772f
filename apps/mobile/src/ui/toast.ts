import { atom, getDefaultStore } from 'jotai';

/** A message that `Toasts` has yet to show. On the web, its code arrives after the first screen. */
export const toastAtom = atom<string | null>(null);

export const toast = (message: string): void => getDefaultStore().set(toastAtom, message);
