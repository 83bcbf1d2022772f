import { nameWords } from '@swimtrack/core/names';
import type { ReadContext } from '../read-context.ts';
import { quoted } from '../read-error.ts';
import type { SheetKind } from '../sheet/table.ts';
import { COLUMNS, namesSwimmers, type Field, type TimesTable } from './columns.ts';
import { groupMeets } from './group-meets.ts';
import { RowReader } from './row-reader.ts';
import { slotsOf, type Slot } from './slots.ts';

const LIKE_A_TIME = /^(\d\d?:)?\d\d[.,]\d\d[a-z]?$/i;
const NOT_A_RESULT = /seed|entry|adj|conver|improve|drop|diff|split|point|goal|cut|standard|resultsec/i;

/** A column of times under a misspelt or repeated heading must not go unread in silence. */
function noteUnreadTimes(table: TimesTable, slots: Slot[], context: ReadContext): void {
  for (const { column, heading } of table.otherColumns) {
    if (NOT_A_RESULT.test(heading) || slots.some(({ time }) => time === column)) continue;
    if (!table.rows.some((row) => LIKE_A_TIME.test(table.text(row, column)))) continue;
    context.note(
      `${table.header.place}: column ${column + 1} (${quoted(heading)}) seems to hold times and was not read.`,
    );
  }
}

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

/** Swims: one to a row, or a column for each event or each meet. */
export const timesSheet: SheetKind<Field> = {
  needs: 'times need an Event and a Time column, or a column for each event (a roster holds no times)',
  columns: COLUMNS,
  recognises: (table) => slotsOf(table).length > 0,
  read(tables, context) {
    const swims = sheetsOfSwimmer(tables, context).flatMap((table) => {
      const slots = slotsOf(table);
      // Counted first, so that a sheet past the limit is refused before the slow part.
      for (const row of table.rows)
        for (const { time } of slots) if (table.text(row, time)) context.countItem();
      noteUnreadTimes(table, slots, context);
      const reader = new RowReader(table, slots, context);
      for (const row of table.rows) reader.read(row);
      return reader.swims;
    });
    return groupMeets(swims).map((meet) => ({ kind: 'meet', meet }));
  },
};
