import { compareDates } from '../calendar.ts';
import type { Race } from '../event.ts';
import { fastestFirst } from '../standards/competitor.ts';
import type { Standing, SwimResult } from '../swim.ts';
import { formatTime } from '../time.ts';
import { goalStatus, percentDone, type GoalStatus } from './status.ts';

export const TARGET_SOURCES = ['best', 'standard', 'manual'] as const;
export type TargetSource = (typeof TARGET_SOURCES)[number];

export interface Baseline {
  baselineCs: number;
  baselineDate: string;
  /** False for a typed time that matched no known swim. */
  baselineWasSwum: boolean;
}

export interface TimeGoalTerms extends Race, Baseline {
  targetCs: number;
  archived: boolean;
}

/** The given time, or else the best so far. Null when there is neither. */
export function baselineFor(
  { event, course, baselineCs, baselineDate }: Race & Partial<Baseline>,
  swims: readonly SwimResult[],
  today: string,
): Baseline | null {
  const swim = fastestFirst(swims, event, course).find(
    ({ timeCs, date }) =>
      baselineCs === undefined || (timeCs === baselineCs && date === (baselineDate ?? date)),
  );
  if (swim) return { baselineCs: swim.timeCs, baselineDate: swim.date, baselineWasSwum: true };
  return baselineCs ? { baselineCs, baselineDate: baselineDate ?? today, baselineWasSwum: false } : null;
}

export const targetProblem = (targetCs: number, baselineCs: number): string | null =>
  targetCs < baselineCs
    ? null
    : `The target must be faster than the starting time, ${formatTime(baselineCs)}`;

/** Rounds toward the faster hundredth, so that the drop is at least the percentage. */
export const lessPercent = (timeCs: number, percent: number): number =>
  Math.floor((timeCs * (10_000 - Math.round(percent * 100))) / 10_000);

export interface TimeGoalProgress<S extends SwimResult> {
  currentCs: number;
  percent: number;
  status: GoalStatus;
  /** Each swim that took the goal further, oldest first. */
  updates: Standing<S>[];
  achievedBy: Standing<S> | undefined;
  /** The swim that the goal started from has since been disqualified, corrected or removed. */
  baselineWithdrawn: boolean;
}

/** Worked out afresh from the swims, so that late results, corrections and DQs need no special care. */
export function timeGoalProgress<S extends SwimResult>(
  goal: TimeGoalTerms,
  swims: readonly S[],
): TimeGoalProgress<S> {
  const { baselineCs, targetCs } = goal;
  const standing = fastestFirst(swims, goal.event, goal.course);
  const since = standing.filter(({ date }) => date >= goal.baselineDate);
  const currentCs = since[0]?.timeCs ?? baselineCs;

  const updates: Standing<S>[] = [];
  for (const swim of [...since].sort((a, b) => compareDates(a.date, b.date) || b.timeCs - a.timeCs)) {
    if (swim.timeCs < (updates.at(-1)?.timeCs ?? baselineCs)) updates.push(swim);
  }

  const isReached = currentCs <= targetCs;
  return {
    currentCs,
    percent: percentDone(baselineCs - currentCs, baselineCs - targetCs, isReached),
    status: goalStatus(goal.archived, isReached),
    updates,
    achievedBy: updates.find(({ timeCs }) => timeCs <= targetCs),
    baselineWithdrawn: goal.baselineWasSwum && !standing.some(({ timeCs }) => timeCs === baselineCs),
  };
}
