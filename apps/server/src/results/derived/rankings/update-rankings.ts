import { chunksOf } from '../../../chunks.ts';
import { deleteRows, findRows, insertRows, upsertRows } from '../../../db/bulk.ts';
import { differs } from '../../../db/compare-rows.ts';
import type { Database } from '../../../db/database.ts';
import type { Row } from '../../../db/tables.ts';
import type { SeasonBest } from '../../../db/tables/rankings.ts';
import { recountSeconds } from './bests-per-second.ts';
import { contenderOf, selectBests, SWIM_COLUMNS, SWIMMER_COLUMNS, type RankedSwim } from './season-bests.ts';

interface SwimChanges {
  /** New swims of swimmers who are not in `rebuild`. */
  added: Row<'swims'>[];
  /** Swimmers who lost a swim or had one changed, were hidden, shown, merged, split or deleted, or whose sex, birth year, LSC, zone or stated age group changed. */
  rebuild: string[];
}

const KEY = ['swimmerId', 'board', 'position'];
const VALUES = ['timeCs', 'scopes', 'zone', 'lsc', 'teamId', 'meetId', 'date', 'age'];
const REBUILT_AT_A_TIME = 500;

/** One swimmer on one board. */
interface Slot {
  swimmerId: string;
  board: number;
  /** By position. */
  stored: SeasonBest[];
  contenders: SeasonBest[];
}

class Slots {
  readonly #bySwimmer = new Map<string, Map<number, Slot>>();
  readonly all: Slot[] = [];

  of({ swimmerId, board }: SeasonBest): Slot {
    let boards = this.#bySwimmer.get(swimmerId);
    if (!boards) this.#bySwimmer.set(swimmerId, (boards = new Map()));
    let slot = boards.get(board);
    if (!slot) {
      boards.set(board, (slot = { swimmerId, board, stored: [], contenders: [] }));
      this.all.push(slot);
    }
    return slot;
  }
}

async function slotsOf({ db, engine }: Database, swims: RankedSwim[]): Promise<Slots> {
  const swimmers = await db
    .selectFrom('swimmers')
    .select(SWIMMER_COLUMNS)
    .where(engine.isIn('id', new Set(swims.map((swim) => swim.swimmerId))))
    .where('hidden', '=', 0)
    .execute();
  const swimmerOf = new Map(swimmers.map((swimmer) => [swimmer.id, swimmer]));
  const slots = new Slots();
  for (const swim of swims) {
    const swimmer = swimmerOf.get(swim.swimmerId);
    const contender = swimmer && contenderOf(swim, swimmer);
    if (contender) slots.of(contender).contenders.push(contender);
  }
  return slots;
}

/** Writes only the bests that differ from those stored. */
async function writeBests(transaction: Database, slots: Slots): Promise<void> {
  const added: SeasonBest[] = [];
  const changed: SeasonBest[] = [];
  const replaced: SeasonBest[] = [];
  const removed: SeasonBest[] = [];
  for (const { stored, contenders } of slots.all) {
    const bests = selectBests(contenders);
    for (const best of bests) {
      const before = stored[best.position];
      if (!before) added.push(best);
      else if (differs(before, best, VALUES)) {
        changed.push(best);
        replaced.push(before);
      }
    }
    removed.push(...stored.slice(bests.length));
  }
  await deleteRows(transaction, 'seasonBests', KEY, removed);
  await upsertRows(transaction, 'seasonBests', KEY, changed);
  await insertRows(transaction, 'seasonBests', added);
  await recountSeconds(transaction, added.concat(changed), replaced.concat(removed));
}

/** A new swim has only the stored bests to beat, so no other swim is read. */
async function addSwims(transaction: Database, swims: RankedSwim[]): Promise<void> {
  const slots = await slotsOf(transaction, swims);
  const keys = slots.all.map(({ swimmerId, board }) => ({ swimmerId, board }));
  for (const best of (await findRows(
    transaction,
    'seasonBests',
    ['swimmerId', 'board'],
    keys,
  )) as SeasonBest[]) {
    const slot = slots.of(best);
    slot.stored[best.position] = best;
    slot.contenders.push(best);
  }
  await writeBests(transaction, slots);
}

async function rebuildSwimmers(transaction: Database, swimmerIds: string[]): Promise<void> {
  const { db, engine } = transaction;
  const isTheirs = engine.isIn('swimmerId', swimmerIds);
  const slots = await slotsOf(
    transaction,
    await db.selectFrom('swims').select(SWIM_COLUMNS).where(isTheirs).execute(),
  );
  for (const best of await db.selectFrom('seasonBests').selectAll().where(isTheirs).execute()) {
    slots.of(best).stored[best.position] = best;
  }
  await writeBests(transaction, slots);
}

/** Keeps season bests and their counts current, at a cost that follows the change and not the database. */
export async function updateRankings(transaction: Database, { added, rebuild }: SwimChanges): Promise<void> {
  if (added.length > 0) await addSwims(transaction, added);
  for (const swimmerIds of chunksOf(rebuild, REBUILT_AT_A_TIME)) {
    await rebuildSwimmers(transaction, swimmerIds);
  }
}
