import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onPostgres, testDatabase, testLocation } from '../../../test/database.ts';
import { importFeed } from '../../results/import/import-reading.ts';
import { openDemo } from './open-demo.ts';

const TODAY = '2027-01-06';

const countsOf = ({ db }) =>
  Promise.all(
    ['swims', 'user', 'savedSwimmers', 'savedStandards', 'timeGoals'].map(
      async (table) =>
        (await db.selectFrom(table).select(db.fn.countAll().as('rows')).executeTakeFirst()).rows,
    ),
  );

test.skipIf(onPostgres)(
  'the demo ignores DATABASE_URL, finishes an interrupted start, and stops once real data is added',
  async () => {
    vi.stubEnv('DATABASE_URL', 'not a database');
    onTestFinished(() => vi.unstubAllEnvs());
    const { dataDir } = await testLocation();
    const first = await openDemo(dataDir, TODAY);
    const counts = await countsOf(first);
    expect(counts[0]).toBeGreaterThan(20_000);
    expect(counts.slice(1)).toEqual([2, 12, 6, 3]);
    await first.db.destroy();

    await rm(path.join(dataDir, 'demo-ready.txt'));
    const second = await openDemo(dataDir, '2027-03-01');
    expect(await countsOf(second)).toEqual(counts);
    await importFeed(second, { teams: [{ id: 'real', name: 'Real Club' }] }, { source: 'results.json' });
    await second.db.destroy();

    await expect(openDemo(dataDir, TODAY)).rejects.toThrow('holds data imported from results.json');
  },
  60_000,
);

test.skipIf(onPostgres)('the demo leaves another data folder untouched', async () => {
  const { dataDir } = (await testDatabase()).location;
  const files = await readdir(dataDir);
  await expect(openDemo(dataDir, TODAY)).rejects.toThrow('was not made by the demo');
  expect(await readdir(dataDir)).toEqual(files);
});
