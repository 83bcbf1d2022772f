import { getDefaultStore } from 'jotai';
import { atomWithStorage, createJSONStorage, RESET } from 'jotai/utils';
import { preferenceKeys, preferenceStorage } from '@/platform/storage';

const PREFIX = 'preference/';
const resets: (() => void)[] = [];

/** A small value that this device remembers, such as a filter. Declare it at the top of a module. */
export function preferenceAtom<Value>(name: string, initial: Value) {
  const storage = createJSONStorage<Value>(() => preferenceStorage);
  const preference = atomWithStorage(PREFIX + name, initial, storage, { getOnInit: true });
  resets.push(() => getDefaultStore().set(preference, RESET));
  return preference;
}

/** Includes those of screens that have not been loaded since the launch. */
export function forgetPreferences(): void {
  for (const reset of resets) reset();
  for (const key of preferenceKeys()) if (key.startsWith(PREFIX)) preferenceStorage.removeItem(key);
}
