import { convertTime } from '../conversion/convert.ts';
import { COURSES, pairedEvent } from '../event.ts';
import { fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import type { Standing } from '../swim.ts';
import { aimsOf, type Aim, type Chase } from './closest-cuts.ts';
import { isWithinReach, shareToDrop } from './reach.ts';
import { isTimeMet } from './table-verdicts.ts';

/** A cut that a time in another course suggests is within reach. It earns nothing until it is swum. */
export interface EstimatedCut extends Aim {
  from: Standing<CutSwim>;
  estimateCs: number;
}

function bestEstimate({ sex, swims }: Competitor, { event, course }: Cut) {
  const estimates = COURSES.flatMap((other) => {
    const [from] = other === course ? [] : fastestFirst(swims, pairedEvent(event, other), other);
    const converted =
      from && convertTime(from.timeCs, { event, from: other, to: course, method: 'colorado', sex });
    return from && converted && 'timeCs' in converted ? { from, estimateCs: converted.timeCs } : [];
  });
  return estimates.sort((a, b) => a.estimateCs - b.estimateCs)[0];
}

/** For each chase, the fastest unmet cut within reach of an estimate that beats the time actually swum. */
export function estimatedCuts(chases: readonly Chase[], swimmer: Competitor): EstimatedCut[] {
  const shareOf = ({ estimateCs, cut }: EstimatedCut) => shareToDrop(estimateCs, cut.timeCs);
  return chases
    .flatMap((chase) => {
      const estimate = chase.cuts[0] && bestEstimate(swimmer, chase.cuts[0]);
      if (!estimate) return [];
      const { estimateCs } = estimate;
      const suggested = aimsOf(chase, swimmer).filter(
        (aim) =>
          !isTimeMet(aim) &&
          estimateCs < (aim.timeCs ?? Infinity) &&
          isWithinReach(estimateCs, aim.cut.timeCs),
      );
      const fastest = suggested.at(-1);
      return fastest ? { ...fastest, ...estimate } : [];
    })
    .sort((a, b) => Number(b.meet.isMeet) - Number(a.meet.isMeet) || shareOf(a) - shareOf(b));
}
