import {
  asMeetEntry,
  asRelayEntry,
  type EntryChange,
  type MeetEntry,
  type RelayEntry,
  type RelayLineups,
  type SwimmerEvents,
} from '@swimtrack/api/coach';
import { ApiError } from '@swimtrack/api/errors';
import { pairedEvent } from '@swimtrack/core/event';
import { LEGS } from '@swimtrack/core/relays/relay';
import { EVENT_LIMIT, fitsLimit } from '@swimtrack/core/season-planning/entries';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import {
  notSaved,
  presentId,
  readSavedSwimmers,
  requireSavedSwimmer,
} from '../saved-swimmers/saved-swimmers.ts';
import { readSavedSets } from '../own-standards/saved-sets.ts';
import { findMeetPlan, meetRemoved, storeDetails } from '../target-meets/meet-plans.ts';

export interface SpaceMeet {
  space: Space;
  planId: string;
}

type Scope = Pick<SpaceMeet, 'space'> & Partial<SpaceMeet>;

/** The columns that pick a space's rows, or one meet's. */
export const keyOf = <Given extends Scope>({ space, ...meet }: Given) => ({ userId: space.id, ...meet });

/** A meet that is on the list through a starred table is not stored yet, and goes by its publication's id. */
export async function ensureMeet(db: Db, { space, planId }: SpaceMeet): Promise<void> {
  if (!(await findMeetPlan(db, space.id, planId)))
    await storeDetails(db, space.id, planId, { publicationId: planId });
}

/** Refuses a meet that is neither stored nor starred, so that a late entry cannot bring back one that was removed. */
export async function requireOnList(db: Db, { space, planId }: SpaceMeet): Promise<void> {
  if (await findMeetPlan(db, space.id, planId)) return;
  const starred = await readSavedSets(db, space.id);
  if (!starred.some(({ publicationId }) => publicationId === planId)) throw meetRemoved();
}

export async function readEventLimit(db: Db, meet: SpaceMeet): Promise<number> {
  const row = await db
    .selectFrom('entryLimits')
    .select('eventLimit')
    .where(({ and }) => and(keyOf(meet)))
    .executeTakeFirst();
  return row?.eventLimit ?? EVENT_LIMIT.usual;
}

export async function readMeetEntries(db: Db, scope: Scope): Promise<MeetEntry[]> {
  const rows = await db
    .selectFrom('meetEntries')
    .selectAll()
    .where(({ and }) => and(keyOf(scope)))
    .orderBy('planId')
    .orderBy('swimmerId')
    .execute();
  return rows.map(({ planId, swimmerId, events }) =>
    asMeetEntry(planId, { swimmerId, events: events.split(',') }),
  );
}

/** A 500 Free entered while the meet was in yards is its 400 Free in metres. */
const isAmong = (events: string[], event: string) =>
  events.some((other) => pairedEvent(other, 'SCY') === pairedEvent(event, 'SCY'));

function eventsAfter(held: string[], change: SwimmerEvents | EntryChange): string[] {
  if ('events' in change) return change.events;
  const kept = held.filter((event) => !isAmong(change.remove, event));
  return [...kept, ...change.add.filter((event) => !isAmong(kept, event))];
}

/** A swimmer removed on another device is passed over, so that they do not cost the squad its entries. */
export async function storeEntries(
  db: Db,
  meet: SpaceMeet,
  changes: (SwimmerEvents | EntryChange)[],
): Promise<void> {
  const limit = await readEventLimit(db, meet);
  const saved = new Map((await readSavedSwimmers(db, meet.space)).map((swimmer) => [swimmer.id, swimmer]));
  const held = new Map((await readMeetEntries(db, meet)).map(({ swimmerId, events }) => [swimmerId, events]));

  for (const change of changes) {
    const { swimmerId } = change;
    const swimmer = saved.get(swimmerId) ?? saved.get(await presentId(db, meet.space, swimmerId));
    if (!swimmer && 'add' in change && changes.length === 1) throw notSaved();
    if (!swimmer) continue;
    const before = held.get(swimmer.id) ?? [];
    const events = eventsAfter(before, change);
    held.set(swimmer.id, events);
    if (!fitsLimit(events, before, limit)) {
      throw new ApiError(
        'invalid',
        `${swimmer.name} would have ${events.length} events, and the limit is ${limit}`,
      );
    }
    const key = { ...keyOf(meet), swimmerId: swimmer.id };
    await db
      .deleteFrom('meetEntries')
      .where(({ and }) => and(key))
      .execute();
    if (events.length === 0) continue;
    await db
      .insertInto('meetEntries')
      .values({ ...key, events: events.join() })
      .execute();
  }
}

export async function readRelayEntries(db: Db, scope: Scope): Promise<RelayEntry[]> {
  const legs = await db
    .selectFrom('relayLegs')
    .selectAll()
    .where(({ and }) => and(keyOf(scope)))
    .orderBy('planId')
    .orderBy('event')
    .orderBy('sex')
    .orderBy('ages')
    .execute();
  const entries = new Map<string, RelayEntry>();
  for (const { planId, relay, leg, swimmerId, ...race } of legs) {
    const blank = asRelayEntry(planId, { ...race, lineups: [] });
    const entry = entries.get(blank.id) ?? blank;
    while (entry.lineups.length <= relay) entry.lineups.push(Array<null>(LEGS).fill(null));
    entry.lineups[relay]?.splice(leg, 1, swimmerId);
    entries.set(entry.id, entry);
  }
  return [...entries.values()];
}

export async function storeRelays(
  db: Db,
  meet: SpaceMeet,
  { event, sex, ages, lineups }: RelayLineups,
): Promise<void> {
  const key = { ...keyOf(meet), event, sex, ages };
  await db
    .deleteFrom('relayLegs')
    .where(({ and }) => and(key))
    .execute();
  for (const [relay, lineup] of lineups.entries()) {
    for (const [leg, swimmerId] of lineup.entries()) {
      if (swimmerId === null) continue;
      const { id } = await requireSavedSwimmer(db, meet.space, swimmerId);
      await db
        .insertInto('relayLegs')
        .values({ ...key, relay, leg, swimmerId: id })
        .execute();
    }
  }
}
