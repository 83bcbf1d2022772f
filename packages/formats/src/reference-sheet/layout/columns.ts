import {
  ASPECTS,
  NAMES_A_COLUMN,
  only,
  speaksOf,
  type Aspect,
  type Heading,
  type Labelled,
} from './headings.ts';
import { cellsOf, itemsOf, type Line } from './lines.ts';
import { spread } from './spread.ts';
import { middleOf, nearest, overlaps, type Span } from './words.ts';

/** For each aspect, the latest line of headings that spoke of it. */
export type HeadingsInForce = Partial<Record<Aspect, Heading[]>>;

const byMiddle = (a: Span, b: Span) => middleOf(a) - middleOf(b);

/** The columns that some cells stand in. The fullest line sets them, so that a cell across two does not join them. */
export function columnsOf(lines: Span[][]): Span[] {
  const columns: Span[] = [];
  for (const cells of lines.toSorted((a, b) => b.length - a.length)) {
    columns.push(...cells.filter((cell) => !columns.some((column) => overlaps(column, cell))));
  }
  return columns.sort(byMiddle);
}

/** Whether a heading stands over the events, or other labels of the lines, and not over times. */
function isBesideTimes(heading: Heading, columns: Span[], labelColumns: Span[]): boolean {
  if (NAMES_A_COLUMN.test(heading.text)) return true;
  const under = nearest([...columns, ...labelColumns], heading);
  return under !== undefined && labelColumns.includes(under) && overlaps(under, heading);
}

/** A column with no time in it shows only in the headings, and must not shift the others. */
function withEmptyColumns(columns: Span[], labelColumns: Span[], inForce: HeadingsInForce): Span[] {
  const rows = Object.values(inForce).map((row) =>
    row.filter(
      (heading) =>
        !NAMES_A_COLUMN.test(heading.text) && !labelColumns.some((each) => overlaps(each, heading)),
    ),
  );
  const [widest = []] = rows.sort((a, b) => b.length - a.length);
  if (widest.length <= columns.length) return columns;
  const taken = new Set(columns.map((column) => nearest(widest, column)));
  const empty = widest.filter((heading) => !taken.has(heading) && heading.isPlain);
  return [...columns, ...empty].sort(byMiddle);
}

/** Girls' and boys' headings stay on their own side of the events. */
function spreadBySide(headings: Heading[], columns: Span[], events: Span | undefined) {
  const sideOf = (span: Span) => (events && middleOf(span) > middleOf(events) ? 1 : 0);
  const sides = [0, 1].map((side) => ({
    headings: headings.filter((each) => sideOf(each) === side),
    columns: columns.filter((each) => sideOf(each) === side),
  }));
  return sides.every((side) => side.headings.length > 0 && side.columns.length > 0)
    ? sides.flatMap((side) => spread(side.headings, side.columns))
    : spread(headings, columns);
}

export type Column = Span & { scope: Labelled };

/** A table's columns of times, each with what its headings say. */
export function headedColumns(body: Line[], inForce: HeadingsInForce): Column[] {
  const labelColumns = columnsOf(body.map((line) => itemsOf(line, 'event', 'label', 'number')));
  const [events] = columnsOf(body.map((line) => itemsOf(line, 'event')));
  const timed = columnsOf(body.map(cellsOf));
  const spans = withEmptyColumns(timed, labelColumns, inForce);
  const columns: Column[] = spans.map(({ from, to }) => ({ from, to, scope: {} }));
  const areAlike = () => new Set(columns.map(({ scope }) => JSON.stringify(scope))).size < columns.length;

  for (const aspect of ASPECTS) {
    const row = inForce[aspect] ?? [];
    const speaking = row.filter(({ scope }) => speaksOf(scope, aspect));
    // A column with no level in its heading is the plain cut, so it takes none from its neighbour.
    const mayBeUnsaid = aspect === 'level' || aspect === 'isCeiling';
    const overTimes = row.filter((heading) => !isBesideTimes(heading, spans, labelColumns));
    let headings = speaking;
    if (mayBeUnsaid) {
      const isForAll = !speaking.some((heading) => overTimes.includes(heading));
      headings = isForAll ? speaking.filter(({ isPlain }) => isPlain).slice(0, 1) : overTimes;
    }
    const [lone] = headings;
    const isForOne =
      mayBeUnsaid && headings.length === 1 && row.length === 1 && areAlike() && !inForce.isCeiling;
    const under = lone && isForOne ? nearest(columns, lone) : undefined;
    spreadBySide(headings, spans, events).forEach((heading, index) => {
      const column = columns[index];
      if (!column || !heading || !speaksOf(heading.scope, aspect)) return;
      if (!under || under === column || !overlaps(under, heading))
        Object.assign(column.scope, only(heading.scope, aspect));
    });
  }
  return columns;
}
