import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { allRows } from '../../test/all-rows.ts';
import { onPostgres, testDatabase, testLocation } from '../../test/database.ts';
import { becomeLaterRelease } from '../../test/later-release.ts';
import { restore } from '../ops/backup/restore.ts';
import { openData } from '../ops/data-folder/open-data.ts';
import { openDatabase } from './open-database.ts';

async function closedAfter(opening) {
  const database = await opening;
  onTestFinished(() => database.db.destroy());
  return database;
}

test('several processes can create one database at once, and open it during an import', async () => {
  const location = await testLocation();
  const [{ db, engine }] = await Promise.all([1, 2, 3].map(() => closedAfter(openDatabase(location))));
  await db.transaction().execute(async (importing) => {
    await engine.lock(importing, 'import');
    await importing.insertInto('teams').values({ id: 'otters', name: 'Otters' }).execute();
    const opened = await closedAfter(openDatabase(location));
    expect(await opened.db.selectFrom('teams').selectAll().execute()).toEqual([]);
  });
});

test('a failed upgrade changes nothing, and an older release refuses an upgraded database', async () => {
  const { location, ...database } = await testDatabase();
  await database.db.insertInto('teams').values({ id: 'otters', name: 'Otters' }).execute();
  const before = await allRows(database);

  becomeLaterRelease(async (schema) => {
    await schema.dropTable('teams').execute();
    await schema.dropTable('lanes').execute();
  });
  await expect(openDatabase(location)).rejects.toThrow('lanes');
  expect(await allRows(database)).toEqual(before);

  const goBack = becomeLaterRelease();
  const { db } = await closedAfter(openDatabase(location));
  expect(await db.selectFrom('teams').select('title').execute()).toEqual([{ title: 'Otters' }]);
  goBack();
  await expect(openDatabase(location)).rejects.toThrow(/from a newer release.*999-later/);
});

test.skipIf(onPostgres)('an upgrade first takes a backup that the earlier release restores', async () => {
  // It says that it is backing up before the upgrade.
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { dataDir } = await testLocation();
  const old = await closedAfter(openData({ data: dataDir }, ''));
  const before = await allRows(old);
  expect((await stat(path.join(dataDir, 'swimtrack.db'))).mode & 0o777).toBe(0o600);

  const goBack = becomeLaterRelease();
  await closedAfter(openData({ data: dataDir }, ''));
  goBack();

  const [backup] = await readdir(path.join(dataDir, 'backups'));
  await expect(restore(old, path.join(dataDir, 'backups', backup))).rejects.toThrow('newer release');
  const rolledBack = await testDatabase();
  await restore(rolledBack, path.join(dataDir, 'backups', backup));
  expect(await allRows(rolledBack)).toEqual(before);
});
