import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult, TransactionSettings } from 'kysely';

const LOCK_RETRY_MS = 2;
const LOCK_PATIENCE_MS = 60_000;
const CACHED_STATEMENTS = 300;

const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** SQLite's own busy timeout would block the event loop while another process writes. */
async function onceUnlocked<T>(work: () => T): Promise<T> {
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

class Handle {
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

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  *stream<Row>({ sql, parameters }: CompiledQuery, size: number): Generator<QueryResult<Row>> {
    let rows: Row[] = [];
    for (const row of this.prepare(sql).iterate(parameters)) {
      if (rows.push(row as Row) < size) continue;
      yield { rows };
      rows = [];
    }
    if (rows.length > 0) yield { rows };
  }
}

interface Connection extends DatabaseConnection {
  transaction?: { handle: Handle; release: () => void };
}

/**
 * Kysely's own driver queues everything on one connection. Here reads have a connection to themselves, so
 * that they never wait behind a write that is itself waiting for an import.
 */
export class SqliteDriver implements Driver {
  readonly #file: string;
  readonly #writer: Handle;
  readonly #reader: Handle;
  #lastWriteTurn: Promise<unknown> = Promise.resolve();

  constructor(file: string) {
    this.#file = file;
    this.#writer = new Handle(file);
    // Bulk statements would spill their journals to files, and a meet fills the default log many times over.
    this.#writer.sqlite.exec('pragma temp_store = memory; pragma wal_autocheckpoint = 25000');
    // The log grows for as long as a backup reads, and would otherwise keep that size.
    this.#writer.sqlite.exec(`pragma journal_size_limit = ${256 * 2 ** 20}`);
    this.#reader = new Handle(file);
  }

  async #takeWriteTurn(): Promise<() => void> {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const previous = this.#lastWriteTurn;
    this.#lastWriteTurn = promise;
    await previous;
    return () => resolve(undefined);
  }

  async #runAlone<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { readonly } = await onceUnlocked(() => this.#reader.prepare(query.sql));
    if (readonly) return onceUnlocked(() => this.#reader.run<Row>(query));
    const release = await this.#takeWriteTurn();
    return onceUnlocked(() => this.#writer.run<Row>(query)).finally(release);
  }

  async acquireConnection(): Promise<Connection> {
    const connection: Connection = {
      executeQuery: async (query) => connection.transaction?.handle.run(query) ?? this.#runAlone(query),
      streamQuery: async function* <Row>(query: CompiledQuery, size = 1) {
        if (!connection.transaction) throw new Error('A stream needs a transaction');
        yield* connection.transaction.handle.stream<Row>(query, size);
      },
    };
    return connection;
  }

  async beginTransaction(connection: Connection, { accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === 'read only') {
      const snapshot = new Handle(this.#file);
      connection.transaction = { handle: snapshot, release: () => snapshot.sqlite.close() };
      snapshot.sqlite.exec('begin');
    } else {
      connection.transaction = { handle: this.#writer, release: await this.#takeWriteTurn() };
      await onceUnlocked(() => this.#writer.sqlite.exec('begin immediate'));
    }
  }

  async commitTransaction({ transaction }: Connection): Promise<void> {
    transaction?.handle.sqlite.exec('commit');
  }

  async rollbackTransaction({ transaction }: Connection): Promise<void> {
    // After some failures, such as a full disk, SQLite has already rolled back.
    if (transaction?.handle.sqlite.inTransaction) transaction.handle.sqlite.exec('rollback');
  }

  async releaseConnection({ transaction }: Connection): Promise<void> {
    transaction?.release();
  }

  async init(): Promise<void> {}

  async destroy(): Promise<void> {
    this.#reader.sqlite.close();
    this.#writer.sqlite.close();
  }
}
