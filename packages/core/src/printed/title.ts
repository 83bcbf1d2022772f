import { isCalendarDate } from '../calendar.ts';
import { twoDigits } from '../numbers.ts';

export type ReportKind = 'results' | 'heatSheet' | 'psychSheet' | 'timeline';

/** What heads the pages of a report. */
export interface Title {
  kind: ReportKind | null;
  meetName: string | null;
  startDate: string | null;
  endDate: string | null;
  /** What follows the kind: "Wednesday Prelims" in "Meet Program - Wednesday Prelims". */
  session: string | null;
  /** The day on which the report was printed. */
  printedOn: string | null;
}

/** In lines, counting the one that names the kind of report, which is the last. */
export const LONGEST_TITLE = 8;

const KINDS: [ReportKind, RegExp][] = [
  ['results', /^Results\b/],
  ['heatSheet', /^(Meet Program|Heat Sheet)\b/],
  ['psychSheet', /^(Psych Sheet|Performance List)\b/],
  ['timeline', /^Session Report\b/],
];

const kindAndPattern = (text: string) => KINDS.find(([, pattern]) => pattern.test(text));

export const reportKindOf = (text: string): ReportKind | null => kindAndPattern(text)?.[0] ?? null;

/** The line that names the program and its licensee. Neither its club nor its date is the meet's. */
export const isBanner = (text: string): boolean => /HY-TEK.s |^Licensed to/i.test(text);

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const DATES_IN_WORDS = new RegExp(
  `\\b${MONTH} ${DAY}(?: ?(?:[-–&]|to) ?(?:${MONTH} )?${DAY})?,? (\\d{4})\\b`,
  'i',
);
const DATE = '\\d\\d?/\\d\\d?/\\d{2,4}|\\d\\d?-[A-Z][a-z]{2}-\\d{2,4}|\\d{4}-\\d\\d-\\d\\d';
const DATES_IN_FIGURES = new RegExp(`\\b(${DATE})(?: (?:to|-) (${DATE}))?`);

const monthOf = (name: string) => MONTHS.indexOf(name.toLowerCase()) + 1;

function dateFrom(year: string, month: string | number, day: string): string | null {
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isCalendarDate(date) ? date : null;
}

/** Reads 3/14/2026, 3/14/26, 14-Mar-26 or 2026-03-14. */
export function readPrintedDate(text: string): string | null {
  const figures = text.replace(/^(\d\d?)-([a-z]{3})-/i, (_, day, name) => `${monthOf(name)}/${day}/`);
  const [, month = '', day = '', year] = /^(\d\d?)\/(\d\d?)\/(\d\d|\d{4})$/.exec(figures) ?? [];
  if (year) return dateFrom(year.length === 2 ? `20${year}` : year, month, day);
  return isCalendarDate(text) ? text : null;
}

const withMonthFirst = (date: string) => date.replace(/^(\d+)\/(\d+)/, '$2/$1');

function datesIn(text: string) {
  const figures = DATES_IN_FIGURES.exec(text);
  if (figures) {
    const [printed, first = '', last = first] = figures;
    const written = [first, last];
    // Abroad the day comes first, which shows where one of them is past the 12th.
    const dates = written.every(readPrintedDate) ? written : written.map(withMonthFirst);
    const [startDate = null, endDate = null] = dates.map(readPrintedDate);
    return { printed, startDate, endDate };
  }
  const words = DATES_IN_WORDS.exec(text);
  if (!words) return null;
  const [printed, month = '', day = '', lastMonth = month, lastDay = day, year = ''] = words;
  const firstYear = monthOf(lastMonth) < monthOf(month) ? String(Number(year) - 1) : year;
  return {
    printed,
    startDate: dateFrom(firstYear, monthOf(month), day),
    endDate: dateFrom(year, monthOf(lastMonth), lastDay),
  };
}

const tellsWhenPrinted = (text: string) => isBanner(text) || /\d:\d\d ?[AP]M\b/.test(text);

export function readTitle(lines: readonly string[]): Title {
  const kindLine = lines.find(reportKindOf) ?? '';
  const [kind = null, kindPattern = ''] = kindAndPattern(kindLine) ?? [];
  const afterKind = kindLine.replace(kindPattern, '');
  // Meet Maestro names the meet on the line of the kind.
  const aboutMeet = [...lines.filter((text) => text !== kindLine && !tellsWhenPrinted(text)), afterKind];
  const dated = aboutMeet.find(datesIn);
  const dates = datesIn(dated ?? '');
  const nameIn = (text = '') =>
    text
      .replace(dates?.printed ?? '', '')
      .replace(/,? ?Sanction ?#.*| Page \d.*/i, '')
      .replace(/^[\s—–-]+|[\s,—–-]+$/g, '');
  // A date after a dash ends the meet's name. One in words is often on a line of its own, with the town.
  const namesMeet = dated && dates && /[-–—] $/.test(dated.slice(0, dated.indexOf(dates.printed)));
  return {
    kind,
    meetName: nameIn(namesMeet && DATES_IN_FIGURES.test(dated) ? dated : aboutMeet[0]) || null,
    startDate: dates?.startDate ?? null,
    endDate: dates?.endDate ?? null,
    session: /^ - (.+)/.exec(afterKind)?.[1] ?? null,
    printedOn: datesIn(lines.filter(tellsWhenPrinted).join(' '))?.startDate ?? null,
  };
}

/** "05:07 PM" is "17:07". */
export function readClockTime(text: string): string | null {
  const [, hour, minute, half] = /\b(\d\d?):([0-5]\d)(?![.\d]) ?([AP]M)?/i.exec(text) ?? [];
  if (!hour || Number(hour) > 23) return null;
  const hours = half ? (Number(hour) % 12) + (half.toUpperCase() === 'PM' ? 12 : 0) : Number(hour);
  return `${twoDigits(hours)}:${minute}`;
}
