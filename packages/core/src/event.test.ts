import { expect, test } from 'vitest';
import { parseCourse, parseEvent } from './event-spelling.ts';
import { compareEvents, COURSES, eventName, individualEvents, pairedEvent } from './event.ts';

test('distance freestyle pairs across yards and metres', () => {
  expect(pairedEvent('500 FR', 'LCM')).toBe('400 FR');
  expect(pairedEvent('1500 FR', 'SCY')).toBe('1650 FR');
  expect(pairedEvent('400 IM', 'SCY')).toBe('400 IM');
});

test.each(COURSES)('%s events are in programme order and read back from their names', (course) => {
  const events = individualEvents(course);
  expect(events.toReversed().sort(compareEvents)).toEqual(events);
  expect(events.map((event) => parseEvent(eventName(event)).event)).toEqual(events);
});

test.each([
  ['100 FR SCY', '100 FR', 'SCY', false],
  ['50 Y Back', '50 BK', 'SCY', false],
  ['200 LC Meter Butterfly', '200 FL', 'LCM', true],
  ['100m breaststroke', '100 BR', null, true],
  ['200 I.M.', '200 IM', null, false],
  ['4×100 medley', '400 MED-R', null, false],
  ['200 FR-R', '200 FR-R', null, false],
])('"%s" is understood', (text, event, course, inMetres) => {
  expect(parseEvent(text)).toEqual({ event, course, inMetres });
});

test('what is not an event or a course is refused', () => {
  expect(['1 mtr Diving', '50 Kick', 'Free', ''].map(parseEvent)).toEqual([null, null, null, null]);
  expect(['Long Course', 'yards', 'Short Course'].map(parseCourse)).toEqual(['LCM', 'SCY', null]);
});
