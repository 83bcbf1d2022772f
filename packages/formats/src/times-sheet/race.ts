import { COURSES, distanceOf, isRelay, type Course } from '@swimtrack/core/event';
import type { SpelledEvent } from '@swimtrack/core/event-spelling';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { isBlank } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell } from '../sheet/table.ts';
import type { TimesTable } from './columns.ts';
import { parseCourses } from './label.ts';

/** Any one of these, or undefined where nothing is said. */
type Courses = readonly Course[] | undefined;

const YARDS_ONLY = [500, 1000, 1650];
// In a column of courses these need no unit.
const SHORTHAND: Record<string, string> = { m: 'metres', 25: 'sc', 50: 'lcm', long: 'lcm' };

/** The cell that names a row's event, put together where the distance has a column of its own. */
export function eventCell(table: TimesTable, row: Row, strokeOfSection = ''): Cell {
  const event = table.cell(row, 'event');
  const distance = table.text(row, 'distance') || (strokeOfSection && event.text);
  if (!distance || /\d.*[a-z]{2}/i.test(event.text)) return event;
  const stroke = table.text(row, 'stroke') || (event.text !== distance && event.text) || strokeOfSection;
  return { text: `${distance} ${stroke}`.trim(), place: row.place };
}

/** Why an event is not an individual swim, if it plainly is not. */
export function notASwim(text: string, event: SpelledEvent | undefined): string | null {
  if (event)
    return isRelay(event.event) ? 'relay result' : distanceOf(event.event) < 25 ? 'novelty event' : null;
  if (/\b(diving|dives?)\b/i.test(text)) return 'diving';
  if (/\b(kick|pull|noodle|fins|underwater)/i.test(text)) return 'novelty event';
  return /\brelay\b/i.test(text) ? 'relay result' : null;
}

/** A column headed "Pool" may hold the name of one, so only a column headed as the course must hold a course. */
export function coursesOfCell(table: TimesTable, row: Row): Courses {
  const cell = table.cell(row, 'course');
  if (isBlank(cell.text)) return undefined;
  const word = cell.text.toLowerCase();
  const courses = parseCourses((Object.hasOwn(SHORTHAND, word) && SHORTHAND[word]) || word);
  if (courses || /^pool$/i.test(table.text(table.header, 'course'))) return courses ?? undefined;
  throw unreadable(cell, 'a course (SCY, SCM or LCM)');
}

const allowedBy = (courses: readonly Course[], allowed: Courses) =>
  allowed ? courses.filter((course) => allowed.includes(course)) : courses;

/** The one course that all of a row allows. Its section, then the option, settle what the row leaves open. */
export function agreedCourse(
  event: SpelledEvent,
  stated: Courses[],
  { section, option }: { section: Courses; option: Course | undefined },
  row: Row,
): Course {
  const said = [event.course ? [event.course] : undefined, ...stated];
  let courses = said.reduce<readonly Course[]>(allowedBy, COURSES);
  if (courses.length === 0) {
    const [one, other] = new Set(said.flatMap((each) => each?.join(' or ') ?? []));
    throw new ReadError(`the row names two courses, ${one} and ${other}`, row.place);
  }
  if (courses.length > 1 && allowedBy(courses, section).length > 0) courses = allowedBy(courses, section);
  if (event.inMetres) courses = allowedBy(courses, ['SCM', 'LCM']);
  else if (courses.join() === 'SCY,SCM' && !option && YARDS_ONLY.includes(distanceOf(event.event)))
    return 'SCY';
  if (courses.length === 0) throw new ReadError('the event is in metres, but the course is SCY', row.place);
  const course = courses.length === 1 ? courses[0] : courses.find((each) => each === option);
  if (course) return course;
  const doubt = courses.length < COURSES.length ? `, and can be ${courses.join(' or ')}` : '';
  throw new ReadError(`the course is not given${doubt}`, row.place, ask('course', courses));
}
