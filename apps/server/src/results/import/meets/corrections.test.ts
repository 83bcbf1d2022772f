import { zipSync } from 'fflate';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { hy3File } from '../../../../../../packages/formats/test/hy3.ts';
import {
  meet,
  SAMPLE_MEET,
  swim,
  swimmer,
  team,
} from '../../../../../../packages/formats/test/sample-meet.ts';
import { testImporter } from '../../../../test/imports.ts';
import { ada, cy, EELS, FIRST, LONG_NAME, SEALS, written } from '../../../../test/small-meet.ts';
import { undoImport } from '../undo/undo.ts';

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const CORRECTED = [
  'Ada Quill 100 FR 6510',
  'Ada Quill 50 BK 3500',
  'Bea Rowan 50 FR 3000',
  'Cy Thistle 50 FL 3200',
];

test('the newest issue wins in either order, DQs and removals included', async () => {
  const reissue = meet(
    [
      team([ada(swim('100 FR', 6520, { status: 'dq' }), swim('50 BK', 3500), swim('50 FR', 3100))]),
      team([cy(swim('50 FL', 3190))], SEALS),
    ],
    written('05'),
  );
  await data.inBothOrders(
    () => data.hy3(FIRST),
    () => data.hy3(reissue),
    async () => {
      expect(await data.results()).toEqual([
        'Ada Quill 100 FR 6520 DQ',
        'Ada Quill 50 BK 3500',
        'Ada Quill 50 FR 3100',
        'Cy Thistle 50 FL 3190',
      ]);
      expect((await data.swimmers()).map(({ name }) => name)).toEqual(['Ada Quill', 'Cy Thistle']);
    },
  );
});

test('a reissue says what it changed, keeps ids and raises only the revisions of those concerned', async () => {
  await data.hy3(FIRST);
  const before = await data.swimmers();
  const ids = await data.db.selectFrom('swims').select('id').execute();
  const reissue = structuredClone({ ...FIRST, ...written('05') });
  reissue.teams[0].swimmers[0].swims = [swim('100 FR', 6510), swim('50 BK', 3500), swim('200 FR', 14000)];
  expect((await data.hy3(reissue)).counts.swims).toEqual({ added: 1, changed: 1, removed: 0 });
  expect(await data.db.selectFrom('swims').select('id').execute()).toEqual(expect.arrayContaining(ids));
  expect((await data.swimmers()).map(({ revision }, index) => revision - before[index].revision)).toEqual([
    1, 0, 0,
  ]);
  expect(await data.hy3(reissue)).toMatchObject({ importId: null, counts: {} });
});

test('of undated files the last import wins', async () => {
  const issue = (timeCs) => meet([team([ada(swim('100 FR', timeCs))])], { writtenAt: null });
  for (const timeCs of [6520, 6510, 6520]) {
    await data.hy3(issue(timeCs));
    expect(await data.results()).toEqual([`Ada Quill 100 FR ${timeCs}`]);
  }
});

test('a one-club extract corrects the races that it holds, and leaves the rest', async () => {
  const extract = meet([team([ada(swim('100 FR', 6510))])], written('06'));
  await data.inBothOrders(
    () => data.hy3(FIRST),
    () => data.hy3(extract),
    async () => expect(await data.results()).toEqual(CORRECTED),
  );
});

test('a one-club extract leaves what its swimmer swam for another club, until it claims that swim', async () => {
  const entry = (...swims) => swimmer('Ada Quill', swims, { memberId: 'A1B2C3D4E5F607' });
  const [free, back] = [swim('100 FR', 6520), swim('50 BK', 3500)];
  await data.hy3(meet([team([entry(free)]), team([entry(back)], SEALS)]));
  await data.hy3(meet([team([entry(free)])], written('05')));
  expect((await data.swims()).map(({ team }) => team).sort()).toEqual(['Otter Swim Club', SEALS.name]);
  await data.hy3(meet([team([entry(free, back)])], written('06')));
  expect((await data.swims()).map(({ team }) => team)).toEqual(['Otter Swim Club', 'Otter Swim Club']);
});

test('a club goes only when the operator says that the file replaces the earlier one, until that is undone', async () => {
  const first = await data.hy3({
    ...FIRST,
    teams: [...FIRST.teams, team([swimmer('Di Umber', [swim('50 FR', 2900)])], EELS)],
  });
  await data.hy3({ ...FIRST, ...written('05') });
  expect(await data.results()).toContain('Di Umber 50 FR 2900');
  const { importId } = await data.hy3({ ...FIRST, ...written('05') }, { replaces: first.importId });
  expect(await data.results()).not.toContain('Di Umber 50 FR 2900');
  await undoImport(data, importId);
  expect(await data.results()).toContain('Di Umber 50 FR 2900');
});

