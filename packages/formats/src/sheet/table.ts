import { nameWords } from '@swimtrack/core/names';
import type { Batch } from '../batch.ts';
import type { ReadOptions } from '../options.ts';
import type { ReadContext } from '../read-context.ts';
import { quoted, ReadError } from '../read-error.ts';
import type { Grid, Row } from './grid.ts';

export interface Cell {
  text: string;
  /** Such as 'line 12, column "Time"'. */
  place: string;
}

/** One layout of sheet, such as swims or time standards. */
export interface SheetKind<Field extends string = string> {
  /** What the sheet needs, for the message when no kind is recognised: "times need the columns ...". */
  needs: string;
  /** The headings of each field, best first. Case, spaces and punctuation are ignored. */
  columns: Record<Field, string[]>;
  /** Called with each early row as the header, until one is recognised. */
  recognises(table: Table<Field>, options: ReadOptions): boolean;
  /** Supplies the header that such a sheet can lack, among its first rows. Tried when no row is recognised. */
  withHeader?(grid: Grid, within: number): Grid | null;
  /** Given every sheet of the file that is of this kind, and those that are of no kind. */
  read(tables: Table<Field>[], context: ReadContext, unrecognised: Grid[]): Batch[];
}

export const headingKey = (heading: string): string => nameWords(heading).join('');

const KEYS = new WeakMap<string[], string[]>();

/** Remembered, since every early row of every sheet is tried as the header. */
function keysOf(headings: string[]): string[] {
  const keys = KEYS.get(headings) ?? headings.map(headingKey);
  KEYS.set(headings, keys);
  return keys;
}

/** A grid seen from one header row, with its columns named by field. */
export class Table<Field extends string = string> {
  /** The name of the workbook's sheet. */
  readonly name: string | null;
  readonly header: Row;
  private readonly grid: Grid;
  private readonly headerIndex: number;
  private readonly columns = new Map<string, number>();
  private readonly spellings: Record<Field, string[]>;
  private readonly mapped: Record<string, string>;
  private body: Row[] | undefined;

  constructor(
    grid: Grid,
    headerIndex: number,
    spellings: Record<Field, string[]>,
    mapped: Record<string, string> = {},
  ) {
    this.name = grid.name;
    this.grid = grid;
    this.spellings = spellings;
    this.mapped = mapped;
    this.headerIndex = headerIndex;
    this.header = grid.rows[headerIndex] ?? { place: '', cells: [] };
    // "Event #" numbers the events, which another column names.
    const keys = this.header.cells.map((heading) =>
      headingKey(heading.replace(/^event ?#$/i, 'event number')),
    );
    const claim = (field: string, headings: string[]) => {
      const column = keysOf(headings)
        .map((key) => keys.indexOf(key))
        .find((index) => index >= 0);
      if (column === undefined || this.columns.has(field)) return;
      this.columns.set(field, column);
      keys[column] = '';
    };
    for (const [field, heading] of Object.entries(mapped))
      if (Object.hasOwn(spellings, field)) claim(field, [heading]);
    for (const [field, headings] of Object.entries<string[]>(spellings)) claim(field, headings);
  }

  /** Other rows of the same sheet, such as one of several tables on it. */
  rearranged(titles: Row[], header: Row, rows: Row[]): Table<Field> {
    const grid = { name: this.name, rows: titles.concat(header, rows) };
    return new Table(grid, titles.length, this.spellings, this.mapped);
  }

  rowsBelow(count: number): Row[] {
    return this.grid.rows.slice(this.headerIndex + 1, this.headerIndex + 1 + count);
  }

  /** The rows above the header. */
  get titles(): Row[] {
    return this.grid.rows.slice(0, this.headerIndex);
  }

  get rowsAndHeaders(): Row[] {
    return this.grid.rows.slice(this.headerIndex + 1);
  }

  /** The rows below the header, without its repeats at the top of each printed page. */
  get rows(): Row[] {
    const headings = this.header.cells;
    return (this.body ??= this.rowsAndHeaders.filter(
      ({ cells }) => !headings.every((heading, column) => heading === cells[column]),
    ));
  }

  /** The columns that are no field's, such as one for each event or level. */
  get otherColumns(): { column: number; heading: string }[] {
    const taken = new Set(this.columns.values());
    return this.header.cells
      .map((heading, column) => ({ column, heading }))
      .filter(({ column, heading }) => heading && !taken.has(column));
  }

  has(field: Field): boolean {
    return this.columns.has(field);
  }

  /** Empty when there is no such column. */
  text(row: Row, column: Field | number): string {
    const index = this.indexOf(column);
    return (index >= 0 && row.cells[index]) || (typeof column === 'string' && row.implied?.[column]) || '';
  }

  cell(row: Row, column: Field | number): Cell {
    return new TableCell(this.text(row, column), row, this.text(this.header, column));
  }

  /** -1 when there is no such column. */
  indexOf(column: Field | number): number {
    return typeof column === 'number' ? column : (this.columns.get(column) ?? -1);
  }
}

// The place is worked out only for a cell that has a fault.
class TableCell implements Cell {
  readonly text: string;
  private readonly row: Row;
  private readonly heading: string;

  constructor(text: string, row: Row, heading: string) {
    this.text = text;
    this.row = row;
    this.heading = heading;
  }

  get place(): string {
    const heading = quoted(this.heading);
    return this.heading && heading.startsWith('"') ? `${this.row.place}, column ${heading}` : this.row.place;
  }
}

/** The fault of a cell that does not hold `expected`, such as 'a time, such as 1:05.20'. */
export const unreadable = ({ text, place }: Cell, expected: string): ReadError =>
  new ReadError(
    text ? `${quoted(text)} is not ${expected}` : `the cell is empty, and should hold ${expected}`,
    place,
  );
