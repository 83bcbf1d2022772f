import { expect, test } from 'vitest';
import { stillUnofficial } from './give-way.ts';

const typed = { event: '100 FR', course: 'SCY', timeCs: 6520, date: '2026-11-14' };
const official = (more) => ({ ...typed, dq: false, round: 'final', ...more });

test.each([
  ['the same swim', {}],
  ['the same swim, dated by the first day of the meet', { date: '2026-11-16', timeCs: 6524 }],
  ['a mistyped time on the same day', { timeCs: 6250 }],
  ['a stopwatch time at the same meet', { date: '2026-11-15', timeCs: 6555 }],
  ['a DQ', { dq: true, timeCs: null }],
  ['an old best typed under a later date', { date: '2026-03-01' }],
])('a typed time gives way to %s', (_, swim) => {
  expect(stillUnofficial([typed], [official(swim)])).toEqual([]);
});

test.each([
  ['another course', { course: 'SCM' }],
  ['another event', { event: '100 BK' }],
  ['a swim at another meet', { date: '2026-11-07', timeCs: 6521 }],
  ['a slower prelim that morning', { round: 'prelim', timeCs: 6600 }],
])('a typed time stays beside %s', (_, swim) => {
  expect(stillUnofficial([typed], [official(swim)])).toEqual([typed]);
});

test('one official swim takes the place of one typed time, the closest', () => {
  const final = { ...typed, timeCs: 6430 };
  expect(stillUnofficial([final, typed], [official({ round: null })])).toEqual([final]);
});
