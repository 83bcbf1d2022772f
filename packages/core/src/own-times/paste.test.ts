import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COURSES, distanceOf, eventName, individualEvents } from '../event.ts';
import { formatTime } from '../time.ts';
import { MAX_PASTED_CHARACTERS, readPastedTimes, swimmersInPaste } from './paste.ts';

const defaults = {
  course: 'SCY',
  date: '2027-01-06',
  today: '2027-01-06',
  birthday: null,
  name: 'Ada May Quill',
};

const read = (text, more = {}) =>
  readPastedTimes(text, { ...defaults, ...more }).map(
    ({ time, problem }) =>
      problem ??
      [time.event, time.course, formatTime(time.timeCs), time.date, time.meetName].join(' ').trim(),
  );

test('a swim with no date is asked for one', () => {
  expect(read('100 Free 1:05.20\n50 Fly 31.20 3/14/2026', { date: null })).toEqual([
    expect.stringContaining('When was it swum?'),
    '50 FL SCY 31.20 2026-03-14',
  ]);
});

test.each([
  '100 Free 1:05.20',
  '100free 1:05.2',
  '100 free: 1.05.20',
  '100 FR - 1:05:20',
  '100 yd freestyle 1:05,20',
  '1:05.20 100 Free',
  '100 free 10520',
  '100 Free 65.20',
  '100 free:1:05.20',
  '100 free-1:05.20',
  '100 Free\t00:01:05.20',
  'She went 1:05.20 in the 100 free!',
  '100\u00a0Free\u00a001:05.20',
  '• 100 Free – 1:05.20 (-1.20) BB',
  '1. 100 Free 1:05.20 PB',
  'Girls 11-12 100 Yard Freestyle\r\n1:05.20',
  '"100 Free","1:05.20"',
  '100 Free NT 1:05.20 3rd',
  '100 Free 1:05.20 -45.10 2.5%',
])('reads %j', (text) => {
  expect(read(text)).toEqual(['100 FR SCY 1:05.20 2027-01-06']);
});

test.each([
  '100 FR LCM\t1:05.20\t12\t580\tAA\tFall Classic\tPC\tDemo Aquatics\t11/14/2026',
  '100 L Free\t1:05.20\t\tFall Classic\tNov 14, 2026',
  '100 L Free\n1:05.20\nFall Classic\nNov 14–16, 2026',
  '1:05.20L F 100 Free 11/14/26 Fall Classic',
  'Event,Course,Time,Date,Meet\n100 Free,LCM,1:05.20,2026-11-14,Fall Classic',
  '100 Free;LCM;1:05,20;14 Nov 2026;Fall Classic',
  '100 Free\n1:05.20\nLCM\n11/14/2026\nFall Classic',
  '100 Free (LCM)  1:05.20  14-Nov-26  Fall Classic',
  'Long Course\nFall Classic - November 14th\n100m free 1:05.20',
  '100 free long course 1:05.20 11/14 at Fall Classic',
])('reads the course, date and meet of %j', (text) => {
  expect(read(text)).toEqual(['100 FR LCM 1:05.20 2026-11-14 Fall Classic']);
});

test('reads several swims in a line, a history under one event, and headings that carry downwards', () => {
  const two = ['50 FR SCY 28.31 2027-01-06', '100 BK SCY 1:09.88 2027-01-06'];
  expect(read('50 free 28.31, 100 back 1:09.88')).toEqual(two);
  expect(read('28.31 50 free; 1:09.88 100 back')).toEqual(two);
  expect(read('50 free 28:31\n\n100 back\n1:09.88')).toEqual(two);
  expect(read('200 IM 2:39')).toEqual(['200 IM SCY 2:39.00 2027-01-06']);
  expect(read('50 Fly LCM\n35.10 6/2/2026\n34.02 7/9/2026')).toEqual([
    '50 FL LCM 35.10 2026-06-02',
    '50 FL LCM 34.02 2026-07-09',
  ]);
  expect(
    read('Fall Classic 11/14\n50 free 28.31\nLCM\nJuly Open 7/9/26\n50 free 32.00\n50 fly 35.00'),
  ).toEqual([
    '50 FR SCY 28.31 2026-11-14 Fall Classic',
    '50 FR LCM 32.00 2026-07-09 July Open',
    '50 FL LCM 35.00 2026-07-09 July Open',
  ]);
});

test.each([
  'Long course\n100 free 1:12.40\nShort course\n100 free 1:03.00',
  'LC times\n100 free 1:12.40\nSC\n100 free 1:03.00',
  'Long Course Champs\n100 free 1:12.40\nFall Classic\n100 free 1:03.00',
])('a yards time does not inherit long course in %j', (text) => {
  expect(readPastedTimes(text, defaults).map(({ time }) => time.course)).toEqual(['LCM', 'SCY']);
});

test('reads a table with a column for each course', () => {
  expect(
    read('Event\tSCY\tDate\tLCM\tDate\n50 Free\t28.31\t11/14\t32.10\t7/9\n200 Free\t\t\t2:40.11\t7/9'),
  ).toEqual(['50 FR SCY 28.31 2026-11-14', '50 FR LCM 32.10 2026-07-09', '200 FR LCM 2:40.11 2026-07-09']);
});

