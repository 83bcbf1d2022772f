import type { Course } from '@swimtrack/core/event';
import type { Round } from '@swimtrack/core/swim';
import { courseAt } from '../fixed-width/fields.ts';
import type { Records } from '../fixed-width/records.ts';

/** One line holds up to three rounds. These are the columns of each one's time, place and relay leg. */
export const ROUND_COLUMNS = [
  { code: 'P', round: 'prelim', time: 98, place: 133, relayTime: 55, leg: 77 },
  { code: 'S', round: 'swim-off', time: 107, place: null, relayTime: 64, leg: 78 },
  { code: 'F', round: 'final', time: 116, place: 136, relayTime: 73, leg: 79 },
] satisfies ({ round: Round } & Record<string, unknown>)[];

const NOT_SWUM: Record<string, string> = {
  NS: 'no-show',
  DFS: 'no-show',
  DNS: 'no-show',
  DNF: 'did not finish',
  SCR: 'scratch',
  NT: 'no time',
};

interface Outcome {
  timeCs: number;
  dq: boolean;
  course: Course;
}

/** The time at a column with its course, or the reason why it is not a result, or null for a round not swum. */
export function readOutcome(
  records: Records,
  column: number,
  meetCourse: Course | undefined,
): Outcome | string | null {
  const timeCs = records.time(column, column + 7);
  if (timeCs === 0) return null;
  const code = Number.isNaN(timeCs) ? records.text(column, column + 7).toUpperCase() : null;
  if (code !== null && code !== 'DQ') {
    if (Object.hasOwn(NOT_SWUM, code)) return NOT_SWUM[code] ?? null;
    throw records.unreadable('time', column, column + 7);
  }
  const mark = records.char(column + 8);
  const dq = code === 'DQ' || mark === 'X';
  const course = courseAt(records, column + 8) ?? (dq || mark === ' ' ? meetCourse : undefined);
  if (!course) throw records.unreadable('course', column + 8);
  return { timeCs: timeCs || 0, dq, course };
}
