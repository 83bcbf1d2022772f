import { strokeOf } from '../event.ts';
import { SEXES } from '../sex.ts';
import { listLineups, lockedChoice, rankChoices } from './lineups.ts';
import {
  fitsRelay,
  legEvents,
  LEGS,
  withLock,
  type Relay,
  type RelayLeg,
  type RelayLock,
  type RelayRace,
  type RelaySwimmer,
} from './relay.ts';
import { searchRelays } from './search.ts';

export interface RelayRequest extends RelayRace {
  /** 1 for the A relay alone, 3 for A, B and C. */
  count: 1 | 2 | 3;
  /** With a cut, the aim is the most relays at or under it. Then come the most relays, and the fastest A, B and C. */
  cutCs?: number;
  /** A lock is passed over when its swimmer is left out, does not fit the relay or has no time for the leg. */
  locks?: readonly RelayLock[];
  leftOut?: readonly string[];
}

function lockedLegs<S extends RelaySwimmer>(eligible: S[], { event, count, locks = [] }: RelayRequest) {
  const events = legEvents(event);
  return locks.reduce<RelayLock[]>(withLock, []).flatMap((lock) => {
    const swimmer = eligible.find(({ id }) => id === lock.swimmerId);
    const legEvent = events[lock.leg] ?? '';
    const timeCs = swimmer?.times[legEvent];
    if (!swimmer || timeCs === undefined || lock.relay >= count) return [];
    return [{ ...lock, held: { swimmer, event: legEvent, timeCs, locked: true } }];
  });
}

/** The custom in a free relay: the fastest anchors, the second fastest leads off, the slowest goes third. */
const FREE_LEGS_BY_SPEED = [3, 0, 1, 2];

function inFreeRelayOrder<S extends RelaySwimmer>(legs: RelayLeg<S>[]) {
  const bySpeed = legs.filter(({ locked }) => !locked).sort((a, b) => a.timeCs - b.timeCs);
  const places = FREE_LEGS_BY_SPEED.filter((place) => !legs[place]?.locked);
  return legs.map((leg, place) => bySpeed[places.indexOf(place)] ?? leg);
}

/** No more relays than this can swim: any choice of legs needs a different swimmer for each, in every relay. */
function mostRelays(eligible: RelaySwimmer[], { event, sex, count }: RelayRequest): number {
  const legChoices = legEvents(event).reduce<string[][]>(
    (choices, leg) => [...choices, [leg], ...choices.map((legs) => [...legs, leg])],
    [],
  );
  const limits = legChoices.flatMap((legs) => {
    const able = eligible.filter(({ times }) => legs.some((leg) => times[leg] !== undefined));
    // The other sex takes at most two legs of a mixed relay.
    const ofEachSex = sex === 'X' && legs.length > 2 ? SEXES : [];
    return [
      able.length / legs.length,
      ...ofEachSex.map((each) => able.filter((swimmer) => swimmer.sex === each).length / (legs.length - 2)),
    ];
  });
  return Math.floor(Math.min(count, ...limits));
}

/** The exact optimum. Each relay is null where no four different swimmers can be assigned to it. */
export function buildRelays<S extends RelaySwimmer>(
  squad: readonly S[],
  request: RelayRequest,
): (Relay<S> | null)[] {
  const { event, sex, count, cutCs = 0 } = request;
  const leftOut = new Set(request.leftOut);
  const eligible = squad.filter((swimmer) => fitsRelay(swimmer, request) && !leftOut.has(swimmer.id));
  const locks = lockedLegs(eligible, request);
  const unlocked = eligible.filter((swimmer) => !locks.some(({ held }) => held.swimmer === swimmer));

  const groups =
    sex === 'X' ? SEXES.map((each) => unlocked.filter((swimmer) => swimmer.sex === each)) : [unlocked];
  const mostOfOneSex = LEGS / groups.length;
  const room = { legs: count * LEGS - locks.length, perSex: count * mostOfOneSex };
  const choices = rankChoices(groups, legEvents(event), room.perSex);
  const withoutLocks = { lineups: listLineups(choices, room, mostOfOneSex), hasLocks: false };

  const relays = Array.from({ length: count }, (_, relay) => {
    const own = locks.filter((lock) => lock.relay === relay);
    if (own.length === 0) return withoutLocks;
    const narrowed = choices.map((open, leg) => {
      const lock = own.find((each) => each.leg === leg);
      return lock ? [lockedChoice(lock.held)] : open;
    });
    return { lineups: listLineups(narrowed, room, mostOfOneSex), hasLocks: true };
  });

  return searchRelays(relays, room, cutCs, mostRelays(eligible, request)).map(({ legs, totalCs }) => {
    if (legs.length === 0) return null;
    return { legs: strokeOf(event) === 'FR-R' ? inFreeRelayOrder(legs) : legs, totalCs };
  });
}
