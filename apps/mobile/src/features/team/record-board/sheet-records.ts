import { clubRecord, type ClubRecord } from '@swimtrack/api/club-records';
import type { FileRecord, UnreadLine } from '@swimtrack/api/file-rows';
import type { OlderRecord } from '@swimtrack/core/club/record-board';
import { recordKey } from '@swimtrack/core/club/team-records';
import { groupsOf } from '@swimtrack/core/groups';
import { timeProblem } from '@swimtrack/core/plausible-time';
import { holderKey } from '@swimtrack/core/records/record';
import { formatTime } from '@swimtrack/core/time';
import { raceName } from '@/parts/race-name';

const withoutId = clubRecord.omit({ id: true });

const scopeOf = (record: OlderRecord) => recordKey(record, record);
const markOf = (record: OlderRecord) =>
  [scopeOf(record), record.timeCs, holderKey(record.holder), record.date].join();

/** A sheet's record takes the place of the older ones held for its event and age group, so a corrected sheet corrects the board. */
export function sheetRecords(rows: readonly FileRecord[], held: readonly ClubRecord[]) {
  const unread: UnreadLine[] = [];
  const sound = rows.flatMap((row) => {
    const { data, error } = withoutId.safeParse(row);
    const reason = error
      ? `Its ${String(error.issues[0]?.path[0])} is missing or cannot be used`
      : timeProblem(row.event, row.course, row.timeCs);
    if (reason)
      unread.push({ page: null, text: `${raceName(row)} ${formatTime(row.timeCs)} ${row.holder}`, reason });
    return data && !reason ? data : [];
  });
  const records = groupsOf(sound, markOf).map(([record]) => record);
  const [scopes, marks, heldMarks] = [
    new Set(records.map(scopeOf)),
    new Set(records.map(markOf)),
    new Set(held.map(markOf)),
  ];
  return {
    total: records.length,
    added: records.filter((record) => !heldMarks.has(markOf(record))),
    replaced: held.filter((record) => scopes.has(scopeOf(record)) && !marks.has(markOf(record))),
    unread,
  };
}
