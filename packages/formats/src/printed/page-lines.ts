import { readEventHeading } from '@swimtrack/core/printed/event-heading';
import { addWords, textOf, type Line, type Word } from '@swimtrack/core/printed/line';
import { holdsTime } from '@swimtrack/core/printed/outcome';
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
  const texts = rows.slice(0, LONGEST_TITLE).map(textOfRow);
  const body = texts.findIndex((text) => readEventHeading(text) ?? holdsTime(text));
  const kind = texts.slice(0, body < 0 ? undefined : body).findIndex(reportKindOf);
  return kind >= 0 ? kind + 1 : page.number === 1 ? Math.max(body, 0) : 0;
}

/** The lines of each page in the order in which they are read: the title, then down each column. */
export function linesOfPages(pages: readonly Page[]): Line[][] {
  const sheets = pages.map((page) => {
    const body = rowsOf(page.cells);
    const title = body.splice(0, countTitleRows(body, page));
    return { page: page.number, title, body, stretches: stretchesIn(body) };
  });
  // A page's own rows come first, since a packet may join reports of different layouts.
  const usual = commonStretches(sheets.flatMap(({ stretches }) => stretches));
  const unit = characterWidth(sheets.flatMap(({ body }) => body.flatMap((row) => row[0]?.height ?? [])));
  const margin = leftMargin(sheets.flatMap(({ body }) => body));
  return sheets.map(({ page, title, body, stretches }) => {
    const offsets = columnOffsets([...commonStretches(stretches), ...usual]);
    const lines = title.map((row): Line => ({ ...lineOf(row, 0, unit, page, 1), isTitle: true }));
    const cells = offsets.length > 1 ? body.flat() : [];
    offsets.forEach((offset, index) => {
      const from = index === 0 ? -Infinity : margin + offset - MARGIN_SLACK;
      const to = margin + (offsets[index + 1] ?? Infinity) - MARGIN_SLACK;
      const rows = offsets.length > 1 ? rowsOf(cells.filter(({ x }) => x >= from && x < to)) : body;
      for (const row of rows) lines.push(lineOf(row, offset, unit, page, index + 1));
    });
    return lines;
  });
}

const characterWidth = (fontSizes: number[]) =>
  CHARACTER_WIDTH * (fontSizes.sort((a, b) => a - b)[fontSizes.length >> 1] || 9);

/** Events are headed at a column's left edge. A browser's own head and foot may lie further out. */
function leftMargin(rows: readonly Cell[][]): number {
  const headings = rows.flatMap(([first]) => (first && /^\(?(Event|#)/.test(first.text) ? first.x : []));
  return headings.reduce((least, x) => Math.min(least, x), headings[0] ?? 0);
}
