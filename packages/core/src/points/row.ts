import { yearOf } from '../calendar.ts';
import type { Course } from '../event.ts';
import { seasonOf } from '../season.ts';
import type { EventSex } from '../sex.ts';
import type { PointsScale } from './scale.ts';

/** `fina` is World Aquatics points. An `imx` row stands in for Power Points in IMX and IMR scores alone. */
export const POINTS_KINDS = ['fina', 'power', 'imx'] as const;
export type PointsKind = (typeof POINTS_KINDS)[number];

export interface PointsRow extends PointsScale {
  kind: PointsKind;
  event: string;
  course: Course;
  sex: EventSex;
  /** Power Points and IMX. Null is every age. */
  age: number | null;
  /** World Aquatics. Null is every year. */
  year: number | null;
  /** `estimated`: worked out from neighbouring rows, with no published score to check it against. */
  source: 'bundled' | 'estimated' | 'imported';
}

export const POWER_AGES = { min: 9, max: 18 };

/** Younger and older swimmers are scored as the nearest age that has a table. */
export const scoredAge = (age: number): number => Math.min(Math.max(age, POWER_AGES.min), POWER_AGES.max);

/** A long course table holds for a calendar year, a short course one from 1 September. */
export const aquaticsYearOf = (date: string, course: Course): number =>
  yearOf(course === 'LCM' ? date : seasonOf(date));
