import type { Db } from '../../db/tables.ts';
import { loadScorer } from '../../reference/points/scorer.ts';
import { parseSplits } from '../../browse/swimmers/swims.ts';

const ROWS_PER_LINE = 5000;

type Page = (after: string, limit: number) => Promise<{ id: string }[]>;

async function pagesOf(db: Db): Promise<Record<string, Page>> {
  const score = await loadScorer(db);
  return {
    teams: (after, limit) =>
      db
        .selectFrom('teams')
        .select(['id', 'name', 'code', 'lsc'])
        .where('mergedInto', 'is', null)
        .where('id', '>', after)
        .orderBy('id')
        .limit(limit)
        .execute(),
    swimmers: (after, limit) =>
      db
        .selectFrom('swimmers')
        .select([
          'id',
          'name',
          'sex',
          'birthYear',
          'birthDate',
          'memberId',
          'ageGroup',
          'teamId',
          'lsc',
          'zone',
        ])
        .where('hidden', '=', 0)
        .where('mergedInto', 'is', null)
        .where('id', '>', after)
        .orderBy('id')
        .limit(limit)
        .execute(),
    meets: (after, limit) =>
      db
        .selectFrom('meets')
        .select(['id', 'name', 'startDate', 'course', 'altitudeFeet'])
        .where('id', '>', after)
        .orderBy('id')
        .limit(limit)
        .execute(),
    swims: async (after, limit) => {
      const rows = await db
        .selectFrom('swims')
        .innerJoin('swimmers', 'swimmers.id', 'swims.swimmerId')
        .select([
          'swims.id',
          'swimmerId',
          'meetId',
          'swims.teamId',
          'event',
          'course',
          'timeCs',
          'date',
          'dq',
          'round',
        ])
        .select(['leadOff', 'age', 'swims.lsc', 'place', 'splits', 'sex'])
        .where('hidden', '=', 0)
        .where('swims.id', '>', after)
        .orderBy('swims.id')
        .limit(limit)
        .execute();
      return rows.map(({ sex, lsc, place, splits, ...row }) => {
        const swim = { ...row, dq: row.dq === 1, leadOff: row.leadOff === 1 };
        return { ...swim, ...score(swim, sex), lsc, place, splits: parseSplits(splits) };
      });
    },
  };
}

/**
 * Teams, swimmers, meets and swims as they were at one moment, as JSON Lines in order of id. A small database
 * fits one line, which is plain JSON too. Hidden swimmers are left out.
 */
export async function* exportFeed(db: Db): AsyncGenerator<string> {
  const snapshot = await db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  try {
    let line: Record<string, unknown[]> = {};
    let room = ROWS_PER_LINE;
    for (const [array, pageAfter] of Object.entries(await pagesOf(snapshot))) {
      for (let after = ''; ;) {
        const rows = await pageAfter(after, room);
        line[array] = rows;
        room -= rows.length;
        if (room > 0) break;
        yield `${JSON.stringify(line)}\n`;
        line = {};
        room = ROWS_PER_LINE;
        after = rows.at(-1)?.id ?? after;
      }
    }
    yield `${JSON.stringify(line)}\n`;
  } finally {
    await snapshot.rollback().execute();
  }
}
