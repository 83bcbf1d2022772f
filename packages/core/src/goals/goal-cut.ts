import type { Race } from '../event.ts';
import { meetOfTable, targetMeet, type MeetPlans, type TargetMeet } from '../season-planning/meet.ts';
import { isTimeMet } from '../season-planning/table-verdicts.ts';
import { isMet, verdictOf, type Verdict } from '../season-planning/verdict.ts';
import type { Competitor } from '../standards/competitor.ts';
import { cutsByEvent, type Cut } from '../standards/cuts.ts';
import type { Publication } from '../standards/publication.ts';

/** The cut that a goal was made from, with the rules that it is judged by. */
export interface GoalCut {
  meet: TargetMeet;
  cut: Cut;
}

export interface CutReference extends Race {
  targetCs: number;
  standardRef: string | null;
  meetPlanId: string | null;
}

/** Null for a goal that is only a time, as it is once its table has gone or no longer has that time. */
export function goalCutOf(
  { event, targetCs, standardRef, meetPlanId }: CutReference,
  publications: readonly Publication[],
  meetPlans: MeetPlans,
  today: string,
): GoalCut | null {
  for (const publication of publications) {
    const set = publication.sets.find(({ id }) => id === standardRef);
    const cut =
      set &&
      cutsByEvent([set])
        .get(event)
        ?.find(({ timeCs }) => timeCs === targetCs);
    if (!cut) continue;
    const meetPlan = meetPlans.find(
      ({ id, publicationId }) => id === meetPlanId && publicationId === publication.id,
    );
    return {
      cut,
      meet: meetPlan ? targetMeet(publication, meetPlan, today) : meetOfTable(publication, meetPlans, today),
    };
  }
  return null;
}

/** Whether a goal made from a verdict's cut would start out open, and could still be achieved by a swim. */
export function canBeGoal(verdict: Verdict, swimmer: Competitor, today: string): boolean {
  const { meet, cut, status, swim, age, doubts } = verdict;
  if (isTimeMet(verdict) || status === 'too-fast' || status === 'cannot-tell') return false;
  if (!meet.isMeet) return (age?.min ?? 0) <= (cut.ageMax ?? Infinity);
  if ((meet.window.to ?? today) < today || doubts.includes('other-age') || doubts.includes('other-course')) {
    return false;
  }
  // The best is already under the cut, and no slower swim counts, so there is no time to start from.
  if (!swim && (status === 'too-old' || status === 'too-late')) return false;
  return !isMet(verdictOf(meet, swimmer, cut.event, { level: cut.level }) ?? verdict);
}
