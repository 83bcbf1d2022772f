import type { Split } from '@swimtrack/core/swim';
import type { Records } from '../fixed-width/records.ts';

const TIMES_PER_LINE = 10;

/** Adds a G0 line's splits. */
export function readSplits(records: Records, splits: Split[]): void {
  const step = records.integer(59, 62);
  const before = ((records.integer(56, 56) || 1) - 1) * TIMES_PER_LINE;
  const isInterval = records.char(63) === 'I';
  for (let slot = 0; slot < TIMES_PER_LINE; slot++) {
    const timeCs = records.time(64 + slot * 8, 71 + slot * 8);
    if (!timeCs) continue;
    const distance = (before + slot + 1) * step;
    const last = splits.at(-1) ?? { distance: 0, timeCs: 0 };
    if (!isInterval) splits.push({ distance, timeCs });
    // After a missed interval, the time from the start is unknown.
    else if (last.distance === distance - step) splits.push({ distance, timeCs: last.timeCs + timeCs });
  }
}
