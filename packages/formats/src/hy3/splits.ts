import type { Split } from '@swimtrack/core/swim';
import type { Records } from '../fixed-width/records.ts';

const SLOTS = 11;
const SLOT_WIDTH = 11;
const COUNTER_WRAP = 100;

/** Adds a G1 line's splits. Until they are scaled, `distance` holds the line's counter. */
export function readSplits(records: Records, splits: Split[]): void {
  for (
    let column = 3;
    column < 3 + SLOTS * SLOT_WIDTH && records.char(column) !== ' ';
    column += SLOT_WIDTH
  ) {
    const previous = splits.at(-1)?.distance ?? 0;
    const counter = previous - (previous % COUNTER_WRAP) + records.integer(column + 1, column + 2);
    const distance = counter < previous ? counter + COUNTER_WRAP : counter;
    splits.push({ distance, timeCs: records.time(column + 3, column + 10) });
  }
}

/**
 * A step of the counter is usually 25, but half or twice that in some events. The last recorded split shows
 * which: its share of the time is close to its share of the distance.
 */
export function scaleSplits(splits: Split[], distance: number, timeCs: number): Split[] {
  const last = splits.findLast((split) => split.timeCs > 0);
  if (!last) return [];
  const estimate = (distance * last.timeCs) / timeCs / last.distance;
  const step = 25 * 2 ** Math.round(Math.log2(estimate / 25));
  for (const split of splits) split.distance *= step;
  return splits;
}
