import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { tappedCutAtom, targetOfCut } from '@/resources/goals';

/** A cut with its meet, and the swim that counts for it where there is a window. */
export type GoalAim = Pick<Verdict, 'meet' | 'cut'> & Partial<Pick<Verdict, 'swim'>>;

/** Makes a cut a goal, and shows it. It starts from the swim that counts, as an older best may be under the cut. */
export function openGoalFor(swimmerId: string, { meet, cut, swim }: GoalAim): void {
  getDefaultStore().set(tappedCutAtom, {
    swimmerId,
    event: cut.event,
    course: cut.course,
    source: 'standard',
    ...targetOfCut({ meet, cut }),
    ...(swim && { baselineCs: swim.timeCs, baselineDate: swim.date }),
  });
  router.push('/goals/new', { withAnchor: true });
}
