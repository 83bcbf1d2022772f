import { distanceOf, isRelay, type Course } from '@swimtrack/core/event';
import { parseCourse, type SpelledEvent } from '@swimtrack/core/event-spelling';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readCourse } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import type { Cell } from '../sheet/table.ts';
import type { TimesTable } from './columns.ts';

const POOL_LENGTHS: [Course, RegExp][] = [
  ['SCY', /^25 ?y(ds?|ards?)?$/i],
  ['SCM', /^25 ?m(et(er|re)s?)?$/i],
  ['LCM', /^50 ?m(et(er|re)s?)?$/i],
];

/** The cell that names a row's event, put together where distance and stroke have a column each. */
export function eventCell(table: TimesTable, row: Row): Cell {
  const event = table.cell(row, 'event');
  if (!table.has('distance') || /\d.*[a-z]{2}/i.test(event.text)) return event;
  const stroke = table.text(row, 'stroke') || event.text;
  return { text: `${table.text(row, 'distance')} ${stroke}`.trim(), place: row.place };
}

/** Why an event is not an individual swim, if it plainly is not. */
export function notASwim(text: string, event: SpelledEvent | null | undefined): string | null {
  if (event)
    return isRelay(event.event) ? 'relay result' : distanceOf(event.event) < 25 ? 'novelty event' : null;
  if (/\b(diving|dives?)\b/i.test(text)) return 'diving';
  if (/\b(kick|pull|noodle|fins|underwater)/i.test(text)) return 'novelty event';
  return /\brelay\b/i.test(text) ? 'relay result' : null;
}

/** A column headed "Pool" may hold the name of one, so only a column headed as the course must hold a course. */
export function courseOfRow(table: TimesTable, row: Row): Course | null {
  const cell = table.cell(row, 'course');
  if (isBlank(cell.text)) return null;
  const byLength = POOL_LENGTHS.find(([, spelling]) => spelling.test(cell.text))?.[0];
  return (
    byLength ??
    (/^pool$/i.test(table.text(table.header, 'course')) ? parseCourse(cell.text) : readCourse(cell))
  );
}

/** The course on which everything in a row agrees, else the fallback. */
export function agreedCourse(
  event: SpelledEvent,
  stated: (Course | null | undefined)[],
  fallback: Course | undefined,
  row: Row,
): Course {
  const [course = fallback, other] = new Set([event.course, ...stated].filter((each) => each != null));
  if (other) throw new ReadError(`the row names two courses, ${course} and ${other}`, row.place);
  if (!course) {
    throw new ReadError('the course is not given', row.place, ask('course'));
  }
  if (event.inMetres && course === 'SCY')
    throw new ReadError('the event is in metres, but the course is SCY', row.place);
  return course;
}
