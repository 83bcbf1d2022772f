import type { TeamRecord } from '@swimtrack/api/teams';
import { AGE_GROUPS, bandName, OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { teamRecords } from '@swimtrack/core/club/team-records';
import { compareEvents } from '@swimtrack/core/event';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { boardOf, inAnySeason } from '../../results/derived/rankings/board.ts';
import { selectListedSwims } from '../rankings/listed-swims.ts';

/** A team's fastest of any season on each board, earliest first. */
function readLeaders(db: Db, teamId: string) {
  const fastest = db
    .selectFrom('seasonBests')
    .select(({ fn }) => ['board', fn.min('timeCs').as('timeCs')])
    .select(sql<number>`min(min("timeCs")) over (partition by ${inAnySeason('board')})`.as('recordCs'))
    .where('teamId', '=', teamId)
    .groupBy('board');
  // A cross join keeps SQLite from starting with every one of the team's bests.
  const leaders = db
    .selectFrom(fastest.as('fastest'))
    .crossJoin('seasonBests as leader')
    .whereRef('fastest.timeCs', '=', 'fastest.recordCs')
    .where('leader.teamId', '=', teamId)
    .whereRef('leader.board', '=', 'fastest.board')
    .whereRef('leader.timeCs', '=', 'fastest.timeCs')
    .selectAll('leader');
  return selectListedSwims(db, leaders)
    .select('best.board')
    .orderBy('best.date')
    .orderBy('swimmers.name')
    .execute();
}

/** A record stays with the team that it was swum for, whoever the swimmer joins later. */
export async function readTeamRecords(db: Db, teamId: string): Promise<TeamRecord[]> {
  const marks = (await readLeaders(db, teamId)).map(({ board, ...swim }) => {
    const { ageGroup, ...race } = boardOf(board);
    const { swimmerId: holderId, timeCs, date } = swim;
    return { ...race, ages: parseBand(ageGroup) ?? OPEN_BAND, holderId, timeCs, date, swim };
  });
  return teamRecords(marks, [...AGE_GROUPS, OPEN_BAND])
    .map(({ band, holders, ...record }) => ({
      ...record,
      sex: holders[0].sex,
      ageGroup: bandName(band),
      holders: holders.map(({ swim }) => swim),
    }))
    .sort((a, b) => compareEvents(a.event, b.event));
}
