import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import { Handle, onceUnlocked, type Query } from './handle.ts';

/** The connection that writes. It takes one query at a time. */
export interface WriteConnection {
  run: <Row>(query: Query) => Promise<QueryResult<Row>>;
  close: () => Promise<void>;
}

export function openWriteConnection(file: string): WriteConnection {
  const handle = new Handle(file);
  const { sqlite } = handle;
  // Keep bulk statements' journals in memory, and checkpoint less often: one meet overflows the default log.
  sqlite.exec('pragma temp_store = memory; pragma wal_autocheckpoint = 25000');
  // The log grows for as long as a backup reads, and would otherwise keep that size.
  sqlite.exec(`pragma journal_size_limit = ${256 * 2 ** 20}`);
  return {
    run: async (query) =>
      // After some failures, such as a full disk, SQLite has already rolled back.
      query.sql === 'rollback' && !sqlite.inTransaction
        ? { rows: [] }
        : onceUnlocked(() => handle.run(query)),
    close: async () => void sqlite.close(),
  };
}

/** An error loses its code on the way between threads, so it travels in parts. */
export type Reply<Row> = QueryResult<Row> | { message: string; code?: string };

// TypeScript in a checkout, and JavaScript in the package.
const THREAD = new URL(`writer-thread${path.extname(import.meta.url)}`, import.meta.url);

/** Each query costs a round trip, but waiting for the disk holds up nothing else. */
export function openOnThread(file: string): WriteConnection {
  const thread = new Worker(THREAD, { workerData: file });
  // Ends the process. Failing only the query in hand would leave every later write waiting for ever.
  thread.on('error', (error) => {
    throw error;
  });
  return {
    async run<Row>({ sql, parameters }: Query) {
      thread.postMessage({ sql, parameters });
      const [reply] = (await once(thread, 'message')) as [Reply<Row>];
      if ('rows' in reply) return reply;
      throw Object.assign(new Error(reply.message), { code: reply.code });
    },
    async close() {
      thread.postMessage(null);
      await once(thread, 'exit');
    },
  };
}
