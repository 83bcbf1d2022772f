import type { Batch } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import type { Page } from './positioned-text.ts';

/** Null when the pages are none of the reports that meet and team programs print. */
export function readPrintedPages(_pages: Page[], _context: ReadContext): Batch[] | null {
  return null;
}
