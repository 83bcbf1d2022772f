import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../../test/client.ts';
import { commandOn } from '../../test/command.ts';
import { onPostgres, testDatabase, testLocation } from '../../test/database.ts';
import { importing } from '../../test/imports.ts';
import { NOW } from '../../test/server.ts';
import { createApp } from '../http/app.ts';
import { restore } from '../ops/backup/restore.ts';
import { openData } from '../ops/data-folder/open-data.ts';
import { sqliteFile } from './sqlite/file.ts';

const fixture = (name) => path.join(import.meta.dirname, '../../../../test/release-0.1', name);
// A revision only has to change when the data does.
const parse = (json) => JSON.parse(json, (name, value) => (name === 'revision' ? undefined : value));
const readJson = (name) => parse(readFileSync(fixture(name), 'utf8'));
const { user, password, token, swimmerIds } = readJson('account.json');

async function fromDatabaseFile() {
  // It says that it is backing up before the upgrade.
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { dataDir } = await testLocation();
  writeFileSync(sqliteFile(dataDir), gunzipSync(readFileSync(fixture('swimtrack.db.gz'))));
  const database = await openData({ data: dataDir }, '');
  onTestFinished(() => database.db.destroy());
  return database;
}

async function fromBackup() {
  const database = await testDatabase();
  await restore(database, fixture('swimtrack.backup'));
  return database;
}

async function appOn(database) {
  // The stored session runs out by the system's clock.
  vi.setSystemTime(NOW);
  onTestFinished(() => vi.useRealTimers());
  return createApp(database, { demo: false, localPurchases: true }, () => NOW);
}

/** Every row of a feed, by array. */
function rowsOf(jsonLines) {
  const rows = {};
  for (const line of jsonLines.trim().split('\n'))
    for (const [name, items] of Object.entries(parse(line))) (rows[name] ??= []).push(...items);
  for (const items of Object.values(rows)) items.sort((a, b) => a.id.localeCompare(b.id));
  return rows;
}
const EXPORTED = readFileSync(fixture('export.jsonl'), 'utf8');

const SOURCES = [['backup', fromBackup], ...(onPostgres ? [] : [['database file', fromDatabaseFile]])];

test.each(SOURCES)("release 0.1's %s opens whole, with its session and password", async (_, open) => {
  const database = await open();
  const app = await appOn(database);
  for (const [address, answer] of Object.entries(readJson('answers.json')))
    expect((await clientOf(app, token).get(address)).body, address).toMatchObject(answer);
  expect((await clientOf(app).post('/auth/signin', { email: user.email, password })).status).toBe(200);
  expect(rowsOf(await importing(database).exported())).toMatchObject(rowsOf(EXPORTED));
});

test("release 0.1's export imports as it was", async () => {
  const data = importing(await testDatabase());
  await data.file(EXPORTED);
  expect(rowsOf(await data.exported())).toMatchObject(rowsOf(EXPORTED));
});

test("release 0.1's imports are recognised again, and its reissue, merge and feed can be undone", async () => {
  const data = importing(await fromBackup());
  const succeed = async (...args) =>
    expect(await commandOn(data.location).run(...args)).toMatchObject({ status: 0 });
  const before = await data.results();
  expect(before).toEqual(expect.arrayContaining(['Zoë Marsh 100 FR 6417', 'Cy Thistle 100 BK 7012']));

  for (const name of ['harvest-reissued.hy3', 'frost.hy3']) await data.file(readFileSync(fixture(name)));
  expect(await data.results()).toEqual(before);

  await succeed('imports', 'undo', '4');
  await succeed('swimmers', 'split', swimmerIds.philippa);
  await succeed('imports', 'undo', '2');
  const after = await data.results();
  expect(after).toEqual(
    expect.arrayContaining([
      'Zoë Marsh 100 FR 6407',
      'Uma Sedgeley 50 BK 3700',
      'Pia Reedwater 50 BR 4011',
      'Philippa Reed 50 BR 3950',
    ]),
  );
  expect(after.filter((swim) => /6417|Thistle|Rowan/.test(swim))).toEqual([]);
  expect(after).toHaveLength(before.length - 1);
});

test("the writes that release 0.1's app left unsent are all accepted", async () => {
  const account = clientOf(await appOn(await fromBackup()), token);
  const writes = Object.entries(readJson('device.json')).filter(([key]) => key.startsWith('outbox/'));
  expect(writes).toHaveLength(13);
  for (const { call, action } of writes.map(([, json]) => JSON.parse(json)))
    expect(await account[call.method](call.path, call.body ?? {}), action).toMatchObject({ status: 200 });

  const list = async (name) => (await account.get(`/users/me/${name}`)).body.items;
  const valuesOf = async (name, field) => (await list(name)).map((row) => row[field]).sort();
  expect(await list('savedSwimmers')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Kit Fallow', isPrivate: true }),
      expect.objectContaining({ name: 'Ivo Tidewell' }),
      expect.objectContaining({ name: 'Zoë Marsh', enteredBirthday: '2014-03-09' }),
    ]),
  );
  expect(await valuesOf('ownTimes', 'timeCs')).toEqual([4120, 5233, 8701]);
  expect(await valuesOf('timeGoals', 'targetCs')).toEqual([3800, 6000, 6489, 9500]);
  expect(await valuesOf('timeGoals', 'archived')).toEqual([false, false, true, true]);
  expect(await list('imxGoals')).toEqual([]);
  expect(await valuesOf('savedStandards', 'setId')).toEqual(['harbor-scy-f-11-12']);
  expect(await list('meetPlans')).toMatchObject([{ firstDay: '2027-03-05', entryDeadline: '2027-02-26' }]);
  expect(await list('entryLimits')).toMatchObject([{ eventLimit: 5 }]);
  expect(await valuesOf('meetEntries', 'events')).toEqual([
    ['100 FR', '200 IM'],
    ['50 BR'],
    ['50 FL', '100 FR'],
  ]);
  expect(await valuesOf('relayEntries', 'event')).toEqual(['200 FR-R', '200 MED-R']);
});

test("release 0.1's rankings and search words follow today's rules once it is opened", async () => {
  const old = await testDatabase();
  await restore(old, fixture('ages-and-names.backup'));
  const database = await openData({ data: old.location.dataDir }, old.location.databaseUrl ?? '');
  onTestFinished(() => database.db.destroy());
  const app = await appOn(database);
  const { body } = await clientOf(app).post('/auth/signup', { email: user.email, password });
  const itemsOf = async (address) => (await clientOf(app, body.token).get(address)).body.items;
  expect(await itemsOf('/rankings?swimmerId=ada&season=2020-2021')).toMatchObject([
    { ageGroup: 'Age unknown' },
  ]);
  expect(await itemsOf('/rankings?swimmerId=ada&season=2026-2027')).toMatchObject([{ ageGroup: '15-16' }]);
  expect(await itemsOf('/swimmers?q=daisy')).toMatchObject([{ name: 'Margaret Quill' }]);
  expect(await database.db.selectFrom('outdatedSwimmers').select('id').execute()).toEqual([]);
});
