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
