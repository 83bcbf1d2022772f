import { ageOn, OLDEST_AGE } from '../age.ts';
import { formatDate, yearOf } from '../calendar.ts';
import { eventName, individualEvents, type Course } from '../event.ts';
import { timeProblem } from '../plausible-time.ts';
import type { SwimResult } from '../swim.ts';

/** Why a date cannot be a swimmer's birthday, or null. */
export function birthdayProblem(
  birthday: string,
  today: string,
  swims: readonly { date: string }[] = [],
): string | null {
  if (birthday >= today) return 'A birthday must be in the past';
  if (ageOn(birthday, today) > OLDEST_AGE) return 'Check the year of the birthday';
  const tooEarly = swims.find(({ date }) => date <= birthday);
  return tooEarly ? `A birthday must be before the swim of ${formatDate(tooEarly.date)}` : null;
}

/** Why a swim cannot have taken place on a date, or null. */
export function swimDateProblem(date: string, today: string, birthday: string | null): string | null {
  if (date > today) return `${formatDate(date)} is in the future`;
  if (birthday && date <= birthday) return `${formatDate(date)} is before the swimmer was born`;
  return null;
}

/** Why a swim cannot be kept from a file, or null. Results may hold events that no form offers. */
export const keptSwimProblem = (
  { event, course, timeCs, date, dq }: SwimResult,
  today: string,
  birthday: string | null,
): string | null =>
  (timeCs === null || dq ? null : timeProblem(event, course, timeCs)) ??
  swimDateProblem(date, today, birthday);

/** The events that a time can be typed for: the recognised ones, and the 25s of young swimmers. */
export const typeableEvents = (course: Course): string[] => [
  ...individualEvents(course),
  ...(course === 'LCM' ? [] : ['25 FR', '25 BK', '25 BR', '25 FL']),
];

export const eventProblem = (event: string, course: Course): string | null =>
  typeableEvents(course).includes(event) ? null : `${eventName(event)} is not swum in ${course}`;

/** How a birthday contradicts a swimmer's results, or null. Results can be wrong, so this only warns. */
export function birthdayConflict(
  birthday: string,
  birthYear: number | null,
  swims: readonly { meetStartDate: string; age: number | null }[],
): string | null {
  if (birthYear && birthYear !== yearOf(birthday))
    return `The results give ${birthYear} as the year of birth.`;
  const odd = swims.find(({ meetStartDate, age }) => age !== null && age !== ageOn(birthday, meetStartDate));
  if (!odd) return null;
  const { meetStartDate, age } = odd;
  return `The results give age ${age} on ${formatDate(meetStartDate)}; this birthday gives ${ageOn(birthday, meetStartDate)}.`;
}
