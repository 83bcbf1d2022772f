import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countedKeptSwims } from './kept-swims.ts';
import { matchOwnSwims } from './same-swim.ts';

const swim = (fileId, timeCs, more = {}) => ({
  ...{ fileId, timeCs, event: '100 FR', course: 'SCY', dq: false, round: 'final', leadOff: false },
  ...{ date: '2026-11-13', meetStartDate: '2026-11-13', meetName: 'Fall Classic', place: null, splits: null },
  ...more,
});
const counted = (kept, official = []) =>
  countedKeptSwims(kept, official)
    .map(({ fileId, timeCs, dq }) => `${fileId} ${dq ? 'DQ' : timeCs}`)
    .sort();

test.each([
  ['repeats it', swim('b', 6350), ['a 6350']],
  ['gives its day', swim('b', 6350, { date: '2026-11-15', meetName: 'XX Fall', place: 3 }), ['b 6350']],
  ['corrects it', swim('b', 6400, { meetName: 'Fall Clas' }), ['b 6400']],
  ['makes it a DQ', swim('b', null, { dq: true }), ['b DQ']],
  ['withdraws it', swim('b', null), []],
  ['holds the prelim, in the same time', swim('b', 6350, { round: 'prelim' }), ['a 6350', 'b 6350']],
  ['holds a relay lead-off', swim('b', 6300, { leadOff: true }), ['a 6350', 'b 6300']],
  ['is of another meet that day', swim('b', 6400, { meetName: 'Otter Dual' }), ['a 6350', 'b 6400']],
  [
    'has the same time a month on',
    swim('b', 6350, { date: '2026-12-12', meetStartDate: '2026-12-12' }),
    ['a 6350', 'b 6350'],
  ],
])('a later file that %s', (_, later, expected) => {
  expect(counted([swim('a', 6350), later])).toEqual(expected);
});

test('a times report does not cost a swim its place and splits', () => {
  const full = swim('a', 6350, { place: 2, splits: [{ distance: 50, timeCs: 3010 }] });
  expect(counted([full, swim('b', 6350, { round: null })])).toEqual(['a 6350']);
});

test('a kept swim gives way to the official record of it, and to no other', () => {
  const kept = [swim('a', 6420, { round: 'prelim' }), swim('a', 6350)];
  expect(counted(kept, [swim('', 6421, { round: 'prelim', date: '2026-11-14' })])).toEqual(['a 6350']);
});

test('a time typed on any day of a meet gives way to a printed swim, which is dated the first', () => {
  const typed = { event: '100 FR', course: 'SCY', timeCs: 6350, date: '2026-11-15' };
  expect(matchOwnSwims([typed], [swim('a', 6354, { lastDate: '2026-11-15' })]).counted).toEqual([]);
});

const anySwim = fc.record({
  timeCs: fc.integer({ min: 6350, max: 6353 }),
  event: fc.constantFrom('100 FR', '100 BK'),
  round: fc.constantFrom('prelim', 'final', null),
  meetName: fc.constantFrom('Fall Classic', 'Otter Dual'),
  leadOff: fc.boolean(),
});

test('every swim of one file counts once, however often it is kept, until its official results arrive', async () => {
  await fc.assert(
    fc.property(fc.array(anySwim, { maxLength: 8 }), (swims) => {
      const file = (id) => swims.map((more) => swim(id, more.timeCs, more));
      const times = (all) => all.map(({ event, timeCs }) => event + timeCs).sort();
      expect(times(countedKeptSwims([...file('a'), ...file('b').reverse()], []))).toEqual(times(swims));
      expect(countedKeptSwims(file('a'), file('official').reverse())).toEqual([]);
    }),
    { seed: 1 },
  );
});
