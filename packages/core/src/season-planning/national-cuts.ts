import type { Race } from '../event.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { nationalMeets } from '../standards/editions.ts';
import type { Publication } from '../standards/publication.ts';
import { marginOf } from './finding.ts';
import { meetOfTable, type MeetPlans, type TargetMeet } from './meet.ts';
import { isWorthChasing } from './suggestions.ts';
import { isMet, verdictOf, type Verdict } from './verdict.ts';

/** The newest edition of each national meet, with any dates that the user set. */
export const nationalTargets = (
  publications: readonly Publication[],
  today: string,
  meetPlans: MeetPlans = [],
): TargetMeet[] =>
  nationalMeets(publications).map((publication) => meetOfTable(publication, meetPlans, today));

/** Where a swimmer stands in one event and course at each meet that has a cut for them, slowest cut first. */
export const verdictsAcross = <S extends CutSwim>(
  meets: readonly TargetMeet[],
  swimmer: Competitor<S>,
  { event, course }: Race,
): Verdict<S>[] =>
  meets
    .flatMap((meet) => verdictOf(meet, swimmer, event, { course }) ?? [])
    .sort((a, b) => b.cut.timeCs - a.cut.timeCs);

/**
 * What to say beside a best: the hardest meet made, and the nearest that is worth chasing. `verdicts` may be of
 * any meets.
 */
export function headline<S extends CutSwim>(verdicts: readonly Verdict<S>[]) {
  const easiestFirst = [...verdicts].sort((a, b) => marginOf(a) - marginOf(b) || 0);
  return {
    held: easiestFirst.filter(isMet).at(-1) ?? null,
    next:
      easiestFirst.find((each) => !isMet(each) && each.status !== 'too-late' && isWorthChasing(each)) ?? null,
  };
}