test("the boys' file and the second day's file add to the first", async () => {
  await data.hy3(meet([team([ada(swim('100 FR', 6520))])]));
  await data.hy3(meet([team([cy(swim('50 FL', 3200))])], written('05')));
  await data.hy3(meet([team([ada(swim('50 BK', 3500, { date: '2026-10-04' }))])], written('06')));
  expect(await data.results()).toHaveLength(3);
  expect(await data.meets()).toHaveLength(1);
});

test('a zip that holds a meet and its extract holds one meet', async () => {
  const extract = meet([team([ada(swim('100 FR', 6510))])], written('06'));
  const zip = zipSync({ 'a.hy3': hy3File(extract), 'b.hy3': hy3File(FIRST) });
  const { importId } = await data.file(zip);
  expect(await data.results()).toEqual(CORRECTED);
  expect(await data.file(zip)).toMatchObject({ importId: null });
  await undoImport(data, importId);
  expect([await data.meets(), await data.swimmers()]).toEqual([[], []]);
});

test.each(['04', '09'])('an SDIF twin written on the %sth loses no detail', async (day) => {
  const full = { ...SAMPLE_MEET, name: LONG_NAME };
  await data.hy3(full);
  const expected = await data.swims();
  await data.inBothOrders(
    () => data.hy3(full),
    () => data.sdif({ ...full, name: LONG_NAME.slice(0, 30), ...written(day) }),
    async () => expect(await data.swims()).toEqual(expected),
  );
});

test('HY3 wins over SDIF of the same day, and a later SDIF over both', async () => {
  const issue = (timeCs, when) => meet([team([ada(swim('100 FR', timeCs))])], when);
  await data.inBothOrders(
    () => data.hy3(issue(6520, written('04', '06:00'))),
    () => data.sdif(issue(6510, written('04'))),
    async () => expect(await data.results()).toEqual(['Ada Quill 100 FR 6520']),
  );
  await data.sdif(issue(6500, written('05')));
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6500']);
});

test('meets that differ only past the cut stay two, and a renamed reissue stays one', async () => {
  const south = meet([team([swimmer('Di Umber', [swim('50 FR', 2900)])], EELS)], {
    name: LONG_NAME.replace('North', 'South'),
  });
  await data.hy3(south);
  await data.sdif({ ...FIRST, name: LONG_NAME.slice(0, 30) });
  await data.hy3({ ...FIRST, name: LONG_NAME });
  expect((await data.meets()).map(({ name }) => name)).toEqual([LONG_NAME, south.name]);
  await data.hy3({ ...FIRST, name: 'Fall Open', ...written('07') });
  expect((await data.meets()).map(({ name }) => name)).toEqual(['Fall Open', south.name]);
  expect(await data.results()).toHaveLength(5);
});

test('a mended date keeps the meet, and the same name on another day is another', async () => {
  await data.hy3(FIRST);
  await data.hy3({ ...FIRST, startDate: '2026-10-02', endDate: '2026-10-05', ...written('06') });
  await data.hy3(meet([team([ada(swim('100 FR', 6500))])], { startDate: '2026-10-05', ...written('07') }));
  expect((await data.meets()).map(({ startDate }) => startDate).sort()).toEqual(['2026-10-02', '2026-10-05']);
  expect(await data.results()).toHaveLength(5);
});

test("age is that on the meet's first day, and unknown where the file leaves it open", async () => {
  const stated = { birthDate: null, age: 13 };
  await data.hy3(
    meet(
      [
        team([
          swimmer('Ada Quill', [swim('50 FR', 3000)], { birthDate: '2013-10-04', age: 13 }),
          swimmer('Bea Rowan', [swim('50 FR', 3100)], stated),
        ]),
      ],
      { ageDate: '2026-12-31' },
    ),
  );
  await data.hy3(meet([team([swimmer('Di Umber', [swim('50 FR', 3200)], stated)])], { name: 'Other Meet' }));
  expect((await data.swims()).map(({ age }) => age)).toEqual([12, null, 13]);

  await data.hy3(
    meet([team([swimmer('Bea Rowan', [swim('50 FR', 3050)], { birthDate: '2013-11-01' })])], {
      startDate: '2026-11-07',
    }),
  );
  expect(
    (await data.swims())
      .filter(({ name }) => name === 'Bea Rowan')
      .map(({ age }) => age)
      .sort(),
  ).toEqual([12, 13]);
});

test('a swim in the future is refused with its place', async () => {
  const date = new Date(Date.now() + 30 * 864e5).toISOString().slice(0, 10);
  await expect(data.hy3(meet([team([ada(swim('100 FR', 6520))])], { startDate: date }))).rejects.toThrow(
    /^line \d+: .*the date is in the future/,
  );
  expect(await data.meets()).toEqual([]);
});
