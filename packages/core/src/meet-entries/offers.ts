import { bandIncludes, bandName, type AgeBand } from '../age-group.ts';
import { eventName, pairedEvent } from '../event.ts';
import { eventAtMeet } from '../season-planning/meet-cuts.ts';
import { courseOf, type TargetMeet } from '../season-planning/meet.ts';
import { doubtLine, verdictLine } from '../season-planning/reason.ts';
import {
  ageAtMeet,
  isMet,
  sourceDoubts,
  verdictOf,
  verdictsOf,
  type Verdict,
} from '../season-planning/verdict.ts';
import { fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import { meetsCut } from '../standards/cuts.ts';
import type { Publication } from '../standards/publication.ts';
import { remember } from '../standards/remember.ts';
import { isInWindow } from '../standards/window.ts';
import type { Standing } from '../swim.ts';
import type { EventFile } from './event-file.ts';
import { individualEventsFor, isAway, type AwayDays, type HostEvent } from './schedule.ts';

/** One individual event that a meet has for a swimmer, with the time that they would be entered on. */
export interface Offer<S extends CutSwim = CutSwim> {
  /** As the meet's own course names it. */
  event: string;
  /** Null for a meet without an event file. */
  host: HostEvent | null;
  /** The host's other events of this stroke and distance that the swimmer could be in instead. */
  others?: HostEvent[];
  /** Null for an event with no cut. */
  verdict: Verdict<S> | null;
  swim: Standing<S> | null;
  /** That swim's time as the meet takes it. */
  timeCs: number | null;
  isTooFast: boolean;
  /** False when the swimmer may be too old for the event, as their birthday is not known. */
  isAgeSure: boolean;
}

const withCut = <S extends CutSwim>(verdict: Verdict<S>, host: HostEvent | null, isAgeSure: boolean) => ({
  event: verdict.event,
  host,
  verdict,
  swim: verdict.swim,
  timeCs: verdict.timeCs,
  isTooFast: verdict.status === 'too-fast',
  isAgeSure,
});

/** The entry time is the best inside the window, from the first accepted course that has one. */
function withoutCut<S extends CutSwim>(
  meet: TargetMeet,
  swims: readonly S[],
  host: HostEvent,
  isAgeSure: boolean,
): Offer<S> {
  const bestIn = (course: S['course']) => {
    const raced = course === courseOf(meet) ? host.event : pairedEvent(host.event, course);
    return fastestFirst(swims, raced, course).find(({ date }) => isInWindow(date, meet.window));
  };
  const barring = host.times
    .map(({ course, ceilingCs }) => ({ best: bestIn(course), ceilingCs }))
    .find(({ best, ceilingCs }) => best && meetsCut(best.timeCs, ceilingCs ?? 0))?.best;
  const swim = barring ?? meet.courses.map(bestIn).find(Boolean) ?? null;
  return {
    event: eventAtMeet(meet, host.event),
    host,
    verdict: null,
    swim,
    timeCs: swim?.timeCs ?? null,
    isTooFast: barring !== undefined,
    isAgeSure,
  };
}

const tablesByBand = remember<Publication, Map<string, Publication>>(() => new Map());

/** The meet with one age group's cuts alone, since a verdict otherwise takes the narrowest group's. */
function forBand(meet: TargetMeet, band: AgeBand): TargetMeet {
  const [tables, name] = [tablesByBand(meet.publication), bandName(band)];
  const publication = tables.get(name) ?? {
    ...meet.publication,
    sets: meet.publication.sets.filter((set) => bandName(set) === name),
  };
  tables.set(name, publication);
  return { ...meet, publication };
}

/**
 * A swimmer's events at a meet: the event file's in the order swum, or else those that have a cut. `chosen` has
 * the numbers of those that the coach prefers, where two of one stroke and distance fit.
 */
export function offersOf<S extends CutSwim>(
  meet: TargetMeet,
  file: EventFile | null,
  swimmer: Competitor<S>,
  chosen: readonly string[] = [],
): Offer<S>[] {
  if (!file) return verdictsOf(meet, swimmer).map((verdict) => withCut(verdict, null, true));
  const age = ageAtMeet(meet, swimmer);
  return individualEventsFor(file, swimmer.sex, age?.min ?? null, chosen).map(({ host, others }) => {
    const isAgeSure = !age || bandIncludes(host, age.max);
    const hasCut = host.times.some(({ cutCs }) => cutCs !== null);
    const verdict = hasCut
      ? verdictOf(others.length > 0 ? forBand(meet, host) : meet, swimmer, host.event)
      : null;
    const offer = verdict
      ? withCut(verdict, host, isAgeSure)
      : withoutCut(meet, swimmer.swims, host, isAgeSure);
    return others.length > 0 ? { ...offer, others } : offer;
  });
}

/** The event has a cut, and the swimmer has not met it. */
export const lacksCut = ({ verdict }: Offer): boolean => verdict !== null && !isMet(verdict);

/** Why a swimmer may not be entered in an event, whatever else they swim, or null. */
export function entryProblem(
  name: string,
  event: string,
  offer: Offer | undefined,
  away: AwayDays,
): string | null {
  if (!offer) return `This meet has no ${eventName(event)} for ${name}'s age.`;
  if (offer.isTooFast) return `${name} is too fast for the ${eventName(event)} at this meet.`;
  return isAway(away, offer.host) ? `${name} is away for the ${eventName(event)}.` : null;
}

/** Where a swimmer stands in an event, in a few words. */
export function standingLine({ verdict, isTooFast, isAgeSure, swim }: Offer): string {
  if (verdict) return verdictLine(verdict);
  const doubts = doubtLine({ doubts: sourceDoubts(swim).concat(isAgeSure ? [] : 'age-unknown') });
  return (isTooFast ? 'Too fast' : 'No cut needed') + (doubts && ` (${doubts})`);
}
