import { distanceOf, eventName, isRelay, type Course } from './event.ts';
import { formatTime } from './time.ts';

const METRES_PER_YARD = 0.9144;

/**
 * A floor that no swimmer comes near, for catching slips of a keyboard or a touch pad. It follows the pace of
 * freestyle records, which slows with distance, and lies a tenth or more below them: 100 yards in 33.03.
 */
export function fastestPlausibleCs(event: string, course: Course): number {
  const legs = isRelay(event) ? 4 : 1;
  const metres = (distanceOf(event) / legs) * (course === 'SCY' ? METRES_PER_YARD : 1);
  return legs * Math.floor(23 * metres ** 1.1);
}

/** Slower than any beginner: a 50 in 3:20. */
export const slowestPlausibleCs = (event: string): number => distanceOf(event) * 400;

/** Why a time cannot be meant for an event, or null. Catches a lost minute or a wrong distance. */
export function timeProblem(event: string, course: Course, timeCs: number): string | null {
  const isTooSlow = timeCs > slowestPlausibleCs(event);
  const fault = timeCs < fastestPlausibleCs(event, course) ? 'fast' : isTooSlow ? 'slow' : null;
  return fault && `${formatTime(timeCs)} is too ${fault} for a ${eventName(event)}`;
}
