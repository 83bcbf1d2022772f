import type { Scope } from '@swimtrack/core/ranking';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { parseCounts, WHOLE_NATION } from '../../results/derived/rankings/bests-per-second.ts';
import { SCOPE_BITS, SCOPE_COLUMNS } from '../../results/derived/rankings/season-bests.ts';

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

// As a range even when it is one hundredth: for an equality, PostgreSQL chooses the national index.
const countBetween = (list: List, from: Expression<unknown>, upTo: Expression<unknown>) =>
  countBests(list, sql`listed."timeCs" >= ${from} and listed."timeCs" < ${upTo}`);

/** What SQL finds out about a time on a list. */
interface Tally {
  timeCs: number;
  /** A team's list is short enough to count. The others have these, from `bestsPerSecond`. */
  perSecond: string | null;
  /** Beyond what `perSecond` gives up to the whole second nearest the time. It can be negative. */
  moreFaster: number;
  moreListed: number;
  equal: number;
}

function tallyTeam(list: List, timeCs: Expression<number>) {
  return {
    perSecond: sql<null>`null`,
    moreFaster: countBests(list, sql`listed."timeCs" < ${timeCs}`),
    moreListed: countBests(list, sql`true`),
  };
}

function tallyBySecond(list: List, timeCs: Expression<number>) {
  const within = list.scope === 'national' ? sql.lit(WHOLE_NATION) : list.within;
  const nearest = sql`(${timeCs} + 50) / 100 * 100`;
  return {
    perSecond: sql<string | null>`(select counts from "bestsPerSecond" counted
      where counted.scope = ${sql.lit(SCOPE_BITS[list.scope])} and counted.within = ${within}
        and counted.board = ${list.board})`,
    moreFaster: sql<number>`${countBetween(list, nearest, timeCs)} - ${countBetween(list, timeCs, nearest)}`,
    moreListed: sql.lit(0),
  };
}

/** The columns of a `Tally`. */
export function tally(list: List, timeCs: Expression<number>) {
  const { perSecond, moreFaster, moreListed } = (list.scope === 'team' ? tallyTeam : tallyBySecond)(
    list,
    timeCs,
  );
  return [
    sql<number>`${timeCs}`.as('timeCs'),
    perSecond.as('perSecond'),
    moreFaster.as('moreFaster'),
    moreListed.as('moreListed'),
    countBetween(list, timeCs, sql`${timeCs} + 1`).as('equal'),
  ] as const;
}

export function standingOf({ timeCs, perSecond, moreFaster, moreListed, equal }: Tally) {
  const standing = { rank: moreFaster + 1, of: moreListed, tied: equal > 1 };
  for (const [second, count] of perSecond ? parseCounts(perSecond) : []) {
    if (second < Math.round(timeCs / 100)) standing.rank += count;
    standing.of += count;
  }
  return standing;
}
