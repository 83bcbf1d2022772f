import dayjs from 'dayjs';

// Dates are calendar dates written YYYY-MM-DD: they sort as text and are the same in every time zone.
const ISO_DATE = 'YYYY-MM-DD';

/** The calendar date of a moment, where the device is. */
export const dateOf = (moment: Date | number): string => dayjs(moment).format(ISO_DATE);

/** Earlier first. `localeCompare` would cross into Java for each pair on Android. */
export const compareDates = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const yearOf = (date: string): number => Number(date.slice(0, 4));

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayjs(text).format(ISO_DATE) === text;

export const addDays = (date: string, days: number): string => dayjs(date).add(days, 'day').format(ISO_DATE);

/** The latest date that it can be for a user, who may be a day ahead of the server. */
export const latestToday = (now: Date): string => addDays(dateOf(now), 1);

/** 29 February becomes the 28th in a year without it. */
export const addYears = (date: string, years: number): string =>
  dayjs(date).add(years, 'year').format(ISO_DATE);

export const DAY_MS = 24 * 60 * 60 * 1000;

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** "Nov 14, 2026", or "Nov 14" when it falls in the year of `today`. Partial dates stay partial. */
export function formatDate(date: string, today?: string): string {
  if (date.length === 4) return date;
  if (date.length === 7) return dayjs(date).format('MMM YYYY');
  return dayjs(date).format(today && yearOf(today) === yearOf(date) ? 'MMM D' : 'MMM D, YYYY');
}

/** As a date field holds it. */
export const toTypedDate = (date: string): string => dayjs(date).format('M/D/YYYY');

/** "Saturday". */
export const weekdayOf = (date: string): string => dayjs(date).format('dddd');
