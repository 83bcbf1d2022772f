import { parentPort, workerData } from 'node:worker_threads';
import type { Query } from './handle.ts';
import { openWriteConnection, type Reply } from './write-connection.ts';

const connection = openWriteConnection(workerData);

const replyTo = (query: Query): Promise<Reply<unknown>> =>
  connection.run(query).catch(({ message, code }: NodeJS.ErrnoException) => ({ message, code }));

parentPort?.on('message', async (query: Query | null) => {
  if (query) return parentPort?.postMessage(await replyTo(query));
  await connection.close();
  parentPort?.close();
});
