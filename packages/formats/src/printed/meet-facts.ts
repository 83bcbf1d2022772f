import { COURSES, distanceOf, isRelay, type Course } from '@swimtrack/core/event';
import type { EventName } from '@swimtrack/core/printed/event-heading';
import type { Quote } from '@swimtrack/core/printed/line';
import type { Sex } from '@swimtrack/core/sex';
import type { ReadContext } from '../read-context.ts';

export const sexOf = ({ sex }: EventName): Sex | null => (sex === 'X' ? null : sex);

const hasLengthOf25 = ({ event }: EventName) =>
  event !== null && (event === '100 IM' || distanceOf(event) / (isRelay(event) ? 4 : 1) === 25);

/**
 * The course of a meet, for its events that name none: that of the others, or short metres where "meters" is
 * all that is said and some event could not be swum in a long pool.
 */
export function courseOfMeet(events: readonly EventName[], context: ReadContext): Course | null {
  const named = events.find(({ course }) => course)?.course;
  const isShortMetres = events.some((event) => event.inMetres && hasLengthOf25(event));
  return named ?? (isShortMetres ? 'SCM' : (context.options.course ?? null));
}

export const possibleCourses = (events: readonly EventName[]): Course[] =>
  COURSES.filter((course) => course !== 'SCY' || !events.some(({ inMetres }) => inMetres));

export const leaveUnread = ({ page, text }: Quote, reason: string, context: ReadContext): void =>
  context.leaveUnread({ page, text, reason });

/** Keeps the order in which the groups first appear. */
export const groupsOf = <Item>(items: readonly Item[], keyOf: (item: Item) => string) =>
  [...Map.groupBy(items, keyOf).values()] as [Item, ...Item[]][];
