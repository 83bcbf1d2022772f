import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bandName } from '@swimtrack/core/age-group';
import { cutDoubts } from '@swimtrack/core/own-cuts/doubts';
import { cutRowsOf } from '@swimtrack/core/own-cuts/rows';
import { progressionOf } from '@swimtrack/core/records/record';
import { editionName } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { readFile as readImport } from '@swimtrack/formats/read-file';
import { withCutsAsFeed } from '@swimtrack/formats/reference-sheet/cuts-feed';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { hasSharedFiles, readSharedCsv, sharedPath } from '../../../../../test/shared-files.ts';
import { tempDir } from '../../../../../test/temp-dir.ts';
import { testServer } from '../../../test/server.ts';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { importFeed, importReading } from '../../results/import/import-reading.ts';
import { loadBundle } from './load-bundle.ts';

const server = await testServer({ cleanUp: afterAll });
await loadBundle(server);

const get = async (url, { visitor } = server) => (await visitor.get(url)).body;
const getEach = async (url) => Promise.all((await get(url)).items.map(({ id }) => get(`${url}/${id}`)));

const [publications, lists, performerLists] = await Promise.all(
  ['/publications', '/records', '/topPerformers'].map(getEach),
);

const cuts = publications.flatMap(({ id, name, type, season, validFrom, validTo, zone, lsc, sets }) =>
  sets.flatMap(({ course, sex, ageMin, ageMax, times }) =>
    times.map(({ event, level, timeCs }) =>
      [
        id,
        name,
        type,
        season,
        validFrom,
        validTo,
        zone,
        lsc,
        course,
        sex,
        ageMin,
        ageMax,
        event,
        level,
        formatTime(timeCs),
      ].join(),
    ),
  ),
);
const recordSwims = lists.flatMap(({ id, category, records }) =>
  records.flatMap((record) =>
    progressionOf(record).map(({ timeCs, holder, team, date, meet }) =>
      [
        id,
        category,
        record.course,
        record.sex,
        record.ageMin,
        record.ageMax,
        record.event,
        formatTime(timeCs),
        holder,
        team,
        date,
        meet,
      ].join(),
    ),
  ),
);
const performances = performerLists.flatMap(({ performers }) =>
  performers.map(({ course, sex, event, rank, timeCs, swimmer, team, date, meet }) =>
    [course, sex, event, rank, formatTime(timeCs), swimmer, team, date, meet].join(),
  ),
);

async function filesIn(folder) {
  const dir = path.join(BUNDLED_DATA_DIR, folder);
  const read = async (file) => [file, await readFile(path.join(dir, file), 'utf8')];
  return new Map(await Promise.all((await readdir(dir)).map(read)));
}

test('the API serves the whole bundle', async () => {
  const standards = await filesIn('standards');
  expect(publications.map(({ id }) => `${id}.csv`).sort()).toEqual([...standards.keys()].sort());
  const tables = [...standards.values()].flatMap((text) => Papa.parse(text.trim(), { header: true }).data);
  const cells = tables.flatMap(({ course, sex, ages, event, ceiling, ...levels }) => Object.values(levels));
  expect(cuts).toHaveLength(cells.filter(Boolean).length);
  const rowsIn = async (folder) =>
    [...(await filesIn(folder)).values()].flatMap((text) => text.trim().split('\n').slice(1)).length;
  expect(recordSwims).toHaveLength(await rowsIn('records'));
  expect(performances).toHaveLength(await rowsIn('top-performers'));
  expect(publications.find(({ id }) => id === 'usas-futures-2027')).toMatchObject({
    confirmed: true,
    meetStart: '2027-07-28',
  });

  const { items } = await get('/standards?type=motivational&course=LCM&sex=F&age=12&season=2024-2028');
  expect(items.map(({ id, ageGroup }) => [id, ageGroup])).toEqual([
    ['usas-motivational-2024-2028-age-group-lcm-f-11-12', '11-12'],
    ['usas-motivational-2024-2028-single-age-lcm-f-12', '12'],
  ]);
  const { times } = await get(`/standards/${items[0].id}`);
  expect(
    times
      .slice(0, 6)
      .map(({ event, level }) => `${event} ${level}`)
      .join(),
  ).toBe('50 FR B,50 FR BB,50 FR A,50 FR AA,50 FR AAA,50 FR AAAA');

  const ids = new Set();
  for (let cursor = '0'; cursor;) {
    const page = await get(`/standards?cursor=${cursor}`);
    for (const { id } of page.items) ids.add(id);
    cursor = page.next;
  }
  expect(ids.size).toBe(publications.flatMap(({ sets }) => sets).length);
});

