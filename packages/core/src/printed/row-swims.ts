import type { Round, Split } from '../swim.ts';
import type { Status } from './outcome.ts';
import type { ReportRow } from './report.ts';
import { splitsOf } from './splits.ts';

/** One round of a row of results. */
export interface RowSwim {
  round: Round | null;
  timeCs: number | null;
  status: Status | null;
  place: number | null;
  splits: Split[] | null;
}

/**
 * The swims of a row of results: one for each column of times but the seed. The place and the splits are
 * those of the last. Empty when the row has only a seed.
 */
export function swimsOfRow(row: ReportRow): RowSwim[] {
  const { heading, columns, event } = row;
  const swum = row.times.filter(({ kind }) => kind !== 'seed');
  const ownRound = heading.round ?? (row.round === 'swim-off' ? row.round : null);
  // A narrow report has room for one heading, so under "Finals" it goes on to list the prelims.
  const hasOneRound = (columns?.times.filter(({ kind }) => kind !== 'seed').length ?? 1) === 1;
  // Beside a swim-off stands the tied time, which its own event lists.
  return (ownRound ? swum.slice(-1) : swum).map(({ kind, outcome: { timeCs, status } }, index, all) => {
    const isLast = index === all.length - 1;
    const headed = kind === 'seed' ? null : kind;
    return {
      round: ownRound ?? (hasOneRound && headed !== 'prelim' ? (row.round ?? headed) : headed),
      timeCs,
      status,
      place: isLast && timeCs !== null ? row.number : null,
      splits: isLast ? splitsOf(row.splitTimes, event, timeCs) : null,
    };
  });
}

export const ONLY_A_SEED = 'The line has a seed time and no result';
