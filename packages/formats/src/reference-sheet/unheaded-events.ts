import type { Grid } from '../sheet/grid.ts';
import { holdsNoTime } from './facts.ts';
import { parseEventCell } from './scope-cells.ts';
import { WRITTEN_TIME } from './time-columns.ts';

/**
 * A printed table of cuts often has nothing, or a label, over its events. This heads that column just above the
 * first row of an event and its times, so that the rows before are read as labels. Null where there is no such row.
 */
export function withEventHeading({ name, rows }: Grid, within: number): Grid | null {
  for (const [index, { cells, place }] of rows.slice(0, within).entries()) {
    const words = cells.filter((text) => !holdsNoTime(text) && !WRITTEN_TIME.test(text));
    if (words.length !== 1 || !parseEventCell(words.join())) continue;
    const header = { place, cells: cells.map((text) => (text === words[0] ? 'Event' : '')) };
    return { name, rows: rows.toSpliced(index, 0, header) };
  }
  return null;
}
