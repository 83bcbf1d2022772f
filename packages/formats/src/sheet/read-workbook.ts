import { read, set_cptable, type CellObject, type Range, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import type { Batch } from '../batch.ts';
import { LIMITS, megabytes, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { quoted, ReadError } from '../read-error.ts';
import type { Member } from '../zip/archive.ts';
import { addRow, type Grid } from './grid.ts';
import { readGrids } from './read-grids.ts';
import { shownText } from './shown-text.ts';
import { checkedParts } from './workbook-size.ts';

type Cells = ((CellObject | undefined)[] | undefined)[];

function open(bytes: Uint8Array): WorkBook {
  try {
    return read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    throw new ReadError(
      /password|encrypt/i.test(String(error))
        ? 'the workbook has a password. Save a copy without it'
        : 'this is a damaged workbook, or another kind of document. Save it again as XLSX',
    );
  }
}

/** A merged cell holds for each of its rows. Across columns it stays in the first, like a title in a CSV. */
function fillMergedRows(cells: Cells, merges: Range[]): void {
  let filled = 0;
  for (const { s: first, e: last } of merges) {
    const cell = cells[first.r]?.[first.c];
    for (let index = first.r + 1; cell && index <= Math.min(last.r, cells.length - 1); index++) {
      if (++filled > LIMITS.sheetCells) throw pastLimit('the number of merged cells', LIMITS.sheetCells);
      const row = cells[index];
      if (row) row[first.c] = cell;
    }
  }
}

function gridOf(name: string, sheet: WorkSheet, date1904: boolean): Grid {
  const grid: Grid = { name, rows: [] };
  const cells: Cells = sheet['!data'] ?? [];
  fillMergedRows(cells, sheet['!merges'] ?? []);
  cells.forEach((row = [], index) => {
    const texts = Array.from(row, (cell) => (cell ? shownText(cell, date1904) : ''));
    addRow(grid, texts, `sheet "${name}", row ${index + 1}`);
  });
  return grid;
}

function visibleGrids({ SheetNames, Sheets, Workbook }: WorkBook, context: ReadContext): Grid[] {
  let rows = 0;
  return SheetNames.flatMap((name, index) => {
    if (Workbook?.Sheets?.[index]?.Hidden) {
      context.note(`The sheet ${quoted(name)} is hidden and was not read.`);
      return [];
    }
    // The library leaves out a sheet that it cannot parse.
    const sheet = Sheets[name];
    if (!sheet) throw new ReadError(`the sheet ${quoted(name)} is damaged. Save the workbook again as XLSX`);
    const grid = gridOf(name, sheet, !!Workbook?.WBProps?.date1904);
    rows += grid.rows.length;
    if (rows > LIMITS.sheetRows) throw pastLimit('the number of rows', LIMITS.sheetRows);
    return grid;
  });
}

/** The library unzips without a limit, so it is given the parts that were measured, and not the file itself. */
async function xlsxGrids(members: Member[], context: ReadContext): Promise<Grid[]> {
  const measured = zipSync(await checkedParts(members, context), { level: 0 });
  return visibleGrids(open(measured), context);
}

export const readXlsx = async (members: Member[], context: ReadContext): Promise<Batch[]> =>
  readGrids(await xlsxGrids(members, context), context);

/** Excel's format until 2003, which Hy-Tek's reports still use. Its text can be in any of the old code pages. */
export async function readXls(bytes: Uint8Array, context: ReadContext): Promise<Batch[]> {
  if (bytes.length > LIMITS.xlsBytes) throw pastLimit('the size of an XLS file', megabytes(LIMITS.xlsBytes));
  set_cptable(await import('@e965/xlsx/dist/cpexcel.full.mjs'));
  return readGrids(visibleGrids(open(bytes), context), context);
}