test('the check for slips doubts fewer than one bundled cut in a thousand', () => {
  const doubts = publications.flatMap((publication) => cutDoubts(cutRowsOf(publication)));
  expect(doubts.filter(({ kind }) => kind === 'implausible' || kind === 'ceiling')).toEqual([]);
  expect(doubts.length).toBeLessThan(cuts.length / 1000);
});

test('a search finds every swim of a holder, former records and relays included', async () => {
  const { items, next } = await get('/records?q=phelps+michael');
  expect([items.length, next]).toEqual([
    recordSwims.filter((swim) => swim.includes('Michael Phelps')).length,
    null,
  ]);
  expect(new Set(items.map(({ listId }) => listId)).size).toBeGreaterThan(3);
  expect(items.some(({ event, current }) => event === '400 MED-R' && !current)).toBe(true);

  const flyers = [];
  for (let cursor = '0'; cursor;) {
    const page = await get(`/records?q=butterfly&cursor=${cursor}`);
    flyers.push(...page.items.map((match) => JSON.stringify(match)));
    cursor = page.next;
  }
  expect(new Set(flyers).size).toBe(recordSwims.filter((swim) => / FL,/.test(swim)).length);
  const relays = (await get('/records?q=gretchen+walsh+relay+scy')).items;
  expect(relays.length).toBe(recordSwims.filter((swim) => /SCY.*-R,.*G Walsh/.test(swim)).length);

  const standing = (await get('/records?q=100+free')).items.filter(({ current }) => current);
  const expected = lists.flatMap(({ records }) => records.filter(({ event }) => event === '100 FR'));
  const keyOf = (record) => [record.listId, record.sex, bandName(record), record.timeCs].join();
  expect(standing.map(keyOf).sort()).toEqual(expected.map(keyOf).sort());
});

describe.skipIf(!hasSharedFiles)('against the compiled figures', () => {
  async function sourceRows(folder, isWanted, cellsOf) {
    const files = (await readdir(sharedPath('reference', folder))).filter(
      (file) => file.endsWith('.csv') && isWanted(file),
    );
    return files.flatMap((file) =>
      readSharedCsv(`reference/${folder}/${file}`).map((row) =>
        cellsOf(Object.values(row), file.slice(0, -4)).join(),
      ),
    );
  }

  test('every row is served as it was compiled', async () => {
    const isPerformers = (file) => file.startsWith('top-');
    const standards = await sourceRows('standards', Boolean, (cells, id) => [id, ...cells]);
    const records = await sourceRows(
      'records',
      (file) => !isPerformers(file),
      (cells, id) => [id, ...cells.slice(1)],
    );
    const compiled = new Set(standards.map((row) => row.split(',', 1)[0]));
    expect(cuts.filter((row) => compiled.has(row.split(',', 1)[0])).sort()).toEqual(standards.sort());
    expect(recordSwims.sort()).toEqual(records.map((row) => row.replace(/,Unknown$/, ',')).sort());
    expect(performances.sort()).toEqual(
      (await sourceRows('records', isPerformers, (cells) => cells.slice(2))).sort(),
    );
  });

  test.each([
    'standards/usas-us-open-2026',
    'standards/lsc-or-a-b-standards-2025-2026',
    'records/olympic-lcm',
  ])('%s, imported as a sheet, is known to be there already', async (file) => {
    const reading = await withCutsAsFeed(await readImport(sharedPath(`reference/${file}.csv`)), {});
    expect((await importReading(server, reading, { source: file })).counts).toEqual({});
  });
});

