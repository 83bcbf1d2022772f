import { seasonOf } from '@swimtrack/core/season';
import { chunksOf } from '../../../chunks.ts';
import { deleteRows, findRows, insertRows, upsertRows } from '../../../db/bulk.ts';
import { differs } from '../../../db/compare-rows.ts';
import type { Database } from '../../../db/database.ts';
import type { Row } from '../../../db/tables.ts';
import type { SeasonBest } from '../../../db/tables/rankings.ts';
import { recountSeconds } from './bests-per-second.ts';
import { boardOf } from './board.ts';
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

/** By swimmer. */
type Seasons = Map<string, string>;

function latestSeasons(swims: RankedSwim[], earlier: Seasons): Seasons {
  const seasons = new Map(earlier);
  for (const { swimmerId, date, dq } of swims) {
    const season = seasonOf(date);
    if (!dq && season > (seasons.get(swimmerId) ?? '')) seasons.set(swimmerId, season);
  }
  return seasons;
}

/** Only of swimmers with no birth date, whose stated age group holds for their latest season alone. */
async function latestRankedSeasons({ db, engine }: Database, swims: RankedSwim[]): Promise<Seasons> {
  const rows = await db
    .selectFrom('swimmers')
    .select(({ selectFrom }) => [
      'id',
      selectFrom('seasonBests')
        .select(({ fn }) => fn.max('board').as('board'))
        .whereRef('swimmerId', '=', 'swimmers.id')
        .as('board'),
    ])
    .where(engine.isIn('id', new Set(swims.map((swim) => swim.swimmerId))))
    .where('birthDate', 'is', null)
    .execute();
  return new Map(rows.flatMap(({ id, board }) => (board === null ? [] : [[id, boardOf(board).season]])));
}

async function slotsOf(
  { db, engine }: Database,
  swims: RankedSwim[],
  ranked: Seasons = new Map(),
): Promise<Slots> {
  const swimmers = await db
    .selectFrom('swimmers')
    .select(SWIMMER_COLUMNS)
    .where(engine.isIn('id', new Set(swims.map((swim) => swim.swimmerId))))
    .where('hidden', '=', 0)
    .execute();
  const seasons = latestSeasons(swims, ranked);
  const swimmerOf = new Map(
    swimmers.map((swimmer) => [swimmer.id, { ...swimmer, latestSeason: seasons.get(swimmer.id) ?? '' }]),
  );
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
async function addSwims(transaction: Database, swims: RankedSwim[], ranked: Seasons): Promise<void> {
  const slots = await slotsOf(transaction, swims, ranked);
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
  const ranked = added.length > 0 ? await latestRankedSeasons(transaction, added) : new Map<string, string>();
  const inNewSeason = added.filter(
    ({ swimmerId, date }) => seasonOf(date) > (ranked.get(swimmerId) ?? seasonOf(date)),
  );
  const rebuilt = new Set([...rebuild, ...inNewSeason.map(({ swimmerId }) => swimmerId)]);
  const others = added.filter(({ swimmerId }) => !rebuilt.has(swimmerId));
  if (others.length > 0) await addSwims(transaction, others, ranked);
  for (const swimmerIds of chunksOf([...rebuilt], REBUILT_AT_A_TIME)) {
    await rebuildSwimmers(transaction, swimmerIds);
  }
}
