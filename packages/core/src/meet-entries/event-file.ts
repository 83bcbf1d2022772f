import type { AgeBand } from '../age-group.ts';
import { daysBetween } from '../calendar.ts';
import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';

/** The most entries that one swimmer may have. Null is no limit. */
export interface EntryLimits {
  total: number | null;
  individual: number | null;
  relay: number | null;
}

/** What an entry time from one course must be. At least one of the two times is given. */
export interface EntryTimes {
  course: Course;
  /** As raced in that course: the long course time for a 1000 FR in yards is for 800 FR. */
  event: string;
  cutCs: number | null;
  /** The too-fast limit. */
  ceilingCs: number | null;
}

/** One age group of an event. */
export interface MeetEvent extends AgeBand {
  /** As printed, such as "4" or "12A". */
  number: string;
  sex: EventSex;
  /** In the meet's own course. Null for diving, or a race that is none of the usual strokes. */
  event: string | null;
  isRelay: boolean;
  hasPrelims: boolean;
  feeCents: number | null;
  /** A session's `number`. Null in an .hyv, as are `order` and `day`. */
  session: string | null;
  /** The place in its session. Age groups that swim together share one. */
  order: number | null;
  /** 1 is the meet's first day. */
  day: number | null;
  times: EntryTimes[];
}

export interface MeetSession {
  /** Such as "1" or "1A". Numbers skip where a finals session has no event of its own. */
  number: string;
  day: number | null;
  /** HH:MM on the 24-hour clock. */
  startsAt: string | null;
  limits: EntryLimits;
}

/** The facts whose place in the file is inferred, as its maker publishes no description of it. */
export const GUESSED_FACTS = [
  'courses',
  'entryDeadline',
  'timesSince',
  'limits',
  'sessionLimits',
  'surcharges',
  'altitudeFeet',
  /** Which course each column of cuts is for, in the .hyv of a short course metres meet. */
  'cutCourses',
] as const;
export type GuessedFact = (typeof GUESSED_FACTS)[number];

/** A meet as its host set it up in Hy-Tek's Meet Manager. What the file does not hold is null. */
export interface EventFile {
  type: 'ev3' | 'hyv';
  name: string;
  venue: string | null;
  city: string | null;
  state: string | null;
  lsc: string | null;
  startDate: string;
  endDate: string | null;
  /** The day on which ages are taken. */
  ageUpDate: string | null;
  entryDeadline: string | null;
  /** The earliest day of a swim that can be an entry time. */
  timesSince: string | null;
  course: Course;
  /** Accepted for entry times, the meet's own first. */
  courses: Course[];
  altitudeFeet: number | null;
  limits: EntryLimits;
  /** Charged once for each team or swimmer, on top of the events' fees. */
  surcharges: { teamCents: number | null; swimmerCents: number | null; facilityCents: number | null };
  /** In the order swum. */
  sessions: MeetSession[];
  /** In the order swum, where the file has sessions. */
  events: MeetEvent[];
  /** The facts with a value that a coach should confirm against the meet announcement. */
  guessed: GuessedFact[];
  /** Sentences on what looks wrong in the file, such as a deadline left from last year's meet. */
  warnings: string[];
}

const STALE_DEADLINE_DAYS = 180;

/** Hosts copy last year's meet, and may leave its deadline in. */
export function isDoubtfulDeadline({
  entryDeadline,
  startDate,
}: Pick<EventFile, 'entryDeadline' | 'startDate'>) {
  const lead = entryDeadline ? daysBetween(entryDeadline, startDate) : 0;
  return lead < 0 || lead > STALE_DEADLINE_DAYS;
}
