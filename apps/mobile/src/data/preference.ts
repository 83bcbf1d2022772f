import { atomWithStorage, createJSONStorage } from 'jotai/utils';
import { preferenceStorage } from '@/platform/storage';

/** A small value that this device remembers, such as a filter. Declare it at the top of a module. */
export const preferenceAtom = <Value>(name: string, initial: Value) =>
  atomWithStorage(`preference/${name}`, initial, createJSONStorage<Value>(() => preferenceStorage), { getOnInit: true });
