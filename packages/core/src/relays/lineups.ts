import { LEGS, type RelayLeg, type RelaySwimmer } from './relay.ts';
import { keyOfSet, NOBODY, overlap, setOf, sizeOfUnion, union, type SwimmerSet } from './swimmer-set.ts';

// What keeps the search small and still exact: nobody need swim a leg while someone faster at it (of the
// same sex, in a mixed relay) sits out, since swapping them makes no relay slower. So each choice implies
// that everyone ranked above it swims too, and those implied must fit in the legs that there are.

export interface Choice<S extends RelaySwimmer> {
  leg: RelayLeg<S>;
  rank: number;
  self: SwimmerSet;
  implied: SwimmerSet;
}

export interface Lineup<S extends RelaySwimmer> {
  legs: RelayLeg<S>[];
  totalCs: number;
  rankSum: number;
  swimmers: SwimmerSet;
  implied: SwimmerSet;
}

/** For each leg, the fastest `depth` of each group, of whom there are never more than 48. */
export function rankChoices<S extends RelaySwimmer>(groups: S[][], events: string[], depth: number) {
  const sets = new Map<S, SwimmerSet>();

  function fastestOf(group: S[], event: string): Choice<S>[] {
    const legs: RelayLeg<S>[] = [];
    for (const swimmer of group) {
      const timeCs = swimmer.times[event];
      if (timeCs !== undefined) legs.push({ swimmer, event, timeCs, locked: false });
    }
    legs.sort((a, b) => a.timeCs - b.timeCs);
    let implied = NOBODY;
    return legs.slice(0, depth).map((leg, rank) => {
      const self = sets.get(leg.swimmer) ?? setOf(sets.size);
      sets.set(leg.swimmer, self);
      implied = union(implied, self);
      return { leg, rank, self, implied };
    });
  }

  return events.map((event) => groups.flatMap((group) => fastestOf(group, event)));
}

export const lockedChoice = <S extends RelaySwimmer>(leg: RelayLeg<S>): Choice<S> => ({
  leg,
  rank: 0,
  self: NOBODY,
  implied: NOBODY,
});

export const NO_LINEUP: Lineup<never> = {
  legs: [],
  totalCs: Infinity,
  rankSum: 0,
  swimmers: NOBODY,
  implied: NOBODY,
};

const fasterFirst = <S extends RelaySwimmer>(a: Lineup<S>, b: Lineup<S>) =>
  a.totalCs - b.totalCs || a.rankSum - b.rankSum;

/** The best order of each four who are worth trying, fastest first, and last of all no relay. */
export function listLineups<S extends RelaySwimmer>(
  choicesByLeg: Choice<S>[][],
  { openLegs, mostOfOneSex }: { openLegs: number; mostOfOneSex: number },
): Lineup<S>[] {
  const bestOrders = new Map<string, Lineup<S>>();

  function extend(partial: Lineup<S>, females: number) {
    const { legs } = partial;
    if (Math.max(females, legs.length - females) > mostOfOneSex) return;
    if (legs.length === LEGS) {
      const key = keyOfSet(partial.swimmers);
      const best = bestOrders.get(key);
      if (!best || fasterFirst(partial, best) < 0) bestOrders.set(key, partial);
      return;
    }
    for (const { leg, rank, self, implied } of choicesByLeg[legs.length] ?? []) {
      if (overlap(partial.swimmers, self) || sizeOfUnion(partial.implied, implied) > openLegs) continue;
      const longer = {
        legs: [...legs, leg],
        totalCs: partial.totalCs + leg.timeCs,
        rankSum: partial.rankSum + rank,
        swimmers: union(partial.swimmers, self),
        implied: union(partial.implied, implied),
      };
      extend(longer, females + (leg.swimmer.sex === 'F' ? 1 : 0));
    }
  }

  extend({ ...NO_LINEUP, totalCs: 0 }, 0);
  return [...[...bestOrders.values()].sort(fasterFirst), NO_LINEUP];
}
