import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COURSES, distanceOf, individualEvents } from './event.ts';
import { timeProblem } from './plausible-time.ts';
import { formatTime } from './time.ts';
import { isHalfTyped, readTypedTime, TIME_HELP } from './typed-time.ts';

test.each([
  ['200 FR', '2.30', '2:30.00'],
  ['200 FR', '230', '2:30.00'],
  ['200 FR', '2:30:15', '2:30.15'],
  ['200 MED-R', '2,05', '2:05.00'],
  ['1650 FR', '21.10', '21:10.00'],
  ['50 FR', '28:31', '28.31'],
  ['50 FR', '28:75', '28.75'],
  ['50 FR', '59.10', '59.10'],
  ['100 FR', '28.31', '28.31 is too fast for a 100 Free'],
  ['500 FR', '28.31', '28.31 is too fast for a 500 Free'],
  ['200 FR', '2.75', '2.75 is too fast for a 200 Free'],
  ['50 FR', '5:05.20', '5:05.20 is too slow for a 50 Free'],
  ['50 FR', 'fast', TIME_HELP],
])('for a %s, %j gives %s', (event, text, expected) => {
  const { timeCs, problem } = readTypedTime(text, { event, course: 'SCY' });
  expect(problem ?? formatTime(timeCs)).toBe(expected);
});

const anyRace = fc
  .constantFrom(...COURSES)
  .chain((course) => fc.constantFrom(...individualEvents(course)).map((event) => ({ event, course })));

test('an ordinary time reads as itself however it is keyed, with no objection on the way', async () => {
  await fc.assert(
    fc.property(anyRace, fc.double({ min: 60, max: 200, noNaN: true }), (race, pace) => {
      const timeCs = Math.round(pace * distanceOf(race.event));
      const shown = formatTime(timeCs);
      for (const text of [shown, shown.replace(':', '.'), shown.replace(/\D/g, '')]) {
        expect(readTypedTime(text, race)).toEqual({ timeCs });
        for (let length = 1; length < text.length; length++) {
          const start = text.slice(0, length);
          expect(readTypedTime(start, race).timeCs ?? isHalfTyped(start, race), start).toBeTruthy();
        }
      }
    }),
  );
});

test('no text reads as a time that nobody could swim', async () => {
  await fc.assert(
    fc.property(anyRace, fc.stringMatching(/^\d{1,3}[.:,]?\d{0,2}[.:]?\d{0,2}$/), (race, text) => {
      const { timeCs } = readTypedTime(text, race);
      if (timeCs) expect(timeProblem(race.event, race.course, timeCs)).toBeNull();
    }),
  );
});
