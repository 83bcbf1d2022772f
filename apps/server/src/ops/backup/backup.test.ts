import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { SAMPLE_MEET } from '../../../../../packages/formats/test/sample-meet.ts';
import { allRows } from '../../../test/all-rows.ts';
import { clientOf, PASSWORD } from '../../../test/client.ts';
import { testDatabase, testLocation } from '../../../test/database.ts';
import { importing } from '../../../test/imports.ts';
import { becomeLaterRelease } from '../../../test/later-release.ts';
import { testServer } from '../../../test/server.ts';
import { createApp } from '../../http/app.ts';
import { backUp } from './back-up.ts';
import { restore } from './restore.ts';

const source = await testServer({ cleanUp: afterAll });
const folder = source.location.dataDir;
const file = path.join(folder, 'nightly.backup');

await importing(source).hy3(SAMPLE_MEET);
await source.db
  .insertInto('teams')
  .values({ id: '007', name: 'Line\nbreak \u2028 "Ötters" \\ 🏊' })
  .execute();
const parent = await source.signUp({ email: 'pat@example.com', premium: true });
const [zoe] = (await parent.get('/swimmers?q=marsh')).body.items;
await parent.put(`/users/me/savedSwimmers/${zoe.id}/ownTimes`, {
  times: [{ id: crypto.randomUUID(), event: '50 FR', course: 'SCY', timeCs: 3001, date: '2026-12-01' }],
});
const stored = await allRows(source);
await backUp(source, file);

test('a backup is private, and restoring it gives back every row, session and password', async () => {
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  const target = await testDatabase();
  await restore(target, file);
  expect(stored.ownTimes).toHaveLength(1);
  expect(await allRows(target)).toEqual(stored);

  const app = await createApp(target, { demo: false, localPurchases: false });
  expect((await clientOf(app, parent.token).get('/users/me/ownTimes')).body.items).toHaveLength(1);
  expect(
    (await clientOf(app).post('/auth/signin', { email: 'pat@example.com', password: PASSWORD })).status,
  ).toBe(200);
});

test('after a restore, no revision that a device may hold comes back with other swims', async () => {
  const data = importing(await testDatabase());
  const earlier = path.join(folder, 'earlier.backup');
  const swimmer = (id) => ({ id, name: `Ada ${id}`, sex: 'F', birthYear: 2013 });
  const results = (timeCs) => ({
    swimmers: [swimmer('kept'), swimmer('later')],
    meets: [{ id: 'm', name: 'Open', startDate: '2026-07-11', course: 'SCY' }],
    swims: ['kept', 'later'].map((swimmerId) => ({
      ...{ swimmerId, meetId: 'm', event: '100 FR', course: 'SCY', timeCs, date: '2026-07-11', dq: false },
    })),
  });
  const revisions = async () => (await data.swimmers()).map(({ id, revision }) => `${id} ${revision}`);

  await data.feed({ swimmers: [swimmer('kept')] });
  await backUp(data, earlier);
  await data.feed(results(6100));
  const held = await revisions();
  await restore(data, earlier, { force: true });
  await data.feed(results(6900));
  expect(new Set([...held, ...(await revisions())]).size).toBe(4);
});

test('a backup is of one moment, and holds up no write', async () => {
  const { db, engine } = source;
  onTestFinished(() => db.deleteFrom('teams').where('name', '=', 'Late').execute());
  async function* scan(transaction, table, size) {
    await db.insertInto('teams').values({ id: table, name: 'Late' }).execute();
    yield* engine.scan(transaction, table, size);
  }
  const rowCounts = await backUp({ db, engine: { ...engine, scan } }, path.join(folder, 'busy.backup'));
  expect(rowCounts.teams).toBe(stored.teams.length);
});

test('neither a file nor data is replaced unasked, and tables of other programs never are', async () => {
  const precious = path.join(folder, 'precious');
  await writeFile(precious, 'kept');
  await expect(backUp(source, precious)).rejects.toThrow('--force');
  expect(await readFile(precious, 'utf8')).toBe('kept');
  await backUp(source, precious, { force: true });
  await expect(backUp(source, path.join(folder, 'no/such'))).rejects.toThrow('no such file or directory');
  expect((await readdir(folder)).filter((name) => name.endsWith('.partial'))).toEqual([]);

  const target = await testServer();
  await target.signUp();
  await sql`create table lockers as select 7 as number`.execute(target.db);
  const before = await allRows(target);
  await expect(restore(target, precious)).rejects.toThrow('--force');
  expect(await allRows(target)).toEqual(before);
  await restore(target, precious, { force: true });
  expect(await allRows(target)).toEqual({ ...stored, lockers: ['{"number":7}'] });
});

test('a file that is not a whole backup is refused, and changes nothing even with --force', async () => {
  const bytes = await readFile(file);
  const lines = gunzipSync(bytes).toString().trimEnd().split('\n');
  const edited = (change) => gzipSync(change(lines).join('\n'));
  const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 16 : byte));
  const cases = [
    ...[0, 5, bytes.length >> 1, bytes.length - 1].map((length) => [bytes.subarray(0, length), /damaged/]),
    ...[40, bytes.length >> 1, bytes.length - 6].map((at) => [flipped(at), /damaged/]),
    [edited((all) => all.slice(0, -1)), /cut short/],
    [edited((all) => all.toSpliced(2, 1)), /cut short/],
    [
      edited((all) => all.map((line) => line.replace('"timeCs"', '"time\\"Cs"'))),
      /not as its release makes it/,
    ],
    ['{"swims":[]}', /not a file that "swimtrack backup" made/],
  ];
  const { dataDir } = await testLocation({ postgres: false });
  const broken = path.join(dataDir, 'broken.backup');
  await expect(restore(source, broken)).rejects.toThrow('no such file or directory');
  for (const [content, message] of cases) {
    await writeFile(broken, content);
    await expect(restore(source, broken, { force: true })).rejects.toThrow(message);
  }
  expect(await allRows(source)).toEqual(stored);
});

test('a later release restores a backup through its migrations, and an earlier one refuses its backups', async () => {
  const goBack = becomeLaterRelease();
  const later = await testDatabase();
  await restore(later, file);
  const teams = stored.teams.map((row) => row.replace('"name":', '"title":'));
  expect(await allRows(later)).toEqual({ ...stored, teams });

  const laterFile = path.join(folder, 'later.backup');
  await backUp(later, laterFile);
  goBack();
  await expect(restore(source, laterFile, { force: true })).rejects.toThrow(
    'later.backup is from a newer release',
  );
});
