import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, formatDate, toTypedDate } from './calendar.ts';
import { findDate, readTypedDate } from './written-date.ts';

const today = '2027-01-06';

test.each([
  ...['11/14/26', '11/14/2026', ' 11-14-26 ', '11.14.26', '11 14 2026', '111426', '11142026', '2026-11-14'],
  ...['Nov 14, 2026', 'november 14th 26', '14 Nov 2026', '14 nov', '11/14', 'Nov 14', '11/14-16'],
])('a date field reads %j', (text) => expect(readTypedDate(text, today, 'latest')).toBe('2026-11-14'));

test.each(['', '14/11/2026', '2/30/26', '11/14/202', '11/14/2', 'Nov 2026', '11/14/26 or so', '1426'])(
  'a date field refuses %j',
  (text) => expect(readTypedDate(text, today, 'latest')).toBeNull(),
);

test('a missing year depends on what is asked for, and a short one is never far ahead', () => {
  expect(readTypedDate('3/14', today, 'next')).toBe('2027-03-14');
  expect(readTypedDate('1/5', today, 'next')).toBe('2028-01-05');
  expect(readTypedDate('3/14', today, 'refused')).toBeNull();
  expect(readTypedDate('3/14/68', today, 'refused')).toBe('1968-03-14');
  expect(readTypedDate('3/14/28', today, 'refused')).toBe('2028-03-14');
});

test.each([
  ['11/14-16', '2026-11-14'],
  ['11/14 - 11/16', '2026-11-14'],
  ['11/14-16/2025', '2025-11-14'],
  ['11/14-11/16/25', '2025-11-14'],
  ['11/14-16, 2025', '2025-11-14'],
  ['11/14/2025 to 11/16/2025', '2025-11-14'],
  ['14-16 Nov 2025', '2025-11-14'],
  ['Nov 14th-16th, 2025', '2025-11-14'],
  ['Nov 30-Dec 2, 2025', '2025-11-30'],
  ['Dec 30 - Jan 2, 2026', '2025-12-30'],
])('the days %s start on %s', (days, date) => {
  expect(findDate(`Fall Classic ${days}`, today)?.date).toBe(date);
});

test('an age group is not a date', () => expect(findDate('Girls 11/12', today)).toBeNull());

test('a date that the app shows reads back as itself', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 2000 }), (days) => {
      const date = addDays(today, days);
      for (const text of [date, formatDate(date), toTypedDate(date)])
        expect(readTypedDate(text, today, 'refused')).toBe(date);
    }),
  );
});
