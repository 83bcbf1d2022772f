import { parseCourse } from '../event-spelling.ts';

const cellsOf = (line: string) => line.split(line.includes('\t') ? '\t' : /[,;|]/);

/** Rewrites a table that has a column for each course as one line for each time. */
export function unfoldCourseColumns(lines: readonly string[]): string[] {
  let courses: ReturnType<typeof parseCourse>[] = [];
  return lines.flatMap((line) => {
    const cells = cellsOf(line);
    const named = cells.map((cell) => parseCourse(cell.replace(/\b(best|times?)\b/gi, '')));
    if (new Set(named.filter(Boolean)).size > 1 && !/\d[.:]\d/.test(line)) {
      courses = named;
      return [];
    }
    if (courses.length === 0 || cells.length === 1) return line;
    const shared = cells.slice(0, courses.findIndex(Boolean));
    // A course's columns run up to the next course, and may include a date and a meet.
    return cells.flatMap((cell, from) => {
      const course = courses[from];
      if (!course || !/\d/.test(cell)) return [];
      const next = courses.findIndex((other, at) => other && at > from);
      return [...shared, course, ...cells.slice(from, next < 0 ? undefined : next)].join('\t');
    });
  });
}
