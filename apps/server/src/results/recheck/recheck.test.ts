import path from 'node:path';
import { expect, test } from 'vitest';
import { testImporter } from '../../../test/imports.ts';
import { restore } from '../../ops/backup/restore.ts';
import { recheck } from './recheck.ts';

/** Release 0.1 imported folders of test/fixtures/reissues into each backup. The bundled data is left out. */
async function filledByFirstRelease(name) {
  const data = await testImporter();
  await restore(data, path.join(import.meta.dirname, '../../../test/fixtures/release-0.1', name));
  return data;
}

// From twins-wrong-one-entered, two-schools-one-code and feed-then-boys-file.
test('lists what release 0.1 dropped and joined, and changes it only on request', async () => {
  const data = await filledByFirstRelease('dropped-and-joined.backup');
  const run = (options = {}) => Array.fromAsync(recheck(data, options));
  const before = await data.exported();
  const twins = async () => (await data.swimmers()).filter(({ name }) => name.endsWith('Quill'));
  const [{ id }] = await twins();
  const swims = (await data.swims()).length;

  const found = Object.groupBy(await run(), (line) => line.split(':')[0]);
  expect(found).toEqual({
    'dropped swim': expect.objectContaining({ length: 24 }),
    'two people': [expect.stringContaining('Ada Quill and Bea Quill')],
    'two teams': [expect.stringContaining('Lakeside High School and Lincoln High School')],
  });
  expect(await data.exported()).toBe(before);

  await run({ repair: true });
  expect(await data.swims()).toHaveLength(swims + 24);
  expect(await twins()).toMatchObject([{ id, name: 'Ada Quill' }, { name: 'Bea Quill' }]);
  expect((await data.swims()).filter(({ team }) => team === 'Lincoln High School')).toHaveLength(3);
  expect(await run()).toEqual([]);
});

test('leaves to the operator whether two duals of one day are two meets', async () => {
  const data = await filledByFirstRelease('two-duals-one-day.backup');
  expect(await Array.fromAsync(recheck(data, { repair: true }))).toEqual([
    expect.stringContaining('--separate 3'),
  ]);
  expect(await data.swims()).toHaveLength(72);
  await Array.fromAsync(recheck(data, { repair: true, separate: [3] }));
  expect([(await data.meets()).length, (await data.swims()).length]).toEqual([2, 96]);
});
