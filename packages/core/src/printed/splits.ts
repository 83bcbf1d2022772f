import { distanceOf, isRelay } from '../event.ts';
import type { Split } from '../swim.ts';
import { parseTime } from '../time.ts';
import type { Line } from './line.ts';

const SPLIT = /^(\d{1,2}:)?\d{1,2}\.\d\d$/;
// A reaction time, a lap in brackets, or what stands for the finish of a swim that does not count.
const BESIDE_SPLITS = /^(r:.*|[+-]?0?\.\d\d|\(.*|.*\)|[xX]?(DQ|DNF|NS|DFS|NRT))$/;

/** The times of a line of splits, without those in brackets. Null for any other line. */
export function readSplitLine({ words }: Line): number[] | null {
  const times: number[] = [];
  for (const { text } of words) {
    const timeCs = SPLIT.test(text) ? parseTime(text) : null;
    if (timeCs !== null && timeCs >= 100) times.push(timeCs);
    else if (!BESIDE_SPLITS.test(text)) return null;
  }
  return times;
}

const INTERVALS = [25, 50, 100, 200];
// How far a lap may stray from even pace. Beyond this, a missed touch has joined two laps.
const FASTEST_LAP = 0.6;
const SLOWEST_LAP = 1.45;

/** Running totals of times that start again from nothing after every `run` of them. */
function totalsOf(times: readonly number[], run: number): number[] {
  let before = 0;
  return times.map((time, index) => {
    const total = before + time;
    if ((index + 1) % run === 0) before = total;
    return total;
  });
}

/**
 * A report prints running totals, laps, or totals within each leg of a relay, and never a distance. Splits
 * are kept only if one of those readings ends at the swim's time, in even steps.
 */
export function splitsOf(times: readonly number[], event: string, timeCs: number | null): Split[] | null {
  const interval = distanceOf(event) / times.length;
  if (timeCs === null || times.length < 2 || !INTERVALS.includes(interval)) return null;
  const totals = [times.length, 1, ...(isRelay(event) ? [times.length / 4] : [])]
    .map((run) => totalsOf(times, run))
    .find((each) => each[each.length - 1] === timeCs);
  const isEven = totals?.every((total, index) => {
    const share = ((total - (totals[index - 1] ?? 0)) * times.length) / timeCs;
    return share >= FASTEST_LAP && share <= SLOWEST_LAP;
  });
  return totals && isEven
    ? totals.map((total, index) => ({ distance: interval * (index + 1), timeCs: total }))
    : null;
}
