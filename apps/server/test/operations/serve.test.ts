import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open-database.ts';
import { testLocation } from '../database.ts';
import { anySwimmer, expectWholeWrites, typeTimes, writeMeets } from './season.ts';
import { failure, swimtrackOn } from './swimtrack.ts';

test('a server that is told to stop finishes the request in hand, and logs no personal detail', async () => {
  const location = await testLocation({ postgres: false });
  const swimtrack = swimtrackOn(location, { env: { LOG_LEVEL: 'debug' } });
  await swimtrack.run('import', ...(await writeMeets(location.dataDir, 0, 1)));
  const server = await swimtrack.serve();
  const parent = server.as(await server.signUp());
  const swimmerId = await anySwimmer(parent);

  const database = await openDatabase(location);
  onTestFinished(() => database.db.destroy());
  const importing = await database.db.startTransaction().execute();
  const waiting = typeTimes(parent, swimmerId, 'In hand');
  for (let turn = 0; turn < 5; turn++) await parent.get('/health');
  server.child.kill('SIGINT');
  await server.printed(/stopping/);
  server.child.kill('SIGINT');
  await expect.poll(() => parent.get('/health').catch(() => 'refused')).toBe('refused');
  await importing.rollback().execute();

  expect((await waiting).status).toBe(200);
  const { status, stderr } = await server.ended;
  expect(status).toBe(0);
  await expectWholeWrites(database, ['In hand']);
  expect(stderr.match(/^\{.*/gm).map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'PUT',
      route: '/api/users/me/savedSwimmers/:swimmerId/ownTimes',
      status: 200,
    }),
  );
  expect(stderr).not.toMatch(new RegExp(`quill|pat@|${swimmerId}`));
});

test('what an operator can mend is said in one line', async () => {
  const { dataDir } = await testLocation({ postgres: false });
  async function expectRefusal(message, args, { env, ...location } = {}) {
    expect(await swimtrackOn({ dataDir, ...location }, { env }).run(...args)).toMatchObject(failure(message));
  }
  await expectRefusal('There is no database in', ['backup', path.join(dataDir, 'early')]);

  const server = await swimtrackOn({ dataDir }).serve();
  const file = path.join(dataDir, 'swimtrack.db');
  await writeFile(path.join(dataDir, 'plain'), '');
  await Promise.all([
    expectRefusal('is in use.*--port', ['serve', '--port', new URL(server.url).port]),
    expectRefusal('LOG_LEVEL must be', ['serve'], { env: { LOG_LEVEL: 'loud' } }),
    expectRefusal('DATABASE_URL must look like', ['serve'], { databaseUrl: 'swimtrack.db' }),
    expectRefusal('as the data folder: not a directory', ['serve'], {
      dataDir: path.join(dataDir, 'plain/data'),
    }),
    expectRefusal('is the database itself', ['backup', file, '--force']),
  ]);

  await server.stop('SIGTERM');
  await truncate(file, 100_000);
  await expectRefusal('The database is damaged', ['serve']);
  await writeFile(file, 'Not a database at all');
  await expectRefusal('The database is damaged', ['export']);
});
