import type { Cut } from '@swimtrack/core/standards/cuts';
import { cutName } from '@swimtrack/core/standards/names';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { tappedCutAtom } from '@/resources/goals';

export type GoalCut = Pick<Cut, 'event' | 'course' | 'timeCs' | 'setId' | 'level'>;

export type StartingSwim = { timeCs: number; date: string } | null;

/**
 * Makes a cut a goal, and shows it. For a cut with a window, `from` is the best swim that counts: the goal
 * starts there, since an older best may already be under the cut.
 */
export function openGoalFor(
  swimmerId: string,
  cut: GoalCut,
  publication: PublicationFacts,
  from?: StartingSwim,
): void {
  const { event, course, timeCs: targetCs, setId: standardRef } = cut;
  const label = cutName(publication, cut.level);
  getDefaultStore().set(tappedCutAtom, {
    swimmerId,
    event,
    course,
    source: 'standard',
    targetCs,
    standardRef,
    label,
    ...(from && { baselineCs: from.timeCs, baselineDate: from.date }),
  });
  router.push('/goals/new', { withAnchor: true });
}
