import { ageOn } from '../age.ts';
import { formatDate } from '../calendar.ts';
import { distanceOf, eventName, individualEvents, type Course } from '../event.ts';
import { formatTime } from '../time.ts';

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

/** Comfortably past the fastest ever swum, and the slowest that a beginner takes. */
const fastestCs = (distance: number) => distance * (distance <= 50 ? 30 : distance <= 100 ? 37 : 41);
const slowestCs = (distance: number) => distance * 400;

/** Why a time cannot be meant for an event, or null. Catches a lost minute or a wrong distance. */
export function timeProblem(event: string, timeCs: number): string | null {
  const distance = distanceOf(event);
  const fault = timeCs < fastestCs(distance) ? 'fast' : timeCs > slowestCs(distance) ? 'slow' : null;
  return fault && `${formatTime(timeCs)} is too ${fault} for a ${eventName(event)}`;
}

/** The events that a time can be typed for: the recognised ones, and the 25s of young swimmers. */
export const typeableEvents = (course: Course): string[] => [
  ...individualEvents(course),
  ...(course === 'LCM' ? [] : ['25 FR', '25 BK', '25 BR', '25 FL']),
];

export const eventProblem = (event: string, course: Course): string | null =>
  typeableEvents(course).includes(event) ? null : `${eventName(event)} is not swum in ${course}`;
