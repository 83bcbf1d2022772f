import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  CompiledQuery,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type Expression,
  type SqlBool,
} from 'kysely';
import { explainAs, OperatorError, systemReason } from '../operator-error.ts';
import { connectionErrors, ConnectionFault } from './storage-fault.ts';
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
}

export interface DatabaseLocation {
  dataDir: string;
  /** PostgreSQL when set; otherwise SQLite in the data folder. */
  databaseUrl?: string;
}

class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }

  override get supportsMultipleConnections() {
    return true;
  }
}

// Few statement shapes, so that each is prepared once.
const ROWS_PER_STATEMENT = [64, 8, 1];

const sqliteInserts: Engine['inserts'] = function* (table, columns, rows, ending) {
  const slots = `(${columns.map(() => '?').join()})`;
  let next = 0;
  for (const size of ROWS_PER_STATEMENT) {
    if (rows.length - next < size) continue;
    const text = `insert into "${table}" (${columnList(columns)}) values ${Array(size).fill(slots).join()} ${ending}`;
    for (; rows.length - next >= size; next += size) {
      const values = [];
      for (const row of rows.slice(next, next + size)) for (const column of columns) values.push(row[column]);
      yield { ...CompiledQuery.raw(text), parameters: values };
    }
  }
};

export async function sqliteEngine(file: string): Promise<Engine> {
  const { SqliteDriver } = await import('./sqlite-driver.ts');
  return {
    name: 'sqlite',
    dialect: {
      createDriver: () => new SqliteDriver(file),
      createAdapter: () => new TransactionalSqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    types: { text: sql`text`, timestamp: sql`text`, boolean: sql`integer` },
    // Write transactions already take turns.
    lock: async () => {},
    clustered: sql`without rowid`,
    isIn: (column, values) =>
      sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify([...values])}))`,
    hasKey: (_table, key, rows) => {
      const keys = JSON.stringify(rows.map((row) => key.map((column) => row[column])));
      const parts = sql.raw(key.map((_column, index) => `value ->> ${index}`).join());
      return sql`(${sql.raw(columnList(key))}) in (select ${parts} from json_each(${keys}))`;
    },
    hasTable: async (db, table) =>
      (await sql`select 1 from sqlite_schema where name = ${table}`.execute(db)).rows.length > 0,
    currentSchema: async () => undefined,
    scan: async function* (transaction, table, size) {
      const query = sql<AnyRow>`select * from ${sql.table(table)}`.compile(transaction);
      for await (const { rows } of transaction.getExecutor().stream(query, size)) yield rows;
    },
    inserts: sqliteInserts,
  };
}

async function postgresEngine(connectionString: string): Promise<Engine> {
  const url = URL.parse(connectionString);
  if (!/^(postgres(ql)?|socket):|^\//.test(connectionString)) {
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A dropped connection fails its own query and leaves the pool; unheard, it would end the process.
  pool
    .on('error', () => {})
    .on('connect', (client) => client.on('error', (error) => connectionErrors.add(error)));
  // The URL as a whole would put its password in the log.
  const place = url?.host ? `${url.host}${url.pathname}` : 'DATABASE_URL';
  async function connect() {
    try {
      return await pool.connect();
    } catch (error) {
      const first: Error = error instanceof AggregateError ? error.errors[0] : error;
      throw new ConnectionFault(
        `Cannot connect to PostgreSQL at ${place}: ${systemReason(first) ?? first.message}.`,
      );
    }
  }
  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end(), options: pool.options } }),
    types: { text: sql`text collate "C"`, timestamp: sql`timestamptz`, boolean: sql`boolean` },
    lock: async (transaction, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    },
    clustered: sql``,
    isIn: (column, values) => sql`${sql.ref(column)} = any(${[...values]})`,
    hasKey: (table, key, rows) => {
      const columns = sql.raw(columnList(key));
      const keys = JSON.stringify(rows, [...key]);
      return sql`(${columns}) in (select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${keys}))`;
    },
    hasTable: async (db, table) =>
      (await sql`select 1 where to_regclass(quote_ident(${table})) is not null`.execute(db)).rows.length > 0,
    currentSchema: async (db) =>
      (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]?.name,
    scan: async function* (transaction, table, size) {
      await sql`declare scan no scroll cursor for select * from ${sql.table(table)}`.execute(transaction);
      for (;;) {
        const { rows } = await sql<AnyRow>`fetch ${sql.lit(size)} from scan`.execute(transaction);
        if (rows.length === 0) break;
        yield rows;
      }
      await sql`close scan`.execute(transaction);
    },
    inserts: (table, columns, rows, ending) => [
      CompiledQuery.raw(
        `insert into "${table}" (${columnList(columns)})
         select ${columnList(columns)} from json_populate_recordset(null::"${table}", $1) ${ending}`,
        [JSON.stringify(rows)],
      ),
    ],
  };
}

export const sqliteFile = (dataDir: string) => path.join(dataDir, 'swimtrack.db');

/** Made here so that only its owner can read it, even in a folder that others can. */
async function createSqliteFile(dataDir: string): Promise<void> {
  // The recursive call reports a read-only disk as a missing folder. The plain one gives the true reason.
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(() => mkdir(dataDir, 0o700));
  await writeFile(sqliteFile(dataDir), '', { flag: 'wx', mode: 0o600 }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
}

export async function createEngine({ dataDir, databaseUrl }: DatabaseLocation): Promise<Engine> {
  if (databaseUrl) return postgresEngine(databaseUrl);
  await createSqliteFile(dataDir).catch(explainAs(`Cannot use ${dataDir} as the data folder`));
  return sqliteEngine(sqliteFile(dataDir));
}
