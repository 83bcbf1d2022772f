import type { AccountSwim } from '@swimtrack/api/account-swims';
import { ApiError } from '@swimtrack/api/errors';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { RELAY_LETTERS, type RelayRace } from '@swimtrack/core/relays/relay';
import {
  enteredEvents,
  entryProblem,
  relayEntryOf,
  type RelayMember,
} from '@swimtrack/core/season-planning/entries';
import { targetMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import {
  doubtsOfCuts,
  isMet,
  verdictOf,
  type Doubt,
  type Verdict,
} from '@swimtrack/core/season-planning/verdict';
import { parseName, type Name } from '@swimtrack/formats/meet/names';
import type { Db } from '../../db/tables.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { readSavedSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { readMeetPlans } from '../target-meets/meet-plans.ts';
import { readSpacePublication } from '../own-standards/lookups.ts';
import { readEventLimit, readMeetEntries, readRelayEntries, type SpaceMeet } from './entries.ts';

export interface ListedSwimmer extends RelayMember<AccountSwim>, Name {
  swimmer: SavedSwimmer;
  events: string[];
}

export interface ListedRelay extends RelayRace {
  ages: string;
  letter: string;
  legs: (ListedSwimmer | undefined)[];
}

/** What each kind of entries file is written from. */
export interface EntryList {
  meet: TargetMeet;
  today: string;
  /** By family name, with those who are only in relays. */
  swimmers: ListedSwimmer[];
  relays: ListedRelay[];
}

const nobodyEntered = () => new ApiError('not_found', 'Nobody is entered in this meet yet');

export async function readEntryList(db: Db, scope: SpaceMeet, today: string): Promise<EntryList> {
  const meetPlan = (await readMeetPlans(db, scope.space.id)).find(({ id }) => id === scope.planId);
  if (!meetPlan) throw nobodyEntered();
  const meet = targetMeet(
    await readSpacePublication(db, scope.space.id, meetPlan.publicationId),
    meetPlan,
    today,
  );
  const events = new Map((await readMeetEntries(db, scope)).map((entry) => [entry.swimmerId, entry.events]));
  const races = await readRelayEntries(db, scope);
  const inRelays = new Set(races.flatMap(({ lineups }) => lineups.flat()));
  const limit = await readEventLimit(db, scope);

  const swimmers: ListedSwimmer[] = [];
  for (const swimmer of await readSavedSwimmers(db, scope.space)) {
    const entered = enteredEvents(meet, events.get(swimmer.id) ?? []);
    if (entered.length === 0 && !inRelays.has(swimmer.id)) continue;
    if (entered.length > limit) {
      throw new ApiError(
        'conflict',
        `${swimmer.name} has ${entered.length} events, and the limit is ${limit}`,
      );
    }
    const { swims, birthWindow: birth } = await readAccountSwims(db, scope.space, swimmer);
    const { name, sex, teamId } = swimmer;
    swimmers.push({ swimmer, ...parseName(name), name, sex, teamId, birth, swims, events: entered });
  }
  if (swimmers.length === 0) throw nobodyEntered();
  swimmers.sort((a, b) => a.familyName.localeCompare(b.familyName) || a.givenName.localeCompare(b.givenName));

  const byId = new Map<string | null, ListedSwimmer>(swimmers.map((each) => [each.swimmer.id, each]));
  const relays = races.flatMap(({ event, sex, ages, lineups }) =>
    RELAY_LETTERS.flatMap((letter, index) => {
      const legs = lineups[index]?.map((id) => byId.get(id));
      return legs?.some(Boolean) ? { event, sex, ages, ...(parseBand(ages) ?? OPEN_BAND), letter, legs } : [];
    }),
  );
  return { meet, today, swimmers, relays };
}

/** A swimmer's entries, each with its verdict and with whatever bars it. */
export const entriesOf = (meet: TargetMeet, swimmer: ListedSwimmer) =>
  swimmer.events.map((event) => {
    const verdict = verdictOf(meet, swimmer, event);
    return { event, verdict, problem: entryProblem(swimmer.name, event, verdict) };
  });

export const relayName = ({ sex, ages, event }: ListedRelay): string => `${sex} ${ages} ${eventName(event)}`;

const NAMES_SHOWN = 5;

/** A note that names the swimmers it is about, or no note when there are none. */
export function noteAbout(swimmers: readonly ListedSwimmer[], words: string): string[] {
  const names = swimmers.slice(0, NAMES_SHOWN).map(({ swimmer }) => swimmer.name);
  const more = swimmers.length > NAMES_SHOWN ? ` and ${swimmers.length - NAMES_SHOWN} more` : '';
  return names.length > 0 ? [`${words}: ${names.join(', ')}${more}.`] : [];
}

const NOTE_OF_DOUBT: Partial<Record<Doubt, string>> = {
  unofficial: 'Entered on an unofficial time',
  altitude: 'Entered on a time adjusted for altitude',
  'window-unknown': 'Entered on a time that may be outside the qualifying window',
  'age-unknown': 'Entered without a certain age',
};

/** What to check before sending a file on. `barred` says what the file does with an illegal entry. */
export function entryNotes({ meet, swimmers, relays }: EntryList, barred: string): string[] {
  const entries = new Map(swimmers.map((swimmer) => [swimmer, entriesOf(meet, swimmer)]));
  const having = (test: (verdict: Verdict) => boolean) =>
    swimmers.filter((swimmer) =>
      entries.get(swimmer)?.some(({ verdict, problem }) => verdict && !problem && test(verdict)),
    );
  const cutDoubts = doubtLine({ doubts: doubtsOfCuts(meet) });
  return [
    ...[...entries.values()].flat().flatMap(({ problem }) => (problem ? `${barred}: ${problem}` : [])),
    ...relays.flatMap((relay) => {
      const { problems } = relayEntryOf(meet, relay, relay.legs);
      return problems.length > 0
        ? `${barred}: ${relayName(relay)} ${relay.letter}, as ${problems.join(' and ')}.`
        : [];
    }),
    ...noteAbout(
      having((verdict) => !isMet(verdict)),
      'Entered without a qualifying time',
    ),
    ...Object.entries(NOTE_OF_DOUBT).flatMap(([doubt, words]) =>
      noteAbout(
        having(({ doubts }) => doubts.some((each) => each === doubt)),
        words,
      ),
    ),
    ...(cutDoubts ? [`Check the meet's announcement, as these are ${cutDoubts}.`] : []),
  ];
}
