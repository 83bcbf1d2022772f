import { yearOf } from '@swimtrack/core/calendar';
import { COURSES, distanceOf, strokeOf, STROKES, type Course } from '@swimtrack/core/event';
import { AGE_GROUP_NAMES, UNKNOWN_AGE } from '@swimtrack/core/ranking';
import { SEXES, type Sex } from '@swimtrack/core/sex';
import { sql } from 'kysely';

/** Swimmers are ranked against those on the same board. */
export interface Board {
  season: string;
  course: Course;
  sex: Sex;
  ageGroup: string;
  event: string;
}

// A board is stored as one number, which keeps its indexes small: one decimal digit a part, five for the
// distance, and the season in front. Ids sort in programme order. The order of these lists is thus part of the
// stored data.
const AGE_GROUPS = [...AGE_GROUP_NAMES, UNKNOWN_AGE];
const STROKE = 1e5;
const AGE_GROUP = 1e6;
const SEX = 1e7;
const COURSE = 1e8;
const SEASON = 1e9;

export const boardId = ({ season, course, sex, ageGroup, event }: Board): number =>
  yearOf(season) * SEASON +
  COURSES.indexOf(course) * COURSE +
  SEXES.indexOf(sex) * SEX +
  AGE_GROUPS.indexOf(ageGroup) * AGE_GROUP +
  STROKES.indexOf(strokeOf(event)) * STROKE +
  distanceOf(event);

export function boardOf(id: number): Board {
  const part = <Value>(values: readonly Value[], unit: number) => values[Math.floor(id / unit) % 10] as Value;
  const year = Math.floor(id / SEASON);
  return {
    season: `${year}-${year + 1}`,
    course: part(COURSES, COURSE),
    sex: part(SEXES, SEX),
    ageGroup: part(AGE_GROUPS, AGE_GROUP),
    event: `${id % STROKE} ${part(STROKES, STROKE)}`,
  };
}

/** In SQL: what a board shares with the same board of other seasons. */
export const inAnySeason = (column: string) => sql<number>`${sql.ref(column)} % ${sql.lit(SEASON)}`;

/** A season's boards are from the first id up to, but not including, the second. */
export const seasonBoards = (season: string): [number, number] => [
  yearOf(season) * SEASON,
  (yearOf(season) + 1) * SEASON,
];
