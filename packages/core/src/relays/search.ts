import type { Lineup } from './lineups.ts';
import type { RelaySwimmer } from './relay.ts';
import { NOBODY, overlap, union, unionFits, type Room, type SwimmerSet } from './swimmer-set.ts';

/** One of the A, B and C relays. */
export interface RelayOptions<S extends RelaySwimmer> {
  /** Fastest first. */
  lineups: Lineup<S>[];
  hasLocks: boolean;
}

const canSwim = <S extends RelaySwimmer>({ lineups }: RelayOptions<S>) => Boolean(lineups[0]?.legs.length);

function isFaster<S extends RelaySwimmer>(plan: Lineup<S>[], other: Lineup<S>[]) {
  for (const [index, { totalCs }] of plan.entries()) {
    const otherCs = other[index]?.totalCs ?? Infinity;
    if (totalCs !== otherCs) return totalCs < otherCs;
  }
  return false;
}

/**
 * One lineup for each relay: as many as can be at or under the cut, then as many as can swim at all, then the
 * fastest A, then B, then C.
 */
export function searchRelays<S extends RelaySwimmer>(
  relays: RelayOptions<S>[],
  room: Room,
  cutCs: number,
  mostRelays: number,
): Lineup<S>[] {
  function fastestPlan(
    [own, ...later]: RelayOptions<S>[],
    impliedSoFar: SwimmerSet,
    cutsNeeded: number,
    relaysNeeded: number,
  ): Lineup<S>[] | null {
    if (!own) return [];
    let best: Lineup<S>[] | null = null;
    for (const lineup of own.lineups) {
      const cutsLeft = cutsNeeded - (lineup.totalCs <= cutCs ? 1 : 0);
      // Two relays without locks could trade all their swimmers, so the later is never the faster.
      const floorCs = (other: RelayOptions<S>) => (own.hasLocks || other.hasLocks ? 0 : lineup.totalCs);
      const inReach = later.filter(
        (other) => Math.max(floorCs(other), other.lineups[0]?.totalCs ?? Infinity) <= cutCs,
      );
      const relaysLeft = relaysNeeded - (lineup.legs.length > 0 ? 1 : 0);
      if (relaysLeft > later.filter(canSwim).length) break;
      if (cutsLeft > inReach.length || lineup.totalCs > (best?.[0]?.totalCs ?? Infinity)) break;

      const implied = union(impliedSoFar, lineup.implied);
      const slowestCs = cutsLeft === later.length ? cutCs : Infinity;
      const remaining = later.map((relay) => {
        const fastestCs = floorCs(relay);
        const stillOpen = (other: Lineup<S>) =>
          other.totalCs >= fastestCs &&
          other.totalCs <= slowestCs &&
          !overlap(other.swimmers, lineup.swimmers) &&
          unionFits(other.implied, implied, room);
        return { ...relay, lineups: relay.lineups.filter(stillOpen) };
      });

      const rest = fastestPlan(remaining, implied, cutsLeft, relaysLeft);
      if (rest && (!best || isFaster([lineup, ...rest], best))) best = [lineup, ...rest];
    }
    return best;
  }

  for (let cutsNeeded = mostRelays; cutsNeeded >= 0; cutsNeeded--) {
    for (let relaysNeeded = mostRelays; relaysNeeded >= cutsNeeded; relaysNeeded--) {
      const plan = fastestPlan(relays, NOBODY, cutsNeeded, relaysNeeded);
      if (plan) return plan;
    }
  }
  return [];
}
