import { addDays } from '../calendar.ts';
import type { Standing, SwimResult } from '../swim.ts';

/** A cut is within reach when it takes a drop of this share of the time, or less. */
const REACH = 0.03;

/** The share of a time that must go to meet a cut. */
export const shareToDrop = (timeCs: number, cutCs: number): number => (timeCs - cutCs) / timeCs;

export const isWithinReach = (timeCs: number, cutCs: number): boolean => shareToDrop(timeCs, cutCs) <= REACH;

/** Further off than this, a cut is no use as a target yet. */
const WORTH_CHASING = 0.08;

/** From 0 for a cut that is too far off to chase, to 1 for one that is met. */
export const nearness = (timeCs: number, cutCs: number): number =>
  Math.max(0, Math.min(1, 1 - shareToDrop(timeCs, cutCs) / WORTH_CHASING));

const LATELY_DAYS = 183;

/**
 * How far the best has come down in six months, from the best before then or else the first swim since.
 * `swims` are of one event and course, fastest first. Null with no recent swim or nothing to compare it to.
 */
export function recentDropCs(swims: readonly Standing<SwimResult>[], today: string): number | null {
  const since = addDays(today, -LATELY_DAYS);
  const [best] = swims;
  if (!best || swims.length < 2 || swims.every((swim) => swim.date < since)) return null;
  const before =
    swims.find((swim) => swim.date < since) ??
    swims.reduce((first, swim) => (swim.date <= first.date ? swim : first));
  return before.timeCs - best.timeCs;
}
