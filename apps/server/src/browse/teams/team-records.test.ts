import { expect, test } from 'vitest';
import { testDatabase } from '../../../test/database.ts';
import { importFeed } from '../../results/import/import-reading.ts';
import { readTeamRecords } from './team-records.ts';

test('a record is the fastest of every season, shared by whoever equals it later', async () => {
  const database = await testDatabase();
  const swims = [
    ['slower', 2022, 12, 6600],
    ['first', 2023, 12, 6500],
    ['equal', 2024, 12, 6500],
    ['older', 2024, 14, 6100],
    ['latest', 2025, 12, 6501],
  ];
  await importFeed(database, {
    teams: [{ id: 'otters', name: 'Otters', lsc: 'PC' }],
    swimmers: swims.map(([id]) => ({ id, name: id, sex: 'F', teamId: 'otters' })),
    meets: swims.map(([id, year]) => ({ id, name: id, startDate: `${year}-11-01`, course: 'SCY' })),
    swims: swims.map(([id, year, age, timeCs]) => ({
      ...{ swimmerId: id, meetId: id, teamId: 'otters', event: '100 FR', course: 'SCY' },
      ...{ date: `${year}-11-01`, age, timeCs },
    })),
  });

  const records = await readTeamRecords(database.db, 'otters');
  expect(
    records
      .map(({ ageGroup, timeCs, holders }) => `${ageGroup} ${timeCs} ${holders.map(({ name }) => name)}`)
      .sort(),
  ).toEqual(['11-12 6500 first,equal', '13-14 6100 older', 'Open 6100 older']);
});
