import type { Split } from '@swimtrack/core/swim';

// How far a split may stray from even pace. Beyond this, a pad was missed or touched by someone else.
const FASTEST_SHARE = 0.65;
const SLOWEST_SHARE = 1.5;
const SHORTEST_SPLIT = 25;
const MOST_SPLITS = 200;

/** The splits that agree with the result, ending with the finish. Null when none does. */
export function soundSplits(
  recorded: readonly Split[],
  distance: number,
  timeCs: number | null,
): Split[] | null {
  if (timeCs === null) return null;
  const splits: Split[] = [];
  let last: Split = { distance: 0, timeCs: 0 };
  for (const split of recorded) {
    const share = split.timeCs / timeCs / (split.distance / distance);
    const isInOrder = split.distance > last.distance && split.timeCs > last.timeCs;
    const isOnTheWay =
      split.distance < distance && split.timeCs < timeCs && split.distance % SHORTEST_SPLIT === 0;
    if (isInOrder && isOnTheWay && share >= FASTEST_SHARE && share <= SLOWEST_SHARE)
      splits.push((last = split));
  }
  if (splits.length === 0 || splits.length >= MOST_SPLITS) return null;
  splits.push({ distance, timeCs });
  return splits;
}
