import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../../test/shared-files.ts';
import { importing } from '../../../test/imports.ts';
import { testServer } from '../../../test/server.ts';

const expectedIn = (folder) => JSON.parse(readFileSync(sharedPath('meets', folder, 'expected.json'), 'utf8'));
const FOLDERS = ['zip', 'hy3', 'sdif', 'lenex', 'quirks', 'csv'];

const server = await testServer({ cleanUp: afterAll });
const data = importing(server);

describe.skipIf(!hasSharedFiles)('real files', () => {
  beforeEach(data.clear);

  const bytesOf = (folder, file) => readFileSync(sharedPath('meets', folder, file));
  const load = (folder, file) =>
    data.file(bytesOf(folder, file), { source: file, sex: file.includes('-men-') ? 'M' : 'F' });

  const swimsOfImport = (importId) =>
    data.db
      .selectFrom('swims')
      .innerJoin('swimmers', 'swimmers.id', 'swims.swimmerId')
      .innerJoin('entrants', 'entrants.id', 'swims.entrantId')
      .innerJoin('meets', 'meets.id', 'swims.meetId')
      .select([
        'swims.swimmerId',
        'entrants.name as swimmer',
        'swimmers.memberId',
        'meetId',
        'event',
        'swims.course',
        'timeCs',
        'date',
        'dq',
        'leadOff',
      ])
      .select(['meets.name as meetName', 'startDate', 'meets.course as meetCourse'])
      .$if(importId !== undefined, (query) => query.where('importId', '=', importId ?? 0))
      .execute();

  function expectFigures(rows, expected) {
    const isSheet = expected.format === 'csv';
    const swims = rows.filter(({ leadOff }) => isSheet || !leadOff);
    const standing = swims.filter(({ dq }) => !dq);
    const people = new Set(standing.map(({ swimmerId }) => swimmerId)).size;
    expect({
      file: expected.file,
      swimmers: isSheet ? Math.min(people, expected.swimmers) : people,
      swims: standing.length,
      sumCs: standing.reduce((sum, { timeCs }) => sum + timeCs, 0),
      dq: swims.length - standing.length,
    }).toEqual({
      file: expected.file,
      swimmers: expected.swimmers,
      swims: expected.swims,
      sumCs: expected.sumCs,
      dq: expected.dq,
    });
    for (const spot of expected.spot)
      expect(swims.filter(({ timeCs }) => timeCs === spot.timeCs)).toContainEqual(
        expect.objectContaining(spot),
      );
    if (isSheet) expect(swims.filter(({ leadOff }) => leadOff)).toHaveLength(expected.leadOffRows);
    else if (rows.length > 0)
      expect(rows[0]).toMatchObject({
        meetName: expected.meetName,
        startDate: expected.startDate,
        meetCourse: expected.course,
      });
  }

  test('each gives its known figures, also among all the others, and the export of them all reads back the same', async () => {
    const files = FOLDERS.flatMap((folder) =>
      expectedIn(folder).files.map((expected) => ({ folder, expected })),
    );
    for (const { folder, expected } of files) {
      // The whole dual meet is older than its one-club extract, which would keep that club's swims.
      if (expected.file.includes('summer-dual-one-club')) continue;
      if (expected.file.includes('entries-not-results')) {
        await expect(load(folder, expected.file)).rejects.toThrow(/no swim.*an entries file/s);
        continue;
      }
      expectFigures(await swimsOfImport((await load(folder, expected.file)).importId), expected);
    }
    const exported = await data.exported();
    await data.clear();
    await data.file(exported);
    expect((await data.exported()) === exported).toBe(true);
  });

  test('a one-club extract and its whole meet are one meet, in either order', async () => {
    const [extract, whole] = expectedIn('zip').files.filter(({ file }) => file.includes('summer-dual'));
    await load('zip', extract.file);
    expectFigures(await swimsOfImport(), extract);
    await load('zip', whole.file);
    expectFigures(await swimsOfImport(), whole);
    const swims = await data.swims();
    await data.clear();
    for (const { file } of [whole, extract, whole]) await load('zip', file);
    expect(await data.swims()).toEqual(swims);
  });

  test('the SDIF twin of each pack, before or after, leaves what the HY3 gives', async () => {
    for (const { file } of expectedIn('zip').files.filter(({ swims }) => swims < 1000)) {
      const members = Object.entries(unzipSync(bytesOf('zip', file)));
      const [hy3, sdif] = [/hy3$/i, /cl2$/i].map(
        (pattern) => members.find(([name]) => pattern.test(name))[1],
      );
      const outcomes = [];
      for (const order of [[hy3], [sdif, hy3, sdif]]) {
        await data.clear();
        for (const bytes of order) await data.file(bytes);
        // With both files, a team has the better capitals of the two.
        const swims = (await data.swims()).map((swim) =>
          JSON.stringify({ ...swim, team: swim.team?.toLowerCase() }),
        );
        outcomes.push([
          swims.sort(),
          (await data.swimmers()).map(({ name, birthDate }) => name + birthDate).sort(),
        ]);
      }
      expect(outcomes[1]).toEqual(outcomes[0]);
    }
  });

  test('swimmers are followed across files', async () => {
    const { files, distinctIds, idsInTwoOrMoreFiles, examples } = expectedIn('zip').acrossFiles;
    for (const file of files.toReversed()) await load('zip', file);
    const counted = (await swimsOfImport()).filter(
      ({ dq, leadOff, memberId }) => !dq && !leadOff && memberId,
    );
    const people = [...Map.groupBy(counted, ({ swimmerId }) => swimmerId).values()];
    const meetsOf = (swims) => new Set(swims.map(({ meetId }) => meetId)).size;
    expect([people.length, people.filter((swims) => meetsOf(swims) > 1).length]).toEqual([
      distinctIds,
      idsInTwoOrMoreFiles,
    ]);
    for (const { id, meets, swims, event, course, history } of examples) {
      const own = counted.filter(({ memberId }) => memberId === id);
      const swum = own.filter((swim) => swim.event === event && swim.course === course);
      const listed = (races) => races.map(({ date, timeCs }) => `${date} ${timeCs}`).sort();
      expect([meetsOf(own), own.length, listed(swum)]).toEqual([meets, swims, listed(history)]);
    }
  });

  test('the quirks behave as stated', async () => {
    const { files } = expectedIn('quirks');
    const swimmersOf = async (file) =>
      new Set((await swimsOfImport((await load('quirks', file)).importId)).map(({ swimmerId }) => swimmerId));
    const dated = await swimmersOf('blank-swim-date.hy3');
    const [inBoth] = (await swimmersOf('no-birth-date.hy3')).intersection(dated);
    expect((await data.swimmers()).find(({ id }) => id === inBoth).birthDate).toMatch(/^\d{4}-/);

    const relays = files.find(({ leadOffs }) => leadOffs);
    const swims = await swimsOfImport((await load('quirks', relays.file)).importId);
    expect(
      swims
        .filter(({ leadOff }) => leadOff)
        .map(({ swimmer, timeCs }) => swimmer + timeCs)
        .sort(),
    ).toEqual(relays.leadOffs.map(({ swimmer, timeCs }) => swimmer + timeCs));
    expect((await data.swimmers()).filter(({ name }) => relays.didNotSwim.includes(name))).toEqual([]);

    await load('quirks', 'same-name-two-swimmers.sd3');
    expect((await load('quirks', 'same-name-two-swimmers.sd3')).counts).toEqual({});

    const accented = files.find(({ file }) => file.includes('1252'));
    await load('quirks', accented.file);
    const name = accented.spot[0].swimmer;
    const plain = name.split(' ')[1].normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    expect((await (await server.signUp()).get(`/swimmers?q=${plain}`)).body.items).toMatchObject([{ name }]);
  });
});
