import { expect, test } from 'vitest';
import { ordinal, percentileOf, rankedAgeGroup, UNKNOWN_AGE } from './ranking.ts';

test.each([
  ['the age at the swim', 12, 2010, '15-16', '11-12'],
  ['a birth year that allows one group', null, 2015, null, '11-12'],
  ['the stated group, where the birth year allows two', null, 2014, '13 - 14', '13-14'],
  ['no guess between two groups', null, 2014, null, UNKNOWN_AGE],
  ['no group that the birth year rules out', null, 2014, '10U', UNKNOWN_AGE],
  ['the stated group alone', null, null, '10U', '10 & under'],
])('a swim is ranked by %s', (_, age, birthYear, ageGroup, expected) => {
  expect(
    rankedAgeGroup({ age, date: '2027-01-06' }, { birthYear, ageGroup, latestSeason: '2026-2027' }),
  ).toBe(expected);
});

test.each([
  [null, '2021-03-01', UNKNOWN_AGE],
  [2010, '2025-03-01', UNKNOWN_AGE],
  [2010, '2022-03-01', '11-12'],
])('born in %s and 15-16 now, a swim on %s is ranked as %s', (birthYear, date, expected) => {
  const swimmer = { birthYear, ageGroup: '15-16', latestSeason: '2026-2027' };
  expect(rankedAgeGroup({ age: null, date }, swimmer)).toBe(expected);
});

test('a percentile never flatters', () => {
  expect([percentileOf(3, 41), percentileOf(1, 1), percentileOf(1, 40_000), percentileOf(9, 9)]).toEqual([
    92, 0, 99, 0,
  ]);
});

test('places are written as ordinals', () => {
  expect([1, 2, 3, 4, 11, 13, 21, 112, 1203].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 13th 21st 112th 1,203rd',
  );
});
