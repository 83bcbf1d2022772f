import { isTyped } from '@swimtrack/api/account-swims';
import type { PastedRow, PastedTime } from '@swimtrack/core/own-times/paste';
import type { SwimmerProfile } from '@/resources/swimmers';
import { alreadyHere, alreadyThere, swimKey } from './forms';

export type CheckedRow = PastedRow & { skipped?: string | null };

/** Names a pasted swim without its date or course, which mending another line may change. */
export const pastedKey = ({ text, time }: { text: string; time: PastedTime }): string =>
  `${text} ${time.timeCs}`;

/** A list of bests is often pasted under one date, so the time alone is enough to know a swim by. */
function officialTwin({ event, course, timeCs }: PastedTime, { swims }: SwimmerProfile) {
  const twin = swims.find(
    (swim) => !isTyped(swim) && swim.timeCs === timeCs && swim.event === event && swim.course === course,
  );
  return twin && alreadyHere(twin);
}

/** Lines to mend come first. A swim that is already here is skipped, so pasting twice is harmless. */
export function checkPaste(rows: PastedRow[], profile: SwimmerProfile, savedKeys: readonly string[]) {
  const problems = rows.filter((row) => 'problem' in row);
  const saved = new Set(savedKeys);
  const seen = new Set<string>();
  const read = rows
    .filter((row) => 'time' in row)
    .map((row) => {
      const isRepeat = seen.has(swimKey(row.time));
      seen.add(swimKey(row.time));
      if (isRepeat || saved.has(pastedKey(row)))
        return { ...row, skipped: isRepeat ? 'Listed twice' : 'Saved' };
      return { ...row, skipped: alreadyThere(row.time, profile) ?? officialTwin(row.time, profile) };
    });
  return { rows: [...problems, ...read], problems, fresh: read.filter(({ skipped }) => !skipped) };
}
