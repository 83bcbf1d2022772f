import { setTimeout as sleep } from 'node:timers/promises';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult, TransactionSettings } from 'kysely';
import { Handle, onceUnlocked } from './handle.ts';
import { openWriteConnection, openOnThread, type WriteConnection } from './write-connection.ts';

/** Long enough for a server that is waiting to write to notice that it can, and to commit. */
const QUIET_MS = 15;
/** A long job gives way for no longer, so that it gets on however busy the server is. */
const MOST_YIELDED_MS = 1000;
const LATELY_MS = 5 * 60_000;

interface Connection extends DatabaseConnection {
  transaction?: { on: Handle | WriteConnection; release: () => void };
}

async function control({ transaction }: Connection, sql: string): Promise<void> {
  await transaction?.on.run({ sql, parameters: [] });
}

/**
 * Kysely's own driver queues everything on one connection. Here reads have a connection to themselves, so
 * that they never wait behind a write that is itself waiting for an import.
 */
export class SqliteDriver implements Driver {
  readonly #file: string;
  readonly #reading: Handle;
  #writing: WriteConnection;
  #lastWriteTurn: Promise<unknown> = Promise.resolve();
  #seenVersion: number | undefined;
  #othersWroteAt = -Infinity;

  constructor(file: string) {
    this.#file = file;
    this.#writing = openWriteConnection(file);
    this.#reading = new Handle(file);
  }

  async #takeWriteTurn(): Promise<() => void> {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const previous = this.#lastWriteTurn;
    this.#lastWriteTurn = promise;
    await previous;
    return () => resolve(undefined);
  }

  async #inWriteTurn<T>(work: () => Promise<T>): Promise<T> {
    const release = await this.#takeWriteTurn();
    return work().finally(release);
  }

  async #runAlone<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { readonly } = await onceUnlocked(() => this.#reading.prepare(query.sql));
    if (readonly) return onceUnlocked(() => this.#reading.run<Row>(query));
    return this.#inWriteTurn(() => this.#writing.run<Row>(query));
  }

  /** Whether another connection has committed since this was last asked. */
  async #haveOthersWritten(): Promise<boolean> {
    const query = { sql: 'select data_version as version from pragma_data_version', parameters: [] };
    const { rows } = await this.#inWriteTurn(() => this.#writing.run<{ version: number }>(query));
    const version = rows[0]?.version;
    const haveWritten = (this.#seenVersion ?? version) !== version;
    this.#seenVersion = version;
    if (haveWritten) this.#othersWroteAt = performance.now();
    return haveWritten;
  }

  async letOthersWrite(): Promise<boolean> {
    const end = performance.now() + MOST_YIELDED_MS;
    await this.#haveOthersWritten();
    do await sleep(QUIET_MS);
    while ((await this.#haveOthersWritten()) && performance.now() < end);
    return performance.now() - this.#othersWroteAt < LATELY_MS;
  }

  moveWritesToThread(): Promise<void> {
    return this.#inWriteTurn(async () => {
      await this.#writing.close();
      this.#writing = openOnThread(this.#file);
    });
  }

  async acquireConnection(): Promise<Connection> {
    const connection: Connection = {
      executeQuery: async (query) => connection.transaction?.on.run(query) ?? this.#runAlone(query),
      streamQuery: async function* <Row>(query: CompiledQuery, size = 1) {
        const snapshot = connection.transaction?.on;
        if (!(snapshot instanceof Handle)) throw new Error('A stream needs a read-only transaction');
        yield* snapshot.stream<Row>(query, size);
      },
    };
    return connection;
  }

  async beginTransaction(connection: Connection, { accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === 'read only') {
      const snapshot = new Handle(this.#file);
      connection.transaction = { on: snapshot, release: () => snapshot.sqlite.close() };
      await control(connection, 'begin');
    } else {
      const release = await this.#takeWriteTurn();
      connection.transaction = { on: this.#writing, release };
      await control(connection, 'begin immediate');
    }
  }

  commitTransaction(connection: Connection): Promise<void> {
    return control(connection, 'commit');
  }

  rollbackTransaction(connection: Connection): Promise<void> {
    return control(connection, 'rollback');
  }

  async releaseConnection({ transaction }: Connection): Promise<void> {
    transaction?.release();
  }

  async init(): Promise<void> {}

  async destroy(): Promise<void> {
    this.#reading.sqlite.close();
    await this.#writing.close();
  }
}
