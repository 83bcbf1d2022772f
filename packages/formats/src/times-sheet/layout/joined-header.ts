import { LIKE_A_TIME } from '../../sheet/cells.ts';
import type { Row } from '../../sheet/grid.ts';
import { fieldOfHeading, type TimesTable } from '../columns.ts';
import { parseColumnHeading } from '../slots.ts';

const MOST_HEADER_ROWS = 4;
const DISTANCE = /^\d{2,4} ?[my]?$/i;

const isTimeField = (text: string) => /time$/i.test(fieldOfHeading(text) ?? '');
const isLabel = (text: string) => !!text && !DISTANCE.test(text) && !!parseColumnHeading(text);
const headsTimes = (text: string) => DISTANCE.test(text) || isTimeField(text) || isLabel(text);

/** Null unless the upper row labels groups of the lower's columns, as "SCY" and "LCM" do over two sets of events. */
function joinRows(upper: string[], lower: string[]): string[] | null {
  const labels = upper.flatMap((text, column) => (isLabel(text) && text !== lower[column] ? column : []));
  const [first] = labels;
  if (!first || lower.some((text) => LIKE_A_TIME.test(text))) return null;
  // A lone label is a title that has been centred, unless it stands over an event.
  if (labels.length === 1 && !parseColumnHeading(`${upper[first]} ${lower[first] ?? ''}`)?.event) return null;
  const below = lower.slice(first).filter(Boolean);
  if (
    below.filter(headsTimes).length < 2 ||
    below.filter((text) => headsTimes(text) || fieldOfHeading(text)).length * 2 < below.length
  )
    return null;
  let label = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [over = '', under = ''] = [upper[column], lower[column]];
    if (over) label = labels.includes(column) ? over : '';
    return label && under && headsTimes(under) ? `${label} | ${under}` : under || over;
  });
}

/** Makes one header of several rows. A label holds up to the next one, whether its cells are merged or not. */
export function withJoinedHeader(table: TimesTable): TimesTable {
  let header: Row = table.header;
  let joined = 0;
  for (const row of table.rowsBelow(MOST_HEADER_ROWS - 1)) {
    const cells = joinRows(header.cells, row.cells);
    if (!cells) break;
    header = { place: row.place, cells };
    joined++;
  }
  return joined ? table.rearranged(table.titles, header, table.rowsAndHeaders.slice(joined)) : table;
}
