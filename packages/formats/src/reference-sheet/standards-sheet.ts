import type { CutsFacts } from '@swimtrack/api/file-rows';
import { STANDARD_TYPES } from '@swimtrack/core/standards/publication';
import { unguard } from '@swimtrack/core/own-cuts/csv';
import type { Batch } from '../batch.ts';
import type { ReadOptions } from '../options.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { dateReader } from '../sheet/dates.ts';
import type { Row } from '../sheet/grid.ts';
import type { SheetKind, Table } from '../sheet/table.ts';
import { CutsCollector } from './cuts-collector.ts';
import { eventRows } from './event-rows.ts';
import { readCellTime, readChoice, titleOf, titleText } from './facts.ts';
import { readLabel } from './labels.ts';
import { readCutsGrids } from './layout/read-layout.ts';
import { isStroke } from './layout/stroke-headings.ts';
import { readLevel } from './levels.ts';
import { parseEventCell, SCOPE_COLUMNS } from './scope-cells.ts';
import { gridOf } from './side-by-side.ts';
import { timeColumns } from './time-columns.ts';
import { withEventHeading } from './unheaded-events.ts';

const COLUMNS = {
  ...SCOPE_COLUMNS,
  level: ['level', 'standard level'],
  /** Taken as written, where `level` is put in the usual spelling. */
  levelName: ['level name'],
  time: ['time', 'cut', 'cut time', 'qualifying time', 'standard time'],
  ceiling: ['ceiling', 'too fast at'],
  standards: ['set name', 'publication', 'standards', 'meet', 'meet name'],
  type: ['type'],
  season: ['season'],
  publisher: ['publisher'],
  lsc: ['lsc'],
  zone: ['zone code', 'zone'],
  qualifyFrom: ['valid from', 'qualify from', 'qualifying from', 'qualifying start', 'window start'],
  qualifyTo: ['valid to', 'qualify to', 'qualifying to', 'qualifying end', 'window end'],
  meetDate: ['meet date', 'meet start'],
  entryDeadline: ['entry deadline', 'deadline', 'entries due'],
};
type StandardsTable = Table<keyof typeof COLUMNS>;

const DATE_FIELDS = ['qualifyFrom', 'qualifyTo', 'meetDate', 'entryDeadline'] as const;
const TITLE = /standard|\bcuts?\b|qualifying|motivational/i;
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?-[a-z]{3}|[a-z]{3}-\d\d)$/i;
const OF_A_SWIM = /name|swimmer|athlete|holder|^(first|last)$|date|best|^pb$/i;

/** Reads the facts of the publication that a row belongs to. */
function factsReader(table: StandardsTable, { options }: ReadContext): (row: Row) => CutsFacts {
  const texts = DATE_FIELDS.flatMap((field) => table.rows.map((row) => table.text(row, field)));
  const readDate = dateReader(texts, options.dateOrder);
  const title = options.standards ?? titleOf(table, TITLE);
  return (row) => {
    const [validFrom, validTo, meetStart, entryDeadline] = DATE_FIELDS.map((field) =>
      table.text(row, field) ? readDate(table.cell(row, field)) : undefined,
    );
    const [name = title, season, publisher, lsc, zone] = (
      ['standards', 'season', 'publisher', 'lsc', 'zone'] as const
    ).map((field) => unguard(table.text(row, field)) || undefined);
    const type = readChoice(table.cell(row, 'type'), STANDARD_TYPES);
    return { name, type, season, publisher, lsc, zone, validFrom, validTo, meetStart, entryDeadline };
  };
}

function collect(table: StandardsTable, cuts: CutsCollector, context: ReadContext): void {
  const columns = timeColumns(table);
  const factsOf = factsReader(table, context);
  const leaveUnread = (row: Row, { message }: ReadError) =>
    context.leaveUnread({ page: null, text: row.cells.filter(Boolean).join(' '), reason: message });
  for (const { row, event, raceAt } of eventRows(table, columns, context, leaveUnread)) {
    const facts = factsOf(row);
    const rowLevel = unguard(table.text(row, 'levelName')) || readLevel(table.text(row, 'level')).level;
    for (const column of columns) {
      const cell = table.cell(row, column);
      let timeCs;
      try {
        timeCs = readCellTime(cell, event);
      } catch (error) {
        if (!(error instanceof ReadError)) throw error;
        leaveUnread(row, error);
      }
      if (!timeCs) continue;
      const race = raceAt(column);
      if (DATE.test(race.level ?? ''))
        throw new ReadError(
          'the heading is a date. Type an age group as text, such as Ages 11-14',
          cell.place,
        );
      if (column === table.indexOf('ceiling')) race.isCeiling = true;
      if (rowLevel) race.level = rowLevel;
      cuts.add({ race, timeCs, facts, place: cell.place, page: null, isOfLevel: table.has('levelName') });
    }
  }
}

/** Tables abreast, strokes that lead their distances and times with a course's letter are read as in a PDF. */
function isLaidOutForTheEye(cells: string[]): boolean {
  const filled = cells.filter(Boolean);
  return (
    filled.filter((text) => /^\d+\W*\d* ?[a-z]/i.test(text) && parseEventCell(text)).length > 1 ||
    (filled.length === 1 && filled.some(isStroke)) ||
    filled.some((text) => /\d\.\d\d ?[YLS]$/.test(text) || isStroke(/^(\D+) \d+$/.exec(text)?.[1] ?? ''))
  );
}

function read(tables: StandardsTable[], context: ReadContext): Batch[] {
  const isLaidOut = tables.some(
    (table) => !table.has('levelName') && table.rows.some(({ cells }) => isLaidOutForTheEye(cells)),
  );
  const laidOut = isLaidOut ? readCutsGrids(tables.map(gridOf), context) : null;
  if (laidOut) return laidOut;
  const cuts = new CutsCollector(context, tables.map(titleText).join(''));
  for (const table of tables) collect(table, cuts, context);
  const batches = cuts.batches();
  if (batches.length > 0) return batches;
  throw new ReadError(context.unread[0]?.reason ?? 'there are no times below the header');
}

/** Times with no swimmer or day, under headings or a title that a list of one swimmer's swims would not have. */
function recognises(table: StandardsTable, options: ReadOptions): boolean {
  if (!table.has('event') || (options.swimmer && !options.standards)) return false;
  const columns = timeColumns(table);
  if (columns.length === 0) return false;
  if (options.standards) return true;
  const isOfSwims = table.otherColumns.some(({ heading }) => OF_A_SWIM.test(heading));
  const isCutColumn = (column: number) =>
    !/^(time)?$/i.test(table.text(table.header, column)) &&
    readLabel(table.text(table.header, column)).isPlain;
  return (
    !isOfSwims &&
    (table.has('level') ||
      table.has('levelName') ||
      columns.some(isCutColumn) ||
      titleOf(table, TITLE) !== undefined)
  );
}

export const standardsSheet: SheetKind<keyof typeof COLUMNS> = {
  needs: 'standards need Event and a column of times for each level or course',
  columns: COLUMNS,
  recognises,
  withHeader: withEventHeading,
  read,
};
