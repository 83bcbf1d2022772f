import { formatTime } from '@swimtrack/core/time';
import { courseCode, inGroupsOf, line, right, roundCode, toBytes, usDate } from './fixed-width.ts';

const STROKES = { FR: 1, BK: 2, BR: 3, FL: 4, IM: 5, 'FR-R': 6, 'MED-R': 7, diving: 'H' };
const STATUSES = { dq: 'DQ', 'no-show': 'NS' };

export const sdifLine = (fields) => line(160, fields);

const time = (timeCs) => right(formatTime(timeCs), 8);
const result = (race, meet) =>
  (STATUSES[race.status]?.padEnd(8) ?? time(race.timeCs)) + courseCode(race.course ?? meet.course);
const eventOf = ({ event }) => right(parseInt(event), 4) + STROKES[event.split(' ')[1]];
const birth = (swimmer) => usDate(swimmer.birthDate).padEnd(8) + right(swimmer.age, 2) + swimmer.sex;

const who = ({ familyName, givenName, middleInitial, memberId }) =>
  `${familyName}, ${givenName} ${middleInitial ?? ''}`.padEnd(28).slice(0, 28) +
  (memberId ?? '').slice(0, 12);

const splitLines = (splits, round) =>
  inGroupsOf(10, splits).map((group, index) =>
    sdifLine({ 1: 'G0', 56: index + 1, 59: `  50C${group.map(time).join('')}`, 144: roundCode(round) }),
  );

const swimmerLines = (swimmer, meet) =>
  swimmer.swims.flatMap((swim, index) => [
    sdifLine({
      1: 'D0',
      12: who(swimmer),
      56: birth(swimmer),
      68: eventOf(swim),
      81: usDate(swim.date ?? meet.startDate),
      [swim.round === 'prelim' ? 98 : 116]: result(swim, meet),
      [swim.round === 'prelim' ? 133 : 136]: right(swim.place, 3),
    }),
    ...(index === 0 ? [sdifLine({ 1: 'D3', 3: swimmer.memberId, 17: swimmer.preferredName })] : []),
    ...splitLines(swim.splits, swim.round),
  ]);

const relayLines = (relay, swimmers, meet) => [
  sdifLine({
    1: 'E0',
    21: relay.sex + eventOf(relay),
    38: usDate(relay.date ?? meet.startDate),
    73: result(relay, meet),
  }),
  ...relay.legs.flatMap((index, leg) => [
    sdifLine({ 1: 'F0', 23: who(swimmers[index]), 66: birth(swimmers[index]), 79: leg + 1 }),
    ...splitLines(inGroupsOf(relay.splits.length / 4 || 1, relay.splits)[leg] ?? [], 'final'),
  ]),
];

/** The lines of a meet from sample-meet.ts, for a test to alter. */
export const sdifLines = (meet) => [
  sdifLine({ 1: 'A01V3', 12: '02', 106: usDate(meet.writtenAt) }),
  sdifLine({
    1: 'B1',
    12: meet.name.slice(0, 30),
    122: usDate(meet.startDate),
    130: usDate(meet.endDate),
    150: courseCode(meet.course),
  }),
  ...meet.teams.flatMap((team) => [
    sdifLine({ 1: 'C1', 12: team.lsc, 14: team.code.slice(0, 4), 18: team.name, 150: team.code[4] }),
    ...team.swimmers.flatMap((swimmer) => swimmerLines(swimmer, meet)),
    ...team.relays.flatMap((relay) => relayLines(relay, team.swimmers, meet)),
  ]),
  sdifLine({ 1: 'Z0' }),
];

export const sdifFile = (meet) => toBytes(sdifLines(meet));
