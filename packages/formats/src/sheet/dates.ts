import { addDays, dateOf, yearOf } from '@swimtrack/core/calendar';
import { calendarDate } from '../meet/dates.ts';
import type { DateOrder } from '../options.ts';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import type { Cell } from './table.ts';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_OF_DAY = /(T|,? )\d\d?:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const MONTH_FIRST = /^(?<month>[a-z]{3,})\.?[-/ ](?<day>\d\d?)(st|nd|rd|th)?,?[-/ ](?<year>\d{4}|\d\d)$/i;
const DAY_FIRST = /^(?<day>\d\d?)(st|nd|rd|th|\.)?[-/ ]?(?<month>[a-z]{3,})\.?,?[-/ ]?(?<year>\d{4}|\d\d)$/i;
const MONTH_AND_YEAR = /^([a-z]{3,}|\d\d?)\.?,?[-/ ](\d{4}|(?<=[a-z]-)\d\d)$/i;
const EXCEL_SERIAL = /^[1-6]\d{4}(\.\d+)?$/;

/** The end of a meet's days, as in "Oct 3-4, 2026". */
const LAST_DAY = /(?<=^[a-z]{3,}\.? \d\d?) ?[-–] ?\d\d?(?=,? \d{4}$)/i;

const withoutTime = (text: string) =>
  text.replace(WEEKDAY, '').replace(LAST_DAY, '').replace(TIME_OF_DAY, '');

/** A two-digit year is the latest one that is not far ahead. */
function fullYear(text = ''): number {
  if (text.length === 4) return Number(text);
  const year = 2000 + Number(text);
  return year > yearOf(dateOf(Date.now())) + 5 ? year - 100 : year;
}

const monthOf = (name: string) => MONTHS.findIndex((each) => each.startsWith(name.toLowerCase())) + 1;

function parseDate(text: string, order: DateOrder): string | null {
  const [year, month, day] = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean) ?? [];
  if (year) return calendarDate(Number(year), Number(month), Number(day));
  const [, first, second, last] = YEAR_LAST.exec(text) ?? [];
  if (last)
    return calendarDate(
      fullYear(last),
      Number(order === 'mdy' ? first : second),
      Number(order === 'mdy' ? second : first),
    );
  if (EXCEL_SERIAL.test(text)) return addDays('1899-12-30', parseInt(text, 10));
  const named = (MONTH_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  return named?.month ? calendarDate(fullYear(named.year), monthOf(named.month), Number(named.day)) : null;
}

/** "March 2019", "3/2019" and a spreadsheet's "Mar-19" all give 2019-03. */
export function parseMonth(text: string): string | null {
  const [, month, year] = MONTH_AND_YEAR.exec(text) ?? [];
  return (month && calendarDate(fullYear(year), Number(month) || monthOf(month), 1)?.slice(0, 7)) || null;
}

/** The order that a sheet's dates show, such as by a 13 or more in one of them. Null if none does, or both. */
function shownOrder(texts: Iterable<string>): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, second] = YEAR_LAST.exec(withoutTime(text))?.map(Number) ?? [];
    if (first && second && first > 12 !== second > 12) orders.add(first > 12 ? 'dmy' : 'mdy');
  }
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

/**
 * Makes the reader of a sheet's date cells. `texts` are all of them, from which 3/4/2026 is told to be in March
 * or April. Where they do not tell and no order is given, it asks. Its messages never show the date.
 */
export function dateReader(
  texts: Iterable<string>,
  givenOrder: DateOrder | undefined,
): (cell: Cell) => string {
  const order = shownOrder(new Set(texts)) ?? givenOrder;
  const known = new Map<string, string>();
  const read = (cell: Cell) => {
    const text = withoutTime(cell.text);
    const date = parseDate(text, order ?? 'mdy');
    if (!order && date !== parseDate(text, 'dmy')) {
      throw new ReadError(
        'the dates do not show whether the month or the day comes first',
        cell.place,
        ask('dateOrder'),
      );
    }
    if (!date)
      throw new ReadError('this is not a day of the calendar, such as 2026-11-14 or 11/14/2026', cell.place);
    known.set(cell.text, date);
    return date;
  };
  return (cell) => known.get(cell.text) ?? read(cell);
}
