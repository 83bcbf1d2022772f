import type { Scope } from '@swimtrack/core/ranking';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { WHOLE_NATION } from './bests-per-second.ts';
import { SCOPE_BITS, SCOPE_COLUMNS } from './season-bests.ts';

/** One ranking list: a board, seen in one scope. */
export interface List {
  scope: Scope;
  board: Expression<number>;
  /** The zone, LSC or team. The nation needs none. */
  within: Expression<string | null>;
}

/** Whether the `seasonBests` row named `listed` is on a list. */
export function isListed({ scope, board, within }: List): RawBuilder<SqlBool> {
  const onBoard = sql<SqlBool>`listed.board = ${board} and (listed.scopes & ${sql.lit(SCOPE_BITS[scope])}) > 0`;
  if (scope === 'national') return onBoard;
  return sql`${onBoard} and ${sql.ref(`listed.${SCOPE_COLUMNS[scope]}`)} = ${within}`;
}

const countBests = (list: List, condition: Expression<unknown>) =>
  sql<number>`(select count(*) from "seasonBests" listed where ${isListed(list)} and ${condition})`;

// Any list but a team's can hold thousands, so its whole seconds are added up from running counts.
const isLong = ({ scope }: List) => scope !== 'team';

function sumSeconds({ scope, board, within }: List, condition: Expression<unknown>) {
  const place = scope === 'national' ? sql.lit(WHOLE_NATION) : within;
  return sql<number>`(select coalesce(sum(counts.count), 0) from "bestsPerSecond" counts
    where counts.scope = ${sql.lit(SCOPE_BITS[scope])} and counts.within = ${place}
      and counts.board = ${board} and ${condition})`;
}

// As a range even when it is one hundredth: for an equality, PostgreSQL chooses the national index.
const countBetween = (list: List, from: Expression<unknown>, upTo: Expression<unknown>) =>
  countBests(list, sql`listed."timeCs" >= ${from} and listed."timeCs" < ${upTo}`);

/**
 * A list cut in two near a time, at the nearest whole second where it is long. `before` and `after` count the
 * parts, and `before + correction` those who are faster than the time.
 */
export function cutNear(list: List, timeCs: Expression<number>) {
  if (!isLong(list)) {
    return {
      before: countBests(list, sql`listed."timeCs" < ${timeCs}`),
      after: countBests(list, sql`listed."timeCs" >= ${timeCs}`),
      correction: sql.lit(0),
    };
  }
  const second = sql`((${timeCs} + 50) / 100)`;
  const cut = sql`${second} * 100`;
  return {
    before: sumSeconds(list, sql`counts.second < ${second}`),
    after: sumSeconds(list, sql`counts.second >= ${second}`),
    correction: sql<number>`(${countBetween(list, cut, timeCs)} - ${countBetween(list, timeCs, cut)})`,
  };
}

export function countFaster(list: List, timeCs: Expression<number>): RawBuilder<number> {
  const { before, correction } = cutNear(list, timeCs);
  return sql`(${before} + ${correction})`;
}

export const countEqual = (list: List, timeCs: Expression<number>): RawBuilder<number> =>
  countBetween(list, timeCs, sql`${timeCs} + 1`);

export const countAll = (list: List): RawBuilder<number> =>
  isLong(list) ? sumSeconds(list, sql`true`) : countBests(list, sql`true`);
