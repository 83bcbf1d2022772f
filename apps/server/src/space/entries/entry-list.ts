import type { AccountSwim } from '@swimtrack/api/account-swims';
import { ApiError } from '@swimtrack/api/errors';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { compareEvents } from '@swimtrack/core/event';
import { legEvents, RELAY_LETTERS } from '@swimtrack/core/relays/relay';
import { swimsInWindow } from '@swimtrack/core/season-planning/entries';
import { courseOf, targetMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { isMet, qualify } from '@swimtrack/core/season-planning/qualification';
import type { EventSex } from '@swimtrack/core/sex';
import type { Competitor } from '@swimtrack/core/standards/competitor';
import { bestSwim } from '@swimtrack/core/swim';
import { parseName, type Name } from '@swimtrack/formats/meet/names';
import type { Db } from '../../db/tables.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { readSavedSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { readMeetPlans } from '../target-meets/meet-plans.ts';
import { readPublication } from '../../reference/standards/queries.ts';
import { readEventLimit, readMeetEntries, readRelayEntries, type AccountMeet } from './entries.ts';

export interface ListedSwimmer extends Competitor<AccountSwim>, Name {
  swimmer: SavedSwimmer;
  events: string[];
}

export interface ListedRelay {
  event: string;
  sex: EventSex;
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

export async function readEntryList(db: Db, scope: AccountMeet, today: string): Promise<EntryList> {
  const plan = (await readMeetPlans(db, scope.space.id)).find(({ id }) => id === scope.planId);
  const events = new Map((await readMeetEntries(db, scope)).map((entry) => [entry.swimmerId, entry.events]));
  const races = await readRelayEntries(db, scope);
  const inRelays = new Set(races.flatMap(({ lineups }) => lineups.flat()));
  const limit = await readEventLimit(db, scope);

  const swimmers: ListedSwimmer[] = [];
  for (const swimmer of await readSavedSwimmers(db, scope.space)) {
    const entered = events.get(swimmer.id)?.sort(compareEvents) ?? [];
    if (entered.length === 0 && !inRelays.has(swimmer.id)) continue;
    if (entered.length > limit) {
      throw new ApiError(
        'conflict',
        `${swimmer.name} has ${entered.length} events, and the limit is ${limit}`,
      );
    }
    const { swims, birthWindow: birth } = await readAccountSwims(db, scope.space, swimmer);
    swimmers.push({ swimmer, ...parseName(swimmer.name), sex: swimmer.sex, birth, swims, events: entered });
  }
  if (!plan || swimmers.length === 0) throw new ApiError('not_found', 'Nobody is entered in this meet yet');
  swimmers.sort((a, b) => a.familyName.localeCompare(b.familyName) || a.givenName.localeCompare(b.givenName));

  const byId = new Map<string | null, ListedSwimmer>(swimmers.map((each) => [each.swimmer.id, each]));
  const relays = races.flatMap(({ event, sex, ages, lineups }) =>
    RELAY_LETTERS.flatMap((letter, index) => {
      const legs = lineups[index]?.map((id) => byId.get(id));
      return legs?.some(Boolean) ? { event, sex, ages, letter, legs } : [];
    }),
  );
  return {
    meet: targetMeet(await readPublication(db, plan.publicationId), plan, today),
    today,
    swimmers,
    relays,
  };
}

/** Each leg's best inside the window, and their sum once all four have one. */
export function relayProof(meet: TargetMeet, { event, legs }: ListedRelay) {
  const swims = legEvents(event).map((leg, index) =>
    bestSwim(swimsInWindow(meet, legs[index]?.swims ?? []), leg, courseOf(meet)),
  );
  const totalCs = swims.every(Boolean) ? swims.reduce((sum, swim) => sum + (swim?.timeCs ?? 0), 0) : null;
  return { swims, totalCs };
}

const NAMES_SHOWN = 5;

/** A note that names the swimmers it is about, or no note when there are none. */
export function noteAbout(swimmers: readonly ListedSwimmer[], words: string): string[] {
  const names = swimmers.slice(0, NAMES_SHOWN).map(({ swimmer }) => swimmer.name);
  const more = swimmers.length > NAMES_SHOWN ? ` and ${swimmers.length - NAMES_SHOWN} more` : '';
  return names.length > 0 ? [`${words}: ${names.join(', ')}${more}.`] : [];
}

export function entryNotes({ meet, swimmers }: EntryList): string[] {
  const lacksCut = (swimmer: ListedSwimmer) =>
    swimmer.events.some((event) => !isMet(qualify(meet, swimmer, event) ?? { status: 'no-time' }));
  return noteAbout(swimmers.filter(lacksCut), 'Entered without a qualifying time');
}
