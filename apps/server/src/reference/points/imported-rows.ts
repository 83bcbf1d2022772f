import type { PointsRow } from '@swimtrack/core/points/row';
import type { Db } from '../../db/tables.ts';

export async function readImportedPointsRows(db: Db): Promise<PointsRow[]> {
  const rows = await db.selectFrom('pointsRows').selectAll().orderBy('id').execute();
  return rows.map(({ id, zeroRatio, exponent, ...row }) => ({
    ...row,
    curve: zeroRatio === null || exponent === null ? null : { zeroRatio, exponent },
    source: 'imported',
  }));
}
