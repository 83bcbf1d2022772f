import { bandName } from '@swimtrack/core/age-group';
import { STANDARD_TYPES } from '@swimtrack/core/standards/publication';
import { formatTime } from '@swimtrack/core/time';
import type { Batch } from '../batch.ts';
import type { ReadOptions } from '../options.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { dateReader } from '../sheet/dates.ts';
import type { Row } from '../sheet/grid.ts';
import type { Cell, SheetKind, Table } from '../sheet/table.ts';
import { eventRows } from './event-rows.ts';
import {
  factCell,
  feedBatch,
  readChoice,
  readRaceTime,
  requireSwimmers,
  titleOf,
  titleText,
} from './facts.ts';
import { readLabel } from './labels.ts';
import { readLevel } from './levels.ts';
import { SCOPE_COLUMNS } from './scope-cells.ts';
import { timeColumns } from './time-columns.ts';
import { withEventHeading } from './unheaded-events.ts';

const COLUMNS = {
  ...SCOPE_COLUMNS,
  level: ['level', 'standard level'],
  time: ['time', 'cut', 'cut time', 'qualifying time', 'standard time'],
  ceiling: ['ceiling'],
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
function factsReader(table: StandardsTable, { options }: ReadContext) {
  const texts = DATE_FIELDS.flatMap((field) => [
    options[field] ?? '',
    ...table.rows.map((row) => table.text(row, field)),
  ]);
  const readDate = dateReader(texts, options.dateOrder);
  const title = options.standards ?? titleOf(table, TITLE);
  return (row: Row) => {
    const cell = (field: (typeof DATE_FIELDS)[number] | 'type' | 'season' | 'publisher' | 'lsc' | 'zone') =>
      factCell(table, row, field, [`--${field.replace(/[A-Z]/, '-$&').toLowerCase()}`, options[field]]);
    const [validFrom, validTo, meetStart, entryDeadline] = DATE_FIELDS.map(cell).map((date) =>
      date.text ? readDate(date) : undefined,
    );
    const [season, publisher, lsc, zone] = (['season', 'publisher', 'lsc', 'zone'] as const).map(
      (field) => cell(field).text || undefined,
    );
    const name = table.text(row, 'standards') || title;
    if (!name) {
      throw new ReadError(
        'this looks like time standards, but nothing names them. Add --standards NAME, or --swimmer NAME if they are swims',
      );
    }
    const type = readChoice(cell('type'), STANDARD_TYPES);
    return { name, type, season, publisher, lsc, zone, validFrom, validTo, meetStart, entryDeadline };
  };
}

interface Figure {
  facts: ReturnType<ReturnType<typeof factsReader>>;
  table: { course: string; sex: string; ageGroup: string };
  event: string;
  level: string;
  isCeiling: boolean;
  timeCs: number;
  cell: Cell;
}

function* figuresOf(table: StandardsTable, context: ReadContext): Generator<Figure> {
  const columns = timeColumns(table);
  const titles = titleText(table);
  const factsOf = factsReader(table, context);
  for (const { row, raceAt } of eventRows(table, columns, context)) {
    const facts = factsOf(row);
    for (const column of columns) {
      const cell = table.cell(row, column);
      const timeCs = readRaceTime(cell, () => raceAt(column), context);
      if (timeCs === null) continue;
      const { event, course, ...scope } = raceAt(column);
      const swimmers = requireSwimmers(scope, titles + facts.name, row);
      if (DATE.test(scope.level ?? '')) {
        throw new ReadError(
          'the heading is a date. Type an age group as text, such as Ages 11-14',
          cell.place,
        );
      }
      const isCeiling = scope.isCeiling ?? column === table.indexOf('ceiling');
      const unnamed = /bonus/i.test(facts.name) && !/qualif/i.test(facts.name) ? 'Bonus' : 'Qualifying';
      yield {
        ...{ facts, event, timeCs, cell, isCeiling },
        table: { course, sex: swimmers.sex, ageGroup: bandName(swimmers) },
        level: readLevel(table.text(row, 'level')).level || (scope.level ?? unnamed),
      };
    }
  }
}

const groups = <Item>(items: Item[], keyOf: (item: Item) => unknown) =>
  [...Map.groupBy(items, (item) => JSON.stringify(keyOf(item))).values()] as [Item, ...Item[]][];

/** The cuts of one event in one table. A ceiling that names no level of its own is for them all. */
function cutsOf(figures: Figure[]) {
  const distinct = groups(figures, ({ level, isCeiling }) => [level, isCeiling]).map(
    ([first, ...repeats]) => {
      const rival = repeats.find(({ timeCs }) => timeCs !== first.timeCs);
      if (!rival) return first;
      const cause = `a second ${first.event} time for the same course, sex, ages and level: ${first.cell.place} has ${formatTime(first.timeCs)}`;
      throw new ReadError(cause, rival.cell.place);
    },
  );
  const cuts = distinct.filter(({ isCeiling }) => !isCeiling);
  const ceilings = distinct.filter(({ isCeiling }) => isCeiling);
  return cuts.map(({ event, level, timeCs }) => {
    const ceiling =
      ceilings.find((each) => each.level === level) ??
      ceilings.find((each) => each.level === 'Qualifying' || !cuts.some((cut) => cut.level === each.level));
    if (ceiling && ceiling.timeCs >= timeCs) {
      throw new ReadError(
        `the ceiling is not faster than the cut, ${formatTime(timeCs)}`,
        ceiling.cell.place,
      );
    }
    return { event, level, timeCs, ceilingCs: ceiling?.timeCs };
  });
}

function publicationOf(figures: [Figure, ...Figure[]]) {
  // A fact may be written once, in any row; two rows may not disagree on it.
  const facts: Record<string, string> = {};
  for (const figure of figures) {
    for (const [fact, value] of Object.entries(figure.facts)) {
      if (value && (facts[fact] ??= value) !== value) {
        throw new ReadError(`an earlier row gives these standards another ${fact}`, figure.cell.place);
      }
    }
  }
  const sets = groups(figures, ({ table }) => table).map((ofTable) => ({
    ...ofTable[0].table,
    times: groups(ofTable, ({ event }) => event).flatMap(cutsOf),
  }));
  return { ...facts, sets };
}

function read(tables: StandardsTable[], context: ReadContext): Batch[] {
  const figures = tables.flatMap((table) => [...figuresOf(table, context)]);
  if (figures.length === 0) throw new ReadError('there are no times below the header');
  return [feedBatch({ publications: groups(figures, ({ facts }) => facts.name).map(publicationOf) })];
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
    !isOfSwims && (table.has('level') || columns.some(isCutColumn) || titleOf(table, TITLE) !== undefined)
  );
}

export const standardsSheet: SheetKind<keyof typeof COLUMNS> = {
  needs: 'standards need Event and a column of times for each level or course',
  columns: COLUMNS,
  recognises,
  withHeader: withEventHeading,
  read,
};
