import path from 'node:path';
import {
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type Expression,
} from 'kysely';
import type { Db } from './tables.ts';

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** `text` sorts by bytes on both engines. Only better-auth's tables use the other two. */
  types: Record<'text' | 'timestamp' | 'boolean', Expression<unknown>>;
  /** Makes transactions that name the same thing take turns, across servers. */
  lock: (transaction: Db, name: string) => Promise<void>;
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

async function sqliteEngine(dataDir: string): Promise<Engine> {
  const { SqliteDriver } = await import('./sqlite-driver.ts');
  return {
    name: 'sqlite',
    dialect: {
      createDriver: () => new SqliteDriver(path.join(dataDir, 'swimtrack.db')),
      createAdapter: () => new TransactionalSqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
    types: { text: sql`text`, timestamp: sql`text`, boolean: sql`integer` },
    // Write transactions already take turns.
    lock: async () => {},
  };
}

async function postgresEngine(connectionString: string): Promise<Engine> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool }),
    types: { text: sql`text collate "C"`, timestamp: sql`timestamptz`, boolean: sql`boolean` },
    lock: async (transaction, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    },
  };
}

export const createEngine = ({ dataDir, databaseUrl }: DatabaseLocation): Promise<Engine> =>
  databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(dataDir);
