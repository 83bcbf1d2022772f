import type { Baseline } from '@swimtrack/core/goals/time-goal';
import { router } from 'expo-router';
import type { TimeGoalDraft } from '@/resources/goals';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { draftTimeGoal, useHasRoomForGoal, type TrackedGoal } from '@/resources/tracked-goals';
import { addGoal } from '@/resources/goal-writes';
import { goalLink } from '@/parts/goal-wording';

const isSameGoal = (goal: TrackedGoal, terms: TimeGoalDraft) =>
  goal.kind === 'time' &&
  goal.status === 'active' &&
  (['swimmerId', 'event', 'course', 'targetCs', 'meetPlanId'] as const).every(
    (term) => goal[term] === terms[term],
  );

/** Gives a function that creates a goal and shows it, and says whether the plan had room. */
export function useCreateGoal(goals: readonly TrackedGoal[]) {
  const hasRoom = useHasRoomForGoal(goals);
  const saveSwimmer = useSaveSwimmer();
  return async (
    terms: TimeGoalDraft & Baseline,
    profile: SwimmerProfile,
    markSaved?: () => void,
  ): Promise<boolean> => {
    const existing = goals.find((goal) => isSameGoal(goal, terms));
    const goal = draftTimeGoal(terms, profile);
    if (!existing) {
      if (!hasRoom(goal.status)) return false;
      if (!isSaved(profile.swimmer) && !(await saveSwimmer(profile.swimmer))) return false;
      await addGoal(goal);
    }
    markSaved?.();
    router.replace(goalLink((existing ?? goal).id));
    return true;
  };
}
