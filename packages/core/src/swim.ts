import { compareRaces, type Course } from './event.ts';
import { formatTime } from './time.ts';

export const ROUNDS = ['prelim', 'semi', 'swim-off', 'final', 'time-trial'] as const;
export type Round = (typeof ROUNDS)[number];

/** The time from the start of the race to a distance. */
export interface Split {
  distance: number;
  timeCs: number;
}

/** What the rules need to know of a swim. */
export interface SwimResult {
  event: string;
  course: Course;
  /** A disqualified swim may have no time. */
  timeCs: number | null;
  date: string;
  dq: boolean;
}

export type Standing<S extends SwimResult> = S & { timeCs: number };

export const stands = <S extends SwimResult>(swim: S): swim is Standing<S> =>
  !swim.dq && swim.timeCs !== null;

/** "1:03.50", or "DQ". */
export const outcomeText = ({ timeCs, dq }: { timeCs: number | null; dq?: boolean }): string =>
  dq || timeCs === null ? 'DQ' : formatTime(timeCs);

/** Of two equal times, the earlier swim is the best. */
const beats = (swim: Standing<SwimResult>, best: Standing<SwimResult> | undefined) =>
  !best || swim.timeCs < best.timeCs || (swim.timeCs === best.timeCs && swim.date < best.date);

export function bestSwim<S extends SwimResult>(
  swims: readonly S[],
  event: string,
  course: Course,
): Standing<S> | undefined {
  let best: Standing<S> | undefined;
  for (const swim of swims) {
    if (swim.event === event && swim.course === course && stands(swim) && beats(swim, best)) best = swim;
  }
  return best;
}

/** The best swim of each event and course, by course and then in programme order. */
export function personalBests<S extends SwimResult>(swims: readonly S[]): Standing<S>[] {
  const bests = new Map<string, Standing<S>>();
  for (const swim of swims) {
    const key = swim.event + swim.course;
    if (stands(swim) && beats(swim, bests.get(key))) bests.set(key, swim);
  }
  return [...bests.values()].sort(compareRaces);
}
