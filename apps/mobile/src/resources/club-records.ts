import {
  listClubRecords,
  putClubRecords,
  removeClubRecords,
  type ClubRecord,
} from '@swimtrack/api/club-records';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { formatTime } from '@swimtrack/core/time';
import { putRows, removeRow, useCollection } from '@/sync/collection';

/** The club's records that the space has no swim for. */
export const useOlderRecords = () => useCollection(listClubRecords);

const describe = (records: ClubRecord[]) =>
  records
    .map(
      ({ event, course, timeCs, holder }) => `${eventName(event)} ${course} ${formatTime(timeCs)} ${holder}`,
    )
    .join('\n');

export const saveOlderRecords = (records: ClubRecord[]) =>
  putRows(listClubRecords, records, {
    endpoint: putClubRecords,
    input: { body: { records } },
    action: `save ${countOf(records.length, 'club record')}`,
    detail: describe(records),
  });

export function removeOlderRecords(records: ClubRecord[]) {
  const remove = records.map(({ id }) => id);
  return removeRow(listClubRecords, remove, {
    endpoint: removeClubRecords,
    input: { body: { remove } },
    action: `remove ${countOf(records.length, 'club record')}`,
  });
}
