import { twoDigits } from './numbers.ts';

/** Times are whole hundredths of a second ("Cs"), above zero and under an hour. */
export const MAX_TIME_CS = 60 * 60 * 100 - 1;

export const isValidTime = (timeCs: number): boolean =>
  Number.isInteger(timeCs) && timeCs > 0 && timeCs <= MAX_TIME_CS;

/** 6520 is "1:05.20"; 2831 is "28.31". */
export function formatTime(timeCs: number): string {
  const minutes = Math.floor(timeCs / 6000);
  const seconds = Math.floor(timeCs / 100) % 60;
  const whole = minutes > 0 ? `${minutes}:${twoDigits(seconds)}` : seconds;
  return `${whole}.${twoDigits(timeCs % 100)}`;
}

/** A difference between two times, with its sign: "+0.31", "−1.20", "0.00". */
export function formatGap(gapCs: number): string {
  const sign = gapCs > 0 ? '+' : gapCs < 0 ? '−' : '';
  return sign + formatTime(Math.abs(gapCs));
}

const WRITTEN_TIME = /^(?:(\d{1,2}):(?=[0-5]\d(?!\d)))?(\d{1,4})(?:[.,](\d{1,2}))?$/;

/** Reads `ss.hh` or `m:ss.hh`, where a bare number is seconds. Null for anything else. */
export function parseTime(text: string): number | null {
  const match = WRITTEN_TIME.exec(text.trim());
  if (!match) return null;
  const [, minutes = '0', seconds = '0', hundredths = '0'] = match;
  const timeCs = Number(minutes) * 6000 + Number(seconds) * 100 + Number(hundredths.padEnd(2, '0'));
  return isValidTime(timeCs) ? timeCs : null;
}

/**
 * Reads a time field. A phone's keypad has no colon, so 1.05.20 is 1:05.20, and three or more bare digits read
 * as on a scoreboard: 10520.
 */
export function parseTypedTime(text: string): number | null {
  const digits = /^(\d{1,2}(?=\d{4}))?(\d{1,2})(\d{2})$/.exec(text.trim());
  if (!digits) return parseTime(text.replace(/[.,](?=\d\d[.,])/, ':'));
  const [, minutes, seconds, hundredths] = digits;
  return parseTime(`${minutes ? `${minutes}:` : ''}${seconds}.${hundredths}`);
}
