import type { AnyRow } from '../engine.ts';

/** What a write does to one table. */
export interface Difference<R = AnyRow> {
  added: R[];
  changed: { before: R; after: R }[];
  removed: R[];
}
