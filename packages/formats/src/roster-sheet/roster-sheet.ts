import { dateOf } from '@swimtrack/core/calendar';
import type { RosterSwimmer } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { LIKE_A_TIME } from '../sheet/cells.ts';
import { dateReader } from '../sheet/dates.ts';
import type { SheetKind } from '../sheet/table.ts';
import { COLUMNS, NAME_FIELDS, namesSwimmers, type Field, type TimesTable } from '../times-sheet/columns.ts';
import { isPageLine, namesSwimmer } from '../times-sheet/heading.ts';
import { parseLabel, type Label } from '../times-sheet/label.ts';
import { storedText, SwimmerReader } from '../times-sheet/swimmer.ts';

const DETAILS: Field[] = ['sex', 'birthDate', 'birthYear', 'age', 'memberId', 'localId', 'group'];
const NOT_TIMES = /fee|dues|balance|paid|amount|owe|height|weight|^age|\$/i;
const LEVEL =
  '(pre-?)?(senior|junior|national|elite|novice|masters|gold|silver|bronze|red|white|blue|age|prep)';
const GROUP_NAME = new RegExp(`\\b(group|squad)\\b|^(${LEVEL} ?)+$`, 'i');
const SUMMARY = /^((grand |sub)?totals?|count)\b/i;
const UNNAMED_SHEET = /^(sheet|table|roster|swimmers|athletes|members)|roster$/i;

const holdsTimes = ({ header, rows }: TimesTable) =>
  rows.some(({ cells }) =>
    cells.some((cell, column) => LIKE_A_TIME.test(cell) && !NOT_TIMES.test(header.cells[column] ?? '')),
  );

/** Groups come from a column, or else from heading rows or the names of several sheets. */
function readRoster(table: TimesTable, isOneOfSeveral: boolean, context: ReadContext): RosterSwimmer[] {
  const birthDates = table.rows.map((row) => table.text(row, 'birthDate'));
  const reader = new SwimmerReader(table, context.options, dateReader(birthDates, context.options.dateOrder));
  const today = dateOf(Date.now());
  let sex: Label['sex'];
  let group = '';
  const readHeading = (text: string) => {
    const label = parseLabel(text);
    if (label?.sex) sex = label.sex;
    else group = text.replace(/^(training )?(group|squad): ?/i, '');
  };
  if (table.name && isOneOfSeveral && !UNNAMED_SHEET.test(table.name)) readHeading(table.name);
  const title = table.titles.at(-1)?.cells.filter(Boolean).join(' ') ?? '';
  if (parseLabel(title)?.sex || GROUP_NAME.test(title)) readHeading(title);
  return table.rows.flatMap((row) => {
    context.countItem();
    const [first = '', second] = row.cells.filter(Boolean);
    const isNamed = NAME_FIELDS.some((field) => table.text(row, field));
    if (SUMMARY.test(first) || (!second && isPageLine(first))) return [];
    if (!second && (!isNamed || GROUP_NAME.test(first) || !namesSwimmer(first))) {
      readHeading(storedText({ text: first, place: row.place }));
      return [];
    }
    const { listedAge, localId: _, ...swimmer } = reader.read(row, sex, today);
    return {
      ...swimmer,
      age: swimmer.age ?? listedAge,
      group: storedText(table.cell(row, 'group')) || group || null,
    };
  });
}

/** A club's swimmers, with no times. */
export const rosterSheet: SheetKind<Field> = {
  needs: 'a roster needs names with a sex, birth date, age, member id or group',
  columns: COLUMNS,
  recognises: (table) =>
    namesSwimmers(table) && DETAILS.some((field) => table.has(field)) && !holdsTimes(table),
  read(tables, context) {
    const swimmers = tables.flatMap((table) => readRoster(table, tables.length > 1, context));
    const distinct = new Map(swimmers.map((swimmer) => [JSON.stringify(swimmer), swimmer]));
    return [{ kind: 'roster', swimmers: [...distinct.values()] }];
  },
};
