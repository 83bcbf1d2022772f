import {
  asMeetEntry,
  asRelayEntry,
  type MeetEntry,
  type RelayEntry,
  type RelayLineups,
  type SwimmerEvents,
} from '@swimtrack/api/coach';
import { ApiError } from '@swimtrack/api/errors';
import { meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import { LEGS } from '@swimtrack/core/relays/relay';
import { EVENT_LIMIT, fitsLimit } from '@swimtrack/core/season-planning/entries';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { presentId, readSavedSwimmers, requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { readMeetPlans, storeMeetPlan } from '../target-meets/meet-plans.ts';

export interface AccountMeet {
  space: Space;
  planId: string;
}

type Scope = Pick<AccountMeet, 'space'> & Partial<AccountMeet>;

/** The columns that pick a space's rows, or one meet's. */
export const keyOf = <Given extends Scope>({ space, ...meet }: Given) => ({ userId: space.id, ...meet });

/** A meet that is on the list through a starred table has no plan yet, and goes by its publication's id. */
export async function ensurePlan(db: Db, { space, planId }: AccountMeet): Promise<void> {
  if ((await readMeetPlans(db, space.id)).some(({ id }) => id === planId)) return;
  const plan: MeetPlan = { id: planId, ...meetPlanInput.parse({ publicationId: planId }) };
  await storeMeetPlan(db, space.id, plan);
}

export async function readEventLimit(db: Db, meet: AccountMeet): Promise<number> {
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

/** A swimmer removed on another device is passed over, so that they do not cost the squad its entries. */
export async function storeEntries(db: Db, meet: AccountMeet, swimmers: SwimmerEvents[]): Promise<void> {
  const limit = await readEventLimit(db, meet);
  const saved = new Map((await readSavedSwimmers(db, meet.space)).map((swimmer) => [swimmer.id, swimmer]));
  const held = new Map((await readMeetEntries(db, meet)).map(({ swimmerId, events }) => [swimmerId, events]));

  for (const { swimmerId, events } of swimmers) {
    const swimmer = saved.get(swimmerId) ?? saved.get(await presentId(db, meet.space, swimmerId));
    if (!swimmer) continue;
    if (!fitsLimit(events, held.get(swimmer.id) ?? [], limit)) {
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
  meet: AccountMeet,
  { lineups, ...race }: RelayLineups,
): Promise<void> {
  const key = { ...keyOf(meet), ...race };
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
