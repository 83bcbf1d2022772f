import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { meetHistory, progressionOf } from './progression.ts';
import { personalBests } from './swim.ts';

const swim = (date, timeCs, more) => ({ event: '100 FR', course: 'SCY', date, timeCs, dq: false, ...more });

test('each swim is set against the best before it: prelims before finals, and never a DQ', () => {
  const meets = meetHistory([
    swim('2026-11-14', 6600, { meetId: 'fall', round: 'final' }),
    swim('2026-11-14', 6520, { meetId: 'fall', round: 'prelim' }),
    swim('2026-10-10', 6000, { meetId: 'opener', dq: true }),
    swim('2026-06-01', 7400, { meetId: 'summer', course: 'LCM' }),
    swim('2026-03-01', 6700, { meetId: 'spring' }),
  ]);
  const changes = meets.map(({ meetId, steps }) => [meetId, ...steps.map((step) => step.changeCs)]);
  expect(changes).toEqual([
    ['fall', -180, 80],
    ['opener', null],
    ['summer', null],
    ['spring', null],
  ]);
});

test('the last best of a progression is the personal best', async () => {
  const anySwim = fc
    .tuple(fc.integer({ min: 10, max: 20 }), fc.integer({ min: 6000, max: 6010 }), fc.boolean())
    .map(([day, timeCs, dq]) => swim(`2026-11-${day}`, timeCs, { dq }));
  await fc.assert(
    fc.property(fc.array(anySwim), (swims) => {
      expect(progressionOf(swims).findLast((step) => step.wasBest)?.swim).toEqual(personalBests(swims)[0]);
    }),
  );
});
