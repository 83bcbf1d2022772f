import { expect, test } from 'vitest';
import { parseBand } from '../age-group.ts';
import { parseTime } from '../time.ts';
import { cutDoubts } from './doubts.ts';

const TABLE = [
  '11-12,SCY,50 FR,Qualifying,28.09',
  '11-12,SCY,100 FR,Qualifying,1:01.99',
  '11-12,SCY,500 FR,Qualifying,6:05.09',
  '11-12,LCM,400 FR,Qualifying,5:25.79',
  '11-12,LCM,50 BK,Qualifying,37.39',
  '11-12,SCY,50 BK,Qualifying,33.09',
  '11-12,SCY,50 FL,Qualifying,31.69',
  '11-12,SCY,50 FL,Bonus,32.69',
  '11-12,SCY,50 BR,Qualifying,37.69',
  '13-14,SCY,50 BR,Qualifying,34.49',
].map((line) => {
  const [ages, course, event, level, time] = line.split(',');
  return { sex: 'F', ...parseBand(ages), course, event, level, timeCs: parseTime(time) };
});

test('a sound table raises no doubt, though 400 metres takes less time than 500 yards', () => {
  expect(cutDoubts(TABLE)).toEqual([]);
});

test.each([
  [0, '8.09', 'Girls 11-12 SCY 50 Free: 8.09 is faster than anyone has swum.'],
  [0, '3:28.09', 'Girls 11-12 SCY 50 Free: 3:28.09 is far too slow for this distance.'],
  [1, '1:41.99', 'Girls 11-12 SCY 100 Free: 1:41.99 looks too slow beside the 50 Free cut, 28.09.'],
  [4, '32.39', 'Girls 11-12 LCM 50 Back: 32.39 looks too fast beside the SCY cut, 33.09.'],
  [6, '33.69', 'Girls 11-12 SCY 50 Fly: 33.69 looks too slow beside the Bonus cut, 32.69.'],
  [9, '43.49', 'Girls 13-14 SCY 50 Breast: 43.49 looks too slow beside the 11-12 cut, 37.69.'],
])('a slip in row %i to %s is named once', (row, time, message) => {
  expect(cutDoubts(TABLE.with(row, { ...TABLE[row], timeCs: parseTime(time) }))).toMatchObject([
    { row, message },
  ]);
});

test('a too-fast limit must be faster than its cut', () => {
  expect(cutDoubts([{ ...TABLE[0], ceilingCs: 2809 }])).toMatchObject([{ kind: 'ceiling' }]);
  expect(cutDoubts([{ ...TABLE[0], ceilingCs: 2808 }])).toEqual([]);
});
