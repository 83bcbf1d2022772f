import { bandIncludes, type AgeBand } from '../age-group.ts';
import { yearOf } from '../calendar.ts';
import type { Competitor } from '../standards/competitor.ts';
import { lastYearOf, newestEditions } from '../standards/editions.ts';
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
export const isNearMiss = ({ status, counting, cut }: Qualification): boolean =>
  (status === 'not-yet' || status === 'bonus' || status === 'too-old') &&
  counting !== null &&
  isWithinReach(counting.timeCs, cut.timeCs);

export interface Suggestion {
  meet: TargetMeet;
  met: number;
  near: number;
  /** The newest edition known is of an earlier year, so its times are a guide to the next. */
  isPast: boolean;
}

/** Further off than this in every event, a meet is no use as a target yet. */
const WORTH_CHASING = 0.08;

/** The meets at a swimmer's level: their own LSC's, then current editions, then those with cuts to chase. */
export function suggestMeets(
  meets: readonly TargetMeet[],
  swimmer: Competitor,
  home: Home,
  today: string,
): Suggestion[] {
  const rankOf = ({ meet, isPast, near }: Suggestion) => {
    const distance = distanceFromHome(meet.publication, home) ?? 3;
    return [distance > 0, isPast, near === 0, distance].map(Number).join();
  };
  return meets
    .flatMap((meet) => {
      const events = qualifications(meet, swimmer).filter(({ status }) => status !== 'too-fast');
      if (!events.some(({ swim, cut }) => swim && shareToDrop(swim.timeCs, cut.timeCs) <= WORTH_CHASING))
        return [];
      const isPast = (lastYearOf(meet.publication) ?? Infinity) < yearOf(today);
      return { meet, isPast, met: events.filter(isMet).length, near: events.filter(isNearMiss).length };
    })
    .sort((a, b) => rankOf(a).localeCompare(rankOf(b)) || b.near - a.near || b.met - a.met);
}
