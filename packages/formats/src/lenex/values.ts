import { COURSES, type Course } from '@swimtrack/core/event';
import { parseTime } from '@swimtrack/core/time';
import { LIMITS, pastLimit } from '../limits.ts';
import { calendarDate } from '../meet/dates.ts';
import { quoted } from '../read-error.ts';
import { faultAt, placeOf, type Element } from './document.ts';

const SWIM_TIME = /^\d\d:[0-5]\d:[0-5]\d\.\d\d$/;
const LOOSE_TIME = /^(?:00?:(?=\d\d:))?((?:\d?\d:)?\d\d[.,]\d\d)0?$/;

export function textOf(element: Element, attribute: string): string {
  const text = element.attributes[attribute]?.trim() ?? '';
  if (text.length <= LIMITS.textLength) return text;
  throw pastLimit(`the length of ${attribute}`, LIMITS.textLength, placeOf(element));
}

/** Hundredths: zero for no time, and NaN for text that is not a time. */
export function parseSwimTime(text = ''): number {
  if (text === '' || text === 'NT') return 0;
  if (!SWIM_TIME.test(text)) {
    const time = LOOSE_TIME.exec(text)?.[1];
    return time ? (parseTime(time) ?? 0) : NaN;
  }
  const pair = (index: number) => (text.charCodeAt(index) - 48) * 10 + text.charCodeAt(index + 1) - 48;
  return ((pair(0) * 60 + pair(3)) * 60 + pair(6)) * 100 + pair(9);
}

export function timeOf(result: Element): number {
  const text = textOf(result, 'swimtime');
  const timeCs = parseSwimTime(text);
  if (Number.isNaN(timeCs)) throw faultAt(result, `${quoted(text)} is not a swimtime, such as 00:01:05.20`);
  return timeCs;
}

export function parseDate(text: string): string | null {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)/.exec(text) ?? [];
  return calendarDate(Number(year), Number(month), Number(day));
}

/** Undefined for open water and for pools of other lengths. */
export const parseCourse = (text: string): Course | undefined => COURSES.find((course) => course === text);
