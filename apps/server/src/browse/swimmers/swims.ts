import type { Swim, Swimmer } from '@swimtrack/api/swimmers';
import type { Split } from '@swimtrack/core/swim';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';
import { loadScorer } from '../../reference/points/scorer.ts';

export const parseSplits = (stored: string | null): Split[] | null => (stored ? JSON.parse(stored) : null);

const EVERY_SWIM = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

const findSwims = prepared(
  (db, { swimmerId, offset, limit }: Slots<{ swimmerId: string } & typeof EVERY_SWIM>) =>
    db
      .selectFrom('swims')
      .innerJoin('meets', 'meets.id', 'swims.meetId')
      .select([
        'swims.id',
        'swims.swimmerId',
        'swims.meetId',
        'meets.name as meetName',
        'meets.startDate as meetStartDate',
        'meets.altitudeFeet',
        'swims.teamId',
        'swims.event',
        'swims.course',
        'swims.timeCs',
        'swims.date',
        'swims.dq',
        'swims.round',
        'swims.leadOff',
        'swims.age',
        'swims.place',
        'swims.splits',
      ])
      .where('swims.swimmerId', '=', swimmerId)
      .orderBy('swims.date', 'desc')
      .orderBy('swims.id')
      .offset(offset)
      .limit(limit),
);

/** A swimmer's official swims, newest first. */
export async function readSwims(
  db: Db,
  swimmer: Pick<Swimmer, 'id' | 'sex'>,
  range = EVERY_SWIM,
): Promise<Swim[]> {
  const rows = await findSwims(db, { swimmerId: swimmer.id, ...range });
  const score = await loadScorer(db);
  return rows.map((row) => ({
    ...row,
    dq: row.dq === 1,
    leadOff: row.leadOff === 1,
    splits: parseSplits(row.splits),
    ...score({ ...row, dq: row.dq === 1 }, swimmer.sex),
  }));
}
