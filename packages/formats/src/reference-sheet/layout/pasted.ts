import type { Row } from '../../sheet/grid.ts';
import { LEVEL_HEADING } from '../levels.ts';
import { blocksOf } from './blocks.ts';
import { headingOf, headingsIn, NAMES_A_COLUMN, splitHeadings } from './headings.ts';
import { cellsOf, isBodyLine, itemsOf, lineOf, type Item, type Line } from './lines.ts';
import { middleOf, rowHeight, SLOT, textOf, wordsInColumns, type Word } from './words.ts';
import { joinWrappedEvents } from './wrapped-events.ts';

const wordsAt = (text: string, middle: number): Word[] =>
  wordsInColumns([text]).map((word) => ({
    ...word,
    from: word.from + middle - SLOT / 2,
    to: word.to + middle - SLOT / 2,
  }));

/** The cells and events of a line in their order, which is all that tells its columns. */
const shapeOf = (line: Line) =>
  itemsOf(line, 'time', 'blank', 'event')
    .map(({ kind }) => (kind === 'event' ? 'e' : 'c'))
    .join('');

/** Cells go in the slots that the table's fullest line has for them, and labels in front. */
function placeBody(line: Line, shape: string): Line {
  const slots = (mark: string) => [...shape].flatMap((each, slot) => (each === mark ? slot : []));
  const [cells, events] = [slots('c'), slots('e')];
  const slotOf = (item: Item, index: number) =>
    (item.kind === 'event' ? events.shift() : cellsOf(line).includes(item) ? cells.shift() : undefined) ??
    index - line.items.length - 1;
  const words = line.items.flatMap((item, index) => wordsAt(item.text, slotOf(item, index) * SLOT));
  return lineOf({ ...line, words: words.sort((a, b) => a.from - b.from) });
}

/** In "Women Bonus Men" the middle is for both, so it takes a line of its own. */
function partMiddleLabel(line: Line): Line[] {
  const [first, ...middle] = line.items;
  const last = middle.pop();
  const isSex = (item: Item | undefined) => item?.kind === 'label' && item.scope.sex !== undefined;
  if (!first || !last || !isSex(first) || !isSex(last) || middle.length === 0 || middle.some(isSex))
    return [line];
  const words = middle.flatMap((item) => item.words);
  return /^(&|and|or)$/i.test(textOf(words))
    ? [line]
    : [lineOf({ ...line, words }), lineOf({ ...line, words: [...first.words, ...last.words] })];
}

/** Headings share the columns equally. Null where their number does not allow that. */
function placeHeadings(line: Line, cells: Item[]): Line | null {
  const isUnderEvent = /^(events?|strokes?)$/i.test(line.words[0]?.text ?? '');
  if (!isUnderEvent && !headingsIn(line)) return line;
  const parts = splitHeadings(line.items)
    .flatMap((items) => (items.every(({ kind }) => kind !== 'label') ? items.map((item) => [item]) : [items]))
    .map(textOf)
    .filter((text) => !NAMES_A_COLUMN.test(text))
    .filter(
      (text) =>
        /^\d/.test(text) ||
        LEVEL_HEADING.test(text) ||
        Object.keys(headingOf(text, { from: 0, to: 0 }).scope).length > 0,
    );
  if (parts.length < 2) return line;
  const width = cells.length / parts.length;
  if (!Number.isInteger(width)) return null;
  const words = parts.flatMap((text, index) => {
    const run = cells.slice(index * width, (index + 1) * width).map(middleOf);
    return wordsAt(text, ((run[0] ?? 0) + (run.at(-1) ?? 0)) / 2);
  });
  return lineOf({ ...line, words });
}

/**
 * Text copied from a PDF has only spaces between its cells. This sets its lines out in columns, by counting. A line
 * that has lost an empty cell cannot be placed, and goes to `unread`.
 */
export function layOutPasted(rows: Row[], unread: (line: Line, reason: string) => void): Line[] {
  const lines = rows.map(({ cells, place }, index) =>
    lineOf({ y: rowHeight(index), place, page: null, words: wordsInColumns([cells.join(' ')]) }),
  );
  let fullest: Line | undefined;
  return blocksOf(joinWrappedEvents(lines)).flatMap(({ above, lines: body }) => {
    const isHeaded = above.some((line) => (headingsIn(line)?.length ?? 0) > 1);
    fullest = [...(fullest && !isHeaded ? [fullest] : []), ...body].sort(
      (a, b) => shapeOf(b).length - shapeOf(a).length,
    )[0];
    if (!fullest) return above;
    const shape = shapeOf(fullest);
    const cells = cellsOf(placeBody(fullest, shape));
    const headings = above.flatMap(partMiddleLabel).map((line) => placeHeadings(line, cells));
    const placed = body.flatMap((line) => {
      const isWhole = cellsOf(line).length === cells.length || cellsOf(line).length === 0;
      if (isWhole && !headings.includes(null)) return placeBody(line, shape);
      if (isBodyLine(line) && itemsOf(line, 'time').length > 0)
        unread(line, 'the times and the headings differ in number, so it is not clear which is which');
      return [];
    });
    return [...headings.filter((line) => line !== null), ...placed];
  });
}
