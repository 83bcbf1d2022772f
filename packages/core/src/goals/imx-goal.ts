import { ageRangeOn, type BirthWindow } from '../age.ts';
import { eventName } from '../event.ts';
import { IMX_MAX_AGE, scoreImxSwims, scoreImxTimes, type ImxPeriod, type ImxScore } from '../points/imx.ts';
import { timeFor } from '../points/scale.ts';
import type { AgedSwim } from '../points/score-swim.ts';
import type { PointsTables } from '../points/tables.ts';
import { seasonDates, seasonOf } from '../season.ts';
import type { Sex } from '../sex.ts';
import { goalStatus, percentDone } from './status.ts';

/** The top of the Power Points scale as USA Swimming describes it. */
const TOP_POINTS = 1100;

// Any legal swim earns 1 point, so 2 is the least that names a time.
const LEAST_POINTS = 2;

export type NeededTimes = Record<string, number>;

export interface ImxGoalTerms extends ImxPeriod {
  targetScore: number;
  baselineScore: number;
  neededTimes: NeededTimes;
  archived: boolean;
}

export interface ImxSwimmer<S extends AgedSwim> {
  sex: Sex;
  swims: readonly S[];
}

export const imxScoreSoFar = <S extends AgedSwim>(
  tables: PointsTables,
  { season, course, age }: ImxPeriod,
  { sex, swims }: ImxSwimmer<S>,
) => scoreImxSwims(tables, { program: 'IMX', season, course, age, sex }, swims);

export const imxScoreOfPlan = (
  tables: PointsTables,
  { course, age }: ImxPeriod,
  sex: Sex,
  times: Partial<NeededTimes>,
) => scoreImxTimes(tables, { program: 'IMX', course, age, sex }, (event) => times[event]);

/** Whole shares that differ by at most one and add up to the total. */
const shareOf = (total: number, parts: number, index: number) =>
  Math.floor(total / parts) + (index < total % parts ? 1 : 0);

/**
 * The points wanted from each event. One not yet swum is expected to score like the others; what is
 * still missing after that is spread evenly over all of them.
 */
function wantedPoints({ events, subtotal, missing }: ImxScore, targetScore: number): number[] {
  const swum = events.length - missing.length;
  const expected = swum > 0 ? Math.floor(subtotal / swum) : 0;
  const shortfall = targetScore - subtotal - expected * missing.length;
  return events.map(({ event, points }, index) => {
    if (shortfall >= 0) return (points ?? expected) + shareOf(shortfall, events.length, index);
    return points ?? shareOf(Math.max(0, targetScore - subtotal), missing.length, missing.indexOf(event));
  });
}

/** For each event, the slowest hundredth that earns its share of the target; or why there is no plan. */
export function planImx(
  score: ImxScore,
  targetScore: number,
): { neededTimes: NeededTimes } | { problem: string } {
  if (score.events.length === 0) return { problem: `IMX is scored up to the age of ${IMX_MAX_AGE}.` };
  const wanted = wantedPoints(score, targetScore);
  const neededTimes: NeededTimes = {};
  for (const [index, { event, scale, points }] of score.events.entries()) {
    if (!scale) return { problem: `There is no points table for the ${eventName(event)} at this age.` };
    const goal = Math.max(LEAST_POINTS, wanted[index] ?? 0);
    const timeCs = goal <= Math.max(TOP_POINTS, points ?? 0) ? timeFor(scale, goal) : null;
    if (timeCs === null) {
      return {
        problem: `${targetScore} is out of reach: it would take ${goal} points in the ${eventName(event)}, and the scale ends at ${TOP_POINTS}.`,
      };
    }
    neededTimes[event] = timeCs;
  }
  return { neededTimes };
}

/** Why no swim to come could count toward a season and age, or null. */
export function imxPeriodProblem(
  { season, age }: Pick<ImxPeriod, 'season' | 'age'>,
  birth: BirthWindow | null,
  today: string,
): string | null {
  const { from, to } = seasonDates(season);
  if (to < today) return `The ${season} season has ended.`;
  if (!birth) return null;
  const isPossible =
    ageRangeOn(birth, from > today ? from : today).min <= age && age <= ageRangeOn(birth, to).max;
  return isPossible ? null : `The swimmer will not be ${age} in what is left of the ${season} season.`;
}

/** Offered when the swimmer's age is unknown. */
const YOUNGEST_OFFERED = 7;

/** The ages that a swimmer is now or may reach this season: a score belongs to one of them. */
export const imxAgesAhead = (birth: BirthWindow | null, today: string): number[] =>
  Array.from({ length: IMX_MAX_AGE + 1 }, (_, age) => age).filter((age) =>
    birth ? !imxPeriodProblem({ season: seasonOf(today), age }, birth, today) : age >= YOUNGEST_OFFERED,
  );

export const imxTargetProblem = (targetScore: number, baselineScore: number): string | null =>
  targetScore > baselineScore ? null : `The target must be above the starting score, ${baselineScore}.`;

export function neededTimesProblem({ total, missing }: ImxScore, targetScore: number): string | null {
  if (total === null) return `A time is needed for: ${missing.map(eventName).join(', ')}.`;
  return total < targetScore
    ? `These times add up to ${total}, which is ${targetScore - total} short of the target.`
    : null;
}

/** There is no IMX score, and so no goal reached, until every event has been swum. */
export function imxGoalProgress<S extends AgedSwim>(
  tables: PointsTables,
  goal: ImxGoalTerms,
  swimmer: ImxSwimmer<S>,
) {
  const score = imxScoreSoFar(tables, goal, swimmer);
  const isReached = score.total !== null && score.total >= goal.targetScore;
  return {
    score,
    currentScore: score.subtotal,
    percent: percentDone(
      score.subtotal - goal.baselineScore,
      goal.targetScore - goal.baselineScore,
      isReached,
    ),
    status: goalStatus(goal.archived, isReached),
  };
}
