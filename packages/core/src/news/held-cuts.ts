import { eventAtMeet } from '../season-planning/meet-cuts.ts';
import { levelsMeet, meetCutName, type TargetMeet } from '../season-planning/meet.ts';
import { isMet, verdictOf, verdictOnCut, type Doubt } from '../season-planning/verdict.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import { motivationalOn } from '../standards/editions.ts';
import { cutsFirstReached } from '../standards/history.ts';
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
  /** The swim's time as the cut takes it. */
  countedCs: number | null;
  doubts: Doubt[];
}

/** Every cut that a swimmer's swims hold, under a key that is the same whichever swim holds it. */
export function heldCuts<S extends CutSwim>({ ladder, meets }: CutSources, swimmer: Competitor<S>) {
  const held = new Map<string, HeldCut<S>>();
  for (const [swim, cuts] of cutsFirstReached(ladder, swimmer)) {
    const edition = motivationalOn(ladder, swim.date);
    if (!edition) continue;
    const thatDay = levelsMeet(edition, swim.meetStartDate ?? swim.date);
    for (const cut of cuts) {
      const key = [cut.level, cut.event, cut.course, cut.ageMin].join();
      const { timeCs, doubts } = verdictOnCut(thatDay, { ...swimmer, swims: [swim] }, cut);
      held.set(key, { ...cut, name: cut.level, isMotivational: true, swim, countedCs: timeCs, doubts });
    }
  }
  for (const meet of meets) {
    for (const event of new Set(swimmer.swims.map((swim) => eventAtMeet(meet, swim.event)))) {
      const verdict = verdictOf(meet, swimmer, event);
      if (!verdict?.swim || !isMet(verdict)) continue;
      const { cut, swim, timeCs, doubts } = verdict;
      const name = meetCutName(meet, cut.level);
      held.set([name, event].join(), {
        ...cut,
        name,
        isMotivational: false,
        swim,
        countedCs: timeCs,
        doubts,
      });
    }
  }
  return held;
}
