import type { Course } from '@swimtrack/core/event';
import { fastestPlausibleCs } from '@swimtrack/core/plausible-time';
import { formatTime, MAX_TIME_CS } from '@swimtrack/core/time';
import type { EntrantSwim } from '../batch.ts';
import { ask } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';

export const tooFast = (event: string, course: Course, timeCs: number): string | null =>
  timeCs < fastestPlausibleCs(event, course)
    ? `${formatTime(timeCs)} is impossibly fast for the ${event} ${course}`
    : null;

/** Refuses the file, unless the operator has asked to go on without such times. */
export function impossibleTime(fault: string, place: string, context: ReadContext): void {
  if (!context.options.skipImpossible) {
    throw new ReadError(`${fault}. Correct it, or leave such times out`, place, ask('skipImpossible'));
  }
  context.skip('impossible time');
  context.note(`${place}: ${fault}.`);
}

/** Whether a swim can be kept. A DQ always can, and loses a time that makes no sense. */
export function admitSwim(swim: EntrantSwim, at: { place: string }, context: ReadContext): boolean {
  const timeCs = swim.timeCs ?? 0;
  const fault = tooFast(swim.event, swim.course, timeCs);
  if (!fault && timeCs <= MAX_TIME_CS) return true;
  if (swim.dq) swim.timeCs = null;
  else if (timeCs === 0) context.skip('no time');
  else if (fault) impossibleTime(fault, at.place, context);
  else context.skip('time of an hour or more');
  return swim.dq;
}
