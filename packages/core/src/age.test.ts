import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AGE_GROUPS, bandName, parseBand } from './age-group.ts';
import { ageOn, ageRangeOn, birthWindow, formatAgeRange } from './age.ts';
import { addDays, yearOf } from './calendar.ts';
import { seasonOf } from './season.ts';

const dayFrom = (start, days) => fc.nat(days).map((offset) => addDays(start, offset));

test('ages seen at meets never rule out the true birthday, and agree with every meet', async () => {
  await fc.assert(
    fc.property(dayFrom('2008-01-01', 3000), fc.array(dayFrom('2020-01-01', 2500)), (born, meets) => {
      const sightings = meets.map((date) => ({ date, age: ageOn(born, date) }));
      const window = birthWindow({ birthYear: yearOf(born), sightings });
      expect(window.earliest <= born && born <= window.latest).toBe(true);
      for (const { date, age } of sightings) expect(ageRangeOn(window, date)).toEqual({ min: age, max: age });
    }),
  );
});

test('a birth year alone gives two possible ages', () => {
  expect(formatAgeRange(ageRangeOn(birthWindow({ birthYear: 2014 }), '2027-01-06'))).toBe('12 or 13');
  expect(birthWindow({})).toBeNull();
});

test('a leap-day swimmer ages up on 1 March', () => {
  expect([ageOn('2016-02-29', '2027-02-28'), ageOn('2016-02-29', '2027-03-01')]).toEqual([10, 11]);
});

test('age groups read back from their names', () => {
  expect(AGE_GROUPS.map((group) => parseBand(bandName(group)))).toEqual(AGE_GROUPS);
});

test('the season turns on 1 September', () => {
  expect(['2026-08-31', '2026-09-01'].map(seasonOf)).toEqual(['2025-2026', '2026-2027']);
});
