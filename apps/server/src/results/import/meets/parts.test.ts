import { afterAll, beforeEach, expect, test } from 'vitest';
import { toBytes } from '../../../../../../packages/formats/test/fixed-width.ts';
import { hy3File, hy3Lines } from '../../../../../../packages/formats/test/hy3.ts';
import { meet, swim, swimmer, team } from '../../../../../../packages/formats/test/sample-meet.ts';
import { sdifFile } from '../../../../../../packages/formats/test/sdif.ts';
import { testImporter } from '../../../../test/imports.ts';
import { LONG_NAME, written } from '../../../../test/small-meet.ts';

const data = await testImporter({ cleanUp: afterAll });
beforeEach(data.clear);

const NAMES = 'Ada Bea Cleo Di Eve Flo Gus Hattie Ida Joy Kit Lux'.split(' ');
const issue = (count, timeCs, more) =>
  meet(
    [
      team(
        NAMES.slice(-count).map((name, index) =>
          swimmer(`${name} ${name}son`, [swim('100 FR', timeCs + index)]),
        ),
      ),
    ],
    { name: LONG_NAME, ...more },
  );

test('time trials under the same cut-off name add to the meet, and can be corrected', async () => {
  const trials = (timeCs, day) => issue(3, timeCs, { name: LONG_NAME.slice(0, 30), ...written(day) });
  for (const day of ['03', '05']) {
    const files = [hy3File(issue(12, 7000)), sdifFile(trials(6800, day))];
    for (const order of [files, files.toReversed()]) {
      await data.clear();
      for (const file of order) await data.file(file);
      expect(await data.results()).toHaveLength(15);
    }
  }
  await data.sdif(trials(6790, '06'));
  expect((await data.results()).filter((text) => text.startsWith('Joy'))).toEqual([
    'Joy Joyson 100 FR 6790',
    'Joy Joyson 100 FR 7009',
  ]);
});

test('time trials whose name only adds to a whole name are a meet of their own', async () => {
  await data.hy3(issue(12, 7000));
  await data.hy3(issue(3, 6800, { name: `${LONG_NAME} TT`, ...written('05') }));
  expect([(await data.meets()).length, (await data.results()).length]).toEqual([2, 15]);
});

test("one day's or one sex's export corrects its part and leaves the rest", async () => {
  const part = (keeps, slower, more) =>
    meet(
      [
        team(
          NAMES.flatMap((name, index) =>
            ['F', 'M'].flatMap((sex) => {
              const swims = [
                swim('100 FR', 7000 + index + (index === 0 ? slower : 0)),
                swim('50 BK', 4000 + index, { date: '2026-10-04' }),
              ];
              const kept = swims.filter(({ event }) => keeps(sex, event));
              return kept.length > 0
                ? swimmer(`${name} ${sex === 'F' ? 'Quill' : 'Thistle'}`, kept, { sex })
                : [];
            }),
          ),
        ),
      ],
      more,
    );
  await data.hy3(part(() => true, 0));
  await data.hy3(part((_, event) => event === '100 FR', 50, written('05')));
  await data.hy3(part((sex) => sex === 'F', 90, written('06')));
  const results = await data.results();
  expect(results).toHaveLength(48);
  expect(results).toEqual(expect.arrayContaining(['Ada Quill 100 FR 7090', 'Ada Thistle 100 FR 7050']));
});

test('a reissue can mend every time', async () => {
  await data.hy3(issue(12, 7000));
  await data.hy3(issue(12, 7100, written('05')));
  expect((await data.swims()).map(({ timeCs }) => timeCs >= 7100)).toEqual(NAMES.map(() => true));
});

test('a copy that lost its end removes nothing', async () => {
  const lines = hy3Lines(issue(12, 7000));
  await data.file(toBytes(lines));
  await data.file(toBytes(lines.slice(0, -9)));
  expect(await data.results()).toHaveLength(12);
});
