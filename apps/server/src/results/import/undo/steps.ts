import { insertRows } from '../../../db/bulk.ts';
import { keyText } from '../../../db/compare-rows.ts';
import type { Db, Tables } from '../../../db/tables.ts';
import type { Step, Writer } from '../../../db/shared-data/writer.ts';
import { checkVersion } from '../stored-version.ts';

/** Release 0.1 wrote this shape too, without a number. */
const STEP_VERSION = 1;

export interface StoredStep extends Step {
  importId: number;
  step: number;
}

export async function saveSteps(writer: Writer, firstNumber: number): Promise<void> {
  const rows = writer.steps.map(({ table, key, addedKeys, previousRows }, index) => ({
    importId: writer.importId,
    step: firstNumber + index,
    version: STEP_VERSION,
    tableName: table,
    keyColumns: JSON.stringify(key),
    addedKeys: JSON.stringify(addedKeys),
    previousRows: JSON.stringify(previousRows),
  }));
  await insertRows(writer, 'importSteps', rows);
}

/** The numbers of an import's steps, last first. */
export async function stepNumbers(db: Db, importId: number) {
  return db
    .selectFrom('importSteps')
    .select(['step', 'tableName'])
    .where('importId', '=', importId)
    .orderBy('step', 'desc')
    .execute();
}

export async function readStep(db: Db, importId: number, step: number): Promise<StoredStep | undefined> {
  const row = await db
    .selectFrom('importSteps')
    .selectAll()
    .where('importId', '=', importId)
    .where('step', '=', step)
    .executeTakeFirst();
  checkVersion(row?.version, STEP_VERSION);
  return (
    row && {
      importId,
      step,
      table: row.tableName as keyof Tables,
      key: JSON.parse(row.keyColumns),
      addedKeys: JSON.parse(row.addedKeys),
      previousRows: JSON.parse(row.previousRows),
    }
  );
}

export const addedRows = ({ key, addedKeys }: Step) =>
  addedKeys.map((values) => Object.fromEntries(key.map((column, index) => [column, values[index]])));

/** A later import that wrote over a row of this one, if there is any. Undoing this one would lose its work. */
export async function laterImportOver(db: Db, importId: number): Promise<number | undefined> {
  const own = await stepNumbers(db, importId);
  // Files complete each other's teams all the time, and a team stays for as long as it is in use.
  const tables = [...new Set(own.map(({ tableName }) => tableName))].filter((table) => table !== 'teams');
  if (tables.length === 0) return undefined;
  const steps = await db
    .selectFrom('importSteps')
    .select(({ eb }) => [
      'importId',
      'step',
      eb.case().when('previousRows', '=', '[]').then(0).else(1).end().as('overwrites'),
    ])
    .where('importId', '>=', importId)
    .where('tableName', 'in', tables)
    .orderBy('importId', 'desc')
    .execute();
  if (steps.every((step) => step.importId === importId)) return undefined;

  // Two imports can share a row only if one of them overwrote or removed it, and such rows are few.
  const overwriters = new Map<string, Set<number>>();
  const texts = (step: Step, rows: Step['previousRows']) =>
    rows.map((row) => `${step.table} ${keyText(step.key, row)}`);
  for (const { importId: id, step: number, overwrites } of steps) {
    const step = Number(overwrites) ? await readStep(db, id, number) : undefined;
    for (const text of step ? texts(step, step.previousRows) : [])
      overwriters.set(text, (overwriters.get(text) ?? new Set<number>()).add(id));
  }
  if (overwriters.size === 0) return undefined;
  for (const { importId: id, step: number } of steps) {
    const step = await readStep(db, id, number);
    for (const text of step ? texts(step, [...addedRows(step), ...step.previousRows]) : []) {
      const ids = [id, ...(overwriters.get(text) ?? [])];
      if (ids.includes(importId) && Math.max(...ids) > importId) return Math.max(...ids);
    }
  }
  return undefined;
}
