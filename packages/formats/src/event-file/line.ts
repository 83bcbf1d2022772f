import { dateOf } from '@swimtrack/core/calendar';
import { twoDigits } from '@swimtrack/core/numbers';
import { parseTime } from '@swimtrack/core/time';
import { readTypedDate } from '@swimtrack/core/written-date';
import { LIMITS } from '../limits.ts';
import { quoted, ReadError } from '../read-error.ts';
import type { EntryLimits } from '@swimtrack/core/meet-entries/event-file';

/** Meet Manager writes this for a date that was never set. */
const NO_DATE = '1970-01-01';

/** One line of an event file: fields between semicolons, counted from 0. */
export class Line {
  readonly place: string;
  readonly fields: string[];

  constructor(text: string, number: number) {
    this.place = `line ${number}`;
    this.fields = text.replace(/\*>\s*$/, '').split(';');
  }

  text(index: number): string {
    const text = this.fields[index] ?? '';
    return text
      .replace(/\p{Cc}/gu, ' ')
      .trim()
      .slice(0, LIMITS.textLength);
  }

  unreadable(index: number, expected: string): ReadError {
    return new ReadError(`field ${index + 1}: ${quoted(this.text(index))} is not ${expected}`, this.place);
  }

  /** Null for an empty field and for 0, which both mean "none". */
  count(index: number): number | null {
    if (!/^\d{0,6}$/.test(this.text(index))) throw this.unreadable(index, 'a whole number');
    return Number(this.text(index)) || null;
  }

  cents(index: number): number | null {
    if (!/^\d{0,6}([.,]\d+)?$/.test(this.text(index))) throw this.unreadable(index, 'an amount of money');
    return Math.round(Number(this.text(index).replace(',', '.')) * 100) || null;
  }

  date(index: number): string | null {
    const date = readTypedDate(this.text(index), dateOf(Date.now()), 'refused');
    if (!date && this.text(index)) throw this.unreadable(index, 'a date, such as 02/21/2027');
    return date === NO_DATE ? null : date;
  }

  time(index: number): number | null {
    if (/^[0:.]*$/.test(this.text(index))) return null;
    const timeCs = parseTime(this.text(index));
    if (timeCs === null) throw this.unreadable(index, 'a time, such as 1:05.20');
    return timeCs;
  }

  /** "04:00PM" is 16:00. */
  clock(index: number): string | null {
    const [, hour, minute, half] = /^(0?\d|1[0-2]):([0-5]\d) ?([AP])M$/i.exec(this.text(index)) ?? [];
    return half
      ? `${twoDigits((Number(hour) % 12) + (half.toUpperCase() === 'P' ? 12 : 0))}:${minute}`
      : null;
  }

  limits(index: number): EntryLimits {
    return { total: this.count(index), individual: this.count(index + 1), relay: this.count(index + 2) };
  }

  choice<Value>(index: number, values: ReadonlyMap<string, Value>, expected: string): Value {
    const value = values.get(this.text(index).toUpperCase());
    if (value === undefined) throw this.unreadable(index, expected);
    return value;
  }
}
