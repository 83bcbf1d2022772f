import { twoDigits } from '@swimtrack/core/numbers';
import { initialOf } from '@swimtrack/core/written-name';
import type { Entrant } from '../batch.ts';
import { ageAt, sexAt } from '../fixed-width/fields.ts';
import type { OpenMeet } from '../fixed-width/open-meet.ts';
import type { Records } from '../fixed-width/records.ts';
import { birthOf, statedAge } from '../meet/dates.ts';
import { memberIdOf } from '../meet/member-id.ts';
import type { Affiliation } from '../meet/team.ts';

/** From the A1 line, whose time is like " 6:15 PM". */
export function readWrittenAt(records: Records): string | null {
  const date = records.date(59);
  const [, hour, minute, half] = /^(\d\d?):([0-5]\d) ?([AP])?/i.exec(records.text(67, 75)) ?? [];
  if (!date || !hour) return date;
  const hours = half ? (Number(hour) % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : Number(hour);
  return hours < 24 ? `${date}T${twoDigits(hours)}:${minute}` : date;
}

/** From a B1 line. */
export function readMeet(records: Records, writtenAt: string | null): OpenMeet {
  const name = records.text(3, 47);
  const startDate = records.swimDate(93);
  if (!name) throw records.unreadable('meet name', 3, 47);
  if (!startDate) throw records.unreadable('start date', 93, 100);
  return {
    name,
    startDate,
    endDate: records.date(101),
    course: undefined,
    ageDate: records.date(109) ?? startDate,
    altitudeFeet: records.integer(117, 121) || null,
    writtenAt,
    coverage: 'whole-teams',
    entrants: [],
  };
}

/** From a D1 line. Null without a name or a sex. */
export function readEntrant(records: Records, { team, lsc }: Affiliation, meetDate: string): Entrant | null {
  const sex = sexAt(records, 3);
  const familyName = records.text(9, 28);
  const givenName = records.text(29, 48);
  if (!sex || !(familyName || givenName)) return null;
  const written = records.date(89);
  const { birthDate, birthYear } = birthOf(written, meetDate);
  return {
    givenName,
    familyName,
    preferredName: records.text(49, 68) || null,
    middleInitial: initialOf(records.char(69)),
    sex,
    birthDate,
    birthYear,
    age: statedAge(ageAt(records, 97, 99), written, meetDate),
    memberId: memberIdOf(records.text(70, 83)),
    team,
    lsc,
    swims: [],
  };
}
