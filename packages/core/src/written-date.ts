import { isCalendarDate, yearOf } from './calendar.ts';
import { twoDigits } from './numbers.ts';

/** How a date with no year is read: as the latest such day, as the next one, or not at all. */
export type MissingYear = 'latest' | 'next' | 'refused';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const monthName = (group: string) =>
  `(?<${group}>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?`;
const MONTH = monthName('month');
const TH = '(?:st|nd|rd|th)?';
const DAY = `(?<day>\\d\\d?)${TH}`;
const YEAR = '(?<year>\\d{4}|\\d\\d)';
const TO = ' ?[-–] ?';
const NOT_IN_TIME = '(?![.:]?\\d|[a-z])';
// Tells "11/14-16/26" from "11/10-11/12".
const NOT_A_MONTH = '1[3-9]|[23]\\d|\\d\\d?(?=/\\d{4})';
const NOT_AN_AGE_GROUP = '(?<!\\b(?:girls|boys|ages?) )';

// A range of days, as in "11/14-16" or "Dec 30-Jan 2, 2027", stands for its first day.
const DATES = [
  '\\b(?<year>\\d{4})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)\\b',
  `\\b(?<month>\\d\\d?)/${DAY}(?:${TO}(?:(?<lastMonth>\\d\\d?)/\\d\\d?|${NOT_A_MONTH}))?/${YEAR}\\b(?!/)`,
  `\\b(?<month>\\d\\d?)-${DAY}-${YEAR}\\b`,
  `\\b(?<month>\\d\\d?)\\.${DAY}\\.(?<year>\\d{4})\\b`,
  `(?<![.:\\d])${DAY}(?:${TO}\\d\\d?${TH})?[- ]${MONTH}[- ,]+(?<year>\\d{4})\\b`,
  `(?<![.:\\d])${DAY}-${MONTH}-(?<year>\\d\\d)\\b`,
  `\\b${MONTH} ${DAY}(?:${TO}(?:${monthName('lastMonth')} )?\\d\\d?${TH})?(?:,? (?<year>\\d{4}))?${NOT_IN_TIME}`,
  `${NOT_AN_AGE_GROUP}\\b(?<month>\\d\\d?)/${DAY}(?:${TO}(?:(?<lastMonth>\\d\\d?)/)?\\d\\d?${NOT_IN_TIME})?(?:(?:-|, )(?<year>20\\d\\d))?\\b`,
  // With no day, this is refused rather than passed over.
  `\\b${MONTH} (?<year>\\d{4})\\b`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Forms that could be a time or an age group in a line of text, and can only be a date in a date field. */
const FIELD_DATES = [
  `^(?<month>\\d\\d?)[-/. ]+${DAY}(?:[/., ]+${YEAR})?$`,
  `^(?<month>\\d\\d)(?<day>\\d\\d)${YEAR}$`,
  `^${MONTH} ${DAY},? '?(?<year>\\d\\d)$`,
  `^${DAY} ${MONTH}(?: (?<year>\\d\\d))?$`,
].map((pattern) => new RegExp(pattern, 'i'));

/** A two-digit year further ahead than this is of the last century, as in a masters swimmer's birthday. */
const MOST_YEARS_AHEAD = 10;

const monthNumber = (month: string) => MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1 || Number(month);

function fullYear(written: string, today: string): number {
  if (written.length === 4) return Number(written);
  const year = 2000 + Number(written);
  return year > yearOf(today) + MOST_YEARS_AHEAD ? year - 100 : year;
}

function dateFrom(match: RegExpExecArray, today: string, missingYear: MissingYear): string | null {
  const { year, month = '', day = '', lastMonth = month } = match.groups ?? {};
  const monthDay = `${twoDigits(monthNumber(month))}-${twoDigits(day)}`;
  const thisYear = yearOf(today);
  const crossesNewYear = monthNumber(lastMonth) < monthNumber(month);
  const chosenYear = year
    ? fullYear(year, today) - Number(crossesNewYear)
    : {
        latest: thisYear - Number(monthDay > today.slice(5)),
        next: thisYear + Number(monthDay < today.slice(5)),
        refused: null,
      }[missingYear];
  const date = `${chosenYear}-${monthDay}`;
  return isCalendarDate(date) ? date : null;
}

function firstMatch(patterns: readonly RegExp[], text: string): RegExpExecArray | null {
  return patterns.find((pattern) => pattern.test(text))?.exec(text) ?? null;
}

/** A past date in a line of text, month first. `date` is null where what is written is no day of the calendar. */
export function findDate(text: string, today: string): { written: string; date: string | null } | null {
  const match = firstMatch(DATES, text);
  return match && { written: match[0], date: dateFrom(match, today, 'latest') };
}

/** Reads a date field, month first: 11/14/26, 11142026, Nov 14, 2026-11-14. */
export function readTypedDate(text: string, today: string, missingYear: MissingYear): string | null {
  const typed = text.trim().replace(/\s+/g, ' ');
  const match = firstMatch([...FIELD_DATES, ...DATES], typed);
  return match?.[0] === typed ? dateFrom(match, today, missingYear) : null;
}
