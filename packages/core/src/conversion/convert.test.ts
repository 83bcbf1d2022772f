import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasSharedFiles, readSharedCsv } from '../../../../test/shared-files.ts';
import { COURSES, individualEvents } from '../event.ts';
import { formatTime, parseTime } from '../time.ts';
import { convertTime } from './convert.ts';

const DEFAULTS = { method: 'colorado', sex: 'F' };

function convert(time, event, from, to, options) {
  const result = convertTime(parseTime(time), { ...DEFAULTS, event, from, to, ...options });
  return result.problem ?? formatTime(result.timeCs);
}

test.each([
  ['50.00', '100 FR', 'SCY', 'LCM', {}, '57.10'],
  ['50.00', '100 FR', 'SCY', 'SCM', {}, '55.50'],
  ['57.10', '100 FR', 'LCM', 'SCY', {}, '50.00'],
  ['57.10', '100 FR', 'LCM', 'SCM', {}, '55.50'],
  ['55.50', '100 FR', 'SCM', 'SCY', {}, '50.00'],
  ['55.50', '100 FR', 'SCM', 'LCM', {}, '57.10'],
  ['5:00.00', '500 FR', 'SCY', 'SCM', {}, '4:21.35'],
  ['1:00.00', '100 IM', 'SCY', 'SCM', {}, '1:06.60'],
  ['1:00.00', '100 IM', 'SCY', 'LCM', {}, 'not-swum'],
  ['1:00.00', '100 FR', 'SCM', 'SCY', { method: 'ncaa' }, '53.76'],
  ['1:00.00', '100 FR', 'SCM', 'SCY', { method: 'ncaa-d1' }, '54.36'],
  ['30.00', '50 BK', 'LCM', 'SCY', { method: 'ncaa' }, 'no-factor'],
  ['1.00', '100 FR', 'LCM', 'SCY', {}, 'out-of-range'],
  ['59:00.00', '1650 FR', 'SCY', 'LCM', {}, 'out-of-range'],
  ['5:00.00', '500 FR', 'SCY', 'SCY', { elevationFeet: 2999 }, '5:00.00'],
  ['5:00.00', '500 FR', 'SCY', 'SCY', { elevationFeet: 4250 }, '4:57.50'],
  ['5:05.00', '500 FR', 'SCY', 'LCM', { elevationFeet: 4251 }, '4:27.75'],
  ['50.00', '100 FR', 'SCY', 'SCY', { elevationFeet: 7000 }, '50.00'],
  ['50.00', '100 FR', 'SCY', 'SCY', { elevationFeet: 7000, method: 'ncaa' }, '49.85'],
])('%s in %s from %s to %s with %o is %s', (time, event, from, to, options, expected) => {
  expect(convert(time, event, from, to, options)).toBe(expected);
});

const anyEvent = fc.constantFrom(...individualEvents('LCM'));
const anyCourse = fc.constantFrom(...COURSES);
const anyTime = fc.integer({ min: 3000, max: 200_000 });

test('Colorado there and back is within a hundredth', async () => {
  await fc.assert(
    fc.property(anyEvent, anyCourse, anyCourse, anyTime, (event, from, to, timeCs) => {
      const there = convertTime(timeCs, { ...DEFAULTS, event, from, to }).timeCs;
      const back = convertTime(there, { ...DEFAULTS, event, from: to, to: from }).timeCs;
      expect(Math.abs(back - timeCs)).toBeLessThanOrEqual(1);
    }),
  );
});

test('NCAA from yards gives the slowest metres time that is worth the yards time', async () => {
  await fc.assert(
    fc.property(anyEvent, anyTime, (event, yardsCs) => {
      const ncaa = (timeCs, from, to) =>
        convertTime(timeCs, { event, from, to, method: 'ncaa', sex: 'M' }).timeCs;
      const metresCs = ncaa(yardsCs, 'SCY', 'SCM');
      expect(ncaa(metresCs, 'SCM', 'SCY')).toBeLessThanOrEqual(yardsCs);
      expect(ncaa(metresCs + 1, 'SCM', 'SCY')).toBeGreaterThan(yardsCs);
    }),
  );
});

test.skipIf(!hasSharedFiles)('published conversions are matched', () => {
  const rows = readSharedCsv('reference/points/checks/conversion.csv');
  const converted = rows.map(({ from_time, from_event, from_course, to_course, method, sex }) =>
    convert(from_time, from_event, from_course, to_course, { method, sex: sex || 'F' }),
  );
  expect(rows).not.toHaveLength(0);
  expect(converted).toEqual(rows.map((row) => row.to_time));
});
