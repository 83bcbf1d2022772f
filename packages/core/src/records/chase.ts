import { distanceOf, poolLength, type Course } from '../event.ts';
import type { Sex } from '../sex.ts';
import { bandApplies } from '../standards/cuts.ts';
import type { RecordScope } from './record.ts';

interface Region {
  lsc: string | null;
  zone: string | null;
}

export interface Chaser extends Region {
  sex: Sex;
  age: number | null;
}

/** Whether a record is of the swimmer's sex and age and, for a local list, of their LSC or zone. */
export const recordApplies = (record: RecordScope, list: Region, swimmer: Chaser): boolean =>
  record.sex === swimmer.sex &&
  bandApplies(record, swimmer.age) &&
  (list.lsc ? list.lsc === swimmer.lsc : !list.zone || list.zone === swimmer.zone);

/** Where a slower swimmer is when a faster one touches, if they swim at an even pace. */
export interface Chase {
  gapCs: number;
  /** In the course's own unit. Zero for a time at or under the other. */
  distanceBehind: number;
  lengthsBehind: number;
}

export function chaseOf(record: { event: string; course: Course; timeCs: number }, timeCs: number): Chase {
  const gapCs = timeCs - record.timeCs;
  const distanceBehind = (distanceOf(record.event) * Math.max(gapCs, 0)) / timeCs;
  return { gapCs, distanceBehind, lengthsBehind: distanceBehind / poolLength(record.course) };
}

/** "29.6 yd", "0.04 m" or "212 m": no finer than an even pace can tell. */
export function formatDistance(distance: number, course: Course): string {
  const decimals = distance < 1 ? 2 : distance < 100 ? 1 : 0;
  return `${distance.toFixed(decimals)} ${course === 'SCY' ? 'yd' : 'm'}`;
}