test.each([
  ['100 Free 1:07.00 1:05.20', 'Two times, 1:07.00 and 1:05.20'],
  ['100m Free 1:05.20', 'which pool'],
  ['Meters\n100 Free 1:05.20', 'which pool'],
  ['100 Free 1:05.20 May 2026', 'May 2026 is not a date'],
  ['100 Free 1:05.20 DQ', 'Marked DQ'],
  ['100 Free 1:05.20 (25m)', 'which pool'],
  ['100 Free 1:05.20 disqualified', 'does not count'],
  ['50 Free 27.90 relay split', 'does not count'],
  ['50 Free 27.90 (converted)', 'does not count'],
  ['100 Free 5.20', '5.20 is too fast for a 100 Free'],
  ['400 Free 5:05.20', '400 Free is not swum in SCY'],
  ['100 Free 1:05.20 14/11/2026', '14/11/2026 is not a date'],
  ['100 Free 1:05.20 3/1/2027', 'in the future'],
  ['200 Medley Relay 2:05.20', 'Relay'],
  ['100 Free', 'No time found'],
  ['100 Free 1:75.20', 'No time found'],
  ['100 Fere 1:05.20', 'Which event?'],
])('says what is wrong with %j', (text, cause) => {
  expect(read(text)).toEqual([expect.stringContaining(cause)]);
});

test('any swim that the app shows reads back the same', async () => {
  const swim = fc
    .constantFrom(...COURSES)
    .chain((course) =>
      fc.record({
        course: fc.constant(course),
        event: fc.constantFrom(...individualEvents(course)),
        pace: fc.double({ min: 45, max: 200, noNaN: true }),
      }),
    )
    .map(({ pace, ...race }) => ({ ...race, timeCs: Math.round(pace * distanceOf(race.event)) }));
  await fc.assert(
    fc.property(fc.array(swim), fc.constantFrom(' ', '\t', ',', ' | ', '\n'), (swims, gap) => {
      const lines = swims.map(({ event, course, timeCs }) =>
        [eventName(event), course, formatTime(timeCs)].join(gap),
      );
      expect(readPastedTimes(lines.join('\n'), defaults).map((row) => row.time)).toMatchObject(swims);
    }),
  );
});

test('refuses more text than anyone has times', () => {
  expect(read('a'.repeat(MAX_PASTED_CHARACTERS + 1))).toEqual([expect.stringContaining('in parts')]);
  expect(read('a '.repeat(20_000))).toEqual([expect.stringContaining('too long')]);
});

test("a meet's days are not a date with a year", () => {
  expect(read('Fall Classic 11/14-16\n100 free 1:05.20')).toEqual([
    '100 FR SCY 1:05.20 2026-11-14 Fall Classic',
  ]);
});

test('what a line says once reaches each of its swims', () => {
  const both = ['50 FR LCM 32.31 2026-07-12', '100 BK LCM 1:19.88 2026-07-12'];
  expect(read('50 free 32.31, 100 back 1:19.88 LCM 7/12/2026')).toEqual(both);
  expect(read('7/12/2026 LCM: 50 free 32.31, 100 back 1:19.88')).toEqual(both);
  expect(read('50 free 28.31 SCY 11/14, 100 back 1:19.88 LCM 7/12')).toEqual([
    '50 FR SCY 28.31 2026-11-14',
    both[1],
  ]);
});

test.each([
  ['1,650 free 21:10.44', '1650 FR SCY 21:10.44'],
  ['1,000 Yard Freestyle 12:10.44', '1000 FR SCY 12:10.44'],
  ['1,500 free LCM 21:10.44', '1500 FR LCM 21:10.44'],
  ['1,500 Free,6:10.44', '500 FR SCY 6:10.44'],
])('reads the distance of %j', (text, swim) => expect(read(text)).toEqual([`${swim} 2027-01-06`]));

const RESULTS = `Harvest Moon Open - 10/3/2026
Event 1  Girls 11-12 100 Yard Freestyle
    Name                Age Team             Seed     Finals
  1 Brook, Ann           12 OTTR-PC       1:01.20    1:00.07
  2 Quill, Ada M         12 OTTR-PC       1:05.20    1:04.07
  3 Quill, Adaline       11 SEAL-PC       1:07.20    1:06.07`;

test("of a meet's results, only the swimmer's own line is read, and never its seed", () => {
  expect(read(RESULTS)).toEqual(['100 FR SCY 1:04.07 2026-10-03 Harvest Moon Open']);
  expect(read(RESULTS.replace('   1:04.07', 'DQ 1:04.07'))).toEqual([expect.stringContaining('Marked DQ')]);
});

test('where the name finds nobody, or two swimmers, the family picks', () => {
  expect(read(RESULTS, { name: 'Addie' })).toEqual([expect.stringContaining('Choose the swimmer')]);
  expect(read(RESULTS.replace('Adaline', 'Ada    '))).toEqual([expect.stringContaining('Two swimmers')]);
  const picked = swimmersInPaste(RESULTS).find((label) => label.startsWith('Adaline'));
  expect(read(RESULTS, { name: 'Addie', picked })).toEqual([expect.stringContaining('1:06.07')]);
});

test.each([
  '#1 Girls 100 Yard Free\nName Age Team Seed Time\n1 Brook, Ann 12 OTTR-PC 1:01.20\n2 Quill, Ada 12 OTTR-PC 1:05.20',
  '100 Free\n1 Brook, Ann 12 OTTR-PC 1:01.20',
  '100 Free\nAnn Brook 1:01.20\nBea Marsh 1:05.20',
  'Girls 11-12 100 Yard Freestyle\n1\tAnn Brook\tOtters\t1:01.20\n2\tBea Marsh\tSeals\t1:05.20',
])("no seed and nobody else's time is taken from %j", (text) => {
  const rows = readPastedTimes(text, defaults);
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.filter((row) => row.time)).toEqual([]);
});

test.each([
  'Girls 11-12 100 Yard Freestyle\n1:05.20\t12\tAA\tFall Classic\t11/14/2026',
  '100 Free\nFall Classic\t11/14/2026\t1:05.20',
])("one swimmer's history is not taken for results: %j", (text) => {
  expect(read(text)).toEqual(['100 FR SCY 1:05.20 2026-11-14 Fall Classic']);
});
