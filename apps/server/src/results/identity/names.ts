import { nameWords } from '@swimtrack/core/names';
import { distance } from 'fastest-levenshtein';
import type { EntrantRow } from './entrant.ts';
import { familyWords } from './keys.ts';

/** `short` is a short or cut-off form (Alex, Alexandra); `near` is a letter off, as a typing slip or a twin is, or only an initial. */
export type Likeness = 'equal' | 'short' | 'near' | 'other';

const within = (few: string[], many: string[]) => few.length > 0 && few.every((word) => many.includes(word));
const isShortFor = (short: string, long: string) =>
  short.length >= 2 && long.length >= short.length + 2 && long.startsWith(short);

function wordLikeness(a: string, b: string): Likeness {
  if (a === b) return 'equal';
  if (isShortFor(a, b) || isShortFor(b, a)) return 'short';
  if (a.startsWith(b) || b.startsWith(a)) return 'near';
  return distance(a, b) <= (Math.min(a.length, b.length) > 6 ? 2 : 1) ? 'near' : 'other';
}

export function givenLikeness(a: EntrantRow, b: EntrantRow): Likeness {
  const [ours, theirs] = [nameWords(a.givenName), nameWords(b.givenName)];
  if (ours.join('') === theirs.join('')) return 'equal';
  const [first = '', second] = ours;
  const [theirFirst = '', theirSecond] = theirs;
  if (first === theirFirst) {
    // Twins can share a first word: Mary Kate and Mary Ann.
    return second && theirSecond && !second.startsWith(theirSecond) && !theirSecond.startsWith(second)
      ? 'other'
      : 'equal';
  }
  const goesBy = (entrant: EntrantRow, name: string) => nameWords(entrant.preferredName ?? '')[0] === name;
  return goesBy(a, theirFirst) || goesBy(b, first) ? 'equal' : wordLikeness(first, theirFirst);
}

export function familyLikeness(a: EntrantRow, b: EntrantRow): Likeness {
  const [ours, theirs] = [familyWords(a.familyName), familyWords(b.familyName)];
  return within(ours, theirs) || within(theirs, ours)
    ? 'equal'
    : wordLikeness(ours.join(''), theirs.join(''));
}

/** The same words, in any order and however they are divided into given and family name. */
export const haveSameWords = (a: EntrantRow, b: EntrantRow) =>
  nameWords(a.name).sort().join(' ') === nameWords(b.name).sort().join(' ');

/** Whether two names differ at most by being cut short, as printed results cut them. */
export const startAlike = (a: EntrantRow, b: EntrantRow) =>
  (['givenName', 'familyName'] as const).every((part) => {
    const [ours, theirs] = [nameWords(a[part]).join(''), nameWords(b[part]).join('')];
    return ours.startsWith(theirs) || theirs.startsWith(ours);
  });
