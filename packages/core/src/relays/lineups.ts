import { LEGS, type RelayLeg, type RelaySwimmer } from './relay.ts';
import {
  keyOfSet,
  NOBODY,
  overlap,
  setOf,
  union,
  unionFits,
  WORD,
  type Room,
  type SwimmerSet,
} from './swimmer-set.ts';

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

/** For each leg, the group's fastest `depth`. Their bits are numbered from `firstBit`. */
function rankGroup<S extends RelaySwimmer>(group: S[], events: string[], depth: number, firstBit: number) {
  const sets = new Map<S, SwimmerSet>();
  return events.map((event) => {
    const legs: RelayLeg<S>[] = [];
    for (const swimmer of group) {
      const timeCs = swimmer.times[event];
      if (timeCs !== undefined) legs.push({ swimmer, event, timeCs, locked: false });
    }
    legs.sort((a, b) => a.timeCs - b.timeCs);
    let implied = NOBODY;
    return legs.slice(0, depth).map((leg, rank): Choice<S> => {
      const self = sets.get(leg.swimmer) ?? setOf(firstBit + sets.size);
      sets.set(leg.swimmer, self);
      implied = union(implied, self);
      return { leg, rank, self, implied };
    });
  });
}

/** The choices for each leg, from one group or from one for each sex. */
export function rankChoices<S extends RelaySwimmer>(groups: S[][], events: string[], depth: number) {
  const ranked = groups.map((group, index) => rankGroup(group, events, depth, index * WORD));
  return events.map((_, leg) => ranked.flatMap((choicesByLeg) => choicesByLeg[leg] ?? []));
}

export const lockedChoice = <S extends RelaySwimmer>(leg: RelayLeg<S>): Choice<S> => ({
  leg,
  rank: 0,
  self: NOBODY,
  implied: NOBODY,
});

const NO_LINEUP: Lineup<never> = {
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
  room: Room,
  mostOfOneSex: number,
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
      if (overlap(partial.swimmers, self) || !unionFits(partial.implied, implied, room)) continue;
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
