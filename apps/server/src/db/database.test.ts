import { expect, onTestFinished, test } from 'vitest';
import { testDatabase } from '../../test/database.ts';
import { openDatabase } from './database.ts';

test("reads carry on while a write waits for another connection's transaction", async () => {
  const { db, location } = await testDatabase();
  const importer = await openDatabase(location);
  onTestFinished(() => importer.db.destroy());
  const teamIds = async () =>
    (await db.selectFrom('teams').select('id').orderBy('id').execute()).map((row) => row.id);

  const importing = await importer.db.startTransaction().execute();
  await importing.insertInto('teams').values({ id: 'imported', name: 'Otters' }).execute();
  const waiting = db.insertInto('teams').values({ id: 'waiting', name: 'Seals' }).execute();
  expect(await teamIds()).not.toContain('imported');

  await importing.commit().execute();
  await waiting;
  expect(await teamIds()).toEqual(['imported', 'waiting']);
});
