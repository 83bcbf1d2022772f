import { atom, getDefaultStore } from 'jotai';

/** Why the upgrade sheet is open; null while it is closed. */
export const upgradeReasonAtom = atom<string | null>(null);

export const offerUpgrade = (reason: string): void => getDefaultStore().set(upgradeReasonAtom, reason);
