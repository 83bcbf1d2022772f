import { ageOn } from '../age.ts';
import { formatDate } from '../calendar.ts';

const OLDEST_AGE = 110;

/** Why a date cannot be a swimmer's birthday, or null. */
export function birthdayProblem(birthday: string, today: string): string | null {
  if (birthday >= today) return 'A birthday must be in the past';
  if (ageOn(birthday, today) > OLDEST_AGE) return 'Check the year of the birthday';
  return null;
}

/** Why a swim cannot have taken place on a date, or null. */
export function swimDateProblem(date: string, today: string, birthday: string | null): string | null {
  if (date > today) return `${formatDate(date)} is in the future`;
  if (birthday && date <= birthday) return `${formatDate(date)} is before the swimmer was born`;
  return null;
}
