import type { OwnTime } from '@swimtrack/api/own-times';
import { isRelay } from '@swimtrack/core/event';
import { dayOfResult, type MeetDay } from '@swimtrack/core/meet-day/meet-day';
import { swimWrites } from '@/resources/meet-days';
import type { DaySwim } from '@/resources/meet-program';
import { deleteTime, editTime, saveTimes } from '@/resources/own-times';

export type Outcome = { timeCs: number | null; dq: boolean };

export const canBeTyped = ({ date }: DaySwim, { firstDay }: MeetDay, today: string): boolean =>
  (date ?? firstDay) <= today;

/** The own time that a result becomes. It has the swim's id, so two people who type it make one time. */
export const ownTimeOf = ({ swim, date }: DaySwim, meet: MeetDay, outcome: Outcome, today: string) => ({
  id: swim.id,
  event: swim.event,
  course: meet.course,
  round: swim.round ?? undefined,
  meetStartDate: meet.firstDay,
  date: dayOfResult(meet, date, today),
  meetName: meet.name,
  ...outcome,
});

/** `typed` is the own time that already stands for the swim, if any. */
export async function saveResult(
  item: DaySwim,
  meet: MeetDay,
  outcome: Outcome,
  today: string,
  typed?: OwnTime,
) {
  const { swim } = item;
  if (isRelay(swim.event))
    return swimWrites.edit(swim, { relayCs: outcome.timeCs, outcome: outcome.dq ? 'relay-dq' : null });
  await (typed
    ? editTime(typed, { ...typed, ...outcome })
    : saveTimes(swim.swimmerId, [ownTimeOf(item, meet, outcome, today)]));
  await swimWrites.edit(swim, { outcome: null });
}

export const clearResult = ({ swim }: DaySwim, typed?: OwnTime) =>
  typed ? deleteTime(typed) : swimWrites.edit(swim, { relayCs: null, outcome: null });
