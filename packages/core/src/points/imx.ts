import { compareDates } from '../calendar.ts';
import { pairedEvent, type Course } from '../event.ts';
import { seasonOf } from '../season.ts';
import type { Sex } from '../sex.ts';
import { bestSwim, stands, type Standing } from '../swim.ts';
import type { PointsRow } from './row.ts';
import { pointsFor } from './scale.ts';
import type { AgedSwim } from './score-swim.ts';
import type { PointsTables } from './tables.ts';

export const IM_PROGRAMS = ['IMX', 'IMR'] as const;
export type ImProgram = (typeof IM_PROGRAMS)[number];

export const IMX_COURSES = ['SCY', 'LCM'] as const;
export type ImxCourse = (typeof IMX_COURSES)[number];

export const IMX_MAX_AGE = 18;

/** A score belongs to one course and one single age. */
export interface ImxScope {
  program: ImProgram;
  course: ImxCourse;
  sex: Sex;
  age: number;
}

const YARDS_EVENTS = [
  {
    ageMax: 10,
    IMX: ['200 FR', '100 BK', '100 BR', '100 FL', '200 IM'],
    IMR: ['100 FR', '50 BK', '50 BR', '50 FL', '100 IM'],
  },
  {
    ageMax: 12,
    IMX: ['500 FR', '100 BK', '100 BR', '100 FL', '200 IM'],
    IMR: ['200 FR', '50 BK', '50 BR', '50 FL', '100 IM'],
  },
  {
    ageMax: IMX_MAX_AGE,
    IMX: ['500 FR', '200 BK', '200 BR', '200 FL', '200 IM', '400 IM'],
    IMR: ['200 FR', '100 BK', '100 BR', '100 FL', '200 IM'],
  },
];

/** None past the age of 18. */
export function imxEvents({ program, course, age }: Omit<ImxScope, 'sex'>): string[] {
  const events = YARDS_EVENTS.find(({ ageMax }) => age <= ageMax)?.[program] ?? [];
  return events.map((event) =>
    course === 'LCM' && event === '100 IM' ? '200 IM' : pairedEvent(event, course),
  );
}

export interface ImxEventScore {
  event: string;
  scale: PointsRow | undefined;
  timeCs: number | null;
  points: number | null;
}

export interface ImxScore<Scored extends ImxEventScore = ImxEventScore> {
  events: Scored[];
  /** Of the events that have points, whether or not that is all of them. */
  subtotal: number;
  /** Null while incomplete. */
  total: number | null;
  missing: string[];
}

export function scoreImxTimes(
  tables: PointsTables,
  scope: ImxScope,
  timeOf: (event: string) => number | null | undefined,
): ImxScore {
  const events = imxEvents(scope).map((event) => {
    const scale = tables.imx({ event, course: scope.course, sex: scope.sex }, scope.age);
    const timeCs = timeOf(event) ?? null;
    return { event, scale, timeCs, points: scale && timeCs !== null ? pointsFor(scale, timeCs) : null };
  });
  const subtotal = events.reduce((sum, { points }) => sum + (points ?? 0), 0);
  const missing = events.filter(({ points }) => points === null).map(({ event }) => event);
  return { events, subtotal, total: events.length > 0 && missing.length === 0 ? subtotal : null, missing };
}

/** From the best swim of each event that was made in that season and at that age. */
export function scoreImxSwims<S extends AgedSwim>(
  tables: PointsTables,
  scope: ImxScope & { season: string },
  swims: readonly S[],
): ImxScore<ImxEventScore & { swim: Standing<S> | undefined }> {
  const counted = swims.filter(({ age, date }) => age === scope.age && seasonOf(date) === scope.season);
  const bestOf = (event: string) => bestSwim(counted, event, scope.course);
  const score = scoreImxTimes(tables, scope, (event) => bestOf(event)?.timeCs);
  return { ...score, events: score.events.map((scored) => ({ ...scored, swim: bestOf(scored.event) })) };
}

export interface ImxPeriod {
  season: string;
  course: ImxCourse;
  age: number;
}

const isImxCourse = (course: Course): course is ImxCourse => course !== 'SCM';

/** Each season, course and age in which the swimmer raced, the most recently raced first. */
export function imxPeriods(swims: readonly AgedSwim[]): ImxPeriod[] {
  const periods = new Map<string, ImxPeriod>();
  for (const { date, course, age } of swims.filter(stands).sort((a, b) => compareDates(b.date, a.date))) {
    if (age === null || age > IMX_MAX_AGE || !isImxCourse(course)) continue;
    const season = seasonOf(date);
    periods.set(season + course + age, { season, course, age });
  }
  return [...periods.values()];
}
