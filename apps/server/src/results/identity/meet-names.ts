import { plainName } from './keys.ts';

export const meetKey = (name: string) => plainName(name).replaceAll(' ', '');

// SDIF and USA Swimming's reports cut a name at 30 characters and HY3 at 45. The last may have been spaces.
const CUT_OFF_LENGTHS = new Set([28, 29, 30, 43, 44, 45]);

export const isCutFrom = (short: string, long: string) =>
  CUT_OFF_LENGTHS.has(short.length) && long.length > short.length && meetKey(long).startsWith(meetKey(short));

export const areNamedAlike = (a: string, b: string) =>
  meetKey(a) === meetKey(b) || isCutFrom(a, b) || isCutFrom(b, a);
