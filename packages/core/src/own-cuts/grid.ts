import { bandName, type AgeBand } from '../age-group.ts';
import { compareEvents, COURSES, distanceOf, eventName, pairedEvent, type Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import type { CutKey, CutRow } from './rows.ts';

/** The cuts that are shown together: every event and course of one sex, age band and level. */
export interface CutsPage extends AgeBand {
  sex: EventSex;
  level: string;
}

const isOnPage = (cut: CutKey, page: CutsPage): boolean =>
  cut.sex === page.sex && cut.level === page.level && bandName(cut) === bandName(page);

export interface GridLine {
  /** "100 Free", or "500/400 Free" where yards and metres differ. */
  title: string;
  /** One for each course. `row` is missing where the table has no such cut. */
  cells: { key: CutKey; row: CutRow | undefined }[];
}

/** A page as a publisher prints it: a line for each event, and a column for each course. */
export function gridOf(rows: readonly CutRow[], page: CutsPage): { courses: Course[]; lines: GridLine[] } {
  const { sex, ageMin, ageMax, level } = page;
  const shown = rows.filter((row) => isOnPage(row, page));
  const courses = COURSES.filter((course) => shown.some((row) => row.course === course));
  // A 400 Free in yards is no twin of the 400 in metres, so it has a line to itself.
  const isUsual = ({ event, course }: CutRow) => pairedEvent(event, course) === event;
  const lineOf = (row: CutRow) => (isUsual(row) ? pairedEvent(row.event, 'SCY') : `${row.event} alone`);
  const oneOfEachLine = [...new Map(shown.map((row) => [lineOf(row), row])).values()];
  const eventIn = (row: CutRow, course: Course) =>
    isUsual(row) ? pairedEvent(row.event, course) : row.event;
  const lines = oneOfEachLine
    .sort((a, b) => compareEvents(eventIn(a, 'SCY'), eventIn(b, 'SCY')))
    .map((first) => {
      const cells = courses.map((course) => ({
        key: { sex, ageMin, ageMax, level, course, event: eventIn(first, course) },
        row: shown.find((row) => row.course === course && lineOf(row) === lineOf(first)),
      }));
      const distances = new Set(cells.flatMap(({ row }) => (row ? distanceOf(row.event) : [])));
      return { title: eventName(first.event).replace(/^\d+/, [...distances].join('/')), cells };
    });
  return { courses, lines };
}
