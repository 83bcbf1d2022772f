import type { Cut } from '@swimtrack/core/standards/cuts';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { cutName } from '@swimtrack/core/standards/names';

export type GoalCut = Pick<Cut, 'event' | 'course' | 'timeCs' | 'setId' | 'level'>;

/** Opens a new goal with a cut as its target. */
export function openGoalFor(swimmerId: string, cut: GoalCut, publication: PublicationFacts): void {
  const { event, course, timeCs, setId } = cut;
  const params = {
    swimmerId,
    event,
    course,
    targetCs: timeCs,
    standardRef: setId,
    label: cutName(publication, cut.level),
  };
  router.push({ pathname: '/goals/new', params });
}
