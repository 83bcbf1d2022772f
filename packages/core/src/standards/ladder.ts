import { ageRangeOn, type AgeRange } from '../age.ts';
import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import type { Competitor } from './competitor.ts';
import { bandApplies, cutsFor, meetsCut, type Cut } from './cuts.ts';
import { motivationalOn } from './editions.ts';
import type { Publication } from './publication.ts';

export interface RaceTime {
  event: string;
  course: Course;
  timeCs: number;
}

export interface Ladder {
  publication: Publication;
  /** Slowest first. */
  rungs: readonly Cut[];
  reached: Cut | null;
  next: (Cut & { gapCs: number }) | null;
  /** The way from the rung reached to the next, from 0 to 1. */
  progress: number;
  /** The swimmer may be in the next age group already; this is the younger one. */
  ageAssumed: boolean;
}

/** Below the first rung, the bar starts this far above its time. */
const RUN_UP = 1.15;

/** Null where the publication has no times for that event and age. */
export function ladderAt(
  publication: Publication,
  sex: EventSex,
  age: AgeRange,
  race: RaceTime,
): Ladder | null {
  const { event, course, timeCs } = race;
  const rungs = cutsFor(publication, { sex, course, age: age.min }, event);
  const [first] = rungs;
  if (!first) return null;
  const climbed = rungs.filter((rung) => meetsCut(timeCs, rung.timeCs)).length;
  const reached = rungs[climbed - 1] ?? null;
  const next = rungs[climbed];
  const startCs = reached?.timeCs ?? first.timeCs * RUN_UP;
  return {
    publication,
    rungs,
    reached,
    next: next ? { ...next, gapCs: timeCs - next.timeCs } : null,
    progress: next ? Math.max(0, (startCs - timeCs) / (startCs - next.timeCs)) : 1,
    ageAssumed: !bandApplies(first, age.max),
  };
}

/** A time against the motivational standards in force on a date, at the swimmer's age on that date. */
export function ladderOn(
  publications: readonly Publication[],
  { sex, birth }: Pick<Competitor, 'sex' | 'birth'>,
  race: RaceTime,
  date: string,
): Ladder | null {
  const publication = motivationalOn(publications, date);
  return publication && birth && ladderAt(publication, sex, ageRangeOn(birth, date), race);
}
