import type { Ranking } from '@swimtrack/api/rankings';
import { compareCourses, compareEvents } from '@swimtrack/core/event';
import { percentileOf, SCOPES, type Scope } from '@swimtrack/core/ranking';
import { sql } from 'kysely';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';
import type { OfSwimmer } from '../swimmers/swimmers.ts';
import { boardOf, seasonBoards } from '../../results/derived/rankings/board.ts';
import { withinName } from './list-name.ts';
import { findOfficialRanks, type OfficialRank } from '../../results/derived/rankings/official-ranks.ts';
import { SCOPE_BITS, SCOPE_COLUMNS } from '../../results/derived/rankings/season-bests.ts';
import { standingOf, tally } from './standing.ts';

type InSeason = Slots<{ swimmerId: string; firstBoard: number; nextSeason: number }>;

function selectStandings(db: Db, { swimmerId, firstBoard, nextSeason }: InSeason, scope: Scope) {
  const within =
    scope === 'national' ? sql<string | null>`null` : sql.ref<string | null>(`own.${SCOPE_COLUMNS[scope]}`);
  const list = { scope, board: sql.ref<number>('own.board'), within };
  const teamName =
    scope === 'team' ? sql<string | null>`(select name from teams where id = ${within})` : sql<null>`null`;
  return db
    .selectFrom('seasonBests as own')
    .select(['own.board', 'own.position'])
    .select([sql.lit(scope).as('scope'), within.as('within'), teamName.as('teamName')])
    .select(tally(list, sql.ref<number>('own.timeCs')))
    .where('own.swimmerId', '=', swimmerId)
    .where('own.board', '>=', firstBoard)
    .where('own.board', '<', nextSeason)
    .where(sql`own.scopes & ${sql.lit(SCOPE_BITS[scope])}`, '>', 0);
}

const findStandings = prepared((db, season: InSeason) =>
  SCOPES.map((scope) => selectStandings(db, season, scope))
    .reduce((all, more) => all.unionAll(more))
    .orderBy('board')
    .orderBy('position'),
);

const findBoards = prepared((db, { swimmerId }: OfSwimmer) =>
  db.selectFrom('seasonBests').select('board').where('swimmerId', '=', swimmerId),
);

async function derivedRanks(db: Db, swimmerId: string, season: string): Promise<Ranking[]> {
  const [firstBoard, nextSeason] = seasonBoards(season);
  const rows = await findStandings(db, { swimmerId, firstBoard, nextSeason });
  return rows.map((row) => {
    const { board, scope, timeCs, teamName, within } = row;
    const standing = standingOf(row);
    return {
      ...boardOf(board),
      ...standing,
      swimmerId,
      scope,
      percentile: percentileOf(standing.rank, standing.of),
      official: false,
      within,
      withinName: withinName(scope, within, teamName),
      timeCs,
    };
  });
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
  const official = await findOfficialRanks(db, { swimmerId });
  const boards = await findBoards(db, { swimmerId });
  const swumSeasons = new Set(boards.map(({ board }) => boardOf(board).season));
  const seasons = [...new Set([...swumSeasons, ...official.map(({ season }) => season)])].sort().reverse();
  const season = askedSeason ?? seasons[0] ?? '';

  const derived = swumSeasons.has(season) ? await derivedRanks(db, swimmerId, season) : [];
  const ranks = withOfficial(
    swimmerId,
    derived,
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
