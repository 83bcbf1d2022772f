import { CompiledQuery, sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { columnList, type AnyRow, type Engine } from '../engine.ts';
import { SqliteDriver } from './driver.ts';

class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }

  override get supportsMultipleConnections() {
    return true;
  }
}

// Rows go in batches of a few fixed sizes, so that each statement is prepared once.
const ROWS_PER_STATEMENT = [64, 8, 1];

const sqliteInserts: Engine['inserts'] = function* (table, columns, rows, ending) {
  const slots = `(${columns.map(() => '?').join()})`;
  let next = 0;
  for (const size of ROWS_PER_STATEMENT) {
    if (rows.length - next < size) continue;
    // "or fail" spares SQLite a copy of each page that the statement changes. The transaction undoes a failure.
    const query = CompiledQuery.raw(
      `insert or fail into "${table}" (${columnList(columns)}) values ${Array(size).fill(slots).join()} ${ending}`,
    );
    for (; rows.length - next >= size; next += size) {
      const values = [];
      for (const row of rows.slice(next, next + size)) for (const column of columns) values.push(row[column]);
      yield { ...query, parameters: values };
    }
  }
};

export function sqliteEngine(file: string): Engine {
  const driver = new SqliteDriver(file);
  return {
    name: 'sqlite',
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalSqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    types: { text: sql`text`, timestamp: sql`text`, boolean: sql`integer` },
    // Write transactions already take turns.
    lock: async () => {},
    letOthersWrite: () => driver.letOthersWrite(),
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
    startServing: () => driver.moveWritesToThread(),
  };
}
