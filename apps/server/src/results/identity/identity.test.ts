import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { meet, swim, swimmer, team } from '../../../../../packages/formats/test/sample-meet.ts';
import { importing } from '../../../test/imports.ts';
import { SEALS } from '../../../test/small-meet.ts';
import { testServer } from '../../../test/server.ts';
import { mergeSwimmers, setHidden, splitSwimmer } from '../curation/decisions.ts';
import { findDoubtfulPairs } from '../curation/duplicates.ts';
import { entriesOf, findSwimmers } from '../curation/lookup.ts';
import { undoImport } from '../import/undo/undo.ts';

const server = await testServer({ cleanUp: afterAll });
const data = importing(server);
beforeEach(data.clear);

const NEW_ID = 'A1B2C3D4E5F607';
const OLD_ID = '030914MADKQUIL';
const UNBORN = { birthDate: null, age: null };

/** A meet of its own, a month after the one before, with one swim of each person. */
const meetOf = (number, ...people) =>
  meet(
    people.map(({ name = 'Madison Quill', club, ...facts }, index) =>
      team([swimmer(name, [swim('100 FR', 6500 + number * 10 + index)], facts)], club),
    ),
    { name: `Meet ${number}`, startDate: `2026-0${number + 3}-10` },
  );

async function importInTurn(people, order) {
  await data.clear();
  for (const number of order) await data.hy3(meetOf(number, people[number]));
  return [(await data.swimmers()).length, (await findDoubtfulPairs(data)).length];
}

const ONE = [1, 0];
const TWO = [2, 0];
const LISTED = [2, 1];

test.each([
  ['an old id and a new one', { memberId: OLD_ID }, { memberId: NEW_ID }, ONE],
  [
    '12 and 14 characters of an id',
    { memberId: NEW_ID.slice(0, 12), ...UNBORN },
    { memberId: NEW_ID, club: SEALS },
    ONE,
  ],
  ['a transfer without ids', {}, { club: SEALS }, ONE],
  ['capitals, accents and a second name', { name: 'ZOE MUNOZ' }, { name: 'Zoë Muñoz-Vale' }, ONE],
  ['a short form', { name: 'Alex Quill' }, { name: 'Alexandra Quill', memberId: NEW_ID }, ONE],
  ['a preferred name', { name: 'Peggy Quill' }, { name: 'Margaret Quill', preferredName: 'Peggy' }, ONE],
  [
    'a nickname under one id',
    { name: 'Peggy Quill', memberId: NEW_ID },
    { name: 'Margaret Quill', memberId: NEW_ID },
    ONE,
  ],
  ['a new family name under one id', { memberId: NEW_ID }, { name: 'Madison Rowan', memberId: NEW_ID }, ONE],
  [
    'another birth date under one id',
    { memberId: NEW_ID },
    { memberId: NEW_ID, birthDate: '2014-09-03' },
    ONE,
  ],
  ['the birthday in an old id', { memberId: OLD_ID, ...UNBORN }, { club: SEALS }, ONE],
  ['a name alone in one club', UNBORN, { memberId: NEW_ID }, ONE],
  ['a name alone in another club', UNBORN, { club: SEALS }, LISTED],
  ['a short form alone in one club', { name: 'Alex Quill', ...UNBORN }, { name: 'Alexandra Quill' }, LISTED],
  ['two new ids', { memberId: NEW_ID }, { memberId: 'F1B2C3D4E5F607' }, LISTED],
  ['twins', { name: 'Mia Quill' }, { name: 'Mya Quill' }, LISTED],
  ['twins with one old id', { memberId: OLD_ID }, { name: 'Madeline Quill', memberId: OLD_ID }, LISTED],
  [
    'twins with their own ids',
    { memberId: NEW_ID },
    { name: 'Madeline Quill', memberId: 'F1B2C3D4E5F607' },
    TWO,
  ],
  ['namesakes in one club', {}, { birthDate: '2011-06-21', age: 15 }, TWO],
  ['namesakes years apart in age', { birthDate: null, age: 8 }, { birthDate: null, age: 16 }, TWO],
  [
    'strangers with one school id',
    { memberId: '4455667' },
    { name: 'Bea Rowan', memberId: '4455667', birthDate: '2012-01-20' },
    TWO,
  ],
])('%s', async (_, first, second, expected) => {
  expect(await importInTurn([first, second], [0, 1])).toEqual(expected);
  expect(await importInTurn([first, second], [1, 0])).toEqual(expected);
});

test('a file that links two swimmers makes them one, as it does when it comes first', async () => {
  const people = [{ memberId: NEW_ID, ...UNBORN }, { club: SEALS }, { memberId: NEW_ID }];
  for (const order of [
    [0, 1, 2],
    [2, 1, 0],
  ]) {
    expect(await importInTurn(people, order)).toEqual(ONE);
    expect(await data.swimmers()).toMatchObject([
      { birthDate: '2014-03-09', memberId: NEW_ID, ageGroup: '11-12', zone: 'Western' },
    ]);
  }
});

