import { CompiledQuery, PostgresDialect, sql } from 'kysely';
import { columnList, type AnyRow, type Engine } from '../engine.ts';
import { createPool } from './pool.ts';

export function postgresEngine(connectionString: string): Engine {
  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool: createPool(connectionString) }),
    types: { text: sql`text collate "C"`, timestamp: sql`timestamptz`, boolean: sql`boolean` },
    lock: async (transaction, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    },
    letOthersWrite: async () => false,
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
    startServing: async () => {},
  };
}
