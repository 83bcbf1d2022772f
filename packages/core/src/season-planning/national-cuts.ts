import type { Course } from '../event.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { nationalMeets } from '../standards/editions.ts';
import type { Publication } from '../standards/publication.ts';
import { detailsOf, targetMeet, type MeetPlans, type TargetMeet } from './meet.ts';
import { isMet, qualify, type Qualification } from './qualification.ts';

export interface MeetStanding<S extends CutSwim = CutSwim> extends Qualification<S> {
  meet: TargetMeet;
}

/** The newest edition of each national meet, for times swum in one course, with any dates that the user set. */
export const nationalTargets = (
  publications: readonly Publication[],
  course: Course,
  today: string,
  plans: MeetPlans = [],
): TargetMeet[] =>
  nationalMeets(publications).map((publication) =>
    targetMeet(publication, { ...detailsOf(publication, plans), courses: [course] }, today),
  );

/** Where a swimmer stands in one event at each meet that has a cut for them, slowest cut first. */
export const standingsAt = <S extends CutSwim>(
  meets: readonly TargetMeet[],
  swimmer: Competitor<S>,
  event: string,
): MeetStanding<S>[] =>
  meets
    .flatMap((meet) => {
      const qualification = qualify(meet, swimmer, event);
      return qualification ? [{ ...qualification, meet }] : [];
    })
    .sort((a, b) => b.cut.timeCs - a.cut.timeCs);

/** The fastest cut held and the slowest one that can still be got. */
export function headline<S extends CutSwim>(standings: readonly MeetStanding<S>[]) {
  return {
    held: standings.filter(isMet).at(-1) ?? null,
    next: standings.find((each) => !isMet(each) && each.status !== 'too-late') ?? null,
  };
}
