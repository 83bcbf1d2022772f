import { afterAll, beforeEach, expect, test } from 'vitest';
import { meet, swim, team } from '../../../../../../packages/formats/test/sample-meet.ts';
import { testImporter } from '../../../../test/imports.ts';
import { ada, FIRST } from '../../../../test/small-meet.ts';
import { undoImport } from '../undo/undo.ts';

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const sheet = (rows, source = 'times.csv') =>
  data.file(['Name,Event,Time,Date,Meet', ...rows].join('\n'), { sex: 'F', course: 'SCY', source });

test.each(['Harvest Moon Invitational', 'Harvest'])(
  'rows from "%s" never double a result, and add the rest',
  async (name) => {
    const rows = [
      `Ada Quill,100 Free,1:05.20,2026-10-04,${name}`,
      `Ada Quill,200 IM,2:40.00,2026-10-04,${name}`,
    ];
    await data.inBothOrders(
      () => data.hy3({ ...FIRST, endDate: '2026-10-04' }),
      () => sheet(rows),
      async () => {
        expect((await data.results()).filter((line) => line.startsWith('Ada'))).toEqual([
          'Ada Quill 100 FR 6520',
          'Ada Quill 200 IM 16000',
          'Ada Quill 50 BK 3500',
        ]);
        expect(await data.swimmers()).toHaveLength(3);
      },
    );
  },
);

test('a row does not revive a DQ, and comes back when the results file is undone', async () => {
  await sheet(['Ada Quill,100 Free,1:05.20,2026-10-03,Harvest Moon Invitational']);
  const { importId } = await data.hy3(meet([team([ada(swim('100 FR', 6520, { status: 'dq' }))])]));
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6520 DQ']);
  await undoImport(data, importId);
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6520']);
});

test('one time swum at two meets of a week is two swims, which a second sheet does not double', async () => {
  await sheet([
    'Ada Quill,50 Free,30.00,2026-10-01,School Dual',
    'Ada Quill,50 Free,30.00,2026-10-03,Club Open',
  ]);
  await sheet(['Ada Quill,50 Free,30.00,2026-10-03,The Open'], 'other.csv');
  expect((await data.swims()).map((row) => row.meet)).toEqual(['Club Open', 'School Dual']);
});

test('a sheet saved under another name mends the one whose rows it repeats', async () => {
  const rows = (time) => [
    'Ada Quill,100 Free,1:05.20,2026-10-03,Dual',
    `Ada Quill,50 Back,${time},2026-10-03,Dual`,
  ];
  await sheet(rows('25.00'));
  await sheet(rows('35.00'), 'times (1).csv');
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6520', 'Ada Quill 50 BK 3500']);
});

test('a long sheet goes in by parts, each row once, and a second time changes nothing', async () => {
  const rows = Array.from(
    { length: 5200 },
    (_, index) => `Ada Quill,100 Free,${60 + (index % 30)}.${10 + (index % 89)},2026-10-03,Dual ${index}`,
  );
  const { counts } = await sheet(rows);
  expect([counts.swims.added, counts.meets.added, counts.swimmers.added]).toEqual([5200, 5200, 1]);
  expect(await sheet(rows)).toMatchObject({ importId: null });
});

test('a sheet saved again mends its own times and removes nothing', async () => {
  await sheet(['Ada Quill,100 Free,1:05.20,2026-10-03,Dual', 'Ada Quill,50 Back,35.00,2026-10-03,Dual']);
  await sheet(['Ada Quill,100 Free,1:06.20,2026-10-03,Dual']);
  await sheet(['Ada Quill,50 Back,34.80,2026-10-03,Dual'], 'finals.csv');
  expect(await data.results()).toEqual([
    'Ada Quill 100 FR 6620',
    'Ada Quill 50 BK 3480',
    'Ada Quill 50 BK 3500',
  ]);
});

test.each([
  [14, 1],
  [8, 2],
])('a sheet of one name at 14 for a club and at %d unattached is %d swimmers', async (age, count) => {
  const rows = [
    'Event,Time,Age,Club,Date',
    '50 Free,27.83,14,Heron Aquatics,2026-01-17',
    `50 Free,37.41,${age},Unattached,2026-03-14`,
  ];
  await data.file(rows.join('\n'), { swimmer: 'Wren Tallowmere', sex: 'F', course: 'SCY' });
  expect(await data.swimmers()).toHaveLength(count);
});
