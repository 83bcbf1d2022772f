import type { Grid } from '../sheet/grid.ts';
import { headingKey, type Table } from '../sheet/table.ts';

export const gridOf = (table: Table): Grid => ({
  name: table.name,
  rows: [...table.titles, table.header, ...table.rowsAndHeaders],
});

/**
 * Parts two tables that share their rows, as girls' and boys' records often do. The second starts where a heading
 * comes again. A `shared` column that only one of them has, and a label alone in its row, go to both.
 */
export function splitSideBySide(table: Table, shared: string[]): Grid[] {
  const keys = table.header.cells.map(headingKey);
  const repeats = (column: number) =>
    keys.indexOf(keys[column] ?? '') !== keys.lastIndexOf(keys[column] ?? '');
  const second = keys.findIndex((key, column) => key && keys.indexOf(key) < column);
  const common = shared.map((field) => table.indexOf(field)).filter((column) => !repeats(column));
  const { name, rows } = gridOf(table);
  return [false, true].map((isSecond) => ({
    name,
    rows: rows.flatMap(({ place, cells }) => {
      if (cells.filter(Boolean).length === 1) return { place, cells };
      const own = cells.map((text, column) =>
        column >= second === isSecond || common.includes(column) ? text : '',
      );
      own.length = own.findLastIndex(Boolean) + 1;
      return own.length > 0 ? { place, cells: own } : [];
    }),
  }));
}
