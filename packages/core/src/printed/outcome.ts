import { courseOfLetter, type Course } from '../event.ts';
import { parseTime } from '../time.ts';
import type { Word } from './line.ts';

const STATUSES = ['NT', 'DQ', 'NS', 'SCR', 'DNF', 'DFS', 'DNS'] as const;
export type Status = (typeof STATUSES)[number];

/** What stands in a column of times. */
export interface Outcome {
  /** Null when there is a status: a time printed after DQ is not one that counts. */
  timeCs: number | null;
  status: Status | null;
  /** Before the time: x for non-scoring, X for exhibition, J for a judge's decision. */
  mark: string;
  /** A seed may be marked with the course that it was swum in. */
  course: Course | null;
  start: number;
  end: number;
}

const TIME = '(?:\\d{1,2}:)?\\d{1,2}\\.\\d\\d';
const OUTCOME = new RegExp(`^([xXJ*]{0,2})(?:(${TIME})(?![\\d.:/])(.*)|(${STATUSES.join('|')}))$`);
const ANY_TIME = /\d\.\d\d/;
const ANY_STATUS = new RegExp(`\\b[xX]?(${STATUSES.join('|')})\\b`);
// A narrow column cuts it short: "DQ 2:40."
const TIME_OF_DQ = /^[xXJ]?\d+[:.][\d:.]*$/;

export const holdsTime = (text: string): boolean => ANY_TIME.test(text);
export const holdsOutcome = (text: string): boolean => ANY_TIME.test(text) || ANY_STATUS.test(text);
export const isOutcome = (text: string): boolean => OUTCOME.test(text);

/** A B after the letter is a bonus entry. */
const courseMarked = (text: string) => courseOfLetter(text.replace(/B$/, ''));

/** The times and statuses among some words. Records' signs, standards and whole points are passed over. */
export function outcomesIn(words: readonly Word[]): Outcome[] {
  const outcomes: Outcome[] = [];
  let isTimeOfDq = false;
  words.forEach(({ text, start, end }, index) => {
    const found = isTimeOfDq ? null : OUTCOME.exec(text);
    isTimeOfDq = false;
    if (!found) return;
    const [, mark = '', time, suffix] = found;
    const status = STATUSES.find((each) => each === found[4]) ?? null;
    const next = words[index + 1];
    isTimeOfDq = status !== null && status !== 'NT' && TIME_OF_DQ.test(next?.text ?? '');
    outcomes.push({
      timeCs: time ? parseTime(time) : null,
      status,
      mark,
      course: time ? courseMarked(suffix || (next?.text ?? '')) : null,
      start,
      end: isTimeOfDq && next ? next.end : end,
    });
  });
  return outcomes;
}
