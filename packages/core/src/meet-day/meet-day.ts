import type { Course } from '../event.ts';
import type { Round } from '../swim.ts';

/** A meet that a family or squad is at, on all of its days. */
export interface MeetDay {
  name: string;
  firstDay: string;
  lastDay: string;
  course: Course;
}

export interface Heat {
  heat: number;
  /** From its start to the next heat's. */
  seconds: number;
  /** As printed. Times of day are HH:MM on the 24-hour clock, at the pool. */
  startsAt: string | null;
}

export interface SessionEvent {
  number: string;
  event: string;
  round: Round | null;
  /** The fastest heats of a timed final, which are swum in the finals session. */
  withFinals: boolean;
  heats: Heat[];
}

/** The running order of one session, with nobody's name in it. */
export interface Session {
  source: 'heatSheet' | 'timeline';
  title: string;
  /** Null where the sheet does not say which day it is for. */
  date: string | null;
  events: SessionEvent[];
  /** As the user gave it. */
  startsAt: string | null;
  /** The heat that the user last saw in the water, and when. */
  inWater: { eventNumber: string; heat: number; at: string } | null;
}

/** A swimmer's place in the program. */
export interface PlannedSwim {
  swimmerId: string;
  event: string;
  eventNumber: string | null;
  round: Round | null;
  heat: number | null;
  lane: number | null;
  /** 1 for the first alternate of a final. */
  alternate: number | null;
  /** A relay's leg, from 1. */
  leg: number | null;
  withFinals: boolean;
  date: string | null;
}

/** What is known of a swim once it is over. An individual result is not here: it is one of the swimmer's times. */
export interface SwimOutcome {
  outcome: 'scratched' | 'relay-dq' | null;
  relayCs: number | null;
}

/** Whether two rows are the same race. A psych sheet names no round, and stands for an event's first. */
export const isSameRound = (a: Round | null, b: Round | null): boolean => a === null || b === null || a === b;

export const isOn = ({ firstDay, lastDay }: MeetDay, date: string): boolean =>
  firstDay <= date && date <= lastDay;

/** The day to give a result: the swim's own, or else the day of the meet that is nearest to today. */
export const dayOfResult = ({ firstDay, lastDay }: MeetDay, date: string | null, today: string): string =>
  date && date <= today ? date : today < firstDay ? firstDay : today > lastDay ? lastDay : today;

/** A session of finals alone, in a meet that has prelims. Only its title tells it from one of timed finals. */
export const isFinalsSession = ({
  events,
  title,
}: {
  title: string;
  events: readonly { round: Round | null }[];
}): boolean =>
  events.every(({ round }) => round !== 'prelim') &&
  /\bfinals?\b/i.test(title) &&
  !/timed|prelim/i.test(title);

/** Starts a number that only stands for an event's place in a sheet that prints none. */
export const UNPRINTED = '#';

export const printedNumber = (eventNumber: string | null): string | null =>
  eventNumber?.startsWith(UNPRINTED) ? null : eventNumber;
