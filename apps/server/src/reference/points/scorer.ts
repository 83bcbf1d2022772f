import { scoreSwim, type AgedSwim, type SwimPoints } from '@swimtrack/core/points/score-swim';
import { pointsTables, type PointsTables } from '@swimtrack/core/points/tables';
import type { Sex } from '@swimtrack/core/sex';
import type { Db } from '../../db/tables.ts';
import { readImportedPointsRows } from './imported-rows.ts';

const BUNDLED_TABLES = pointsTables();

export async function loadPointsTables(db: Db): Promise<PointsTables> {
  const imported = await readImportedPointsRows(db);
  return imported.length > 0 ? pointsTables(imported) : BUNDLED_TABLES;
}

/** Load once for a request or an export, then score any number of swims. */
export async function loadScorer(db: Db): Promise<(swim: AgedSwim, sex: Sex) => SwimPoints> {
  const tables = await loadPointsTables(db);
  return (swim, sex) => scoreSwim(tables, swim, sex);
}
