import type { Ranking } from '@swimtrack/api/rankings';
import type { Course } from '@swimtrack/core/event';
import { SCOPES, type Scope } from '@swimtrack/core/ranking';

const FILTERS = ['course', 'scope', 'ageGroup', 'event'] as const;

export const ALL = 'all';

export type Filters = { course?: Course; scope?: Scope | typeof ALL; ageGroup?: string; event?: string };

/** Leaves out a wider list that adds no swimmer: on a server with one LSC, "national" is only that LSC again. */
export const withoutRepeatedLists = (ranks: Ranking[]): Ranking[] =>
  byCard(ranks).flatMap(([, card]) =>
    card.filter(
      (wide) =>
        wide.official ||
        !card.some(
          (other) =>
            !other.official &&
            SCOPES.indexOf(other.scope) > SCOPES.indexOf(wide.scope) &&
            other.of === wide.of &&
            other.timeCs === wide.timeCs,
        ),
    ),
  );

/** Narrows by each choice in turn. One that this swimmer has nothing for is passed over, never left empty. */
export function narrow(ranks: Ranking[], wanted: Filters) {
  const applied: Filters = {};
  const offered = { course: ranks, scope: ranks, ageGroup: ranks, event: ranks };
  let shown = ranks;
  for (const name of FILTERS) {
    offered[name] = shown;
    const matching = shown.filter((rank) => rank[name] === wanted[name]);
    if (matching.length === 0) continue;
    shown = matching;
    Object.assign(applied, { [name]: wanted[name] });
  }
  return { shown, applied, offered };
}

export function byCard(ranks: Ranking[]) {
  const cards = new Map<string, [Ranking, ...Ranking[]]>();
  for (const rank of ranks) {
    const key = `${rank.course} ${rank.event} ${rank.ageGroup}`;
    const card = cards.get(key);
    if (card) card.push(rank);
    else cards.set(key, [rank]);
  }
  return [...cards];
}
