import type { Scope } from '@swimtrack/core/ranking';
import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';
import { isBestIn, SCOPE_BITS } from './season-bests.ts';

export const WHOLE_NATION = '';

const ADD_TO_STORED =
  'on conflict (scope, "within", board, second) do update set count = "bestsPerSecond".count + excluded.count';

/** Adjusts the running counts for bests that came and went. */
export async function recountSeconds(transaction: Database, came: SeasonBest[], went: SeasonBest[]) {
  const changes = new Map<string, Tables['bestsPerSecond']>();
  function adjust(best: SeasonBest, scope: Scope, within: string | null, step: number) {
    if (within === null || !isBestIn(best, scope)) return;
    const { board } = best;
    const second = Math.floor(best.timeCs / 100);
    const key = `${board} ${second} ${scope} ${within}`;
    const change = changes.get(key);
    if (change) change.count += step;
    else changes.set(key, { scope: SCOPE_BITS[scope], within, board, second, count: step });
  }
  function count(best: SeasonBest, step: number) {
    adjust(best, 'national', WHOLE_NATION, step);
    adjust(best, 'zone', best.zone, step);
    adjust(best, 'lsc', best.lsc, step);
  }
  for (const best of came) count(best, 1);
  for (const best of went) count(best, -1);
  const rows = [...changes.values()].filter((change) => change.count !== 0);
  await insertRows(transaction, 'bestsPerSecond', rows, ADD_TO_STORED);
}
