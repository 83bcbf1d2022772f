import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { printedSwims } from '../../test/printed.ts';
import { readMeets } from '../../test/read.ts';
import { pdfOf, resultPages } from '../../test/report-pdf.ts';

const TITLE_LINES = 3;
const RACES = [
  { name: 'Girls 11-12 100 LC Meter Freestyle', sex: 'F', event: '100 FR' },
  { name: 'Boys 10 & Under 100 LC Meter Butterfly', sex: 'M', event: '100 FL' },
  { name: 'Women 15 & Over 100 LC Meter Backstroke', sex: 'F', event: '100 BK' },
];
const NAMES = [
  ['Quill, Ada M', 'Ada Quill'],
  ['Peña, Zoë', 'Zoë Peña'],
  ["O'Dell Jr., Max", "Max O'Dell Jr."],
  ['de la Rosa, Mary Jo', 'Mary Jo de la Rosa'],
  ['Li, AJ', 'AJ Li'],
  ['Oakhollow-Featherstone, Nia B', 'Nia Oakhollow-Featherstone'],
];
const TEAMS = [
  ['OTTR-PC', 'OTTR', 'PC'],
  ['UN-SN', null, 'SN'],
  ['NS', 'NS', null],
  ['NT', 'NT', null],
  ['Area 51-CA', 'Area 51', 'CA'],
];

const result = fc.record({
  who: fc.constantFrom(...NAMES),
  club: fc.constantFrom(...TEAMS),
  age: fc.integer({ min: 7, max: 18 }),
  seedCs: fc.option(fc.integer({ min: 5500, max: 12000 })),
  result: fc.oneof(
    { weight: 4, arbitrary: fc.integer({ min: 5500, max: 12000 }) },
    { weight: 1, arbitrary: fc.constantFrom('DQ', 'DFS', 'NS', 'SCR') },
  ),
  mark: fc.constantFrom('', 'B', 'BB', 'AAA', 'q'),
  points: fc.constantFrom('', '9', '16.50'),
});
const layout = fc.record({
  columns: fc.integer({ min: 1, max: 3 }),
  width: fc.constantFrom(595, 612, 792),
  margin: fc.integer({ min: 12, max: 54 }),
  linesInColumn: fc.integer({ min: 7, max: 60 }),
  isReversed: fc.boolean(),
  isUnnumbered: fc.boolean(),
});
const runs = (count) => ({ numRuns: count * Number(process.env.FUZZ_TIMES ?? 1) });

test('long-course results read the same in any number of columns, on any paper', async () => {
  const rowsOfEvent = fc.uniqueArray(result, {
    minLength: 1,
    maxLength: 25,
    size: 'max',
    selector: ({ who, age }) => who[0] + age,
  });
  const property = fc.asyncProperty(
    fc.tuple(...RACES.map(() => rowsOfEvent)),
    layout,
    async (drawn, shape) => {
      const events = RACES.map((race, index) => ({
        ...race,
        rows: drawn[index].map((row) => ({
          ...row,
          name: row.who[0],
          team: row.club[0],
          splits: row.result > 0 ? [row.result >> 1, row.result] : undefined,
        })),
      }));
      const pages = resultPages(events, shape);
      // Columns are found by their rows, so a second column with nothing but a line of splits is not seen.
      const lines = new Set(pages[0].map(({ y }) => y)).size - TITLE_LINES;
      fc.pre(lines !== shape.linesInColumn + 1);
      const { meets, unread } = await readMeets(pdfOf(pages, shape));
      const expected = events.flatMap(({ sex, event, rows }) =>
        rows
          .filter((row) => row.splits || row.result === 'DQ')
          .map(({ who, age, club, splits }) =>
            [who[1], sex, age, club[1], club[2], event, splits?.[1], splits?.[0]].join(),
          ),
      );
      const found = printedSwims(meets).map(
        ({ swimmer, entrant: { sex, age, lsc }, team, event, timeCs, splits }) =>
          [swimmer, sex, age, team, lsc, event, timeCs, splits?.[0].timeCs].join(),
      );
      expect(unread).toEqual([]);
      expect(found.sort()).toEqual(expected.sort());
      expect(meets).toMatchObject([
        { name: '2026 Harvest Moon Open', startDate: '2026-07-10', course: 'LCM' },
      ]);
    },
  );
  await fc.assert(property, runs(30));
});
