import { readFile } from '@swimtrack/formats/read-file';
import { withCutsAsFeed } from '@swimtrack/formats/reference-sheet/cuts-feed';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed, importReading } from '../../results/import/import-reading.ts';

const server = await testServer({ cleanUp: afterAll });
const get = async (url) => (await server.visitor.get(url)).body;
const importSheet = async (text, options) =>
  (
    await importReading(server, await withCutsAsFeed(await readFile(Buffer.from(text), options), options), {
      source: 'sheet',
    })
  ).counts;

const set = { name: 'Otter Cup', type: 'lsc', season: '2026-2027', course: 'SCY', sex: 'F' };
const cut = (setId, level, timeCs) => ({ setId, event: '100 FR', level, timeCs });
const plainFeed = {
  standardSets: [
    { ...set, id: 'cup-12', ageGroup: '11-12' },
    { ...set, id: 'cup-10', ageGroup: '10U' },
  ],
  standardTimes: [cut('cup-12', 'A', 6489), cut('cup-12', 'BB', 7009), cut('cup-10', 'A', 7200)],
};
await importFeed(server, plainFeed);

test('plain sets keep their ids and share a publication, and a time can be replaced alone', async () => {
  expect((await importFeed(server, plainFeed)).counts).toEqual({});
  const { items } = await get('/standards?age=9&season=2026-2027');
  expect(items).toMatchObject([{ id: 'cup-10', ageGroup: '10 & under', name: 'Otter Cup' }]);
  const before = await get(`/publications/${items[0].publicationId}`);
  expect(before.sets.map(({ id }) => id)).toEqual(['cup-10', 'cup-12']);

  await importFeed(server, { standardTimes: [cut('cup-12', 'A', 6479)] });
  expect((await get('/standards/cup-12')).times).toMatchObject([
    { level: 'BB', timeCs: 7009 },
    { level: 'A', timeCs: 6479 },
  ]);
  expect((await get(`/publications/${before.id}`)).revision).not.toBe(before.revision);
});

test('a season finds the editions that span it, and a blank filter is no filter', async () => {
  const edition = (season) => ({ ...set, id: season, name: 'Quad', type: 'zone', season, ageGroup: '13-14' });
  await importFeed(server, { standardSets: ['2021-2024', '2024-2028', '2029'].map(edition) });
  const found = async (query) => (await get(`/standards?type=zone&${query}`)).items.map(({ id }) => id);
  expect(await found('season=2026-2027')).toEqual(['2024-2028']);
  expect(await found('season=2021-2024')).toEqual(['2021-2024']);
  expect(await found('season=2028-2029')).toEqual(['2029']);
  expect(await found('course=&sex=&age=&season=&cursor=')).toEqual(['2029', '2024-2028', '2021-2024']);
});

test('a time of an unknown set, or a set of unreadable ages, is refused', async () => {
  await expect(importFeed(server, { standardTimes: [cut('nowhere', 'A', 6000)] })).rejects.toThrow(/nowhere/);
  expect(() => importFeed(server, { standardSets: [{ ...set, id: 'x', ageGroup: 'minnows' }] })).toThrow(
    /age group/,
  );
  expect((await server.visitor.get('/standards/nowhere')).status).toBe(404);
});

test("sheets add to a publication, replace their own tables, and join next year's edition to its series", async () => {
  const options = { standards: '2027 Otter Champs', lsc: 'pc', course: 'SCY' };
  await importSheet('Event,Girls 11-12\n50 Free,28.09\n50 Fly,31.09', {
    ...options,
    qualifyFrom: '2026-01-01',
  });
  await importSheet('Event,Boys 11-12\n50 Free,27.09', options);
  await importSheet('Event,Girls 12 & Under\n50 Free,28.19', options);
  await importSheet('Event,Girls 11-12\n50 Free,27.99', { standards: '2028 Otter Champs', course: 'SCY' });

  const [first, second] = (await get('/publications')).items.filter(({ name }) => name.endsWith('Champs'));
  expect(first).toMatchObject({
    type: 'lsc',
    lsc: 'PC',
    zone: 'Western',
    season: '2027',
    validFrom: '2026-01-01',
  });
  expect(second).toMatchObject({ series: first.series, lsc: 'PC', season: '2028', validFrom: null });
  expect((await get(`/publications/${first.id}`)).sets).toMatchObject([
    { sex: 'M', ageMin: 11, times: [{ timeCs: 2709 }] },
    { sex: 'F', ageMin: null, times: [{ timeCs: 2819 }] },
  ]);
});

test("saved standards are each account's own, and saving twice is harmless", async () => {
  const url = '/users/me/savedStandards';
  const [pat, sam] = [await server.signUp(), await server.signUp()];
  expect((await server.visitor.put(`${url}/cup-12`)).status).toBe(401);
  expect((await pat.put(`${url}/nowhere`)).status).toBe(404);
  await pat.put(`${url}/cup-12`);
  await pat.put(`${url}/cup-12`);
  await sam.delete(`${url}/cup-12`);
  expect((await pat.get(url)).body.items).toMatchObject([{ setId: 'cup-12', name: 'Otter Cup', ageMax: 12 }]);
  expect((await sam.get(url)).body.items).toEqual([]);
  await pat.delete(`${url}/cup-12`);
  expect((await pat.get(url)).body.items).toEqual([]);
});
