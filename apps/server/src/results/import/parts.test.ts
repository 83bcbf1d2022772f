import { readFile } from '@swimtrack/formats/read-file';
import { expect, test } from 'vitest';
import { hy3File } from '../../../../../packages/formats/test/hy3.ts';
import { meet, swim, swimmer, team } from '../../../../../packages/formats/test/sample-meet.ts';
import { testImporter } from '../../../test/imports.ts';
import { importReading } from './import-reading.ts';
import { meetParts } from './parts.ts';

const EVENTS = ['FR', 'BK', 'BR', 'FL'].flatMap((stroke) =>
  [50, 100, 200].map((yards) => `${yards} ${stroke}`),
);
const nameOf = (index) => `Ada Q${String(index).replace(/\d/g, (digit) => 'bcdfghjklm'[digit].repeat(3))}`;

function meetOf(month, swimmers, timeCs) {
  const swims = EVENTS.map((event) => swim(event, timeCs));
  return meet([team(Array.from({ length: swimmers }, (_, index) => swimmer(nameOf(index), swims)))], {
    name: `Dual ${month}`,
    startDate: `2026-0${month}-10`,
  });
}

test('a long file is asked about before any part is stored, and goes on from where it was stopped', async () => {
  const data = await testImporter();
  const meets = [meetOf(4, 600, 17200), meetOf(5, 600, 17100), meetOf(6, 2, 16500)];
  const readings = await Promise.all(meets.map((one) => readFile(hy3File(one))));
  const zip = { ...readings[0], batches: () => readings.flatMap(({ batches }) => batches()) };
  const importZip = (options) => importReading(data, zip, { source: 'season.zip', ...options });
  const state = async () => [
    await data.exported(),
    await data.db.selectFrom('imports').selectAll().execute(),
  ];

  await data.hy3(meetOf(6, 2, 17000));
  const before = await state();
  await expect(importZip()).rejects.toThrow('--replaces 1');
  expect(await state()).toEqual(before);

  const onProgress = () => {
    throw new Error('Stopped');
  };
  await expect(importZip({ replaces: 1, onProgress })).rejects.toThrow('Stopped');
  expect((await data.meets()).map(({ name }) => name)).toEqual(['Dual 4', 'Dual 6']);
  expect(await importZip({ replaces: 1 })).toMatchObject({
    importId: 3,
    counts: { swims: { added: 600 * EVENTS.length, changed: 2 * EVENTS.length } },
  });
});

test("a zip's two files of one meet share a part, however far apart they are", () => {
  const entrants = [{ swims: Array(6000) }];
  const [first, second, third] = ['Harvest', 'Frost', 'Thaw'].map((name) => ({
    name,
    startDate: '2026-10-03',
    entrants,
  }));
  const reissue = { ...first, name: 'HARVEST' };
  expect(meetParts([first, second, third, reissue])).toEqual([[first, reissue], [second], [third]]);
});
