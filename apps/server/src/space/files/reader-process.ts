// Reads one file and ends. A bad file can therefore use up this process's time or memory, and nothing else.
import { flushCompileCache } from 'node:module';
import { Worker } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import { contentsOf } from '@swimtrack/formats/contents/file-contents';
import { ReadError } from '@swimtrack/formats/read-error';
import { readFile } from '@swimtrack/formats/read-file';
import type { ReaderJob, ReaderMessage } from './reader-job.ts';

// On a thread, since a busy reader runs no timers. A heap limit alone would miss an inflating PDF's buffers.
// It keeps the time as well, in case the server has died.
const WATCHDOG = `
  const { seconds, megabytes } = process.getBuiltinModule('node:worker_threads').workerData;
  const end = () => process.kill(process.pid, 'SIGKILL');
  setInterval(() => process.memoryUsage.rss() > megabytes * 2 ** 20 && end(), 20);
  setTimeout(end, (seconds + 5) * 1000);`;

const tell = (message: ReaderMessage) => process.send?.(message);

async function read({ bytes, options, limits }: ReaderJob): Promise<ReaderMessage> {
  new Worker(WATCHDOG, { eval: true, workerData: limits }).unref();
  try {
    const reading = await readFile(bytes, options, (pagesRead, pages) =>
      tell({ progress: { pagesRead, pages } }),
    );
    const json = JSON.stringify(await contentsOf(reading));
    return { contents: { json, gzipped: gzipSync(json, { level: 3 }) } };
  } catch (error) {
    // The frames alone, since a message may quote the file.
    if (!(error instanceof ReadError)) return { bugAt: String((error as Error).stack?.match(/^ +at .*/gm)) };
    return { refusal: error.message, question: error.question };
  }
}

process.once('message', async (job: ReaderJob) => {
  const message = await read(job);
  // Node saves its compiled code on exit, but this process is killed as soon as it has answered.
  flushCompileCache();
  tell(message);
});
process.once('disconnect', () => process.exit());
