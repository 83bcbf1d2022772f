import { OPEN_BAND, type AgeBand } from '@swimtrack/core/age-group';
import type { Race } from '@swimtrack/core/event';
import type { EventSex } from '@swimtrack/core/sex';
import type { Batch } from '../batch.ts';
import { checkFeed } from '../feed/check-feed.ts';
import { impossibleTime, tooFast } from '../meet/times.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readTime } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell, type Table } from '../sheet/table.ts';
import type { Scope } from './labels.ts';

/** The first line above the header that reads like the name of such a sheet. */
export const titleOf = (table: Table, keyword: RegExp): string | undefined =>
  table.titles.flatMap(({ cells }) => cells).find((text) => keyword.test(text));

export const titleText = (table: Table): string =>
  `${[table.name, ...table.titles.flatMap(({ cells }) => cells)].join(' ')} `;

const MENTIONS_AGES =
  /\b\d\d? ?(u|(&|and) ?(u|o|under|over))\b|(?<![\d/-])(9-10|1[1357]-1[2468])(?![\d/-])|age group/i;

/** Open is assumed only where the sheet's titles give no reason to doubt it. */
export function requireSwimmers({ sex, band }: Scope, titles: string, row: Row): AgeBand & { sex: EventSex } {
  if (!sex)
    throw new ReadError('nothing says which sex this is for. Add a Sex column, or --sex F or M', row.place);
  if (!band && MENTIONS_AGES.test(titles)) {
    throw new ReadError(
      'nothing says which ages this is for. Add an Age Group column, or --ages 11-12',
      row.place,
    );
  }
  return { sex, ...OPEN_BAND, ...band };
}

export const holdsNoTime = (text: string): boolean =>
  isBlank(text) || /^(nt|ns|x+|tb[ad]|vacant)$/i.test(text);

/** Null for a cell with no time, or with an impossible one that the operator asked to leave out. */
export function readRaceTime(cell: Cell, race: () => Race, context: ReadContext): number | null {
  if (holdsNoTime(cell.text)) return null;
  const timeCs = readTime({ text: cell.text.replace(/ ?\*$/, ''), place: cell.place });
  const { event, course } = race();
  const fault = tooFast(event, course, timeCs);
  if (fault) impossibleTime(fault, cell.place, context);
  return fault ? null : timeCs;
}

export function readChoice<Value extends string>(cell: Cell, values: readonly Value[]): Value | undefined {
  const value = values.find((each) => each === cell.text.toLowerCase());
  if (cell.text && !value) throw unreadable(cell, `one of ${values.join(', ')}`);
  return value;
}

/** A fact of the whole sheet: from its column, or else from the operator. */
export const factCell = <Field extends string>(
  table: Table<Field>,
  row: Row,
  field: Field,
  [flag, option]: [string, string | undefined],
): Cell => (table.text(row, field) ? table.cell(row, field) : { text: option ?? '', place: flag });

/** A sheet's rows pass the same checks as any feed. */
export function feedBatch(rows: object): Batch {
  const checked = checkFeed(rows);
  if ('feed' in checked) return { kind: 'feed', feed: checked.feed, line: null };
  throw new ReadError(checked.message, String(checked.path.at(-1)));
}
