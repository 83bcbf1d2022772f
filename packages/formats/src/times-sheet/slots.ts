import { parseCourse, parseEvent, type SpelledEvent } from '@swimtrack/core/event-spelling';
import type { Course } from '@swimtrack/core/event';
import type { Round } from '@swimtrack/core/swim';
import { headingKey, type Cell } from '../sheet/table.ts';
import type { Field, TimesTable } from './columns.ts';

/** A column of times, and where the rest of each swim is found. A row holds one swim for each slot. */
export interface Slot {
  time: Field | number;
  /** A column, or a heading that holds for the whole column. */
  date: Field | number | Cell;
  meet: Field | number | Cell;
  event?: SpelledEvent;
  course?: Course;
  round?: Round;
}

const DATED_HEADING =
  /^(.{0,100}?)[\s,(–-]{0,5}(\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{2,4}|[a-z]{3,9}\.? \d\d?,? \d{4})\)?$/i;

/** "Time", "Prelim time", "Time (SCY)". */
function timeColumns(table: TimesTable): Slot[] {
  const slots: Slot[] = [];
  const rest = { date: 'date', meet: 'meet' } as const;
  if (table.has('time')) return [{ time: 'time', ...rest }];
  if (table.has('prelimTime')) slots.push({ time: 'prelimTime', round: 'prelim', ...rest });
  if (table.has('finalTime')) slots.push({ time: 'finalTime', round: 'final', ...rest });
  for (const { column, heading } of table.otherColumns) {
    const course = parseCourse(heading.replace(/\b(best )?time\b/i, ''));
    if (course) slots.push({ time: column, course, ...rest });
    else if (/^time ?\((s|sec|secs|seconds|m+:ss.*)\)$/i.test(heading)) slots.push({ time: column, ...rest });
  }
  return slots.length === 0 && table.has('bestTime') ? [{ time: 'bestTime', ...rest }] : slots;
}

/** "Meet1-Name, Meet1-Result, Meet1-Date", or a meet's name and date as the heading. */
function meetColumns(table: TimesTable): Slot[] {
  const keys = table.header.cells.map(headingKey);
  return table.otherColumns.flatMap(({ column, heading }): Slot[] => {
    const group = /^(meet\d+)(result|time)$/.exec(headingKey(heading))?.[1];
    if (group)
      return [{ time: column, date: keys.indexOf(`${group}date`), meet: keys.indexOf(`${group}name`) }];
    const [, name = '', date] = DATED_HEADING.exec(heading) ?? [];
    const { place } = table.header;
    return date ? [{ time: column, date: { text: date, place }, meet: { text: name, place } }] : [];
  });
}

/** "50 Free, 100 Free", each of which may be followed by its own date and meet. */
function eventColumns(table: TimesTable): Slot[] {
  const headings = table.header.cells;
  const events = headings.map((heading) => parseEvent(heading.replace(/ (time|best|pb)$/i, '')));
  const columns = events.flatMap((event, column) => (event ? [{ event, column }] : []));
  const detailColumns = (field: 'date' | 'meet') => {
    const isDetail = headings.map(
      (heading) => headingKey(heading).endsWith(field) && !/birth/i.test(heading),
    );
    // Unless one stands between two events, the column belongs to the whole row.
    const isPerEvent = isDetail.slice(columns[0]?.column, columns.at(-1)?.column).includes(true);
    return columns.map(({ column }, index) => {
      const offset = isDetail.slice(column, columns[index + 1]?.column).indexOf(true);
      return isPerEvent ? (offset < 0 ? -1 : column + offset) : field;
    });
  };
  const [dates, meets] = [detailColumns('date'), detailColumns('meet')];
  return columns.map(({ event, column }, index) => ({
    time: column,
    event,
    date: dates[index] ?? -1,
    meet: meets[index] ?? -1,
  }));
}

/** Empty when the header is not that of a sheet of times. */
export function slotsOf(table: TimesTable): Slot[] {
  if (table.has('event') || (table.has('distance') && table.has('stroke'))) {
    const slots = meetColumns(table);
    return slots.length > 0 && !table.has('time') ? slots : timeColumns(table);
  }
  const hasRowSubject = (['name', 'familyName', 'meet', 'date'] as const).some((field) => table.has(field));
  const slots = hasRowSubject ? eventColumns(table) : [];
  // With no event in the header, the events are headings between the rows.
  const hasSwimmer = table.has('name') || table.has('familyName');
  const hasTime = (['time', 'bestTime', 'prelimTime', 'finalTime'] as const).some((field) =>
    table.has(field),
  );
  return slots.length === 0 && hasSwimmer && hasTime ? timeColumns(table) : slots;
}
