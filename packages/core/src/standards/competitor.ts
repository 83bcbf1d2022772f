import { ageRangeOn, type AgeRange, type BirthWindow } from '../age.ts';
import type { Course } from '../event.ts';
import type { Sex } from '../sex.ts';
import { stands, type Round, type Standing, type SwimResult } from '../swim.ts';
import { remember } from './remember.ts';

export interface CutSwim extends SwimResult {
  /** On the meet's first day. */
  age?: number | null;
  meetStartDate?: string | null;
  meetName?: string | null;
  round?: Round | null;
}

/** What the cut rules need to know of a swimmer. */
export interface Competitor<S extends CutSwim = CutSwim> {
  sex: Sex;
  birth: BirthWindow | null;
  swims: readonly S[];
}

const byRace = remember((swims: readonly CutSwim[]) => {
  const races = new Map<string, Standing<CutSwim>[]>();
  for (const swim of swims) {
    if (!stands(swim)) continue;
    const race = races.get(swim.event + swim.course);
    if (race) race.push(swim);
    else races.set(swim.event + swim.course, [swim]);
  }
  for (const race of races.values()) race.sort((a, b) => a.timeCs - b.timeCs || (a.date < b.date ? -1 : 1));
  return races;
});

/** The standing swims of one event and course. Of equal times the earlier comes first. */
export const fastestFirst = <S extends CutSwim>(
  swims: readonly S[],
  event: string,
  course: Course,
): readonly Standing<S>[] => (byRace(swims).get(event + course) ?? []) as Standing<S>[];

export function ageAtSwim(swim: CutSwim, birth: BirthWindow | null): AgeRange | null {
  if (typeof swim.age === 'number') return { min: swim.age, max: swim.age };
  return birth && ageRangeOn(birth, swim.meetStartDate ?? swim.date);
}
