import { randomUUID } from 'node:crypto';
import { MAX_KEPT_SWIMS_PER_SWIMMER } from '@swimtrack/api/kept-swims';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const server = await testServer({ cleanUp: afterAll });

const newSwimmer = (name) => ({
  ...{ id: randomUUID(), name, sex: 'F', birthday: null, teamName: 'Otter Swim Club', lsc: 'PC' },
  seenAge: { date: '2025-11-14', age: 12 },
});
const swimOf = ({ id }, timeCs, more = {}) => ({
  ...{ id: randomUUID(), swimmerId: id, event: '100 FR', course: 'SCY', timeCs, round: 'final', age: 12 },
  ...{ date: '2025-11-14', meetStartDate: '2025-11-14', meetName: 'Fall Classic' },
  ...more,
});

async function family() {
  const client = await server.signUp();
  const items = async (path) => (await client.get(`/users/me/${path}`)).body.items;
  const keep = (fileId, swims, newSwimmers = []) =>
    client.put(`/users/me/keptFiles/${fileId}`, { name: 'results.pdf', newSwimmers, swims });
  return { client, items, keep };
}

test('a file adds its swimmers and swims once, however often it is sent', async () => {
  const { items, keep } = await family();
  const [ada, fileId] = [newSwimmer('Ada Quill'), randomUUID()];
  const splits = [{ distance: 50, timeCs: 3010 }];
  const swims = [swimOf(ada, 6350, { place: 3, splits }), swimOf(ada, null, { event: '50 BK', dq: true })];
  for (let sent = 0; sent < 2; sent++) expect((await keep(fileId, swims, [ada])).status).toBe(200);

  const { birthday, ...details } = ada;
  expect(await items('savedSwimmers')).toMatchObject([
    { ...details, enteredBirthday: birthday, isPrivate: true },
  ]);
  expect(await items(`savedSwimmers/${ada.id}/keptSwims`)).toEqual(
    expect.arrayContaining(
      swims.map((swim) => expect.objectContaining({ ...swim, fileId, fileName: 'results.pdf' })),
    ),
  );
  expect(await items('keptFiles')).toMatchObject([{ id: fileId, swimCount: 2, addedCount: 1 }]);
  expect(await items('ownTimes')).toEqual([]);
});

test("a change raises only that swimmer's revision", async () => {
  const { client, items, keep } = await family();
  const [ada, bea] = [newSwimmer('Ada Quill'), newSwimmer('Bea Quill')];
  const revisions = async () => (await items('savedSwimmers')).map(({ keptRevision }) => keptRevision);
  const swims = [swimOf(ada, 6350), swimOf(bea, 6400)];
  await keep(randomUUID(), swims, [ada, bea]);
  const before = await revisions();
  await client.delete(`/users/me/keptSwims/${swims[1].id}`);
  expect((await revisions()).map((revision, at) => revision === before[at])).toEqual([true, false]);
});

test('undoing a file removes its swims, and only those of its swimmers who have nothing else', async () => {
  const { client, items, keep } = await family();
  const swimmers = ['Ada', 'Bea', 'Cy'].map(newSwimmer);
  const [first, second] = [randomUUID(), randomUUID()];
  await keep(
    first,
    swimmers.map((each) => swimOf(each, 6350)),
    swimmers,
  );
  await keep(second, [swimOf(swimmers[1], 6300)]);
  await client.patch(`/users/me/privateSwimmers/${swimmers[2].id}`, { birthday: '2013-02-03' });
  await client.delete(`/users/me/keptFiles/${first}`);
  expect((await items('savedSwimmers')).map(({ name }) => name)).toEqual(['Bea', 'Cy']);
  expect(await items(`savedSwimmers/${swimmers[1].id}/keptSwims`)).toMatchObject([{ timeCs: 6300 }]);
  expect(await items('keptFiles')).toMatchObject([{ id: second }]);
});

test("nothing is kept past the plan's limit or a swimmer's room, or beside an impossible swim", async () => {
  const { items, keep } = await family();
  const four = ['Ada', 'Bea', 'Cy', 'Di'].map(newSwimmer);
  const [ada] = four;
  expect((await keep(randomUUID(), [], four)).body.error.code).toBe('plan_limit');
  const refused = await keep(
    randomUUID(),
    [swimOf(ada, 6350), swimOf(ada, 6350, { date: '2999-01-01' })],
    [ada],
  );
  expect(refused.body.error.message).toBe('Ada: Jan 1, 2999 is in the future');
  expect([await items('savedSwimmers'), await items('keptFiles')]).toEqual([[], []]);

  const half = () => Array.from({ length: MAX_KEPT_SWIMS_PER_SWIMMER / 2 }, () => swimOf(ada, 6350));
  for (let sent = 0; sent < 2; sent++) await keep(randomUUID(), half(), [ada]);
  expect((await keep(randomUUID(), [swimOf(ada, 6350)])).body.error.code).toBe('too_large');
});

test("kept swims reach a goal, follow a link, and give way to the official swim's correction", async () => {
  const { client, items, keep } = await family();
  const ada = newSwimmer('Ada Quill');
  const earlier = { date: '2025-10-04', meetStartDate: '2025-10-04' };
  await keep(randomUUID(), [swimOf(ada, 6600, earlier)], [ada]);
  const goal = { swimmerId: ada.id, event: '100 FR', course: 'SCY', source: 'manual', targetCs: 6400 };
  await client.put(`/users/me/timeGoals/${randomUUID()}`, goal);
  await keep(randomUUID(), [swimOf(ada, 6350)]);
  expect(await items('timeGoals')).toMatchObject([{ baselineCs: 6600, currentCs: 6350, status: 'achieved' }]);

  await importFeed(server, {
    swimmers: [{ id: 'ada', name: 'Ada Quill', sex: 'F' }],
    meets: [{ id: 'fall', name: 'Fall Classic', startDate: '2025-11-14', course: 'SCY' }],
    swims: [
      {
        swimmerId: 'ada',
        meetId: 'fall',
        event: '100 FR',
        course: 'SCY',
        timeCs: 6450,
        date: '2025-11-15',
        round: 'final',
      },
    ],
  });
  await client.post(`/users/me/privateSwimmers/${ada.id}/link`, { toSwimmerId: 'ada' });
  expect(await items('savedSwimmers/ada/keptSwims')).toHaveLength(2);
  expect(await items('savedSwimmers')).toMatchObject([{ keptRevision: expect.any(String) }]);
  expect(await items('timeGoals')).toMatchObject([{ currentCs: 6450 }]);
});

test('a typed DQ needs no time, and keeps its round', async () => {
  const { client, items, keep } = await family();
  const ada = newSwimmer('Ada Quill');
  await keep(randomUUID(), [], [ada]);
  const time = {
    id: randomUUID(),
    event: '100 FR',
    course: 'SCY',
    timeCs: null,
    date: '2025-11-14',
    round: 'prelim',
  };
  const save = (times) => client.put(`/users/me/savedSwimmers/${ada.id}/ownTimes`, { times });
  expect((await save([time])).body.error.message).toBe('Only a DQ can have no time');
  await save([{ ...time, dq: true }]);
  expect(await items('ownTimes')).toEqual([{ ...time, dq: true, meetName: null, swimmerId: ada.id }]);
});
