import type { PerformerList, RecordList } from '@swimtrack/api/records';
import type { Mark, RecordScope } from '@swimtrack/core/records/record';
import type { Simplify } from 'kysely';
import type { Origin } from './standards.ts';

export interface RecordTables {
  recordLists: Omit<RecordList, 'confirmed' | 'outOfDate' | 'courses'> &
    Origin & { confirmed: number; outOfDate: number };
  /** Every swim that has held a record. The fastest of a scope is the record now. */
  recordSwims: Simplify<
    RecordScope &
      Mark &
      Origin & {
        id: string;
        scopeKey: string;
        /** The holder's plain name words, each after a space. */
        holderWords: string;
      }
  >;
  /** `performers` is JSON. */
  performerLists: PerformerList & Origin & { performers: string };
}
