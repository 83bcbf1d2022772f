import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import type { AgeBand } from '@swimtrack/core/age-group';
import { COURSE_LETTERS, distanceOf, strokeOf, STROKES, type Course } from '@swimtrack/core/event';
import { twoDigits } from '@swimtrack/core/numbers';
import type { EventSex, Sex } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import type { Name } from '../meet/names.ts';
import { left, right, writeLine, type Fields } from './write-line.ts';

interface Race extends AgeBand {
  event: string;
  /** Null enters with no time. */
  seed: { timeCs: number; course: Course } | null;
}

export interface EnteredSwimmer extends Name {
  sex: Sex;
  birthDate: string | null;
  age: number | null;
  memberId: string | null;
  /** Empty for a swimmer who is only in relays. */
  races: Race[];
}

interface EnteredRelay extends Race {
  letter: string;
  sex: EventSex;
  legs: (EnteredSwimmer | null)[];
}

export interface Entries {
  writtenOn: string;
  meet: { name: string; firstDay: string; course: Course };
  team: { name: string; code: string | null; lsc: string | null };
  swimmers: EnteredSwimmer[];
  relays: EnteredRelay[];
}

const usDate = (date: string | null, mark = '') =>
  date ? [date.slice(5, 7), date.slice(8, 10), date.slice(0, 4)].join(mark) : '';

const eventCode = (event: string) => right(distanceOf(event), 4) + (STROKES.indexOf(strokeOf(event)) + 1);

const ageCode = (age: number | null, open: string) => (age === null ? open : twoDigits(age));
const bandCode = ({ ageMin, ageMax }: AgeBand) => ageCode(ageMin, 'UN') + ageCode(ageMax, 'OV');

const seedCode = ({ seed }: Race) =>
  seed ? right(formatTime(seed.timeCs), 8) + COURSE_LETTERS[seed.course] : right('NT', 7);

/** The same columns on a swimmer's line and on a relay leg's, from where the name and the birth date start. */
const swimmerFields = (swimmer: EnteredSwimmer, name: number, birth: number): Fields => ({
  [name]: left(`${swimmer.familyName}, ${swimmer.givenName} ${swimmer.middleInitial ?? ''}`, 28),
  [name + 28]: left(swimmer.memberId, 12),
  [birth]: usDate(swimmer.birthDate),
  [birth + 8]: left(swimmer.age, 2),
  [birth + 10]: swimmer.sex,
});

function swimmerLines(swimmer: EnteredSwimmer): Fields[] {
  const who = { 1: 'D01', ...swimmerFields(swimmer, 12, 56) };
  const [first = who, ...rest] = swimmer.races.map((race) => ({
    ...who,
    67: swimmer.sex + eventCode(race.event),
    77: bandCode(race),
    89: seedCode(race),
  }));
  return [first, { 1: 'D3', 3: left(swimmer.memberId, 14) }, ...rest];
}

function relayLines(relay: EnteredRelay, team: string): Fields[] {
  const legs = relay.legs.flatMap((swimmer, index) =>
    swimmer
      ? {
          1: 'F01',
          16: team + relay.letter,
          ...swimmerFields(swimmer, 23, 66),
          // The order in the prelim, the swim-off and the final.
          77: `${index + 1}0${index + 1}`,
          93: left(swimmer.memberId, 14),
        }
      : [],
  );
  const race = { 21: relay.sex + eventCode(relay.event), 31: bandCode(relay), 46: seedCode(relay) };
  return [{ 1: 'E01', 12: relay.letter + team, 19: right(legs.length, 2), ...race }, ...legs];
}

/** One team's entries in SDIF version 3, laid out as Hy-Tek Team Manager writes them. */
export function writeSdifEntries({ writtenOn, meet, team, swimmers, relays }: Entries): Uint8Array {
  const teamCode = left(team.lsc?.length === 2 ? team.lsc : '', 2).padEnd(2) + left(team.code, 4).padEnd(4);
  const body = [...swimmers.flatMap(swimmerLines), ...relays.flatMap((relay) => relayLines(relay, teamCode))];
  const count = (type: string, width: number) => right(body.filter((line) => line[1] === type).length, width);
  const lines: Fields[] = [
    { 1: 'A01V3', 12: '20Meet Entries', 44: 'Swimtrack', 106: usDate(writtenOn) },
    { 1: 'B11', 12: left(meet.name, 30), 122: usDate(meet.firstDay), 150: COURSE_LETTERS[meet.course] },
    {
      1: 'C11',
      12: teamCode,
      18: left(team.name, 30),
      48: left(team.code, 16),
      150: left(team.code, 5).slice(4),
    },
    ...body,
    {
      1: 'Z01',
      12: `02Successful Build on ${usDate(writtenOn, '-')}`,
      44: '  1  1   1   1',
      58: count('D01', 6) + count('D3', 6) + count('E01', 5) + count('F01', 6) + right(0, 6),
    },
  ];
  return windows1252fromString(lines.map(writeLine).join(''));
}
