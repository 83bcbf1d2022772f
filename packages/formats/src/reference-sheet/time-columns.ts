import type { Table } from '../sheet/table.ts';

export const WRITTEN_TIME = /^[\d:']*\d[.,:]\d/;

/** The columns that hold times: those headed as such, and any that is no other field's and has a time in it. */
export function timeColumns(table: Table): number[] {
  const columns = new Set(
    ['time', 'ceiling'].map((field) => table.indexOf(field)).filter((column) => column >= 0),
  );
  const others = new Set(table.otherColumns.map(({ column }) => column));
  for (const { cells } of table.rows) {
    for (const [column, text] of cells.entries()) {
      if ((others.has(column) || !table.header.cells[column]) && WRITTEN_TIME.test(text)) columns.add(column);
    }
  }
  return [...columns];
}
