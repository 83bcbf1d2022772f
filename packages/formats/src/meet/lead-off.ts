import type { Course, Stroke } from '@swimtrack/core/event';
import type { Round, Split } from '@swimtrack/core/swim';
import type { Entrant } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { soundSplits } from './splits.ts';
import { tooFast } from './times.ts';

/** A relay that finished and stands. No format says which leg a DQ fell on, so a DQ'd relay gives no lead-off. */
export interface Relay {
  legDistance: number;
  legCount: number;
  /** Null for a novelty relay. */
  firstStroke: Stroke | null;
  isMixedEvent: boolean;
  course: Course;
  date: string;
  round: Round | null;
  eventNumber?: string;
  timeCs: number;
  /** From the start of the relay. */
  splits: Split[];
}

/** Gives the first swimmer, who alone starts from the signal, their split as a swim. `legs[0]` swam first. */
export function addLeadOff(
  relay: Relay,
  legs: (Pick<Entrant, 'sex' | 'swims'> | undefined)[],
  context: ReadContext,
): void {
  context.skip('relay result');
  const { legDistance, legCount, firstStroke, course, date, round } = relay;
  const [first] = legs;
  if (!first || !firstStroke) return;
  if (relay.isMixedEvent || legs.some((leg) => leg && leg.sex !== first.sex)) return;
  const splits = soundSplits(relay.splits, legDistance * legCount, relay.timeCs) ?? [];
  const timeCs = splits.find(({ distance }) => distance === legDistance)?.timeCs;
  const event = `${legDistance} ${firstStroke}`;
  if (!timeCs || tooFast(event, course, timeCs)) return;
  first.swims.push({
    event,
    course,
    timeCs,
    dq: false,
    date,
    round,
    eventNumber: relay.eventNumber,
    leadOff: true,
    place: null,
    splits: soundSplits(splits, legDistance, timeCs),
  });
}
