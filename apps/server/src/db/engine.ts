import type { CompiledQuery, Dialect, Expression, SqlBool } from 'kysely';
import type { Db } from './tables.ts';

export type AnyRow = Readonly<Record<string, unknown>>;

export const columnList = (columns: readonly string[]) => columns.map((column) => `"${column}"`).join(', ');

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** `text` sorts by bytes on both engines. Only better-auth's tables use the other two. */
  types: Record<'text' | 'timestamp' | 'boolean', Expression<unknown>>;
  /** Makes transactions that name the same thing take turns, across servers. */
  lock: (transaction: Db, name: string) => Promise<void>;
  /**
   * For between the transactions of a long job, where they hold up all other writes: waits until those have gone
   * through. Says whether there have been any lately, in which case the next transaction should be short.
   */
  letOthersWrite: () => Promise<boolean>;
  /** Ends a `create table` whose rows are stored in primary key order, where the engine can. */
  clustered: Expression<unknown>;
  /** Like `in`, for a list of any length, empty too. */
  isIn: (column: string, values: Iterable<string | number>) => Expression<SqlBool>;
  /** Whether a row of the table equals one of `rows` in these columns, none of which is null. */
  hasKey: (table: string, key: readonly string[], rows: readonly AnyRow[]) => Expression<SqlBool>;
  hasTable: (db: Db, table: string) => Promise<boolean>;
  /** The schema in which tables are made, where the engine has schemas. */
  currentSchema: (db: Db) => Promise<string | undefined>;
  /** A whole table, so many rows at a time, inside a transaction. */
  scan: (transaction: Db, table: string, size: number) => AsyncIterable<AnyRow[]>;
  /** The statements that insert rows, each ending in `ending`. */
  inserts: (
    table: string,
    columns: string[],
    rows: readonly AnyRow[],
    ending: string,
  ) => Iterable<CompiledQuery>;
  /** From now on no write blocks the event loop, at some cost to bulk writes. */
  startServing: () => Promise<void>;
}

export interface DatabaseLocation {
  dataDir: string;
  /** PostgreSQL when set; otherwise SQLite in the data folder. */
  databaseUrl?: string;
}
