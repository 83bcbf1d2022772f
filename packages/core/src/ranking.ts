import { ageRangeOn, birthWindow } from './age.ts';
import { AGE_GROUPS, ageGroupOf, bandName, parseBand } from './age-group.ts';
import { formatCount } from './numbers.ts';

/** Widest first. */
export const SCOPES = ['national', 'zone', 'lsc', 'team'] as const;
export type Scope = (typeof SCOPES)[number];

export const SCOPE_NAMES: Record<Scope, string> = {
  national: 'National',
  zone: 'Zone',
  lsc: 'LSC',
  team: 'Team',
};

export const UNKNOWN_AGE = 'Age unknown';

export const AGE_GROUP_NAMES = AGE_GROUPS.map(bandName);

/** "10U" and "10 & Under" are both "10 & under". Text that is no age band stands for itself. */
export function usualBandName(text: string): string {
  const band = parseBand(text);
  return band ? bandName(band) : text;
}

/**
 * The age group in which a swim is ranked. With no age on the swim, the birth year decides; where that leaves
 * two groups, the one stated for the swimmer does, and otherwise nothing is guessed.
 */
export function rankedAgeGroup(
  swim: { age: number | null; date: string },
  swimmer: { birthYear: number | null; ageGroup: string | null },
): string {
  if (swim.age !== null) return bandName(ageGroupOf(swim.age));
  const stated = usualBandName(swimmer.ageGroup ?? '');
  const born = birthWindow({ birthYear: swimmer.birthYear });
  if (!born) return AGE_GROUP_NAMES.includes(stated) ? stated : UNKNOWN_AGE;
  const { min, max } = ageRangeOn(born, swim.date);
  const [younger, older] = [bandName(ageGroupOf(min)), bandName(ageGroupOf(max))];
  if (younger === older) return younger;
  return stated === younger || stated === older ? stated : UNKNOWN_AGE;
}

/** The whole percentage of a field that a place is not behind: 3rd of 41 is the 92nd percentile, the top 8%. */
export const percentileOf = (rank: number, of: number): number => Math.floor((100 * (of - rank)) / of);

const SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "1,203rd". */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return formatCount(place) + (SUFFIXES[isTeen ? 0 : place % 10] ?? 'th');
}
