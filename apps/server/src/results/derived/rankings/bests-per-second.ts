import { deleteRows, findRows, upsertRows } from '../../../db/bulk.ts';
import { keyText } from '../../../db/compare-rows.ts';
import type { Database } from '../../../db/database.ts';
import type { SeasonBest } from '../../../db/tables/rankings.ts';
import { isBestIn, SCOPE_BITS } from './season-bests.ts';

export const WHOLE_NATION = '';

const KEY = ['scope', 'within', 'board'];
const NONE = '[]';

const WITHIN = {
  national: () => WHOLE_NATION,
  zone: ({ zone }: SeasonBest) => zone,
  lsc: ({ lsc }: SeasonBest) => lsc,
};

/** By second. */
type Counts = Map<number, number>;

export const parseCounts = (stored: string): [second: number, count: number][] => JSON.parse(stored);

const add = (counts: Counts, second: number, count: number) =>
  counts.set(second, (counts.get(second) ?? 0) + count);

/** How the counts of one scope's lists change, by place and board. */
function changesIn(scope: keyof typeof WITHIN, came: SeasonBest[], went: SeasonBest[]) {
  const changes = new Map<string, Map<number, Counts>>();
  function count(best: SeasonBest, step: number) {
    const within = WITHIN[scope](best);
    if (within === null || !isBestIn(best, scope)) return;
    const boards = changes.get(within) ?? new Map<number, Counts>();
    const counts = boards.get(best.board) ?? new Map<number, number>();
    changes.set(within, boards.set(best.board, add(counts, Math.floor(best.timeCs / 100), step)));
  }
  for (const best of came) count(best, 1);
  for (const best of went) count(best, -1);
  return [...changes].flatMap(([within, boards]) =>
    [...boards].map(([board, counts]) => ({ scope: SCOPE_BITS[scope], within, board, counts })),
  );
}

/** Adjusts the running counts for bests that came and went. */
export async function recountSeconds(transaction: Database, came: SeasonBest[], went: SeasonBest[]) {
  const lists = (['national', 'zone', 'lsc'] as const).flatMap((scope) => changesIn(scope, came, went));
  const storedRows = await findRows(transaction, 'bestsPerSecond', KEY, lists);
  const stored = new Map(storedRows.map((row) => [keyText(KEY, row), String(row.counts)]));
  const rows = lists.map((list) => {
    const { counts } = list;
    for (const [second, count] of parseCounts(stored.get(keyText(KEY, list)) ?? NONE))
      add(counts, second, count);
    const kept = [...counts].filter(([, count]) => count !== 0).sort(([a], [b]) => a - b);
    return { ...list, counts: JSON.stringify(kept) };
  });
  await deleteRows(
    transaction,
    'bestsPerSecond',
    KEY,
    rows.filter(({ counts }) => counts === NONE),
  );
  await upsertRows(
    transaction,
    'bestsPerSecond',
    KEY,
    rows.filter(({ counts }) => counts !== NONE),
  );
}
