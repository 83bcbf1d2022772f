import { imxGoalProgress } from '@swimtrack/core/goals/imx-goal';
import { timeGoalProgress } from '@swimtrack/core/goals/time-goal';
import type { NewsGoal } from '@swimtrack/core/news/news';
import { isOver, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import type { Publication } from '@swimtrack/core/standards/publication';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { oneCopy } from '@/sync/one-copy';
import { useToday } from '@/sync/today';
import { competitorOf, useMotivational } from './standards';
import { useNationalTargets, useTargetMeets } from './target-meets';
import { useGoals, type TrackedGoal } from './tracked-goals';

/** What a swim is measured against. */
export interface Yardsticks {
  ladder: Publication[];
  /** The national meets, and the target meets that are not over. */
  meets: TargetMeet[];
  goals: TrackedGoal[];
}

const shared = oneCopy<Yardsticks>();

export function useYardsticks(): Loadable<Yardsticks> {
  const today = useToday();
  const editions = useMotivational();
  const nationalMeets = useNationalTargets();
  const targetMeets = useTargetMeets();
  const tracked = useGoals();
  const [ladder, national, planned, goals] = [
    editions.data,
    nationalMeets.data,
    targetMeets.data,
    tracked.data,
  ];
  const yardsticks = useMemo(() => {
    if (!ladder || !national || !planned || !goals) return undefined;
    return shared({ ladder, meets: [...national, ...planned.filter((meet) => !isOver(meet, today))], goals });
  }, [ladder, national, planned, goals, today]);
  return withData([editions, nationalMeets, targetMeets, tracked], yardsticks);
}

const asNewsGoal = (goal: TrackedGoal): TrackedGoal & NewsGoal => ({
  ...goal,
  isReachedBy: (swims) =>
    (goal.kind === 'time'
      ? timeGoalProgress(goal, { ...competitorOf(goal.profile), swims }, goal.from)
      : imxGoalProgress(goal.tables, goal, {
          ...competitorOf(goal.profile),
          swims: swims.map((swim) => ({ age: null, ...swim })),
        })
    ).status === 'achieved',
});

/** One swimmer's, as `newsOf` and `earnedBy` take them. */
export const yardsticksOf = (all: Yardsticks, swimmerId: string) => ({
  ...all,
  goals: all.goals.filter((goal) => goal.swimmerId === swimmerId).map(asNewsGoal),
});
