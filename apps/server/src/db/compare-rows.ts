import type { AnyRow } from './engine.ts';

export const keyText = (key: readonly string[], row: AnyRow) => key.map((column) => row[column]).join('\0');

export const differs = (before: AnyRow, after: AnyRow, columns: readonly string[]) =>
  columns.some((column) => before[column] !== after[column]);
