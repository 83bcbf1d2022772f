import { compareEvents, distanceOf, eventName, strokeOf } from '@swimtrack/core/event';
import type { Member } from './members';

export const eventsOf = (members: readonly Member[]): string[] =>
  [...new Set(members.flatMap(({ verdicts }) => [...verdicts.keys()]))].sort(compareEvents);

/** A phone shows one group of about three events at a time, so that the grid never scrolls sideways. */
export const groupOf = (event: string): string =>
  strokeOf(event) === 'FR' && distanceOf(event) > 200 ? 'Distance' : eventName(event).replace(/^\d+ /, '');
