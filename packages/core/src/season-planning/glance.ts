import type { Race } from '../event.ts';
import type { Competitor } from '../standards/competitor.ts';
import type { CloseCut } from './closest-cuts.ts';
import { isOver, type TargetMeet } from './meet.ts';
import { isWithinReach } from './reach.ts';
import { isWorthChasing, type MeetStanding } from './suggestions.ts';
import { isMet, verdictOf, verdictsOf, type Verdict } from './verdict.ts';

/**
 * The target meets ahead that are a swimmer's own: those at their level, and then their area's others.
 * A family shares its meets, so a national one that is far off is taken to be someone else's.
 */
export function meetsAheadOf<M extends TargetMeet>(
  soonestFirst: readonly M[],
  swimmer: Competitor,
  today: string,
): MeetStanding<M>[] {
  const open = soonestFirst
    .filter((meet) => !isOver(meet, today))
    .map((meet) => ({ meet, events: verdictsOf(meet, swimmer) }))
    .filter(({ events }) => events.some(({ status }) => status !== 'too-fast'));
  const atLevel = open.filter(({ events }) => events.some(isWorthChasing));
  return [
    ...atLevel,
    ...open.filter((each) => !atLevel.includes(each) && each.meet.publication.type !== 'national'),
  ];
}

/**
 * What to chase first, one cut for each event: the next meet's that are within reach, and then the nearest in
 * the course last raced. `closest` is nearest first.
 */
export function firstToChase(
  closest: readonly CloseCut[],
  { swims }: Competitor,
  nextMeet: TargetMeet | undefined,
): CloseCut[] {
  const latest = swims.reduce((last, swim) => (last && last.date >= swim.date ? last : swim), swims[0]);
  const ranked = [
    ...closest.filter(
      ({ meet, cut, gapCs }) => meet === nextMeet && isWithinReach(cut.timeCs + gapCs, cut.timeCs),
    ),
    ...closest.filter(({ cut }) => cut.course === latest?.course),
  ];
  return ranked.filter(({ cut }, at) => ranked.findIndex((other) => other.cut.event === cut.event) === at);
}

/** A best at each target meet that takes its course. An event that is in by another course's time is in. */
export const verdictsAtTargets = (
  meets: readonly TargetMeet[],
  swimmer: Competitor,
  { event, course }: Race,
): Verdict[] =>
  meets.flatMap((meet) => {
    const overall = meet.courses.includes(course) && verdictOf(meet, swimmer, event);
    if (!overall) return [];
    return isMet(overall) ? overall : (verdictOf(meet, swimmer, event, { course }) ?? []);
  });
