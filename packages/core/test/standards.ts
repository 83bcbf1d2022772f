import { bandName, parseBand } from '../src/age-group.ts';
import { birthWindow } from '../src/age.ts';
import { LADDER_SERIES } from '../src/standards/editions.ts';
import { parseTime } from '../src/time.ts';

export const TODAY = '2027-01-06';

/** `tables` maps "SCY F 11-12" to events, and each event to its levels' times. */
export function publicationOf(facts, tables) {
  const sets = Object.entries(tables).map(([scope, events]) => {
    const [course, sex, ...ages] = scope.split(' ');
    const band = parseBand(ages.join(' '));
    const times = Object.entries(events).flatMap(([event, { ceiling, ...levels }]) =>
      Object.entries(levels).map(([level, time]) => ({
        event,
        level,
        timeCs: parseTime(time),
        ceilingCs: ceiling ? parseTime(ceiling) : null,
      })),
    );
    return { id: [facts.id, course, sex, bandName(band)].join(), course, sex, ...band, times };
  });
  const blanks = 'series shortName season publisher validFrom validTo meetStart entryDeadline zone lsc note';
  return {
    ...Object.fromEntries(blanks.split(' ').map((key) => [key, null])),
    name: facts.id,
    type: 'championship',
    confirmed: true,
    ...facts,
    sets,
    ageBands: sets,
  };
}

const rungs = (times) =>
  Object.fromEntries(times.split(' ').map((time, index) => [['B', 'BB', 'A', 'AA'][index], time]));
const edition = { type: 'motivational', series: LADDER_SERIES };

export const MOTIVATIONAL = publicationOf(
  { ...edition, id: 'current', season: '2024-2028', validFrom: '2024-09-01', validTo: '2028-08-31' },
  {
    'SCY F 10U': { '100 FR': rungs('1:30.00 1:20.00 1:12.00 1:09.00') },
    'SCY F 11-12': {
      '100 FR': rungs('1:14.69 1:09.39 1:03.99 1:01.39'),
      '50 BK': rungs('38.79 35.99 33.19 31.79'),
    },
    'SCY F 13-14': { '100 FR': rungs('1:10.99 1:05.89 1:00.89 58.29') },
    'LCM F 11-12': { '100 FR': rungs('1:25.00 1:19.00 1:13.00 1:10.00') },
  },
);

export const EARLIER_MOTIVATIONAL = publicationOf(
  { ...edition, id: 'earlier', season: '2021-2024', validFrom: '2020-09-01', validTo: '2024-08-31' },
  { 'SCY F 10U': { '100 FR': rungs('1:29.00 1:19.00 1:11.00 1:08.00') } },
);

export const swimOf = (time, date, more = {}) => ({
  event: '100 FR',
  course: 'SCY',
  timeCs: parseTime(time),
  date,
  dq: false,
  ...more,
});

/** `born` is a birthday, a year, or null. */
export const girl = (born, ...swims) => ({
  sex: 'F',
  birth: birthWindow(typeof born === 'number' ? { birthYear: born } : { birthDate: born }),
  swims,
});
