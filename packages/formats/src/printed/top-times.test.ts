import { expect, test } from 'vitest';
import { printedSwims } from '../../test/printed.ts';
import { readMeets } from '../../test/read.ts';
import { pdfOfDrawing } from '../../test/report-pdf.ts';

const readTopTimes = (body) =>
  readMeets(
    pdfOfDrawing(`Otter Swim Club HY-TEK's TEAM MANAGER 8.0 10/5/2026 Page 1
Individual Top Times
Otter Swim Club [OTTR-PC]
${body}`),
  );

test('top times listed by swimmer go to the swimmer above, and to nobody under a name not understood', async () => {
  const { meets, unread } = await readTopTimes(`Quill, Ada (12) W
   29.50 Y    F  50 Free     10/3/2026  Harvest Moon Open
  x35.10 Y L  P  50 Back     10/3/2026  Harvest Moon Open
Sam Wren (Yr: 9) M
   25.50 Y    F  50 Free     10/3/2026  Harvest Moon Open`);
  expect(printedSwims(meets)).toMatchObject([
    { swimmer: 'Ada Quill', entrant: { sex: 'F' }, team: 'OTTR', event: '50 FR', timeCs: 2950 },
    { swimmer: 'Ada Quill', event: '50 BK', round: 'prelim', leadOff: true, date: '2026-10-03' },
  ]);
  expect(unread).toMatchObject([{ text: expect.stringContaining('25.50') }]);
});

test('a long-course time under the 500 Free is a 400', async () => {
  const { meets } = await readTopTimes(`Girls 11-12 500 Free
1  5:15.09 L  F  Ada Quill  12  7/3/2026  Summer Champs`);
  expect(printedSwims(meets)).toMatchObject([{ swimmer: 'Ada Quill', event: '400 FR', course: 'LCM' }]);
});

test('converted times are refused', () =>
  expect(readTopTimes('Convert To: Yards Print: Converted')).rejects.toThrow(/converted times/));
