import { getDefaultStore } from 'jotai';
import { preferenceAtom } from '@/sync/preference';

const isNewAccountAtom = preferenceAtom('new-account', false);

export const noteSignUp = (): void => getDefaultStore().set(isNewAccountAtom, true);

/** True once after a sign-up. */
export function takeSignUp(): boolean {
  const isNew = getDefaultStore().get(isNewAccountAtom);
  if (isNew) getDefaultStore().set(isNewAccountAtom, false);
  return isNew;
}
