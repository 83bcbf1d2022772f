import { COURSES, individualEvents } from '@swimtrack/core/event';
import { cutsCsv } from '@swimtrack/core/own-cuts/csv';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readText } from '../../test/read.ts';

const text = fc.constantFrom(
  ...['Otter State', '=SUM(A1)', '+1', '-A', '@home', "'=x", "'tis", 'a,b;c|d', 'the "Big" one', 'Año 李'],
  ...[
    'gold',
    'Bonus A',
    'State Cut',
    'Faster Than',
    'Event',
    '50 Free',
    '11-12',
    '28.09',
    'Girls',
    'Team Records',
  ],
);

const row = fc
  .record({
    sex: fc.constantFrom('F', 'M', 'X'),
    band: fc.constantFrom([null, null], [null, 10], [11, 12], [13, 13], [19, null]),
    course: fc.constantFrom(...COURSES),
    race: fc.nat(17),
    level: text,
    timeCs: fc.integer({ min: 1000, max: 359_999 }),
    ceilingCs: fc.option(fc.integer({ min: 900, max: 999 })),
  })
  .map(({ band: [ageMin, ageMax], race, ...rest }) => ({
    ...{ ...rest, ageMin, ageMax },
    event: individualEvents(rest.course)[race] ?? '200 MED-R',
  }));
const keyOf = ({ sex, ageMin, ageMax, course, event, level }) =>
  [sex, ageMin, ageMax, course, event, level].join();

test('an exported table reads back the same, and no cell of it is a formula', async () => {
  const facts = fc.record(
    { name: text, publisher: text, validFrom: fc.constant('2026-09-01') },
    { requiredKeys: ['name'] },
  );
  const tables = fc.uniqueArray(row, { selector: keyOf, minLength: 1 }).chain((rows) =>
    // A second level of the first event, with no limit of its own.
    fc.constant([...rows, { ...rows[0], level: 'Second', ceilingCs: null }]),
  );
  await fc.assert(
    fc.asyncProperty(facts, tables, async (publication, rows) => {
      const csv = cutsCsv(publication, rows);
      expect(
        Papa.parse(csv)
          .data.flat()
          .filter((cell) => /^[=+\-@]/.test(cell)),
      ).toEqual([]);
      const { batches, unread } = await readText(csv);
      const [{ document }] = batches;
      const sorted = (all) =>
        all.map((each) => ({ ...each })).sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
      expect(sorted(document.standards)).toEqual(sorted(rows));
      expect([document.publication, document.questions, unread]).toEqual([{ ...publication }, [], []]);
    }),
    { seed: 18, numRuns: 60 },
  );
});
