import type { Question } from './question.ts';

/** A fault in a file, as opposed to a bug. The message names the cause, and never a birth date or member id. */
export class ReadError extends Error {
  /** Where in the file, such as "line 12". */
  readonly place: string | null;
  /** Set where an option would let the file be read. The app asks it, and the command line names its flag. */
  readonly question: Question | null;

  constructor(cause: string, place: string | null = null, question: Question | null = null) {
    super(place ? `${place}: ${cause}` : cause);
    this.place = place;
    this.question = question;
  }
}

const LIKE_A_DATE_OR_ID =
  /\d{5}|\d[-/. ]\d+[-/. ]+\d|(?<!\d)(19|20)\d\d(?!\d)|\d\w*\W*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|(?=[a-z]*\d)[a-z\d*]{12}/i;

/** A value for a message. One that could be a birth date or member id in the wrong column is not shown. */
export const quoted = (value: string): string =>
  value.length > 60 || LIKE_A_DATE_OR_ID.test(value) ? 'the value' : `"${value.replace(/\p{Cc}/gu, ' ')}"`;
