import { plainName } from './keys.ts';

export const meetKey = (name: string) => plainName(name).replaceAll(' ', '');

// SDIF and USA Swimming's reports cut a name at 30 characters and HY3 at 45. The last may have been spaces.
const CUT_OFF_LENGTHS = new Set([28, 29, 30, 43, 44, 45]);

export const isCutFrom = (short: string, long: string) =>
  CUT_OFF_LENGTHS.has(short.length) && long.length > short.length && meetKey(long).startsWith(meetKey(short));

export const areNamedAlike = (a: string, b: string) =>
  meetKey(a) === meetKey(b) || isCutFrom(a, b) || isCutFrom(b, a);

/** Gives a way to find the meets named like a name, which stays quick among the thousands that a sheet can hold. */
export function indexByName<Meet extends { name: string }>(meets: Meet[]): (name: string) => Meet[] {
  const byKey = Map.groupBy(meets, ({ name }) => meetKey(name));
  const keys = [...byKey.keys()];
  const cutKeyLengths = new Set(
    meets.flatMap(({ name }) => (CUT_OFF_LENGTHS.has(name.length) ? meetKey(name).length : [])),
  );
  return (name) => {
    if (meets.length === 0) return [];
    const key = meetKey(name);
    const shorter = [...cutKeyLengths].map((length) => key.slice(0, length));
    const longer = CUT_OFF_LENGTHS.has(name.length) ? keys.filter((other) => other.startsWith(key)) : [];
    const found = [...new Set([key, ...shorter, ...longer])].flatMap((other) => byKey.get(other) ?? []);
    return found.filter((meet) => areNamedAlike(name, meet.name));
  };
}
