import type { Course, Stroke } from '@swimtrack/core/event';
import type { Round } from '@swimtrack/core/swim';
import { courseAt, distanceAt } from '../fixed-width/fields.ts';
import type { Records } from '../fixed-width/records.ts';

const STROKES: Record<string, Stroke> = { A: 'FR', B: 'BK', C: 'BR', D: 'FL', E: 'IM' };
const ROUNDS: Record<string, Round> = { P: 'prelim', F: 'final', T: 'final', S: 'swim-off' };
const EVENT_ROUNDS: Record<string, Round> = { T: 'time-trial', S: 'swim-off' };
const NOT_SWUM: Record<string, string> = { R: 'no-show', F: 'no-show', D: 'did not finish' };

/** What an E1 or F1 line says of its event. */
export interface Entry {
  distance: number;
  stroke: Stroke | undefined;
  isDiving: boolean;
  eventNumber: string | undefined;
  /** Time trials and swim-offs are written as the final of an event of their own. */
  round: Round | undefined;
}

export function readEntry(records: Records): Entry {
  const code = records.char(22);
  if (code < 'A' || code > 'Z') throw records.unreadable('stroke', 22);
  const stroke = STROKES[code];
  const distance = stroke ? distanceAt(records, 16, 21) : 0;
  const eventNumber = records.text(39, 42) || undefined;
  return {
    distance,
    stroke,
    eventNumber,
    isDiving: code >= 'F' && code <= 'H',
    round: EVENT_ROUNDS[records.char(96)],
  };
}

export interface Outcome {
  timeCs: number;
  dq: boolean;
  course: Course;
  round: Round | null;
}

/** What an E2 or F2 line says, or the reason why it is not a result. */
export function readOutcome(
  records: Records,
  entry: Entry,
  meetCourse: Course | undefined,
): Outcome | string {
  const status = records.char(13);
  // S is a swim that stands, by someone who then withdrew from the final.
  if (status !== ' ' && status !== 'S' && status !== 'Q') return NOT_SWUM[status] ?? 'unknown status';
  const timeCs = records.time(4, 11);
  if (Number.isNaN(timeCs)) throw records.unreadable('time', 4, 11);
  const dq = status === 'Q';
  if (timeCs === 0 && !dq) return 'no time';
  const course = courseAt(records, 12) ?? (dq || records.char(12) === ' ' ? meetCourse : undefined);
  if (!course) throw records.unreadable('course', 12);
  return { timeCs, dq, course, round: entry.round ?? ROUNDS[records.char(3)] ?? null };
}
