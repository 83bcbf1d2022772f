import type { Batch } from '../batch.ts';
import { askColumns } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { quoted, ReadError } from '../read-error.ts';
import { readCutsGrids } from '../reference-sheet/layout/read-layout.ts';
import type { Grid } from './grid.ts';
import { SHEET_KINDS } from './kinds.ts';
import { previewOf } from './preview.ts';
import { headingKey, Table, type SheetKind } from './table.ts';

const MOST_TITLE_ROWS = 30;

function findHeader(grid: Grid, kinds: SheetKind[], context: ReadContext) {
  for (let index = 0; index < Math.min(grid.rows.length, MOST_TITLE_ROWS); index++) {
    for (const kind of kinds) {
      const table = new Table(grid, index, kind.columns, context.options.columns);
      if (kind.recognises(table, context.options)) return { kind, table };
    }
  }
  return null;
}

function recognise(grid: Grid, context: ReadContext) {
  let found = findHeader(grid, SHEET_KINDS, context);
  for (const kind of SHEET_KINDS) {
    const headed = !found && kind.withHeader?.(grid, MOST_TITLE_ROWS);
    if (headed) found = findHeader(headed, [kind], context);
  }
  return found;
}

/** A mistyped heading would otherwise be passed over, and the wrong column read. */
function checkMapping(grids: Grid[], columns: Record<string, string> = {}): void {
  const fields = new Set(SHEET_KINDS.flatMap((kind) => Object.keys(kind.columns)));
  const earlyCells = grids
    .flatMap(({ rows }) => rows.slice(0, MOST_TITLE_ROWS))
    .flatMap(({ cells }) => cells);
  for (const [field, heading] of Object.entries(columns)) {
    if (!fields.has(field))
      throw new ReadError(`a column cannot be "${field}", only one of ${[...fields].join(', ')}`);
    if (!earlyCells.some((cell) => headingKey(cell) === headingKey(heading))) {
      throw new ReadError(
        `no column is headed "${heading}"`,
        null,
        askColumns([field], previewOf(grids[0]).headings),
      );
    }
  }
}

/** Reads each sheet whose header is recognised, looking for it under any title rows. */
export function readGrids(allGrids: Grid[], context: ReadContext): Batch[] {
  const grids = allGrids.filter(({ rows }) => rows.length > 0);
  if (grids.length === 0) throw new ReadError('the file is empty');
  try {
    return readRecognised(grids, context);
  } catch (error) {
    if (error instanceof ReadError && error.question) {
      const asked = grids.find(({ name }) => error.place?.startsWith(`sheet "${name}"`));
      error.question.preview ??= previewOf(asked ?? grids[0]);
    }
    throw error;
  }
}

function readRecognised(grids: Grid[], context: ReadContext): Batch[] {
  checkMapping(grids, context.options.columns);
  const found = grids.map((grid) => ({ grid, sheet: recognise(grid, context) }));
  if (!found.some(({ sheet }) => sheet)) {
    const cuts = context.options.swimmer ? null : readCutsGrids(grids, context);
    if (cuts) return cuts;
    const needs = SHEET_KINDS.map((kind) => kind.needs).join('; ');
    throw new ReadError(
      `this is not a results file, and no row is a header that is recognised: ${needs}`,
      null,
      askColumns(['name', 'event', 'time', 'date'], previewOf(grids[0]).headings),
    );
  }
  if (!found.some(({ sheet }) => sheet?.table.rows.length))
    throw new ReadError('there are no rows below the header');
  for (const { grid, sheet } of found) {
    if (!sheet)
      context.note(`The sheet ${quoted(grid.name ?? '')} has no recognised header and was not read.`);
  }
  const unrecognised = found.flatMap(({ grid, sheet }) => (sheet ? [] : grid));
  return SHEET_KINDS.flatMap((kind) => {
    const tables = found.flatMap(({ sheet }) =>
      sheet?.kind === kind && sheet.table.rows.length ? sheet.table : [],
    );
    return tables.length > 0 ? kind.read(tables, context, unrecognised) : [];
  });
}
