import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  meet,
  SAMPLE_MEET,
  swim,
  swimmer,
  team,
} from '../../../../../../packages/formats/test/sample-meet.ts';
import { testImporter } from '../../../../test/imports.ts';
import { listImports } from '../history.ts';
import { undoImport } from '../undo/undo.ts';

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const ADA = {
  id: 's1',
  name: 'Ada Quill',
  sex: 'F',
  birthDate: '2013-07-13',
  teamId: 't1',
  ageGroup: '9-10',
};
const MEET = { id: 'm1', name: 'Summer Open', startDate: '2026-07-12', course: 'LCM' };
const BASE = { teams: [{ id: 't1', name: 'Otters', lsc: 'PC' }], swimmers: [ADA], meets: [MEET] };
const race = (timeCs, more) => ({
  swimmerId: 's1',
  meetId: 'm1',
  event: '100 FR',
  course: 'LCM',
  timeCs,
  date: '2026-07-14',
  dq: false,
  ...more,
});
const times = async () => (await data.swims()).map(({ timeCs }) => timeCs);
const padding = (count) => ({
  teams: Array.from({ length: count }, (_, index) => ({ id: `pad${index}`, name: 'Pad' })),
});

test("a swim takes its team from the swimmer, and its age from the meet's first day", async () => {
  await data.feed(BASE);
  expect(await data.swimmers()).toMatchObject([
    { id: 's1', ageGroup: '9-10', lsc: 'PC', zone: 'Western', birthYear: 2013 },
  ]);
  const [{ revision }] = await data.swimmers();
  await data.feed({ swims: [race(6520)] });
  expect(await data.swims()).toMatchObject([{ team: 'Otters', age: 12 }]);
  await data.feed({ meets: [{ ...MEET, startDate: '2026-07-13' }] });
  expect(await data.swimmers()).toMatchObject([{ ageGroup: '13-14', revision: revision + 2 }]);
  await data.feed({ teams: [{ id: 't1', name: 'Sea Otters', lsc: 'PC' }] });
  expect(await data.swimmers()).toMatchObject([{ revision: revision + 3 }]);
});

test('swims without ids replace the earlier such swims of their event, and no others', async () => {
  await data.feed({
    ...BASE,
    swims: [race(6520), race(6510), race(6400, { id: 'given' }), race(7000, { event: '100 BK' })],
  });
  expect((await data.feed({ swims: [race(6530)] })).counts.swims).toEqual({
    added: 0,
    changed: 1,
    removed: 1,
  });
  expect(await times()).toEqual([7000, 6400, 6530]);
});

test("a prelim and a final on lines far apart are both kept, however often they're imported", async () => {
  const lines = [
    { ...BASE, swims: [race(6520, { round: 'prelim' })] },
    padding(3000),
    { swims: [race(6510, { round: 'final' })] },
  ];
  await data.feed(...lines);
  const exported = await data.exported();
  await data.feed(...lines);
  expect(await times()).toEqual([6510, 6520]);
  expect(await data.exported()).toBe(exported);
});

test('a fault on the last line stores nothing, and is named with its place', async () => {
  await expect(
    data.feed(BASE, padding(3000), { swims: [race(6520), race(6510, { meetId: 'm9' })] }),
  ).rejects.toThrow('swims[1].meetId of the object at line 3: "m9" is not among the meets');
  expect(await data.exported()).toBe('{"teams":[],"swimmers":[],"meets":[],"swims":[]}\n');
});

test('a fault that shows only in storing takes the earlier lines out again', async () => {
  const record = {
    listId: 'club',
    event: '100 FR',
    course: 'LCM',
    timeCs: 5800,
    holder: 'Ada Quill',
    date: '2020-01-05',
  };
  const first = {
    ...BASE,
    recordLists: [{ id: 'club', name: 'Club', category: 'other' }],
    records: [{ ...record, sex: 'F' }],
  };
  await expect(data.feed(first, padding(3000), { records: [record] })).rejects.toThrow('needs "sex"');
  expect([await data.swimmers(), await data.db.selectFrom('recordSwims').selectAll().execute()]).toEqual([
    [],
    [],
  ]);
});

test('a dry run counts what an import then does, and stores nothing', async () => {
  const { counts } = await data.hy3(SAMPLE_MEET, { dryRun: true });
  expect([await data.meets(), await listImports(data.db, 9)]).toEqual([[], []]);
  expect((await data.hy3(SAMPLE_MEET)).counts).toEqual(counts);
});

test('imports at the same moment take turns', async () => {
  const results = await Promise.all([data.hy3(SAMPLE_MEET), data.hy3(SAMPLE_MEET), data.hy3(SAMPLE_MEET)]);
  expect(results.filter(({ importId }) => importId)).toHaveLength(1);
  expect(await data.meets()).toHaveLength(1);
});

