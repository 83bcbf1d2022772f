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

/** The same record with another time, or another spelling of its holder. */
const isCorrectedBy = (held: OlderRecord, rivals: readonly OlderRecord[]) =>
  rivals.some(({ timeCs, holder }) => timeCs === held.timeCs || holderKey(holder) === holderKey(held.holder));

/** What a sheet adds to the older records, and which of them it corrects. The others stay, and the fastest stands. */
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
  const [marks, heldMarks] = [new Set(records.map(markOf)), new Set(held.map(markOf))];
  const added = records.filter((record) => !heldMarks.has(markOf(record)));
  const addedIn = new Map(groupsOf(added, scopeOf).map((same) => [scopeOf(same[0]), same]));
  return {
    total: records.length,
    added,
    replaced: held.filter(
      (record) => !marks.has(markOf(record)) && isCorrectedBy(record, addedIn.get(scopeOf(record)) ?? []),
    ),
    unread,
  };
}
