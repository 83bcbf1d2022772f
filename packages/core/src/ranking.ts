import { ageRangeOn, birthWindow } from './age.ts';
import { AGE_GROUPS, ageGroupOf, bandName, parseBand } from './age-group.ts';
import { formatCount } from './numbers.ts';
import { seasonOf } from './season.ts';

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
 * The age group in which a swim is ranked. With no age on the swim, the birth year decides. Where that leaves a
 * choice, the group stated for the swimmer settles it, but only in their latest season: they were younger before.
 */
export function rankedAgeGroup(
  swim: { age: number | null; date: string },
  swimmer: { birthYear: number | null; ageGroup: string | null; latestSeason: string },
): string {
  if (swim.age !== null) return bandName(ageGroupOf(swim.age));
  const born = birthWindow({ birthYear: swimmer.birthYear });
  const ages = born && ageRangeOn(born, swim.date);
  const possible = ages ? [ages.min, ages.max].map((age) => bandName(ageGroupOf(age))) : AGE_GROUP_NAMES;
  const [youngest = UNKNOWN_AGE] = possible;
  const stated = usualBandName(swimmer.ageGroup ?? '');
  if (youngest === possible.at(-1) || youngest === stated) return youngest;
  return possible.includes(stated) && seasonOf(swim.date) === swimmer.latestSeason ? stated : UNKNOWN_AGE;
}

/** The whole percentage of a field that a place is not behind: 3rd of 41 is the 92nd percentile, the top 8%. */
export const percentileOf = (rank: number, of: number): number => Math.floor((100 * (of - rank)) / of);

const SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "1,203rd". */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return formatCount(place) + (SUFFIXES[isTeen ? 0 : place % 10] ?? 'th');
}
