import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { hy3File } from '../../../../../../packages/formats/test/hy3.ts';
import { meet, swim, swimmer, team } from '../../../../../../packages/formats/test/sample-meet.ts';
import { testLocation } from '../../../../test/database.ts';
import { testImporter } from '../../../../test/imports.ts';
import { undoImport } from '../undo/undo.ts';
import { findFiles } from './find-files.ts';
import { importFiles } from './import-files.ts';

const data = await testImporter({ cleanUp: afterAll });
const { dataDir: scratch } = await testLocation({ postgres: false, cleanUp: afterAll });
beforeEach(data.clear);

const resultsOf = (month, timeCs, facts, more) =>
  hy3File(
    meet([team([swimmer('Ada Quill', [swim('100 FR', timeCs)], facts)])], {
      name: `Meet ${month}`,
      startDate: `2026-0${month}-10`,
      ...more,
    }),
  );

async function filesOf(...contents) {
  const folder = await mkdtemp(path.join(scratch, 'files'));
  for (const [index, content] of contents.entries())
    await writeFile(path.join(folder, `${index}.hy3`), content);
  return findFiles([folder]);
}

const importAll = (files, options = {}) => Array.fromAsync(importFiles(data, files, options));

async function held() {
  const { db } = data;
  const bests = db.selectFrom('seasonBests').select(['board', 'timeCs', 'scopes', 'date']);
  const counts = db.selectFrom('bestsPerSecond').selectAll();
  return {
    swims: await data.swims(),
    bests: await bests.orderBy('board').execute(),
    counts: await counts.orderBy('board').orderBy('scope').execute(),
  };
}

test.each([
  ['a faster swim', resultsOf(5, 6400)],
  ['a reissue with a slower time', resultsOf(4, 6800, {}, { writtenAt: '2026-11-01T10:00' })],
  ['a birth date that moves an age group', resultsOf(5, 6900, { birthDate: '2015-05-01', age: 11 })],
])('files that share a transaction give what they give one by one: %s', async (_, last) => {
  const first = resultsOf(4, 6500, { birthDate: null, age: 11 });
  // A run's first file has a transaction to itself.
  const files = await filesOf(resultsOf(3, 9000, { sex: 'M' }), first, '', first, last);
  const outcomes = [];
  for (const file of files) outcomes.push(...(await importAll([file])));
  const expected = await held();
  expect(outcomes.map(({ status }) => status)).toEqual([
    'imported',
    'imported',
    'failed',
    'unchanged',
    'imported',
  ]);

  await data.clear();
  expect(await importAll(files)).toEqual(outcomes);
  expect(await held()).toEqual(expected);
});

test('each is undone alone', async () => {
  const [, fastest] = await importAll(
    await filesOf(resultsOf(4, 6500), resultsOf(5, 6300), resultsOf(6, 6400)),
  );
  await undoImport(data, fastest.importId);
  expect(await held()).toMatchObject({ swims: { length: 2 }, bests: [{ timeCs: 6400 }] });
});

test('a feed keeps its place among results files', async () => {
  const sheet = 'Name,Event,Time,Date,Meet\nAda Quill,100 FR SCY,1:05.20,2026-11-14,Dual';
  const feed = JSON.stringify({ teams: [{ id: 'seals', name: 'Seals' }] });
  const outcomes = await importAll(await filesOf(sheet, feed, resultsOf(4, 6500)), { sex: 'F' });
  expect(outcomes.map(({ format, importId }) => [format, importId])).toEqual([
    ['csv', 1],
    ['feed', 2],
    ['hy3', 3],
  ]);
});

test('when told to stop, it starts no further file', async () => {
  const stop = new AbortController();
  const outcomes = importFiles(data, await filesOf('', resultsOf(4, 6500)), { signal: stop.signal });
  await outcomes.next();
  stop.abort();
  expect(await Array.fromAsync(outcomes)).toEqual([]);
  expect(await data.meets()).toEqual([]);
});

test('when storing one file breaks, those before it are stored and reported', async () => {
  const engine = {
    ...data.engine,
    inserts(table, columns, rows, ending) {
      if (table === 'swims' && rows[0].timeCs === 6300) throw new Error('Broken');
      return data.engine.inserts(table, columns, rows, ending);
    },
  };
  const outcomes = importFiles(
    { ...data, engine },
    await filesOf(resultsOf(3, 6600), resultsOf(4, 6500), resultsOf(5, 6300)),
    {},
  );
  await outcomes.next();
  expect((await outcomes.next()).value.status).toBe('imported');
  await expect(outcomes.next()).rejects.toThrow('Broken');
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6500', 'Ada Quill 100 FR 6600']);
  expect(await data.meets()).toHaveLength(2);
});
