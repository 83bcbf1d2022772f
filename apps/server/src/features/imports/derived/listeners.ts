import type { Database } from '../../../db/database.ts';
import type { Row } from '../../../db/tables.ts';
import { updateRankings } from '../../rankings/update-rankings.ts';

export interface SwimChanges {
  /** New swims of swimmers who are neither hidden nor in `rebuild`. */
  added: Row<'swims'>[];
  /** Swimmers who lost a swim or had one changed, were hidden, shown, merged, split or deleted, or whose sex, birth year, LSC, zone or stated age group changed. */
  rebuild: string[];
}

/** Each is called once, inside the transaction, after swims and swimmers have been written. */
export const SWIM_LISTENERS: ((transaction: Database, changes: SwimChanges) => Promise<void>)[] = [
  updateRankings,
];
