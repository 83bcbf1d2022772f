import { LIMITS, pastLimit } from './limits.ts';
import type { ReadOptions } from './options.ts';

const MOST_NOTES = 50;

/** What every reader of one file shares: the operator's options, and the account of what was left out. */
export class ReadContext {
  readonly options: ReadOptions;
  readonly skipped: Record<string, number> = {};
  readonly notes: string[] = [];
  private items = 0;

  constructor(options: ReadOptions) {
    this.options = options;
  }

  /** Called for each line, element or swim that is held in memory. */
  countItem(): void {
    if (++this.items > LIMITS.items) throw pastLimit('the number of lines, elements or swims', LIMITS.items);
  }

  skip(reason: string): void {
    this.skipped[reason] = (this.skipped[reason] ?? 0) + 1;
  }

  note(text: string): void {
    if (this.notes.length < MOST_NOTES && !this.notes.includes(text)) this.notes.push(text);
  }
}
