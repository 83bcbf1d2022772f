import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';
import { isBestIn, SCOPE_BITS } from './season-bests.ts';

export const WHOLE_NATION = '';

const ADD_TO_STORED =
  'on conflict (scope, "within", board, second) do update set count = "bestsPerSecond".count + excluded.count';

type Count = Tables['bestsPerSecond'];

const WITHIN = {
  national: () => WHOLE_NATION,
  zone: ({ zone }: SeasonBest) => zone,
  lsc: ({ lsc }: SeasonBest) => lsc,
};

/** How one board's counts in one scope change. */
function changesIn(scope: keyof typeof WITHIN, came: SeasonBest[], went: SeasonBest[]): Count[] {
  const changes: Count[] = [];
  const bySecond = new Map<number, Count[]>();
  function count(best: SeasonBest, step: number) {
    const within = WITHIN[scope](best);
    if (within === null || !isBestIn(best, scope)) return;
    const second = Math.floor(best.timeCs / 100);
    const others = bySecond.get(second) ?? [];
    const change = others.find((other) => other.within === within);
    if (change) change.count += step;
    else {
      const row = { scope: SCOPE_BITS[scope], within, board: best.board, second, count: step };
      bySecond.set(second, [...others, row]);
      changes.push(row);
    }
  }
  for (const best of came) count(best, 1);
  for (const best of went) count(best, -1);
  return changes.filter((change) => change.count !== 0);
}

/** Adjusts the running counts for bests that came and went. */
export async function recountSeconds(transaction: Database, came: SeasonBest[], went: SeasonBest[]) {
  const cameTo = Map.groupBy(came, ({ board }) => board);
  const wentFrom = Map.groupBy(went, ({ board }) => board);
  const boards = [...new Set([...cameTo.keys(), ...wentFrom.keys()])];
  const rows = (['national', 'zone', 'lsc'] as const).flatMap((scope) =>
    boards.flatMap((board) => changesIn(scope, cameTo.get(board) ?? [], wentFrom.get(board) ?? [])),
  );
  await insertRows(transaction, 'bestsPerSecond', rows, ADD_TO_STORED);
}
