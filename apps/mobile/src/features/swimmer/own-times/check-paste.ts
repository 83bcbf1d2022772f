import type { PastedRow } from '@swimtrack/core/own-times/paste';
import type { SwimmerProfile } from '@/resources/swimmers';
import { alreadyThere, swimKey } from './forms';

export type CheckedRow = PastedRow & { skipped?: string | null };

/** Lines to mend come first. A swim that is already here is skipped, so pasting twice is harmless. */
export function checkPaste(rows: PastedRow[], profile: SwimmerProfile) {
  const problems = rows.filter((row) => 'problem' in row);
  const seen = new Set<string>();
  const read = rows
    .filter((row) => 'time' in row)
    .map((row) => {
      const isRepeat = seen.has(swimKey(row.time));
      seen.add(swimKey(row.time));
      return { ...row, skipped: isRepeat ? 'Listed twice' : alreadyThere(row.time, profile) };
    });
  const fresh = read.flatMap(({ time, skipped }) => (skipped ? [] : time));
  return { rows: [...problems, ...read], problems, fresh };
}
