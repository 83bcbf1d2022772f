import { twoDigits } from '../numbers.ts';

export const CLOCK_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Minutes since midnight. */
export const minutesOf = (clock: string): number => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const clockOf = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

export const clockAt = (moment: Date): string => clockOf(moment.getHours() * 60 + moment.getMinutes());

/** "9:40 am". */
export function formatClock(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${twoDigits(minutes % 60)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Rounded down to five minutes, since it is better to be early. */
export const aboutTime = (minutes: number): string => `about ${formatClock(Math.floor(minutes / 5) * 5)}`;

/** No session starts before this hour, so a bare 5:30 is in the afternoon. */
const FIRST_MORNING_HOUR = 7;

/** Reads "830", "8:30", "8.30", "5", "17:00" or "6:45 am". */
export function readTypedClock(typed: string): string | null {
  const [, hours, minutes = '00', half] =
    /^(\d\d?)[:.,]?([0-5]\d)?\s*(?:([ap])\.?m?\.?)?$/.exec(typed.trim().toLowerCase()) ?? [];
  const hour = Number(hours);
  if (!hours || hour > (half ? 12 : 23)) return null;
  const isAfternoon = half ? half === 'p' : hour < FIRST_MORNING_HOUR && !hours.startsWith('0');
  return `${twoDigits((half ? hour % 12 : hour) + (isAfternoon ? 12 : 0))}:${minutes}`;
}
