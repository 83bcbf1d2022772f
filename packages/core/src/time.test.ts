import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatGap, formatTime, MAX_TIME_CS, parseTime, parseTypedTime } from './time.ts';

const anyTime = fc.integer({ min: 1, max: MAX_TIME_CS });

test('a formatted time reads back as itself, with or without punctuation', async () => {
  await fc.assert(
    fc.property(anyTime, (timeCs) => {
      expect(parseTime(formatTime(timeCs))).toBe(timeCs);
      expect(parseTypedTime(formatTime(timeCs).replace(/\D/g, ''))).toBe(timeCs);
    }),
  );
});

test.each([
  ['10520', 6520],
  ['65.2', 6520],
  ['1.05.20', 6520],
  ['1,05,20', 6520],
  ['1.75.20', null],
  ['1:05.20.30', null],
  ['1:05,20', 6520],
  ['1:05', 6500],
  ['52', 5200],
  ['', null],
  ['0.00', null],
  ['60:00.00', null],
  ['1:65.00', null],
  ['16500', null],
  ['1:5.20', null],
  ['28.314', null],
])('typing "%s" gives %s', (text, timeCs) => expect(parseTypedTime(text)).toBe(timeCs));

test('a gap carries its sign', () => {
  expect([31, -120, 0, 6100].map(formatGap)).toEqual(['+0.31', '−1.20', '0.00', '+1:01.00']);
});
