import { yearOf } from '@swimtrack/core/calendar';
import { distanceOf, strokeOf, type Course, type Stroke } from '@swimtrack/core/event';
import { UNKNOWN_AGE } from '@swimtrack/core/ranking';
import type { Sex } from '@swimtrack/core/sex';
import { sql } from 'kysely';

/** Swimmers are ranked against those on the same board. */
export interface Board {
  season: string;
  course: Course;
  sex: Sex;
  ageGroup: string;
  event: string;
}

// A board is stored as one number, which keeps its indexes small and sorts in programme order: the season's first
// year, a digit each for course, sex, age group and stroke, and five for the distance. So 2026 2 0 1 1 00100 is
// 2026-2027, LCM, girls, 11-12, 100 BK. These digits are in users' databases: add to them, and change none.
const COURSES: Record<Course, number> = { SCY: 0, SCM: 1, LCM: 2 };
const SEXES: Record<Sex, number> = { F: 0, M: 1 };
const AGE_GROUPS: Record<string, number> = {
  '10 & under': 0,
  '11-12': 1,
  '13-14': 2,
  '15-16': 3,
  '17-18': 4,
  '19 & over': 5,
  [UNKNOWN_AGE]: 6,
};
const STROKES: Record<Stroke, number> = { FR: 0, BK: 1, BR: 2, FL: 3, IM: 4, 'FR-R': 5, 'MED-R': 6 };

/** No age group has this digit, so an unknown one finds an empty board. */
const NO_BOARD = 9;

const STROKE = 1e5;
const AGE_GROUP = 1e6;
const SEX = 1e7;
const COURSE = 1e8;
const SEASON = 1e9;

export const boardId = ({ season, course, sex, ageGroup, event }: Board): number =>
  yearOf(season) * SEASON +
  COURSES[course] * COURSE +
  SEXES[sex] * SEX +
  (AGE_GROUPS[ageGroup] ?? NO_BOARD) * AGE_GROUP +
  STROKES[strokeOf(event)] * STROKE +
  distanceOf(event);

export function boardOf(id: number): Board {
  const part = <Value extends string>(digits: Record<Value, number>, unit: number) =>
    (Object.keys(digits) as Value[]).find((value) => digits[value] === Math.floor(id / unit) % 10) as Value;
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
