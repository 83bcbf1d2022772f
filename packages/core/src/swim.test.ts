import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COURSES } from './event.ts';
import { bestSwim, personalBests } from './swim.ts';

const anySwim = fc.record({
  event: fc.constantFrom('50 FR', '100 BK'),
  course: fc.constantFrom(...COURSES),
  timeCs: fc.integer({ min: 3000, max: 3010 }),
  date: fc.constantFrom('2026-01-10', '2026-05-02'),
  dq: fc.boolean(),
});

test('a best is the fastest swim of its event and course that was not disqualified', async () => {
  await fc.assert(
    fc.property(fc.array(anySwim), (swims) => {
      const legal = swims.filter((swim) => !swim.dq);
      const bests = personalBests(swims);
      expect(bests).toHaveLength(new Set(legal.map((swim) => swim.event + swim.course)).size);
      for (const best of bests) {
        const rivals = legal.filter((swim) => swim.event === best.event && swim.course === best.course);
        expect(best.timeCs).toBe(Math.min(...rivals.map((swim) => swim.timeCs)));
        expect(bestSwim(swims, best.event, best.course)).toBe(best);
      }
    }),
  );
});
