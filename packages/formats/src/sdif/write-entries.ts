import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import type { AgeBand } from '@swimtrack/core/age-group';
import { COURSE_LETTERS, distanceOf, strokeOf, STROKES } from '@swimtrack/core/event';
import {
  everyoneIn,
  type EnteredRace,
  type EnteredRelay,
  type EnteredSwimmer,
  type Entries,
} from '@swimtrack/core/meet-entries/entries';
import { twoDigits } from '@swimtrack/core/numbers';
import type { EventSex } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { alpha, left, right, writeLine, type Fields } from './write-line.ts';

const USA_SWIMMING = '1';
const MEET_REGISTRATIONS = '01';
/** The meet's type is wanted, but a host's own setup decides it. */
const INVITATIONAL = '1';
const UNATTACHED = /^UN(AT)?$/i;

const usDate = (date: string | null | undefined) =>
  date ? date.slice(5, 7) + date.slice(8, 10) + date.slice(0, 4) : '';

const ageCode = (age: number | null, open: string) => (age === null || age > 99 ? open : twoDigits(age));
const bandCode = ({ ageMin, ageMax }: AgeBand) => ageCode(ageMin, 'UN') + ageCode(ageMax, 'OV');

/** A number of more than 12 characters fits once its punctuation goes. */
const phoneOf = (phone: string | null) =>
  left(phone && phone.length > 12 ? phone.replace(/\D/g, '') : phone, 12);

/** The event's sex, distance, stroke, number and ages, which follow each other on D0 and E0 lines. */
const eventFields = (race: EnteredRace, sex: EventSex, at: number): Fields => ({
  [at]: sex + right(distanceOf(race.event), 4) + (STROKES.indexOf(strokeOf(race.event)) + 1),
  [at + 6]: alpha(race.number, 4),
  [at + 10]: bandCode(race),
});

/** The day, the entry time and its course. Even NT must have a course, so it takes the meet's. */
const seedFields = (
  { date, seed }: EnteredRace,
  { course, firstDay, lastDay }: Entries['meet'],
  at: number,
): Fields => ({
  [at]: usDate(date ?? (firstDay === lastDay ? firstDay : null)),
  [at + 8]: seed ? right(formatTime(seed.timeCs), 8) : 'NT',
  [at + 16]: COURSE_LETTERS[seed?.course ?? course],
});

/** The same columns on a swimmer's line and on a relay leg's, from where the name and the birth date start. */
const swimmerFields = (swimmer: EnteredSwimmer, name: number, birth: number): Fields => ({
  [name]: left(`${left(swimmer.familyName, 24)}, ${swimmer.givenName} ${swimmer.middleInitial ?? ''}`, 28),
  [name + 28]: alpha(swimmer.memberId, 12),
  [birth]: usDate(swimmer.birthDate),
  [birth + 8]: alpha(swimmer.age !== null && swimmer.age < 100 ? swimmer.age : null, 2),
  [birth + 10]: swimmer.sex,
});

function swimmerLines(swimmer: EnteredSwimmer, { meet, team }: Entries): Fields[] {
  const who = {
    1: 'D0',
    ...swimmerFields(swimmer, 12, 56),
    52: UNATTACHED.test(team.code ?? '') ? 'U' : 'A',
  };
  const [first = who, ...rest] = swimmer.races.map((race) => ({
    ...who,
    ...eventFields(race, race.isMixed ? 'X' : swimmer.sex, 67),
    ...seedFields(race, meet, 81),
  }));
  return [first, { 1: 'D3', 3: left(swimmer.memberId, 14) }, ...rest];
}

function relayLines(relay: EnteredRelay, { meet }: Entries, teamCode: string): Fields[] {
  const letter = left(relay.letter, 1);
  const legs = relay.legs.flatMap((swimmer, index) =>
    swimmer
      ? {
          ...{ 1: 'F0', 16: teamCode, 22: letter },
          ...swimmerFields(swimmer, 23, 66),
          // The order in the prelim, the swim-off and the final.
          77: `${index + 1}0${index + 1}`,
          93: left(swimmer.memberId, 14),
        }
      : [],
  );
  const race = { ...eventFields(relay, relay.sex, 21), ...seedFields(relay, meet, 38) };
  return [{ 1: 'E0', 12: letter, 13: teamCode, 19: right(legs.length, 2), ...race }, ...legs];
}

function meetLine({
  name,
  firstDay,
  lastDay,
  course,
  city = null,
  state,
  altitudeFeet,
}: Entries['meet']): Fields {
  return {
    ...{ 1: 'B1', 12: left(name, 30), 86: left(city, 20) },
    106: state && /^[A-Z]{2}$/i.test(state) ? state.toUpperCase() : '',
    ...{ 121: INVITATIONAL, 122: usDate(firstDay), 130: usDate(lastDay) },
    138: altitudeFeet && altitudeFeet < 10_000 ? right(altitudeFeet, 4) : '',
    150: COURSE_LETTERS[course],
  };
}

/** One team's entries as an .sd3 file, in SDIF version 3. Each key is the column at which the specification starts a field. */
export function writeSdifEntries(entries: Entries): Uint8Array {
  const { writtenOn, contact, meet, team, relays } = entries;
  const code = left(team.code?.toUpperCase() ?? '', 5);
  const lsc = left(team.lsc?.length === 2 ? team.lsc.toUpperCase() : '', 2).padEnd(2);
  const teamCode = lsc + (UNATTACHED.test(code) ? '  UN' : code.slice(0, 4));
  const swimmers = everyoneIn(entries);
  const body = [
    ...swimmers.flatMap((swimmer) => swimmerLines(swimmer, entries)),
    ...relays.flatMap((relay) => relayLines(relay, entries, teamCode)),
  ];
  const count = (type: string, width: number) =>
    right(body.filter((line) => line[1]?.startsWith(type)).length, width);
  const [people, none] = [right(swimmers.length, 6), right(0, 6)];
  const lines: Fields[] = [
    {
      ...{ 1: 'A0', 4: '3.0', 12: MEET_REGISTRATIONS, 44: 'Swimtrack' },
      ...{ 74: left(contact.name, 20), 94: phoneOf(contact.phone), 106: usDate(writtenOn) },
    },
    meetLine(meet),
    { 1: 'C1', 12: teamCode, 18: left(team.name, 30), 48: code, 150: code.slice(4) },
    {
      ...{ 1: 'C2', 12: teamCode, 18: left(contact.name, 30), 48: phoneOf(contact.phone) },
      ...{ 60: count('D0', 6), 66: people, 72: count('E', 5), 77: count('F', 6), 83: none },
      ...{ 89: code, 150: code.slice(4) },
    },
    ...body,
    {
      ...{
        1: 'Z0',
        12: MEET_REGISTRATIONS,
        44: right(1, 3),
        47: right(1, 3),
        50: right(2, 4),
        54: right(1, 4),
      },
      ...{ 58: count('D', 6), 64: people, 70: count('E', 5), 75: count('F', 6), 81: none },
    },
  ];
  // Every line but D3 names the organisation in its third column.
  return windows1252fromString(lines.map((line) => writeLine({ 3: USA_SWIMMING, ...line })).join(''));
}
