/** A run of text, placed in points from the top left corner of its page as a reader sees it. */
export interface Cell {
  text: string;
  x: number;
  /** The baseline. It grows down the page. */
  y: number;
  /** Clipped text is stored whole, so it can reach under the next cell. */
  width: number;
  /** The size of the font. */
  height: number;
}

export interface Page {
  /** From 1. */
  number: number;
  width: number;
  height: number;
  /** In the order drawn, which is seldom the order read. None is blank. */
  cells: Cell[];
}

/** How far the baselines of one row may differ, in points. */
const BASELINE_TOLERANCE = 3.2;

/** Groups cells by baseline: rows from top to bottom, each from left to right. */
export function rowsOf(cells: readonly Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  let row: Cell[] = [];
  let baseline = -Infinity;
  for (const cell of cells.toSorted((a, b) => a.y - b.y)) {
    if (cell.y - baseline > BASELINE_TOLERANCE) {
      rows.push((row = []));
      baseline = cell.y;
    }
    row.push(cell);
  }
  for (const each of rows) each.sort((a, b) => a.x - b.x);
  return rows;
}