test('undo puts back what a feed replaced, but not from under a later one', async () => {
  const empty = await data.exported();
  const first = await data.feed({ ...BASE, swims: [race(6520), race(6510)] });
  const before = await data.exported();
  const second = await data.feed({ swimmers: [{ ...ADA, name: 'Ada Rowan' }], swims: [race(6400)] });

  await expect(undoImport(data, first.importId)).rejects.toThrow(
    `Import ${second.importId} has since changed`,
  );
  await undoImport(data, second.importId);
  expect(await data.exported()).toBe(before);
  await undoImport(data, first.importId);
  expect(await data.exported()).toBe(empty);
  await expect(undoImport(data, first.importId)).rejects.toThrow('already been undone');
});

test('undo keeps the swimmer, team and meet that a later import still needs', async () => {
  const { importId } = await data.feed({ ...BASE, swims: [race(6520)] });
  await data.feed({ swims: [race(7000, { event: '100 BK' })] });
  await undoImport(data, importId);
  expect(await data.swims()).toMatchObject([
    { name: 'Ada Quill', team: 'Otters', meet: 'Summer Open', timeCs: 7000 },
  ]);
});

test('a results file and an export of it are the same swims, which a reissue then corrects', async () => {
  const issue = (timeCs, ...others) =>
    meet([team([swimmer('Ada Quill', [swim('100 FR', timeCs), swim('50 BK', 3500)]), ...others])]);
  const first = issue(6520, swimmer('Bea Rowan', [swim('50 BK', 3600)]));
  await data.hy3(first);
  const exported = await data.exported();
  expect((await data.file(exported)).counts).toEqual({});

  await data.clear();
  await data.file(exported);
  await data.hy3(first);
  expect(await data.exported()).toBe(exported);
  const { importId } = await data.hy3({ ...issue(6510), writtenAt: '2026-10-09T08:00' });
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6510', 'Ada Quill 50 BK 3500']);
  await undoImport(data, importId);
  expect(await data.exported()).toBe(exported);
});

test("the feed's correction of a file's swim outlasts the same file and another club's", async () => {
  const file = meet([team([swimmer('Ada Quill', [swim('100 FR', 6520)])])]);
  await data.hy3(file);
  const { swims } = JSON.parse(await data.exported());
  await data.feed({ swims: [{ ...swims[0], dq: true }] });
  await data.hy3(file);
  await data.hy3(
    meet([team([swimmer('Bea Rowan', [swim('50 FR', 3000)])], { code: 'SEAL', name: 'Seals' })]),
  );
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6520 DQ', 'Bea Rowan 50 FR 3000']);
});

test("a file's swimmer can be renamed by the feed and given swims, and each can be undone", async () => {
  const file = await data.hy3(meet([team([swimmer('Ada Quill', [swim('100 FR', 6520)])])]));
  const [{ id }] = await data.swimmers();
  const renaming = await data.feed({ swimmers: [{ id, name: 'Ada Rowan', sex: 'F' }] });
  await data.feed({ meets: [MEET], swims: [race(7000, { swimmerId: id })] });
  expect(await data.results()).toEqual(['Ada Rowan 100 FR 6520', 'Ada Rowan 100 FR 7000']);
  await undoImport(data, renaming.importId);
  await undoImport(data, file.importId);
  expect(await data.results()).toEqual(['Ada Quill 100 FR 7000']);
});

test("a file's team goes with the last file that names it, unless a swim of the feed does", async () => {
  const file = (name, club) =>
    meet([team([swimmer('Bea Rowan', [swim('50 FR', 3000)])], club)], {
      name,
      startDate: `2026-10-0${name.length}`,
    });
  const imports = [
    await data.hy3(file('A')),
    await data.hy3(file('BB')),
    await data.hy3(file('CCC', { code: 'SEAL', name: 'Seals' })),
  ];
  const { id } = JSON.parse(await data.exported()).teams.find(({ name }) => name === 'Seals');
  await data.feed({ ...BASE, swims: [race(6520, { teamId: id })] });
  for (const { importId } of imports) await undoImport(data, importId);
  expect(
    JSON.parse(await data.exported())
      .teams.map(({ name }) => name)
      .sort(),
  ).toEqual(['Otters', 'Seals']);
});

const dual = (free, back) =>
  meet([team([swimmer('Ada Quill', [swim('100 FR', free), swim('50 BK', back)])])]);

async function exportedElsewhere(file) {
  await data.hy3(file);
  const exported = await data.exported();
  await data.clear();
  return exported;
}

test("another server's export of a meet that a file gave doubles nothing, and can be undone", async () => {
  const exported = await exportedElsewhere(dual(6520, 3500));
  await data.hy3(dual(6520, 3500));
  const swims = await data.swims();
  const { importId } = await data.file(exported);
  expect(await data.exported()).toBe(exported);
  await undoImport(data, importId);
  expect(await data.swims()).toEqual(swims);
  expect(await data.swimmers()).toHaveLength(1);
});

test("a file that changes most of the feed's times is asked about", async () => {
  const { importId } = await data.file(await exportedElsewhere(dual(6520, 3500)));
  await expect(data.hy3(dual(6600, 3600))).rejects.toThrow(/--replaces 1.*--separate/s);
  await data.hy3(dual(6600, 3600), { replaces: importId });
  expect(await data.results()).toEqual(['Ada Quill 100 FR 6600', 'Ada Quill 50 BK 3600']);
});
