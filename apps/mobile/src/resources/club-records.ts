import {
  editClubRecord,
  listClubRecords,
  putClubRecords,
  removeClubRecords,
  type ClubRecord,
} from '@swimtrack/api/club-records';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { formatTime } from '@swimtrack/core/time';
import { patchRow, putRows, removeRow, useCollection } from '@/sync/collection';
import { changedFields } from '@/sync/edit';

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

/** Sends only what differs from `before`, the record as the user first saw it. */
export function editOlderRecord(before: ClubRecord, after: Omit<ClubRecord, 'id'>) {
  const body = changedFields(before, after);
  return patchRow(listClubRecords, before.id, body, {
    endpoint: editClubRecord,
    input: { params: { id: before.id }, body },
    action: 'change a club record',
    detail: describe([{ ...before, ...after }]),
  });
}

export function removeOlderRecords(records: ClubRecord[]) {
  const remove = records.map(({ id }) => id);
  return removeRow(listClubRecords, remove, {
    endpoint: removeClubRecords,
    input: { body: { remove } },
    action: `remove ${countOf(records.length, 'club record')}`,
  });
}
