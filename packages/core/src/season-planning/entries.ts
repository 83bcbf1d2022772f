import { compareEvents } from '../event.ts';
import type { CutSwim } from '../standards/competitor.ts';
import { isInWindow } from '../standards/judge.ts';
import type { TargetMeet } from './meet.ts';
import { isMet, type Qualification } from './qualification.ts';

/** Individual events per swimmer. */
export const EVENT_LIMIT = { usual: 6, most: 18 };

type Standing = Qualification<CutSwim & { unofficial?: boolean }>;

/** How far the time that counts is over its cut, as a share of the cut: below zero is under it. */
export const marginOf = ({ counting, cut }: Qualification): number =>
  counting ? (counting.timeCs - cut.timeCs) / cut.timeCs : Infinity;

/** A time that can be proved comes before one that cannot. */
const tierOf = (standing: Standing) =>
  !isMet(standing) ? 2 : standing.swim?.unofficial || standing.status !== 'qualified' ? 1 : 0;

const strongestFirst = (a: Standing, b: Standing) => tierOf(a) - tierOf(b) || marginOf(a) - marginOf(b) || 0;

/**
 * Fills a swimmer's free places with the events in which they are furthest under the cut. Events already
 * entered stay, unless they are barred, no longer offered or over the limit. Bonus rules differ from meet to
 * meet, so bonus events are left to the coach.
 */
export function pickEvents(
  standings: readonly Standing[],
  entered: readonly string[],
  limit: number,
): string[] {
  const ranked = standings.filter(({ status }) => status !== 'too-fast').sort(strongestFirst);
  const kept = ranked.filter(({ event }) => entered.includes(event));
  const added = ranked.filter((standing) => isMet(standing) && !kept.includes(standing));
  return [...kept, ...added]
    .slice(0, limit)
    .map(({ event }) => event)
    .sort(compareEvents);
}

/** Only adding is refused, so that a swimmer who is over a lowered limit can be brought back under it. */
export const fitsLimit = (events: readonly string[], before: readonly string[], limit: number): boolean =>
  events.length <= limit || events.every((event) => before.includes(event));

/** The swims that may make up a relay's entry time. */
export const swimsInWindow = <S extends CutSwim>({ window }: TargetMeet, swims: readonly S[]): S[] =>
  swims.filter(({ date }) => isInWindow(date, window));
