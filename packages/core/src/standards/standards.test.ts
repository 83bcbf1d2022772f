import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  EARLIER_MOTIVATIONAL,
  girl,
  MOTIVATIONAL,
  publicationOf,
  swimOf,
  TODAY,
} from '../../test/standards.ts';
import { cutsFor } from './cuts.ts';
import { motivationalOn, nationalMeets } from './editions.ts';
import { cutPeriods, cutsFirstReached } from './history.ts';
import { ladderOn } from './ladder.ts';
import { levelsOf } from './levels.ts';

const EDITIONS = [EARLIER_MOTIVATIONAL, MOTIVATIONAL];
const TWELVE = '2014-02-16';
const ladderFor = (born, time, more) => ladderOn(EDITIONS, girl(born), swimOf(time, TODAY, more), TODAY);

test('a time equal to a cut reaches it, and a hundredth slower does not', () => {
  expect(ladderFor(TWELVE, '1:03.99')).toMatchObject({ reached: { level: 'A' }, progress: 0 });
  expect(ladderFor(TWELVE, '1:04.00')).toMatchObject({
    reached: { level: 'BB' },
    next: { level: 'A', gapCs: 1 },
  });
});

test('the ladder puts any time between the rung reached and the next', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 5000, max: 12000 }), (timeCs) => {
      const { reached, next, rungs, progress } = ladderFor(TWELVE, '1.00', { timeCs });
      expect(timeCs).toBeLessThanOrEqual(reached?.timeCs ?? Infinity);
      expect(timeCs).toBeGreaterThan(next?.timeCs ?? 0);
      expect(next?.level).toBe(rungs[rungs.indexOf(reached) + 1]?.level);
      expect(progress >= 0 && progress <= 1).toBe(true);
    }),
  );
});

test('an age that straddles two groups uses the younger and says so', () => {
  expect(ladderFor(2014, '1:03.50')).toMatchObject({ reached: { level: 'A', ageMax: 12 }, ageAssumed: true });
  expect(ladderFor(2015, '1:03.50').ageAssumed).toBe(false);
});

test('there is no ladder past the oldest table, with no age, or in an event or course without times', () => {
  expect(ladderFor('2005-01-01', '55.00')).toBeNull();
  expect(ladderFor(null, '55.00')).toBeNull();
  expect(ladderFor(TWELVE, '55.00', { event: '25 FR' })).toBeNull();
  expect(ladderFor(TWELVE, '55.00', { course: 'SCM' })).toBeNull();
});

test('an edition is in force from its first day to its last', () => {
  const days = ['2020-08-31', '2024-08-31', '2024-09-01', '2028-09-01'];
  expect(days.map((day) => motivationalOn(EDITIONS, day)?.id)).toEqual([
    undefined,
    'earlier',
    'current',
    undefined,
  ]);
});

test('overlapping bands combine, and 19-year-olds lose the 18-and-under times', () => {
  const open = publicationOf(
    { id: 'open' },
    { 'SCY F Open': { '50 FR': { Qualifying: '22.49' } }, 'SCY F 18U': { '50 FR': { Bonus: '22.99' } } },
  );
  const levelsAt = (age) => cutsFor(open, { sex: 'F', course: 'SCY', age }, '50 FR').map((cut) => cut.level);
  expect([18, 19, null].map(levelsAt)).toEqual([['Bonus', 'Qualifying'], ['Qualifying'], ['Qualifying']]);
});

test('levels run slowest first, not by the alphabet', () => {
  const times = ['A', 'B+', 'AAAA', 'B', 'A'].map((level) => ({ level }));
  expect(levelsOf(times)).toEqual(['B', 'B+', 'A', 'AAAA']);
});

test('national meets are the newest edition of each series, with ties kept', () => {
  const editions = [
    'usas-futures 2026',
    'usas-futures 2027',
    'usas-pro 2027',
    'usas-pro 2027',
    'sectionals 2027',
  ].map((id) =>
    publicationOf({ id, type: 'national', series: id.split(' ')[0], season: id.split(' ')[1] }, {}),
  );
  expect(nationalMeets(editions).map(({ id }) => id)).toEqual([
    'usas-futures 2027',
    'usas-pro 2027',
    'usas-pro 2027',
  ]);
});

test('a cut is first reached once an age group, by the age at that meet, never by a DQ', () => {
  const swims = [
    swimOf('1:03.00', '2026-03-01', { dq: true }),
    swimOf('1:08.00', '2026-11-14', { round: 'final' }),
    swimOf('1:09.00', '2026-11-14', { round: 'prelim' }),
    // Her birthday falls during this meet, so she races it as a 12-year-old.
    swimOf('1:03.50', '2027-02-17', { meetStartDate: '2027-02-15' }),
    swimOf('1:06.00', '2027-03-01'),
  ];
  const firsts = cutsFirstReached(EDITIONS, girl(TWELVE, ...swims));
  const levels = swims.map((swim) => firsts.get(swim)?.map((cut) => cut.level));
  expect(levels).toEqual([undefined, undefined, ['B', 'BB'], ['A'], ['B']]);
});

test('cut lines step at a new edition and at age-ups, and not at other birthdays', () => {
  const race = { event: '100 FR', course: 'SCY' };
  const periods = cutPeriods(EDITIONS, girl(TWELVE), race, { from: '2024-01-01', to: '2027-06-01' });
  expect(periods.map(({ from, to, cuts }) => [from, to, cuts[0].timeCs])).toEqual([
    ['2024-01-01', '2024-09-01', 8900],
    ['2024-09-01', '2025-02-16', 9000],
    ['2025-02-16', '2027-02-16', 7469],
    ['2027-02-16', '2027-06-01', 7099],
  ]);
});
