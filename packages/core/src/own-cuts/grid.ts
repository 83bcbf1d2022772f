import { bandName, type AgeBand } from '../age-group.ts';
import { compareEvents, COURSES, distanceOf, eventName, pairedEvent, type Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import type { CutKey, CutRow } from './rows.ts';

/** The cuts that are shown together: every event and course of one sex, age band and level. */
export interface CutsPage extends AgeBand {
  sex: EventSex;
  level: string;
}

export const isOnPage = (cut: CutKey, page: CutsPage): boolean =>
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
  // A 400 Free in yards is a race of its own, and no twin of the 400 in metres.
  const lineOf = ({ event, course }: CutRow) =>
    pairedEvent(event, course) === event ? pairedEvent(event, 'SCY') : event;
  const lines = [...new Set(shown.map(lineOf))].sort(compareEvents).map((line) => {
    const cells = courses.map((course) => {
      const row = shown.find((each) => each.course === course && lineOf(each) === line);
      return {
        row,
        key: { sex, ageMin, ageMax, level, course, event: row?.event ?? pairedEvent(line, course) },
      };
    });
    const distances = new Set(cells.flatMap(({ row }) => (row ? distanceOf(row.event) : [])));
    return { title: eventName(line).replace(/^\d+/, [...distances].join('/')), cells };
  });
  return { courses, lines };
}
