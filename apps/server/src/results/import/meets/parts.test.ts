import { afterAll, beforeEach, expect, test } from 'vitest';
import { toBytes } from '../../../../../../packages/formats/test/fixed-width.ts';
import { hy3Lines } from '../../../../../../packages/formats/test/hy3.ts';
import { meet, swim, swimmer, team } from '../../../../../../packages/formats/test/sample-meet.ts';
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

test('time trials under the same cut-off name are asked about, and can be corrected as a meet of their own', async () => {
  const trials = issue(3, 6800, { name: LONG_NAME.slice(0, 30), ...written('05') });
  await data.hy3(issue(12, 7000));
  await expect(data.sdif(trials)).rejects.toThrow(/--replaces 1.*--separate.*/s);
  await data.sdif(trials, { separate: true });
  trials.teams[0].swimmers[0].swims[0].timeCs = 6790;
  await data.sdif({ ...trials, ...written('06') });
  expect(await data.results()).toHaveLength(15);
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

test('a reissue can mend every time, once the operator says that it is one', async () => {
  await data.hy3(issue(12, 7000));
  await expect(data.hy3(issue(12, 7100, written('05')))).rejects.toThrow(
    'agree on 0 swims and disagree on 12',
  );
  await data.hy3(issue(12, 7100, written('05')), { corrects: true });
  expect((await data.swims()).map(({ timeCs }) => timeCs >= 7100)).toEqual(NAMES.map(() => true));
});

test('a copy that lost its end removes nothing', async () => {
  const lines = hy3Lines(issue(12, 7000));
  await data.file(toBytes(lines));
  await data.file(toBytes(lines.slice(0, -9)));
  expect(await data.results()).toHaveLength(12);
});
