import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const OLD = '2021-03-06';
const NEW = '2026-11-14';

test.each([[[OLD, NEW]], [[NEW, OLD]]])(
  "an old swim is not ranked in today's age group: %j",
  async (dates) => {
    const server = await testServer();
    await importFeed(server, { swimmers: [{ id: 'ada', name: 'Ada Doe', sex: 'F', ageGroup: '15-16' }] });
    for (const date of dates) {
      await importFeed(server, {
        meets: [{ id: date, name: 'Open', startDate: date, course: 'SCY' }],
        swims: [{ swimmerId: 'ada', meetId: date, event: '100 FR', course: 'SCY', timeCs: 6520, date }],
      });
    }
    const parent = await server.signUp();
    const groupsIn = async (season) =>
      (await parent.get(`/rankings?swimmerId=ada&season=${season}`)).body.items.map(
        ({ ageGroup }) => ageGroup,
      );
    expect(await groupsIn('2020-2021')).toEqual(['Age unknown']);
    expect(await groupsIn('2026-2027')).toEqual(['15-16']);
  },
);
