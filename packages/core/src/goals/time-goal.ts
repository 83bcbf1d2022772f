import { compareDates } from '../calendar.ts';
import type { Race } from '../event.ts';
import { verdictOf, type Verdict } from '../season-planning/verdict.ts';
import { ageAtSwim, fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import { remember } from '../standards/remember.ts';
import { isInWindow } from '../standards/window.ts';
import type { Standing, SwimResult } from '../swim.ts';
import { formatTime } from '../time.ts';
import type { GoalCut } from './goal-cut.ts';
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

export interface TimeGoalProgress<S extends CutSwim> {
  currentCs: number;
  percent: number;
  status: GoalStatus;
  /** Each swim that took the goal further, oldest first. */
  updates: Standing<S>[];
  achievedBy: Standing<S> | undefined;
  /** The meet's, for a goal made from a meet's cut. */
  verdict: Verdict<S> | null;
  /** The swim that the goal started from has since been disqualified, corrected or removed. */
  baselineWithdrawn: boolean;
}

/** Sorted once for all of a swimmer's goals in one event. */
const oldestFirst = remember((swims: readonly Standing<CutSwim>[]) =>
  [...swims].sort((a, b) => compareDates(a.date, b.date) || b.timeCs - a.timeCs),
);

/**
 * Worked out afresh from the swims, so that late results, corrections and DQs need no special care. A goal made
 * from a cut keeps that cut's window and age, so its time can be reached while the goal is not.
 */
export function timeGoalProgress<S extends CutSwim>(
  goal: TimeGoalTerms,
  swimmer: Competitor<S>,
  from: GoalCut | null,
): TimeGoalProgress<S> {
  const { baselineCs, targetCs } = goal;
  const standing = fastestFirst(swimmer.swims, goal.event, goal.course);
  const inWindow = (swims: readonly Standing<S>[]) =>
    from ? swims.filter(({ date }) => isInWindow(date, from.meet.window)) : swims;
  const counting = inWindow(standing);
  const currentCs = Math.min(baselineCs, counting[0]?.timeCs ?? baselineCs);
  const inOrder = inWindow(oldestFirst(standing) as Standing<S>[]);

  const updates: Standing<S>[] = [];
  for (const swim of inOrder) if (swim.timeCs < (updates.at(-1)?.timeCs ?? baselineCs)) updates.push(swim);

  const verdict = from?.meet.isMeet
    ? verdictOf(from.meet, swimmer, goal.event, { level: from.cut.level })
    : null;
  const isYoungEnough = (swim: S) =>
    (ageAtSwim(swim, swimmer.birth)?.min ?? 0) <= (from?.cut.ageMax ?? Infinity);
  const achievedBy = from?.meet.isMeet
    ? ((verdict?.status === 'qualified' ? verdict.swim : null) ?? undefined)
    : inOrder.find((swim) => swim.timeCs <= targetCs && isYoungEnough(swim));

  return {
    currentCs,
    percent: percentDone(baselineCs - currentCs, baselineCs - targetCs, Boolean(achievedBy)),
    status: goalStatus(goal.archived, Boolean(achievedBy)),
    updates,
    achievedBy,
    verdict,
    baselineWithdrawn: goal.baselineWasSwum && !standing.some(({ timeCs }) => timeCs === baselineCs),
  };
}
