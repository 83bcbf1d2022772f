import type { ReadOptions } from './options.ts';

const MOST_NOTES = 50;

/** What every reader of one file shares: the operator's options, and the account of what was left out. */
export class ReadContext {
  readonly options: ReadOptions;
  readonly skipped: Record<string, number> = {};
  readonly notes: string[] = [];

  constructor(options: ReadOptions) {
    this.options = options;
  }

  skip(reason: string): void {
    this.skipped[reason] = (this.skipped[reason] ?? 0) + 1;
  }

  note(text: string): void {
    if (this.notes.length < MOST_NOTES && !this.notes.includes(text)) this.notes.push(text);
  }
}
