import { OPEN_BAND } from '@swimtrack/core/age-group';
import { isRelay } from '@swimtrack/core/event';
import { RECORD_CATEGORIES } from '@swimtrack/core/records/record';
import type { Batch } from '../batch.ts';
import { impossibleTime, tooFast } from '../meet/times.ts';
import { ask } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { isBlank } from '../sheet/cells.ts';
import { dateReader, parseMonth } from '../sheet/dates.ts';
import type { Row } from '../sheet/grid.ts';
import { headingKey, Table, unreadable, type Cell, type SheetKind } from '../sheet/table.ts';
import { eventRows } from './event-rows.ts';
import { feedBatch, readCellTime, readChoice, titleOf, titleText } from './facts.ts';
import { unsaid } from './race.ts';
import { SCOPE_COLUMNS } from './scope-cells.ts';
import { splitSideBySide } from './side-by-side.ts';

const HOLDER_HEADINGS = ['holder', 'record holder', 'holders', 'held by'];

const COLUMNS = {
  ...SCOPE_COLUMNS,
  time: ['time', 'record time', 'record'],
  holder: [...HOLDER_HEADINGS, 'name', 'names', 'swimmer', 'swimmers', 'athlete'],
  team: ['team', 'club', 'school', 'country'],
  date: ['date', 'date set', 'record date', 'year'],
  meet: ['meet', 'meet name', 'competition'],
  records: ['list', 'record list', 'list name'],
  type: ['category'],
  publisher: ['publisher'],
  lsc: ['lsc'],
  zone: ['zone'],
  asOf: ['as of', 'updated'],
};
type RecordsTable = Table<keyof typeof COLUMNS>;

const TITLE = /(?<!personal )\brecords\b/i;
const PARTIAL_DATE = /^(19|20)\d\d(-(0\d|1[0-2]))?$/;

function partialDateReader(table: RecordsTable, { options }: ReadContext) {
  const texts = table.rows.flatMap((row) => [table.text(row, 'date'), table.text(row, 'asOf')]);
  const readDate = dateReader([...texts, options.asOf ?? ''], options.dateOrder);
  return (cell: Cell) =>
    isBlank(cell.text)
      ? undefined
      : PARTIAL_DATE.test(cell.text)
        ? cell.text
        : (parseMonth(cell.text) ?? readDate(cell));
}

function listOf(
  table: RecordsTable,
  row: Row,
  { options }: ReadContext,
  readDate: (cell: Cell) => string | undefined,
) {
  const name = table.text(row, 'records') || (options.records ?? titleOf(table, TITLE));
  if (!name)
    throw new ReadError('this looks like a list of records, but nothing names it', null, ask('records'));
  const [publisher, lsc, zone] = (['publisher', 'lsc', 'zone'] as const).map(
    (field) => table.text(row, field) || options[field],
  );
  const fact = (field: 'type' | 'asOf', place: string): Cell =>
    table.text(row, field) ? table.cell(row, field) : { text: options[field] ?? '', place };
  const category = readChoice(fact('type', 'the category'), RECORD_CATEGORIES);
  const asOf = readDate(fact('asOf', "the list's date"));
  return { name, category, publisher, lsc, zone, asOf };
}

const hasSecondTable = (table: RecordsTable) =>
  table.otherColumns.some(({ heading }) => COLUMNS.time.includes(heading.toLowerCase()));

function tablesIn(table: RecordsTable, { options }: ReadContext): RecordsTable[] {
  if (!hasSecondTable(table)) return [table];
  return splitSideBySide(table, Object.keys(SCOPE_COLUMNS)).map((grid) => {
    const header = grid.rows.findIndex(({ place }) => place === table.header.place);
    return new Table(grid, header, COLUMNS, options.columns);
  });
}

function* recordsOf(table: RecordsTable, context: ReadContext) {
  if (hasSecondTable(table)) {
    throw new ReadError(
      'more than two tables stand side by side. Put one below the other, or on a sheet of its own',
      table.header.place,
    );
  }
  const readDate = partialDateReader(table, context);
  const titles = titleText(table);
  const column = table.indexOf('time');
  const refuse = (_: Row, fault: ReadError) => {
    throw fault;
  };
  for (const { row, event: named, raceAt } of eventRows(table, [column], context, refuse)) {
    const timeCs = readCellTime(table.cell(row, 'time'), named);
    if (timeCs === null) {
      context.skip('event without a record');
      continue;
    }
    const list = listOf(table, row, context, readDate);
    const race = raceAt(column);
    const [open] = unsaid(race, titles + list.name);
    if (open) throw new ReadError(open.cause, row.place, open.question);
    const { event, course, sex, band = OPEN_BAND } = race;
    const fault = course && tooFast(event, course, timeCs);
    if (fault) {
      impossibleTime(fault, table.cell(row, 'time').place, context);
      continue;
    }
    const [team, meet] = [table.text(row, 'team'), table.text(row, 'meet')];
    const written = table.text(row, 'holder') || (isRelay(event) ? team : '');
    if (!written) throw unreadable(table.cell(row, 'holder'), "the holder's name");
    const members = written.split(/ ?[,/] ?/);
    const holder = members.length === 4 && !written.includes(';') ? members.join('; ') : written;
    const swim = { timeCs, holder, team, meet, date: readDate(table.cell(row, 'date')) };
    yield {
      list,
      record: { event, course, sex, ...band, ...swim },
    };
  }
}

function read(tables: RecordsTable[], context: ReadContext): Batch[] {
  const rows = tables
    .flatMap((table) => tablesIn(table, context))
    .flatMap((table) => [...recordsOf(table, context)]);
  if (rows.length === 0) throw new ReadError('there are no records below the header');
  const recordLists = [...Map.groupBy(rows, ({ list }) => `${list.lsc} ${list.name}`).values()].map(
    (own) => ({
      ...own[0]?.list,
      records: own.map(({ record }) => record),
    }),
  );
  return [feedBatch({ recordLists })];
}

const TELLING_HEADINGS = [...HOLDER_HEADINGS, 'record time', 'record list'].map(headingKey);

export const recordsSheet: SheetKind<keyof typeof COLUMNS> = {
  needs: 'records need Event, Time and Holder',
  columns: COLUMNS,
  recognises: (table, options) =>
    table.has('event') &&
    table.has('time') &&
    table.has('holder') &&
    (Boolean(options.records ?? options.columns?.holder ?? titleOf(table, TITLE)) ||
      table.header.cells.some((heading) => TELLING_HEADINGS.includes(headingKey(heading)))),
  read,
};
