import { holdsOutcome } from '@swimtrack/core/printed/outcome';
import { ROW_NUMBER } from '@swimtrack/core/printed/row';
import type { Cell } from './positioned-text.ts';

/** The stretch of a page that a row covers, from the start of its name to the end of its first time. */
interface Stretch {
  start: number;
  end: number;
}

/** The names of one column start within this many points of each other. */
const SAME_COLUMN = 6;
const MOST_CANDIDATES = 12;
const NUMBER_THEN_NAME = /^(\*?\d{1,3}|-{2,3}) \p{L}/u;
const STARTS_WITH_LETTER = /^\p{L}/u;

/** Where the name starts, if a cell is a place with a name right beside it. */
function startOfName(cell: Cell, next: Cell | undefined): number | null {
  const end = cell.x + cell.width;
  if (ROW_NUMBER.test(cell.text))
    return next && next.x - end < 2.5 * cell.height && STARTS_WITH_LETTER.test(next.text) ? next.x : null;
  const place = NUMBER_THEN_NAME.exec(cell.text)?.[1];
  return place ? cell.x + (cell.width * (place.length + 1)) / cell.text.length : null;
}

/** Finds the rows of swimmers and relays among cells that share a baseline across the whole page. */
export function stretchesIn(rows: readonly Cell[][]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const row of rows) {
    let start: number | null = null;
    row.forEach((cell, index) => {
      if (start === null) start = startOfName(cell, row[index + 1]);
      else if (holdsOutcome(cell.text)) {
        stretches.push({ start, end: cell.x + cell.width });
        start = null;
      }
    });
  }
  return stretches;
}

const median = (values: number[]) => values.sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

/** The typical stretch of each group of rows that start alike, the largest group first. */
export function commonStretches(stretches: readonly Stretch[]): Stretch[] {
  const groups: Stretch[][] = [];
  let first = -Infinity;
  for (const stretch of stretches.toSorted((a, b) => a.start - b.start)) {
    if (stretch.start - first <= SAME_COLUMN) groups.at(-1)?.push(stretch);
    else {
      groups.push([stretch]);
      first = stretch.start;
    }
  }
  return groups
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_CANDIDATES)
    .map((group) => ({
      start: median(group.map(({ start }) => start)),
      end: median(group.map(({ end }) => end)),
    }));
}

/**
 * How far each column lies to the right of the first. An age before a team also looks like a place before a
 * name, so a candidate counts only if it overlaps no earlier one.
 */
export function columnOffsets(candidates: readonly Stretch[]): number[] {
  const columns: Stretch[] = [];
  for (const candidate of candidates) {
    if (columns.every(({ start, end }) => candidate.start > end || candidate.end < start))
      columns.push(candidate);
  }
  const starts = columns.map(({ start }) => start).sort((a, b) => a - b);
  const offsets = starts.map((start) => start - (starts[0] ?? 0));
  const [, pitch] = offsets;
  // One more, for the splits or legs that run over into a column with no row of its own.
  return pitch ? [...offsets, (offsets.at(-1) ?? 0) + pitch] : [0];
}
