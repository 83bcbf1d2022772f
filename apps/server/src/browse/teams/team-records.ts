import type { TeamRecord } from '@swimtrack/api/teams';
import { compareEvents } from '@swimtrack/core/event';
import { UNKNOWN_AGE } from '@swimtrack/core/ranking';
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
  const records = new Map<string, TeamRecord>();
  for (const { board, ...swim } of await readLeaders(db, teamId)) {
    const { course, sex, event, ageGroup: swumIn } = boardOf(board);
    for (const ageGroup of swumIn === UNKNOWN_AGE ? ['Open'] : [swumIn, 'Open']) {
      const key = [course, sex, ageGroup, event].join();
      const record = records.get(key);
      if (!record || swim.timeCs < record.timeCs) {
        records.set(key, { course, sex, ageGroup, event, timeCs: swim.timeCs, holders: [swim] });
      } else if (
        swim.timeCs === record.timeCs &&
        record.holders.every(({ swimmerId }) => swimmerId !== swim.swimmerId)
      ) {
        record.holders.push(swim);
      }
    }
  }
  return [...records.values()].sort((a, b) => compareEvents(a.event, b.event));
}
