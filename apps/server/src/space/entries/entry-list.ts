import type { AccountSwim } from '@swimtrack/api/account-swims';
import { ApiError } from '@swimtrack/api/errors';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { bonusSwims, type EntryRules } from '@swimtrack/core/meet-entries/limits';
import { entryProblem, offersOf, type Offer } from '@swimtrack/core/meet-entries/offers';
import type { AwayDays } from '@swimtrack/core/meet-entries/schedule';
import { RELAY_LETTERS, type RelayRace } from '@swimtrack/core/relays/relay';
import { enteredEvents, type RelayMember } from '@swimtrack/core/season-planning/entries';
import { targetMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { parseName, type Name } from '@swimtrack/core/written-name';
import type { Db } from '../../db/tables.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { readSavedSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { readMeetPlans } from '../target-meets/meet-plans.ts';
import { readSpacePublication } from '../own-standards/lookups.ts';
import { readMeetEntries, readRelayEntries, type SpaceMeet } from './entries.ts';
import { readAbsences, readEntryRules, readEventChoices } from './setups.ts';

export interface ListedSwimmer extends RelayMember<AccountSwim>, Name {
  swimmer: SavedSwimmer;
  events: string[];
  away: AwayDays;
  /** The numbers of the events that the coach chose for them, where two fit. */
  chosen: string[];
}

export interface ListedRelay extends RelayRace {
  ages: string;
  letter: string;
  legs: (ListedSwimmer | undefined)[];
}

/** What each kind of entries file is written from. */
export interface EntryList {
  meet: TargetMeet;
  rules: EntryRules;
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
  const absences = await readAbsences(db, scope);
  const choices = await readEventChoices(db, scope);

  const swimmers: ListedSwimmer[] = [];
  for (const swimmer of await readSavedSwimmers(db, scope.space)) {
    const entered = enteredEvents(meet, events.get(swimmer.id) ?? []);
    if (entered.length === 0 && !inRelays.has(swimmer.id)) continue;
    const away = absences.filter(({ swimmerId }) => swimmerId === swimmer.id).map(({ day }) => day);
    const chosen = choices.filter(({ swimmerId }) => swimmerId === swimmer.id).map(({ number }) => number);
    const { swims, birthWindow: birth } = await readAccountSwims(db, scope.space, swimmer);
    const { id, name, sex, teamId } = swimmer;
    swimmers.push({
      swimmer,
      ...parseName(name),
      id,
      name,
      sex,
      teamId,
      birth,
      swims,
      away,
      chosen,
      events: entered,
    });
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
  return { meet, rules: await readEntryRules(db, scope), today, swimmers, relays };
}

export function requireWithinLimit({ swimmers, rules }: EntryList): void {
  const limit = rules.limits.individual;
  const over = swimmers.find(({ events }) => events.length > limit);
  if (over)
    throw new ApiError(
      'conflict',
      `${over.name} has ${over.events.length} events, and the limit is ${limit}`,
    );
}

export interface Entry {
  event: string;
  offer: Offer<AccountSwim> | undefined;
  /** What bars it. */
  problem: string | null;
  isBonus: boolean;
}

export function entriesOf({ meet, rules }: EntryList, swimmer: ListedSwimmer): Entry[] {
  const { name, events, away } = swimmer;
  const offers = offersOf(meet, rules.eventFile, swimmer, swimmer.chosen).filter(({ event }) =>
    events.includes(event),
  );
  const bonuses = bonusSwims(rules.bonus, offers, away);
  return events.map((event) => {
    const offer = offers.find((each) => each.event === event);
    return {
      event,
      offer,
      problem: entryProblem(name, event, offer, away),
      isBonus: bonuses.some((each) => each === offer),
    };
  });
}

export const relayName = ({ sex, ages, event }: ListedRelay): string => `${sex} ${ages} ${eventName(event)}`;
