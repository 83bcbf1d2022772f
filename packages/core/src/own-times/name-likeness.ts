import { nameWords } from '../names.ts';

export interface NameParts {
  given: string;
  /** Every later word: middle names and the family name. */
  rest: string[];
}

const SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);

export function nameParts(name: string): NameParts {
  const [given = '', ...rest] = nameWords(name);
  return { given, rest: rest.filter((word) => !SUFFIXES.has(word)) };
}

const oneStartsOther = (a: string, b: string) => a.startsWith(b) || b.startsWith(a);

/** One letter changed, added or left out. */
function isSlip(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const [restA, restB] = [a.slice(at + 1), b.slice(at + 1)];
  return restA === restB || restA === b.slice(at) || restB === a.slice(at);
}

const isClose = (a: string, b: string) =>
  Math.min(a.length, b.length) >= 3 && (oneStartsOther(a, b) || isSlip(a, b));

/**
 * - `same`: apart from case, accents, spaces and a middle name that only one gives.
 * - `close`: shortened, cut off, misspelt or incomplete, as "Leo" and "Leonard".
 * - `family`: the family name alone, as a nickname or a twin has.
 */
export function nameLikeness(a: NameParts, b: NameParts): 'same' | 'close' | 'family' | null {
  const [ours, theirs] = [a.rest.at(-1), b.rest.at(-1)];
  if (a.given + a.rest.join('') === b.given + b.rest.join('')) return 'same';
  if (!ours || !theirs) return isClose(a.given, b.given) || a.given === b.given ? 'close' : null;
  if (a.given === b.given && ours === theirs) {
    // Twins can share a first word: Mary Kate and Mary Ann.
    return oneStartsOther(a.rest.slice(0, -1).join(''), b.rest.slice(0, -1).join('')) ? 'same' : 'close';
  }
  const sharesFamily = a.rest.includes(theirs) || b.rest.includes(ours);
  const isGivenClose = oneStartsOther(a.given, b.given) || isClose(a.given, b.given);
  if (isGivenClose && (sharesFamily || isClose(ours, theirs))) return 'close';
  return sharesFamily ? 'family' : null;
}
