import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';

export type Query = Pick<CompiledQuery, 'sql' | 'parameters'>;

const LOCK_RETRY_MS = 2;
const LOCK_PATIENCE_MS = 60_000;
const CACHED_STATEMENTS = 300;

const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** SQLite's own busy timeout would block the event loop while another process writes. */
export async function onceUnlocked<T>(work: () => T): Promise<T> {
  const deadline = Date.now() + LOCK_PATIENCE_MS;
  for (;;) {
    try {
      return work();
    } catch (error) {
      if (!isBusy(error) || Date.now() > deadline) throw error;
      await sleep(LOCK_RETRY_MS);
    }
  }
}

/** One connection to the file. */
export class Handle {
  readonly sqlite: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement>();

  constructor(file: string) {
    this.sqlite = new Sqlite(file);
    this.sqlite.exec(`pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on;
      pragma cache_size = -65536; pragma busy_timeout = 0`);
  }

  prepare(sql: string): Sqlite.Statement {
    const cached = this.#statements.get(sql);
    if (cached) return cached;
    if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear();
    const statement = this.sqlite.prepare(sql);
    this.#statements.set(sql, statement);
    return statement;
  }

  run<Row>({ sql, parameters }: Query): QueryResult<Row> {
    const statement = this.prepare(sql);
    // Arguments are bound a quarter faster than the items of an array.
    if (statement.reader) return { rows: statement.all(...parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(...parameters).changes) };
  }

  *stream<Row>({ sql, parameters }: Query, size: number): Generator<QueryResult<Row>> {
    let rows: Row[] = [];
    for (const row of this.prepare(sql).iterate(parameters)) {
      if (rows.push(row as Row) < size) continue;
      yield { rows };
      rows = [];
    }
    if (rows.length > 0) yield { rows };
  }
}