test('twins in one file stay two, each with her own swims, and are not listed', async () => {
  const [alex, alexandra] = [{ name: 'Alex Quill' }, { name: 'Alexandra Quill' }];
  await data.hy3(meetOf(0, alexandra));
  await data.hy3(meetOf(1, { ...alex, club: SEALS }, { ...alexandra, club: SEALS }));
  await data.hy3(meetOf(2, { ...alex, middleInitial: 'J' }));
  expect(await data.results()).toEqual([
    'Alex Quill 100 FR 6510',
    'Alex Quill 100 FR 6520',
    'Alexandra Quill 100 FR 6500',
    'Alexandra Quill 100 FR 6511',
  ]);
  expect(await data.swimmers()).toHaveLength(2);
});

test('a join goes when the file that made it is undone, and the old id comes back', async () => {
  await importInTurn([{ memberId: NEW_ID, ...UNBORN }, { club: SEALS }], [0, 1]);
  const before = await data.exported();
  const { importId } = await data.hy3(meetOf(2, { memberId: NEW_ID }));
  expect(await data.swimmers()).toHaveLength(1);
  await undoImport(data, importId);
  expect(await data.exported()).toBe(before);
});

test('twins who were taken for one are parted by a file that has both, and the first keeps the id', async () => {
  const [alex, alexandra] = [{ name: 'Alex Quill' }, { name: 'Alexandra Quill' }];
  for (const facts of [{}, { middleInitial: 'J' }]) {
    await data.clear();
    await data.hy3(meetOf(0, alexandra));
    const [{ id }] = await data.swimmers();
    await data.hy3(meetOf(1, alex));
    await data.hy3(meetOf(2, alex, { ...alexandra, ...facts }));
    expect(await findSwimmers(data, 'quill')).toMatchObject([
      { ...alex, swims: 2 },
      { ...alexandra, swims: 2, id },
    ]);
  }
});

test("one swimmer's own sheet is one swimmer, whatever her teams", async () => {
  const rows = [
    'Event,Time,Date,Team',
    '50 Free,31.00,2026-01-10,Otter Swim Club',
    '50 Free,30.00,2026-05-09,Seals',
  ];
  await data.file(rows.join('\n'), { swimmer: 'Ada Quill', sex: 'F', course: 'SCY' });
  expect(await data.swimmers()).toHaveLength(1);
});

test.each([9000, 9500])(
  'a tie or a DQ in one race does not make one swimmer of two with like names',
  async (second) => {
    const part = (name, timeCs, club) =>
      meet([team([swimmer(name, [swim('100 IM', timeCs, { status: 'dq' })], UNBORN)], club)]);
    await data.hy3(part('Emma Lee', 9000));
    await data.hy3(part('Emma Lea', second, SEALS));
    expect(await data.swims()).toHaveLength(2);
  },
);

test('namesakes in one club, of whom nothing else is known, are told apart by their times', async () => {
  const results = meet([
    team([6500, 7000].map((timeCs) => swimmer('Madison Quill', [swim('100 FR', timeCs)], UNBORN))),
  ]);
  await data.hy3(results);
  const exported = await data.exported();
  await data.clear();
  await data.file(exported);
  await data.hy3(results);
  expect(await data.exported()).toBe(exported);
});

test('a reissue that mends a name keeps the swimmer', async () => {
  await data.hy3(meetOf(0, { name: 'Mya Quill' }));
  const [{ id }] = await data.swimmers();
  await data.hy3({ ...meetOf(0, { name: 'Mia Quill' }), writtenAt: '2026-11-01T10:00' });
  expect(await data.swimmers()).toMatchObject([{ id, name: 'Mia Quill' }]);
  expect(await findSwimmers(data, 'quill mi')).toMatchObject([{ id, swims: 1 }]);
  expect(await findSwimmers(data, 'mya')).toEqual([]);
});

test.each([
  ['Madison Quil', 'Madison Quill'],
  ['Madisen Quill', 'Madison Quill'],
])(
  '%s, mended to %s in a file without ids or birth dates, stays one swimmer, and hidden',
  async (wrong, right) => {
    await data.hy3(meetOf(0, { name: wrong, birthDate: null }));
    const [{ id }] = await data.swimmers();
    await setHidden(data, id, true);
    await data.hy3(meetOf(0, { name: right, birthDate: null }));
    expect(await data.swimmers()).toMatchObject([{ id, name: right, hidden: 1 }]);
  },
);

