import { expect, test } from 'vitest';
import { readText, swimsOf } from '../../test/read.ts';

const SWIM = '50 Y Free,30.20,2026-10-24';

test.for([
  ['Ada Quill.', 'Ada Quill', null],
  ['"Quill, Ada."', 'Ada Quill', null],
  ["Max O'Dell Jr.", "Max O'Dell Jr.", null],
  ['"Quill, A.J."', 'A.J. Quill', null],
  ['"Reed, ""Bo"" Roberta"', 'Roberta Reed', 'Bo'],
])('the name cell %s', async ([cell, swimmer, preferredName]) => {
  const { meets } = await readText(`Sex,Name,Event,Time,Date\nF, ${cell},${SWIM}`);
  expect(swimsOf(meets)).toMatchObject([{ swimmer, entrant: { preferredName } }]);
});

test("a heading with a word that meets are named by is no swimmer's", async () => {
  const { meets } = await readText(`Event,Time,Date\n"Quill, Ada (Girl 12)"\nPumpkin Plunge\n${SWIM}`);
  expect(swimsOf(meets)).toMatchObject([{ swimmer: 'Ada Quill', meet: 'Pumpkin Plunge' }]);
});

test("a heading that could be either is a swimmer's, with a note", async () => {
  const { meets, notes } = await readText(`Event,Time,Date\nAutumn Frost\n${SWIM}`, { sex: 'F' });
  expect(swimsOf(meets)).toMatchObject([{ swimmer: 'Autumn Frost' }]);
  expect(notes).toContainEqual(expect.stringContaining('Check the names'));
});
