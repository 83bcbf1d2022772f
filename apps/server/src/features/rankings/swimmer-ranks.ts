import type { Ranking } from '@swimtrack/api/rankings';
import { compareCourses, compareEvents } from '@swimtrack/core/event';
import { percentileOf, SCOPES, type Scope } from '@swimtrack/core/ranking';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { boardOf, seasonBoards } from './board.ts';
import { withinName } from './list-name.ts';
import { readOfficialRanks, type OfficialRank } from './official-ranks.ts';
import { SCOPE_BITS, SCOPE_COLUMNS } from './season-bests.ts';
import { countEqual, countFaster, countSlower } from './standing.ts';

async function derivedRanks(db: Db, swimmerId: string, season: string, scope: Scope): Promise<Ranking[]> {
  const [firstBoard, nextSeason] = seasonBoards(season);
  const within =
    scope === 'national' ? sql<string | null>`null` : sql.ref<string | null>(`own.${SCOPE_COLUMNS[scope]}`);
  const list = { scope, board: sql.ref<number>('own.board'), within };
  const timeCs = sql.ref<number>('own.timeCs');
  const rows = await db
    .selectFrom('seasonBests as own')
    .leftJoin('teams', 'teams.id', 'own.teamId')
    .select(['own.board', 'own.timeCs', 'teams.name as teamName', within.as('within')])
    .select([
      countFaster(list, timeCs).as('faster'),
      countEqual(list, timeCs).as('equal'),
      countSlower(list, timeCs).as('slower'),
    ])
    .where('own.swimmerId', '=', swimmerId)
    .where('own.board', '>=', firstBoard)
    .where('own.board', '<', nextSeason)
    .where(sql`own.scopes & ${sql.lit(SCOPE_BITS[scope])}`, '>', 0)
    .orderBy('own.board')
    .orderBy('own.position')
    .execute();

  return rows.map(({ board, timeCs, teamName, within, faster, equal, slower }) => ({
    ...boardOf(board),
    swimmerId,
    scope,
    rank: faster + 1,
    of: faster + equal + slower,
    percentile: percentileOf(faster + 1, faster + equal + slower),
    tied: equal > 1,
    official: false,
    within,
    withinName: withinName(scope, within, teamName),
    timeCs,
  }));
}

const sameList = (a: Ranking, b: OfficialRank) =>
  a.event === b.event && a.course === b.course && a.scope === b.scope && a.ageGroup === b.ageGroup;

/** Each official rank takes the place of the derived one. After a transfer, that is the faster swim's. */
function withOfficial(swimmerId: string, derived: Ranking[], official: OfficialRank[]): Ranking[] {
  const ranks = [...derived];
  for (const given of official) {
    const percentile = given.of === null ? null : percentileOf(given.rank, given.of);
    const published = { ...given, swimmerId, percentile, tied: false, official: true };
    const replaced = ranks.find((rank) => sameList(rank, given));
    if (replaced) Object.assign(replaced, published);
    else ranks.push({ ...published, within: null, withinName: null, timeCs: null });
  }
  return ranks;
}

/** A swimmer's ranks in a season, by default their latest, by course and event with the newest age group first. */
export async function readRanks(db: Db, swimmerId: string, askedSeason?: string) {
  const official = await readOfficialRanks(db, swimmerId);
  const boards = await db
    .selectFrom('seasonBests')
    .select('board')
    .where('swimmerId', '=', swimmerId)
    .execute();
  const swumSeasons = new Set(boards.map(({ board }) => boardOf(board).season));
  const seasons = [...new Set([...swumSeasons, ...official.map(({ season }) => season)])].sort().reverse();
  const season = askedSeason ?? seasons[0] ?? '';

  const derived = swumSeasons.has(season)
    ? await Promise.all(SCOPES.map((scope) => derivedRanks(db, swimmerId, season, scope)))
    : [];
  const ranks = withOfficial(
    swimmerId,
    derived.flat(),
    official.filter((rank) => rank.season === season),
  ).sort(
    (a, b) =>
      compareCourses(a.course, b.course) ||
      compareEvents(a.event, b.event) ||
      b.ageGroup.localeCompare(a.ageGroup) ||
      SCOPES.indexOf(a.scope) - SCOPES.indexOf(b.scope),
  );
  return { ranks, seasons };
}
