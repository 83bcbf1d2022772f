import { DAY_MS } from '@swimtrack/core/calendar';
import { distance } from 'fastest-levenshtein';
import type { EntrantRow } from './entrant.ts';
import { idKind } from './keys.ts';
import { familyLikeness, givenLikeness, haveSameWords, type Likeness } from './names.ts';

/**
 * Whether two entrants are one swimmer, weakest first. `namesake` is a like name with facts that differ.
 * Only `likely` and above join them; `unsure` pairs are listed for the operator.
 */
export const VERDICT = { unrelated: 0, namesake: 1, unsure: 2, likely: 3, sure: 4, sameId: 5 } as const;
export type Verdict = (typeof VERDICT)[keyof typeof VERDICT];

interface Facts {
  given: Likeness;
  family: Likeness;
  /** `strained`: the ages fit only if one is a year off, as with 10 in March and 12 in April. */
  birth: 'same' | 'fits' | 'strained' | 'differs';
}

const YEAR_MS = 365 * DAY_MS;

export function compareBirths(a: EntrantRow, b: EntrantRow): Facts['birth'] {
  if (!a.bornFrom || !a.bornTo || !b.bornFrom || !b.bornTo) return 'fits';
  if (a.birthKey && b.birthKey) return a.bornFrom === b.bornFrom ? 'same' : 'differs';
  const gap = Math.max(
    Date.parse(a.bornFrom) - Date.parse(b.bornTo),
    Date.parse(b.bornFrom) - Date.parse(a.bornTo),
  );
  const isByAge = (entrant: EntrantRow) => !entrant.birthKey && !entrant.birthYear;
  if (!isByAge(a) && !isByAge(b)) return gap > 0 ? 'differs' : 'fits';
  // A file may take ages on another day of the season than it says, as summer leagues do on 1 June.
  if (gap <= YEAR_MS / 2) return 'fits';
  return gap <= YEAR_MS ? 'strained' : 'differs';
}

const isAlike = (likeness: Likeness) => likeness === 'equal' || likeness === 'short';

function underOneId(
  a: EntrantRow,
  b: EntrantRow,
  kind: ReturnType<typeof idKind>,
  { given, family, birth }: Facts,
): Verdict {
  if (a.sex !== b.sex)
    return given === 'equal' && family === 'equal' && birth !== 'differs' ? VERDICT.sameId : VERDICT.unsure;
  // An old id is made of the birthday and the name's first letters, which twins can share.
  const givenFits = isAlike(given) || (given === 'near' && kind !== 'old');
  if (givenFits && family !== 'other') return VERDICT.sameId;
  if (isAlike(given) && (birth === 'same' || (birth !== 'differs' && kind === 'new'))) return VERDICT.sameId;
  const couldBeTwins = kind === 'old' && a.nameKey.slice(0, 3) === b.nameKey.slice(0, 3);
  if (family === 'equal' && birth === 'same' && !couldBeTwins) return VERDICT.sure;
  const isVouchedFor = kind === 'new' || (kind === 'other' && a.teamId === b.teamId);
  if ((family === 'equal' || given === 'equal') && birth === 'fits' && isVouchedFor) return VERDICT.likely;
  // Other bodies' ids are unique only within the body.
  return kind === 'other' && family === 'other' && given === 'other' ? VERDICT.unrelated : VERDICT.unsure;
}

const isSlip = (a: string | null, b: string | null) =>
  !!a && !!b && (distance(a, b) <= 1 || a === `${b.slice(0, 4)}-${b.slice(8)}-${b.slice(5, 7)}`);

function withoutOneId(a: EntrantRow, b: EntrantRow, { given, family, birth }: Facts): Verdict {
  const kind = a.idKey && b.idKey && idKind(a.idKey) === idKind(b.idKey) ? idKind(a.idKey) : null;
  const sameTeam = a.teamId === b.teamId && (a.teamId !== null || a.lsc === b.lsc);
  const initialsDiffer = !!a.middleInitial && !!b.middleInitial && a.middleInitial !== b.middleInitial;
  const sameName = given === 'equal' && family === 'equal';

  if (birth === 'same' && (family === 'equal' || (given === 'equal' && family !== 'other'))) {
    if (a.sex !== b.sex) return sameName ? VERDICT.unsure : VERDICT.namesake;
    if (kind === 'new' || initialsDiffer) return sameName ? VERDICT.unsure : VERDICT.namesake;
    if (!isAlike(given)) return kind ? VERDICT.namesake : VERDICT.unsure;
    return sameName ? VERDICT.sure : VERDICT.likely;
  }
  if (given === 'other' || family === 'other' || (given !== 'equal' && family !== 'equal'))
    return VERDICT.unrelated;
  if (a.sex !== b.sex || kind === 'new' || initialsDiffer) return VERDICT.namesake;
  if (birth === 'differs') {
    return sameName && sameTeam && !kind && isSlip(a.birthDate, b.birthDate)
      ? VERDICT.unsure
      : VERDICT.namesake;
  }
  if (!sameName) return sameTeam ? VERDICT.unsure : VERDICT.namesake;
  return sameTeam && !kind && birth === 'fits' ? VERDICT.likely : VERDICT.unsure;
}

export function compareEntrants(a: EntrantRow, b: EntrantRow): Verdict {
  const birth = compareBirths(a, b);
  const isSameName = a.name === b.name || ((a.idKey === b.idKey || birth === 'same') && haveSameWords(a, b));
  const facts: Facts = isSameName
    ? { given: 'equal', family: 'equal', birth }
    : { given: givenLikeness(a, b), family: familyLikeness(a, b), birth };
  return a.idKey && a.idKey === b.idKey
    ? underOneId(a, b, idKind(a.idKey), facts)
    : withoutOneId(a, b, facts);
}

/**
 * Compares all the ways in which two swimmers were written. A match on name and club alone does not stand
 * against a birth date or an id that differs in another of them.
 */
export function compareSwimmers(ours: EntrantRow[], theirs: EntrantRow[]): Verdict {
  const verdicts = ours.flatMap((a) => theirs.map((b) => compareEntrants(a, b)));
  const best = verdicts.reduce<Verdict>((a, b) => (a > b ? a : b), VERDICT.unrelated);
  if (best === VERDICT.sameId || best < VERDICT.unsure) return best;
  const isContradicted = best < VERDICT.sure && verdicts.includes(VERDICT.namesake);
  if (isContradicted) return best === VERDICT.likely ? VERDICT.unsure : VERDICT.namesake;
  return haveOtherNewIds(ours, theirs) ? VERDICT.unsure : best;
}

/** Whether something on record says that two swimmers are two. */
export const contradict = (ours: EntrantRow[], theirs: EntrantRow[]): boolean =>
  haveOtherNewIds(ours, theirs) ||
  ours.some((a) => theirs.some((b) => compareEntrants(a, b) === VERDICT.namesake));

export function haveOtherNewIds(ours: EntrantRow[], theirs: EntrantRow[]): boolean {
  const newIds = (entrants: EntrantRow[]) =>
    entrants.flatMap(({ idKey }) => (idKey && idKind(idKey) === 'new' ? idKey : []));
  const [a, b] = [newIds(ours), newIds(theirs)];
  return a.length > 0 && b.length > 0 && !a.some((id) => b.includes(id));
}
