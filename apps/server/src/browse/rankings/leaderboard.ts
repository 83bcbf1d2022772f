import { ApiError } from '@swimtrack/api/errors';
import type { LeaderboardEntry, LeaderboardQuery } from '@swimtrack/api/rankings';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { boardId } from '../../results/derived/rankings/board.ts';
import { withinName } from './list-name.ts';
import { selectListedSwims } from './listed-swims.ts';
import { isListed, standingOf, tally, type List } from './standing.ts';

const PAGE_SIZE = 50;
const PLACES_ABOVE_SWIMMER = 3;

/** A page starts at a time, less those on that time whom earlier pages held, so a deep page costs no more. */
interface PageStart {
  timeCs: number;
  skip: number;
}

const TOP: PageStart = { timeCs: 0, skip: 0 };

function parseCursor(cursor: string): PageStart {
  const [, timeCs, skip] = /^(\d{1,6})-(\d{1,6})$/.exec(cursor) ?? [];
  if (!skip) throw new ApiError('invalid', 'cursor: Pass the "next" value of the previous page');
  return { timeCs: Number(timeCs), skip: Number(skip) };
}

function listOf(query: LeaderboardQuery): List {
  const { scope, within } = query;
  if (scope !== 'national' && !within) throw new ApiError('invalid', `within: Name the ${scope} to rank in`);
  return { scope, board: sql.val(boardId(query)), within: sql.val(within ?? null) };
}

async function standingAt(db: Db, list: List, timeCs: number) {
  const columns = tally(list, sql<number>`cast(${timeCs} as integer)`);
  return standingOf(await db.selectNoFrom(columns).executeTakeFirstOrThrow());
}

const selectBests = (db: Db, list: List) => db.selectFrom('seasonBests as listed').where(isListed(list));

async function entryOf(db: Db, list: List, swimmerId: string): Promise<LeaderboardEntry | null> {
  const own = selectBests(db, list).selectAll().where('swimmerId', '=', swimmerId);
  const entry = await selectListedSwims(db, own).executeTakeFirst();
  return entry ? { ...entry, rank: (await standingAt(db, list, entry.timeCs)).rank } : null;
}

async function startAbove(db: Db, list: List, timeCs: number): Promise<PageStart> {
  const above = await selectBests(db, list)
    .select('timeCs')
    .where('timeCs', '<', timeCs)
    .orderBy('timeCs', 'desc')
    .limit(PLACES_ABOVE_SWIMMER)
    .execute();
  return { timeCs: above.at(-1)?.timeCs ?? timeCs, skip: 0 };
}

async function readEntries(db: Db, list: List, start: PageStart) {
  const page = selectBests(db, list)
    .selectAll()
    .where('timeCs', '>=', start.timeCs)
    .orderBy('timeCs')
    .orderBy('swimmerId')
    .limit(PAGE_SIZE + 1)
    .offset(start.skip);
  const rows = await selectListedSwims(db, page).orderBy('best.timeCs').orderBy('best.swimmerId').execute();

  const { rank: firstPlace, of } = await standingAt(db, list, start.timeCs);
  let tie = { timeCs: start.timeCs, rank: firstPlace };
  const placeAt = (index: number) => firstPlace + start.skip + index;
  const entries = rows.map((row, index) => {
    if (row.timeCs !== tie.timeCs) tie = { timeCs: row.timeCs, rank: placeAt(index) };
    return { ...row, rank: tie.rank };
  });
  const following = entries[PAGE_SIZE];
  return {
    of,
    items: entries.slice(0, PAGE_SIZE),
    next: following ? `${following.timeCs}-${placeAt(PAGE_SIZE) - following.rank}` : null,
  };
}

export async function readLeaderboard(db: Db, query: LeaderboardQuery & { cursor?: string }) {
  const list = listOf(query);
  const swimmer = query.swimmerId ? await entryOf(db, list, query.swimmerId) : null;
  const firstPage = async () =>
    swimmer && query.from === 'swimmer' ? startAbove(db, list, swimmer.timeCs) : TOP;
  const page = await readEntries(db, list, query.cursor ? parseCursor(query.cursor) : await firstPage());
  const within = query.within ?? null;
  const teams = db.selectFrom('teams').select('name').where('id', '=', within);
  const team = query.scope === 'team' ? await teams.executeTakeFirst() : undefined;
  return { ...page, swimmer, withinName: withinName(query.scope, within, team?.name ?? null) };
}