/** A few publications and a record list, which a test can revise. */
async function smallBundle() {
  const dir = tempDir();
  await cp(BUNDLED_DATA_DIR, dir, { recursive: true });
  const edit = async (file, change) =>
    writeFile(path.join(dir, file), change(await readFile(path.join(dir, file), 'utf8')));
  const keep = (file, pattern) =>
    edit(file, (text) =>
      text
        .split('\n')
        .filter((line, index) => index === 0 || pattern.test(line))
        .join('\n'),
    );
  await keep('standards.csv', /^usas-futures/);
  await keep('records.csv', /^world-junior-lcm/);
  await keep('top-performers.csv', /^ncaa-d1-2013/);
  return { dir, edit, keep };
}

test('a newer bundle revises its own rows and leaves what the operator and users stored', async () => {
  const own = await testServer();
  const { dir, edit, keep } = await smallBundle();
  await loadBundle(own, dir);
  const user = await own.signUp();
  for (const setId of ['usas-futures-2025-scy-f-18-under', 'usas-futures-2027-scy-f-18-under']) {
    await user.put(`/users/me/savedStandards/${setId}`);
  }
  const race = { event: '50 FR', course: 'LCM', sex: 'F', ageGroup: '14-17' };
  await importFeed(own, {
    standardTimes: [
      { setId: 'usas-futures-2026-scy-m-18-under', event: '50 FR', level: 'Qualifying', timeCs: 2111 },
    ],
    records: [
      { ...race, listId: 'world-junior-lcm', timeCs: 2400, holder: 'Nell Swift', date: '2026-12-20' },
    ],
  });

  await keep('standards.csv', /^usas-futures-202[67],/);
  await edit('standards.csv', (text) => text.replace('2026 TYR Futures', '2026 Renamed Futures'));
  await edit('standards/usas-futures-2026.csv', (text) =>
    text.replace(/(SCY,[FM],18 & under,50 FR),.*/g, '$1,22.22'),
  );
  await edit('standards/usas-futures-2027.csv', (text) => text.replaceAll('18 & under', 'Open'));
  await edit('records/world-junior-lcm.csv', (text) => text.replace('24.48,Rikako', '24.49,Rikako'));
  const before = await get('/publications/usas-futures-2026', own);
  await loadBundle(own, dir);

  const girls = await get('/standards/usas-futures-2026-scy-f-18-under', own);
  const boys = await get('/standards/usas-futures-2026-scy-m-18-under', own);
  expect([girls.name, girls.times[0].timeCs, boys.times[0].timeCs]).toEqual([
    '2026 Renamed Futures Championships',
    2222,
    2111,
  ]);
  expect((await get('/publications/usas-futures-2026', own)).revision).not.toBe(before.revision);
  expect((await get('/publications/usas-futures-2025', own)).sets).toHaveLength(1);
  expect((await user.get('/users/me/savedStandards')).body.items.map(({ setId }) => setId)).toEqual([
    'usas-futures-2025-scy-f-18-under',
    'usas-futures-2027-scy-f-open',
  ]);
  const [record] = (await get('/records/world-junior-lcm', own)).records;
  expect(progressionOf(record).map(({ timeCs }) => timeCs)).toEqual([2400, 2417, 2449]);

  await own.db.deleteFrom('performerLists').execute();
  await loadBundle(own, dir);
  expect((await get('/topPerformers', own)).items, 'the same files are not read in again').toEqual([]);
});

test('no two bundled publications have one label', () => {
  const labels = publications.map(editionName);
  expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
});
