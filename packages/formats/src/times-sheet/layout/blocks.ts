import { LIKE_A_TIME } from '../../sheet/cells.ts';
import type { Row } from '../../sheet/grid.ts';
import { fieldOfHeading, type TimesTable } from '../columns.ts';
import { parseColumnHeading, slotsOf } from '../slots.ts';
import { withJoinedHeader } from './joined-header.ts';

/** Tables side by side, such as the girls' on the left and the boys' on the right. Each repeats the first's headings. */
export function sideBySide(table: TimesTable): TimesTable[] {
  const { cells } = table.header;
  const first = cells.find(Boolean);
  const starts = cells.flatMap((heading, column) => (heading === first ? column : []));
  const subject =
    cells[table.indexOf(table.has('name') ? 'name' : table.has('event') ? 'event' : 'familyName')];
  if (starts.length < 2 || cells.filter((heading) => heading === subject).length !== starts.length)
    return [table];
  return starts.map((start, index) => {
    const cut = (row: Row): Row => {
      const own = row.cells.slice(start, starts[index + 1]);
      return { place: row.place, cells: own.slice(0, own.findLastIndex(Boolean) + 1) };
    };
    const cutAll = (rows: Row[]) => rows.map(cut).filter((row) => row.cells.length > 0);
    // A title with no neighbour is over all of the tables.
    const titles = table.titles.flatMap((row) =>
      row.cells.filter(Boolean).length === 1 ? row : cutAll([row]),
    );
    return table.rearranged(titles, cut(table.header), cutAll(table.rowsAndHeaders));
  });
}

const MOST_TABLES = 2000;

function isOtherHeader(row: Row, header: Row): boolean {
  if (row.cells.some((cell) => LIKE_A_TIME.test(cell)) || row.cells.join() === header.cells.join())
    return false;
  const filled = row.cells.filter(Boolean);
  return (
    filled.length > 1 &&
    filled.some(fieldOfHeading) &&
    filled.filter((cell) => fieldOfHeading(cell) ?? parseColumnHeading(cell)).length * 2 > filled.length
  );
}

/** Tables one under another, each with a header of its own. */
export function stacked(whole: TimesTable): TimesTable[] {
  const rows = whole.rowsAndHeaders;
  const starts = [{ header: whole.header, from: 0, to: rows.length }];
  for (const [index, row] of rows.entries()) {
    const last = starts.at(-1);
    if (!last || starts.length === MOST_TABLES || !isOtherHeader(row, last.header)) continue;
    if (
      index === last.from ||
      slotsOf(withJoinedHeader(whole.rearranged([], row, rows.slice(index + 1, index + 4)))).length === 0
    )
      continue;
    last.to = index;
    starts.push({ header: row, from: index + 1, to: rows.length });
  }
  if (starts.length === 1) return [whole];
  return starts.map(({ header, from, to }, index) =>
    withJoinedHeader(whole.rearranged(index === 0 ? whole.titles : [], header, rows.slice(from, to))),
  );
}
