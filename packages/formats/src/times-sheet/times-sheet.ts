import { nameWords } from '@swimtrack/core/names';
import type { ReadContext } from '../read-context.ts';
import { quoted } from '../read-error.ts';
import type { SheetKind } from '../sheet/table.ts';
import { COLUMNS, namesSwimmers, type Field, type TimesTable } from './columns.ts';
import { MeetGrouper } from './group-meets.ts';
import { sideBySide, stacked } from './layout/blocks.ts';
import { withJoinedHeader } from './layout/joined-header.ts';
import { withEveryColumnHeaded } from './layout/unheaded-columns.ts';
import { RowReader } from './row-reader.ts';
import type { Section } from './section.ts';
import { checkSlotsDiffer, slotsOf } from './slots.ts';
import { UnreadTimes } from './unread-times.ts';

/** In a workbook with a sheet for each swimmer, the swimmer who is named must not get everyone's times. */
function sheetsOfSwimmer(tables: TimesTable[], context: ReadContext): TimesTable[] {
  const swimmer = nameWords(context.options.swimmer ?? '');
  const isTheirs = ({ name }: TimesTable) => {
    const [first = '', ...rest] = nameWords(name ?? '');
    return swimmer.includes(first) && rest.every((word) => swimmer.some((part) => part.startsWith(word)));
  };
  if (!tables.some(isTheirs)) return tables;
  return tables.filter((table) => {
    if (isTheirs(table) || namesSwimmers(table)) return true;
    context.note(`The sheet ${quoted(table.name ?? '')} is not named for the swimmer and was not read.`);
    return false;
  });
}

/** Reads tables that stand one under another, so a heading over one holds for the next. */
function readTables(
  tables: TimesTable[],
  meets: MeetGrouper,
  unread: UnreadTimes,
  context: ReadContext,
): void {
  let section: Section | undefined;
  for (const table of tables.map(withEveryColumnHeaded)) {
    const slots = slotsOf(table);
    checkSlotsDiffer(table, slots);
    // Counted first, so that a sheet past the limit is refused before the slow part.
    for (const row of table.rows)
      for (const { time } of slots) if (table.text(row, time)) context.countItem();
    const reader = new RowReader(table, slots, meets, context, section);
    const checkRow = unread.watch(table, slots);
    checkRow(table.header, false);
    table.rows.forEach((row, index) => checkRow(row, reader.read(row, table.rows[index + 1])));
    section = reader.section;
  }
}

/** Swims: one to a row, or a column for each event or each meet. */
export const timesSheet: SheetKind<Field> = {
  needs: 'times need an Event and a Time column, or a column for each event',
  columns: COLUMNS,
  recognises: (table) => slotsOf(withJoinedHeader(table)).length > 0,
  read(tables, context, unrecognised) {
    const meets = new MeetGrouper();
    const unread = new UnreadTimes(context);
    for (const sheet of sheetsOfSwimmer(tables.map(withJoinedHeader), context))
      for (const table of sideBySide(sheet)) readTables(stacked(table), meets, unread, context);
    for (const grid of unrecognised) unread.addSheet(grid);
    unread.check(meets.count);
    return meets.meets(context).map((meet) => ({ kind: 'meet', meet }));
  },
};
