import { nameWords } from '@swimtrack/core/names';
import type { ReadContext } from '../read-context.ts';
import { LIKE_A_TIME } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { GROUP_FIELDS, namesSwimmers, SWIMMER_FIELDS, type Field, type TimesTable } from './columns.ts';
import {
  holdsDate,
  isPageLine,
  namesMeet,
  namesSwimmer,
  parseDated,
  parseLabelled,
  parseNamed,
  type Heading,
} from './heading.ts';
import { parseLabel } from './label.ts';
import { afterUnknownHeading, nextSection, without, type Section } from './section.ts';

const MOST_CELLS = 6;

const sameName = (a: string, b: string) => nameWords(a).sort().join() === nameWords(b).sort().join();
const loneText = ({ cells }: Row) =>
  cells.findIndex(Boolean) === cells.length - 1 ? (cells.at(-1) ?? '') : '';

/** Follows the titles of a sheet and the heading rows between its swims. */
export class HeadingReader {
  section: Section;
  private readonly table: TimesTable;
  private readonly context: ReadContext;
  /** Whether "Ada Quill" alone in a row is a swimmer, though the meet "Frosty Fest" looks the same. */
  private readonly takesBareNames: boolean;

  /** `above` is what the headings of an earlier table on the sheet left in force. */
  constructor(table: TimesTable, context: ReadContext, above?: Section) {
    this.table = table;
    this.context = context;
    const { swimmer } = context.options;
    this.takesBareNames =
      !namesSwimmers(table) &&
      (!swimmer ||
        table.has('meet') ||
        [...table.titles, ...table.rows].some((row) => sameName(loneText(row), swimmer)));
    this.section = above ?? ((table.name ?? '').length > 1 ? parseLabel(table.name ?? '') : null) ?? {};
    const [first] = table.rows;
    // Where the header is printed for each group, the row above it is the first group's heading.
    const headsGroups = table.rows.length < table.rowsAndHeaders.length && !!first && !loneText(first);
    for (const title of table.titles) {
      const isGroupHeading = above || (headsGroups && title === table.titles.at(-1));
      if (!isGroupHeading || !this.read(title, first)) this.readTitle(title);
    }
  }

  /** Whether the row is a heading. */
  read(row: Row, next: Row | undefined): boolean {
    if (row.cells.some((cell) => LIKE_A_TIME.test(cell))) return false;
    const filled = row.cells.filter(Boolean);
    const text = filled.join(' ');
    if (filled.length <= MOST_CELLS && isPageLine(text) && !namesSwimmer(text)) return true;
    const heading = this.parse(row, filled, next);
    const isUnknown = !heading && filled.length === 1 && /\p{L}/u.test(text);
    if (heading) this.section = nextSection(this.section, heading, text);
    else if (isUnknown) this.section = afterUnknownHeading(this.section, text);
    return !!heading || isUnknown;
  }

  private parse(row: Row, filled: string[], next: Row | undefined): Heading | null {
    const text = filled.join(' ');
    const label = filled.length <= 3 && text.length > 1 ? parseLabel(text) : null;
    if (label && (filled.length === 1 || label.event)) return label;
    const stated = parseLabelled(filled) ?? this.inOwnColumns(row, next);
    if (stated || filled.length > MOST_CELLS) return stated;
    const isLone = filled.length === 1;
    if (!isLone && filled.some((cell) => parseLabel(cell)?.event)) return null;
    const { table } = this;
    const [first = '', ...details] = filled;
    const name = isLone ? first : `${first} (${details.join(' ')})`;
    const swimmer = namesSwimmers(table) ? null : namesSwimmer(name);
    // Where the rows have no dates, a name with a date is their meet.
    const isMeet = holdsDate(text) && !table.has('date');
    if (swimmer === 'surely') return { cells: { name } };
    if (swimmer && this.takesBareNames && !isMeet) {
      if (!table.has('meet'))
        this.context.note(
          "A heading that could be a meet's name was taken for a swimmer's. Check the names.",
        );
      return { cells: { name } };
    }
    if (holdsDate(text)) return isLone || isMeet ? parseDated(filled.join(' | ')) : null;
    const named = isLone ? parseNamed(text) : null;
    return named?.cells?.meet && table.has('meet') && !named.courses ? null : named;
  }

  /** A row that fills only columns which the next row leaves empty, such as Name and Sex, or Meet and Date. */
  private inOwnColumns(row: Row, next: Row | undefined): Heading | null {
    const { table } = this;
    const fields = GROUP_FIELDS.filter((field) => table.text(row, field));
    if (!next || loneText(next) || fields.length < row.cells.filter(Boolean).length) return null;
    if (fields.some((field) => table.text(next, field))) return null;
    return { cells: Object.fromEntries(fields.map((field) => [field, table.text(row, field)])) };
  }

  /** A title can be anything, so only what it plainly states is taken, and an option wins over it. */
  private readTitle(row: Row): void {
    const { options } = this.context;
    const filled = row.cells.filter(Boolean);
    const text = filled.join(' ');
    const heading: Heading | null =
      (filled.length <= 3 && text.length > 1 ? parseLabel(text) : null) ??
      parseLabelled(filled) ??
      (namesSwimmer(text) === 'surely' && /[(\d]/.test(text) ? { cells: { name: text } } : null) ??
      (namesMeet(text) ? parseDated(filled.join(' | ')) : null);
    if (!heading) {
      const { sex, courses } = afterUnknownHeading(this.section, text);
      this.section = { ...this.section, sex, courses };
      return;
    }
    const overruled: Field[] = (['team', 'meet', 'date'] as const).filter(
      (field) => options[field] || this.table.has(field),
    );
    if (this.table.has('date')) overruled.push('meet');
    if (namesSwimmers(this.table)) overruled.push(...SWIMMER_FIELDS);
    this.section = nextSection(this.section, { ...heading, cells: without(heading.cells, overruled) }, text);
  }
}
