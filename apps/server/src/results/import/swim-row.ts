import { MAX_AGE } from '@swimtrack/api/fields';
import { ageOn } from '@swimtrack/core/age';
import { differs } from '../../db/compare-rows.ts';
import type { Row } from '../../db/tables.ts';

export type SwimRow = Row<'swims'>;

const SHOWN = [
  'swimmerId',
  'meetId',
  'teamId',
  'lsc',
  'event',
  'course',
  'timeCs',
  'date',
  'dq',
  'round',
  'leadOff',
  'age',
  'place',
  'splits',
];

/** Whether two rows differ in more than where they came from. */
export const swimsDiffer = (before: SwimRow, after: SwimRow) => differs(before, after, SHOWN);

/** Null where the birth date is unknown, or cannot be right. */
export function ageAtMeet(birthDate: string | null | undefined, startDate: string): number | null {
  const age = birthDate ? ageOn(birthDate, startDate) : -1;
  return age >= 0 && age <= MAX_AGE ? age : null;
}
