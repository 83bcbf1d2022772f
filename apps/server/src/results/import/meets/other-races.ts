import type { RaceSwim } from './race.ts';
import { clubsNamedBy, type Comparison } from './withdrawn.ts';

const FEWEST_SWIMS_TO_COMPARE = 10;

const timeOf = ({ swimmerId, swim }: RaceSwim) => `${swimmerId} ${swim.timeCs}`;

/**
 * For files that release 0.1 stored, about which nobody was asked: it kept a file that repeats few of its clubs' times
 * and few of their entries beside the earlier one, as time trials under the meet's own name. Both must go on standing.
 */
export function holdsOtherRaces(comparison: Comparison<RaceSwim>): boolean {
  const { later, earlier, pairs } = comparison;
  const theirs = earlier.filter(clubsNamedBy(comparison));
  const times = new Set(theirs.map(timeOf));
  const repeated = later.filter((swim) => times.has(timeOf(swim))).length;
  const [fewest, most] = [Math.min(later.length, theirs.length), Math.max(later.length, theirs.length)];
  return most >= FEWEST_SWIMS_TO_COMPARE && repeated * 2 < fewest && pairs.size * 2 < most;
}
