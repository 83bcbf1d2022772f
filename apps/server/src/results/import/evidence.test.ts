import path from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { testImporter } from '../../../test/imports.ts';
import { setHidden } from '../curation/decisions.ts';
import { findFiles } from './files/find-files.ts';
import { importFiles } from './files/import-files.ts';
import { undoImport } from './undo/undo.ts';

const FIXTURES = path.join(import.meta.dirname, '../../../test/fixtures/reissues');

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const filesIn = (name) => findFiles([path.join(FIXTURES, name)]);
const importAll = (files, options = {}) => Array.fromAsync(importFiles(data, files, options));
const load = async (name, options) => importAll(await filesIn(name), options);
const count = async () => (await data.swims()).length;

test.each([
  ['time-trial-extract', 130],
  ['prelims-after-full', 96],
  ['two-of-three-clubs', 64],
  ['hy3-noon-sdif-night', 96],
  ['cloned-meet-next-week', 96],
  ['same-file-name', 2],
  ['reissue-mends-stroke', 12],
  ['reissue-mends-date-7-days', 24],
  ['twins-wrong-one-entered', 22],
])('%s gives %i swims, the same in either order', async (folder, expected) => {
  const files = await filesIn(folder);
  const outcomes = [];
  for (const order of [files, files.toReversed()]) {
    await data.clear();
    expect((await importAll(order)).map(({ status }) => status)).not.toContain('failed');
    outcomes.push(await data.swims());
  }
  expect(outcomes[0]).toHaveLength(expected);
  expect(outcomes[1]).toEqual(outcomes[0]);
});

test("a boys' file leaves the girls whom the feed gave", async () => {
  await load('feed-then-boys-file');
  expect(await count()).toBe(96);
});

test.each([
  ['two-duals-one-day', { separate: true }, 48, 96],
  ['two-duals-one-day', { replaces: 1 }, 48, 48],
  ['day1-corrected-in-full', { replaces: 1 }, 12, 36],
])('%s is asked about, and with %o goes from %i swims to %i', async (folder, choice, before, after) => {
  const [first, second] = await load(folder);
  expect(first.status).toBe('imported');
  expect(second).toMatchObject({
    status: 'failed',
    error: expect.stringMatching(/--replaces 1.*--separate/s),
  });
  expect(await count()).toBe(before);

  const [{ importId }] = await load(`${folder}/b.hy3`, choice);
  expect((await load(folder)).map(({ status }) => status)).toEqual(['unchanged', 'unchanged']);
  expect(await count()).toBe(after);
  await undoImport(data, importId);
  expect(await count()).toBe(before);
});

test('the older of two files is asked about too', async () => {
  const outcomes = await importAll((await filesIn('two-duals-one-day')).toReversed());
  expect(outcomes.map(({ status }) => status)).toEqual(['imported', 'failed']);
});

test('a sheet read again under other options takes the place of its first reading', async () => {
  for (const options of [{ course: 'LCM' }, { course: 'SCY' }, { course: 'SCY' }, { course: 'LCM' }]) {
    await load('sheet-wrong-course', options);
    expect(await data.swims()).toMatchObject([options]);
    expect(await data.meets()).toMatchObject([options]);
  }
});

test("a swim moved to a twin leaves her sister's id and history alone", async () => {
  await load('twins-wrong-one-entered/1.hy3');
  const ada = (await data.swimmers()).find(({ name }) => name === 'Ada Quill');
  await load('twins-wrong-one-entered');
  expect(await data.swimmers()).toHaveLength(8);
  expect(await data.swimmers()).toContainEqual(expect.objectContaining({ id: ada.id, name: 'Ada Quill' }));
  expect((await data.results()).filter((line) => line.includes('Quill'))).toEqual([
    'Ada Quill 100 FR 6400',
    'Ada Quill 100 FR 6500',
    'Bea Quill 100 BK 7500',
    'Bea Quill 100 FR 5900',
  ]);
});

test.each([
  ['placeholder-birth-date', [8, 17]],
  ['namesakes-10-and-12', [10, 12]],
])('%s gives two swimmers, aged %o', async (folder, ages) => {
  await load(folder);
  expect(await data.swimmers()).toHaveLength(2);
  expect((await data.swims()).map(({ age }) => age).sort((a, b) => a - b)).toEqual(ages);
});

test('two schools with one code are two teams', async () => {
  await load('two-schools-one-code');
  expect(new Set((await data.swims()).map(({ team }) => team))).toEqual(
    new Set(['Lakeside High School', 'Lincoln High School']),
  );
});

test("a hidden swimmer's name in a sheet with no team stays hidden, until the operator shows it", async () => {
  await load('namesakes-10-and-12/1.hy3');
  const [{ id }] = await data.swimmers();
  await setHidden(data, id, true);
  const sheet = (date) =>
    data.file(`Name,Event,Time,Date\nAda Quill,50 Free,35.00,${date}`, { sex: 'F', course: 'SCY' });
  const { notes } = await sheet('2026-05-02');
  expect(await data.exported()).not.toContain('Quill');

  await setHidden(data, notes[0].split(' ').at(-1), false);
  await sheet('2026-06-06');
  expect(JSON.parse(await data.exported()).swims).toHaveLength(2);
});
