import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const server = await testServer({ cleanUp: afterAll });
const get = async (url) => (await server.visitor.get(url)).body;

const race = { event: '100 FR', course: 'SCY' };
const holdersOf = async (listId) => {
  const [record] = (await get(`/records/${listId}`)).records;
  const names = (marks) => marks.map(({ holder, timeCs }) => `${holder} ${timeCs}`);
  return { standing: names([record, ...record.tiedWith]), previous: names(record.previous) };
};

test('a faster record becomes current and the old one history, and an equal one shares it', async () => {
  const first = { ...race, listId: 'club', timeCs: 5200, holder: 'Åsa Nordén', date: '2020-03-01' };
  const feed = {
    recordLists: [{ id: 'club', name: 'Club Records', category: 'other' }],
    records: [{ ...first, previous: [{ timeCs: 5300, holder: 'Olga Past', date: '1998' }] }],
  };
  await importFeed(server, feed);
  await importFeed(server, {
    records: [{ ...first, timeCs: 5150, holder: 'Nell Swift', date: '2026-11-14' }],
  });
  await importFeed(server, { records: [{ ...first, timeCs: 5150, holder: 'Tia Even', date: '2026-12-05' }] });
  expect((await importFeed(server, feed)).counts).toEqual({});
  expect(await holdersOf('club')).toEqual({
    standing: ['Nell Swift 5150', 'Tia Even 5150'],
    previous: ['Åsa Nordén 5200', 'Olga Past 5300'],
  });
  expect((await get('/records?q=NORDEN+asa')).items).toMatchObject([
    { listId: 'club', listName: 'Club Records', holder: 'Åsa Nordén', current: false },
  ]);
});

test('a mistyped time is corrected by giving the swim again, and a record must say its sex where its list does', async () => {
  const record = { ...race, sex: 'M', holder: 'Abe Quick', date: '2026-11-14' };
  const list = { name: 'Otter Records', lsc: 'PC' };
  await importFeed(server, {
    recordLists: [{ ...list, asOf: '2026-12', records: [{ ...record, timeCs: 4090 }] }],
  });
  await importFeed(server, { recordLists: [{ ...list, records: [{ ...record, timeCs: 4900 }] }] });
  expect(await holdersOf('pc-otter-records')).toEqual({ standing: ['Abe Quick 4900'], previous: [] });
  expect((await get('/records')).items).toContainEqual(
    expect.objectContaining({ id: 'pc-otter-records', category: 'lsc', asOf: '2026-12', courses: ['SCY'] }),
  );

  const vague = { ...race, listId: 'pc-otter-records', timeCs: 4800, holder: 'Kim Unknown' };
  await expect(importFeed(server, { records: [vague] })).rejects.toThrow(/needs "sex"/);
  await expect(importFeed(server, { records: [{ ...vague, listId: 'nowhere' }] })).rejects.toThrow(/nowhere/);
});

test.each(['', '%25', '_', '%27', '4x', '0'])('the search %j finds nothing', async (q) => {
  expect(await get(`/records?q=${q}`)).toEqual({ items: [], next: null });
});
