import {
  getEntriesSdif,
  getEntriesSpreadsheet,
  listMeetEntries,
  type EntriesFile,
  type RelayEntry,
} from '@swimtrack/api/coach';
import { enteredEvents, EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { remember } from '@swimtrack/core/standards/remember';
import { useMemo } from 'react';
import { request, Unreachable } from '@/sync/client';
import { currentRows } from '@/sync/collection';
import { useStoredEntries } from '@/resources/entries';
import type { PlannedMeet } from '@/resources/target-meets';
import { withData, type Loadable } from '@/sync/loadable';
import { sendOutbox, pendingCount } from '@/sync/outbox';

export interface Entered {
  planId: string;
  meetName: string;
  /** By swimmer. */
  events: ReadonlyMap<string, string[]>;
  relays: RelayEntry[];
  limit: number;
  grantedTeams: { id: string; name: string }[];
}

export const NO_EVENTS: string[] = [];

/** Keeps each list's identity, so that an entry redraws only its own row. */
const namedFor = remember((meet: PlannedMeet) => remember((events: string[]) => enteredEvents(meet, events)));

export function useEntered(meet: PlannedMeet): Loadable<Entered> {
  const planId = meet.id;
  const stored = useStoredEntries();
  const { entries, relays, limits, teams } = stored.data ?? {};
  const entered = useMemo(() => {
    if (!entries || !relays || !limits || !teams) return undefined;
    const own = entries.filter((entry) => entry.planId === planId && entry.events.length > 0);
    return {
      planId,
      meetName: meet.name,
      events: new Map(own.map(({ swimmerId, events }) => [swimmerId, namedFor(meet)(events)])),
      relays: relays.filter((relay) => relay.planId === planId && relay.lineups.length > 0),
      limit: limits.find(({ id }) => id === planId)?.eventLimit ?? EVENT_LIMIT.usual,
      grantedTeams: teams,
    };
  }, [entries, relays, limits, teams, planId, meet]);
  return withData([stored], entered);
}

export const currentEvents = (planId: string, swimmerId: string): string[] =>
  currentRows(listMeetEntries).find((entry) => entry.planId === planId && entry.swimmerId === swimmerId)
    ?.events ?? NO_EVENTS;

/** A spreadsheet, or with a team its SDIF file. The server writes it, so every change must reach it first. */
export async function fetchEntriesFile(planId: string, teamId?: string): Promise<EntriesFile> {
  await sendOutbox();
  if (pendingCount() > 0) throw new Unreachable();
  return teamId
    ? request(getEntriesSdif, { params: { planId, teamId }, query: {} })
    : request(getEntriesSpreadsheet, { params: { planId } });
}
