import type { AccountSwim } from '@swimtrack/api/account-swims';
import { imxGoals, timeGoals, type ImxGoal, type TimeGoal } from '@swimtrack/api/goals';
import { goalCutOf, type GoalCut } from '@swimtrack/core/goals/goal-cut';
import { imxGoalProgress, type ImxGoalTerms } from '@swimtrack/core/goals/imx-goal';
import { countActive, type GoalStatus } from '@swimtrack/core/goals/status';
import { timeGoalProgress, type Baseline, type TimeGoalProgress } from '@swimtrack/core/goals/time-goal';
import type { PointsTables } from '@swimtrack/core/points/tables';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useToday } from '@/sync/today';
import { useGoalPublications, useStoredGoals, type TimeGoalDraft } from './goals';
import { useMeetPlans } from './target-meets';
import { withData, type Loadable } from '@/sync/loadable';
import { useHasRoom } from './subscription';
import { competitorOf } from './standards';
import { useProfiles, useSavedSwimmers, type SwimmerProfile } from './swimmers';
import { usePointsTables } from './points';

export type TrackedTimeGoal = TimeGoal &
  TimeGoalProgress<AccountSwim> & { kind: 'time'; profile: SwimmerProfile; from: GoalCut | null };
export type TrackedImxGoal = ImxGoal &
  ReturnType<typeof imxGoalProgress<AccountSwim>> & {
    kind: 'imx';
    profile: SwimmerProfile;
    tables: PointsTables;
  };
export type TrackedGoal = TrackedTimeGoal | TrackedImxGoal;

/** Newest first. */
function track(
  time: (TimeGoal & { from: GoalCut | null })[],
  imx: ImxGoal[],
  profiles: SwimmerProfile[],
  tables: PointsTables,
): TrackedGoal[] {
  const tracked = profiles.flatMap((profile): TrackedGoal[] => {
    const isTheirs = ({ swimmerId }: { swimmerId: string }) => swimmerId === profile.swimmer.id;
    return [
      ...time.filter(isTheirs).map((goal) => ({
        ...goal,
        ...timeGoalProgress(goal, competitorOf(profile), goal.from),
        kind: 'time' as const,
        profile,
      })),
      ...imx.filter(isTheirs).map((goal) => ({
        ...goal,
        ...imxGoalProgress(tables, goal, competitorOf(profile)),
        kind: 'imx' as const,
        profile,
        tables,
      })),
    ];
  });
  return tracked.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Progress is worked out here from the swims on the device, so it is right with no signal. */
export function useGoals(): Loadable<TrackedGoal[]> {
  const stored = useStoredGoals();
  const swimmers = useSavedSwimmers();
  const points = usePointsTables();
  const today = useToday();
  const sources = useGoalPublications();
  const storedMeets = useMeetPlans();
  const [timeRows, publications, meetPlans] = [stored.data?.time, sources.data, storedMeets.data];
  const time = useMemo(
    () =>
      publications &&
      meetPlans &&
      timeRows?.map((goal) => ({ ...goal, from: goalCutOf(goal, publications, meetPlans, today) })),
    [timeRows, publications, meetPlans, today],
  );
  const imx = stored.data?.imx;
  // Only those who have goals, since many screens ask and a squad is large.
  const saved = useProfiles(
    useMemo(() => {
      const ids = new Set([...(timeRows ?? []), ...(imx ?? [])].map(({ swimmerId }) => swimmerId));
      return swimmers.data?.filter(({ id }) => ids.has(id));
    }, [swimmers.data, timeRows, imx]),
  );
  const profiles = saved.data;
  const tables = points.data;
  const goals = useMemo(
    () => time && imx && profiles && tables && track(time, imx, profiles, tables),
    [time, imx, profiles, tables],
  );
  return withData([stored, swimmers, saved, points, sources, storedMeets], goals);
}

/** Gives a check that a goal may go from one status to another. When not, the upgrade sheet opens. */
export function useHasRoomForGoal(goals: readonly TrackedGoal[]) {
  const hasRoom = useHasRoom();
  return (after: GoalStatus, before?: GoalStatus) =>
    after !== 'active' || before === 'active' || hasRoom('activeGoals', countActive(goals));
}

function identityOf(earlier: TimeGoal | ImxGoal | undefined) {
  const now = new Date().toISOString();
  return {
    id: earlier?.id ?? randomUUID(),
    archived: earlier?.archived ?? false,
    createdAt: earlier?.createdAt ?? now,
    updatedAt: now,
  };
}

export function draftTimeGoal(
  { from, ...terms }: TimeGoalDraft & Baseline,
  profile: SwimmerProfile,
  earlier?: TimeGoal,
): TimeGoal {
  const goal = { ...terms, ...identityOf(earlier), publicationId: from?.meet.publication.id ?? null };
  return timeGoals.get.response.parse({ ...goal, ...timeGoalProgress(goal, competitorOf(profile), from) });
}

export function draftImxGoal(
  terms: Omit<ImxGoalTerms, 'archived'>,
  profile: SwimmerProfile,
  tables: PointsTables,
  earlier?: ImxGoal,
): ImxGoal {
  const goal = { ...terms, ...identityOf(earlier), swimmerId: profile.swimmer.id };
  return imxGoals.get.response.parse({ ...goal, ...imxGoalProgress(tables, goal, competitorOf(profile)) });
}
