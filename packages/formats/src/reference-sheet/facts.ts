import type { Batch } from '../batch.ts';
import { checkFeed } from '../feed/check-feed.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readTime } from '../sheet/cells.ts';
import { unreadable, type Cell, type Table } from '../sheet/table.ts';

/** The first line above the header that reads like the name of such a sheet. */
export const titleOf = (table: Table, keyword: RegExp): string | undefined =>
  table.titles.flatMap(({ cells }) => cells).find((text) => keyword.test(text));

export const titleText = (table: Table): string =>
  `${[table.name, ...table.titles.flatMap(({ cells }) => cells)].join(' ')} `;

export const holdsNoTime = (text: string): boolean =>
  isBlank(text) || /^(nt|ns|x+|tb[ad]|vacant|\d+ (cut|standard))$/i.test(text);

/** Null for a cell with no time. Marks that point to a footnote are dropped. */
export const readCellTime = ({ text, place }: Cell, event: string): number | null =>
  holdsNoTime(text) ? null : readTime({ text: text.replace(/(?<=\d) ?[*#^+-]{1,3}$/, ''), place }, event);

export function readChoice<Value extends string>(cell: Cell, values: readonly Value[]): Value | undefined {
  const value = values.find((each) => each === cell.text.toLowerCase());
  if (cell.text && !value) throw unreadable(cell, `one of ${values.join(', ')}`);
  return value;
}

/** A sheet's rows pass the same checks as any feed. */
export function feedBatch(rows: object): Batch {
  const checked = checkFeed(rows);
  if ('feed' in checked) return { kind: 'feed', feed: checked.feed, line: null };
  throw new ReadError(checked.message, String(checked.path.at(-1)));
}
