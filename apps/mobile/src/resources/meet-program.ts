import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { StoredMeetDay, StoredSession, StoredSwim } from '@swimtrack/api/meet-days';
import { printedNumber } from '@swimtrack/core/meet-day/meet-day';
import { programOf, type ProgramSwim } from '@swimtrack/core/meet-day/program';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { useToday } from '@/sync/today';
import { useStoredMeetDays } from './meet-days';
import { useProfiles, useSavedSwimmers, type SwimmerProfile } from './swimmers';

export type DaySwim = ProgramSwim<StoredSwim, StoredSession, AccountSwim> & { profile: SwimmerProfile };

export interface Program {
  meet: StoredMeetDay;
  sessions: StoredSession[];
  /** In the order swum. */
  swims: DaySwim[];
}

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
      const swim = { ...item.swim, eventNumber: printedNumber(item.swim.eventNumber) };
      return profile ? { ...item, swim, profile } : [];
    });
    return { ...held, swims: listed };
  }, [meets, sessions, swims, profiles.data, meetDayId, today]);
  return withData([stored, saved, profiles], program);
}
