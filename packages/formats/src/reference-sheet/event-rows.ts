import type { Course } from '@swimtrack/core/event';
import type { ReadContext } from '../read-context.ts';
import { quoted, ReadError } from '../read-error.ts';
import { coursesMentioned } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { headingKey, unreadable } from '../sheet/table.ts';
import { titleText } from './facts.ts';
import { optionScope, plainScope, readBanner, readHeadings, readLabel, type Scope } from './labels.ts';
import { titleScope } from './layout/headings.ts';
import { lineOf } from './layout/lines.ts';
import { wordsInColumns } from './layout/words.ts';
import { raceOf, type Race } from './race.ts';
import { parseEventCell, rowScopeReader, type ScopedTable } from './scope-cells.ts';

function courseInTitle(table: ScopedTable): Course | undefined {
  const [course, other] = coursesMentioned(titleText(table));
  return other ? undefined : course;
}

/** A title such as "Girls 11-12 State Cuts" says whom the times are for. */
function swimmersInTitle({ titles }: ScopedTable): Scope {
  const words = wordsInColumns([titles.flatMap(({ cells }) => (cells.length === 1 ? cells : [])).join(' ')]);
  const { sex, band } = titleScope(lineOf({ y: 0, words, place: '', page: null }));
  return { ...(sex && { sex }), ...(band && { band }) };
}

const sheetScope = (table: ScopedTable, { options }: ReadContext): Scope => ({
  ...swimmersInTitle(table),
  course: courseInTitle(table),
  ...optionScope(options),
  ...plainScope(table.name ?? ''),
});

/** A footnote is passed over. A label that was only half understood would put times in the wrong table. */
function passOver(row: Row, context: ReadContext): void {
  const text = row.cells.at(-1) ?? '';
  const { sex, course, courses, band } = readLabel(text).scope;
  if ((sex ?? course ?? courses ?? band?.ageMin ?? band?.ageMax) && !text.endsWith('.')) {
    throw new ReadError(`${quoted(text)} is not a plain label, such as Girls 11-12`, row.place);
  }
  context.note(`${row.place} holds only text and was not read.`);
}

/** The rows that name an event. `raceAt` tells what the time in one of `columns` is for. */
export function* eventRows(
  table: ScopedTable,
  columns: number[],
  context: ReadContext,
  onUnknownEvent: (row: Row, fault: ReadError) => void,
): Generator<{ row: Row; event: string; raceAt: (column: number) => Race }> {
  const eventColumn = table.indexOf('event');
  const eventHeading = headingKey(table.header.cells[eventColumn] ?? '');
  const byColumn = (scopeOf: (column: number) => Scope) =>
    new Map(columns.map((column) => [column, scopeOf(column)]));
  const fallback = sheetScope(table, context);
  const scopeOfRow = rowScopeReader(table);

  let headings = readHeadings(table.header.cells, columns, eventColumn);
  let banners = byColumn(() => ({}));
  const takeBanner = ({ cells }: Row) => {
    const banner = readBanner(cells, eventColumn);
    if (banner) banners = byColumn((column) => ({ ...banners.get(column), ...banner(column) }));
    return banner !== null;
  };
  table.titles.forEach(takeBanner);

  // A merged cell is empty in all but its first row.
  let [distance, named] = ['', ''];
  for (const row of table.rowsAndHeaders) {
    const written = table.text(row, 'event');
    if (written && headingKey(written) === eventHeading) {
      headings = readHeadings(row.cells, columns, eventColumn);
      continue;
    }
    if (takeBanner(row)) continue;
    if (
      row.cells.filter(Boolean).length === 1 &&
      /\p{L}/u.test(row.cells.join()) &&
      !parseEventCell(written)
    ) {
      passOver(row, context);
      continue;
    }

    named = written || named;
    distance = table.text(row, 'distance') || (/\d/.test(written) ? '' : distance);
    const eventText = `${distance} ${named}`.trim();
    const spelled = parseEventCell(eventText);
    const ofRow = scopeOfRow(row);
    if (!spelled) {
      onUnknownEvent(row, unreadable(table.cell(row, 'event'), 'an event, such as 100 Free'));
      continue;
    }
    const own: Scope = {
      ...ofRow,
      ...spelled.scope,
      ...(spelled.course && { course: spelled.course }),
    };

    const event = { ...spelled, text: eventText, place: row.place };
    yield {
      row,
      event: spelled.event,
      raceAt: (column) =>
        raceOf(event, { fallback, banner: banners.get(column), own, heading: headings.get(column) }),
    };
  }
}