test('a code names one team within an LSC, and two across LSCs', async () => {
  await data.hy3(meetOf(0, {}, { name: 'Bea Rowan', club: { lsc: 'NE' } }));
  await data.hy3(meetOf(1, { club: { name: 'Otters' } }));
  expect(await data.db.selectFrom('teams').select('lsc').orderBy('lsc').execute()).toEqual([
    { lsc: 'NE' },
    { lsc: 'PC' },
  ]);
});

test.each([
  ['DART Swimming', 'Dart Swimming'],
  ['Otter Swim Club', 'OTTER SWIM CLUB'],
])('a team is %s, before or after a file that has %s', async (...names) => {
  const [first, second] = names.map((name, number) => () => data.hy3(meetOf(number, { club: { name } })));
  await data.inBothOrders(first, second, async () =>
    expect(await data.db.selectFrom('teams').select('name').execute()).toEqual([{ name: names[0] }]),
  );
});

test('new capitals in a team revise those who swam for it and have left', async () => {
  await data.hy3(meetOf(0, { club: { name: 'OTTER SWIM CLUB' } }));
  await data.hy3(meetOf(1, { club: SEALS }));
  const [{ revision }] = await data.swimmers();
  await data.hy3(meetOf(2, { name: 'Uma Sedgeley' }));
  expect((await data.swimmers())[0].revision).toBeGreaterThan(revision);
});

describe("the operator's decisions", () => {
  const idsOf = async () => (await data.swimmers()).map(({ id }) => id);

  test('a merge carries what users saved, survives re-imports and can be reversed', async () => {
    const files = [meetOf(0, { name: 'Margaret Quill' }), meetOf(1, { name: 'Peggy Quill' })];
    for (const file of files) await data.hy3(file);
    const [margaret, peggy] = await idsOf();
    const parent = await server.signUp();
    await parent.put(`/users/me/savedSwimmers/${peggy}`, {});

    await mergeSwimmers(data, margaret, peggy);
    for (const file of [...files, meetOf(2, { name: 'Peggy Quill' })]) await data.hy3(file);
    expect(await idsOf()).toEqual([margaret]);
    expect((await parent.get('/users/me/savedSwimmers')).body.items).toMatchObject([{ id: margaret }]);
    expect((await parent.get(`/swims/${peggy}`)).body.items).toHaveLength(3);

    expect(await splitSwimmer(data, peggy)).toEqual([peggy]);
    expect(await data.results()).toEqual([
      'Margaret Quill 100 FR 6500',
      'Peggy Quill 100 FR 6510',
      'Peggy Quill 100 FR 6520',
    ]);
    expect(await findDoubtfulPairs(data)).toEqual([]);
  });

  test('a split survives re-imports, even after the file was undone', async () => {
    const files = [meetOf(0, {}), meetOf(1, { club: SEALS })];
    await data.hy3(files[0]);
    const { importId } = await data.hy3(files[1]);
    const [id] = await idsOf();
    await expect(splitSwimmer(data, id)).rejects.toThrow(/Name the entries/);
    const { entry } = (await entriesOf(data, id)).find((own) => own.team === SEALS.name);
    const [otherId] = await splitSwimmer(data, id, [entry]);

    await undoImport(data, importId);
    for (const file of [...files, meetOf(2, { club: SEALS, memberId: NEW_ID })]) await data.hy3(file);
    const swims = Object.fromEntries(
      (await findSwimmers(data, 'quill')).map((found) => [found.id, found.swims]),
    );
    expect(swims).toEqual({ [id]: 1, [otherId]: 2 });
  });

  test('a hidden swimmer stays out of search, ranks and exports through later imports', async () => {
    const { importId } = await data.hy3(meetOf(0, {}));
    const [id] = await idsOf();
    await setHidden(data, id, true);
    await undoImport(data, importId);
    await data.hy3(meetOf(1, { club: SEALS, memberId: NEW_ID }));
    const user = await server.signUp();
    const shown = async () => [
      (await user.get('/swimmers?q=quill')).body.items.length,
      (await data.db.selectFrom('seasonBests').selectAll().execute()).length,
      (await data.exported()).split('Quill').length - 1,
    ];
    expect(await shown()).toEqual([0, 0, 0]);
    await setHidden(data, id, false);
    expect(await shown()).toEqual([1, 1, 1]);
  });

  test('a saved swimmer outlasts an undo, and gets the swims back', async () => {
    const file = meetOf(0, {}, { name: 'Bea Rowan', club: SEALS });
    const { importId } = await data.hy3(file);
    const [, id] = await idsOf();
    await (await server.signUp()).put(`/users/me/savedSwimmers/${id}`, {});
    await undoImport(data, importId);
    expect(await idsOf()).toEqual([id]);
    await data.hy3(file);
    expect(await findSwimmers(data, 'madison')).toMatchObject([{ id, swims: 1 }]);
  });
});
