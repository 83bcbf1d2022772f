import { bandName, compareBands } from '../age-group.ts';
import { compareCourses, distanceOf, eventName, pairedEvent, strokeOf } from '../event.ts';
import { fastestPlausibleCs } from '../plausible-time.ts';
import { compareLevels, isKnownLevel } from '../standards/levels.ts';
import { formatTime } from '../time.ts';
import { cutTitle, type CutRow } from './rows.ts';

/** A cut that may be a slip. It is only pointed out, since publishers do print odd times on purpose. */
export interface CutDoubt {
  /** The cut's index in the rows given. */
  row: number;
  /** The cut that it disagrees with. */
  other: number | null;
  kind: 'implausible' | 'ceiling' | 'level' | 'distance' | 'course' | 'age';
  message: string;
}

/** The slowest cuts for the youngest swimmers are about five times the fastest plausible time. */
const SLOWEST_MULTIPLE = 7;
const METRES_PER_YARD = 0.9144;

/** Time for each metre, which is much the same in any pool. */
const paceOf = ({ event, course, timeCs }: CutRow) =>
  timeCs / (distanceOf(event) * (course === 'SCY' ? METRES_PER_YARD : 1));

/** Cuts that differ in one way, and how far the pace of each may be from that of the one before it. */
interface Series {
  kind: CutDoubt['kind'];
  sharedBy: (row: CutRow) => unknown[];
  order: (a: CutRow, b: CutRow) => number;
  isComparable?: (a: CutRow, b: CutRow) => boolean;
  least: number;
  most: number;
  nameOf: (row: CutRow) => string;
}

const SERIES: Series[] = [
  {
    kind: 'level',
    sharedBy: (row) => [row.sex, bandName(row), row.course, row.event],
    order: (a, b) => compareLevels(a.level, b.level),
    isComparable: (a, b) => isKnownLevel(a.level) && isKnownLevel(b.level),
    least: 0.7,
    most: 1,
    nameOf: ({ level }) => level,
  },
  {
    kind: 'distance',
    sharedBy: (row) => [row.sex, bandName(row), row.course, strokeOf(row.event), row.level],
    order: (a, b) => distanceOf(a.event) - distanceOf(b.event),
    least: 0.9,
    most: 1.45,
    nameOf: ({ event }) => eventName(event),
  },
  {
    kind: 'course',
    sharedBy: (row) => [row.sex, bandName(row), pairedEvent(row.event, 'SCY'), row.level],
    order: (a, b) => compareCourses(a.course, b.course),
    least: 0.92,
    most: 1.2,
    nameOf: ({ course }) => course,
  },
  {
    kind: 'age',
    sharedBy: (row) => [row.sex, row.course, row.event, row.level],
    order: compareBands,
    isComparable: (a, b) => a.ageMax !== null && b.ageMin === a.ageMax + 1,
    least: 0.6,
    most: 1.05,
    nameOf: bandName,
  },
];

function faultOf(row: CutRow): Pick<CutDoubt, 'kind' | 'message'> | null {
  const { event, course, timeCs, ceilingCs } = row;
  const fastestCs = fastestPlausibleCs(event, course);
  const time = formatTime(timeCs);
  if (timeCs < fastestCs)
    return { kind: 'implausible', message: `${cutTitle(row)}: ${time} is faster than anyone has swum.` };
  if (timeCs > SLOWEST_MULTIPLE * fastestCs)
    return { kind: 'implausible', message: `${cutTitle(row)}: ${time} is far too slow for this distance.` };
  if (!ceilingCs || ceilingCs < timeCs) return null;
  const message = `${cutTitle(row)}: the too-fast limit, ${formatTime(ceilingCs)}, is not faster than the cut, ${time}, so nobody could enter.`;
  return { kind: 'ceiling', message };
}

type Indexed = CutRow & { index: number };

interface Clash {
  series: Series;
  before: Indexed;
  after: Indexed;
  /** Of `after`. */
  isSlow: boolean;
}

function clashesIn(rows: Indexed[], series: Series): Clash[] {
  const groups = new Map<string, Indexed[]>();
  for (const row of rows) {
    const key = series.sharedBy(row).join('\n');
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap((group) =>
    group.sort(series.order).flatMap((after, index) => {
      const before = group[index - 1];
      if (!before || series.isComparable?.(before, after) === false) return [];
      const ratio = paceOf(after) / paceOf(before);
      const isSlow = ratio > series.most;
      return isSlow || ratio < series.least ? { series, before, after, isSlow } : [];
    }),
  );
}

/** The cuts to check before a table is saved, each with one sentence, in the order of `rows`. */
export function cutDoubts(rows: readonly CutRow[]): CutDoubt[] {
  const doubts = new Map<number, CutDoubt>();
  const plausible: Indexed[] = [];
  rows.forEach((row, index) => {
    const fault = faultOf(row);
    if (fault) doubts.set(index, { row: index, other: null, ...fault });
    if (fault?.kind !== 'implausible') plausible.push({ ...row, index });
  });

  // One slip disagrees with all its neighbours, so of two cuts the one that disagrees with more is named.
  const clashes = SERIES.flatMap((series) => clashesIn(plausible, series));
  const counts = new Map<Indexed, number>();
  for (const row of clashes.flatMap(({ before, after }) => [before, after]))
    counts.set(row, (counts.get(row) ?? 0) + 1);
  for (const { series, before, after, isSlow } of clashes) {
    const [row, other] =
      (counts.get(before) ?? 0) > (counts.get(after) ?? 0) ? [before, after] : [after, before];
    if (doubts.has(row.index)) continue;
    const look = isSlow === (row === after) ? 'slow' : 'fast';
    const message = `${cutTitle(row)}: ${formatTime(row.timeCs)} looks too ${look} beside the ${series.nameOf(other)} cut, ${formatTime(other.timeCs)}.`;
    doubts.set(row.index, { row: row.index, other: other.index, kind: series.kind, message });
  }
  return [...doubts.values()].sort((a, b) => a.row - b.row);
}
