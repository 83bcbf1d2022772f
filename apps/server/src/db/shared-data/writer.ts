import type { Insertable } from 'kysely';
import { deleteRows, findRows, insertRows, upsertRows } from '../bulk.ts';
import { differs, keyText } from '../compare-rows.ts';
import type { Database } from '../database.ts';
import type { AnyRow, Engine } from '../engine.ts';
import type { Db, Tables } from '../tables.ts';
import type { Difference } from './difference.ts';
import { Touched } from './touched.ts';

type Table = keyof Tables;
type Key<T extends Table> = readonly (keyof Tables[T] & string)[];

export type Counts = Partial<Record<Table, { added: number; changed: number; removed: number }>>;

export interface Step {
  table: Table;
  key: readonly string[];
  addedKeys: unknown[][];
  previousRows: AnyRow[];
}

/**
 * The one way in which shared data is written. It lasts for one import's part in a transaction, skips
 * unchanged rows, counts the rest, and notes both how to undo them and what has to be derived anew.
 */
export class Writer implements Database {
  /** The transaction, for reading. */
  readonly db: Db;
  readonly engine: Engine;
  readonly importId: number;
  /** Whether this is the data that ships with the program. */
  readonly bundled: boolean;
  readonly counts: Counts = {};
  readonly steps: Step[] = [];
  /** What the operator should hear of this change. */
  readonly notes: string[] = [];
  readonly touched = new Touched();

  constructor({ db, engine }: Database, importId: number, bundled: boolean) {
    this.db = db;
    this.engine = engine;
    this.importId = importId;
    this.bundled = bundled;
  }

  get hasChanges(): boolean {
    return Object.keys(this.counts).length > 0;
  }

  /** Adds or replaces rows by their primary key. All rows have the same columns, and the last of a key wins. */
  async put<T extends Table>(table: T, key: Key<T>, rows: readonly (Insertable<Tables[T]> & AnyRow)[]) {
    const wanted = new Map<string, AnyRow>(rows.map((row) => [keyText(key, row), row]));
    const stored = await findRows(this, table, key, rows);
    const columns = Object.keys(rows[0] ?? {});
    const changed = [];
    for (const before of stored) {
      const after = wanted.get(keyText(key, before));
      if (after && differs(before, after, columns)) changed.push({ before, after });
      wanted.delete(keyText(key, before));
    }
    await this.write(table, key, { added: [...wanted.values()], changed, removed: [] });
  }

  /** Removes the stored rows that have these primary keys. */
  async remove<T extends Table>(table: T, key: Key<T>, rows: readonly AnyRow[]) {
    await this.write(table, key, { added: [], changed: [], removed: await findRows(this, table, key, rows) });
  }

  /** Writes a difference that the caller has worked out. */
  async write(table: Table, key: readonly string[], difference: Difference) {
    const addedKeys = difference.added.map((row) => key.map((column) => row[column]));
    const previousRows = [...difference.changed.map(({ before }) => before), ...difference.removed];
    if (addedKeys.length + previousRows.length > 0) this.steps.push({ table, key, addedKeys, previousRows });
    await this.writeDerived(table, key, difference);
  }

  /** Writes rows that undoing works out anew, and so need not remember. */
  async writeDerived(table: Table, key: readonly string[], difference: Difference) {
    const { added, changed, removed } = difference;
    if (added.length + changed.length + removed.length === 0) return;
    await deleteRows(this, table, key, removed);
    await upsertRows(
      this,
      table,
      key,
      changed.map(({ after }) => after),
    );
    await insertRows(this, table, added);
    this.touched.note(table, difference);
    this.count(table, { added: added.length, changed: changed.length, removed: removed.length });
  }

  count(table: Table, count: NonNullable<Counts[Table]>) {
    if (count.added + count.changed + count.removed > 0) addCounts(this.counts, { [table]: count });
  }
}

export function addCounts(total: Counts, more: Counts): Counts {
  for (const [table, count] of Object.entries(more)) {
    const sum = (total[table as Table] ??= { added: 0, changed: 0, removed: 0 });
    sum.added += count.added;
    sum.changed += count.changed;
    sum.removed += count.removed;
  }
  return total;
}
