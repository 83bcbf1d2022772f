import { DAY_MS } from '@swimtrack/core/calendar';
import { formatTime, MAX_TIME_CS } from '@swimtrack/core/time';
import readWorkbook from 'read-excel-file/universal';
import type { Batch } from '../batch.ts';
import { LIMITS, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import type { Member } from '../zip/archive.ts';
import { addRow, type Grid } from './grid.ts';
import { readGrids } from './read-grids.ts';
import { checkWorkbookSize } from './workbook-size.ts';

// A time is a date on day zero, which depends on whether the workbook counts from 1900 or 1904.
const DAY_ZEROS = ['1899-12-30', '1899-12-31', '1904-01-01'];

function cellText(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? '');
  const rounded = new Date(Math.round(value.getTime() / 10) * 10);
  if (Number.isNaN(rounded.getTime())) return '#VALUE!';
  const day = rounded.toISOString().slice(0, 10);
  if (!DAY_ZEROS.includes(day)) return day;
  const timeCs = (((rounded.getTime() % DAY_MS) + DAY_MS) % DAY_MS) / 10;
  // A typed 6:05 became hours and minutes, and a refusal should quote what the operator sees.
  return timeCs > MAX_TIME_CS ? rounded.toISOString().slice(11, 19) : formatTime(timeCs);
}

export async function readXlsx(bytes: Uint8Array, members: Member[], context: ReadContext): Promise<Batch[]> {
  await checkWorkbookSize(members);
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer).catch(() => {
    throw new ReadError('the workbook is damaged. Open it and save it again as XLSX');
  });
  const rows = sheets.reduce((sum, { data }) => sum + data.length, 0);
  if (rows > LIMITS.sheetRows) throw pastLimit('the number of rows', LIMITS.sheetRows);
  const grids = sheets.map(({ sheet, data }) => {
    const grid: Grid = { name: sheet, rows: [] };
    data.forEach((cells, index) => addRow(grid, cells.map(cellText), `sheet "${sheet}", row ${index + 1}`));
    return grid;
  });
  return readGrids(grids, context);
}
