import { deleteOwnTime, listOwnTimes, putOwnTimes, type TypedTime } from '@swimtrack/api/own-times';
import {
  asSavedPrivateSwimmer,
  linkPrivateSwimmer,
  listSavedSwimmers,
  putPrivateSwimmer,
  setBirthday,
  type PrivateSwimmer,
  type SavedSwimmer,
} from '@swimtrack/api/saved-swimmers';
import { request } from '@/sync/client';
import { putRow, putRows, removeRow } from '@/sync/collection';
import { pendingCount } from '@/sync/outbox';
import { refreshEverything } from './refresh';
import { countOf } from '@swimtrack/core/numbers';

export const saveTimes = (swimmerId: string, times: TypedTime[]) =>
  putRows(
    listOwnTimes,
    times.map((time) => ({ ...time, swimmerId })),
    {
      endpoint: putOwnTimes,
      input: { params: { swimmerId }, body: { times } },
      action: `save ${countOf(times.length, 'time')}`,
    },
  );

export const deleteTime = (timeId: string) =>
  removeRow(listOwnTimes, timeId, {
    endpoint: deleteOwnTime,
    input: { params: { timeId } },
    action: 'delete the time',
  });

export const savePrivateSwimmer = (id: string, details: PrivateSwimmer, addedAt = new Date().toISOString()) =>
  putRow(listSavedSwimmers, asSavedPrivateSwimmer(id, details, addedAt), {
    endpoint: putPrivateSwimmer,
    input: { params: { swimmerId: id }, body: details },
    action: `save ${details.name}`,
  });

export const saveBirthday = (swimmer: SavedSwimmer, birthday: string | null) =>
  putRow(
    listSavedSwimmers,
    { ...swimmer, enteredBirthday: birthday },
    {
      endpoint: setBirthday,
      input: { params: { swimmerId: swimmer.id }, body: { birthday } },
      action: `save the birthday of ${swimmer.name}`,
    },
  );

/** Needs a connection, and waits for unsent writes, which would find the private swimmer gone. */
export async function linkSwimmer(swimmerId: string, toSwimmerId: string): Promise<void> {
  if (pendingCount() > 0) {
    throw new Error('Your latest changes are still being sent. Try again in a moment.');
  }
  await request(linkPrivateSwimmer, { params: { swimmerId }, body: { toSwimmerId } });
  void refreshEverything();
}
