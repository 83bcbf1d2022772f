import type { AccountSwim } from '@swimtrack/api/account-swims';
import {
  MAX_SWIMS_PER_SAVE,
  meetDays,
  meetSessions,
  meetSwims,
  putMeetSwims,
  type StoredMeetDay,
  type StoredSession,
  type StoredSwim,
} from '@swimtrack/api/meet-days';
import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import type { PlannedSwim } from '@swimtrack/core/meet-day/meet-day';
import { programOf, type ProgramSwim } from '@swimtrack/core/meet-day/program';
import { countOf } from '@swimtrack/core/numbers';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { putRows, useCollection } from '@/sync/collection';
import { allOf, withData, type Loadable } from '@/sync/loadable';
import { rowWrites } from '@/sync/row-writes';
import { useToday } from '@/sync/today';
import { swimmerName, useProfiles, useSavedSwimmers, type SwimmerProfile } from './swimmers';

export type DaySwim = ProgramSwim<StoredSwim, StoredSession, AccountSwim> & { profile: SwimmerProfile };

export interface Program {
  meet: StoredMeetDay;
  sessions: StoredSession[];
  /** In the order swum. */
  swims: DaySwim[];
}

export const useMeetDays = () => useCollection(meetDays.list);

/** Also keeps them on the device. */
export const useStoredMeetDays = () =>
  allOf({
    meets: useMeetDays(),
    sessions: useCollection(meetSessions.list),
    swims: useCollection(meetSwims.list),
  });

/** Null where there is no such meet day. */
export function useProgram(meetDayId: string | undefined): Loadable<Program | null> {
  const today = useToday();
  const stored = useStoredMeetDays();
  const saved = useSavedSwimmers();
  const { meets, sessions, swims } = stored.data ?? {};
  const swimmers = useMemo(() => {
    const entered = new Set(swims?.flatMap((swim) => (swim.meetDayId === meetDayId ? swim.swimmerId : [])));
    return saved.data?.filter(({ id }) => entered.has(id));
  }, [saved.data, swims, meetDayId]);
  const profiles = useProfiles(swimmers);

  const program = useMemo(() => {
    if (!meets || !sessions || !swims || !profiles.data) return undefined;
    const meet = meets.find(({ id }) => id === meetDayId);
    if (!meet) return null;
    const profileOf = new Map(profiles.data.map((profile) => [profile.swimmer.id, profile]));
    const isOwn = (row: { meetDayId: string }) => row.meetDayId === meet.id;
    const held = { meet, sessions: sessions.filter(isOwn), swims: swims.filter(isOwn) };
    const listed = programOf(held, (id) => profileOf.get(id)?.swims ?? [], today).flatMap((item) => {
      const profile = profileOf.get(item.swim.swimmerId);
      return profile ? { ...item, profile } : [];
    });
    return { ...held, swims: listed };
  }, [meets, sessions, swims, profiles.data, meetDayId, today]);
  return withData([stored, saved, profiles], program);
}

export const meetDayWrites = rowWrites(meetDays, ({ name, firstDay }) => ({
  name,
  detail: formatDate(firstDay),
}));

export const sessionWrites = rowWrites(meetSessions, ({ title }) => ({ name: `the heats of ${title}` }));

const describeSwim = ({ swimmerId, event }: PlannedSwim) => `${swimmerName(swimmerId)}’s ${eventName(event)}`;

export const swimWrites = rowWrites(meetSwims, (swim) => ({ name: `${describeSwim(swim)} on meet day` }));

export async function addSwims(meet: StoredMeetDay, planned: readonly PlannedSwim[]): Promise<void> {
  for (let start = 0; start < planned.length; start += MAX_SWIMS_PER_SAVE) {
    const swims = planned
      .slice(start, start + MAX_SWIMS_PER_SAVE)
      .map((swim) => ({ ...swim, id: randomUUID(), meetDayId: meet.id, outcome: null, relayCs: null }));
    await putRows(meetSwims.list, swims, {
      endpoint: putMeetSwims,
      input: { body: { swims } },
      action: `add ${countOf(swims.length, 'swim')} to ${meet.name}`,
      detail: swims.map(describeSwim).join('\n'),
    });
  }
}
