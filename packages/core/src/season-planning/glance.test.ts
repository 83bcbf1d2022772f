import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { chasesOf, closestCuts } from './closest-cuts.ts';
import { firstToChase, meetsAheadOf, verdictsAtTargets } from './glance.ts';
import { headline, verdictsAcross } from './national-cuts.ts';
import { targetMeet } from './meet.ts';

const meetOf = (facts, tables) =>
  targetMeet(publicationOf({ validFrom: '2026-06-01', ...facts }, tables), {}, TODAY);
const freeMeet = (id, time, facts = {}) =>
  meetOf({ id, ...facts }, { 'SCY F 11-14': { '100 FR': { Qualifying: time } } });
const twelve = (...swims) => girl('2014-10-09', ...swims);
const MAYA = twelve(swimOf('1:03.50', TODAY), swimOf('33.20', TODAY, { event: '50 BK' }));

test("a swimmer's next meet is the soonest at their level, and never a far-off national one", () => {
  const meets = [
    freeMeet('over', '1:04.00', { meetStart: '2026-12-01' }),
    freeMeet('futures', '51.89', { type: 'national' }),
    freeMeet('seniors', '54.00'),
    meetOf({ id: 'boys' }, { 'SCY M 11-14': { '100 FR': { Qualifying: '1:04.00' } } }),
    meetOf({ id: 'bronze' }, { 'SCY F 11-14': { '100 FR': { Qualifying: '1:15.00', ceiling: '1:09.00' } } }),
    freeMeet('state', '1:02.00'),
  ];
  const aheadOf = (swimmer) => meetsAheadOf(meets, swimmer, TODAY).map(({ meet }) => meet.name);
  expect(aheadOf(MAYA)).toEqual(['state', 'seniors']);
  expect(aheadOf(twelve(swimOf('53.00', TODAY)))).toEqual(['futures', 'seniors', 'state']);
});

test("the next meet's close cut is chased before a nearer level, and each event once", () => {
  const firstWith = (meet) => {
    const chases = chasesOf({ ladder: MOTIVATIONAL, meets: [meet], saved: [] }, MAYA, TODAY);
    return firstToChase(closestCuts(chases, MAYA, TODAY), MAYA, meet).map(({ cut, gapCs }) => [
      cut.level,
      gapCs,
    ]);
  };
  expect(firstWith(freeMeet('state', '1:02.00'))).toEqual([
    ['Qualifying', 150],
    ['A', 1],
  ]);
  expect(firstWith(freeMeet('zones', '59.00'))).toEqual([
    ['A', 1],
    ['AA', 211],
  ]);
});

test('a best names the hardest meet made and the next within reach, and none that is far off', () => {
  const named = (...meets) => {
    const { held, next } = headline(verdictsAcross(meets, MAYA, MAYA.swims[0]));
    return [held?.meet.name, next?.meet.name];
  };
  const futures = freeMeet('futures', '51.89');
  const others = [freeMeet('state', '1:04.00'), freeMeet('silver', '1:09.00'), freeMeet('zones', '1:01.00')];
  expect(named(futures, ...others)).toEqual(['state', 'zones']);
  expect(named(futures)).toEqual([undefined, undefined]);
});

test('an event that is in by a long course time is not shown as missed beside the yards best', () => {
  const state = meetOf(
    { id: 'state' },
    {
      'SCY F 11-14': { '100 FR': { Qualifying: '1:02.00' } },
      'LCM F 11-14': { '100 FR': { Qualifying: '1:11.00' } },
    },
  );
  const inYards = (longCourse) => {
    const swimmer = twelve(MAYA.swims[0], swimOf(longCourse, TODAY, { course: 'LCM' }));
    return verdictsAtTargets([state], swimmer, MAYA.swims[0]);
  };
  expect(inYards('1:10.90')).toMatchObject([{ status: 'qualified', cut: { course: 'LCM' } }]);
  expect(inYards('1:11.10')).toMatchObject([{ status: 'not-yet', gapCs: 150 }]);
});
