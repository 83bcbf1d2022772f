import type { EntrantTeam } from '@swimtrack/formats/batch';
import type { Row } from '../../db/tables.ts';
import { plainName } from './keys.ts';

export type ComparableTeam = Pick<Row<'teams'>, 'code' | 'lsc' | 'nameKey'>;

/** Tells one way of writing a team from every other. */
export const teamText = ({ code, name, lsc }: EntrantTeam) => `${code}\0${name}\0${lsc}`;

/** National championships put "US" where the LSC belongs. */
export const lscOf = (lsc: string | null) => (lsc === 'US' ? null : lsc);

export const comparableTeam = ({ code, name, lsc }: EntrantTeam): ComparableTeam => ({
  code: code?.toUpperCase() ?? null,
  lsc: lscOf(lsc),
  nameKey: plainName(name),
});

/** Printed results cut a team's name to fit, though never shorter than this. */
export const SHORTEST_CUT = 10;
const SHORTEST_CUT_BETWEEN_WORDS = 25;

/** "Otter Swim Cl" is cut from "Otter Swim Club". "Lincoln High" may be the whole of another name than "Lincoln High North". */
export const isCutFrom = (short: string, long: string) =>
  short.length >= SHORTEST_CUT &&
  long.length > short.length &&
  long.startsWith(short) &&
  (short.length >= SHORTEST_CUT_BETWEEN_WORDS || /\p{L}/u.test(long.charAt(short.length)));

const COMMON_WORDS = new Set(['of', 'the', 'inc', 'swim', 'swimming', 'team', 'club', 'aquatic', 'aquatics']);

/** Whether each telling word of one name is in the other: whole, shortened ("Univ") or as initials ("HS"). */
function hasWordsOf(name: string, other: string): boolean {
  const words = name.split(' ').filter((word) => word !== 'of');
  const initials = words.map((word) => word[0]).join('');
  return other
    .split(' ')
    .filter((word) => !COMMON_WORDS.has(word))
    .every(
      (word) =>
        initials.includes(word) ||
        words.some((own) => own.startsWith(word) || (own.length > 3 && word.startsWith(own))),
    );
}

const isSchoolAndClub = (a: string, b: string) => /\b(school|hs)\b/.test(a) && /\bclub\b/.test(b);

/**
 * A code alone is not enough: Lakeside High and Lincoln High are both LHS. Under one code, "Tennessee",
 * "University of Tennessee" and "Tennessee, University of, Knox" are one team.
 */
export function isSameTeam(a: ComparableTeam, b: ComparableTeam): boolean {
  const [ourLsc, theirLsc] = [lscOf(a.lsc), lscOf(b.lsc)];
  if (ourLsc && theirLsc && ourLsc !== theirLsc) return false;
  const [ours, theirs] = [a.nameKey ?? '', b.nameKey ?? ''];
  const [short, long] = ours.length <= theirs.length ? [ours, theirs] : [theirs, ours];
  if (a.code && a.code === b.code) {
    if (isSchoolAndClub(short, long) || isSchoolAndClub(long, short)) return false;
    return short === a.code.toLowerCase() || hasWordsOf(long, short) || hasWordsOf(short, long);
  }
  const sameName = short === long || isCutFrom(short, long);
  if (a.code && b.code) return sameName && !!ourLsc && ourLsc === theirLsc;
  // A sheet may give a team's code where its name would be.
  return sameName || a.nameKey === b.code?.toLowerCase() || b.nameKey === a.code?.toLowerCase();
}
