import { addDays, addYears, compareDates, yearOf } from './calendar.ts';

/** A birth date that makes a swimmer older than this is a typing mistake or a placeholder. */
export const OLDEST_AGE = 120;

/** Whole years on a date. Someone born on 29 February ages up on 1 March in other years. */
export const ageOn = (birthDate: string, date: string): number =>
  yearOf(date) - yearOf(birthDate) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

/** The days on which a swimmer may have been born: a single day once the birthday is known. */
export interface BirthWindow {
  earliest: string;
  latest: string;
}

export interface AgeSighting {
  date: string;
  age: number;
}

export interface AgeRange {
  min: number;
  max: number;
}

const windowOfSighting = ({ date, age }: AgeSighting): BirthWindow => ({
  earliest: addDays(addYears(date, -age - 1), 1),
  latest: addYears(date, -age),
});

/**
 * Narrows the birthday from whatever is known. Where sightings contradict each other, the birth year and
 * then the newest sighting are believed. Null when nothing is known.
 */
export function birthWindow(known: {
  birthDate?: string | null;
  birthYear?: number | null;
  sightings?: readonly AgeSighting[];
}): BirthWindow | null {
  const { birthDate, birthYear, sightings = [] } = known;
  if (birthDate) return { earliest: birthDate, latest: birthDate };
  let window = birthYear ? { earliest: `${birthYear}-01-01`, latest: `${birthYear}-12-31` } : null;
  for (const sighting of [...sightings].sort((a, b) => compareDates(b.date, a.date))) {
    if (window && ageOn(window.earliest, sighting.date) === ageOn(window.latest, sighting.date)) continue;
    const seen = windowOfSighting(sighting);
    const earliest: string = window && window.earliest > seen.earliest ? window.earliest : seen.earliest;
    const latest: string = window && window.latest < seen.latest ? window.latest : seen.latest;
    if (earliest <= latest) window = { earliest, latest };
  }
  return window;
}

export const ageRangeOn = (window: BirthWindow, date: string): AgeRange => ({
  min: ageOn(window.latest, date),
  max: ageOn(window.earliest, date),
});

/** The age on a date, where what is known leaves only one and it is an age that someone can be. */
export function certainAge(birth: BirthWindow | null, date: string): number | null {
  const ages = birth && ageRangeOn(birth, date);
  return ages && ages.min === ages.max && ages.min >= 0 && ages.min <= OLDEST_AGE ? ages.min : null;
}

/** Null where the birth date is unknown, or cannot be right. */
export const ageByBirthDate = (birthDate: string | null | undefined, date: string): number | null =>
  birthDate ? certainAge({ earliest: birthDate, latest: birthDate }, date) : null;

/** While the birthday leaves two ages open, the younger one is assumed. */
export const assumedAge = (birth: BirthWindow | null | undefined, date: string): number | null =>
  birth ? ageRangeOn(birth, date).min : null;

/** "12", or "12 or 13" while the birthday is unknown. */
export const formatAgeRange = ({ min, max }: AgeRange): string =>
  min === max ? String(min) : `${min} or ${max}`;

/** The first day on which someone is that age. */
export function birthdayAt(birthDate: string, age: number): string {
  const anniversary = addYears(birthDate, age);
  return ageOn(birthDate, anniversary) < age ? addDays(anniversary, 1) : anniversary;
}
