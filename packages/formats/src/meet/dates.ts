import { ageOn, OLDEST_AGE } from '@swimtrack/core/age';
import { isCalendarDate, latestToday, yearOf } from '@swimtrack/core/calendar';
import { twoDigits } from '@swimtrack/core/numbers';

const FIRST_YEAR = 1900;
const PLACEHOLDER_BIRTH_DATE = '1970-01-01';

/** Null when the calendar has no such day. */
export function calendarDate(year: number, month: number, day: number): string | null {
  if (!(year >= 1000 && month >= 1 && month <= 12 && day >= 1)) return null;
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return day <= 28 || isCalendarDate(date) ? date : null;
}

// Spares reading the clock for each swim. Only a later date needs a fresh look.
const latestAtStart = latestToday(new Date());

/** Why nobody can have swum on a date, if that is so. */
export function swimDateFault(date: string): string | null {
  if (yearOf(date) < FIRST_YEAR) return `the date is before ${FIRST_YEAR}`;
  return date <= latestAtStart || date <= latestToday(new Date()) ? null : 'the date is in the future';
}

export const isPossibleBirthYear = (year: number, meetDate: string): boolean =>
  year < yearOf(meetDate) && year >= yearOf(meetDate) - OLDEST_AGE;

/** Entry programs insist on a birth date, so people type 1 January 1970, 1900 or the day of entry. */
export function birthOf(date: string | null, meetDate: string) {
  const isReal =
    date !== null && date !== PLACEHOLDER_BIRTH_DATE && isPossibleBirthYear(yearOf(date), meetDate);
  return isReal ? { birthDate: date, birthYear: yearOf(date) } : { birthDate: null, birthYear: null };
}

/** An age typed beside a placeholder birth date is real. One that a program worked out from it is not. */
export function statedAge(
  age: number | null,
  writtenBirthDate: string | null,
  meetDate: string,
): number | null {
  if (age === null || writtenBirthDate === null || birthOf(writtenBirthDate, meetDate).birthDate) return age;
  return Math.abs(age - ageOn(writtenBirthDate, meetDate)) <= 1 ? null : age;
}
