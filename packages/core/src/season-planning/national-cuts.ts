import type { Race } from '../event.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { nationalMeets } from '../standards/editions.ts';
import type { Publication } from '../standards/publication.ts';
import { meetOfTable, type MeetPlans, type TargetMeet } from './meet.ts';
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

/** The fastest cut held and the slowest one that can still be got. */
export function headline<S extends CutSwim>(verdicts: readonly Verdict<S>[]) {
  return {
    held: verdicts.filter(isMet).at(-1) ?? null,
    next: verdicts.find((each) => !isMet(each) && each.status !== 'too-late') ?? null,
  };
}
