import { ageGroupOf, type AgeBand } from '../age-group.ts';
import { ageOn, birthdayAt, type BirthWindow } from '../age.ts';
import { daysBetween } from '../calendar.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { motivationalOn } from '../standards/editions.ts';
import { ladderAt, ladderOn, type Ladder } from '../standards/ladder.ts';
import { compareLevels } from '../standards/levels.ts';
import type { Publication } from '../standards/publication.ts';
import { personalBests, type Standing } from '../swim.ts';
import { isWithinReach } from './reach.ts';

export interface AgeUp {
  age: number;
  from: AgeBand;
  to: AgeBand;
  /** The same day once the birthday is known. */
  earliest: string;
  latest: string;
  /** Null until the birthday is known. */
  days: number | null;
}

/** The move to the next age group. Null in the oldest one. */
export function nextAgeUp(birth: BirthWindow, today: string): AgeUp | null {
  const from = ageGroupOf(ageOn(birth.latest, today));
  if (from.ageMax === null) return null;
  const age = from.ageMax + 1;
  const earliest = birthdayAt(birth.earliest, age);
  const latest = birthdayAt(birth.latest, age);
  return {
    age,
    from,
    to: ageGroupOf(age),
    earliest,
    latest,
    days: earliest === latest ? daysBetween(today, latest) : null,
  };
}

export interface EventAtAgeUp<S extends CutSwim = CutSwim> {
  best: Standing<S>;
  now: Ladder;
  /** Null when the next age group has no standards in the event. */
  after: Ladder | null;
  /** What becomes of the level held today. Null when none is held, or the event has no standards after. */
  outcome: 'kept' | 'lost' | null;
  /** Today's next cut, where a small drop before the day would earn it. */
  withinReach: Ladder['next'];
}

function outcomeOf(now: Ladder, after: Ladder | null) {
  if (!now.reached || !after) return null;
  return after.reached && compareLevels(after.reached.level, now.reached.level) >= 0 ? 'kept' : 'lost';
}

/** Each best's level today beside its level in the next age group. */
export function eventsAtAgeUp<S extends CutSwim>(
  publications: readonly Publication[],
  swimmer: Competitor<S>,
  ageUp: AgeUp,
  today: string,
): EventAtAgeUp<S>[] {
  return personalBests(swimmer.swims).flatMap((best) => {
    const now = ladderOn(publications, swimmer, best, today);
    if (!now) return [];
    // Today's edition stands in where the one in force on the day is not published yet.
    const edition = motivationalOn(publications, ageUp.latest) ?? now.publication;
    const after = ladderAt(edition, swimmer.sex, { min: ageUp.age, max: ageUp.age }, best);
    const withinReach = now.next && isWithinReach(best.timeCs, now.next.timeCs) ? now.next : null;
    return [{ best, now, after, outcome: outcomeOf(now, after), withinReach }];
  });
}
