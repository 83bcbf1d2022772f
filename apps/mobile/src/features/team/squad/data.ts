import {
  getClubSdif,
  getEntriesSdif,
  getEntriesSpreadsheet,
  listMeetEntries,
  type EntriesFile,
  type RelayEntry,
} from '@swimtrack/api/coach';
import type { StoredSetup } from '@swimtrack/api/meet-setup';
import { OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { entryRules, type EntryRules } from '@swimtrack/core/meet-entries/limits';
import { hostRelayOf, type AwayDays, type HostEvent } from '@swimtrack/core/meet-entries/schedule';
import type { RelayRace } from '@swimtrack/core/relays/relay';
import { enteredEvents, EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { remember } from '@swimtrack/core/standards/remember';
import { useMemo } from 'react';
import { request, Unreachable } from '@/sync/client';
import { currentRows } from '@/sync/collection';
import { useStoredEntries } from '@/resources/entries';
import type { PlannedMeet } from '@/resources/target-meets';
import { withData, type Loadable } from '@/sync/loadable';
import { sendOutbox, pendingCount } from '@/sync/outbox';

/** One swimmer's place in a relay. */
interface RelayPlace {
  entry: RelayEntry;
  /** Null for a meet without an event file. */
  host: HostEvent | null;
  /** Relays and legs count from 0. */
  relay: number;
  leg: number;
}

/** All that bears on an entry but the swimmer's other events. It stays the same object while those change. */
export interface Terms {
  planId: string;
  meetName: string;
  setup: StoredSetup | undefined;
  rules: EntryRules;
  relays: RelayEntry[];
  awayOf: (swimmerId: string) => AwayDays;
  /** The numbers of the events chosen for a swimmer, where two fit them. */
  chosenFor: (swimmerId: string) => readonly string[];
  relaysOf: (swimmerId: string) => readonly RelayPlace[];
}

export interface Entered {
  terms: Terms;
  /** By swimmer. */
  events: ReadonlyMap<string, string[]>;
  grantedTeams: { id: string; name: string; code?: string | null }[];
}

export const NONE: never[] = [];

export const raceOf = ({ event, sex, ages }: RelayEntry): RelayRace => ({
  event,
  sex,
  ...(parseBand(ages) ?? OPEN_BAND),
});

function bySwimmer<Value>(pairs: (readonly [swimmerId: string | null, Value])[]) {
  const lists = new Map<string | null, Value[]>();
  for (const [id, value] of pairs) lists.set(id, [...(lists.get(id) ?? []), value]);
  return (swimmerId: string): Value[] => lists.get(swimmerId) ?? NONE;
}

const placesIn = (entry: RelayEntry, { eventFile }: EntryRules) => {
  const host = hostRelayOf(eventFile, raceOf(entry)) ?? null;
  return entry.lineups.flatMap((legs, relay) =>
    legs.map((id, leg) => [id, { entry, host, relay, leg }] as const),
  );
};

/** Keeps each list's identity, so that an entry redraws only its own row. */
const namedFor = remember((meet: PlannedMeet) => remember((events: string[]) => enteredEvents(meet, events)));

export function useEntered(meet: PlannedMeet): Loadable<Entered> {
  const { id: planId, name: meetName } = meet;
  const stored = useStoredEntries();
  const { entries, relays, limits, setups, absences, choices, teams } = stored.data ?? {};
  const setup = setups?.find(({ id }) => id === planId);
  const limit = limits?.find(({ id }) => id === planId)?.eventLimit ?? EVENT_LIMIT.usual;

  const chosenFor = useMemo(
    () =>
      bySwimmer(
        (choices ?? [])
          .filter((row) => row.planId === planId)
          .map(({ swimmerId, number }) => [swimmerId, number]),
      ),
    [choices, planId],
  );
  const terms = useMemo((): Terms => {
    const rules = entryRules(setup, limit);
    const own = (relays ?? []).filter((relay) => relay.planId === planId && relay.lineups.length > 0);
    const away = (absences ?? []).filter((absence) => absence.planId === planId);
    return {
      ...{ planId, meetName, setup, rules, chosenFor, relays: own },
      awayOf: bySwimmer(away.map(({ swimmerId, day }) => [swimmerId, day])),
      relaysOf: bySwimmer(own.flatMap((entry) => placesIn(entry, rules))),
    };
  }, [planId, meetName, setup, limit, relays, absences, chosenFor]);

  const entered = useMemo(() => {
    if (!entries || !teams) return undefined;
    const own = entries.filter((entry) => entry.planId === planId && entry.events.length > 0);
    const events = new Map(own.map((entry) => [entry.swimmerId, namedFor(meet)(entry.events)]));
    return { terms, events, grantedTeams: teams };
  }, [entries, teams, terms, planId, meet]);
  return withData([stored], entered);
}

export const currentEvents = (planId: string, swimmerId: string): string[] =>
  currentRows(listMeetEntries).find((entry) => entry.planId === planId && entry.swimmerId === swimmerId)
    ?.events ?? NONE;

/** The server writes the files, so every change must reach it first. */
async function sendChanges() {
  await sendOutbox();
  if (pendingCount() > 0) throw new Unreachable();
}

export async function fetchSpreadsheet(planId: string): Promise<EntriesFile> {
  await sendChanges();
  return request(getEntriesSpreadsheet, { params: { planId } });
}

/** For a granted team, or else for everyone entered. */
export async function fetchSdif(planId: string, teamId?: string): Promise<EntriesFile> {
  await sendChanges();
  return teamId
    ? request(getEntriesSdif, { params: { planId, teamId }, query: {} })
    : request(getClubSdif, { params: { planId } });
}
