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

export function countFaster(list: List, timeCs: Expression<number>): RawBuilder<number> {
  if (!isLong(list)) return countBests(list, sql`listed."timeCs" < ${timeCs}`);
  const inOwnSecond = sql`listed."timeCs" >= ${timeCs} / 100 * 100 and listed."timeCs" < ${timeCs}`;
  return sql`(${sumSeconds(list, sql`counts.second < ${timeCs} / 100`)} + ${countBests(list, inOwnSecond)})`;
}

export function countSlower(list: List, timeCs: Expression<number>): RawBuilder<number> {
  if (!isLong(list)) return countBests(list, sql`listed."timeCs" > ${timeCs}`);
  const inOwnSecond = sql`listed."timeCs" > ${timeCs} and listed."timeCs" < ${timeCs} / 100 * 100 + 100`;
  return sql`(${sumSeconds(list, sql`counts.second > ${timeCs} / 100`)} + ${countBests(list, inOwnSecond)})`;
}

export const countEqual = (list: List, timeCs: Expression<number>): RawBuilder<number> =>
  countBests(list, sql`listed."timeCs" = ${timeCs}`);

export const countAll = (list: List): RawBuilder<number> =>
  isLong(list) ? sumSeconds(list, sql`true`) : countBests(list, sql`true`);
