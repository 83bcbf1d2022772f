import { LIMITS, pastLimit } from '../limits.ts';

export interface Row {
  /** Such as "line 12" or 'sheet "Girls", row 12'. */
  place: string;
  /** Trimmed. A workbook's dates read "2026-11-14", and its times "1:05.20". */
  cells: string[];
  /** By field: what a heading or the row above says for a cell that is empty or missing. */
  implied?: Partial<Record<string, string>>;
}

/** A CSV file, or one sheet of a workbook, without its empty rows. */
export interface Grid {
  name: string | null;
  rows: Row[];
}

const UNTIDY = /^\s|\s$|\s\s|[^ -~]/;
const FULL_WIDTH = /[\uFF01-\uFF5E]+/g;
// Longer numbers in this form are ids that have lost digits, and must stay recognisable as such.
const SCIENTIFIC = /^\d[.,]\d+e\+0?[0-4]$/i;

function tidy(cell: string): string {
  if (SCIENTIFIC.test(cell)) return String(Number(cell.replace(',', '.')));
  if (!UNTIDY.test(cell)) return cell;
  return cell
    .normalize()
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

const MOST_SHARED_TEXTS = 50_000;
const SHARED_TEXTS = new WeakMap<Grid, Map<string, string>>();

/** A long sheet repeats its names, events and dates, so each is tidied and held once. */
function sharedText(grid: Grid, cell: string): string {
  let texts = SHARED_TEXTS.get(grid);
  if (!texts) SHARED_TEXTS.set(grid, (texts = new Map()));
  let text = texts.get(cell);
  if (text === undefined) {
    text = tidy(cell);
    if (texts.size < MOST_SHARED_TEXTS) texts.set(cell, text);
  }
  return text;
}

/** Adds a row to a grid, unless it is empty. */
export function addRow(grid: Grid, written: string[], place: string): void {
  if (written.some((cell) => cell.length > LIMITS.cellLength)) {
    throw pastLimit("a cell's length", LIMITS.cellLength, place);
  }
  const cells = written.map((cell) => sharedText(grid, cell));
  cells.length = cells.findLastIndex(Boolean) + 1;
  if (cells.length > LIMITS.sheetColumns)
    throw pastLimit('the number of columns', LIMITS.sheetColumns, place);
  if (cells.length > 0) grid.rows.push({ place, cells });
  if (grid.rows.length > LIMITS.sheetRows) throw pastLimit('the number of rows', LIMITS.sheetRows, place);
}
