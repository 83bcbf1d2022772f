import {
  MAX_SWIMS_PER_SAVE,
  meetDays,
  meetSessions,
  meetSwims,
  putMeetSwims,
  type StoredMeetDay,
} from '@swimtrack/api/meet-days';
import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import type { PlannedSwim } from '@swimtrack/core/meet-day/meet-day';
import { countOf } from '@swimtrack/core/numbers';
import { randomUUID } from 'expo-crypto';
import { putRows, useCollection } from '@/sync/collection';
import { allOf } from '@/sync/loadable';
import { rowWrites } from '@/sync/row-writes';
import { swimmerName } from './swimmers';

export const useMeetDays = () => useCollection(meetDays.list);

/** Also keeps them on the device. */
export const useStoredMeetDays = () =>
  allOf({
    meets: useMeetDays(),
    sessions: useCollection(meetSessions.list),
    swims: useCollection(meetSwims.list),
  });

export const meetDayWrites = rowWrites(meetDays, ({ name, firstDay }) => ({
  name,
  detail: formatDate(firstDay),
}));

export const sessionWrites = rowWrites(meetSessions, ({ title }) => ({ name: `the heats of ${title}` }));

const describeSwim = ({ swimmerId, event }: PlannedSwim) => `${swimmerName(swimmerId)}’s ${eventName(event)}`;

export const swimWrites = rowWrites(meetSwims, (swim) => ({ name: `${describeSwim(swim)} on meet day` }));

export async function addSwims(
  meet: StoredMeetDay,
  planned: readonly PlannedSwim[],
  idOf: (swim: PlannedSwim, at: number) => Promise<string> | string = () => randomUUID(),
): Promise<void> {
  for (let start = 0; start < planned.length; start += MAX_SWIMS_PER_SAVE) {
    const swims = await Promise.all(
      planned.slice(start, start + MAX_SWIMS_PER_SAVE).map(async (swim, at) => ({
        ...swim,
        id: await idOf(swim, start + at),
        meetDayId: meet.id,
        outcome: null,
        relayCs: null,
      })),
    );
    await putRows(meetSwims.list, swims, {
      endpoint: putMeetSwims,
      input: { body: { swims } },
      action: `add ${countOf(swims.length, 'swim')} to ${meet.name}`,
      detail: swims.map(describeSwim).join('\n'),
    });
  }
}
