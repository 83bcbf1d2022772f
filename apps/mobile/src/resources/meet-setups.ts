import {
  absences,
  clubDetails,
  eventChoices,
  meetSetups,
  NO_SETUP,
  type ClubDetails,
  type StoredSetup,
} from '@swimtrack/api/meet-setup';
import { randomUUID } from 'expo-crypto';
import { currentRows, patchRow, putRow, useCollection } from '@/sync/collection';
import { changedFields } from '@/sync/edit';
import { rowWrites } from '@/sync/row-writes';
import { swimmerName } from './swimmers';

export const useMeetSetups = () => useCollection(meetSetups.list);
export const useAbsences = () => useCollection(absences.list);
export const useEventChoices = () => useCollection(eventChoices.list);
export const useClubDetails = () => useCollection(clubDetails.list);

/** Sends only what differs from `before`, the setup as the user first saw it, if there was one. */
export async function saveSetup(
  meetName: string,
  before: StoredSetup | undefined,
  { id, ...after }: StoredSetup,
) {
  const body = changedFields(before ?? NO_SETUP, after);
  if (Object.keys(body).length === 0) return;
  const change = {
    endpoint: meetSetups.patch,
    input: { params: { id }, body },
    action: `save the entry rules of ${meetName}`,
  };
  await (currentRows(meetSetups.list).some((setup) => setup.id === id)
    ? patchRow(meetSetups.list, id, body, change)
    : putRow(meetSetups.list, { ...after, id }, change));
}

/** `day` is null for the whole meet. */
export async function toggleAway(planId: string, swimmerId: string, day: number | null): Promise<void> {
  const writes = rowWrites(absences, () => ({
    name: `${swimmerName(swimmerId)}’s absence${day === null ? '' : ` on day ${day}`}`,
  }));
  // Two devices may each have marked the same day.
  const held = currentRows(absences.list).filter(
    (row) => row.planId === planId && row.swimmerId === swimmerId && row.day === day,
  );
  if (held.length === 0) await writes.add({ id: randomUUID(), planId, swimmerId, day });
  for (const row of held) await writes.remove(row);
}

/** Puts a swimmer in the event with this number, in place of the others that fit them. */
export async function chooseEvent(
  planId: string,
  swimmerId: string,
  number: string,
  others: string[],
): Promise<void> {
  const writes = rowWrites(eventChoices, (row) => ({
    name: `the choice of event ${row.number} for ${swimmerName(swimmerId)}`,
  }));
  const earlier = currentRows(eventChoices.list).filter(
    (row) => row.planId === planId && row.swimmerId === swimmerId && [number, ...others].includes(row.number),
  );
  await writes.add({ id: randomUUID(), planId, swimmerId, number });
  for (const row of earlier) await writes.remove(row);
}

const clubWrites = rowWrites(clubDetails, ({ name, code, lsc, contactName, contactPhone }) => ({
  name: 'the club’s details',
  detail: [name, code, lsc, contactName, contactPhone].join('\n'),
}));

export const saveClubDetails = (before: ClubDetails | undefined, after: Omit<ClubDetails, 'id'>) =>
  before ? clubWrites.edit(before, after) : clubWrites.add({ ...after, id: 'club' });
