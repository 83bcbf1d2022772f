import { goalTitle } from './goal-wording';

test("a goal bears a cut's name only while its table still has that time", () => {
  const goal = { kind: 'time', event: '100 FR', course: 'SCY', label: 'State', standardRef: 'state-scy-f' };
  expect(goalTitle({ ...goal, from: {} })).toBe('100 Free SCY · State');
  expect(goalTitle({ ...goal, from: null })).toBe('100 Free SCY');
  expect(goalTitle({ ...goal, standardRef: null, from: null })).toBe('100 Free SCY · State');
});
