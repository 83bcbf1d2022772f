import { distanceOf, type Course } from '@swimtrack/core/event';
import { parseCourse } from '@swimtrack/core/event-spelling';
import { fastestPlausibleCs } from '@swimtrack/core/plausible-time';
import type { EventSex } from '@swimtrack/core/sex';
import { isValidTime, parseTime } from '@swimtrack/core/time';
import { quoted, ReadError } from '../read-error.ts';
import { unreadable, type Cell } from './table.ts';

const SEX_SPELLINGS: [EventSex, RegExp][] = [
  ['F', /^(f|w|g|female|wom[ae]n|girl|lady|ladies)('?s'?)?$/i],
  ['M', /^(m|b|male|m[ae]n|boy)('?s'?)?$/i],
  ['X', /^(x|mixed)$/i],
];

/** A year or a season within a label, as in "Long Course 2026-27". */
export const YEARS = /(?<![\d/.-])20\d\d([-–/](20)?\d\d)?(?![\d/.-])/g;

const COURSE_MENTIONS: [Course[], RegExp][] = [
  [['SCY'], /\b(scy|yards?)\b/i],
  [['SCM'], /\b(scm|short course met(er|re)s?)\b/i],
  [['LCM'], /\b(lcm?|long course)\b/i],
  [['SCY', 'SCM'], /\b(sc|short course)\b(?! (yards?|met(er|re)s?))/i],
  [['SCM', 'LCM'], /(?<!course )\bmet(er|re)s?\b/i],
];

const DAY_CS = 24 * 60 * 60 * 100;
const EXCEL_TENTHS = /^(00?:)?\d\d:\d\d[.,]\d$/;

const TIME_OF_DAY = /^(\d\d?):(\d\d):(\d\d)( ?AM)?$/i;

/** Hundredths with any marks. A date such as 17.10.26 does not match. */
export const LIKE_A_TIME = /^[xXJ*]?(\d\d?:)*\d{2,3}[.,]\d\d(?![\d%]|[-/.]\d)|^\d\d?:\d\d[.:]\d\d?(?! ?PM)/;

/** Slower than this, 2831 was typed for 28.31, or a spreadsheet took minutes for hours. */
export const slowestPlausibleCs = (event: string): number => (distanceOf(event) / 25) * 3 * 60 * 100;

/** Whether a cell is empty, or holds one of the marks that people put in an empty one. */
export const isBlank = (text: string): boolean => /^([-–—.?]*|n\/?a|#n\/a|null|none|nan)$/i.test(text);

export const parseSex = (text: string): EventSex | null =>
  SEX_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0] ?? null;

/** The courses that some free text, such as a title, could be speaking of. */
export const coursesMentioned = (text: string): Course[] => [
  ...new Set(COURSE_MENTIONS.flatMap(([courses, mention]) => (mention.test(text) ? courses : []))),
];

/** X is mixed. */
export function readSex(cell: Cell): EventSex {
  const sex = parseSex(cell.text);
  if (!sex) throw unreadable(cell, 'a sex, such as F or M');
  return sex;
}

export function readCourse(cell: Cell): Course {
  const course = parseCourse(cell.text);
  if (!course) throw unreadable(cell, 'a course (SCY, SCM or LCM)');
  return course;
}

/** Also reads what spreadsheets make of a time: 0:01:05.200, :28.31, 1.05.20 and a fraction of a day. */
function parseSheetTime(text: string): number | null {
  if (/^0[.,]0\d{3,}$|^\d([.,]\d+)?e-0?[2-5]$/i.test(text)) {
    const timeCs = Number(text.replace(',', '.')) * DAY_CS;
    // Too few digits were kept to tell the hundredth.
    const isExact = Math.abs(timeCs - Math.round(timeCs)) < 0.05 && text.length >= 9;
    return isExact && isValidTime(Math.round(timeCs)) ? Math.round(timeCs) : null;
  }
  return parseTime(
    text
      .replace(/^'?(00?:(?=\d\d:\d\d[.,]))?:?/, '')
      .replace(/([.,]\d\d)0+$/, '$1')
      .replace(/^(\d\d?)['.,](\d\d)[".,](\d\d)$/, '$1:$2.$3'),
  );
}

/**
 * A spreadsheet takes a typed 1:05:20, 28:31 or 0:28:31 for a time of day. It is read where only one of its meanings
 * is possible in the event.
 */
function parseTimeOfDay(text: string, event: string): number | null {
  const [, hours, minutes, seconds] = TIME_OF_DAY.exec(text.replace(/^12(?=:.*AM$)/i, '0')) ?? [];
  if (!hours) return null;
  const meanings = [`${hours}:${minutes}.${seconds}`];
  if (Number(hours) === 0) meanings.push(`${minutes}:${seconds}`);
  if (seconds === '00') meanings.push(`${hours}.${minutes}`);
  const possible = meanings
    .map(parseTime)
    .filter(
      (timeCs) => timeCs && timeCs >= fastestPlausibleCs(event, 'SCY') && timeCs <= slowestPlausibleCs(event),
    );
  return possible.length === 1 ? (possible[0] ?? null) : null;
}

/** In hundredths. */
export function readTime(cell: Cell, event?: string): number {
  if (EXCEL_TENTHS.test(cell.text)) {
    throw new ReadError(
      `${quoted(cell.text)} was rounded to tenths by a spreadsheet. Format the column as mm:ss.00 and save again, or import the XLSX`,
      cell.place,
    );
  }
  const timeCs = parseSheetTime(cell.text) ?? (event && parseTimeOfDay(cell.text, event));
  if (!timeCs) throw unreadable(cell, 'a time, such as 28.31 or 1:05.20');
  return timeCs;
}

export function readWholeNumber(cell: Cell, expected: string): number {
  if (!/^\d{1,9}([.,]0+)?$/.test(cell.text)) throw unreadable(cell, expected);
  return parseInt(cell.text, 10);
}
