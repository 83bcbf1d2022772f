import { bandIncludes, type AgeBand } from '../age-group.ts';
import type { Competitor } from '../standards/competitor.ts';
import { newestEditions } from '../standards/editions.ts';
import type { PublicationFacts } from '../standards/publication.ts';
import type { TargetMeet } from './meet.ts';
import { isWithinReach, shareToDrop } from './reach.ts';
import { doubtsOfAll, isMet, verdictsOf, type Doubt, type Verdict } from './verdict.ts';

export interface Home {
  lsc: string | null;
  zone: string | null;
}

/** 0 for the swimmer's LSC, 1 for their zone, 2 for the whole country, null for somewhere else. */
export function distanceFromHome({ lsc, zone }: Home, home: Home): number | null {
  if (lsc) return lsc === home.lsc ? 0 : null;
  if (zone) return zone === home.zone ? 1 : null;
  return 2;
}

/** These series are no meet that a club swimmer can enter. */
const NOT_CLUB_MEETS = /^(ncaa|naia|nisca|sectionals-maximum)/;

/** The current meets that a swimmer of that place and age, or a year older, could enter. */
export const meetsOpenTo = <P extends PublicationFacts & { ageBands: readonly AgeBand[] }>(
  catalogue: readonly P[],
  home: Home,
  age: number | null,
): P[] =>
  newestEditions(catalogue).filter(
    (meet) =>
      meet.type !== 'motivational' &&
      !NOT_CLUB_MEETS.test(meet.series ?? '') &&
      distanceFromHome(meet, home) !== null &&
      (age === null || meet.ageBands.some((band) => bandIncludes(band, age) || bandIncludes(band, age + 1))),
  );

/** A swim that counts is a small drop from the qualifying time. */
export const isNearMiss = ({ status, timeCs, cut }: Verdict): boolean =>
  (status === 'not-yet' || status === 'bonus' || status === 'too-old') &&
  timeCs !== null &&
  isWithinReach(timeCs, cut.timeCs);

export interface Suggestion {
  meet: TargetMeet;
  met: number;
  near: number;
  doubts: Doubt[];
}

/** Further off than this in every event, a meet is no use as a target yet. */
const WORTH_CHASING = 0.08;

const isClose = (swim: Verdict['swim'] | undefined, cutCs = 0) =>
  Boolean(swim && shareToDrop(swim.timeCs, cutCs) <= WORTH_CHASING);

/** A swim outside the window shows the swimmer's level too. */
const isWorthChasing = ({ swim, cut, outside }: Verdict) =>
  isClose(swim, cut.timeCs) || isClose(outside?.swim, outside?.cut.timeCs);

/** The meets at a swimmer's level: their own LSC's, then current editions, then those with cuts to chase. */
export function suggestMeets(meets: readonly TargetMeet[], swimmer: Competitor, home: Home): Suggestion[] {
  const rankOf = ({ meet, near }: Suggestion) => {
    const distance = distanceFromHome(meet.publication, home) ?? 3;
    return [distance > 0, meet.isPastEdition, near === 0, distance].map(Number).join();
  };
  return meets
    .flatMap((meet) => {
      const events = verdictsOf(meet, swimmer).filter(({ status }) => status !== 'too-fast');
      if (!events.some(isWorthChasing)) return [];
      const [met, near] = [events.filter(isMet), events.filter(isNearMiss)];
      return { meet, met: met.length, near: near.length, doubts: doubtsOfAll(met.length > 0 ? met : events) };
    })
    .sort((a, b) => rankOf(a).localeCompare(rankOf(b)) || b.near - a.near || b.met - a.met);
}
