import { randomUUID } from 'node:crypto';
import type { KeptSwim } from '@swimtrack/api/kept-swims';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readSplits } from '../own-times/stored-splits.ts';

/** In the order kept. */
export async function readKeptSwims(db: Db, space: Space, swimmerId: string): Promise<KeptSwim[]> {
  const rows = await db
    .selectFrom('keptSwims')
    .innerJoin('keptFiles', (join) =>
      join.onRef('keptFiles.userId', '=', 'keptSwims.userId').onRef('keptFiles.id', '=', 'fileId'),
    )
    .selectAll('keptSwims')
    .select('name as fileName')
    .where('keptSwims.userId', '=', space.id)
    .where('swimmerId', '=', swimmerId)
    .orderBy('position')
    .orderBy('keptSwims.id')
    .execute();
  return rows.map(({ userId: _, ...row }) => ({
    ...row,
    dq: row.dq === 1,
    leadOff: row.leadOff === 1,
    splits: readSplits(row.splits),
  }));
}

/** Makes devices fetch these swimmers' kept swims again, and nobody else's. */
export async function markKeptSwimsChanged(db: Db, space: Space, swimmerIds: string[]): Promise<void> {
  if (swimmerIds.length === 0) return;
  await db
    .updateTable('savedSwimmers')
    .set({ keptRevision: randomUUID() })
    .where('userId', '=', space.id)
    .where('swimmerId', 'in', [...new Set(swimmerIds)])
    .execute();
}
