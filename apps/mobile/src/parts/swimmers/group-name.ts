import { parseBand } from '@swimtrack/core/age-group';
import { UNKNOWN_AGE } from '@swimtrack/core/ranking';
import { sexName, type EventSex } from '@swimtrack/core/sex';

/** "Girls 11-12". */
export const groupName = (sex: EventSex, ageGroup: string): string =>
  `${sexName(sex, parseBand(ageGroup)?.ageMax ?? null)}${ageGroup === UNKNOWN_AGE ? ', age unknown' : ` ${ageGroup}`}`;
