import { ageOn } from '@swimtrack/core/age';
import type { Row } from '../../db/tables.ts';
import { differs } from '../../shared-data/writer.ts';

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

const OLDEST_AGE = 120;

/** Null where the birth date is unknown, or cannot be right. */
export function ageAtMeet(birthDate: string | null | undefined, startDate: string): number | null {
  const age = birthDate ? ageOn(birthDate, startDate) : -1;
  return age >= 0 && age <= OLDEST_AGE ? age : null;
}
