import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { addDays } from '../calendar.ts';
import { targetMeet } from '../season-planning/meet.ts';
import { bestSwim } from '../swim.ts';
import { formatTime } from '../time.ts';
import { asSeen, changesSince } from './changes.ts';
import { newsOf } from './news.ts';
import { correctionText } from './wording.ts';

const STATE = publicationOf(
  { id: 'State', validFrom: '2026-06-01' },
  { 'SCY F Open': { '100 FR': { Qualifying: '1:02.00' } } },
);
const GOAL = { isReachedBy: (swims) => swims.some(({ timeCs }) => timeCs <= 6200) };

const swim = (time, date, more) => swimOf(time, date, { id: date, ...more });

function news(before, after, born = '2014-02-16') {
  const changes = changesSince(
    JSON.parse(JSON.stringify(asSeen(before))),
    after.filter(({ unofficial }) => !unofficial),
  );
  const meets = [targetMeet(STATE, { firstDay: '2027-06-01' }, TODAY)];
  return changes
    ? newsOf(changes, girl(born, ...after), { ladder: [MOTIVATIONAL], meets, goals: [GOAL], seenOn: TODAY })
    : [];
}

const told = (...args) =>
  news(...args).map((item) => {
    if (item.kind === 'correction') return correctionText(item);
    if (item.kind === 'goal') return item.isReached ? 'goal' : 'goal lost';
    return [
      formatTime(item.swim.timeCs),
      item.isBest && `best ${item.dropCs}`,
      ...item.cuts.map(({ name }) => name),
    ]
      .filter(Boolean)
      .join(' ');
  });

const BB = swim('1:05.00', '2026-10-03');
const A = swim('1:03.50', '2026-11-14');

test('a new swim is told once, with its drop, its highest level, its meets and its goals', () => {
  expect(told([BB], [BB, A])).toEqual(['1:03.50 best 150 A']);
  expect(told([BB], [BB, swim('1:01.00', '2026-12-05')])).toEqual(['goal', '1:01.00 best 400 AA State']);
  expect(told([A], [A, swim('1:03.50', '2026-12-05'), swim('1:04.00', '2026-12-06')])).toEqual([]);
});

test('a drop is from the earlier best, also where that was typed or arrived with the swim', () => {
  expect(told([], [{ ...BB, unofficial: true }, A])).toEqual(['1:03.50 best 150 A']);
  expect(told([], [BB, A]).at(-1)).toBe('1:03.50 best 150 A');
  expect(told([], [{ ...A, unofficial: true }, swim('1:04.50', '2026-12-05')])).toEqual([]);
});

test('a correction says what became of the swim and what that costs', () => {
  expect(told([BB, A], [BB, { ...A, dq: true }])).toEqual([
    'The 1:03.50 of Nov 14, 2026 was changed to a DQ, so the A cut no longer stands. The best is now 1:05.00.',
  ]);
  expect(told([BB, A], [BB, { ...A, id: 'other', timeCs: 6360 }])).toEqual([
    'The 1:03.50 of Nov 14, 2026 was corrected to 1:03.60.',
  ]);
  expect(told([BB, A], [{ ...BB, dq: true }, A])).toEqual([]);
  expect(told([swim('1:01.90', '2026-11-14')], [])).toEqual([
    'The 1:01.90 of Nov 14, 2026 was removed from the results, so the B, BB, A and State cuts no longer stand.',
    'goal lost',
  ]);
});

test('a birthday takes nothing away, and a cut in the new age group needs no best', () => {
  expect(told([A], [A], '2013-12-01')).toEqual([]);
  expect(told([A], [A, swim('1:05.50', '2027-01-02')], '2013-12-01')).toEqual(['1:05.50 BB']);
});

test('old results being filled in are no news', () => {
  expect(told([A], [swim('1:11.00', '2024-10-05'), A])).toEqual([]);
});

test('a best that has changed is always told, and one that has not is never told as new', async () => {
  const fates = fc.array(
    fc.tuple(fc.integer({ min: 6000, max: 7000 }), fc.constantFrom('kept', 'added', 'removed', 'dq')),
  );
  await fc.assert(
    fc.property(fates, (rows) => {
      const all = rows.map(([timeCs, fate], day) =>
        swim(formatTime(timeCs), addDays('2026-11-01', day), { fate }),
      );
      const before = all.filter(({ fate }) => fate !== 'added');
      const after = all
        .filter(({ fate }) => fate !== 'removed')
        .map((each) => ({ ...each, dq: each.fate === 'dq' }));
      const [was, now] = [before, after].map((swims) => bestSwim(swims, '100 FR', 'SCY')?.timeCs ?? Infinity);
      const items = news(before, after);
      if (now < was) expect(items.some((item) => item.isBest && item.swim.timeCs === now)).toBe(true);
      if (now > was) expect(items.some((item) => item.was?.timeCs === was)).toBe(true);
      expect(items.filter((item) => item.isBest && item.swim.fate !== 'added')).toEqual([]);
    }),
  );
});
