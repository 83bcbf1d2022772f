import { expect, onTestFinished, test } from 'vitest';
import { onPostgres, testDatabase } from '../../test/database.ts';
import { openDatabase } from './open-database.ts';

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

test('once serving, a failed write names its cause and undoes its transaction', async () => {
  const { db, engine } = await testDatabase();
  await engine.startServing();
  const add = (on, id) => on.insertInto('teams').values({ id, name: 'Otters' }).execute();

  await add(db, 'kept');
  const twice = db.transaction().execute(async (transaction) => {
    await add(transaction, 'undone');
    await add(transaction, 'kept');
  });
  await expect(twice).rejects.toMatchObject({ code: expect.stringMatching(/^(SQLITE_CONSTRAINT|23505)/) });
  await add(db, 'later');
  expect(await db.selectFrom('teams').select('id').orderBy('id').execute()).toEqual([
    { id: 'kept' },
    { id: 'later' },
  ]);
});

test.skipIf(onPostgres)('between its transactions, a long job lets in the write that waited', async () => {
  const { db, location } = await testDatabase();
  const importer = await openDatabase(location);
  onTestFinished(() => importer.db.destroy());
  expect(await importer.engine.letOthersWrite()).toBe(false);

  const importing = await importer.db.startTransaction().execute();
  const waiting = db.insertInto('teams').values({ id: 'waiting', name: 'Seals' }).execute();
  await importing.commit().execute();
  expect(await importer.engine.letOthersWrite()).toBe(true);
  await waiting;
});
