import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gridOf } from './grid.ts';
import { withLimitRows, withoutLimitRows } from './limits.ts';
import { ownPublication } from './publication.ts';
import { changesBetween, cutKeyOf, cutRowsOf, tidyCuts, withChanges } from './rows.ts';
import { shortNameOf } from './short-name.ts';

const table = fc.uniqueArray(
  fc.record({
    sex: fc.constantFrom('F', 'M'),
    ageMin: fc.constantFrom(null, 11),
    ageMax: fc.constantFrom(null, 12),
    course: fc.constantFrom('SCY', 'SCM', 'LCM'),
    event: fc.constantFrom('50 FR', '400 FR', '500 FR'),
    level: fc.constantFrom('Qualifying', 'Bonus'),
    timeCs: fc.integer({ min: 3000, max: 3002 }),
    ceilingCs: fc.constantFrom(null, 2800, 2900),
  }),
  { selector: cutKeyOf, maxLength: 40, size: 'max' },
);

const sorted = (rows) => rows.map((row) => `${cutKeyOf(row)} ${row.timeCs} ${row.ceilingCs}`).sort();
const cut = (more) => ({ sex: 'F', ageMin: 11, ageMax: 12, course: 'SCY', level: 'Qualifying', ...more });

test('the changes between two tables turn one into the other', () =>
  fc.assert(
    fc.property(table, table, (before, after) => {
      expect(sorted(withChanges(before, changesBetween(before, after)))).toEqual(sorted(after));
      expect(changesBetween(after, after)).toEqual({ put: [], remove: [] });
    }),
  ));

test('limits given rows of their own fold back to the same cuts', () =>
  fc.assert(
    fc.property(table, (rows) => {
      expect(withoutLimitRows(withLimitRows(rows))).toEqual(rows);
    }),
  ));

test('a publication holds every cut, and the review shows each on its page', () =>
  fc.assert(
    fc.property(table, (times) => {
      expect(sorted(cutRowsOf(ownPublication({ id: 'own', name: 'Own', times })))).toEqual(sorted(times));
      for (const row of times) {
        const cells = gridOf(times, row).lines.flatMap((line) => line.cells);
        expect(cells.filter((cell) => cell.row === row).map(({ key }) => cutKeyOf(key))).toEqual([
          cutKeyOf(row),
        ]);
      }
    }),
  ));

test('a "Cut Off" row is a limit and never a cut, unless the table has nothing else', () => {
  const limit = cut({ event: '50 FR', level: 'Cut Off', timeCs: 2800 });
  const qualifying = cut({ event: '50 FR', timeCs: 3000 });
  expect(tidyCuts([limit, qualifying, { ...limit, event: '50 BK' }])).toEqual([
    { ...qualifying, ceilingCs: 2800 },
  ]);
  expect(tidyCuts([limit])).toEqual([{ ...limit, level: 'Qualifying' }]);
});

test('yards and metres share a line of the review', () => {
  const rows = [
    cut({ event: '400 FR', course: 'LCM', timeCs: 31000 }),
    cut({ event: '500 FR', timeCs: 35000 }),
  ];
  expect(gridOf(rows, rows[0]).lines.map(({ title }) => title)).toEqual(['500/400 Free']);
});

test.each([
  ['Pine Tree Age Group State Qualifying Times', 'State'],
  ['LAKES ZONE CHAMPS', 'Zones'],
  ['Silver State Championships', null],
  ['Interstate Open', null],
])('the short name of "%s" is %s', (title, name) => expect(shortNameOf(title)).toBe(name));
