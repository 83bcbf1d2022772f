import {
  asMeetEntry,
  asRelayEntry,
  changeEntries,
  enterRelays,
  setEntryLimit,
  type RelayLineups,
  type SwimmerEvents,
  listCoachedTeams,
  listEntryLimits,
  listMeetEntries,
  listRelayEntries,
} from '@swimtrack/api/coach';
import { eventName, pairedEvent } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { changeSets, currentRows, putRow, useCollection } from '@/sync/collection';
import { allOf } from '@/sync/loadable';
import { useAbsences, useEventChoices, useMeetSetups } from './meet-setups';
import { swimmerName } from './swimmers';

/** What the account has entered in every meet, and the teams that it has been granted. */
export const useStoredEntries = () =>
  allOf({
    entries: useCollection(listMeetEntries),
    relays: useCollection(listRelayEntries),
    limits: useCollection(listEntryLimits),
    setups: useMeetSetups(),
    absences: useAbsences(),
    choices: useEventChoices(),
    teams: useCollection(listCoachedTeams),
  });

interface EnteredMeet {
  planId: string;
  meetName: string;
}

const without = (events: string[], others: string[]) =>
  events.filter((event) => !others.some((other) => pairedEvent(other, 'SCY') === pairedEvent(event, 'SCY')));

const listed = (verb: string, events: string[]) =>
  events.length > 0 ? `${verb} ${events.map(eventName).join(', ')}` : [];

/** Takes each swimmer's events as they should be, and sends only those added and withdrawn. */
export function saveEntries({ planId, meetName }: EnteredMeet, wanted: SwimmerEvents[]) {
  const held = new Map(currentRows(listMeetEntries).map(({ id, events }) => [id, events]));
  const changes = wanted.map(({ swimmerId, events }) => {
    const blank = asMeetEntry(planId, { swimmerId, events: [] });
    const before = held.get(blank.id) ?? [];
    return { blank, add: without(events, before), remove: without(before, events) };
  });
  const swimmers = changes.map(({ blank: { swimmerId }, add, remove }) => ({ swimmerId, add, remove }));
  return changeSets(listMeetEntries, 'events', changes, {
    endpoint: changeEntries,
    input: { params: { planId }, body: { swimmers } },
    action: `save entries for ${meetName}`,
    detail: swimmers
      .map(
        ({ swimmerId, add, remove }) =>
          `${swimmerName(swimmerId)}: ${[listed('enter', add), listed('withdraw from', remove)].flat().join('; ')}`,
      )
      .join('\n'),
  });
}

export const saveRelays = ({ planId, meetName }: EnteredMeet, body: RelayLineups) =>
  putRow(listRelayEntries, asRelayEntry(planId, body), {
    endpoint: enterRelays,
    input: { params: { planId }, body: { ...body, savedOnly: true } },
    action: `${body.lineups.length > 0 ? 'enter' : 'withdraw'} the ${body.ages} ${eventName(body.event)} at ${meetName}`,
    detail: body.lineups
      .map((legs) => legs.map((id) => (id ? swimmerName(id) : 'nobody')).join(', '))
      .join('\n'),
  });

export const saveLimit = ({ planId, meetName }: EnteredMeet, eventLimit: number) =>
  putRow(
    listEntryLimits,
    { id: planId, eventLimit },
    {
      endpoint: setEntryLimit,
      input: { params: { planId }, body: { eventLimit, savedOnly: true } },
      action: `allow ${countOf(eventLimit, 'event')} each at ${meetName}`,
    },
  );
