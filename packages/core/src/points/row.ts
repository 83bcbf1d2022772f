import type { Course } from '../event.ts';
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
