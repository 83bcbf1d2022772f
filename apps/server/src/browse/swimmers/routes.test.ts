import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const NAMES = [
  ...['Annabel Lee', 'Ann Lee', 'Anna Leeds', 'Mary Martin', 'Sam Stone', 'Sam Young'],
  ...['Inés O’Brien-Núñez', 'Katherine Johnson', 'Catherine Johnson', 'Hidden Child', 'Twice Entered'],
];
const SMITHS = Array.from({ length: 70 }, (_, at) => `Annika${at} Smith`);
const idOf = (name) => name.toLowerCase().replace(' ', '-');

const server = await testServer({ cleanUp: afterAll });
await importFeed(server, {
  teams: [
    { id: 'otters', name: "St. Mary's Águilas", lsc: 'PC' },
    { id: 'pike', name: 'Prairie Pike', lsc: 'IL' },
  ],
  swimmers: [...NAMES, ...SMITHS, 'Ann Smith'].map((name) => ({
    ...{ id: idOf(name), name, sex: 'F', birthDate: '2014-03-14', memberId: `031414${name}` },
    ...(name === 'Sam Young' ? { teamId: 'pike', lsc: 'IL' } : { teamId: 'otters', lsc: 'PC' }),
  })),
  meets: [{ id: 'fall', name: 'Fall Classic', startDate: '2026-11-13', course: 'LCM' }],
  swims: [
    { date: '2026-11-13', timeCs: 6520, splits: [{ distance: 50, timeCs: 3100 }] },
    { date: '2026-11-14', timeCs: null, dq: true },
  ].map((swim) => ({ swimmerId: 'ann-lee', meetId: 'fall', event: '100 FR', course: 'LCM', ...swim })),
});
await server.db.updateTable('teams').set({ code: 'PPK' }).where('id', '=', 'pike').execute();
await server.db.updateTable('swimmers').set({ hidden: 1 }).where('id', '=', 'hidden-child').execute();
await server.db
  .updateTable('swimmers')
  .set({ mergedInto: 'ann-lee' })
  .where('id', '=', 'twice-entered')
  .execute();
const parent = await server.signUp();

const search = async (query) => (await parent.get(`/swimmers?${new URLSearchParams(query)}`)).body;
const names = async (query) => (await search(query)).items.map(({ name }) => name);

test.each([
  [{ q: 'lee ann' }, ['Ann Lee', 'Annabel Lee', 'Anna Leeds']],
  [{ q: 'NUNEZ, ines obri' }, ['Inés O’Brien-Núñez']],
  [{ q: "o'brien" }, ['Inés O’Brien-Núñez']],
  [{ q: 'o brien' }, ['Inés O’Brien-Núñez']],
  [{ q: 'mar' }, ['Mary Martin']],
  [{ q: 'sam s' }, ['Sam Stone']],
  [{ q: 'katherine johnson' }, ['Katherine Johnson']],
  [{ q: 'sam', team: 'pike' }, ['Sam Young']],
  [{ q: 'sam', team: 'ppk' }, ['Sam Young']],
  [{ q: 'sam', team: 'st marys aguil' }, ['Sam Stone']],
  [{ q: 'sam', lsc: 'il' }, ['Sam Young']],
  [{ q: 'stone', lsc: 'PC' }, ['Sam Stone']],
  [{ q: '', team: 'Prairie', lsc: '' }, ['Sam Young']],
  [{ q: 'sam', team: 'nobody' }, []],
  [{ q: 'hidden' }, []],
  [{ q: 'twice' }, []],
  [{ q: '%' }, []],
  [{ q: 'mrtni' }, []],
])('searching %j finds %j', async (query, found) => {
  expect(await names(query)).toEqual(found);
});

test.each(['mary matrin', 'mary marin', 'mary marttin', 'nary mart'])(
  '%j is one slip from a name',
  async (q) => {
    expect(await names({ q })).toEqual(['Mary Martin']);
  },
);

test('a swimmer who transfers is found with the new team and LSC alone', async () => {
  const joins = (teamId, lsc) =>
    importFeed(server, { swimmers: [{ id: 'mover', name: 'Zora Quill', sex: 'F', teamId, lsc }] });
  await joins('otters', 'PC');
  await joins('pike', 'PC');
  expect(await names({ q: 'quill', team: 'pike' })).toEqual(['Zora Quill']);
  expect(await names({ q: 'quill', team: 'otters' })).toEqual([]);
  await joins('pike', 'IL');
  expect(await names({ q: 'zo qu', lsc: 'IL' })).toEqual(['Zora Quill']);
  expect(await names({ q: 'zo qu', lsc: 'PC' })).toEqual([]);
});

test('pages hold every match once, with the exact name first', async () => {
  const found = [];
  for (let cursor = '0'; cursor;) {
    const { items, next } = await search({ q: 'smith ann', cursor });
    found.push(...items.map(({ name }) => name));
    cursor = next;
  }
  expect(found[0]).toBe('Ann Smith');
  expect(found.slice(1).sort()).toEqual(SMITHS.toSorted());
});

test('swims come newest first with their points, and no answer holds a birth date or member id', async () => {
  const swims = await parent.get('/swims/ann-lee');
  expect(swims.body.items).toMatchObject([
    { dq: true, timeCs: null, finaPoints: null },
    {
      meetName: 'Fall Classic',
      age: 12,
      timeCs: 6520,
      finaPoints: expect.any(Number),
      splits: expect.any(Array),
    },
  ]);
  const answers = [swims.body, await search({ q: 'ann lee' }), (await parent.get('/swimmers/ann-lee')).body];
  expect(answers[2]).toMatchObject({ birthYear: 2014 });
  expect(JSON.stringify(answers)).not.toMatch(/03-14|031414/);
});

test('a merged id leads to the swimmer who remains, a hidden one nowhere, and visitors see nobody', async () => {
  expect((await parent.get('/swimmers/twice-entered')).body.id).toBe('ann-lee');
  expect((await parent.get('/swims/twice-entered')).body.items).toHaveLength(2);
  for (const path of ['/swimmers', '/swims']) {
    expect((await parent.get(`${path}/hidden-child`)).status).toBe(404);
    expect((await server.visitor.get(`${path}/ann-lee`)).status).toBe(401);
  }
  expect((await server.visitor.get('/swimmers?q=ann')).status).toBe(401);
});
