import { imxGoals, timeGoals, type TimeGoalInput } from '@swimtrack/api/goals';
import type { GoalCut } from '@swimtrack/core/goals/goal-cut';
import { meetCutName } from '@swimtrack/core/season-planning/meet';
import { atom } from 'jotai';
import { useCollection } from '@/sync/collection';
import { allOf } from '@/sync/loadable';
import { usePublicationsById } from './standards';

export const useStoredGoals = () =>
  allOf({ time: useCollection(timeGoals.list), imx: useCollection(imxGoals.list) });

/** The publications whose cuts the time goals were made from. */
export const useGoalPublications = () =>
  usePublicationsById(
    useCollection(timeGoals.list).data?.flatMap(({ publicationId }) => publicationId ?? []),
  );

/** A time goal's terms, with the cut that they name. */
export type TimeGoalDraft = TimeGoalInput & { from: GoalCut | null };
export type Target = Pick<TimeGoalDraft, 'targetCs' | 'standardRef' | 'label' | 'meetPlanId' | 'from'>;

export const targetOfCut = (from: GoalCut): Target => ({
  targetCs: from.cut.timeCs,
  standardRef: from.cut.setId,
  label: meetCutName(from.meet, from.cut.level),
  meetPlanId: from.meet.planId,
  from,
});

export const targetOfTime = (targetCs: number): Target => ({
  targetCs,
  standardRef: null,
  label: null,
  meetPlanId: null,
  from: null,
});

/** A cut that was tapped to become a goal. It is not in the link, so that opening a link never saves anything. */
export const tappedCutAtom = atom<TimeGoalDraft | null>(null);
