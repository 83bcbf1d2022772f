import type { ReadContext } from '../read-context.ts';

export const ENTRIES_NOTE =
  'This is an entries file, not results: it holds only seed times. Ask the meet host for the results file.';

/** Meet programs let a deck entry go without these, which is no reason to lose everyone else's results. */
export function skipUnknownSwimmer(place: string, context: ReadContext): void {
  context.skip('swimmer without a name or sex');
  context.note(`${place}: the swimmer has no name, or no sex of F or M, so their results were left out.`);
}
