import { ageRangeOn, type AgeRange, type BirthWindow } from '../age.ts';
import { COURSES, type Course } from '../event.ts';
import type { Sex } from '../sex.ts';
import { stands, type Round, type Standing, type SwimResult } from '../swim.ts';
import { remember } from './remember.ts';

export interface CutSwim extends SwimResult {
  /** On the meet's first day. */
  age?: number | null;
  meetStartDate?: string | null;
  meetName?: string | null;
  round?: Round | null;
  /** Of the pool, where the results gave it. */
  altitudeFeet?: number | null;
  /** Typed or kept by a user: it counts for their cuts, but cannot prove an entry. */
  unofficial?: boolean;
  /** The results file that it was kept from. */
  file?: { name: string };
}

/** What the cut rules need to know of a swimmer. */
export interface Competitor<S extends CutSwim = CutSwim> {
  sex: Sex;
  birth: BirthWindow | null;
  swims: readonly S[];
}

const byRace = remember((swims: readonly CutSwim[]) => {
  const races: Record<Course, Map<string, Standing<CutSwim>[]>> = {
    SCY: new Map(),
    SCM: new Map(),
    LCM: new Map(),
  };
  for (const swim of swims.filter(stands)) {
    const race = races[swim.course].get(swim.event);
    if (race) race.push(swim);
    else races[swim.course].set(swim.event, [swim]);
  }
  for (const race of COURSES.flatMap((course) => [...races[course].values()])) {
    race.sort((a, b) => a.timeCs - b.timeCs || (a.date < b.date ? -1 : 1));
  }
  return races;
});

/** The standing swims of one event and course. Of equal times the earlier comes first. */
export const fastestFirst = <S extends CutSwim>(
  swims: readonly S[],
  event: string,
  course: Course,
): readonly Standing<S>[] => (byRace(swims)[course].get(event) ?? []) as Standing<S>[];

export function ageAtSwim(swim: CutSwim, birth: BirthWindow | null): AgeRange | null {
  if (typeof swim.age === 'number') return { min: swim.age, max: swim.age };
  return birth && ageRangeOn(birth, swim.meetStartDate ?? swim.date);
}
