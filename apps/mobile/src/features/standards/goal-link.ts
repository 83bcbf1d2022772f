import type { Cut } from '@swimtrack/core/standards/cuts';
import { cutName } from '@swimtrack/core/standards/names';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { tappedCutAtom } from '@/data/goals';

export type GoalCut = Pick<Cut, 'event' | 'course' | 'timeCs' | 'setId' | 'level'>;

/** Makes a cut a goal, and shows it. */
export function openGoalFor(swimmerId: string, cut: GoalCut, publication: PublicationFacts): void {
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
  });
  router.push('/goals/new', { withAnchor: true });
}
