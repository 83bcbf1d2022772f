import { LIMITS, pastLimit } from '../limits.ts';
import { calendarDate, swimDateFault } from '../meet/dates.ts';
import { ask } from '../question.ts';
import { quoted, ReadError } from '../read-error.ts';
import { decodeText } from '../text.ts';

const SPACE = 32;
const ZERO = 48;
const RETURN = 13;
const POINT = 46;
const COLON = 58;
/** How Windows databases write a date that was never set. */
const ZERO_DATE = 12_30_1899;

/**
 * A cursor over the lines of an HY3 or SDIF file. Columns are 1-based and inclusive, as in the formats'
 * descriptions, and a short line reads as padded with spaces. Numbers are read in place, with no strings made.
 */
export class Records {
  /** The first two columns, which name the kind of record. */
  type = '';
  line = 0;
  private readonly source: string;
  private readonly width: number;
  private readonly lineEnd: string;
  private readonly swimDates = new Map<number, string>();
  private start = 0;
  private end = 0;
  private nextStart = 0;

  constructor(bytes: Uint8Array, width: number, encoding = 'windows-1252') {
    // Old programs pad the end of a file with NUL or Ctrl-Z.
    const length =
      bytes[0] === 0xff ? bytes.length : bytes.findLastIndex((byte) => byte !== 0 && byte !== 26) + 1;
    this.source = decodeText(bytes.subarray(0, length), encoding);
    this.width = width;
    this.lineEnd = this.source.includes('\n') ? '\n' : '\r';
  }

  get place(): string {
    return `line ${this.line}`;
  }

  fault(cause: string): ReadError {
    return new ReadError(cause, this.place);
  }

  /** Moves to the next line that is not blank. At the end, the cursor stays on the last one. */
  next(): boolean {
    const { source } = this;
    for (let line = this.line + 1; this.nextStart < source.length; line++) {
      const start = this.nextStart;
      const found = source.indexOf(this.lineEnd, start);
      let end = found < 0 ? source.length : found;
      this.nextStart = end + 1;
      while (end > start && source.charCodeAt(end - 1) === RETURN) end--;
      if (end === start || (source.charCodeAt(start) <= SPACE && !source.slice(start, end).trim())) continue;
      this.start = start;
      this.end = end;
      this.line = line;
      this.type = source.slice(start, start + 2);
      if (end - start > this.width) this.checkLongLine();
      return true;
    }
    return false;
  }

  /** Whether the file stops in the middle of this line. */
  get isCutShort(): boolean {
    return this.end === this.source.length && this.end - this.start < this.width;
  }

  private checkLongLine(): void {
    if (this.end - this.start > LIMITS.recordLength) {
      throw pastLimit("the line's length", LIMITS.recordLength, this.place);
    }
    if (this.text(this.width + 1, LIMITS.recordLength) && /[ÂÃÄÅâ]/.test(this.text(1, this.width))) {
      throw new ReadError(
        'accented letters have shifted the columns, as when the file is saved as UTF-8',
        this.place,
        ask('encoding', ['utf-8']),
      );
    }
  }

  char(column: number): string {
    const index = this.start + column - 1;
    return index < this.end ? this.source.charAt(index) : ' ';
  }

  /** The columns without the spaces around them. */
  text(from: number, to: number): string {
    const { source } = this;
    let start = this.start + from - 1;
    let end = Math.min(this.start + to, this.end);
    while (start < end && source.charCodeAt(start) <= SPACE) start++;
    while (end > start && source.charCodeAt(end - 1) <= SPACE) end--;
    return start < end ? source.slice(start, end) : '';
  }

  /** Zero when blank, and NaN unless a whole number. */
  integer(from: number, to: number): number {
    const end = Math.min(this.start + to, this.end);
    let value = 0;
    for (let index = this.start + from - 1; index < end; index++) {
      const code = this.source.charCodeAt(index);
      if (code >= ZERO && code <= ZERO + 9) value = value * 10 + code - ZERO;
      else if (code !== SPACE) return NaN;
    }
    return value;
  }

  /** Hundredths in `ss.hh` or `m:ss.hh`. Zero when blank, and NaN for anything else. */
  time(from: number, to: number): number {
    const { source } = this;
    let end = Math.min(this.start + to, this.end);
    let index = this.start + from - 1;
    while (index < end && source.charCodeAt(index) === SPACE) index++;
    while (end > index && source.charCodeAt(end - 1) === SPACE) end--;
    const point = end - 3;
    if (point < index || source.charCodeAt(point) !== POINT) return this.integer(from, to) === 0 ? 0 : NaN;
    let minutes = 0;
    let digits = 0;
    for (; index < end; index++) {
      const code = source.charCodeAt(index);
      if (code >= ZERO && code <= ZERO + 9) digits = digits * 10 + code - ZERO;
      else if (code === COLON && index === point - 3) {
        minutes = digits;
        digits = 0;
      } else if (index !== point) return NaN;
    }
    return minutes * 6000 + digits;
  }

  /** The MMDDYYYY at a column. Null when blank or not a date. */
  date(from: number): string | null {
    return calendarDate(
      this.integer(from + 4, from + 7),
      this.integer(from, from + 1),
      this.integer(from + 2, from + 3),
    );
  }

  /** The date of a meet or swim, which may be blank but must not be impossible. */
  swimDate(from: number): string | null {
    const digits = this.integer(from, from + 7);
    if (digits === 0 || digits === ZERO_DATE) return null;
    const known = this.swimDates.get(digits);
    if (known) return known;
    const date = this.date(from);
    const fault = date ? swimDateFault(date) : 'the date is not a day of the calendar (MMDDYYYY)';
    if (fault || !date) throw this.fault(`columns ${from}-${from + 7}: ${fault}`);
    this.swimDates.set(digits, date);
    return date;
  }

  /** The fault of a field that does not hold what it should. */
  unreadable(what: string, from: number, to = from): ReadError {
    const columns = from === to ? `column ${from}` : `columns ${from}-${to}`;
    const text = this.text(from, to);
    return this.fault(
      `${columns}: ${text ? `${quoted(text)} is not a valid ${what}` : `the ${what} is missing`}`,
    );
  }
}
