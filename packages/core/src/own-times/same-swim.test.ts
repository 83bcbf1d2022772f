import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar.ts';
import { matchOwnSwims, swimMark } from './same-swim.ts';

const typed = { event: '100 FR', course: 'SCY', timeCs: 6520, date: '2026-11-14' };
const official = (more) => ({ ...typed, dq: false, round: 'final', ...more });

test.each([
  ['the same swim', {}, 'same'],
  ['the same time on another day of the meet', { date: '2026-11-16' }, 'same'],
  ['a time copied to the tenth', { timeCs: 6524 }, 'same'],
  ['the same time, disqualified', { dq: true }, 'same'],
  ['a stopwatch time that day', { timeCs: 6555 }, 'likely'],
  ['a DQ that day', { dq: true, timeCs: null }, 'likely'],
  ['the same time ten days later', { date: '2026-11-24' }, 'likely'],
  ['an old best typed under a later date', { date: '2026-03-01' }, 'likely'],
  ['a close time three days earlier', { date: '2026-11-11', timeCs: 6555 }, 'possible'],
  ['a DQ three days earlier', { date: '2026-11-11', dq: true, timeCs: null }, 'possible'],
  ['a far time that day', { timeCs: 6250 }, 'possible'],
  ['another course', { course: 'SCM' }, undefined],
  ['another event', { event: '100 BK' }, undefined],
  ['a close time at another meet', { date: '2026-11-07', timeCs: 6535 }, undefined],
  ['a slower prelim that morning', { round: 'prelim', timeCs: 6600 }, undefined],
])('a typed time beside %s', (_, swim, likeness) => {
  const { counted, matches } = matchOwnSwims([typed], [official(swim)]);
  expect(matches[0]?.likeness).toBe(likeness);
  expect(counted).toEqual(likeness === 'same' || likeness === 'likely' ? [] : [typed]);
});

test('one official swim takes the place of one own swim, the closest', () => {
  const final = { ...typed, timeCs: 6490 };
  expect(matchOwnSwims([final, typed], [official({ round: null })]).counted).toEqual([final]);
});

test('swims from a file are told apart by round, and a DQ gives way to its record', () => {
  const prelim = { ...typed, round: 'prelim' };
  expect(matchOwnSwims([prelim], [official()])).toEqual({ counted: [prelim], matches: [] });
  const dq = { dq: true, timeCs: null };
  expect(matchOwnSwims([{ ...typed, ...dq }], [official(dq)]).matches[0].likeness).toBe('same');
});

const anySwim = fc.record({
  event: fc.constantFrom('100 FR', '100 BK'),
  course: fc.constant('SCY'),
  timeCs: fc.oneof(fc.constantFrom(6520, 6524), fc.integer({ min: 6440, max: 6600 })),
  date: fc.constantFrom(0, 0, 1, 3, 5, 12, 90).map((days) => addDays('2026-09-01', days)),
});
const anyOfficial = fc
  .tuple(anySwim, fc.constantFrom('prelim', 'final', null), fc.nat(5))
  .map(([swim, round, luck]) => ({ ...swim, round, dq: luck < 2, timeCs: luck === 0 ? null : swim.timeCs }));
const few = (swim) => fc.array(swim, { maxLength: 6 });

test('an own time goes unasked only to its own record, and answering brings it back', async () => {
  await fc.assert(
    fc.property(few(anySwim), few(anyOfficial), (own, swims) => {
      const { counted, matches } = matchOwnSwims(own, swims);
      expect(new Set(matches.map((match) => match.official)).size).toBe(matches.length);
      for (const swim of own)
        expect(counted.includes(swim) || matches.some((match) => match.own === swim)).toBe(true);

      const answered = own.map((swim) => ({ ...swim, separateFrom: swims.map(swimMark) }));
      const after = matchOwnSwims(answered, swims);
      expect(after.counted.length + after.matches.length).toBe(own.length);
      for (const { own: swim, official: record, likeness } of after.matches) {
        expect([likeness, record.event]).toEqual(['same', swim.event]);
        expect(Math.abs(record.timeCs - swim.timeCs)).toBeLessThan(record.date === swim.date ? 10 : 1);
        expect(record.date <= addDays(swim.date, 4) && record.date >= addDays(swim.date, -4)).toBe(true);
      }
    }),
    { numRuns: 500 },
  );
});

test('official times typed under any dates never count twice', async () => {
  const meets = fc.uniqueArray(fc.nat(40), { maxLength: 8 });
  const slips = fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.property(meets, slips, (weeks, daysOff) => {
      const swims = weeks.map((week) =>
        official({ date: addDays('2026-01-03', 7 * week), timeCs: 7000 - 13 * week }),
      );
      const own = swims.map(({ date, timeCs }, at) => ({
        ...typed,
        timeCs,
        date: addDays(date, daysOff[at]),
      }));
      expect(matchOwnSwims(own, swims).counted).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
