import type { Preview } from '../question.ts';
import type { Grid, Row } from './grid.ts';

const SHOWN = { rows: 5, columns: 40, cellLength: 60 };
const MOST_TITLE_ROWS = 30;

const wordCount = ({ cells }: Row) => cells.filter((cell) => /^\D+$/.test(cell)).length;
const width = ({ cells }: Row) => cells.filter(Boolean).length;

/** The first rows of a sheet, from its header: the first row that is about as full as any and starts with words. */
export function previewOf({ name, rows }: Grid = { name: null, rows: [] }): Preview {
  const early = rows.slice(0, MOST_TITLE_ROWS);
  const widest = Math.max(0, ...early.map(width));
  const header = Math.max(
    0,
    early.findIndex((row) => width(row) * 2 > widest && wordCount(row) > 0),
  );
  const [headings = [], ...below] = rows
    .slice(header, header + SHOWN.rows + 1)
    .map(({ cells }) => cells.slice(0, SHOWN.columns));
  return {
    sheet: name,
    headings,
    rows: below.map((cells) => cells.map((cell) => cell.slice(0, SHOWN.cellLength))),
  };
}
