import {
  deleteOwnTime,
  editOwnTime,
  listOwnTimes,
  putOwnTimes,
  type OwnTime,
  type TypedTime,
} from '@swimtrack/api/own-times';
import {
  asSavedPrivateSwimmer,
  editPrivateSwimmer,
  linkPrivateSwimmer,
  listSavedSwimmers,
  putPrivateSwimmer,
  setBirthday,
  type PrivateSwimmer,
  type SavedSwimmer,
} from '@swimtrack/api/saved-swimmers';
import { formatDate, yearOf } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { outcomeText } from '@swimtrack/core/swim';
import { request } from '@/sync/client';
import { patchRow, putRow, putRows, removeRow } from '@/sync/collection';
import { changedFields } from '@/sync/edit';
import { pendingCount, sendOutbox } from '@/sync/outbox';
import { joinFacts } from '@/ui/wording';
import { refreshEverything } from './refresh';
import { swimmerName } from './swimmers';

const describeTime = ({ event, course, date, meetName, ...time }: TypedTime) =>
  joinFacts(`${eventName(event)} ${course} ${outcomeText(time)}`, formatDate(date), meetName);

export const saveTimes = (swimmerId: string, times: TypedTime[]) =>
  putRows(
    listOwnTimes,
    times.map((time) => ({ ...time, swimmerId })),
    {
      endpoint: putOwnTimes,
      input: { params: { swimmerId }, body: { times, savedOnly: true } },
      action: `save ${countOf(times.length, 'time')} for ${swimmerName(swimmerId)}`,
      detail: times.map(describeTime).join('\n'),
    },
  );

/** `before` is the time as the form first showed it. */
export function editTime(before: OwnTime, after: Omit<TypedTime, 'id'>) {
  const body = changedFields(before, after);
  return patchRow(listOwnTimes, before.id, body, {
    endpoint: editOwnTime,
    input: { params: { timeId: before.id }, body },
    action: `change a time of ${swimmerName(before.swimmerId)}`,
    detail: describeTime({ ...before, ...after }),
  });
}

export const deleteTime = (time: OwnTime) =>
  removeRow(listOwnTimes, time.id, {
    endpoint: deleteOwnTime,
    input: { params: { timeId: time.id } },
    action: `delete a time of ${swimmerName(time.swimmerId)}`,
    detail: describeTime(time),
  });

const describeBirthday = (birthday: string | null) =>
  birthday ? `Born ${formatDate(birthday)}` : 'No birthday';

export const savePrivateSwimmer = (id: string, details: PrivateSwimmer) =>
  putRow(listSavedSwimmers, asSavedPrivateSwimmer(id, details, new Date().toISOString()), {
    endpoint: putPrivateSwimmer,
    input: { params: { swimmerId: id }, body: details },
    action: `save ${details.name}`,
    detail: describeBirthday(details.birthday),
  });

/** `before` is the swimmer as the form first showed them. */
export function editSwimmerDetails(before: SavedSwimmer, after: PrivateSwimmer) {
  const body = changedFields({ ...before, birthday: before.enteredBirthday }, after);
  const { birthday, ...others } = body;
  const fields = { ...others, ...(birthday && { enteredBirthday: birthday, birthYear: yearOf(birthday) }) };
  return patchRow(listSavedSwimmers, before.id, fields, {
    endpoint: editPrivateSwimmer,
    input: { params: { swimmerId: before.id }, body },
    action: `change the details of ${before.name}`,
    detail: joinFacts(after.name, describeBirthday(after.birthday)),
  });
}

export const saveBirthday = (swimmer: SavedSwimmer, birthday: string | null) =>
  patchRow(
    listSavedSwimmers,
    swimmer.id,
    { enteredBirthday: birthday },
    {
      endpoint: setBirthday,
      input: { params: { swimmerId: swimmer.id }, body: { birthday } },
      action: `save the birthday of ${swimmer.name}`,
      detail: describeBirthday(birthday),
    },
  );

/** Needs a connection. Unsent writes go first, since the swimmer may be one of them. */
export async function linkSwimmer(swimmerId: string, toSwimmerId: string): Promise<void> {
  await sendOutbox();
  if (pendingCount() > 0)
    throw new Error('Your latest changes have not been sent yet. Try again in a moment.');
  await request(linkPrivateSwimmer, { params: { swimmerId }, body: { toSwimmerId } });
  void refreshEverything();
}
