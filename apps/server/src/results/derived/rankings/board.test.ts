import { AGE_GROUP_NAMES, UNKNOWN_AGE } from '@swimtrack/core/ranking';
import { expect, test } from 'vitest';
import { boardId, boardOf } from './board.ts';

const BOARD = { season: '2026-2027', course: 'LCM', sex: 'F', ageGroup: '11-12', event: '100 BK' };

test('a board keeps the id that databases hold', () => {
  expect(boardId(BOARD)).toBe(2026_2_0_1_1_00100);
  expect(boardId({ ...BOARD, course: 'SCM', sex: 'M', ageGroup: '15-16', event: '400 IM' })).toBe(
    2026_1_1_3_4_00400,
  );
});

test.each([...AGE_GROUP_NAMES, UNKNOWN_AGE])('%s has a board', (ageGroup) => {
  expect(boardOf(boardId({ ...BOARD, ageGroup }))).toEqual({ ...BOARD, ageGroup });
});
