import { expect, test } from 'vitest';
import { readMeets, swimsOf } from '../../test/read.ts';
import { dateCell, numberCell, timeCell, workbook } from '../../test/workbook.ts';

const HEADER = ['Name', 'Sex', 'Event', 'Time', 'Date'];
const rowWith = (time, date = dateCell('2026-03-04')) => ['Zoë Marsh', 'F', '100 Y Free', time, date];
const swimsIn = async (...book) => swimsOf((await readMeets(workbook(...book))).meets);
const SECOND = 1 / 86_400;

test.each([
  [10_523, '0\\:00\\.00', 6523],
  [65.234, '0.00', 6523],
  [65.23, '0.0', 6523],
  [65.23, '0.00"Y"', 6523],
  [65.23 * SECOND, 'mm:ss.0', 6523],
  [65.23 * SECOND, 'h:mm:ss', 6523],
  [65.23 * SECOND, '[ss].00', 6523],
  [65 * SECOND, 'mm:ss', 6500],
  [65 * 60 * SECOND, 'h:mm', 6500],
  [3923 * SECOND, 'h:mm:ss AM/PM', 6523],
])('the number %d formatted as %s', async (value, format, timeCs) => {
  expect(await swimsIn({ Times: [HEADER, rowWith(numberCell(value, format))] })).toMatchObject([
    { timeCs, date: '2026-03-04' },
  ]);
});

test('dates counted from 1904', async () => {
  const rows = [HEADER, rowWith(timeCell(6520), numberCell(44_623, 'd/m/yy'))];
  expect(await swimsIn({ Times: rows }, { date1904: true })).toMatchObject([
    { timeCs: 6520, date: '2026-03-04' },
  ]);
});

test.each(['xlsx', 'xls'])('merged cells and hidden sheets of an %s', async (bookType) => {
  const sheets = {
    Times: [HEADER, rowWith(timeCell(6520)), ['Ivo Marsh', 'M', null, numberCell(104.1, '0":"00.00')]],
    Old: [HEADER, rowWith(59)],
  };
  const { meets } = await readMeets(
    workbook(sheets, { bookType, merged: ['C2:C3', 'E2:E3'], hidden: ['Old'] }),
  );
  expect(swimsOf(meets)).toMatchObject([
    { swimmer: 'Zoë Marsh', timeCs: 6520 },
    { swimmer: 'Ivo Marsh', event: '100 FR', timeCs: 6410, date: '2026-03-04' },
  ]);
});

test('a sheet of goals gives no swims, and one of times with no header is not passed over', async () => {
  const Times = [HEADER, rowWith('1:05.20')];
  expect(await swimsIn({ Times, 'Goal times': [HEADER, rowWith(59)] })).toMatchObject([{ timeCs: 6520 }]);
  await expect(
    swimsIn({ Times, More: ['1:06.20', '1:07.20', '1:08.20'].map((time) => rowWith(time)) }),
  ).rejects.toThrow(/"1:06.20" at sheet "More", row 1/);
});

test('rows that a filter hides are read, and a note says so', async () => {
  const Times = [HEADER, rowWith('1:05.20'), [null, null, '50 Y Free', '30.10', '2026-03-04']];
  const { meets, notes } = await readMeets(workbook({ Times }, { hiddenRows: [1] }));
  expect(swimsOf(meets)).toMatchObject([{ timeCs: 6520 }, { swimmer: 'Zoë Marsh', timeCs: 3010 }]);
  expect(notes).toEqual([expect.stringContaining('hidden rows')]);
});
