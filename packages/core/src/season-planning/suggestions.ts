import { bandIncludes, type AgeBand } from '../age-group.ts';
import type { Competitor } from '../standards/competitor.ts';
import { newestEditions } from '../standards/editions.ts';
import type { PublicationFacts } from '../standards/publication.ts';
import type { TargetMeet } from './meet.ts';
import { isMet, qualifications, type Qualification } from './qualification.ts';
import { isWithinReach, shareToDrop } from './reach.ts';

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
const NOT_CLUB_MEETS = /^(ncaa|naia|sectionals-maximum)/;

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
export const isNearMiss = ({ status, counting, cut }: Qualification): boolean =>
  (status === 'not-yet' || status === 'bonus' || status === 'too-old') &&
  counting !== null &&
  isWithinReach(counting.timeCs, cut.timeCs);

export interface Suggestion {
  meet: TargetMeet;
  met: number;
  near: number;
}

/** Further off than this in every event, a meet is no use as a target yet. */
const WORTH_CHASING = 0.08;

/** The meets at a swimmer's level: those with cuts to chase first, then the nearest to home. */
export function suggestMeets(meets: readonly TargetMeet[], swimmer: Competitor, home: Home): Suggestion[] {
  const placeOf = ({ meet }: Suggestion) => distanceFromHome(meet.publication, home) ?? 3;
  return meets
    .flatMap((meet) => {
      const events = qualifications(meet, swimmer).filter(({ status }) => status !== 'too-fast');
      const inRange = events.some(
        ({ swim, cut }) => swim && shareToDrop(swim.timeCs, cut.timeCs) <= WORTH_CHASING,
      );
      return inRange
        ? [{ meet, met: events.filter(isMet).length, near: events.filter(isNearMiss).length }]
        : [];
    })
    .sort(
      (a, b) =>
        Number(b.near > 0) - Number(a.near > 0) ||
        placeOf(a) - placeOf(b) ||
        b.near - a.near ||
        b.met - a.met,
    );
}
