import { readEventHeading } from '@swimtrack/core/printed/event-heading';
import { addWords, textOf, type Line, type Word } from '@swimtrack/core/printed/line';
import { LONGEST_TITLE, reportKindOf } from '@swimtrack/core/printed/title';
import { columnOffsets, commonStretches, stretchesIn } from './page-columns.ts';
import { rowsOf, type Cell, type Page } from './positioned-text.ts';

/** A character is about this share of its font's size wide. */
const CHARACTER_WIDTH = 0.55;
/** A heading may start this many points left of where the columns' spacing puts it. */
const MARGIN_SLACK = 3;

/** A letter from another font, such as the ñ of Peña, is stored apart from the rest of its word. */
const continuesWord = (cell: Cell, before: Cell) =>
  Math.abs(cell.x - before.x - before.width) < 0.5 &&
  /^(\p{Ll}|[^\0-\x7F])/u.test(cell.text) &&
  /\p{L}$/u.test(before.text);

/** `left` is the column's edge, and `unit` the width of a character. */
function lineOf(cells: readonly Cell[], left: number, unit: number, page: number, column: number): Line {
  const words: Word[] = [];
  let before: Cell | undefined;
  for (const cell of cells) {
    const count = words.length;
    addWords(words, cell.text, (cell.x - left) / unit, cell.width / cell.text.length / unit);
    const last = words[count - 1];
    if (last && before && continuesWord(cell, before)) {
      const [rest] = words.splice(count, 1);
      if (rest) Object.assign(last, { text: last.text + rest.text, end: rest.end });
    }
    before = cell;
  }
  return { text: textOf(words), words, keepsLayout: true, isTitle: false, page, column };
}

const textOfRow = (row: readonly Cell[]) => row.map(({ text }) => text).join(' ');

/** A page's title ends by naming the kind of report. Without that, only the first page has one. */
function countTitleRows(rows: readonly Cell[][], page: Page): number {
  const head = rows.slice(0, LONGEST_TITLE);
  const texts = head.map(textOfRow);
  const kind = texts.findIndex(reportKindOf);
  if (kind >= 0 && stretchesIn(head.slice(0, kind)).length === 0) return kind + 1;
  return page.number === 1 ? Math.max(texts.findIndex(readEventHeading), 0) : 0;
}

/** The cells of each column, given where the second and later ones start. */
function cellsByColumn(rows: readonly Cell[][], edges: readonly number[]): Cell[][] {
  const columns: Cell[][] = [[], ...edges.map(() => [])];
  for (const row of rows) {
    let column = 0;
    for (const cell of row) {
      while (cell.x >= (edges[column] ?? Infinity)) column++;
      columns[column]?.push(cell);
    }
  }
  return columns;
}

/**
 * The lines of each page in the order in which they are read: the title, then down each column. A page's lines
 * are made when it is reached, so that a long report's words are never all in memory.
 */
export function linesOfPages(pages: readonly Page[]): Iterable<Line[]> {
  const sheets = pages.map((page) => {
    const body = rowsOf(page.cells);
    const title = body.splice(0, countTitleRows(body, page));
    return { page: page.number, title, body, stretches: stretchesIn(body) };
  });
  const usual = commonStretches(sheets.flatMap(({ stretches }) => stretches));
  const firstCells = sheets.flatMap(({ body }) => body.flatMap((row) => row[0] ?? []));
  const unit = characterWidth(firstCells.map(({ height }) => height));
  const margin = leftMargin(firstCells);

  function linesOf({ page, title, body, stretches }: (typeof sheets)[number]): Line[] {
    // A page's own rows come first, since a packet may join reports of different layouts.
    const offsets = columnOffsets([...commonStretches(stretches), ...usual]);
    const edges = offsets.slice(1).map((offset) => margin + offset - MARGIN_SLACK);
    const columns = edges.length > 0 ? cellsByColumn(body, edges).map(rowsOf) : [body];
    const lines = title.map((row): Line => ({ ...lineOf(row, 0, unit, page, 1), isTitle: true }));
    columns.forEach((rows, index) => {
      for (const row of rows) lines.push(lineOf(row, offsets[index] ?? 0, unit, page, index + 1));
    });
    return lines;
  }
  return { [Symbol.iterator]: () => sheets.values().map(linesOf) };
}

const characterWidth = (fontSizes: number[]) =>
  CHARACTER_WIDTH * (fontSizes.sort((a, b) => a - b)[fontSizes.length >> 1] || 9);

const STARTS_HEADING = /^\(?(Event|#|(Girls|Boys|Women|Men|Mixed)\b)/;

/** Events are headed at a column's left edge. A browser's own head and foot may lie further out. */
function leftMargin(firstCells: readonly Cell[]): number {
  const headings = firstCells.filter(({ text }) => STARTS_HEADING.test(text));
  return headings.reduce((least, { x }) => Math.min(least, x), headings[0]?.x ?? 0);
}
