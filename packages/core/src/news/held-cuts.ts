import { eventAtMeet } from '../season-planning/meet-cuts.ts';
import type { TargetMeet } from '../season-planning/meet.ts';
import { isMet, qualify } from '../season-planning/qualification.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import { cutsFirstReached } from '../standards/history.ts';
import { cutName } from '../standards/names.ts';
import type { Publication } from '../standards/publication.ts';

export interface CutSources {
  /** The editions of the motivational standards. */
  ladder: readonly Publication[];
  meets: readonly TargetMeet[];
}

export interface HeldCut<S extends CutSwim = CutSwim> extends Cut {
  /** "AA", "Futures", or the name that the user gave a meet. */
  name: string;
  isMotivational: boolean;
  swim: S;
}

/** Every cut that a swimmer's swims hold, under a key that is the same whichever swim holds it. */
export function heldCuts<S extends CutSwim>({ ladder, meets }: CutSources, swimmer: Competitor<S>) {
  const held = new Map<string, HeldCut<S>>();
  for (const [swim, cuts] of cutsFirstReached(ladder, swimmer)) {
    for (const cut of cuts) {
      const key = [cut.level, cut.event, cut.course, cut.ageMin].join();
      held.set(key, { ...cut, name: cut.level, isMotivational: true, swim });
    }
  }
  for (const meet of meets) {
    const { publication } = meet;
    for (const event of new Set(swimmer.swims.map((swim) => eventAtMeet(meet, swim.event)))) {
      const standing = qualify(meet, swimmer, event);
      if (!standing?.swim || !isMet(standing)) continue;
      const { cut, swim } = standing;
      const name = meet.name === publication.name ? cutName(publication, cut.level) : meet.name;
      held.set([name, event].join(), { ...cut, name, isMotivational: false, swim });
    }
  }
  return held;
}
