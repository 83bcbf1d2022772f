import { columnsOf } from './columns.ts';
import { headingsIn } from './headings.ts';
import { cellsOf, isBodyLine, itemsOf, lineOf, type Line } from './lines.ts';
import { middleOf, phrasesOf, runsOf, spanOf, type Span } from './words.ts';

/** A table's body, with the titles and headings above it. */
export interface Block {
  above: Line[];
  lines: Line[];
  /** Those of `lines` that take up a line of the table. The rest are labels set between two of them. */
  rows: Line[];
}

/** The lines that are squeezed between two lines of times, as the label of a merged cell is. */
function linesBetween(lines: Line[]): Set<Line> {
  const hasCells = (line: Line | undefined) =>
    line !== undefined && cellsOf(line).length > 0 && isBodyLine(line);
  const runs = runsOf(lines, (before, line) => hasCells(before) !== hasCells(line));
  const gaps = runs
    .filter(([first]) => hasCells(first))
    .flatMap((run) => run.slice(1).map((line, index) => line.y - (run[index]?.y ?? 0)));
  const pitch =
    gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 1.5 * (lines.at(-1)?.words[0]?.size ?? 0);
  return new Set(
    runs.flatMap((run, index) => {
      const [before, after] = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]];
      return !hasCells(run[0]) && before && after && after.y - before.y < 1.4 * pitch ? run : [];
    }),
  );
}

/** Lines after the last table make a block with no body. */
export function blocksOf(lines: Line[]): Block[] {
  const between = linesBetween(lines);
  const body = new Set(lines.filter((line) => between.has(line) || isBodyLine(line)));
  return runsOf(lines, (before, line) => body.has(before) && !body.has(line)).map((run) => ({
    above: run.filter((line) => !body.has(line)),
    lines: run.filter((line) => body.has(line)),
    rows: run.filter((line) => body.has(line) && !between.has(line)),
  }));
}

export const eventColumnsOf = ({ lines }: Block): Span[] =>
  columnsOf(lines.map((line) => itemsOf(line, 'event')));

/** Where tables that stand abreast part. Each has as many columns left of its events as the first has. */
function dividersOf(block: Block): number[] {
  if (!block.lines.some((line) => itemsOf(line, 'event').length > 1)) return [];
  const [first, ...others] = eventColumnsOf(block);
  const columns = columnsOf(block.lines.map(cellsOf));
  const leading = columns.filter((column) => first && column.from < first.from).length;
  return others.map((events, index) => {
    const before = others[index - 1] ?? first ?? events;
    const inside = [
      before,
      ...columns.filter(({ from }) => from > before.from && from < events.from),
      events,
    ];
    const last = Math.max(0, inside.length - 2 - leading);
    const [left = before, right = events] = inside.slice(last);
    return leading > 0 ? (left.to + right.from) / 2 : left.to + (right.from - left.to) / 8;
  });
}

/** The lines of each table that stands abreast of another. Null for a block with only one. */
export function splitAbreast(block: Block): Line[][] | null {
  const dividers = dividersOf(block);
  if (dividers.length === 0) return null;
  const { from, to } = spanOf(columnsOf(block.lines.map(({ items }) => items)));
  const tableOf = (span: Span) => dividers.filter((divider) => middleOf(span) > divider).length;
  const isCentred = (span: Span) => Math.abs(middleOf(span) - (from + to) / 2) < (to - from) / 8;
  return [0, ...dividers].map((_, table) =>
    [...block.above, ...block.lines].flatMap((line, index) => {
      const isHeading = index < block.above.length;
      const parts = isHeading ? phrasesOf(line.words) : line.items.map(({ words }) => words);
      const isForAll =
        isHeading && parts.length === 1 && (isCentred(spanOf(line.words)) || !headingsIn(line));
      const words = isForAll ? line.words : parts.filter((part) => tableOf(spanOf(part)) === table).flat();
      return words.length > 0 ? lineOf({ ...line, words }) : [];
    }),
  );
}
