import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';
import { isBestIn } from './season-bests.ts';

export const WHOLE_NATION = '';

const ADD_TO_STORED =
  'on conflict (board, zone, second) do update set count = "bestsPerSecond".count + excluded.count';

/** Adjusts the running counts for bests that came and went. */
export async function recountSeconds(transaction: Database, came: SeasonBest[], went: SeasonBest[]) {
  const changes = new Map<string, Tables['bestsPerSecond']>();
  function adjust({ board, timeCs }: SeasonBest, zone: string, step: number) {
    const second = Math.floor(timeCs / 100);
    const key = `${board} ${second} ${zone}`;
    const change = changes.get(key);
    if (change) change.count += step;
    else changes.set(key, { board, zone, second, count: step });
  }
  function count(best: SeasonBest, step: number) {
    if (isBestIn(best, 'national')) adjust(best, WHOLE_NATION, step);
    if (best.zone && isBestIn(best, 'zone')) adjust(best, best.zone, step);
  }
  for (const best of came) count(best, 1);
  for (const best of went) count(best, -1);
  const rows = [...changes.values()].filter((change) => change.count !== 0);
  await insertRows(transaction, 'bestsPerSecond', rows, ADD_TO_STORED);
}
