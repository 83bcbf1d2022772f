import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chaseOf, formatDistance, recordApplies } from './chase.ts';
import { queryMatches, readRecordQuery } from './query.ts';
import { progressionOf, recordsOf, swimmersOf } from './record.ts';

const scope = { listId: 'pool', course: 'LCM', sex: 'F', ageMin: null, ageMax: null, event: '100 FR' };
const LISTS = [
  { id: 'world', name: 'World Records (LCM)', shortName: 'World', category: 'world' },
  { id: 'junior', name: 'World Junior Records (LCM)', shortName: 'World Junior', category: 'world' },
  { id: 'open', name: 'U.S. Open Records', shortName: 'U.S. Open', category: 'national' },
];
const swim = (facts) => ({
  ...scope,
  timeCs: 6000,
  holder: 'Ann Lee',
  team: null,
  date: null,
  meet: null,
  ...facts,
});

test('equal fastest times share a record, and the rest are its history, whatever their order', async () => {
  const swims = [
    swim({ timeCs: 5900, holder: 'Equaller', date: '2025-03-01' }),
    swim({ timeCs: 5900, holder: 'Setter', date: '2024-07-20' }),
    swim({ timeCs: 5950, holder: 'Setter', date: '2024-07-20' }),
    swim({ timeCs: 6100, holder: 'Second', date: '1999-01-02' }),
    swim({ timeCs: 6100, holder: 'First', date: '1998' }),
    swim({ timeCs: 5900, holder: 'SETTER', date: '2024' }),
    swim({ timeCs: 5000, sex: 'M' }),
  ];
  await fc.assert(
    fc.property(fc.shuffledSubarray(swims, { minLength: swims.length }), (shuffled) => {
      const [women, men] = recordsOf(shuffled);
      expect(women).toMatchObject({ holder: 'Setter', timeCs: 5900, tiedWith: [{ holder: 'Equaller' }] });
      expect(
        progressionOf(women)
          .map(({ holder }) => holder)
          .join(),
      ).toBe('Equaller,Setter,Setter,Second,First');
      expect(men.previous).toEqual([]);
    }),
  );
});

test('a relay known by its team alone has no swimmers', () => {
  expect(swimmersOf(swim({ holder: 'Texas', team: 'Texas' }), '400 FR-R')).toEqual([]);
  expect(swimmersOf(swim({ holder: 'A Lee; B Kim' }), '400 FR-R')).toEqual(['A Lee', 'B Kim']);
});

const relay = { event: '400 MED-R', holder: 'G Walsh; Kate Douglass' };

test.each([
  ['sjostrom', { holder: 'Sarah Sjöström' }, true],
  ['zhanle pan', { holder: 'Pan Zhanle' }, true],
  ['Lee, Ann', {}, true],
  ['ann lee 100 free', {}, true],
  ["women's 100m Freestyle long course", {}, true],
  ['100 fre', {}, true],
  ['100', {}, true],
  ['100 free', { event: '1000 FR' }, false],
  ['100 free', { event: '100 BK' }, false],
  ['100m free', { course: 'SCY' }, false],
  ['men 100 free', {}, false],
  ['400 free', { event: '400 FR-R' }, false],
  ['200 b', { event: '200 BK' }, true],
  ['4×100 medley relay', relay, true],
  ['relay douglass', relay, true],
  ['gretchen walsh', relay, true],
  ['alex walsh', relay, false],
  ['gretchen', relay, false],
  ['kate walsh', relay, false],
  ['back', { holder: 'Eva Back' }, true],
  ['back', { event: '50 BK' }, true],
  ['back', {}, false],
  ['%', {}, false],
  ['100 free world record', { listId: 'world' }, true],
  ['100 free world record', { listId: 'junior' }, false],
  ['100 free WR', { listId: 'world' }, true],
  ['world junior records lee', { listId: 'junior' }, true],
  ['U.S. Open 100 free', { listId: 'open' }, true],
  ['U.S. Open 100 free', { listId: 'world' }, false],
  ['junior', { holder: 'Ann Junior' }, true],
  ['girls 11-12 100 free', { ageMin: 11, ageMax: 12 }, true],
  ['girls 11-12 100 free', { ageMin: 13, ageMax: 14 }, false],
  ['girls 11-12 100 free', {}, false],
  ['100 free 10 & under', { ageMax: 10 }, true],
  ['10u 100 free record', { ageMax: 10 }, true],
  ['12 year old 100 free', { ageMin: 11, ageMax: 12 }, true],
])('searching %j in %j is %s', (text, facts, isFound) => {
  expect(readRecordQuery(text, LISTS).some((query) => queryMatches(query, swim(facts)))).toBe(isFound);
});

test('a record applies to its own sex, ages and region', () => {
  const swimmer = { sex: 'F', age: 12, lsc: 'PC', zone: 'Western' };
  const anywhere = { lsc: null, zone: null };
  expect(recordApplies({ ...scope, ageMin: 11, ageMax: 12 }, { lsc: 'PC', zone: 'Western' }, swimmer)).toBe(
    true,
  );
  expect(recordApplies({ ...scope, ageMin: 14, ageMax: 17 }, anywhere, swimmer)).toBe(false);
  expect(recordApplies({ ...scope, sex: null }, anywhere, swimmer)).toBe(false);
  expect(recordApplies(scope, { lsc: 'OR', zone: 'Western' }, swimmer)).toBe(false);
  expect(recordApplies(scope, { lsc: null, zone: 'Eastern' }, swimmer)).toBe(false);
});

test('a swimmer who needs a quarter longer has a fifth of the race left', () => {
  const record = { event: '100 FR', course: 'SCY', timeCs: 4800 };
  expect(chaseOf(record, 6000)).toEqual({ gapCs: 1200, distanceBehind: 20, lengthsBehind: 0.8 });
  expect(chaseOf(record, 4700)).toEqual({ gapCs: -100, distanceBehind: 0, lengthsBehind: 0 });
  expect([formatDistance(20, 'SCY'), formatDistance(0.041, 'LCM')]).toEqual(['20.0 yd', '0.04 m']);
});
