import { OLDEST_AGE } from '@swimtrack/core/age';
import type { Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';
import type { Records } from './records.ts';

const COURSE_CODES: Record<string, Course> = {
  Y: 'SCY',
  S: 'SCM',
  M: 'SCM',
  L: 'LCM',
  1: 'SCM',
  2: 'SCY',
  3: 'LCM',
};
const LONGEST_EVENT = 99_999;

export const courseAt = (records: Records, column: number): Course | undefined =>
  COURSE_CODES[records.char(column)];

export function sexAt(records: Records, column: number): Sex | undefined {
  const sex = records.char(column).toUpperCase();
  return sex === 'F' || sex === 'M' ? sex : undefined;
}

/** Zero for what is no pool race: the miles or kilometres of open water, such as 1.2. */
export function distanceAt(records: Records, from: number, to: number): number {
  const distance = records.integer(from, to);
  if (distance <= LONGEST_EVENT) return distance;
  if (/^\d*\.\d+$/.test(records.text(from, to))) return 0;
  throw records.unreadable('distance', from, to);
}

/** An age is null when it is 0 or a school class. */
export function ageAt(records: Records, from: number, to: number): number | null {
  const age = records.integer(from, to);
  return age > 0 && age <= OLDEST_AGE ? age : null;
}
