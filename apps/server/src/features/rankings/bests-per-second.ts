import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';
import { isBestIn } from './season-bests.ts';

const ADD_TO_STORED = `on conflict (board, zone, second) do update set
  "nationalCount" = "bestsPerSecond"."nationalCount" + excluded."nationalCount",
  "zoneCount" = "bestsPerSecond"."zoneCount" + excluded."zoneCount"`;

/** Adjusts the running counts for bests that came and went. */
export async function recountSeconds(transaction: Database, came: SeasonBest[], went: SeasonBest[]) {
  const changes = new Map<string, Tables['bestsPerSecond']>();
  function count(best: SeasonBest, step: number) {
    const { board } = best;
    const second = Math.floor(best.timeCs / 100);
    const zone = best.zone ?? '';
    const key = `${board} ${second} ${zone}`;
    let change = changes.get(key);
    if (!change) changes.set(key, (change = { board, second, zone, nationalCount: 0, zoneCount: 0 }));
    if (isBestIn(best, 'national')) change.nationalCount += step;
    if (isBestIn(best, 'zone')) change.zoneCount += step;
  }
  for (const best of came) count(best, 1);
  for (const best of went) count(best, -1);
  const rows = [...changes.values()].filter((change) => change.nationalCount !== 0 || change.zoneCount !== 0);
  await insertRows(transaction, 'bestsPerSecond', rows, ADD_TO_STORED);
}
