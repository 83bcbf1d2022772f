import { parseRound } from '@swimtrack/core/event-spelling';
import { LIKE_A_TIME, parseSex } from '../../sheet/cells.ts';
import { fieldOfHeading, type Field, type TimesTable } from '../columns.ts';
import { holdsDate } from '../heading.ts';
import { parseCourses, parseLabel } from '../label.ts';
import { slotsOf } from '../slots.ts';

const FARTHEST_SHIFT = 4;

const isTime = (value: string) => LIKE_A_TIME.test(value);
const isWords = (value: string) => /\p{L}{2}/u.test(value) && !parseLabel(value)?.event;

/** What the values under each heading look like. Other headings stay where they are. */
const LOOKS: Partial<Record<Field, (value: string) => unknown>> = {
  name: isWords,
  givenName: isWords,
  familyName: isWords,
  team: isWords,
  meet: isWords,
  sex: parseSex,
  age: (value) => /^(\d\d?|FR|SO|JR|SR)$/.test(value),
  event: (value) => parseLabel(value)?.event,
  course: parseCourses,
  round: parseRound,
  date: holdsDate,
  birthDate: holdsDate,
};

/** The different values in each column, over the rows that hold a time. */
function columnValues(table: TimesTable): string[][] {
  const columns: Set<string>[] = [];
  for (const { cells } of table.rows) {
    if (!cells.some((cell) => LIKE_A_TIME.test(cell))) continue;
    cells.forEach((cell, column) => {
      const values = (columns[column] ??= new Set());
      // A few are enough to tell what a column is.
      if (cell && values.size < 50) values.add(cell);
    });
  }
  return Array.from(columns, (values = new Set()) => [...values]);
}

/** A printed report centres its headings, so a heading with nothing under it belongs to the nearest column without one. */
function moveHeadings(table: TimesTable, headings: string[], values: string[][]): void {
  const timeColumns = slotsOf(table).map(({ time }) => time);
  table.header.cells.forEach((heading, column) => {
    const field = fieldOfHeading(heading);
    const looksRight = timeColumns.includes(column) ? isTime : field && LOOKS[field];
    if (!looksRight || values[column]?.length) return;
    const fits = (near: number) =>
      !headings[near] &&
      !headings.slice(Math.min(near, column) + 1, Math.max(near, column)).some(Boolean) &&
      values[near]?.some(looksRight);
    const nearby = Array.from({ length: FARTHEST_SHIFT }, (_, index) => [
      column - index - 1,
      column + index + 1,
    ]);
    const near = nearby.flat().find(fits);
    if (near !== undefined) [headings[column], headings[near]] = ['', heading];
  });
}

/** What a column without a heading holds, going by its values and the filled column before it. */
function fieldOfValues(values: string[], before: Field | undefined, after: string[]): Field | null {
  const all = (pattern: RegExp) => values.every((value) => pattern.test(value));
  if (before === 'course' && all(/^L$/)) return 'leadOff';
  if (all(/^(SCY|SCM|LCM)$/) || (before === 'time' && all(/^[YSL]$/))) return 'course';
  if (values.every(holdsDate) && all(/^[\d/.-]+$/)) return 'date';
  if (values.every((value) => parseLabel(value)?.event)) return 'event';
  if (before === 'date' && all(/\p{L}{2}/u)) return 'meet';
  // Team Manager prints FERN-OH in three cells.
  if (all(/^[A-Z\d]{2,5}$/) && after.join() === '-') return 'team';
  return before === 'team' && all(/^[A-Z]{2}$/) ? 'lsc' : null;
}

const HEADINGS: Partial<Record<Field, string>> = { leadOff: 'lead off' };

function nameColumns(headings: string[], values: string[][]): void {
  const filled = values.flatMap((column, index) => (column.length > 0 ? index : []));
  const taken = new Set(headings.map(fieldOfHeading));
  let before: Field | undefined;
  filled.forEach((column, index) => {
    const own = values[column] ?? [];
    if (own.join() === '-') return;
    const field = headings[column] ? null : fieldOfValues(own, before, values[filled[index + 1] ?? -1] ?? []);
    if (field && !taken.has(field)) headings[column] = HEADINGS[field] ?? field;
    // Of two columns of dates, either could be the birthdays.
    else if (field === 'date' && headings.includes('date')) headings[headings.indexOf('date')] = '';
    if (field) taken.add(field);
    before = fieldOfHeading(headings[column] ?? '');
  });
}

/** Reports saved from Team Manager put values beside their headings, and leave several columns without one. */
export function withEveryColumnHeaded(table: TimesTable): TimesTable {
  const { cells, place } = table.header;
  if (!table.rows.some((row) => row.cells.some((cell, column) => cell && !cells[column]))) return table;
  const values = columnValues(table);
  const headings = Array.from(
    { length: Math.max(cells.length, values.length) },
    (_, column) => cells[column] ?? '',
  );
  moveHeadings(table, headings, values);
  nameColumns(headings, values);
  const header = { place, cells: headings.slice(0, headings.findLastIndex(Boolean) + 1) };
  const rows = table.rowsAndHeaders.map((row) => (row.cells.join() === cells.join() ? header : row));
  return table.rearranged(table.titles, header, rows);
}
