import dayjs from 'dayjs';
import { courseCode, inGroupsOf, line, right, roundCode, toBytes, usDate } from './fixed-width.ts';

const STROKES = { FR: 'A', BK: 'B', BR: 'C', FL: 'D', IM: 'E', 'FR-R': 'A', 'MED-R': 'E', diving: 'F' };
const STATUSES = { dq: 'Q', 'no-show': 'R' };

export const hy3Line = (fields) => line(130, fields);
const seconds = (timeCs) => right((timeCs / 100).toFixed(2), 8);

function raceLines(type, race, meet, entry) {
  const [distance, stroke] = race.event.split(' ');
  const round = roundCode(race.round);
  const slots = race.splits.map(
    (timeCs, index) => round + right(((index + 1) * 2) % 100, 2) + seconds(timeCs),
  );
  return [
    hy3Line({ 1: `${type}1`, ...entry, 16: right(distance, 6), 22: STROKES[stroke] }),
    hy3Line({
      1: `${type}2${round}${seconds(race.timeCs)}${courseCode(race.course ?? meet.course)}`,
      13: STATUSES[race.status],
      30: right(race.place, 4),
      [type === 'E' ? 88 : 103]: usDate(race.date ?? meet.startDate),
    }),
    ...inGroupsOf(11, slots).map((group) => hy3Line({ 1: `G1${group.join('')}` })),
  ];
}

function teamLines(team, teamIndex, meet) {
  const athlete = (index) => right(teamIndex * 1000 + index + 1, 5);
  return [
    hy3Line({ 1: 'C1', 3: team.code, 8: team.name, 54: team.lsc }),
    ...team.swimmers.flatMap((swimmer, index) => [
      hy3Line({
        1: `D1${swimmer.sex}${athlete(index)}${swimmer.familyName}`,
        29: swimmer.givenName,
        49: swimmer.preferredName,
        69: swimmer.middleInitial,
        70: swimmer.memberId,
        89: usDate(swimmer.birthDate),
        97: right(swimmer.age ?? 0, 3),
      }),
      ...swimmer.swims.flatMap((swim) => raceLines('E', swim, meet, { 3: swimmer.sex, 4: athlete(index) })),
    ]),
    ...team.relays.flatMap((relay) => [
      ...raceLines('F', relay, meet, { 3: team.code, 8: 'A', 14: relay.sex }),
      hy3Line({ 1: `F3${relay.legs.map((index, leg) => `F${athlete(index)}     F${leg + 1}`).join('')}` }),
    ]),
  ];
}

/** The lines of a meet from sample-meet.ts, for a test to alter. */
export const hy3Lines = (meet) => [
  hy3Line({
    1: 'A107',
    59: usDate(meet.writtenAt),
    68: right(meet.writtenAt && dayjs(meet.writtenAt).format('h:mm A'), 8),
  }),
  hy3Line({
    1: `B1${meet.name}`,
    93: usDate(meet.startDate),
    101: usDate(meet.endDate),
    109: usDate(meet.ageDate),
  }),
  hy3Line({ 1: 'B2', 99: courseCode(meet.course) }),
  ...meet.teams.flatMap((team, index) => teamLines(team, index, meet)),
];

export const hy3File = (meet) => toBytes(hy3Lines(meet));
