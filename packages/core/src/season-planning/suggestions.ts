import { bandIncludes, type AgeBand } from '../age-group.ts';
import { zoneOf } from '../lsc.ts';
import type { Competitor } from '../standards/competitor.ts';
import { newestEditions } from '../standards/editions.ts';
import type { PublicationFacts } from '../standards/publication.ts';
import type { TargetMeet } from './meet.ts';
import { isWithinReach, nearness } from './reach.ts';
import { isMet, verdictsOf, type Verdict } from './verdict.ts';

export interface Home {
  lsc: string | null;
  zone: string | null;
}

/** 0 for the swimmer's LSC, 1 for their zone, 2 for the whole country, null for somewhere else. */
export function distanceFromHome({ lsc, zone }: Home, home: Home): number | null {
  if (lsc) return lsc === home.lsc ? 0 : null;
  if (zone) return zone === (home.zone ?? zoneOf(home.lsc)) ? 1 : null;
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

const isInSight = (swim: Verdict['swim'] | undefined, cutCs = 0) =>
  Boolean(swim && nearness(swim.timeCs, cutCs) > 0);

/** The cut is met, or near enough to aim for. A swim outside the window shows the swimmer's level too. */
export const isWorthChasing = ({ status, swim, cut, outside }: Verdict): boolean =>
  status !== 'too-fast' && (isInSight(swim, cut.timeCs) || isInSight(outside?.swim, outside?.cut.timeCs));

/** A meet with the verdict on each event that it has for a swimmer. */
export interface MeetStanding<M extends TargetMeet = TargetMeet> {
  meet: M;
  events: Verdict[];
}

/**
 * The meets at a swimmer's level: their own LSC's, then current editions, then those with cuts to chase.
 * Last come their LSC's other meets, which is all that a swimmer with no times gets.
 */
export function suggestMeets(meets: readonly TargetMeet[], swimmer: Competitor, home: Home): MeetStanding[] {
  return meets
    .flatMap((meet) => {
      const events = verdictsOf(meet, swimmer);
      const distance = distanceFromHome(meet.publication, home) ?? 3;
      const isAtLevel = events.some(isWorthChasing);
      if (!isAtLevel && (distance > 0 || events.every(({ status }) => status === 'too-fast'))) return [];
      const [met, near] = [events.filter(isMet).length, events.filter(isNearMiss).length];
      const rank = [!isAtLevel, distance > 0, meet.isPastEdition, near === 0, distance].map(Number).join();
      return { meet, events, met, near, rank };
    })
    .sort((a, b) => a.rank.localeCompare(b.rank) || b.near - a.near || b.met - a.met)
    .map(({ meet, events }) => ({ meet, events }));
}
