import type { UnreadLine } from '@swimtrack/api/file-rows';
import { LIMITS, pastLimit } from './limits.ts';
import type { ReadOptions } from './options.ts';

const MOST_NOTES = 50;
const MOST_UNREAD_LINES = 500;

/** Told as each page of a PDF has been read. */
export type OnPage = (done: number, total: number) => void;

/** What every reader of one file shares: the operator's options, and the account of what was left out. */
export class ReadContext {
  readonly options: ReadOptions;
  readonly skipped: Record<string, number> = {};
  readonly notes: string[] = [];
  readonly unread: UnreadLine[] = [];
  readonly onPage: OnPage;
  private items = 0;

  constructor(options: ReadOptions, onPage: OnPage = () => {}) {
    this.onPage = onPage;
    this.options = options;
  }

  /** Called for each line, element or swim that is held in memory. */
  countItem(): void {
    if (++this.items > LIMITS.items) throw pastLimit('the number of lines, elements or swims', LIMITS.items);
  }

  skip(reason: string): void {
    this.skipped[reason] = (this.skipped[reason] ?? 0) + 1;
  }

  /** All such lines are counted, and the first are kept to be shown. */
  leaveUnread(line: UnreadLine): void {
    this.skip('line not understood');
    if (this.unread.length < MOST_UNREAD_LINES)
      this.unread.push({ ...line, text: line.text.slice(0, LIMITS.textLength) });
  }

  note(text: string): void {
    if (this.notes.length < MOST_NOTES && !this.notes.includes(text)) this.notes.push(text);
  }
}
