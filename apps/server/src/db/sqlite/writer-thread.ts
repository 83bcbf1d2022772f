import { parentPort, workerData } from 'node:worker_threads';
import type { Query } from './handle.ts';
import { openWriter, type Reply } from './writer.ts';

const writer = openWriter(workerData);

const replyTo = (query: Query): Promise<Reply<unknown>> =>
  writer.run(query).catch(({ message, code }: NodeJS.ErrnoException) => ({ message, code }));

parentPort?.on('message', async (query: Query | null) => {
  if (query) return parentPort?.postMessage(await replyTo(query));
  await writer.close();
  parentPort?.close();
});
